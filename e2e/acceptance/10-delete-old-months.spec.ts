import {DAY} from '../../models/time';
import {expect, test} from '../support';
import {
  downloadFrom,
  kilobytesIn,
  monthRow,
  seedHistory,
  storedKilobytes,
} from '../support/dataManager';
import {logEruption} from '../support/logging';

const IN_APRIL = Date.parse('2023-04-25T12:00:00-06:00');
test.use({startTime: IN_APRIL});

test('check 10: deleting months older than 1 frees storage, and the month with a pending entry remains', async ({
  device,
  page,
  server,
  clock,
}) => {
  const history = await seedHistory(
    server,
    Date.parse('2023-02-01T00:00:00-07:00'),
    IN_APRIL,
  );
  await device.onboard();
  await device.signIn();
  await device.openFromMenu('Data Manager');
  await downloadFrom(device, '2023-02-01');
  await expect(monthRow(device, '2023-02')).toContainText('336 entries');
  await device.goBack();

  // An entry from April still waits for signal in June, when February to April are old.
  await device.goOffline();
  await logEruption(device, 'Grand');
  await clock.advance(23 * DAY);
  await clock.advance(23 * DAY);
  await device.openFromMenu('Data Manager');
  await expect(monthRow(device, '2023-06')).toBeVisible();
  await expect(device.button(/^Uploads\s*1 upload waiting/)).toBeVisible();
  const before = await storedKilobytes(device);

  await device.button('Delete old months').click();
  await expect(device.text('Keeps May 2023 and later.')).toBeVisible();
  await expect(page.getByTestId('months-going')).toContainText(
    /March 2023.*February 2023/,
  );
  await expect(page.getByTestId('months-kept')).toContainText(
    /April 2023.*1 upload waiting/,
  );
  await device.expectAccessible();
  await device.button('Delete 2 months').click();

  const freed = kilobytesIn(await device.text(/^Freed /).innerText());
  await expect(page.getByTestId('months-kept')).toContainText('April 2023');
  await device.button('Done').click();
  await expect(monthRow(device, '2023-02')).toBeHidden();
  await expect(monthRow(device, '2023-03')).toBeHidden();
  await expect(monthRow(device, '2023-04')).toContainText('1 upload waiting');
  expect(freed).toBeGreaterThan(30);
  expect(
    Math.abs(before - freed - (await storedKilobytes(device))),
  ).toBeLessThanOrEqual(1);

  // The entry arrives, the server loses nothing, and the sync does not refill the months.
  await device.goOnline();
  await expect(device.button(/^Uploads\s*Nothing is waiting/)).toBeVisible();
  await device.button('Sync now').click();
  await expect(device.text('Up to date')).toBeVisible();
  expect(await server.entries()).toHaveLength(history.length + 1);
  await expect(monthRow(device, '2023-03')).toBeHidden();
});
