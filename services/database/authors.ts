import {uuidToHex} from '../../models/packedEntries';
import type {Sql} from './sql';

export const authorKeyOf = (
  sql: Sql,
  id: string,
): Promise<number | undefined> =>
  sql.value('SELECT key FROM authors WHERE id = unhex(?)', uuidToHex(id));

/**
 * The key of one of this phone's users, whose entries then have an index. One over all authors
 * would slow each download and swell the file.
 */
export async function indexedAuthorKeyOf(
  sql: Sql,
  id: string,
): Promise<number | undefined> {
  const key = await authorKeyOf(sql, id);
  if (key !== undefined) {
    // On a full disk, reading goes on without it.
    await sql
      .exec(
        `CREATE INDEX IF NOT EXISTS entries_by_author_${key} ON entries (time) WHERE author = ${key}`,
      )
      .catch(() => undefined);
  }
  return key;
}

type Author = readonly [id: string | null, name: string];

/** An object whose keys may repeat. `json_each` gives its members without parsing each again, as it must a pair. */
const namesById = (authors: readonly Author[]): string =>
  `{${authors.map(([id, name]) => `"${id ?? ''}":${JSON.stringify(name)}`).join()}}`;

/** Adds those that are new. */
export async function authorKeysOf(
  sql: Sql,
  authors: readonly Author[],
): Promise<number[]> {
  const names = namesById(authors);
  await sql.run(
    `INSERT OR IGNORE INTO authors (id, name) SELECT unhex(key, '-'), value FROM json_each(?)`,
    names,
  );
  return sql.list(
    `SELECT json_group_array(a.key ORDER BY j.id) FROM json_each(?) j
    CROSS JOIN authors a ON a.id = unhex(j.key, '-') AND a.name = j.value`,
    names,
  );
}
