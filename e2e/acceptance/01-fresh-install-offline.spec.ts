import {expect, test} from '../support';

test('check 1: a fresh install in airplane mode prompts to connect and download', async ({
  device,
  server,
}) => {
  await server.seedEntries([{geyserId: 'grand'}]);
  await device.open();
  await device.goOffline();
  await device.restart();

  await expect(device.text(/You are offline. Connect/)).toBeVisible();
  await device.expectAccessible();
  await device.button('Download the last 7 days').click();
  await expect(device.text('The download did not finish')).toBeVisible();
  await device.expectAccessible();
  await device.button('Continue without it').click();
  await device.button('Not now').click();

  await expect(device.text('Connect to download')).toBeVisible();
  await expect(device.button('Download now')).toBeVisible();
  await device.expectAccessible();

  await device.goOnline();
  await expect(device.page.getByTestId('summary-grand')).toContainText(
    '1 eruption today',
  );
});
