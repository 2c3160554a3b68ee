import {once} from 'node:events';
import {request} from 'node:http';
import {connect} from 'node:net';

import {toIso} from '../../models/time';
import {spawnGeyser, spawnServer} from '../support/command';
import {describeOnPostgres} from '../support/postgres';
import {createTestServer, type TestServerOptions} from '../support/server';
import {scratchFolders} from './folders';
import {eruption, idsOf} from './site';

const newFolder = scratchFolders();
const cleanUps: (() => Promise<unknown>)[] = [];
afterEach(() => Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp())));

async function serve(args: string[], env?: NodeJS.ProcessEnv) {
  const server = await spawnServer(args, env);
  cleanUps.push(() => server.stop('SIGKILL'));
  return server;
}

async function onDatabase<Result>(
  options: TestServerOptions,
  work: (site: Awaited<ReturnType<typeof createTestServer>>) => Promise<Result>,
) {
  const site = await createTestServer(options);
  return work(site).finally(site.close);
}

const headersFor = (token = '') => ({
  'content-type': 'application/json',
  authorization: `Bearer ${token}`,
});
const post = (url: string, body: object, token?: string) =>
  fetch(url, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: headersFor(token),
  });
const freshEruption = () => eruption({time: toIso(Date.now())});

test('a server killed during writes has lost nothing that it acknowledged', async () => {
  const dataDir = newFolder();
  const {accessToken} = await onDatabase({dataDir}, site =>
    site.createAccount(),
  );
  const server = await serve(['--data', dataDir]);
  const acknowledged: string[] = [];

  async function writeUntilCut(batchSize: number) {
    for (;;) {
      const entries = Array.from({length: batchSize}, freshEruption);
      const writes = entries.map(body => ({
        key: body.id,
        write: {op: 'create', body},
      }));
      const answer = await post(
        `${server.url}/batch`,
        {writes},
        accessToken,
      ).catch(() => null);
      if (!answer) {
        return;
      }
      expect(answer.status).toBe(200);
      if (acknowledged.push(...idsOf(entries)) > 200) {
        void server.stop('SIGKILL');
      }
    }
  }
  await Promise.all([1, 1, 1, 5, 20].map(writeUntilCut));
  expect((await server.stop('SIGKILL')).code).toBeNull();

  await onDatabase({dataDir}, async site => {
    const stored = idsOf(await site.entries());
    const receipts = await site.store.db
      .selectFrom('receipts')
      .select('key as id')
      .execute();
    expect(acknowledged.length).toBeGreaterThan(200);
    expect(stored).toEqual(expect.arrayContaining(acknowledged));
    expect(idsOf(receipts).sort()).toEqual(stored.sort());
  });
});

test('SIGTERM finishes a request in flight, and does not wait for idle connections', async () => {
  const dataDir = newFolder();
  const server = await serve(['--data', dataDir]);
  const {hostname, port} = new URL(server.url);
  expect(hostname).toBe('127.0.0.1');
  const idle = connect(Number(port), hostname).on('error', () => {});
  await once(idle, 'connect');
  const upload = request(`${server.url}/feedback`, {
    method: 'POST',
    headers: {...headersFor(), expect: '100-continue'},
  });
  upload.flushHeaders();
  await once(upload, 'continue');

  const ended = server.stop('SIGTERM');
  while (await fetch(`${server.url}/health`).catch(() => null)) {
    // It is still taking new requests.
  }
  const [answer] = await once(
    upload.end('{"text":"Just in time"}'),
    'response',
  );
  expect(answer.statusCode).toBe(200);
  expect((await ended).code).toBe(0);

  expect(await spawnGeyser(['inbox', '--data', dataDir]).ended).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('Just in time'),
  });
});

test('a failing command says why on standard error, and exits non-zero', async () => {
  expect(
    await spawnGeyser(['serve', '--stand-in', '--port', '0'], {
      WEBCAM_URL: 'nonsense',
    }).ended,
  ).toEqual({
    code: 1,
    stdout: '',
    stderr: 'error: WEBCAM_URL must be an http or https address.\n',
  });
});

describeOnPostgres('two processes on PostgreSQL', newDatabaseUrl => {
  test('share their attempt limits, and a syncing phone misses no row', async () => {
    const databaseUrl = await newDatabaseUrl();
    // They start together, and so race to create the tables.
    const servers = await Promise.all(
      [0, 1].map(() =>
        serve(['--data', newFolder()], {DATABASE_URL: databaseUrl}),
      ),
    );
    const urlFor = (turn: number, path: string) => servers[turn % 2].url + path;
    const {accessToken} = await onDatabase({databaseUrl}, site =>
      site.createAccount(),
    );
    const sync = async (turn: number, query = '') =>
      (await fetch(urlFor(turn, `/sync${query}`))).json();

    let {cursor} = await sync(0);
    const written: string[] = [];
    let isWriting = true;
    const writing = Promise.all(
      Array.from({length: 8}, async (_, writer) => {
        for (let count = 0; count < 20; count++) {
          const entry = freshEruption();
          expect(
            (await post(urlFor(writer, '/entries'), entry, accessToken)).status,
          ).toBe(201);
          written.push(entry.id);
        }
      }),
    ).finally(() => (isWriting = false));

    const received: string[] = [];
    for (let turn = 0, isDone = false; !isDone; turn++) {
      const wasWriting = isWriting;
      const page = await sync(turn, `?since=${cursor}&limit=7`);
      received.push(...idsOf(page.entries));
      cursor = page.cursor;
      isDone = !wasWriting && !page.hasMore;
    }
    await writing;
    expect(received.sort()).toEqual(written.sort());

    const guess = {
      email: 'observer-a@example.com',
      password: 'wrong',
      code: '00000000',
    };
    for (const path of ['/auth/signin', '/auth/verify']) {
      const answers = await Promise.all(
        Array.from({length: 12}, (_, turn) => post(urlFor(turn, path), guess)),
      );
      expect(answers.filter(({status}) => status === 429)).toHaveLength(2);
    }
    for (const server of servers) {
      expect(await server.stop()).toMatchObject({
        code: 0,
        stderr: expect.not.stringContaining('failed'),
      });
    }
  });
});
