import {randomUUID} from 'node:crypto';

import type {SignedIn} from '../../models/account';
import {FOREVER, toIso} from '../../models/time';
import {BACKEND_DEFAULTS} from '../../server/backend';
import {createTestServer, type TestServerOptions} from '../support/server';

export const NOW = Date.parse('2026-07-15T18:00:00Z');

export const eruption = (fields = {}) => ({
  id: randomUUID(),
  geyserId: 'old-faithful',
  kind: 'eruption',
  time: toIso(NOW),
  ...fields,
});

export const refused = (status: number, code: string, field?: string) => ({
  status,
  body: {error: {code, message: expect.any(String), ...(field && {field})}},
});

export const idsOf = (rows: {id: string}[]) => rows.map(({id}) => id);

async function openSite(options: TestServerOptions) {
  const clock = {time: NOW};
  const server = await createTestServer({
    now: () => clock.time,
    rateLimit: BACKEND_DEFAULTS.rateLimit,
    ...options,
  });
  const as = (account?: SignedIn) => {
    const token = account?.accessToken;
    const send =
      (method: 'POST' | 'PUT' | 'DELETE') =>
      (url: string, body?: unknown, key?: string) =>
        server.request(method, url, {body, key, token});
    const get = (url: string, query = {}) =>
      server.request('GET', url, {query, token});
    const post = send('POST');
    return {
      ...account?.user,
      id: account?.user.id ?? '',
      token,
      get,
      post,
      put: send('PUT'),
      delete: send('DELETE'),
      sync: async (query = {}) => (await get('/sync', query)).body,
      range: async (query = {}) =>
        (await get('/entries', {from: toIso(0), to: toIso(FOREVER), ...query}))
          .body,
      async log(fields = {}) {
        const {status, body} = await post('/entries', eruption(fields));
        expect(status).toBe(201);
        return body;
      },
      comment: (entryId: string, text: string) =>
        post(`/entries/${entryId}/comments`, {id: randomUUID(), text}),
      confirm: (entryId: string) =>
        post(`/entries/${entryId}/reactions`, {kind: 'confirm'}),
      flag: (entryId: string, reason = 'Wrong geyser') =>
        post(`/entries/${entryId}/reactions`, {kind: 'flag', reason}),
    };
  };
  return {
    ...server,
    clock,
    as,
    visitor: as(),
    observer: async (wanted = {}) => as(await server.createAccount(wanted)),
  };
}

export type Site = Awaited<ReturnType<typeof openSite>>;

/** One server for the enclosing tests, emptied before each. No test may leave a fault in its log. */
export function siteForTests(
  options: () => TestServerOptions | Promise<TestServerOptions> = () => ({}),
): Site {
  const site = {} as Site;
  beforeAll(async () => {
    Object.assign(site, await openSite(await options()));
  });
  beforeEach(async () => {
    site.clock.time = NOW;
    await site.reset();
  });
  afterEach(() => expect(site.logged).toEqual([]));
  afterAll(() => site.close());
  return site;
}
