import {DEMO_ACCOUNT} from '../../models/demoAccount';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {parkClockOf, parkDayOf} from '../../rules/parkTime';
import {checkNewEntry} from '../../rules/validation';
import {readSite} from '../../server/database/site';
import {startDemo} from '../../server/demo';
import {simulateActivity} from '../../server/demo/activity';
import {createWorld, NOON, type World} from '../support/world';

test('the simulation is the same however its time is cut up, across New Year too', () => {
  const [from, cut, to] = [
    '2026-12-29T03:00Z',
    '2027-01-01T00:07Z',
    '2027-01-03T09:00Z',
  ].map(Date.parse);
  const whole = simulateActivity({from, to});
  const parts = [
    simulateActivity({from, to: cut}),
    simulateActivity({from: cut, to}),
  ];
  for (const list of [
    'entries',
    'comments',
    'reactions',
    'predictions',
  ] as const) {
    const sorted = (rows: object[]) =>
      rows.map(row => JSON.stringify(row)).sort();
    expect(whole[list].length).toBeGreaterThan(0);
    expect(sorted(parts.flatMap((part): object[] => part[list]))).toEqual(
      sorted(whole[list]),
    );
  }
});

test('it obeys the rules, and has missed nights, repeats, and short and long eruptions', () => {
  const {entries, predictions} = simulateActivity({
    from: NOON - 30 * DAY,
    to: NOON,
  });
  expect(
    entries.flatMap(entry =>
      checkNewEntry(entry, entry.createdAt, entry.createdAt),
    ),
  ).toEqual([]);
  expect(
    entries.filter(({authorName}) => !/^Demo observer \d+$/.test(authorName)),
  ).toEqual([]);
  expect(new Set(entries.map(({type}) => type))).toEqual(
    new Set(['major', 'minor', 'in_progress', null]),
  );
  expect(new Set(predictions.map(({geyserId}) => geyserId)).size).toBe(6);

  const watched = new Set(
    entries
      .filter(({time}) => parkClockOf(time) < '04:00')
      .map(({time}) => parkDayOf(time)),
  );
  expect(watched.size).toBeGreaterThan(15);
  expect(watched.size).toBeLessThan(29);

  const reports = entries.filter(
    ({geyserId, kind}) => geyserId === 'old-faithful' && kind === 'eruption',
  );
  const gaps = reports
    .slice(1)
    .map(({time}, index) => (time - reports[index].time) / MINUTE);
  for (const [least, most] of [
    [0, 2],
    [55, 75],
    [85, 110],
  ]) {
    expect(
      gaps.filter(gap => gap >= least && gap <= most).length,
    ).toBeGreaterThan(10);
  }
});

describe('the demo', () => {
  let world: World;
  beforeEach(async () => {
    world = await createWorld();
  });
  afterEach(() => world.close());

  test('fills four months, and keeps up with the clock through a restart', async () => {
    const {server, clock} = world;
    const demo = await startDemo(server.store);
    expect((await server.entries())[0].time).toBeLessThan(NOON - 120 * DAY);
    const phone = await world.phone();
    await phone.app.account.signIn(demo.account);
    expect(phone.app.sync.status.getState().site.demo).toBe(true);

    clock.time += 5 * HOUR;
    await demo.catchUp();
    await demo.stop();
    await phone.app.account.deleteAccount();
    clock.time += 2 * DAY;
    await (await startDemo(server.store)).stop();

    await phone.app.account.signIn(DEMO_ACCOUNT);
    await phone.sync();
    const idsOf = (entries: {id: string}[]) => entries.map(({id}) => id).sort();
    const since = (await phone.entries()).filter(
      ({createdAt}) => createdAt >= NOON,
    );
    expect(since.length).toBeGreaterThan(100);
    expect(idsOf(since)).toEqual(
      idsOf(simulateActivity({from: NOON, to: clock.time}).entries),
    );
  });

  test('leaves a real database alone', async () => {
    const real = await world.server.seedEntries([{}]);
    await expect(startDemo(world.server.store)).rejects.toThrow('real data');
    expect(await world.server.entries()).toEqual(real);
    expect((await readSite(world.server.store.db)).demo).toBe(false);
  });
});
