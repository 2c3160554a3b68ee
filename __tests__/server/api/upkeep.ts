import {STARTER_CATALOGUE} from '../../../models/starterCatalogue';
import {DAY, toIso} from '../../../models/time';
import {saveGeysers} from '../../../server/database/geysers';
import {runUpkeep} from '../../../server/upkeep';
import {NOW, type Site} from '../site';

export function upkeepTests(site: Site) {
  async function upkeepOnDay(day: number) {
    site.clock.time = NOW + day * DAY;
    await runUpkeep(site.store);
  }

  test('a report makes a geyser active for a year, and starter geysers stay so', async () => {
    const vent = {...STARTER_CATALOGUE[0], id: 'dormant-vent', isActive: false};
    await site.store.commit(commit => saveGeysers(commit, [vent]));
    let since = (await site.visitor.sync()).cursor;
    async function changedGeysers() {
      const page = await site.visitor.sync({since, held: ''});
      since = page.cursor;
      return page.geysers;
    }

    await (await site.observer()).log({geyserId: vent.id});
    expect(await changedGeysers()).toMatchObject([
      {id: vent.id, isActive: true},
    ]);
    await upkeepOnDay(364);
    expect(await changedGeysers()).toEqual([]);
    await upkeepOnDay(366);
    expect(await changedGeysers()).toMatchObject([
      {id: vent.id, isActive: false},
    ]);
  });

  test('prunes each kind of record when it is due, and keeps feedback', async () => {
    const {post} = await site.observer();
    const build = {platform: 'ios', appVersion: '1.0.0'};
    const time = toIso(NOW);
    await post('/auth/signup', {
      fullName: 'Observer B',
      email: 'b@example.com',
      password: 'steam and spray',
    });
    await post('/feedback', {text: 'Thanks'}, 'key');
    await post('/events', {
      ...build,
      events: [{name: 'screen_viewed', screen: 'Activity', time}],
    });
    await post('/crashes', {
      ...build,
      crashes: [
        {errorName: 'TypeError', frames: [], screen: null, fatal: true, time},
      ],
    });
    const tables = [
      'codes',
      'attempts',
      'signUps',
      'events',
      'crashes',
      'sessions',
      'receipts',
      'feedback',
    ] as const;

    for (const [day, pruned] of [
      [0, 0],
      [1, 2],
      [8, 3],
      [91, 5],
      [181, 6],
      [201, 7],
    ]) {
      await upkeepOnDay(day);
      const filled = [];
      for (const table of tables) {
        if (
          await site.store.db.selectFrom(table).selectAll().executeTakeFirst()
        ) {
          filled.push(table);
        }
      }
      expect(filled).toEqual(tables.slice(pruned));
    }
  });
}
