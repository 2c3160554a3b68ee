import {expect, test} from './support';

test('when the browser has no room, a save says so, keeps the form, and works once there is room', async ({
  device,
  page,
  server,
}) => {
  await device.onboard();
  await device.signIn();
  await device.goOffline();
  const browser = await device.context.newCDPSession(page);
  const origin = server.url;
  await browser.send('Storage.overrideQuotaForOrigin', {origin, quotaSize: 1});
  // An open file keeps the room that it had reserved.
  await device.restart();

  await device.button('Log entry').click();
  await device.button('Choose a geyser').click();
  await device.field('Search geysers').fill('Lone Star');
  await device.text(/^Lone Star$/).click();
  await device.field('Note text').fill('Steam phase');
  await device.button('Save').click();
  await expect(device.text('out of storage')).toBeVisible();
  await expect(device.field('Note text')).toHaveValue('Steam phase');

  await browser.send('Storage.overrideQuotaForOrigin', {origin});
  await device.button('Save').click();
  await expect(device.button('Log entry')).toBeVisible();
  await device.restart();
  await device.goOnline();
  await expect
    .poll(() => server.entries())
    .toMatchObject([{text: 'Steam phase'}]);
});
