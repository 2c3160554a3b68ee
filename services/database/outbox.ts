import type {ApiError} from '../../models/problem';
import type {QueuedWrite} from '../../models/views';
import {entryIdOf, type Write} from '../../models/writes';
import type {SqlValue} from '../ports';
import {IF_ANY, TEXT_LIST} from './columns';
import type {Sql} from './sql';

function selectWrites(
  sql: Sql,
  condition: string,
  ...params: SqlValue[]
): Promise<QueuedWrite[]> {
  return sql.list(
    `SELECT json_group_array(json_object(
      'seq', seq, 'key', key, 'userId', user_id, 'write', json(write),
      'savedAt', saved_at, 'attempts', attempts, 'error', json(error)) ORDER BY seq)
    FROM outbox WHERE ${condition} ${IF_ANY}`,
    ...params,
  );
}

// Each list is oldest first.

export const readAllWrites = (sql: Sql): Promise<QueuedWrite[]> =>
  selectWrites(sql, 'true');

/** With null, those that belong to no account. */
export const readWritesBy = (
  sql: Sql,
  userId: string | null,
): Promise<QueuedWrite[]> => selectWrites(sql, 'user_id IS ?', userId);

export const readWritesVisibleTo = (
  sql: Sql,
  userId: string | null,
): Promise<QueuedWrite[]> =>
  selectWrites(sql, 'user_id IS NULL OR user_id = ?', userId);

export const readWritesOnEntry = (
  sql: Sql,
  userId: string | null,
  entryId: string,
): Promise<QueuedWrite[]> =>
  selectWrites(sql, 'user_id = ? AND entry_id = ?', userId, entryId);

export async function appendWrite(
  sql: Sql,
  item: Omit<QueuedWrite, 'seq' | 'attempts'>,
): Promise<void> {
  await sql.run(
    'INSERT INTO outbox (key, user_id, entry_id, write, saved_at, error) VALUES (?, ?, ?, ?, ?, ?)',
    item.key,
    item.userId,
    entryIdOf(item.write),
    JSON.stringify(item.write),
    item.savedAt,
    item.error && JSON.stringify(item.error),
  );
}

/** Puts another write in this one's place. Only for one that the server cannot have accepted. */
export async function replaceWrite(
  sql: Sql,
  seq: number,
  key: string,
  write: Write,
): Promise<void> {
  await sql.run(
    'UPDATE outbox SET key = ?, entry_id = ?, write = ?, attempts = 0, error = NULL WHERE seq = ?',
    key,
    entryIdOf(write),
    JSON.stringify(write),
    seq,
  );
}

export async function markFailed(
  sql: Sql,
  seq: number,
  error: ApiError,
): Promise<void> {
  await sql.run(
    'UPDATE outbox SET error = ? WHERE seq = ?',
    JSON.stringify(error),
    seq,
  );
}

const seqList = (items: readonly QueuedWrite[]): string =>
  JSON.stringify(items.map(({seq}) => seq));

export async function markAttempted(
  sql: Sql,
  items: readonly QueuedWrite[],
): Promise<void> {
  await sql.run(
    `UPDATE outbox SET attempts = attempts + 1 WHERE seq IN ${TEXT_LIST}`,
    seqList(items),
  );
}

export async function removeWrites(
  sql: Sql,
  items: readonly QueuedWrite[],
): Promise<void> {
  await sql.run(`DELETE FROM outbox WHERE seq IN ${TEXT_LIST}`, seqList(items));
}
