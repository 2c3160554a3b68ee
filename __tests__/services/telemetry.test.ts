import {MAX_CRASHES, MAX_EVENTS} from '../../models/telemetry';
import {MINUTE} from '../../models/time';
import {SEND_INTERVAL} from '../../services/telemetry';
import {createMemorySink} from '../../services/telemetry/sinks';
import {PORTAL_PAGE} from '../support/transport';
import {createWorld, NOON, type Phone, type World} from '../support/world';

let world: World;
beforeEach(async () => void (world = await createWorld()));
afterEach(() => world.close());

async function syncAfter(phone: Phone, wait = SEND_INTERVAL) {
  world.clock.time += wait;
  await phone.sync();
  await new Promise(setImmediate);
}

async function memoryPhone(onboarded = true) {
  const sink = createMemorySink();
  const phone = await world.phone({telemetrySink: sink});
  await phone.app.settings.update({onboarded});
  return {phone, sink, screens: () => sink.events.map(event => event.screen)};
}

test('the server gets both reports, with no token, text, position or exact time', async () => {
  const user = await world.user();
  const phone = await world.phone({user});
  await phone.app.settings.update({onboarded: true});
  world.clock.time += 17 * MINUTE;
  phone.app.telemetry.screenViewed('LogEntry');
  await phone.app.telemetry.crashed(
    new RangeError(`${user.email} saw a bison at 44.46,-110.83`),
    true,
  );
  await syncAfter(phone);

  const stored = async (table: 'events' | 'crashes') =>
    (
      await world.server.store.db.selectFrom(table).select('body').execute()
    ).map(({body}) => JSON.parse(body));
  for (let turn = 0; turn < 1000; turn++) {
    if ((await stored('events')).length && (await stored('crashes')).length) {
      break;
    }
    await new Promise(setImmediate);
  }
  const build = {platform: 'ios', appVersion: '1.0.0'};
  const seen = {screen: 'LogEntry', time: new Date(NOON).toISOString()};
  expect(await stored('events')).toEqual([
    {...build, events: [{name: 'screen_viewed', ...seen}]},
  ]);
  expect(await stored('crashes')).toEqual([
    {
      ...build,
      crashes: [
        {
          errorName: 'RangeError',
          frames: expect.any(Array),
          fatal: true,
          ...seen,
        },
      ],
    },
  ]);
  const sent = phone.requests.filter(({url}) =>
    /^\/(events|crashes)/.test(url),
  );
  expect(JSON.stringify(sent)).not.toMatch(
    /authorization|bison|44\.46|example\.com/i,
  );
});

test('nothing is recorded until onboarding has told the user', async () => {
  const {phone, sink} = await memoryPhone(false);
  phone.app.telemetry.screenViewed('Onboarding');
  await phone.app.telemetry.crashed(new Error(), true);
  await phone.app.settings.update({onboarded: true});
  await syncAfter(phone);
  expect(sink).toMatchObject({events: [], crashes: []});
});

test('switching off discards what waits, for good', async () => {
  const {phone, sink} = await memoryPhone();
  const {telemetry, settings} = phone.app;
  telemetry.screenViewed('Activity');
  await telemetry.crashed(new Error(), true);
  await settings.update({analyticsOn: false, crashOn: false});
  telemetry.screenViewed('Settings');
  await telemetry.crashed(new TypeError(), true);
  await syncAfter(phone);
  await settings.update({analyticsOn: true, crashOn: true});
  await syncAfter(phone);
  expect(sink).toMatchObject({events: [], crashes: []});
});

test.each([
  [{analyticsOn: false}, 0, 1],
  [{crashOn: false}, 1, 0],
])(
  '%j outlasts a restart and leaves the other on',
  async (patch, events, crashes) => {
    const {phone, sink} = await memoryPhone();
    await phone.app.settings.update(patch);
    await phone.restart();
    phone.app.telemetry.screenViewed('Activity');
    await phone.app.telemetry.crashed(new Error(), true);
    await syncAfter(phone);
    expect([sink.events.length, sink.crashes.length]).toEqual([
      events,
      crashes,
    ]);
  },
);

test('reports wait for a sync that gets through, and then go seldom', async () => {
  const {phone, screens} = await memoryPhone();
  phone.app.telemetry.screenViewed('Activity');
  phone.intercept('/sync', async () => PORTAL_PAGE);
  await syncAfter(phone);
  expect(screens()).toEqual([]);
  await syncAfter(phone);
  phone.app.telemetry.screenViewed('Geysers');
  await syncAfter(phone, MINUTE);
  expect(screens()).toEqual(['Activity']);
  await syncAfter(phone);
  expect(screens()).toEqual(['Activity', 'Geysers']);
});

test('a crash outlasts a restart and a failed sending, and is sent once', async () => {
  const {phone, sink} = await memoryPhone();
  const error = new TypeError();
  await phone.app.telemetry.crashed(error, true);
  await phone.app.telemetry.crashed(error, true);
  await phone.restart();
  jest.spyOn(sink, 'sendCrashes').mockRejectedValueOnce(new Error('no signal'));
  await syncAfter(phone);
  expect(sink.crashes).toEqual([]);
  await syncAfter(phone);
  await syncAfter(phone);
  expect(sink.crashes).toMatchObject([{errorName: 'TypeError'}]);
});

test('a long time without signal keeps only the latest reports', async () => {
  const {phone, sink} = await memoryPhone();
  for (let count = 0; count < 3 * MAX_EVENTS; count++) {
    phone.app.telemetry.screenViewed(count % 2 ? 'Activity' : 'Geysers');
  }
  for (const name of 'ABCDEFGH') {
    await phone.app.telemetry.crashed(
      Object.assign(new Error(), {name}),
      false,
    );
  }
  await syncAfter(phone);
  expect(sink.events).toHaveLength(MAX_EVENTS);
  expect(sink.crashes).toHaveLength(MAX_CRASHES);
  expect(sink.crashes.at(-1)?.errorName).toBe('H');
});
