import {expect, PASSWORD, test} from './support';

test('a first download that is slow or refused says so, and the empty app says what to do', async ({
  device,
  page,
  server,
}) => {
  const see = async (text: string | RegExp) => {
    await expect(device.text(text).first()).toBeVisible();
    await device.expectAccessible();
  };
  await device.open();
  await device.context.route('**/sync?*', () => undefined, {times: 1});
  await device.button('Download the last 7 days').click();
  await see('Step 1 of 2');

  server.standIn.set({refuse: 500});
  await device.restart();
  await device.button('Download the last 7 days').click();
  await see('The server had a problem.');
  await device.button('Continue without it').click();
  await device.button('Not now').click();

  await device.openTab('Predictions');
  await see('No predictions');
  await device.openTab('Geysers');
  await expect(page.getByTestId('geyser-beehive')).toContainText(
    'Not downloaded',
  );
  await device.field('Search by name or area').fill('no such geyser');
  await see(/no such geyser/);
  await device.button('Clear the search').click();
  await page.getByTestId('geyser-beehive').click();
  await see('Not downloaded');
  await device.goBack();
  await device.openFromMenu('Data Manager');
  await see('Nothing is downloaded');
  await device.goBack();

  await device.openFromMenu('Account');
  await device.button('Sign in').click();
  await device.field('Email').fill('observer@example.com');
  await device.field('Password').fill(PASSWORD);
  server.standIn.reset();
  await device.button('Sign in').click();
  await see('The email address or password is wrong.');
});
