import {MINUTE} from '../models/time';
import {type Device, expect, test} from './support';
import {logEruption, timelineRows} from './support/logging';

const openUploads = (device: Device) => device.button(/^Uploads:/).click();

async function editNote(device: Device, text: string) {
  await device.page.getByRole('radio', {name: 'Timeline'}).click();
  await timelineRows(device, 'Old Faithful').click();
  await device.button('Edit').click();
  await device.field('Note text').fill(text);
  await device.button('Save').click();
  await expect(timelineRows(device, text)).toBeVisible();
}

test('the queue waits offline and behind a portal page, fails with a reason, and is mended', async ({
  device,
  page,
  server,
  clock,
}) => {
  await device.onboard();
  await device.signIn();
  await device.goOffline();
  await logEruption(device, 'Grand');
  await openUploads(device);
  const waiting = page.getByTestId('waiting-item');
  await expect(waiting).toContainText(
    /New eruption · Grand.*Waiting for a connection/,
  );
  await device.expectAccessible();

  server.standIn.set({portal: true});
  await device.goOnline();
  await expect(waiting).toContainText('will try again');
  await expect(device.text('The server cannot be reached.')).toBeVisible();

  // No tap: the next retry meets the real server, which refuses.
  server.standIn.set({portal: false, refuse: 422});
  await clock.advance(MINUTE);
  await expect(page.getByTestId('failed-item')).toContainText(
    'The time can be at most 30 days in the past.',
  );
  await device.expectAccessible();
  expect(await server.entries()).toEqual([]);

  server.standIn.reset();
  await device.goOffline();
  await device.button('Edit: New eruption · Grand').click();
  await device.field('Note text').fill('Two bursts');
  await device.button('Save').click();
  await expect(waiting).toContainText('Two bursts');

  await device.goOnline();
  await expect(device.text('Everything is uploaded')).toBeVisible();
  expect(await server.entries()).toMatchObject([
    {geyserId: 'grand', text: 'Two bursts'},
  ]);
});

test('after a clash between two devices, the server’s copy stands beside the draft', async ({
  device,
  page,
  server,
  newDevice,
}) => {
  test.slow();
  const other = await newDevice();
  await device.onboard();
  const user = await device.signIn();
  await server.seedEntries([
    {authorId: user.id, authorName: user.fullName, durationSec: 200},
  ]);
  await device.button('Sync now').click();
  await other.onboard();
  await other.signIn(user);

  await device.goOffline();
  await editNote(device, 'From the boardwalk');
  await editNote(other, 'From the lodge');
  await expect.poll(server.entries).toMatchObject([{text: 'From the lodge'}]);

  await device.goOnline();
  await device.button('Uploads: 1 failed').click();
  await expect(page.getByTestId('clash-text')).toContainText(
    /Differs.*From the lodge.*From the boardwalk/,
  );
  await expect(page.getByTestId('clash-durationSec')).not.toContainText(
    'Differs',
  );
  await device.expectAccessible();
  expect(await server.entries()).toMatchObject([{text: 'From the lodge'}]);

  await device.button('Retry: Edit · Old Faithful').click();
  await expect(device.text('Everything is uploaded')).toBeVisible();
  expect(await server.entries()).toMatchObject([
    {text: 'From the boardwalk', rev: 3},
  ]);
});
