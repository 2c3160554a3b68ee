import type {User} from '../../models/account';
import type {EntryFields} from '../../models/entry';
import {FOREVER} from '../../models/time';
import {createServices} from '../../services/createServices';
import {createDevice} from './phone';
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from './server';
import {
  networkOf,
  type Answer,
  injectInto,
  type Request,
  type Transport,
} from './transport';

/** Noon in the park, on a summer day. */
export const NOON = Date.parse('2026-07-15T12:00:00-06:00');
export const EVERYTHING = {from: 0, to: FOREVER};

/** With this password a test account gets a real session, without the cost of argon2. */
export const QUICK_PASSWORD = 'no hashing';

export function transportTo(server: TestServer): Transport {
  const inject = injectInto(server.app);
  return async request => {
    if (!request.body?.includes(QUICK_PASSWORD)) {
      return inject(request);
    }
    const user = await server.store.db
      .selectFrom('users')
      .select(['id', 'fullName', 'email'])
      .where('email', '=', JSON.parse(request.body).email)
      .executeTakeFirstOrThrow();
    const body = JSON.stringify(await server.signInAs(user));
    return {status: 200, headers: {}, body};
  };
}

type Interceptor = (
  request: Request,
  forward: () => Promise<Answer>,
) => Promise<Answer>;
type PhoneOptions = NonNullable<Parameters<typeof createDevice>[0]> & {
  user?: User;
  /** False leaves it as freshly installed. */
  synced?: boolean;
};

/** The real server and any number of phones with the real services, on one clock that stands still. */
export async function createWorld(
  options: TestServerOptions & {start?: number} = {},
) {
  const clock = {time: options.start ?? NOON};
  const now = options.now ?? (() => clock.time);
  const server = await createTestServer({...options, now});
  const toServer = transportTo(server);
  const closers: (() => Promise<void>)[] = [];

  async function createPhone({
    user,
    synced = true,
    ...ports
  }: PhoneOptions = {}) {
    const requests: Request[] = [];
    const interceptors: {path: string; handle: Interceptor}[] = [];
    const device = createDevice({
      now,
      network: networkOf(request => {
        requests.push(request);
        const index = interceptors.findIndex(({path}) =>
          request.url.startsWith(path),
        );
        const [interceptor] = index < 0 ? [] : interceptors.splice(index, 1);
        return (
          interceptor?.handle(request, () => toServer(request)) ??
          toServer(request)
        );
      }),
      ...ports,
    });
    // The database outlasts the app, so that a restart finds it.
    const launch = () =>
      createServices({
        ...device,
        driver: {...device.driver, close: async () => undefined},
      });

    const phone = {
      device,
      requests,
      app: await launch(),
      /** Takes over the next request to this path. */
      intercept(path: string, handle: Interceptor) {
        interceptors.push({path, handle});
      },
      async restart() {
        await phone.app.close();
        phone.app = await launch();
      },
      signIn: ({email}: User) =>
        phone.app.account.signIn({email, password: QUICK_PASSWORD}),
      sync: () => phone.app.sync.run(),
      entries: () => phone.app.reader.entriesIn(EVERYTHING),
      /** Logs an Old Faithful eruption now, unless told otherwise, and returns its id. */
      async log(fields: Partial<EntryFields> = {}) {
        const id = device.newId();
        await phone.app.journal.logEntry(id, {
          geyserId: 'old-faithful',
          kind: 'eruption',
          time: device.now(),
          uncertaintyMin: 0,
          type: 'major',
          durationSec: null,
          text: null,
          attachments: [],
          ...fields,
        });
        return id;
      },
      async edit(id: string, fields: Partial<EntryFields>) {
        const {entry} = (await phone.app.reader.entry(id))!;
        await phone.app.journal.editEntry(entry, {...entry, ...fields});
      },
    };
    closers.push(async () => {
      await phone.app.close();
      await device.driver.close();
    });
    if (user) {
      await phone.signIn(user);
    }
    if (synced) {
      await phone.sync();
    }
    return phone;
  }

  return {
    server,
    clock,
    now,
    phone: createPhone,
    /** A new confirmed account: Observer A, then B and so on. */
    user: async () => (await server.createAccount()).user,
    async close() {
      for (const close of closers) {
        await close();
      }
      await server.close();
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
export type Phone = Awaited<ReturnType<World['phone']>>;

/** A fresh world for each test of the file, with Observer A signed in on a synced phone. */
export function worldForEachTest() {
  const current = {} as {world: World; user: User; phone: Phone};
  beforeEach(async () => {
    current.world = await createWorld();
    current.user = await current.world.user();
    current.phone = await current.world.phone({user: current.user});
  });
  afterEach(() => current.world.close());
  return current;
}
