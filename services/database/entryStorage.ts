import {hexIdAt, type PackedEntries} from '../../models/packedEntries';
import {type Instant, SECOND, type Span} from '../../models/time';
import {authorKeyOf, authorKeysOf} from './authors';
import {ID_LIST, idList, secondsOf, TEXT_LIST, toSeconds} from './columns';
import {foldIntegers} from './foldedIntegers';
import {geyserKeysOf} from './geysers';
import type {Sql} from './sql';

/** Few enough that preparing them never holds up a frame for long. */
const ROWS_AT_ONCE = 2500;

/** The time of each entry in a page. */
export function timesOf(packed: PackedEntries): Instant[] {
  let seconds = 0;
  return packed.timeStep.map(step => (seconds += step) * SECOND);
}

/** Stores the entries at these places. `integers` are the page's columns for the statement's first names. */
async function storeRows(
  sql: Sql,
  packed: PackedEntries,
  integers: number[][],
  places: number[],
): Promise<void> {
  const {text, attachments} = packed;
  const {folded, unfolded} = foldIntegers(
    integers.map(column => places.map(place => column[place])),
  );
  // OFFSET keeps SQLite from merging the subquery, so each number is read once and not once per column.
  await sql.run(
    `REPLACE INTO entries (geyser, time, author, traits, uncertainty_min, duration_sec,
      confirm_count, flag_count, edits, created_after, updated_after, id, text, attachments)
    SELECT ${unfolded.sql}, substr(unhex(?), 1 + key * 16, 16),
      iif(has_links, value ->> 0, value), iif(has_links, value ->> 1, '')
    FROM (SELECT key, value, type = 'array' AS has_links, ${folded.sql}
      FROM json_each(?) LIMIT -1 OFFSET 0)`,
    ...unfolded.params,
    places.map(place => hexIdAt(packed, place)).join(''),
    ...folded.params,
    JSON.stringify(
      places.map(place =>
        attachments[place] ? [text[place], attachments[place]] : text[place],
      ),
    ),
  );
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
  const geysers = packed.geyser.map(place => geyserKeys[place]);
  const integers = [
    geysers,
    timesOf(packed).map(toSeconds),
    packed.author.map(place => authorKeys[place]),
    packed.traits,
    packed.uncertaintyMin,
    packed.durationSec,
    packed.confirmCount,
    packed.flagCount,
    packed.edits,
    packed.createdAfter,
    packed.updatedAfter,
  ];
  // In the table's own order, each row lands beside the last.
  const kept = [...geysers.keys()]
    .filter(keep)
    .sort((a, b) => geysers[a] - geysers[b]);
  for (let start = 0; start < kept.length; start += ROWS_AT_ONCE) {
    await storeRows(
      sql,
      packed,
      integers,
      kept.slice(start, start + ROWS_AT_ONCE),
    );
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
