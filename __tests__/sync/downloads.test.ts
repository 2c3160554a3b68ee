import type {Entry} from '../../models/entry';
import {DAY, FOREVER, HOUR, MINUTE} from '../../models/time';
import {mergeReports} from '../../rules/eruptions';
import {spanOfDay, spanOfMonth} from '../../rules/parkTime';
import {standardEstimate} from '../../rules/predictions/standard';
import {fillDisk} from '../support/sqliteFaults';
import {type Answer, NO_SIGNAL} from '../support/transport';
import {EVERYTHING, NOON, worldForEachTest} from '../support/world';

const t = worldForEachTest();
const MARCH = spanOfMonth('2026-03');
const seed = (entries: Partial<Entry>[]) => t.world.server.seedEntries(entries);
const series = (
  count: number,
  last: number,
  step: number,
  fields: Partial<Entry> = {},
) =>
  Array.from({length: count}, (_, index) => ({
    time: last - index * step,
    ...fields,
  }));
const cutAtSecond = (path: string) => {
  t.phone.intercept(path, (_request, forward) => forward());
  t.phone.intercept(path, () => Promise.reject(NO_SIGNAL));
};

test('every field of an entry reaches the phone unchanged', async () => {
  const by = {authorId: t.user.id, authorName: t.user.fullName};
  const entries = await seed([
    {
      time: NOON - 3000,
      kind: 'note',
      text: '"quoted" \\ 泉 🌋\n\'; DROP TABLE entries; --',
      ...by,
    },
    {
      time: NOON - 2000,
      type: 'start_unknown',
      durationSec: 36000,
      uncertaintyMin: 120,
      status: 'flagged',
      flagCount: 3,
      authorName: 'Observer Z',
    },
    {
      time: NOON - 1000,
      text: '123',
      confirmCount: 70000,
      rev: 9,
      createdAt: NOON - DAY,
      updatedAt: NOON,
      attachments: ['https://youtu.be/a', 'https://flic.kr/p/b'],
    },
  ]);
  await t.phone.sync();
  expect(await t.phone.entries()).toEqual(
    entries.map(entry => ({...entry, serverId: entry.id, syncState: 'synced'})),
  );
});

test("a user's own entries come newest first, however far apart they lie", async () => {
  const by = {authorId: t.user.id, authorName: t.user.fullName};
  const own = await seed(
    [0, 7, 14, 100, 900].map(days => ({time: NOON - days * DAY, ...by})),
  );
  await seed(series(50, NOON, DAY));
  await t.phone.app.downloads.download({from: NOON - 1000 * DAY, to: NOON});
  await t.phone.sync();
  for (const limit of [2, 4, 50]) {
    const found = await t.phone.app.reader.ownEntries({limit});
    expect(found.map(({id}) => id)).toEqual(
      own.slice(0, limit).map(({id}) => id),
    );
  }
});

test("a user's own entries are found through an index, or without it on a full disk", async () => {
  const {driver} = t.phone.device;
  const indexes = () =>
    driver.raw
      .prepare("SELECT name FROM sqlite_schema WHERE name LIKE 'entries_by%'")
      .pluck()
      .all();
  const id = await t.phone.log();
  await t.phone.sync();
  const [index] = indexes();

  let query = '';
  driver.before = sql => (query = sql);
  const ownEntries = () => t.phone.app.reader.ownEntries({limit: 50});
  expect(await ownEntries()).toMatchObject([{id}]);
  const plan = driver.raw.prepare(`EXPLAIN QUERY PLAN ${query}`).all(0, 50);
  expect(JSON.stringify(plan)).toContain(`SEARCH e USING INDEX ${index}`);
  expect(JSON.stringify(plan)).not.toContain('TEMP B-TREE');

  driver.raw.exec(`DROP INDEX ${index}; PRAGMA incremental_vacuum`);
  fillDisk(driver);
  expect(await ownEntries()).toMatchObject([{id}]);
  expect(indexes()).toEqual([]);
});

test('a sync with nothing new is one request with under 1 KB of body', async () => {
  await seed(series(500, NOON, 10 * MINUTE));
  await t.phone.sync();
  t.phone.requests.length = 0;
  let answer!: Answer;
  t.phone.intercept(
    '/sync',
    async (_request, forward) => (answer = await forward()),
  );
  await t.phone.sync();
  expect(t.phone.requests).toHaveLength(1);
  expect(answer.body.length).toBeLessThan(1024);
});

