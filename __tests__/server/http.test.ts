import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';

import {sql} from 'kysely';

import {MAX_BODY_BYTES} from '../../models/writes';
import {readSettings} from '../../server/settings';
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from '../support/server';
import {scratchFolders} from './folders';
import {refused} from './site';

const newFolder = scratchFolders();
let server: TestServer | undefined;
const open = async (options?: TestServerOptions) =>
  (server = await createTestServer(options));
afterEach(async () => {
  await server?.close();
  server = undefined;
});

test.each([
  [
    'too large a body',
    413,
    'application/json',
    `"${'a'.repeat(MAX_BODY_BYTES)}"`,
  ],
  ['broken JSON', 400, 'application/json', '{"text":'],
  [
    'a poisoned prototype',
    400,
    'application/json',
    '{"__proto__":{"text":"a"}}',
  ],
  ['a form from another site', 415, 'text/plain', '{"text":"a"}'],
  ['no body', 422, 'application/json', ''],
])('%s gets a clear refusal', async (_name, status, type, payload) => {
  const {app} = await open();
  const answer = await app.inject({
    method: 'POST',
    url: '/feedback',
    headers: {'content-type': type},
    payload,
  });
  expect(answer.statusCode).toBe(status);
  expect(answer.json()).toEqual({
    error: {code: expect.any(String), message: expect.stringMatching(/\.$/)},
  });
});

test('unknown and unreadable addresses get errors of the same shape', async () => {
  const {request} = await open();
  expect(await request('GET', '/nowhere')).toMatchObject(
    refused(404, 'not_found'),
  );
  expect(await request('PUT', '/entries/%E0%A4%A')).toMatchObject(
    refused(400, 'malformed'),
  );
});

test('a JSON label on a request with no body is fine', async () => {
  const {request, createAccount} = await open();
  const {accessToken: token} = await createAccount();
  expect(
    (
      await request('DELETE', '/account', {
        token,
        headers: {'content-type': 'application/json'},
      })
    ).status,
  ).toBe(200);
});

test('a fault is logged without secrets, and its details stay on the server', async () => {
  const {request, createAccount, store, logged} = await open();
  const form = {email: 'observer@example.com', password: 'steam and spray'};
  const {accessToken: token} = await createAccount(form);
  await store.write(db => sql`drop table site`.execute(db));

  const answer = await request('POST', `/auth/signin?token=${token}`, {
    body: form,
    token,
  });
  expect(answer).toMatchObject(refused(500, 'server_trouble'));
  expect(answer.text).not.toContain('site');
  expect((await request('GET', '/health')).status).toBe(503);
  expect(logged[0]).toContain('POST /auth/signin failed');
  for (const secret of [token, form.email, form.password]) {
    expect(logged.join()).not.toContain(secret);
  }
});

