import {DAY, HOUR} from '../models/time';
import {expect, START_TIME, test} from './support';
import {radio} from './support/logging';
import {everyNinetyMinutes, part} from './support/predictions';

test.use({deviceOptions: {timezoneId: 'America/New_York'}});

test('a geyser found in the list and starred stays in For You, offline too', async ({
  device,
  server,
}) => {
  const geyserId = 'beehives-indicator';
  await server.seedEntries([
    ...everyNinetyMinutes(4, geyserId),
    {geyserId, kind: 'note', time: START_TIME - 2 * HOUR, text: 'Dry'},
    {geyserId, kind: 'note', time: START_TIME - HOUR, text: 'Splashing'},
  ]);
  await device.onboard();
  await device.openTab('For You');
  await expect(device.text('Star geysers to see them here')).toBeVisible();
  await device.expectAccessible();

  await device.button('Browse geysers').click();
  await expect(device.button(/^Upper Geyser Basin/)).toBeVisible();
  await device.expectAccessible();
  const search = device.field('Search by name or area');
  await search.fill('no such');
  await expect(device.text('No geyser matches “no such”')).toBeVisible();
  await search.fill('BEEHIVES ind');
  await expect(part(device, /^geyser-/)).toHaveText([
    "Beehive's IndicatorLast eruption 11:30",
  ]);
  await device.button("Star Beehive's Indicator").click();
  await expect(device.button(/^Remove the star/)).toBeVisible();

  await device.goOffline();
  await device.restart();
  await device.openTab('For You');
  const card = part(device, `favourite-${geyserId}`);
  await expect(card).toContainText(
    /Last eruption11:30.*Standard13:00.*Latest noteSplashing11:00/,
  );
  await expect(device.text('Times are park time')).toBeVisible();
  await device.expectAccessible();

  await card.click();
  await device.button(/^Remove the star/).click();
  await device.goBack();
  await expect(device.text('Star geysers to see them here')).toBeVisible();
});

test('Geyser Detail has the track record and the charts, and downloads a longer range', async ({
  device,
  server,
}) => {
  const recent = everyNinetyMinutes(40).map((eruption, index) =>
    index === 30
      ? {...eruption, type: 'in_progress' as const}
      : {...eruption, durationSec: 240},
  );
  // Nobody watched for one night.
  recent.splice(33, 4);
  const older = everyNinetyMinutes(5).map(({time}) => ({
    time: time - 60 * DAY,
  }));
  await server.seedEntries([...recent, ...older]);
  await device.onboard();
  await device.openTab('Geysers');
  await device.field('Search by name or area').fill('old faithful');
  await part(device, 'geyser-old-faithful').click();

  for (const method of ['standard', 'adjusted']) {
    await expect(part(device, method)).toContainText(
      /13:00.*20 of the last 20 fell in the window/,
    );
  }
  await expect(part(device, 'eruption')).toHaveCount(20);
  const intervals = part(device, 'intervals');
  await expect(intervals).toContainText('Longest1 h 30 min');
  await expect(intervals).toContainText('Off the scale');
  await expect(
    intervals.getByRole('img', {name: /^Chart/}),
  ).toHaveAccessibleName(/1 with the start not seen$/);
  await expect(intervals.getByTestId('hollow-points')).toHaveAttribute(
    'd',
    /^M[^M]+$/,
  );
  await expect(part(device, 'durations')).toContainText('Median4 min');

  const readout = intervals.getByTestId('readout');
  await expect(readout).toHaveText('11:30 · 1 h 30 min');
  await device.button('Previous interval').click();
  await expect(readout).toHaveText('10:00 · 1 h 30 min');
  await intervals
    .getByRole('img', {name: /^Chart/})
    .click({position: {x: 60, y: 80}});
  await expect(readout).toHaveText('Jun 13 02:30 · 1 h 30 min');
  await device.expectAccessible();

  await radio(device, '90 days').click();
  await expect(device.text('36 eruptions reported')).toBeVisible();
  await device.button('Download this range').click();
  await expect(device.text('41 eruptions reported')).toBeVisible();
  await expect(device.button('Download this range')).toBeHidden();
});