describe('10. the cursor', () => {
  test('a cut sync resumes after its last page, and sends no delete for what it lacks', async () => {
    await seed(series(12000, NOON, 30_000));
    cutAtSecond('/sync');
    await t.phone.sync();
    const stored = (await t.phone.entries()).length;
    expect(stored).toBeGreaterThan(0);
    expect(stored).toBeLessThan(12000);

    await t.phone.restart();
    let resent = 0;
    for (let page = 0; page < 20; page++) {
      t.phone.intercept('/sync', async (_request, forward) => {
        const answer = await forward();
        resent += JSON.parse(answer.body).entries.timeStep.length;
        return answer;
      });
    }
    await t.phone.sync();
    expect(resent).toBe(12000 - stored);
    expect(await t.phone.entries()).toHaveLength(12000);
    expect(
      t.phone.requests.filter(({url}) => url.startsWith('/batch')),
    ).toEqual([]);
  });

  test('a deletion between a first upload and the first pull is not missed', async () => {
    await seed(series(100, NOON, 90 * MINUTE));
    const fresh = await t.world.phone({user: t.user, synced: false});
    const id = await fresh.log({time: NOON - 20 * DAY});
    fresh.intercept('/sync', async (_request, forward) => {
      const {accessToken: token} = await t.world.server.signInAs(t.user);
      await t.world.server.request('DELETE', `/entries/${id}`, {token});
      return forward();
    });
    await fresh.sync();
    expect(await fresh.app.reader.entry(id)).toBeNull();
  });

  test('an older answer does not bring back a deleted entry', async () => {
    const reader = await t.world.phone();
    const id = await t.phone.log();
    await t.phone.sync();
    let cached!: Answer;
    reader.intercept(
      '/sync',
      async (_request, forward) => (cached = await forward()),
    );
    await reader.sync();
    await t.phone.app.journal.deleteEntry(id);
    await t.phone.sync();
    await reader.sync();

    reader.intercept('/sync', async () => cached);
    await reader.sync();
    expect(await reader.entries()).toEqual([]);
  });
});

describe('11. held ranges', () => {
  test('old history is not pushed, and its day says that it is not held', async () => {
    await seed(series(50, MARCH.to - HOUR, HOUR));
    t.phone.intercept('/sync', async (_request, forward) => {
      const answer = await forward();
      expect(JSON.parse(answer.body).entries.ids).toBe('');
      return answer;
    });
    await t.phone.sync();
    expect(t.phone.app.sync.status.getState().trouble).toBeNull();
    expect(await t.phone.app.reader.coverage(spanOfDay('2026-03-31'))).toBe(
      'none',
    );
    expect(await t.phone.app.reader.coverage(spanOfDay('2026-07-14'))).toBe(
      'whole',
    );
  });

  test('a day that began after the last sync is not held', async () => {
    t.world.clock.time += DAY;
    expect(await t.phone.app.reader.coverage(spanOfDay('2026-07-16'))).toBe(
      'none',
    );
  });

  test('offline, intervals count within a day but do not span one that never synced', async () => {
    await t.phone.log();
    for (const wait of [13 * HOUR, 2 * DAY, HOUR]) {
      t.world.clock.time += wait;
      await t.phone.log();
    }
    const eruptions = await t.phone.app.predictions.latestEruptions(
      'old-faithful',
      4,
    );
    expect(eruptions.map(({interval}) => interval)).toEqual([
      HOUR,
      null,
      13 * HOUR,
      null,
    ]);
  });

  test("one geyser's range is held and kept up to date for that geyser alone", async () => {
    await t.phone.app.downloads.download(MARCH, 'grand');
    await seed([
      {geyserId: 'grand', time: MARCH.from},
      {geyserId: 'daisy', time: MARCH.from},
    ]);
    await t.phone.sync();
    expect(await t.phone.entries()).toMatchObject([{geyserId: 'grand'}]);
    expect(await t.phone.app.reader.coverage(MARCH, 'grand')).toBe('whole');
    expect(await t.phone.app.reader.coverage(MARCH)).toBe('none');
  });

  test('an entry that is moved out of the held time leaves the phone', async () => {
    await seed(series(100, NOON, 90 * MINUTE));
    const reader = await t.world.phone();
    const id = await t.phone.log();
    await t.phone.sync();
    await reader.sync();
    await t.phone.edit(id, {time: NOON - 20 * DAY});
    await t.phone.sync();
    await reader.sync();
    expect(await reader.app.reader.entry(id)).toBeNull();
  });

  test('a cut download resumes when the signal is back, and held time is not fetched again', async () => {
    await seed(series(11000, MARCH.to - MINUTE, 4 * MINUTE));
    const {downloads, reader} = t.phone.app;
    cutAtSecond('/entries');
    await downloads.download(MARCH);
    expect(downloads.status.getState()).toMatchObject({
      state: 'interrupted',
      trouble: 'unreachable',
    });
    expect(await reader.coverage(MARCH)).toBe('partial');
    const [{from: reached}] = await reader.heldSpans();

    t.phone.requests.length = 0;
    await t.phone.sync();
    await downloads.download(MARCH);
    const asked = t.phone.requests.filter(({url}) =>
      url.startsWith('/entries'),
    );
    expect(asked).toHaveLength(2);
    expect(
      Date.parse(
        new URL(asked[0].url, 'http://127.0.0.1').searchParams.get('to')!,
      ),
    ).toBe(reached);
    expect(await reader.entriesIn(MARCH)).toHaveLength(11000);
  });

  test('an upload does not wait for the end of a long download', async () => {
    await seed(series(11000, MARCH.to - MINUTE, 4 * MINUTE));
    let syncing!: Promise<void>;
    t.phone.requests.length = 0;
    t.phone.intercept('/entries', async (_request, forward) => {
      await t.phone.log();
      syncing = t.phone.sync();
      return forward();
    });
    await t.phone.app.downloads.download(MARCH);
    await syncing;
    expect(t.phone.requests[1].url).toMatch(/^\/batch/);
  });

  test('back after months, the phone gets the last 7 days and leaves the gap unheld', async () => {
    const now = (t.world.clock.time += 90 * DAY);
    await seed(series(1400, now, 90 * MINUTE));
    await t.phone.sync();
    const times = (await t.phone.entries()).map(({time}) => time);
    expect(Math.min(...times)).toBeGreaterThan(now - 8 * DAY);
    expect(times.length).toBeGreaterThanOrEqual(7 * 16);
    expect(await t.phone.app.reader.heldSpans()).toEqual([
      {from: spanOfDay('2026-07-08').from, to: NOON},
      {from: spanOfDay('2026-10-06').from, to: FOREVER},
    ]);
  });
});

