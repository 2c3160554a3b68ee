import {hexIdAt, type PackedEntries} from '../../models/packedEntries';
import {type Instant, SECOND, type Span} from '../../models/time';
import type {SqlValue} from '../ports';
import {authorKeyOf, authorKeysOf} from './authors';
import {ID_LIST, idList, secondsOf, TEXT_LIST} from './columns';
import {geyserKeysOf} from './geysers';
import type {Sql} from './sql';

/** Few enough that preparing them never holds up a frame for long. */
const ROWS_AT_ONCE = 2500;

/** OFFSET keeps SQLite from merging the subquery, so each row is parsed once and not once per column. */
const STORE_ROWS = `REPLACE INTO entries
  SELECT r ->> '$[0]', r ->> '$[1]', unhex(r ->> '$[2]'), r ->> '$[3]', r ->> '$[4]',
    r ->> '$[5]', r ->> '$[6]', r ->> '$[7]', r ->> '$[8]', r ->> '$[9]', r ->> '$[10]',
    r ->> '$[11]', r ->> '$[12]', r ->> '$[13]'
  FROM (SELECT jsonb(value) AS r FROM json_each(?) LIMIT -1 OFFSET 0)`;

/** The time of each entry in a page. */
export function timesOf(packed: PackedEntries): Instant[] {
  let seconds = 0;
  return packed.timeStep.map(step => (seconds += step) * SECOND);
}

/** Stores the page's entries, or those at the places that `keep` accepts. */
export async function storeEntries(
  sql: Sql,
  packed: PackedEntries,
  keep: (index: number) => boolean = () => true,
): Promise<void> {
  if (!packed.ids) {
    return;
  }
  const geyserKeys = await geyserKeysOf(sql, packed.geyserIds);
  const authorKeys = await authorKeysOf(sql, packed.authors);
  const times = timesOf(packed);
  const rowAt = (index: number): SqlValue[] => [
    geyserKeys[packed.geyser[index]],
    times[index] / SECOND,
    hexIdAt(packed, index),
    authorKeys[packed.author[index]],
    packed.traits[index],
    packed.uncertaintyMin[index],
    packed.durationSec[index],
    packed.confirmCount[index],
    packed.flagCount[index],
    packed.edits[index],
    packed.createdAfter[index],
    packed.updatedAfter[index],
    packed.text[index],
    packed.attachments[index],
  ];
  const kept = [...times.keys()].filter(keep);
  for (let start = 0; start < kept.length; start += ROWS_AT_ONCE) {
    const rows = kept.slice(start, start + ROWS_AT_ONCE).map(rowAt);
    await sql.run(STORE_ROWS, JSON.stringify(rows));
  }
}

/** Removes entries with their comments, and returns the geyser of each one that was there. */
export async function removeEntries(
  sql: Sql,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const list = idList(ids);
  const found = await sql.list<[hexId: string, geyserId: string]>(
    `SELECT json_group_array(json_array(lower(hex(e.id)), g.id))
    FROM entries e CROSS JOIN geysers g ON g.key = e.geyser WHERE e.id IN ${ID_LIST}`,
    list,
  );
  await sql.run(`DELETE FROM comments WHERE entry IN ${ID_LIST}`, list);
  await sql.run(`DELETE FROM entries WHERE id IN ${ID_LIST}`, list);
  return new Map(found);
}

/** Removes these geysers' entries in a span, with their comments and the park's predictions. */
export async function removeSpan(
  sql: Sql,
  span: Span,
  geyserIds: readonly string[],
): Promise<void> {
  const ofGeysers = `geyser IN (SELECT key FROM geysers WHERE id IN ${TEXT_LIST})`;
  const entries = `entries WHERE ${ofGeysers} AND time >= ? AND time < ?`;
  const params = [JSON.stringify(geyserIds), ...secondsOf(span)];
  await sql.run(
    `DELETE FROM comments WHERE entry IN (SELECT id FROM ${entries})`,
    ...params,
  );
  await sql.run(`DELETE FROM ${entries}`, ...params);
  await sql.run(
    `DELETE FROM park_predictions WHERE ${ofGeysers} AND centre >= ? AND centre < ?`,
    ...params,
  );
}

/** Removes an account's name and all that it wrote. */
export async function removeAuthor(sql: Sql, id: string): Promise<void> {
  const key = await authorKeyOf(sql, id);
  if (key === undefined) {
    return;
  }
  await sql.run(
    `DELETE FROM comments
    WHERE author = ? OR entry IN (SELECT id FROM entries WHERE author = ?)`,
    key,
    key,
  );
  await sql.run('DELETE FROM entries WHERE author = ?', key);
  await sql.run('DELETE FROM authors WHERE key = ?', key);
}