describe('the rate limit', () => {
  async function statusesFrom(
    options: TestServerOptions,
    clients: [from: string, forwarded?: string][],
  ) {
    const {request} = await open({rateLimit: 1, ...options});
    const statuses = [];
    for (const [from, forwarded = ''] of clients) {
      statuses.push(
        (
          await request('GET', '/sync', {
            from,
            headers: {'x-forwarded-for': forwarded},
          })
        ).status,
      );
    }
    return statuses;
  }

  test('says when to come back', async () => {
    const {request} = await open({rateLimit: 1});
    await request('GET', '/sync');
    const answer = await request('GET', '/webcam');
    expect(answer).toMatchObject(refused(429, 'too_many_attempts'));
    expect(Number(answer.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('ignores a forwarded address unless told of a proxy', async () => {
    expect(
      await statusesFrom({}, [
        ['127.0.0.1', '192.0.2.1'],
        ['127.0.0.1', '192.0.2.2'],
      ]),
    ).toEqual([200, 429]);
  });

  test('believes only what the named proxy added', async () => {
    expect(
      await statusesFrom({trustProxy: 'loopback'}, [
        ['127.0.0.1', '192.0.2.1'],
        ['127.0.0.1', '192.0.2.2'],
        ['127.0.0.1', '192.0.2.3, 192.0.2.1'],
        ['192.0.2.2', '192.0.2.4'],
      ]),
    ).toEqual([200, 200, 429, 429]);
  });

  test('counts an IPv6 network as one client', async () => {
    expect(
      await statusesFrom({}, [
        ['2001:db8::1'],
        ['2001:db8::2'],
        ['2001:db8:1::1'],
      ]),
    ).toEqual([200, 429, 200]);
  });
});

describe('the browser build', () => {
  const BUNDLE = `_expo/static/js/web/index-${'0f'.repeat(16)}.js`;
  const CODE = 'console.log(1);'.repeat(500);
  function build() {
    const folder = newFolder();
    const files = {
      'web/index.html': '<title>App</title>',
      'web/sw.js': '',
      'web/.env': 'private',
      [`web/${BUNDLE}`]: CODE,
      'beside.txt': 'private',
    };
    for (const [name, text] of Object.entries(files)) {
      mkdirSync(dirname(join(folder, name)), {recursive: true});
      writeFileSync(join(folder, name), text);
    }
    return join(folder, 'web');
  }

  test('is compressed, outside the rate limit, and cached only where names are hashed', async () => {
    const {app, request} = await open({webDir: build(), rateLimit: 1});
    const cachingOf = async (path: string) =>
      (await request('GET', path)).headers['cache-control'];
    expect((await request('GET', '/')).text).toBe('<title>App</title>');
    expect([
      await cachingOf('/'),
      await cachingOf('/sw.js'),
      await cachingOf('/sync'),
    ]).toEqual(['no-cache', 'no-cache', 'no-store']);
    const bundle = await app.inject({
      url: `/${BUNDLE}`,
      headers: {'accept-encoding': 'gzip'},
    });
    expect(bundle.headers['cache-control']).toContain('immutable');
    expect(gunzipSync(bundle.rawPayload).toString()).toBe(CODE);
  });

  test("sends the build's own compressed copy of a file", async () => {
    const webDir = build();
    const copy = gzipSync(CODE, {level: 1});
    writeFileSync(join(webDir, `${BUNDLE}.gz`), copy);
    const {app} = await open({webDir});
    const {rawPayload, headers} = await app.inject({
      url: `/${BUNDLE}`,
      headers: {'accept-encoding': 'br, gzip'},
    });
    expect(rawPayload.equals(copy)).toBe(true);
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'content-type': expect.stringContaining('javascript'),
      vary: expect.stringMatching(/accept-encoding/i),
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  test.each([
    '/.env',
    '/..%2fbeside.txt',
    '/%2e%2e/beside.txt',
    '/a%00',
    '/_expo/',
    `/${'a'.repeat(300)}`,
  ])('serves nothing but its own files (%#)', async path => {
    const {request, logged} = await open({webDir: build()});
    expect([400, 403, 404]).toContain((await request('GET', path)).status);
    expect(logged).toEqual([]);
  });

  test('comes with security headers, which let the stream through', async () => {
    const webcamUrl = 'http://127.0.0.1:9000/live.m3u8';
    const {request} = await open({webDir: build(), webcamUrl});
    const {headers} = await request('GET', '/');
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
    });
    expect(`${headers['content-security-policy']}`.split(';')).toEqual(
      expect.arrayContaining([
        "script-src 'self' 'wasm-unsafe-eval'",
        "connect-src 'self' http://127.0.0.1:9000 https:",
      ]),
    );
    expect((await request('GET', '/webcam')).body).toEqual({url: webcamUrl});
  });

  test('leaves the API with only the headers that guard JSON', async () => {
    const {request} = await open({webDir: build()});
    const {headers} = await request('GET', '/sync');
    expect(headers).toMatchObject({
      'content-security-policy': "default-src 'none'",
      'cross-origin-resource-policy': 'same-origin',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'strict-transport-security': 'max-age=31536000',
    });
    expect(JSON.stringify(headers).length).toBeLessThan(600);
  });

  test('when it is missing, the root says how to get it', async () => {
    const {request} = await open({webDir: newFolder()});
    expect((await request('GET', '/')).text).toContain('npm run build:web');
  });
});

describe('settings', () => {
  test.each([
    ['WEBCAM_URL', 'javascript:alert(1)'],
    ['SMTP_URL', 'user:secret@mail.example.com'],
    ['TRUST_PROXY', 'true'],
    ['RATE_LIMIT', '0'],
  ])('a bad %s is named, and not quoted', (name, value) => {
    expect(() => readSettings({[name]: value})).toThrow(
      new RegExp(`^${name} must`),
    );
    expect(() => readSettings({[name]: value})).not.toThrow('secret');
  });

  test('real mail needs a real sender', () => {
    expect(() => readSettings({SMTP_URL: 'smtp://mail.example.com'})).toThrow(
      'MAIL_FROM',
    );
  });

  test('an empty one counts as unset', () => {
    expect(readSettings({SMTP_URL: '', RATE_LIMIT: ''})).toEqual(
      readSettings({}),
    );
  });
});
