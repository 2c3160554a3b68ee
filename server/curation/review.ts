import {sql} from 'kysely';

import type {Comment} from '../../models/entry';
import type {Db, EntryRow} from '../database/tables';

export interface Review {
  entry: EntryRow;
  flags: {fullName: string; reason: string | null; isReviewed: number}[];
  comments: Comment[];
}

export const REVIEW_LISTS = ['flagged', 'questionable', 'hidden'] as const;

/** `questionable` is imported history that its source doubted, and that no user has flagged. */
export async function entriesToReview(
  db: Db,
  list: (typeof REVIEW_LISTS)[number],
  limit: number,
): Promise<string[]> {
  const inactive = db
    .selectFrom('entries')
    // Spelt as in the partial index, so that the index is used.
    .where(sql<boolean>`status <> 'active'`)
    .where('status', '=', list === 'hidden' ? 'hidden' : 'flagged');
  const rows = await (
    list === 'hidden'
      ? inactive
      : inactive.where('flagCount', list === 'flagged' ? '>' : '=', 0)
  )
    .select('id')
    .orderBy('time', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({id}) => id);
}

export async function readReview(db: Db, id: string): Promise<Review> {
  const entry = await db
    .selectFrom('entries')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!entry) {
    throw new Error(`There is no entry with the id ${id}.`);
  }
  return {
    entry,
    flags: await db
      .selectFrom('reactions')
      .innerJoin('users', 'users.id', 'userId')
      .select(['fullName', 'reason', 'isReviewed'])
      .where('entryId', '=', id)
      .where('kind', '=', 'flag')
      .orderBy('time')
      .execute(),
    comments: await db
      .selectFrom('comments')
      .selectAll()
      .where('entryId', '=', id)
      .orderBy('time')
      .execute(),
  };
}

/** Newest first. A curator finds a comment's id here, since the app does not show it. */
export const latestComments = (db: Db, limit: number): Promise<Comment[]> =>
  db
    .selectFrom('comments')
    .selectAll()
    .orderBy('time', 'desc')
    .limit(limit)
    .execute();