test.each([
  [700, ['/sync']],
  [4500, ['/sync', '/entries', '/entries']],
])(
  '12. a first download of %i entries asks %j, whatever the phone’s clock says',
  async (count, paths) => {
    await seed([...series(count, NOON, 2 * MINUTE), {time: NOON - 9 * DAY}]);
    const fresh = await t.world.phone({now: () => NOON - 900 * DAY});
    expect(fresh.requests.map(({url}) => url.split('?')[0])).toEqual(paths);
    expect(await fresh.entries()).toHaveLength(count);
  },
);

test('12. slow geysers that do not fit in the first page follow it', async () => {
  await seed([
    ...series(3990, NOON, 2 * MINUTE),
    ...series(20, NOON - 9 * DAY, DAY, {geyserId: 'beehive'}),
  ]);
  const fresh = await t.world.phone();
  expect(fresh.requests).toHaveLength(2);
  expect(await fresh.entries()).toHaveLength(4010);
});

test('12. a frequent geyser is counted again only after it changes, and then gets the history that it needs', async () => {
  const by = {authorId: t.user.id, authorName: t.user.fullName};
  const [old, latest] = await seed([
    {time: NOON - 20 * DAY},
    ...series(12, NOON, 2 * HOUR, by),
  ]);
  const fresh = await t.world.phone();
  const statements: string[] = [];
  fresh.device.driver.before = sql => statements.push(sql);
  const hasCounted = () => statements.some(sql => sql.includes('e.traits'));
  await fresh.sync();
  expect(hasCounted()).toBe(false);

  await t.phone.sync();
  await t.phone.app.journal.deleteEntry(latest.id);
  await t.phone.sync();
  await fresh.sync();
  expect(hasCounted()).toBe(true);
  expect(fresh.requests.at(-1)!.url).toMatch(/^\/entries.*only=old-faithful/);
  expect(await fresh.app.reader.entry(old.id)).not.toBeNull();
});

test('12. the first download gives the same standard prediction as all the data', async () => {
  const all = await seed([
    ...series(700, NOON, 91 * MINUTE),
    ...series(60, NOON - HOUR, 17 * HOUR, {geyserId: 'beehive'}),
    ...series(9, NOON - 9 * DAY, 100 * HOUR, {geyserId: 'steamboat'}),
    ...series(300, NOON, 3 * HOUR, {geyserId: 'castle', type: 'minor'}),
    ...series(12, NOON - 90 * MINUTE, 63 * HOUR, {geyserId: 'castle'}),
  ]);
  const {reader} = (await t.world.phone()).app;

  for (const geyserId of ['old-faithful', 'beehive', 'steamboat', 'castle']) {
    const complete = all
      .filter(entry => entry.geyserId === geyserId)
      .sort((a, b) => a.time - b.time);
    const expected = standardEstimate(
      mergeReports(complete),
      [EVERYTHING],
      NOON,
    );
    const onPhone = await reader.reports({geyserId, span: EVERYTHING});
    expect(expected).not.toBeNull();
    expect(
      standardEstimate(
        mergeReports(onPhone),
        await reader.heldSpans(geyserId),
        NOON,
      ),
    ).toEqual(expected);
  }
  const [oldest] = await reader.reports({
    geyserId: 'old-faithful',
    span: EVERYTHING,
  });
  expect(oldest.time).toBeGreaterThan(NOON - 8 * DAY);
});
