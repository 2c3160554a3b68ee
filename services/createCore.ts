import {createStore} from 'zustand/vanilla';

import {STARTER_CATALOGUE} from '../models/starterCatalogue';
import {type Account, createAccount} from './account/account';
import {Session} from './account/session';
import {type Api, createApi} from './api/client';
import {Changes} from './changes';
import {Database} from './database/database';
import {createFavourites, type Favourites} from './database/favourites';
import {readGeyserIds, storeGeysers} from './database/geysers';
import {createLocalValues, type LocalValues} from './database/localValues';
import {migrate} from './database/migrations';
import {createJournal, type Journal} from './log/journal';
import {createQueue, type Queue} from './log/queue';
import {createReader, type Reader} from './log/reader';
import type {Ports} from './ports';
import {createStorage, finishDeletion, type Storage} from './storage/storage';
import {Downloads} from './sync/downloads';
import {untilTheyChange} from './sync/essentials';
import {Link} from './sync/link';
import type {SyncStatus} from './sync/status';
import {Sync} from './sync/sync';

/** The log, its sync and its storage. Every other service builds on these. */
export interface CoreServices extends Pick<
  Ports,
  'now' | 'newId' | 'keyValues'
> {
  api: Api;
  changes: Changes;
  account: Account;
  reader: Reader;
  journal: Journal;
  queue: Queue;
  sync: Sync;
  downloads: Downloads;
  storage: Storage;
  favourites: Favourites;
  local: LocalValues;
  close(): Promise<void>;
}

async function openDatabase(ports: Ports, changes: Changes): Promise<Database> {
  const db = new Database(ports.driver, changes);
  await migrate(db);
  if ((await db.read(readGeyserIds)).length === 0) {
    await db.write(tx => storeGeysers(tx, STARTER_CATALOGUE));
  }
  // A full disk must not keep the app from opening. The purge is still on record for next time.
  await finishDeletion(db).catch(() => undefined);
  return db;
}

export async function createCore(ports: Ports): Promise<CoreServices> {
  const {now, newId, keyValues, secrets} = ports;
  const changes = new Changes();
  const db = await openDatabase(ports, changes);
  const api = createApi(ports);
  const session = new Session({db, secrets, changes, api});
  const reader = createReader(db, session, changes, now);
  await session.load();

  const status = createStore<SyncStatus>(() => ({
    online: true,
    running: false,
    progress: null,
    lastSyncAt: null,
    hasDownloaded: false,
    trouble: null,
    clockSkew: 0,
    site: {demo: false, credits: []},
  }));
  const context = {
    db,
    session,
    newId,
    link: new Link(session, status, now),
    frequentGeysers: untilTheyChange(changes),
  };
  const sync = new Sync(context, status, changes, ports);
  await sync.load();
  const downloads = new Downloads(context, sync);
  const parts = {db, api, session, changes, now, newId, syncSoon: sync.soon};

  return {
    now,
    newId,
    keyValues,
    api,
    changes,
    reader,
    sync,
    downloads,
    account: createAccount({
      ...parts,
      betweenDownloads: work => context.link.inTurn(work),
    }),
    journal: createJournal(parts, reader),
    queue: createQueue(parts, status),
    storage: createStorage(parts),
    favourites: createFavourites(db, now),
    local: createLocalValues(db),
    async close() {
      await Promise.all([downloads.stop(), sync.stop()]);
      await db.close();
    },
  };
}
