import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';

import fc from 'fast-check';

import {DAY, HOUR, MINUTE, SECOND} from '../../models/time';
import {addMonths, parkMonthOf, spanOfMonth} from '../../rules/parkTime';
import {isOlderThan} from '../../rules/storage';
import {scratchFolders} from '../server/folders';
import {killAt} from '../support/sqliteFaults';
import {NOON, type Phone, worldForEachTest} from '../support/world';

const t = worldForEachTest();
const newFolder = scratchFolders();

const monthsBack = (count: number) => addMonths('2026-07', -count);
const YEAR = Array.from({length: 12}, (_, index) => monthsBack(index));
const YEAR_SPAN = {from: spanOfMonth(monthsBack(11)).from, to: NOON};
const GEYSERS = ['old-faithful', 'grand', 'daisy', 'castle', 'riverside'];

function seedYear(count: number) {
  const step = (NOON - YEAR_SPAN.from) / count;
  return t.world.server.seedEntries(
    Array.from({length: count}, (_, index) => ({
      time: YEAR_SPAN.from + index * step,
      geyserId: GEYSERS[index % GEYSERS.length],
      text: index % 6 === 0 ? `A remark on eruption ${index}` : null,
    })),
  );
}

async function phoneWithYearOnDisk() {
  const folder = newFolder();
  const phone = await t.world.phone({
    user: t.user,
    file: join(folder, 'geysers.db'),
  });
  await phone.app.downloads.download(YEAR_SPAN);
  const bytesOnDisk = () =>
    readdirSync(folder)
      .filter(name => !name.endsWith('-shm'))
      .reduce((sum, name) => sum + statSync(join(folder, name)).size, 0);
  return {phone, bytesOnDisk};
}

const monthsOn = async (phone: Phone) =>
  [
    ...new Set((await phone.entries()).map(({time}) => parkMonthOf(time))),
  ].reverse();
const sizeOf = (months: {sizeBytes: number}[]) =>
  months.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0);
const rowsIn = ({device}: Phone, table: string) =>
  device.driver.raw.prepare(`SELECT count(*) FROM ${table}`).pluck().get();

test('"older than X months" keeps the current month and the X before it', () => {
  expect(YEAR.filter(month => !isOlderThan(month, 2, NOON))).toEqual([
    '2026-07',
    '2026-06',
    '2026-05',
  ]);
});

test('months and overhead add up to the file, and deleting three quarters shrinks it by 60%', async () => {
  await seedYear(20_000);
  const {phone, bytesOnDisk} = await phoneWithYearOnDisk();
  const {totalBytes, overheadBytes, months} = await phone.app.storage.usage();
  expect(totalBytes).toBe(bytesOnDisk());
  expect(overheadBytes + sizeOf(months)).toBe(totalBytes);
  expect(months.reduce((sum, {entryCount}) => sum + entryCount, 0)).toBe(
    20_000,
  );
  expect(months.map(({month, coverage}) => [month, coverage])).toEqual(
    YEAR.map(month => [month, 'whole']),
  );

  const {freedBytes} = await phone.app.storage.deleteMonths(YEAR.slice(3));
  expect(freedBytes).toBe(totalBytes - bytesOnDisk());
  expect(freedBytes / totalBytes).toBeGreaterThanOrEqual(0.6);
  const promised = sizeOf(months.slice(3));
  expect(Math.abs(promised / freedBytes - 1)).toBeLessThan(0.15);
});

test.each([1, 3, 6])(
  'deleting %d of 12 months frees what they are said to take',
  async count => {
    await seedYear(20_000);
    const {phone} = await phoneWithYearOnDisk();
    const {months} = await phone.app.storage.usage();
    const promised = sizeOf(months.slice(-count));

    const {freedBytes} = await phone.app.storage.deleteMonths(
      YEAR.slice(-count),
    );
    expect(freedBytes / promised).toBeGreaterThan(0.9);
    expect(phone.device.driver.raw.pragma('integrity_check')).toEqual([
      {integrity_check: 'ok'},
    ]);
  },
);

