import {packedSyncPageSchema} from '../../../models/pages';
import {STARTER_CATALOGUE} from '../../../models/starterCatalogue';
import {DAY, FOREVER, HOUR, MINUTE, SECOND, toIso} from '../../../models/time';
import {startOfDaysAgo} from '../../../rules/parkTime';
import {saveGeysers} from '../../../server/database/geysers';
import {addCredit} from '../../../server/database/site';
import {idsOf, NOW, type Site} from '../site';

const LAST_DAY = `${toIso(NOW - DAY)}/${toIso(FOREVER)}`;

export function syncTests(site: Site) {
  const cursorNow = async () => (await site.visitor.sync()).cursor;

  test('starts with the geysers, live predictions and a cursor', async () => {
    await site.seedEntries([{}]);
    await site.seedPredictions([{centre: NOW - 2 * DAY}, {centre: NOW + HOUR}]);
    await site.store.write(db => addCredit(db, 'An open archive'));
    const page = packedSyncPageSchema.parse(
      await site.visitor.sync({format: 'packed'}),
    );
    expect(page.geysers).toEqual(expect.arrayContaining(STARTER_CATALOGUE));
    expect(page).toMatchObject({
      entries: {ids: ''},
      predictions: [{source: 'nps', centre: NOW + HOUR}],
      cursor: page.asOf,
      hasMore: false,
      serverTime: NOW,
      site: {demo: false, credits: ['An open archive']},
    });
  });

  test('with days, it starts with the newest page of those park days too', async () => {
    const from = startOfDaysAgo(NOW, 2);
    const [, first, second, third] = await site.seedEntries(
      [from - SECOND, from, NOW - DAY, NOW - HOUR].map(time => ({time})),
    );
    await site.seedPredictions([
      {centre: NOW - 2 * HOUR},
      {centre: NOW + HOUR},
    ]);

    const whole = await site.visitor.sync({days: 2});
    expect(idsOf(whole.entries)).toEqual(idsOf([first, second, third]));
    expect(whole).toMatchObject({coveredFrom: toIso(from), hasMore: false});
    expect(whole.geysers).toHaveLength(STARTER_CATALOGUE.length);

    const cut = await site.visitor.sync({days: 2, limit: 1});
    expect(idsOf(cut.entries)).toEqual([third.id]);
    expect(cut).toMatchObject({coveredFrom: toIso(third.time), hasMore: false});
    expect(cut.predictions).toEqual(whole.predictions);
    expect(cut.predictions).toHaveLength(2);

    for (const query of [{days: 367}, {days: 2, since: whole.cursor}]) {
      expect(await site.request('GET', '/sync', {query})).toMatchObject({
        status: 422,
        body: {error: {field: 'days'}},
      });
    }
  });

  test('with slowDays, the page is filled up with earlier days of the slow geysers', async () => {
    const majors = (geyserId: string, count: number, shift = 0) =>
      Array.from({length: count}, (_, index) => ({
        geyserId,
        time: NOW - (index + 1) * 30 * MINUTE + shift,
      }));
    const [, , older, newer] = await site.seedEntries([
      {geyserId: 'daisy', time: NOW - 5 * DAY},
      ...[40, 20, 5].map(days => ({geyserId: 'grand', time: NOW - days * DAY})),
      ...majors('daisy', 12),
      // Twice as many reports, of only 11 eruptions.
      ...majors('grand', 11),
      ...majors('grand', 11, MINUTE),
    ]);
    const centre = startOfDaysAgo(NOW, 0) - MINUTE;
    await site.seedPredictions([{geyserId: 'grand', centre}]);

    const query = {days: 0, slowDays: 30};
    const whole = await site.visitor.sync(query);
    expect(idsOf(whole.entries.slice(0, -34))).toEqual(idsOf([older, newer]));
    expect(whole.predictions).toHaveLength(1);
    expect(whole.slow).toEqual({
      from: toIso(startOfDaysAgo(NOW, 30)),
      except: ['daisy'],
    });

    const cut = await site.visitor.sync({...query, limit: 35});
    expect(cut.entries).toHaveLength(35);
    expect(cut.slow.from).toBe(toIso(newer.time));
    const full = await site.visitor.sync({...query, limit: 34});
    expect(full.slow).toBeUndefined();

    expect(
      await site.request('GET', '/sync', {query: {slowDays: 30}}),
    ).toMatchObject({status: 422, body: {error: {field: 'slowDays'}}});
  });

  test('nothing new is under 1 KB, and a cursor from the future is put right', async () => {
    const cursor = await cursorNow();
    for (const since of [cursor, toIso(NOW + DAY)]) {
      const {text, body} = await site.request('GET', '/sync', {
        query: {since, held: LAST_DAY, format: 'packed'},
        token: 'dead',
      });
      expect(text.length).toBeLessThan(1000);
      expect(body).toMatchObject({cursor, hasMore: false});
    }
  });

  test('misses nothing when the clock stands still or goes back', async () => {
    const a = await site.observer();
    let since = await cursorNow();
    for (const shift of [0, 0, -HOUR, 2 * HOUR]) {
      site.clock.time += shift;
      const {id} = await a.log({time: toIso(NOW - HOUR)});
      const page = await a.sync({since});
      expect(idsOf(page.entries)).toEqual([id]);
      expect(page.cursor > since).toBe(true);
      since = page.cursor;
    }
  });

  test('pages end between commits', async () => {
    let since = await cursorNow();
    for (const size of [1, 3, 1, 1, 1]) {
      await site.seedEntries(Array(size).fill({}));
    }
    const sizes = [];
    for (let hasMore = true; hasMore;) {
      const page = await site.visitor.sync({since, limit: 2});
      sizes.push(page.entries.length);
      ({cursor: since, hasMore} = page);
    }
    expect(sizes).toEqual([4, 2, 1]);
  });

  test('an entry never arrives before its geyser', async () => {
    const since = await cursorNow();
    const vent = {...STARTER_CATALOGUE[0], id: 'new-vent'};
    await site.store.commit(commit => saveGeysers(commit, [vent]));
    await site.seedEntries([{geyserId: vent.id}]);
    await site.store.commit(commit =>
      saveGeysers(commit, [{...vent, lat: 44.5}]),
    );
    expect(await site.visitor.sync({since, limit: 1})).toMatchObject({
      geysers: [{id: vent.id}],
      entries: [{geyserId: vent.id}],
      hasMore: true,
    });
  });

  test('an entry travels whole, and a deletion as a bare tombstone', async () => {
    const [a, b] = [await site.observer(), await site.observer()];
    const [kept, gone] = [await a.log(), await a.log({text: 'Withdrawn'})];
    await b.comment(kept.id, 'Earlier');
    const since = await cursorNow();
    await b.confirm(kept.id);
    await a.delete(`/entries/${gone.id}`);
    const page = await b.sync({since});
    expect(page).toMatchObject({
      entries: [{id: kept.id, confirmCount: 1}],
      comments: [{text: 'Earlier'}],
      reactions: [{kind: 'confirm'}],
    });
    expect(page.deleted).toEqual([{kind: 'entry', id: gone.id}]);
  });

  test("held spans keep out old history, but not moved entries or the caller's own", async () => {
    const [a, b] = [await site.observer(), await site.observer()];
    const moved = await a.log();
    const since = await cursorNow();
    const time = toIso(NOW - 9 * DAY);
    const [, edge] = await site.seedEntries([
      {time: NOW - DAY - 1000},
      {time: NOW - DAY},
    ]);
    await site.seedPredictions([
      {centre: NOW - 9 * DAY},
      {centre: NOW - HOUR},
      {centre: NOW + HOUR},
    ]);
    await a.put(`/entries/${moved.id}`, {
      ...moved,
      time: toIso(NOW - 10 * DAY),
      baseRev: 1,
    });
    const own = await b.log({time});
    await a.log({time});

    const page = await b.sync({since, held: LAST_DAY});
    expect(idsOf(page.entries)).toEqual([moved.id, own.id, edge.id]);
    expect(page.predictions).toHaveLength(2);
    expect(page.cursor).toBe(await cursorNow());

    const holdingNothing = await site.visitor.sync({since, held: ''});
    expect(idsOf(holdingNothing.entries)).toEqual([moved.id]);
    expect(holdingNothing.predictions).toMatchObject([
      {centre: toIso(NOW + HOUR)},
    ]);
  });
}
