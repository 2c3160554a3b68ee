import type {User} from '../../models/account';
import type {Commit} from '../database/commit';
import {insertTombstones, recountEntries} from '../database/entries';
import {forgiveAttempts} from './attempts';

/** Erases the account and all that it wrote. Only ids remain, as tombstones for the phones. */
export async function eraseAccount(
  commit: Commit,
  {id, email}: User,
): Promise<void> {
  const {db} = commit;
  const entries = await db
    .deleteFrom('entries')
    .where('authorId', '=', id)
    .returning('id')
    .execute();
  const comments = await db
    .deleteFrom('comments')
    .where('authorId', '=', id)
    .returning('entryId')
    .execute();
  const reactions = await db
    .deleteFrom('reactions')
    .where('userId', '=', id)
    .returning('entryId')
    .execute();
  await recountEntries(
    commit,
    [...comments, ...reactions].map(row => row.entryId),
  );
  await insertTombstones(
    commit,
    'entry',
    entries.map(row => row.id),
  );
  await insertTombstones(commit, 'author', [id]);

  await db.deleteFrom('receipts').where('owner', '=', id).execute();
  await db.deleteFrom('signUps').where('email', '=', email).execute();
  await db.deleteFrom('codes').where('email', '=', email).execute();
  await forgiveAttempts(db, email);
  await db.deleteFrom('users').where('id', '=', id).execute();
}
