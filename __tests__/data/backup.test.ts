import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';

import {HOUR, MINUTE} from '../../models/time';
import {BACKED_UP_TABLES} from '../../server/backup/format';
import {readBackup} from '../../server/backup/readBackup';
import {restoreBackup} from '../../server/backup/restore';
import {writeBackup} from '../../server/backup/writeBackup';
import {markAsDemo} from '../../server/database/site';
import type {Store, StoreOptions} from '../../server/database/store';
import {scratchFolders} from '../server/folders';
import {describeOnPostgres} from '../support/postgres';
import {createWorld, NOON, type World} from '../support/world';
import {scratchFiles} from './helpers';

const newFolder = scratchFolders();
const fileOf = scratchFiles();
const onSqlite = async () => ({dataDir: newFolder()});

const worlds: World[] = [];
const closeWorlds = () =>
  Promise.all(worlds.splice(0).map(world => world.close()));

async function open(database: StoreOptions) {
  const world = await createWorld(database);
  worlds.push(world);
  return {world, store: world.server.store};
}

async function backUp(store: Store) {
  const path = join(newFolder(), 'site.backup');
  await store.read(db => writeBackup(db, path, store.now()));
  return path;
}

const restore = async (
  store: Store,
  path: string,
  force = false,
  copyDir = newFolder(),
) => restoreBackup(store, path, await readBackup(path), {force, copyDir});

async function contentOf({db}: Store) {
  const tables = await Promise.all(
    BACKED_UP_TABLES.map(table => db.selectFrom(table).selectAll().execute()),
  );
  return tables.map(rows => rows.map(row => JSON.stringify(row)).sort());
}

const clockRowOf = ({db}: Store) =>
  db.selectFrom('site').selectAll().executeTakeFirstOrThrow();

async function busySite(database: StoreOptions) {
  const {world, store} = await open(database);
  const [entry] = await world.server.seedEntries([
    {text: 'Tall 🌋\n"loud"\u2028'},
    ...Array(1200).fill({time: NOON - 900 * HOUR}),
  ]);
  await world.server.seedPredictions([{centre: NOON + HOUR}]);
  const phone = await world.phone({user: await world.user()});
  await phone.app.journal.comment(phone.device.newId(), entry.id, 'Agreed');
  await phone.app.journal.react(entry.id, {kind: 'confirm', reason: null});
  await phone.app.journal.deleteEntry(await phone.log());
  await phone.sync();
  return {world, store, phone};
}

async function movesASite(from: StoreOptions, to: StoreOptions) {
  const source = await busySite(from);
  const path = await backUp(source.store);
  expect(statSync(path).mode & 0o777).toBe(0o600);
  const {store} = await open(to);
  expect(await restore(store, path)).toBeNull();
  expect(await contentOf(store)).toEqual(await contentOf(source.store));
  const [before, after] = [
    await clockRowOf(source.store),
    await clockRowOf(store),
  ];
  expect(after.stamp).toBeGreaterThanOrEqual(before.stamp);
  expect(after.epoch).not.toBe(before.epoch);
}

