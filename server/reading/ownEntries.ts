import {sql} from 'kysely';

import type {OwnEntries} from '../../models/account';
import type {Db} from '../database/tables';
import {publicEntry} from './publicEntry';

const PAGE_SIZE = 100;

/** The time and id of the previous page's last entry. */
export const OWN_ENTRIES_CURSOR = /^-?\d{1,15}_[0-9a-f-]{36}$/;

export async function readOwnEntries(
  db: Db,
  userId: string,
  after?: string,
): Promise<OwnEntries> {
  let query = db.selectFrom('entries').where('authorId', '=', userId);
  if (after) {
    const [time, id] = after.split('_');
    query = query.where(sql<boolean>`(time, id) < (${Number(time)}, ${id})`);
  }
  const rows = await query
    .selectAll()
    .orderBy('time', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows[PAGE_SIZE - 1];
  return {
    entries: rows.slice(0, PAGE_SIZE).map(publicEntry),
    next: rows.length > PAGE_SIZE ? `${last.time}_${last.id}` : null,
  };
}

/** The ids that have neither an entry nor a tombstone. */
export async function findMissing(db: Db, ids: string[]): Promise<string[]> {
  if (ids.length === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('entries')
    .select('id')
    .where('id', 'in', ids)
    .unionAll(db.selectFrom('tombstones').select('id').where('id', 'in', ids))
    .execute();
  const known = new Set(rows.map(row => row.id));
  return ids.filter(id => !known.has(id));
}
