import {statSync} from 'node:fs';

import Database from 'better-sqlite3';
import {sql} from 'kysely';

import {DAY, FOREVER, toIso} from '../../models/time';
import {SCHEMA_VERSION} from '../../server/database/migrations';
import {addCredit, readSite} from '../../server/database/site';
import {databaseFileIn, openStore} from '../../server/database/store';
import {TABLE_KEYS} from '../../server/database/tables';
import {SCAN_LIMIT} from '../../server/reading/changes';
import {scratchFolders} from './folders';
import {idsOf, NOW, siteForTests} from './site';

const newFolder = scratchFolders();

test('the file is private, and every commit waits for the disk', async () => {
  const dataDir = newFolder();
  const store = await openStore({dataDir});
  const {rows} = await store.write(db =>
    sql`select * from pragma_journal_mode, pragma_synchronous, pragma_foreign_keys`.execute(
      db,
    ),
  );
  await store.close();
  expect(rows).toEqual([
    {journal_mode: 'wal', synchronous: 2, foreign_keys: 1},
  ]);
  expect(statSync(databaseFileIn(dataDir)).mode & 0o077).toBe(0);
});

test('a database from a newer release is refused', async () => {
  const dataDir = newFolder();
  const store = await openStore({dataDir});
  await store.write(db =>
    sql`insert into migrations values (${SCHEMA_VERSION + 1})`.execute(db),
  );
  await store.close();
  await expect(openStore({dataDir})).rejects.toThrow('from a newer release');
});

test("an address that is not PostgreSQL's is refused", async () => {
  await expect(
    openStore({databaseUrl: 'mysql://127.0.0.1:0/site'}),
  ).rejects.toThrow('must start with postgres://');
});

test('while another connection writes, reads go on and writes wait their turn', async () => {
  const dataDir = newFolder();
  const store = await openStore({dataDir});
  const other = new Database(databaseFileIn(dataDir));
  other.exec(`begin immediate; insert into credits values ('First')`);

  const waiting = store.commit(({db}) => addCredit(db, 'Second'));
  await new Promise(setImmediate);
  expect((await store.read(readSite)).credits).toEqual([]);
  other.exec('commit').close();
  await waiting;
  expect((await store.read(readSite)).credits).toEqual(['First', 'Second']);
  await store.close();
});

describe('in memory', () => {
  const site = siteForTests();

  test('TABLE_KEYS, which backups follow, names every table and its key', async () => {
    const {rows} = await sql<{name: string; key: string}>`
      select t.name, json_group_array(c.name order by c.pk) as key
      from sqlite_schema t, pragma_table_info(t.name) c
      where t.type = 'table' and c.pk > 0 and t.name <> 'migrations' group by t.name`.execute(
      site.store.db,
    );
    expect(
      Object.fromEntries(rows.map(({name, key}) => [name, JSON.parse(key)])),
    ).toEqual(TABLE_KEYS);
  });

  test('a phone passes over a bulk import in bounded steps, and gets what follows', async () => {
    const {cursor} = await site.visitor.sync();
    await site.store.commit(({db, stamp}) =>
      sql`
        with recursive n (i) as (select 1 union all select i + 1 from n where i < ${SCAN_LIMIT})
        insert into entries
        select i, 'grand', 'eruption', i * 1000, 0, 'major', null, null, '', null, '', 'active', 0, 0, 0, 1, 0, 0, ${stamp} from n`.execute(
        db,
      ),
    );
    const today = await site.seedEntries([{}]);
    const held = `${toIso(NOW - DAY)}/${toIso(FOREVER)}`;

    const first = await site.visitor.sync({since: cursor, held});
    expect(first).toMatchObject({entries: [], hasMore: true});
    const second = await site.visitor.sync({since: first.cursor, held});
    expect([idsOf(second.entries), second.hasMore]).toEqual([
      idsOf(today),
      false,
    ]);
  });
});
