import {createTestServer} from '../support/server';
import {eruption, refused, siteForTests} from './site';

const site = siteForTests();
let url: string;
beforeAll(async () => {
  url = await site.listen();
});

const send = (method: string, path: string, body?: object, headers = {}) =>
  fetch(url + path, {
    method,
    body: JSON.stringify(body),
    headers: {'content-type': 'application/json', ...headers},
  });
const setSwitches = (switches: object) => send('PATCH', '/stand-in', switches);
const sendFeedback = () =>
  send('POST', '/feedback', {text: 'Hello'}, {'idempotency-key': 'key'});
const storedFeedback = () =>
  site.store.db.selectFrom('feedback').select('text').execute();

test('offline cuts connections and stores nothing, until it is switched back', async () => {
  await setSwitches({offline: true});
  await expect(sendFeedback()).rejects.toThrow('fetch failed');
  expect(await storedFeedback()).toEqual([]);
  await send('DELETE', '/stand-in');
  expect((await sendFeedback()).status).toBe(200);
});

test.each([
  [true, 1],
  [false, 2],
])(
  'a lost answer and a retry, with idempotency %s, leave %i',
  async (idempotency, copies) => {
    await setSwitches({loseAnswers: 1, idempotency});
    await expect(sendFeedback()).rejects.toThrow('fetch failed');
    expect(await storedFeedback()).toHaveLength(1);
    expect((await sendFeedback()).status).toBe(200);
    expect(await storedFeedback()).toHaveLength(copies);
  },
);

test('the portal answers 200 with a page, and stores nothing', async () => {
  await setSwitches({portal: true});
  const answer = await sendFeedback();
  expect([answer.status, await answer.text()]).toEqual([
    200,
    expect.stringContaining('<h1>'),
  ]);
  expect(await storedFeedback()).toEqual([]);
});

test('a delayed request is overtaken', async () => {
  await setSwitches({delayMs: 300});
  const slow = site.visitor.get('/health').then(() => 'delayed');
  expect(
    await Promise.race([
      slow,
      site.visitor.get('/stand-in').then(() => 'prompt'),
    ]),
  ).toBe('prompt');
  await slow;
});

test.each([401, 409, 422, 429, 500] as const)(
  'refuses with %i, and keeps no receipt of it',
  async refuse => {
    const a = await site.observer();
    const body = eruption();
    site.standIn.set({refuse});
    expect((await a.post('/entries', body, 'key')).status).toBe(refuse);
    const batch = await a.post('/batch', {
      writes: [{key: 'key', write: {op: 'create', body}}],
    });
    expect(batch.body.outcomes?.[0].status ?? batch.status).toBe(refuse);
    expect((await a.get('/sync')).status).toBe(refuse < 429 ? 200 : refuse);
    site.standIn.reset();
    expect((await a.post('/entries', body, 'key')).status).toBe(201);
  },
);

test('an unknown switch is refused', async () => {
  expect(await site.visitor.post('/stand-in', {ofline: true})).toMatchObject(
    refused(422, 'malformed'),
  );
});

test('the real server has no switches', async () => {
  const real = await createTestServer({standIn: undefined});
  expect(
    (await real.request('PATCH', '/stand-in', {body: {offline: true}})).status,
  ).toBe(404);
  await real.close();
});
