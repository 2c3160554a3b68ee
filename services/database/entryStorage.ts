import {hexIdAt, type PackedEntries} from '../../models/packedEntries';
import type {Span} from '../../models/time';
import {authorKeyOf, authorKeysOf} from './authors';
import {ID_LIST, idList, secondsOf, TEXT_LIST} from './columns';
import {foldIntegers} from './foldedIntegers';
import {geyserKeysOf} from './geysers';
import type {Sql} from './sql';

/** Few enough that preparing them never holds up a frame for long. */
const ROWS_AT_ONCE = 2500;

/** The time of each entry in a page, in seconds. */
export function secondsIn(packed: PackedEntries): number[] {
  let seconds = 0;
  return packed.timeStep.map(step => (seconds += step));
}

/** Stores the entries at these places. `integers` are the page's columns, under the table's names. */
async function storeRows(
  sql: Sql,
  packed: PackedEntries,
  integers: Record<string, number[]>,
  places: number[],
): Promise<void> {
  const {text, attachments} = packed;
  const {folded, unfolded} = foldIntegers(Object.values(integers), places);
  // OFFSET keeps SQLite from merging the subquery, so each number is read once and not once per column.
  await sql.run(
    `REPLACE INTO entries (${Object.keys(integers).join()}, id, text, attachments)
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

/** Places by geyser and then by time, so that each row lands beside the last. */
function inTableOrder(
  geyserKeys: number[],
  keep: (index: number) => boolean,
): number[] {
  const placesByKey: Record<number, number[]> = {};
  geyserKeys.forEach((key, place) => {
    if (keep(place)) {
      (placesByKey[key] ??= []).push(place);
    }
  });
  // Integer keys come in rising order, and `flat` is slow.
  return ([] as number[]).concat(...Object.values(placesByKey));
}

interface StoreOptions {
  /** Only the entries at the places that it accepts are stored. */
  keep?(index: number): boolean;
  /** Those of the answer's earlier parts. The keys of this one's authors are added. */
  authorKeys?: number[];
}

export async function storeEntries(
  sql: Sql,
  packed: PackedEntries,
  {keep = () => true, authorKeys = []}: StoreOptions,
): Promise<void> {
  if (!packed.ids) {
    return;
  }
  const geyserKeys = await geyserKeysOf(sql, packed.geyserIds);
  authorKeys.push(...(await authorKeysOf(sql, packed.authors)));
  const geysers = packed.geyser.map(place => geyserKeys[place]);
  const integers = {
    geyser: geysers,
    time: secondsIn(packed),
    author: packed.author.map(place => authorKeys[place]),
    traits: packed.traits,
    uncertainty_min: packed.uncertaintyMin,
    duration_sec: packed.durationSec,
    confirm_count: packed.confirmCount,
    flag_count: packed.flagCount,
    edits: packed.edits,
    created_after: packed.createdAfter,
    updated_after: packed.updatedAfter,
  };
  const kept = inTableOrder(geysers, keep);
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

/** Removes a span's entries, of these geysers or of all, with their comments and the park's predictions. */
export async function removeSpan(
  sql: Sql,
  span: Span,
  geyserIds?: readonly string[],
): Promise<void> {
  const named = geyserIds ? `WHERE id IN ${TEXT_LIST}` : '';
  const ofGeysers = `geyser IN (SELECT key FROM geysers ${named})`;
  const entries = `entries WHERE ${ofGeysers} AND time >= ? AND time < ?`;
  const params = [
    ...(geyserIds ? [JSON.stringify(geyserIds)] : []),
    ...secondsOf(span),
  ];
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
