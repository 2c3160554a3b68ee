import type {Reaction} from '../../models/entry';
import {uuidToHex} from '../../models/packedEntries';
import type {Sql} from './sql';

/** Stores those whose entry is on the phone. */
export async function storeReactions(
  sql: Sql,
  reactions: readonly Reaction[],
): Promise<void> {
  if (reactions.length > 0) {
    await sql.run(
      `REPLACE INTO reactions
      SELECT e.id, value ->> 'userId', value ->> 'kind', value ->> 'reason'
      FROM json_each(?) CROSS JOIN entries e ON e.id = unhex(value ->> 'entryId', '-')`,
      JSON.stringify(reactions),
    );
  }
}

export async function readReaction(
  sql: Sql,
  entryId: string,
  userId: string,
): Promise<Reaction | null> {
  const [row] = await sql.all<Pick<Reaction, 'kind' | 'reason'>>(
    'SELECT kind, reason FROM reactions WHERE entry = unhex(?) AND user_id = ?',
    uuidToHex(entryId),
    userId,
  );
  return row ? {...row, entryId, userId} : null;
}

/** A page carries only its caller's reactions, so they outlast the replacing of their entry and are swept here. */
export async function removeOrphanReactions(sql: Sql): Promise<void> {
  await sql.run(
    'DELETE FROM reactions WHERE NOT EXISTS (SELECT 1 FROM entries WHERE id = entry)',
  );
}
