import {expect, test} from '../support';
import {chooseGeyser, radio, timelineRows} from '../support/logging';

test('check 11: a link that is not https is refused, and the entry is not saved', async ({
  device,
  server,
}) => {
  await device.onboard();
  await device.signIn();
  await device.button('Log entry').click();
  await chooseGeyser(device, 'Grand');
  await device.button('Add a video or photo link').click();
  await device.field('Link 1').fill('http://youtu.be/abc');
  await device.button('Save').click();

  await expect(
    device.text('Use a link that starts with https://'),
  ).toBeInViewport();
  await expect(device.field('Link 1')).toHaveValue('http://youtu.be/abc');
  await device.button('Close').click();
  await radio(device, 'Timeline').click();
  await expect(
    device.text('Nothing has been reported yet today.'),
  ).toBeVisible();
  expect(await server.entries()).toEqual([]);

  await device.button('Log entry').click();
  await device.field('Link 1').fill('https://youtu.be/abc');
  await device.button('Save').click();
  await expect(timelineRows(device, 'Grand')).toHaveCount(1);
  await expect
    .poll(server.entries)
    .toMatchObject([{attachments: ['https://youtu.be/abc']}]);
});
