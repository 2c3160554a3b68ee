import {type ExpressionBuilder, sql} from 'kysely';

import type {Comment, Entry, Reaction} from '../../models/entry';
import type {Tombstone} from '../../models/pages';
import {wholeSecond} from '../../models/time';
import {LIMITS} from '../../rules/validation';
import {inChunks} from './chunks';
import type {Commit} from './commit';
import type {EntryRow, Tables} from './tables';

/** The entry as stored. What the public sees of it is `publicEntry`. */
export function entryOfRow(row: EntryRow): Entry {
  return {
    id: row.id,
    geyserId: row.geyserId,
    kind: row.kind,
    time: row.time,
    uncertaintyMin: row.uncertaintyMin,
    type: row.type,
    durationSec: row.durationSec,
    text: row.text,
    attachments: row.attachments ? row.attachments.split('\n') : [],
    authorId: row.authorId,
    authorName: row.authorName,
    status: row.status,
    confirmCount: row.confirmCount,
    flagCount: row.flagCount,
    rev: row.rev,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

/** Checks no rule. Skips entries whose id is taken, and returns how many it added. */
export async function insertEntries(
  {db, stamp}: Commit,
  entries: readonly Entry[],
): Promise<number> {
  let added = 0;
  for (const chunk of inChunks(entries)) {
    const result = await db
      .insertInto('entries')
      .values(
        chunk.map(entry => ({
          ...entry,
          time: wholeSecond(entry.time),
          createdAt: wholeSecond(entry.createdAt),
          updatedAt: wholeSecond(entry.updatedAt),
          attachments: entry.attachments.join('\n'),
          commentCount: 0,
          stamp,
        })),
      )
      .onConflict(conflict => conflict.doNothing())
      .executeTakeFirstOrThrow();
    added += Number(result.numInsertedOrUpdatedRows);
  }
  return added;
}

const reactionsOfKind = (
  entry: ExpressionBuilder<Tables, 'entries'>,
  kind: Reaction['kind'],
) =>
  entry
    .selectFrom('reactions')
    .select(sql<number>`count(*)`.as('count'))
    .whereRef('entryId', '=', 'entries.id')
    .where('reactions.kind', '=', kind);

/**
 * Call it after any change to entries' comments or reactions. It sets their counts and status,
 * and sends them to phones again. Flags that a curator has reviewed no longer mark an entry.
 * Imported history can be flagged by its source, so only a curator clears that.
 */
export async function recountEntries(
  {db, stamp, now}: Commit,
  entryIds: readonly string[],
): Promise<void> {
  for (const chunk of inChunks([...new Set(entryIds)])) {
    await db
      .updateTable('entries')
      .set(entry => ({
        confirmCount: reactionsOfKind(entry, 'confirm'),
        flagCount: reactionsOfKind(entry, 'flag'),
        commentCount: entry
          .selectFrom('comments')
          .select(sql<number>`count(*)`.as('count'))
          .whereRef('entryId', '=', 'entries.id'),
        status: sql`case
          when status = 'hidden' then 'hidden'
          when status = 'flagged' and "authorId" is null then 'flagged'
          when ${reactionsOfKind(entry, 'flag').where('isReviewed', '=', 0)} >= ${LIMITS.flagsToMark} then 'flagged'
          else 'active' end`,
        updatedAt: wholeSecond(now),
        stamp,
      }))
      .where('id', 'in', chunk)
      .execute();
  }
}

async function insertResponses<Table extends 'comments' | 'reactions'>(
  commit: Commit,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  for (const chunk of inChunks(rows)) {
    const added = await commit.db
      .insertInto<'comments' | 'reactions'>(table)
      .values(chunk)
      .onConflict(conflict => conflict.doNothing())
      .returning('entryId')
      .execute();
    await recountEntries(
      commit,
      added.map(({entryId}) => entryId),
    );
  }
}

/** Checks no rule, and skips comments whose id is taken. */
export const insertComments = (
  commit: Commit,
  comments: readonly Comment[],
): Promise<void> => insertResponses(commit, 'comments', comments);

/** Checks no rule, and skips a user's second reaction to an entry. */
export const insertReactions = (
  commit: Commit,
  reactions: readonly Reaction[],
): Promise<void> =>
  insertResponses(
    commit,
    'reactions',
    reactions.map(row => ({...row, time: commit.now, isReviewed: 0})),
  );

export async function insertTombstones(
  {db, stamp}: Commit,
  kind: Tombstone['kind'],
  ids: readonly string[],
): Promise<void> {
  for (const chunk of inChunks(ids)) {
    await db
      .insertInto('tombstones')
      .values(chunk.map(id => ({id, kind, stamp})))
      .onConflict(conflict =>
        conflict.columns(['id', 'kind']).doUpdateSet({stamp}),
      )
      .execute();
  }
}
