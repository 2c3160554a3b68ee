import {
  ENTRY_KINDS,
  ENTRY_STATUSES,
  ERUPTION_TYPES,
} from '../../../models/entry';
import {STARTER_CATALOGUE} from '../../../models/starterCatalogue';
import {DAY, FOREVER, HOUR, toIso} from '../../../models/time';
import {idsOf, NOW, refused, type Site} from '../site';

const ALWAYS = {from: toIso(Date.UTC(1800, 0)), to: toIso(FOREVER)};

export function partTests(site: Site) {
  async function linesOf(path: string, query: object) {
    const {text, headers} = await site.visitor.get(path, query);
    expect(headers['content-type']).toBe('application/x-ndjson; charset=utf-8');
    return text
      .trimEnd()
      .split('\n')
      .map(line => JSON.parse(line));
  }
  const hoursAgo = (...hours: number[]) =>
    site.seedEntries(hours.map(hour => ({time: NOW - hour * HOUR})));

  test('parts share a page, newest first, and never split a second', async () => {
    const entries = await hoursAgo(1, 2, 2, 3, 4, 5, 6, 7);
    const parts = await linesOf('/entries', {...ALWAYS, limit: 6, parts: 3});
    expect(parts.map(part => idsOf(part.entries).sort())).toEqual(
      [entries.slice(0, 3), entries.slice(3, 5), [entries[5]]].map(some =>
        idsOf(some).sort(),
      ),
    );
    expect(parts).toMatchObject(
      [2, 4, 5].map((hours, part) => ({
        part,
        coveredFrom: toIso(NOW - hours * HOUR),
        hasMore: true,
        asOf: parts[0].asOf,
      })),
    );
  });

  test('a range that fits in one part is the same as its page', async () => {
    const observer = await site.observer();
    const {id} = await observer.log({text: 'Two\nlines'});
    await observer.comment(id, 'And\r\nmore');
    expect(await linesOf('/entries', {...ALWAYS, parts: 4})).toEqual([
      {...(await site.visitor.range(ALWAYS)), part: 0},
    ]);
  });

  test('a packed part lists only the authors that it adds', async () => {
    await site.seedEntries(
      ['A', 'B', 'B', 'C'].map((letter, hours) => ({
        authorName: `Observer ${letter}`,
        time: NOW - hours * HOUR,
      })),
    );
    const query = {...ALWAYS, limit: 4, parts: 2, format: 'packed'};
    expect(await linesOf('/entries', query)).toMatchObject([
      {
        entries: {
          authors: [
            [null, 'Observer B'],
            [null, 'Observer A'],
          ],
          author: [0, 1],
        },
      },
      {entries: {authors: [[null, 'Observer C']], author: [2, 0]}},
    ]);
  });

  test('/sync sends the catalogue first, and the slow geysers with the last part', async () => {
    await hoursAgo(...Array.from({length: 12}, (_, hours) => hours), 200);
    const [slow] = await site.seedEntries([
      {geyserId: 'grand', time: NOW - 20 * DAY},
    ]);
    await site.seedPredictions([{centre: NOW + HOUR}]);
    const query = {days: 1, slowDays: 30, limit: 16};
    const whole = await site.visitor.sync(query);
    const parts = await linesOf('/sync', {...query, parts: 2});

    expect(whole.slow.except).toEqual(['old-faithful']);
    expect(whole.entries[0].id).toBe(slow.id);
    expect(parts[0].geysers).toHaveLength(STARTER_CATALOGUE.length);
    expect(parts).toMatchObject([
      {entries: [], predictions: whole.predictions, cursor: whole.cursor},
      {entries: whole.entries.slice(6), geysers: []},
      {entries: whole.entries.slice(0, 6), geysers: []},
    ]);
    expect(parts.map(part => [part.coveredFrom, part.slow])).toEqual([
      [undefined, undefined],
      [toIso(NOW - 6 * HOUR), undefined],
      [whole.coveredFrom, whole.slow],
    ]);
  });

  test.each([
    ['/sync', {parts: 2}],
    ['/sync', {days: 1, parts: 17}],
    ['/entries', {...ALWAYS, parts: 0}],
    ['/entries', {...ALWAYS, parts: 2, only: 'grand', latest: 5}],
  ])('%s refuses %j', async (path, query) => {
    expect(await site.visitor.get(path, query)).toMatchObject(
      refused(422, 'malformed', 'parts'),
    );
  });

  test('every kind, type and status is read back, also from before 1970', async () => {
    const all = ENTRY_KINDS.flatMap(kind =>
      [null, ...ERUPTION_TYPES].flatMap(type =>
        ENTRY_STATUSES.map(status => ({kind, type, status})),
      ),
    );
    const stored = await site.seedEntries(
      all.map((traits, index) => ({
        ...traits,
        time: NOW - index * 1500 * DAY,
        createdAt: NOW - DAY,
        updatedAt: NOW,
      })),
    );
    expect((await site.visitor.range(ALWAYS)).entries).toEqual(
      stored.reverse().map(entry => ({
        ...entry,
        serverId: entry.id,
        time: toIso(entry.time),
        createdAt: toIso(NOW - DAY),
        updatedAt: toIso(NOW),
      })),
    );
  });
}
