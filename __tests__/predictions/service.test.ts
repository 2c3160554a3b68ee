import {DAY, HOUR, MINUTE} from '../../models/time';
import {parkDayOf, spanOfDay} from '../../rules/parkTime';
import {NOON, worldForEachTest} from '../support/world';

const current = worldForEachTest();

/** Newest first, the last of them at 11:30. */
const every = (minutes: number, count: number, geyserId = 'old-faithful') =>
  Array.from({length: count}, (_, index) => ({
    geyserId,
    time: NOON - (30 + minutes * index) * MINUTE,
  }));

async function seed(
  ...args: Parameters<typeof current.world.server.seedEntries>
) {
  await current.world.server.seedEntries(...args);
  await current.phone.sync();
  return current.phone.app.predictions;
}

test('an offline save moves its own geyser’s forecast, and recomputes no other', async () => {
  const {phone, world} = current;
  const predictions = await seed([...every(90, 5), ...every(180, 5, 'daisy')]);
  await predictions.forAll();
  phone.device.online.set(false);
  world.clock.time += MINUTE;

  const id = await phone.log();
  expect(await predictions.forGeyser('old-faithful')).toMatchObject({
    computedAt: NOON + MINUTE,
    standard: {centre: NOON + 91 * MINUTE, basisCount: 5},
  });
  expect((await predictions.forGeyser('daisy')).computedAt).toBe(NOON);

  await phone.app.journal.deleteEntry(id);
  const {standard} = await predictions.forGeyser('old-faithful');
  expect(standard?.centre).toBe(NOON + HOUR);
});

test('a forecast ends as its reports pass 30 days, with no change to the data', async () => {
  const predictions = await seed(every(90, 5));
  expect((await predictions.forGeyser('old-faithful')).standard).not.toBeNull();
  current.world.clock.time += 30 * DAY;
  expect((await predictions.forGeyser('old-faithful')).standard).toBeNull();
});

test('hundreds of minors do not hide the majors from the standard rule', async () => {
  const predictions = await seed([
    ...every(24 * 60, 6).map(row => ({...row, time: row.time - 5 * MINUTE})),
    ...every(10, 400).map(row => ({...row, type: 'minor' as const})),
  ]);
  expect((await predictions.forGeyser('old-faithful')).standard).toMatchObject({
    centre: NOON - 35 * MINUTE + DAY,
    basisCount: 5,
  });
});

test('a failed read is not kept', async () => {
  const predictions = await seed(every(90, 5));
  const {driver} = current.phone.device;
  driver.before = () => {
    throw new Error('disk I/O error');
  };
  await expect(predictions.forGeyser('old-faithful')).rejects.toThrow();
  driver.before = () => undefined;
  expect((await predictions.forGeyser('old-faithful')).standard).not.toBeNull();
});

test('a day’s outcomes are what was predicted then, beside what happened', async () => {
  const {from} = spanOfDay(parkDayOf(NOON));
  const at = (minutes: number) => from + minutes * MINUTE;
  await current.world.server.seedPredictions([
    {centre: at(360), computedAt: at(275)},
    {centre: at(560), computedAt: at(470)},
  ]);
  const predictions = await seed(
    [0, 90, 180, 270, 362, 467].map(minutes => ({time: at(minutes)})),
  );
  const outcomes = await predictions.outcomes(spanOfDay(parkDayOf(NOON)));
  const of = (wanted: string) =>
    outcomes
      .filter(({source}) => source === wanted)
      .map(({centre, eruptedAt}) => [centre, eruptedAt]);
  expect(of('app')).toEqual([
    [at(360), at(362)],
    [at(452), at(467)],
    [at(557), null],
  ]);
  expect(of('nps')).toEqual([
    [at(360), at(362)],
    [at(560), null],
  ]);
});

test('the track record counts a late eruption as a miss, and an unwatched night as nothing', async () => {
  const rows = every(90, 40).filter((_, index) => index < 5 || index > 9);
  const predictions = await seed([
    {time: NOON - 10 * MINUTE},
    ...rows.slice(1),
  ]);
  expect((await predictions.trackRecord('old-faithful')).standard).toEqual({
    cases: 20,
    inWindow: 19,
    meanError: MINUTE,
  });
});

test('a range’s figures leave out an unwatched night and a forgotten stopwatch', async () => {
  const predictions = await seed(
    every(90, 30)
      .map((row, index) => ({...row, durationSec: index === 20 ? 36000 : 240}))
      .filter((_, index) => index < 5 || index > 9),
  );
  const {intervals, durations} = await predictions.range('old-faithful', 7);
  expect(intervals.points.map(({value}) => value)).toContain(9 * HOUR);
  expect(intervals.figures?.most).toBe(90 * MINUTE);
  expect(durations.points).toHaveLength(25);
  expect(durations.figures?.most).toBe(4 * MINUTE);
});
