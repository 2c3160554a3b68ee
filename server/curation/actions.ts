import {randomUUID} from 'node:crypto';

import type {EntryStatus} from '../../models/entry';
import {endSessionsOf} from '../accounts/sessions';
import type {Commit} from '../database/commit';
import {recountEntries} from '../database/entries';
import type {Store} from '../database/store';

/** Returns the id of what it acted on. */
type Action = (commit: Commit, target: string) => Promise<string>;

async function setStatus(
  commit: Commit,
  id: string,
  status: EntryStatus,
): Promise<string> {
  const entry = await commit.db
    .updateTable('entries')
    .set({status})
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (!entry) {
    throw new Error(`There is no entry with the id ${id}.`);
  }
  await recountEntries(commit, [id]);
  return id;
}

async function setSuspended(
  {db}: Commit,
  account: string,
  isSuspended: boolean,
): Promise<string> {
  const user = await db
    .updateTable('users')
    .set({isSuspended: Number(isSuspended)})
    .where(account.includes('@') ? 'email' : 'id', '=', account)
    .returning('id')
    .executeTakeFirst();
  if (!user) {
    throw new Error(`There is no account ${account}.`);
  }
  if (isSuspended) {
    await endSessionsOf(db, user.id);
  }
  return user.id;
}

const ACTIONS = {
  hide: (commit, id) => setStatus(commit, id, 'hidden'),

  async restore(commit, id) {
    await commit.db
      .updateTable('reactions')
      .set({isReviewed: 1})
      .where('entryId', '=', id)
      .execute();
    return setStatus(commit, id, 'active');
  },

  async 'remove-comment'(commit, id) {
    const comment = await commit.db
      .deleteFrom('comments')
      .where('id', '=', id)
      .returning('entryId')
      .executeTakeFirst();
    if (!comment) {
      throw new Error(`There is no comment with the id ${id}.`);
    }
    await recountEntries(commit, [comment.entryId]);
    return id;
  },

  suspend: (commit, account) => setSuspended(commit, account, true),
  unsuspend: (commit, account) => setSuspended(commit, account, false),
} satisfies Record<string, Action>;

export type CurationAction = keyof typeof ACTIONS;

/** Acts and records it. The record holds ids only, so that erasing an account leaves no trace of the person. */
export function curate(
  store: Store,
  action: CurationAction,
  target: string,
  note?: string,
): Promise<void> {
  return store.commit(async commit => {
    const id = await ACTIONS[action](commit, target.trim().toLowerCase());
    await commit.db
      .insertInto('curation')
      .values({id: randomUUID(), stamp: commit.stamp, action, target: id, note})
      .execute();
  });
}