function backupTests(newDatabase: () => Promise<StoreOptions>) {
  afterEach(closeWorlds);

  test('moves a site here from SQLite', async () =>
    movesASite(await onSqlite(), await newDatabase()));

  test('is one moment of a site that is being written to', async () => {
    const {world, store} = await open(await newDatabase());
    const kept = await world.server.seedEntries([{}]);
    const path = join(newFolder(), 'site.backup');
    await store.read(async db => {
      await db.selectFrom('site').selectAll().execute();
      await world.server.seedEntries([{}]);
      await writeBackup(db, path, NOON);
    });
    await restore(store, path, true);
    expect(await world.server.entries()).toEqual(kept);
  });

  test('replaces data only when told to, keeps a copy, and phones that are ahead lose nothing', async () => {
    const {world, store, phone} = await busySite(await newDatabase());
    const path = await backUp(store);
    const lost = await phone.log({time: NOON - 30 * MINUTE});
    await phone.sync();
    const visitor = await world.phone();
    const ahead = await contentOf(store);

    await expect(restore(store, path)).rejects.toThrow('--force');
    expect(await contentOf(store)).toEqual(ahead);
    const copy = await restore(store, path, true);
    const spare = await open({});
    await restore(spare.store, copy!);
    expect(await contentOf(spare.store)).toEqual(ahead);

    const queued = await phone.log({time: NOON - 20 * MINUTE});
    await phone.sync();
    await visitor.sync();
    const seen = async () => (await visitor.entries()).map(({id}) => id);
    expect(await seen()).toContain(queued);
    expect(await seen()).not.toContain(lost);
    expect(await phone.app.queue.lostEntries()).toMatchObject([{id: lost}]);
    await phone.app.queue.resendLost();
    await phone.sync();
    await visitor.sync();
    expect(await seen()).toContain(lost);
  });

  test('a file that fails half-way changes nothing', async () => {
    const {store} = await busySite(await newDatabase());
    const path = await backUp(store);
    const before = [await contentOf(store), await clockRowOf(store)];
    const cut = fileOf(readFileSync(path).subarray(0, -200));
    await expect(
      restoreBackup(store, cut, await readBackup(path), {
        force: true,
        copyDir: newFolder(),
      }),
    ).rejects.toThrow('cut short');
    expect([await contentOf(store), await clockRowOf(store)]).toEqual(before);
  });
}

describe('on SQLite', () => backupTests(onSqlite));

describeOnPostgres('on PostgreSQL', newUrl => {
  backupTests(async () => ({databaseUrl: await newUrl()}));
  test('moves a site back to SQLite', async () =>
    movesASite({databaseUrl: await newUrl()}, await onSqlite()));
});

describe('a backup file', () => {
  afterEach(closeWorlds);

  test('is refused when foreign, cut short, altered or from a newer release', async () => {
    const bytes = readFileSync(await backUp((await open({})).store));
    const lines = gunzipSync(bytes).toString().trimEnd().split('\n');
    const packed = (some: string[]) => gzipSync(`${some.join('\n')}\n`);
    const refusals: [string | Buffer, string | RegExp][] = [
      ['', 'not a backup'],
      ['geyser,time\n', 'not a backup'],
      [packed(['{"format": "other"}']), 'not a backup'],
      [bytes.subarray(0, -4), 'cut short'],
      [bytes.subarray(0, bytes.length / 2), 'cut short'],
      [packed(lines.slice(0, -1)), 'cut short'],
      [packed([lines[0], ...lines.slice(2)]), 'cut short'],
      [
        packed([lines[0].replace('"version":1', '"version":2')]),
        'newer release',
      ],
    ];
    for (const [content, cause] of refusals) {
      await expect(readBackup(fileOf(content))).rejects.toThrow(cause);
    }
  });

  test('from the first release restores whole', async () => {
    const {world, store} = await open({});
    // Never regenerate it: every later release must read it as it is.
    await restore(store, join(__dirname, '../fixtures/site-1.0.0.backup'));
    expect(await world.server.entries()).toContainEqual(
      expect.objectContaining({
        text: 'Tall 🌋',
        authorName: 'Observer A',
        rev: 2,
        confirmCount: 1,
      }),
    );
    const signedIn = await world.server.request('POST', '/auth/signin', {
      body: {email: 'observer-a@example.com', password: 'steam and spray'},
    });
    expect(signedIn.status).toBe(200);
  });

  test('never turns a real site into a demo, or a demo into a real site', async () => {
    const [real, demo] = [await open({}), await open({})];
    await Promise.all(
      [real, demo].map(({world}) => world.server.seedEntries([{}])),
    );
    await demo.store.write(markAsDemo);
    const copyDir = newFolder();
    await expect(
      restore(real.store, await backUp(demo.store), true, copyDir),
    ).rejects.toThrow('backup of a demo');
    await expect(
      restore(demo.store, await backUp(real.store), true, copyDir),
    ).rejects.toThrow('is a demo');
    expect(readdirSync(copyDir)).toEqual([]);

    const {store} = await open({});
    await restore(store, await backUp(demo.store));
    expect((await clockRowOf(store)).isDemo).toBe(1);
  });
});
