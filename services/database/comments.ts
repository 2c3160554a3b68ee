import type {Comment} from '../../models/entry';
import {hexToUuid, uuidToHex} from '../../models/packedEntries';
import {SECOND} from '../../models/time';
import {authorKeysOf} from './authors';
import type {Sql} from './sql';

/** Stores those whose entry is on the phone. */
export async function storeComments(
  sql: Sql,
  comments: readonly Comment[],
): Promise<void> {
  if (comments.length === 0) {
    return;
  }
  const authorKeys = await authorKeysOf(
    sql,
    comments.map(({authorId, authorName}) => [authorId, authorName]),
  );
  await sql.run(
    `REPLACE INTO comments
    SELECT e.id, unhex(value ->> 1), value ->> 2, value ->> 3, value ->> 4
    FROM json_each(?) CROSS JOIN entries e ON e.id = unhex(value ->> 0)`,
    JSON.stringify(
      comments.map((comment, index) => [
        uuidToHex(comment.entryId),
        uuidToHex(comment.id),
        authorKeys[index],
        comment.time / SECOND,
        comment.text,
      ]),
    ),
  );
}

export async function readComments(
  sql: Sql,
  entryId: string,
): Promise<Comment[]> {
  const rows = await sql.all<Omit<Comment, 'entryId'>>(
    `SELECT lower(hex(c.id)) AS id, lower(hex(a.id)) AS authorId, a.name AS authorName,
      c.text, c.time * 1000 AS time
    FROM comments c JOIN authors a ON a.key = c.author WHERE c.entry = unhex(?)`,
    uuidToHex(entryId),
  );
  return rows.map(row => ({
    ...row,
    id: hexToUuid(row.id),
    authorId: hexToUuid(row.authorId),
    entryId,
  }));
}
