import {SECOND} from '../../models/time';
import {expect, START_TIME, test} from '../support';
import {chooseGeyser, timelineRows} from '../support/logging';

test('check 4: an eruption timed offline for 125 s is pending, and synced after reconnecting', async ({
  device,
  page,
  server,
  clock,
}) => {
  await device.onboard();
  await device.signIn();
  await device.goOffline();

  await device.button('Log entry').click();
  await chooseGeyser(device, 'Old Faithful');
  await device.button('Stopwatch').click();
  // The phone's clock stands still between the steps, so that slow clicks add no seconds.
  const start = START_TIME + 60 * SECOND;
  await page.clock.setFixedTime(start);
  await device.button('Start').click();
  await clock.advance(185 * SECOND);
  await page.clock.setFixedTime(start + 125 * SECOND);
  await expect(page.getByRole('timer')).toHaveText('02:05');
  await device.button('Stop').click();
  await device.expectAccessible();
  await device.button('Use').click();
  await expect(device.field('Duration (seconds)')).toHaveValue('125');
  await device.button('Save').click();

  const row = timelineRows(device, 'Old Faithful');
  await expect(row).toContainText('Pending');
  await expect(row).toContainText('2 min 5 s');
  expect(await server.entries()).toEqual([]);

  await device.goOnline();
  await expect(row).not.toContainText('Pending');
  await row.click();
  await expect(device.text('Synced')).toBeVisible();
  expect(await server.entries()).toMatchObject([
    {geyserId: 'old-faithful', time: start, durationSec: 125},
  ]);
});
