import fc from 'fast-check';

import {packedRangePageSchema} from '../../../models/pages';
import {HOUR, SECOND, toIso} from '../../../models/time';
import {idsOf, NOW, refused, type Site} from '../site';

const at = (second: number) => NOW + second * SECOND;

export function rangeTests(site: Site) {
  test('pages hold every entry and prediction of the range exactly once', async () => {
    const geysers = ['old-faithful', 'beehive', 'grand'];
    const entries = await site.seedEntries(
      Array.from({length: 40}, (_, index) => ({
        time: at((index * 7) % 13),
        geyserId: geysers[index % 3],
      })),
    );
    const predictions = Array.from({length: 30}, (_, index) => ({
      centre: at(index - 5),
      geyserId: geysers[index % 3],
    }));
    await site.seedPredictions(predictions);

    const request = fc.record({
      start: fc.integer({min: -6, max: 14}),
      length: fc.integer({min: 1, max: 30}),
      limit: fc.integer({min: 1, max: 12}),
      filter: fc.constantFrom('only', 'except'),
      named: fc.subarray(geysers, {minLength: 1}),
    });
    await fc.assert(
      fc.asyncProperty(
        request,
        async ({start, length, limit, filter, named}) => {
          const [from, end] = [at(start), at(start + length)];
          const isWanted = (geyserId: string, time: number) =>
            time >= from &&
            time < end &&
            named.includes(geyserId) === (filter === 'only');
          const [ids, centres]: string[][] = [[], []];
          let to = toIso(end);
          for (let hasMore = true; hasMore;) {
            const page = await site.visitor.range({
              from: toIso(from),
              to,
              limit,
              [filter]: named.join(),
            });
            ids.push(...idsOf(page.entries));
            centres.push(
              ...page.predictions.map(({centre}: {centre: string}) => centre),
            );
            expect(page.coveredFrom < to).toBe(true);
            ({coveredFrom: to, hasMore} = page);
          }
          expect(to).toBe(toIso(from));
          expect(ids.sort()).toEqual(
            idsOf(
              entries.filter(row => isWanted(row.geyserId, row.time)),
            ).sort(),
          );
          expect(centres.sort()).toEqual(
            predictions
              .filter(row => isWanted(row.geyserId, row.centre))
              .map(row => toIso(row.centre)),
          );
        },
      ),
      {seed: 1, numRuns: 30},
    );
  });

  test("narrows to a geyser's latest", async () => {
    const entries = await site.seedEntries(
      [1, 2, 3].map(second => ({time: at(second)})),
    );
    await site.seedEntries([{time: at(4), geyserId: 'grand'}]);
    const page = await site.visitor.range({only: 'old-faithful', latest: 2});
    expect(idsOf(page.entries)).toEqual(idsOf(entries.slice(1)));
    expect(page).toMatchObject({coveredFrom: toIso(at(2)), hasMore: false});
  });

  test('packs the same rows on request', async () => {
    const entries = await site.seedEntries([
      {time: at(90), durationSec: 5},
      {time: at(0), text: 'Tall'},
    ]);
    const page = packedRangePageSchema.parse(
      await site.visitor.range({format: 'packed'}),
    );
    expect(page.entries).toMatchObject({
      ids: idsOf(entries).reverse().join('').replaceAll('-', ''),
      timeStep: [NOW / SECOND, 90],
      durationSec: [0, 5],
      text: ['Tall', ''],
    });
  });

  test.each([
    [{to: toIso(NOW - HOUR)}, 'to'],
    [{limit: 10_001}, 'limit'],
    [{latest: 5}, 'latest'],
    [{only: ''}, 'only'],
  ])('refuses %j', async (query, field) => {
    expect(
      await site.visitor.get('/entries', {
        from: toIso(NOW),
        to: toIso(NOW + HOUR),
        ...query,
      }),
    ).toMatchObject(refused(422, 'malformed', field));
  });
}
