import {DAY, HOUR, MINUTE} from '../models/time';
import {expect, START_TIME, test} from './support';
import {logEruption} from './support/logging';
import {everyNinetyMinutes, part} from './support/predictions';

test('keeps up with the clock, and recomputes after an eruption is logged offline', async ({
  device,
  server,
  clock,
}) => {
  await server.seedEntries([
    {geyserId: 'plume'},
    ...everyNinetyMinutes(6),
    ...everyNinetyMinutes(7, 'daisy').filter((_, index) => index % 2 === 0),
  ]);
  const beehive = START_TIME + 4 * HOUR;
  await server.seedPredictions([
    {geyserId: 'castle', centre: beehive + HOUR},
    {geyserId: 'beehive', centre: beehive, computedAt: START_TIME - 11 * HOUR},
  ]);
  await device.onboard();
  await device.signIn();
  await device.goOffline();
  await device.openTab('Predictions');
  await expect(part(device, /^(park|app)-/)).toHaveText([
    /^Beehive.*Window 15:50–16:10Computed 01:0016:00/,
    /^Castle.*17:00/,
    /^Old Faithful.*13:00in (1 h|5\d min)Adjusted 13:00/,
    /^Daisy.*14:30/,
    /^Plume.*Not enough reports/,
  ]);
  await expect(device.text(/^Offline – showing data synced/)).toBeVisible();
  const row = part(device, 'app-old-faithful');
  const park = part(device, 'park-beehive');
  const advanceTo = (minutesPastNoon: number) =>
    clock.advance(START_TIME + minutesPastNoon * MINUTE - clock.now());

  await advanceTo(56.1);
  await expect(row).toContainText(/Window open 12:55–13:05.*in [34] min/);
  await expect(park).not.toContainText('may be outdated');
  await advanceTo(62.1);
  await expect(row).toContainText('Due now');
  await expect(park).toContainText('may be outdated');
  await advanceTo(70.1);
  await expect(row).toContainText('window passed');
  await device.expectAccessible();

  await device.openTab('Activity');
  await logEruption(device, 'Old Faithful');
  await device.openTab('Predictions');
  await expect(row).toContainText(/6 intervals14:4[01]in 1 h (29|30) min/);
});

test('a past day shows what was predicted then, and what happened', async ({
  device,
  server,
}) => {
  const midnight = START_TIME - 12 * HOUR - DAY;
  await server.seedEntries(
    [-300, -210, -120, -30, 62, 170].map(minutes => ({
      time: midnight + minutes * MINUTE,
    })),
  );
  await server.seedPredictions([
    {centre: midnight + 55 * MINUTE, computedAt: midnight - 20 * MINUTE},
  ]);
  await device.onboard();
  await device.openTab('Predictions');
  await device.button('Previous day').click();

  await expect(part(device, /^outcome-/)).toHaveText([
    /Window 00:45–01:05Computed Jun 13 23:40.*Erupted 01:02, in the window/,
    /Window 00:55–01:05Computed Jun 13 23:30 · 3 intervals.*Erupted 01:02, in the window/,
    /Window 02:27–02:37.*Erupted 02:50, 13 min after the window/,
    /Window 04:15–04:25.*No eruption reported/,
  ]);
  await expect(device.text('1 of 2 reported were in the window')).toBeVisible();
  await device.expectAccessible();
});
