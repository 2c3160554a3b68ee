import {type SelectQueryBuilder, sql} from 'kysely';

import type {JsonColumn} from '../database/engine';
import type {EntryRow, Tables} from '../database/tables';

export type ReadRow = Omit<EntryRow, 'stamp'>;

// prettier-ignore
const NAMES = [
  'id', 'geyserId', 'kind', 'time', 'uncertaintyMin', 'type', 'durationSec', 'text', 'attachments',
  'authorId', 'authorName', 'status', 'confirmCount', 'flagCount', 'commentCount', 'rev',
  'createdAt', 'updatedAt',
] as const;

type Columns = {[Name in (typeof NAMES)[number]]: ReadRow[Name][]};

const rowsOf = (columns: Columns): ReadRow[] =>
  columns.id.map((id, place) => ({
    id,
    geyserId: columns.geyserId[place],
    kind: columns.kind[place],
    time: columns.time[place],
    uncertaintyMin: columns.uncertaintyMin[place],
    type: columns.type[place],
    durationSec: columns.durationSec[place],
    text: columns.text[place],
    attachments: columns.attachments[place],
    authorId: columns.authorId[place],
    authorName: columns.authorName[place],
    status: columns.status[place],
    confirmCount: columns.confirmCount[place],
    flagCount: columns.flagCount[place],
    commentCount: columns.commentCount[place],
    rev: columns.rev[place],
    createdAt: columns.createdAt[place],
    updatedAt: columns.updatedAt[place],
  }));

/** Each column crosses from the driver as one JSON text, which is several times as fast as value by value. */
export async function readEntryRows(
  matching: SelectQueryBuilder<Tables, 'entries', object>,
  jsonColumn: JsonColumn,
): Promise<ReadRow[]> {
  const texts = await matching
    .select(NAMES.map(name => jsonColumn(sql.ref(name)).as(name)))
    .executeTakeFirstOrThrow();
  return rowsOf(
    Object.fromEntries(
      NAMES.map(name => [name, JSON.parse(texts[name] ?? '[]')]),
    ) as Columns,
  );
}
