import {
  idListSchema,
  MAX_ID_LIST,
  ownReactionsSchema,
} from '../../models/account';
import {type Credentials, isUnauthorised} from '../account/session';
import {indexedAuthorKeyOf} from '../database/authors';
import {readFact, writeFact} from '../database/facts';
import {storeReactions} from '../database/reactions';
import {markLost, readUncheckedIds, removeSalvage} from '../database/salvage';
import type {SyncContext} from './context';

/** Pages carry the caller's reactions from now on. Those made before signing in here are fetched once. */
async function loadEarlierReactions(
  {db, session}: SyncContext,
  credentials: Credentials,
): Promise<void> {
  const loadedFor = await db.read(sql => readFact(sql, 'reactionsLoadedFor'));
  if (loadedFor === credentials.userId) {
    return;
  }
  const {reactions} = await session.request(credentials, {
    method: 'GET',
    path: '/account/reactions',
    answer: ownReactionsSchema,
  });
  await db.write(async tx => {
    await storeReactions(tx, reactions);
    if (credentials === session.credentials) {
      await writeFact(tx, 'reactionsLoadedFor', credentials.userId);
    }
    tx.touch();
  });
}

/** Only the server can tell an entry that a restore lost from one that its author deleted elsewhere. */
async function findLostEntries(
  {db, session}: SyncContext,
  credentials: Credentials,
): Promise<void> {
  for (;;) {
    const ids = await db.read(sql =>
      readUncheckedIds(sql, credentials.userId, MAX_ID_LIST),
    );
    if (ids.length === 0) {
      return;
    }
    const missing = await session.request(credentials, {
      method: 'POST',
      path: '/account/entries/missing',
      body: {ids},
      answer: idListSchema,
    });
    const lost = new Set(missing.ids);
    await db.write(async tx => {
      await markLost(tx, missing.ids);
      await removeSalvage(
        tx,
        ids.filter(id => !lost.has(id)),
      );
      tx.touch();
    });
  }
}

export async function syncOwnData(context: SyncContext): Promise<void> {
  const {credentials} = context.session;
  try {
    if (credentials) {
      // Built here, so that no screen has to wait for it.
      await context.db.read(sql => indexedAuthorKeyOf(sql, credentials.userId));
      await context.link.inTurn(async () => {
        await loadEarlierReactions(context, credentials);
        await findLostEntries(context, credentials);
      });
    }
  } catch (error) {
    if (!isUnauthorised(error)) {
      throw error;
    }
  }
}
