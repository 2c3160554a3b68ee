import {randomUUID} from 'node:crypto';

import type {SignedIn} from '../../models/account';
import type {Entry} from '../../models/entry';
import {MINUTE, wholeSecond} from '../../models/time';
import {hashPassword} from '../../server/accounts/secrets';
import {beginSession} from '../../server/accounts/sessions';
import {createApp} from '../../server/app';
import {type Backend, BACKEND_DEFAULTS} from '../../server/backend';
import {entryOfRow, insertEntries} from '../../server/database/entries';
import {
  type ParkPrediction,
  savePredictions,
} from '../../server/database/predictions';
import {seedIfNew} from '../../server/database/site';
import {openStore, type StoreOptions} from '../../server/database/store';
import {TABLE_NAMES} from '../../server/database/tables';
import {insertUser} from '../../server/database/users';
import {closeWhenAnswered} from '../../server/http/shutdown';
import type {Mail} from '../../server/mail/mailer';
import {createStandIn} from '../../server/standIn';

export type TestServerOptions = StoreOptions & Partial<Omit<Backend, 'store'>>;

export interface TestRequest {
  body?: unknown;
  token?: string;
  key?: string;
  query?: Record<string, string | number>;
  headers?: Record<string, string>;
  /** The client's network address. */
  from?: string;
}

/**
 * The real server, in memory unless told otherwise, with the stand-in's switches.
 * It opens no socket until `listen`, and has no rate limits unless `rateLimit` is given.
 */
export async function createTestServer(options: TestServerOptions = {}) {
  const store = await openStore(options);
  const standIn = createStandIn();
  const mails: Mail[] = [];
  const logged: string[] = [];
  const app = await createApp({
    ...BACKEND_DEFAULTS,
    rateLimit: 0,
    mailCoverMs: 0,
    mailer: {send: async mail => void mails.push(mail)},
    log: line => logged.push(line),
    standIn,
    ...options,
    store,
  });
  const closeApp = closeWhenAnswered(app);
  let accountCount = 0;

  return {
    app,
    store,
    standIn,
    mails,
    /** The faults that the server has logged. */
    logged,

    /** Listens on loopback, and gives the address. */
    listen: (port = 0) => app.listen({port, host: '127.0.0.1'}),

    async request(
      method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
      url: string,
      {body, token, key, query = {}, headers, from}: TestRequest = {},
    ) {
      const search = new URLSearchParams(query as Record<string, string>);
      const response = await app.inject({
        method,
        url: search.size > 0 ? `${url}?${search}` : url,
        payload: body === undefined ? undefined : JSON.stringify(body),
        remoteAddress: from,
        headers: {
          ...(body !== undefined && {'content-type': 'application/json'}),
          ...(token && {authorization: `Bearer ${token}`}),
          ...(key && {'idempotency-key': key}),
          ...headers,
        },
      });
      const isJson = `${response.headers['content-type']}`.includes('/json');
      return {
        status: response.statusCode,
        headers: response.headers,
        text: response.body,
        body: isJson ? response.json() : undefined,
      };
    },

    /** A confirmed, signed-in account: "Observer A" at observer-a@example.com, then B and so on. */
    async createAccount(
      wanted: {
        id?: string;
        fullName?: string;
        email?: string;
        password?: string;
      } = {},
    ): Promise<SignedIn> {
      const place = accountCount++;
      const letter = place < 26 ? String.fromCharCode(65 + place) : `${place}`;
      const user = {
        id: wanted.id ?? randomUUID(),
        fullName: wanted.fullName ?? `Observer ${letter}`,
        email: wanted.email ?? `observer-${letter.toLowerCase()}@example.com`,
      };
      const passwordHash = wanted.password
        ? await hashPassword(wanted.password)
        : null;
      return store.write(async db => {
        await insertUser(db, {...user, passwordHash}, store.now());
        return beginSession(db, user, store.now());
      });
    },

    /** Another sign-in to an account, as on a second phone. */
    signInAs: (user: SignedIn['user']) =>
      store.write(db => beginSession(db, user, store.now())),

    expireSessions: () =>
      store.write(db => db.deleteFrom('sessions').execute()),

    /** Stores entries with no checks. What is left out makes a major Old Faithful eruption by nobody, now. */
    async seedEntries(
      wanted: Partial<Entry>[],
      perCommit = 500,
    ): Promise<Entry[]> {
      const entries = wanted.map((fields): Entry => {
        const time = wholeSecond(fields.time ?? store.now());
        return {
          id: randomUUID(),
          geyserId: 'old-faithful',
          kind: 'eruption',
          uncertaintyMin: 0,
          type: fields.kind === 'note' ? null : 'major',
          durationSec: null,
          text: null,
          attachments: [],
          authorId: null,
          authorName: '',
          status: 'active',
          confirmCount: 0,
          flagCount: 0,
          rev: 1,
          createdAt: time,
          updatedAt: time,
          ...fields,
          time,
        };
      });
      for (let start = 0; start < entries.length; start += perCommit) {
        const chunk = entries.slice(start, start + perCommit);
        await store.commit(commit => insertEntries(commit, chunk));
      }
      return entries;
    },

    /** What is left out makes an Old Faithful prediction of ±10 minutes, computed now. */
    async seedPredictions(
      wanted: (Partial<ParkPrediction> & {centre: number})[],
    ): Promise<void> {
      const predictions = wanted.map(fields => ({
        geyserId: 'old-faithful',
        windowStart: fields.centre - 10 * MINUTE,
        windowEnd: fields.centre + 10 * MINUTE,
        computedAt: store.now(),
        basisCount: 0,
        ...fields,
      }));
      await store.commit(commit => savePredictions(commit, predictions));
    },

    /** Every stored entry, oldest first, read from the database itself. */
    async entries(): Promise<Entry[]> {
      const rows = store.db.selectFrom('entries').selectAll();
      return (await rows.orderBy('time').orderBy('id').execute()).map(
        entryOfRow,
      );
    },

    /** The code in the latest mail to this address. */
    mailedCode(email: string): string {
      const mail = mails.filter(({to}) => to === email).pop();
      const code = mail?.text.match(/\b\d{8}\b/)?.[0];
      if (!code) {
        throw new Error(`No code was mailed to ${email}.`);
      }
      return code;
    },

    /** Back to a new site with a new epoch, far more cheaply than by a new server. */
    async reset(): Promise<void> {
      standIn.reset();
      mails.length = logged.length = accountCount = 0;
      await store.write(async db => {
        for (const table of [...TABLE_NAMES].reverse()) {
          await db.deleteFrom(table).execute();
        }
        await seedIfNew(db, store.now());
      });
    },

    async close(): Promise<void> {
      await closeApp();
      await store.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
