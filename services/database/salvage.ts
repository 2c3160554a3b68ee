import type {Entry} from '../../models/entry';
import {ID_LIST, idList, TEXT_LIST} from './columns';
import type {Sql} from './sql';

/** Every entry is checked again after a further restore. */
export async function storeSalvage(
  sql: Sql,
  entries: readonly Entry[],
): Promise<void> {
  await sql.run('UPDATE salvage SET is_lost = 0');
  await sql.run(
    `REPLACE INTO salvage (id, user_id, entry)
    SELECT value ->> 'id', value ->> 'authorId', value FROM json_each(?)`,
    JSON.stringify(entries),
  );
}

export function readUncheckedIds(
  sql: Sql,
  userId: string,
  limit: number,
): Promise<string[]> {
  return sql.list(
    `SELECT json_group_array(id)
    FROM (SELECT id FROM salvage WHERE user_id = ? AND NOT is_lost LIMIT ?)`,
    userId,
    limit,
  );
}

export async function markLost(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(
    `UPDATE salvage SET is_lost = 1 WHERE id IN ${TEXT_LIST}`,
    JSON.stringify(ids),
  );
}

/** Oldest first. Leaves out those that the outbox already deals with, or that have since come back. */
export function readLostEntries(
  sql: Sql,
  userId: string | null,
): Promise<Entry[]> {
  return sql.list(
    `SELECT json_group_array(json(entry) ORDER BY entry ->> 'time') FROM salvage s
    WHERE user_id = ? AND is_lost
      AND NOT EXISTS (SELECT 1 FROM entries WHERE id = unhex(s.id, '-'))
      AND id NOT IN (SELECT entry_id FROM outbox WHERE write ->> 'op' IN ('create', 'edit', 'delete'))`,
    userId,
  );
}

export async function removeSalvage(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(
    `DELETE FROM salvage WHERE unhex(id, '-') IN ${ID_LIST}`,
    idList(ids),
  );
}
