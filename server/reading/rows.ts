import type {SelectQueryBuilder} from 'kysely';

import type {Comment, Reaction} from '../../models/entry';
import type {AnswerHead, PackedRows, SyncPlace} from '../../models/pages';
import type {Prediction} from '../../models/prediction';
import type {Instant} from '../../models/time';
import {userOfToken} from '../accounts/sessions';
import {inChunks} from '../database/chunks';
import type {JsonColumn} from '../database/engine';
import type {Store} from '../database/store';
import type {Db, Tables} from '../database/tables';
import {type EntryColumns, NO_ENTRIES, readEntryColumns} from './entryColumns';

/** A query that has its conditions and no columns yet. */
export type Matching<Table extends keyof Tables> = SelectQueryBuilder<
  Tables,
  Table,
  object
>;

/** An open transaction, and who is asking. */
export interface Reading {
  db: Db;
  jsonColumn: JsonColumn;
  userId: string | undefined;
}

export async function readingAs(
  {jsonColumn, now}: Store,
  db: Db,
  token: string | undefined,
): Promise<Reading> {
  return {db, jsonColumn, userId: (await userOfToken(db, token, now()))?.id};
}

export type Rows = Omit<PackedRows, 'entries'> & {entries: EntryColumns};
export type SyncPage = AnswerHead & Rows & SyncPlace;

export const NO_ROWS: Rows = {
  geysers: [],
  entries: NO_ENTRIES,
  comments: [],
  reactions: [],
  predictions: [],
  deleted: [],
};

export async function readHead(db: Db, now: Instant): Promise<AnswerHead> {
  const {epoch, stamp} = await db
    .selectFrom('site')
    .select(['epoch', 'stamp'])
    .executeTakeFirstOrThrow();
  return {epoch, asOf: stamp, serverTime: now};
}

async function commentsOn(db: Db, ids: string[]): Promise<Comment[]> {
  const found: Comment[][] = [];
  for (const chunk of inChunks(ids)) {
    found.push(
      await db
        .selectFrom('comments')
        .selectAll()
        .where('entryId', 'in', chunk)
        .orderBy('time')
        .orderBy('id')
        .execute(),
    );
  }
  return found.flat();
}

export const reactionsBy = (
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'reactions', Reaction> =>
  db
    .selectFrom('reactions')
    .select(['entryId', 'userId', 'kind', 'reason'])
    .where('userId', '=', userId);

async function ownReactionsTo(
  db: Db,
  ids: string[],
  userId: string,
): Promise<Reaction[]> {
  const found: Reaction[] = [];
  for (const chunk of inChunks(ids)) {
    found.push(
      ...(await reactionsBy(db, userId)
        .where('entryId', 'in', chunk)
        .execute()),
    );
  }
  return found;
}

/** The entries, each with all its comments and the caller's own reaction. */
export async function readWholeEntries(
  {db, jsonColumn, userId}: Reading,
  matching: Matching<'entries'>,
): Promise<Pick<Rows, 'entries' | 'comments' | 'reactions'>> {
  const {entries, withComments, withReactions} = await readEntryColumns(
    matching,
    jsonColumn,
  );
  return {
    entries,
    comments: await commentsOn(db, withComments),
    reactions: userId ? await ownReactionsTo(db, withReactions, userId) : [],
  };
}

export async function readPredictions(
  matching: Matching<'predictions'>,
): Promise<Prediction[]> {
  const rows = await matching
    .select([
      'geyserId',
      'windowStart',
      'centre',
      'windowEnd',
      'computedAt',
      'basisCount',
    ])
    .execute();
  return rows
    .sort((a, b) => a.centre - b.centre)
    .map(row => ({...row, source: 'nps'}));
}

/** The present state of these entries, whether alive or deleted. */
export async function readNamedEntries(
  reading: Reading,
  ids: string[],
): Promise<Rows> {
  const {db} = reading;
  if (ids.length === 0) {
    return NO_ROWS;
  }
  const named = db.selectFrom('entries').where('id', 'in', ids);
  return {
    ...NO_ROWS,
    ...(await readWholeEntries(reading, named)),
    deleted: await db
      .selectFrom('tombstones')
      .select(['kind', 'id'])
      .where('id', 'in', ids)
      .where('kind', '=', 'entry')
      .execute(),
  };
}