test('a deletion succeeds without room to repack the index', async () => {
  await seedYear(60);
  await t.phone.app.downloads.download(YEAR_SPAN);
  let refusals = 0;
  t.phone.device.driver.before = sql => {
    if (sql.startsWith('REINDEX')) {
      refusals++;
      throw new Error('database or disk is full');
    }
  };
  const {deleted} = await t.phone.app.storage.deleteMonths(YEAR.slice(3));
  expect([deleted, refusals]).toEqual([YEAR.slice(3), 1]);
  expect(await monthsOn(t.phone)).toEqual(YEAR.slice(0, 3));
});

test('deleting works offline and stays local, and downloading again restores the same rows', async () => {
  const [{id, time}] = await seedYear(200);
  const month = parkMonthOf(time);
  await t.phone.app.downloads.download(YEAR_SPAN);
  await t.phone.app.journal.comment(t.phone.device.newId(), id, 'a remark');
  await t.phone.app.journal.react(id, {kind: 'confirm', reason: null});
  await t.world.server.seedPredictions([{centre: time}]);
  await t.phone.sync();
  const snapshot = async () => [
    await t.phone.entries(),
    await t.phone.app.reader.entry(id),
    rowsIn(t.phone, 'park_predictions'),
  ];
  const before = await snapshot();

  t.phone.device.online.set(false);
  expect((await t.phone.app.storage.deleteMonths([month])).deleted).toEqual([
    month,
  ]);
  expect(
    ['comments', 'reactions', 'park_predictions'].map(table =>
      rowsIn(t.phone, table),
    ),
  ).toEqual([0, 0, 0]);

  t.phone.device.online.set(true);
  t.phone.requests.length = 0;
  await t.phone.sync();
  expect(t.phone.requests.map(({method}) => method)).toEqual(['GET']);
  expect(await monthsOn(t.phone)).toEqual(YEAR.slice(0, 11));
  expect(await t.phone.app.reader.coverage(spanOfMonth(month))).toBe('none');

  await t.phone.app.downloads.download(spanOfMonth(month));
  expect(await snapshot()).toEqual(before);
});

test('month edges are park time', async () => {
  const edge = Date.parse('2026-04-01T00:00:00-06:00');
  await t.world.server.seedEntries([{time: edge - SECOND}, {time: edge}]);
  await t.phone.app.downloads.download(YEAR_SPAN);
  await t.phone.app.storage.deleteMonths(['2026-03']);
  expect(await t.phone.entries()).toMatchObject([{time: edge}]);
});

test('a change that is on its way when its month is deleted does not refill it', async () => {
  await t.phone.app.downloads.download(YEAR_SPAN);
  await t.world.server.seedEntries([{time: YEAR_SPAN.from}]);
  t.phone.intercept('/sync', async (_request, forward) => {
    const answer = await forward();
    await Promise.all([
      t.phone.app.storage.deleteMonths(YEAR),
      t.phone.log({text: 'saved meanwhile'}),
    ]);
    return answer;
  });
  await t.phone.sync();
  expect(await t.phone.entries()).toMatchObject([{text: 'saved meanwhile'}]);
});

test('killed at any statement, the deletion has happened wholly or not at all', async () => {
  await seedYear(60);
  await t.phone.app.downloads.download(YEAR_SPAN);
  const outcomes = new Set<number>();
  for (let statements = 0, wasKilled = true; wasKilled; statements++) {
    let left = statements;
    const revive = killAt(t.phone.device.driver, () => left-- <= 0);
    await t.phone.app.storage
      .deleteMonths([YEAR[9], YEAR[11]])
      .catch(() => undefined);
    wasKilled = revive();
    await t.phone.restart();

    const months = await monthsOn(t.phone);
    expect([YEAR, [...YEAR.slice(0, 9), YEAR[10]]]).toContainEqual(months);
    expect(
      (await t.phone.app.storage.usage()).months.map(({month}) => month),
    ).toEqual(months);
    outcomes.add(months.length);
    await t.phone.app.downloads.download(YEAR_SPAN);
  }
  expect([...outcomes]).toEqual([12, 10]);
});

