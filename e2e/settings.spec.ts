import {MINUTE} from '../models/time';
import manifest from '../package.json';
import {expect, test} from './support';
import {expectTheme} from './support/theme';

test.describe('in the park on a June evening', () => {
  test.use({
    startTime: Date.parse('2023-06-15T21:00:00-06:00'),
    deviceOptions: {geolocation: {latitude: 44.4605, longitude: -110.8281}},
  });

  test('the theme follows the sunset, and the fixed times once location is withdrawn', async ({
    device,
    page,
    clock,
  }) => {
    await device.onboard({download: false});
    await device.openFromMenu('Settings');
    await expect(
      device.text(/sunset \(21:\d\d\) to sunrise \(05:\d\d\)/),
    ).toBeVisible();
    await expectTheme(device, 'light');
    await expect(
      device.text(`Geyser Activity Tracker ${manifest.version}`),
    ).toBeVisible();
    await device.expectAccessible();
    await clock.advance(15 * MINUTE);
    await expectTheme(device, 'dark');

    await device.button('Night starts 20:00').click();
    await page.getByRole('textbox', {name: 'Night starts'}).fill('22:30');
    await device.button('OK').click();
    await expect(device.button('Night starts 22:30')).toBeVisible();
    await device.context.clearPermissions();
    await device.restart();
    await device.openFromMenu('Settings');
    await expect(device.text(/Dark between these times/)).toBeVisible();
    await expectTheme(device, 'light');
  });
});

test('feedback written offline survives a slip and a crash, and arrives', async ({
  device,
  page,
  server,
  clock,
}) => {
  await device.onboard();
  await device.goOffline();
  await device.openFromMenu('Settings');
  await device.button(/Send feedback/).click();
  await device.field('Your feedback').fill('Please add Steamboat alerts');
  await device.expectAccessible();
  await device.goBack();
  await device.button('Keep writing').click();
  await device.button('Send').click();
  await expect(device.text(/will be sent when you are online/)).toBeVisible();

  await page.evaluate(() =>
    queueMicrotask(() => {
      throw new RangeError('provoked');
    }),
  );
  await expect(device.text('Something went wrong')).toBeVisible();
  await device.expectAccessible();
  expect(device.faults.splice(0)).toEqual([
    expect.stringContaining('provoked'),
  ]);
  await device.button('Back to the app').click();
  await expect(page.getByRole('tab', {name: 'Activity'})).toBeVisible();

  await clock.advance(6 * MINUTE);
  await device.goOnline();
  const rows = (table: 'feedback' | 'crashes') =>
    server.store.db.selectFrom(table).selectAll().execute();
  await expect
    .poll(() => rows('feedback'))
    .toMatchObject([{text: 'Please add Steamboat alerts', deviceInfo: null}]);
  await expect
    .poll(() => rows('crashes'))
    .toMatchObject([{body: expect.stringContaining('RangeError')}]);
});