test('deleting works with 100 KB free, a twentieth of the database', async () => {
  await seedYear(20_000);
  const {phone, bytesOnDisk} = await phoneWithYearOnDisk();
  const {totalBytes} = await phone.app.storage.usage();
  const {driver} = phone.device;
  // Without a cache, a transaction's pages are in the journal before its commit.
  driver.raw.pragma('cache_size = 1');
  let refusals = 0;
  driver.before = sql => {
    if (sql === 'COMMIT' && bytesOnDisk() > totalBytes + 100_000) {
      refusals++;
      throw new Error('database or disk is full');
    }
  };
  await phone.app.storage.deleteMonths(YEAR.slice(3));
  expect(refusals).toBeGreaterThan(0);
  expect(await monthsOn(phone)).toEqual(YEAR.slice(0, 3));
  expect(bytesOnDisk()).toBeLessThan(totalBytes * 0.4);
});

test('no protected month is ever deleted, and every other that is asked for goes', async () => {
  // Grand has one eruption every 9 days, each reported twice. Daisy has only 3, long ago.
  const grand = Array.from(
    {length: 36},
    (_, index) => NOON - HOUR - index * 9 * DAY,
  );
  const daisy = [200, 260, 320].map(days => NOON - days * DAY);
  const entries = await t.world.server.seedEntries([
    ...grand
      .flatMap(time => [time, time + MINUTE])
      .map(time => ({geyserId: 'grand', time})),
    ...daisy.map(time => ({geyserId: 'daisy', time})),
  ]);
  const lastTwenty = {grand: grand.slice(0, 20), daisy};
  const other = await t.world.user();

  const story = fc.record({
    favourites: fc.subarray(['grand', 'daisy'] as const),
    commented: fc.subarray(entries, {maxLength: 3}),
    commentsFail: fc.boolean(),
    switchesAccount: fc.boolean(),
    daysLater: fc.integer({min: 0, max: 50}),
    asked: fc.subarray(YEAR),
  });
  await fc.assert(
    fc.asyncProperty(
      story,
      async ({
        favourites,
        commented,
        commentsFail,
        switchesAccount,
        daysLater,
        asked,
      }) => {
        let now = NOON;
        const phone = await t.world.phone({user: t.user, now: () => now});
        await phone.app.downloads.download(YEAR_SPAN);
        for (const geyserId of favourites) {
          await phone.app.favourites.set(geyserId, true);
        }
        for (const {id} of commented) {
          await phone.app.journal.comment(phone.device.newId(), id, 'a remark');
        }
        if (commentsFail) {
          t.world.server.standIn.set({refuse: 422});
          await phone.sync();
          t.world.server.standIn.reset();
        }
        if (switchesAccount) {
          await phone.signIn(other);
        }
        now += daysLater * DAY;

        const needed = [
          ...favourites.flatMap(id => lastTwenty[id]),
          ...commented.map(({time}) => time),
        ].map(parkMonthOf);
        const doomed = asked.filter(
          month =>
            !needed.includes(month) && month < parkMonthOf(now - 30 * DAY),
        );
        expect((await phone.app.storage.deleteMonths(asked)).deleted).toEqual(
          doomed,
        );
        expect((await phone.entries()).map(({id}) => id).sort()).toEqual(
          entries
            .filter(({time}) => !doomed.includes(parkMonthOf(time)))
            .map(({id}) => id)
            .sort(),
        );
      },
    ),
    {seed: 1, numRuns: 40},
  );
});

test('a month says why it stays', async () => {
  const [{id}] = await t.world.server.seedEntries([
    {geyserId: 'grand', time: YEAR_SPAN.from},
  ]);
  await t.phone.app.downloads.download(YEAR_SPAN);
  await t.phone.app.favourites.set('grand', true);
  await t.phone.app.journal.comment(t.phone.device.newId(), id, 'a remark');
  await t.phone.app.journal.react(id, {kind: 'confirm', reason: null});
  expect(
    (await t.phone.app.storage.deleteMonths([YEAR[1], YEAR[11]])).kept,
  ).toEqual([
    {month: YEAR[1], keptFor: [{kind: 'recent'}]},
    {
      month: YEAR[11],
      keptFor: [
        {kind: 'uploads', count: 2},
        {kind: 'favourite', geyserId: 'grand'},
      ],
    },
  ]);
});
