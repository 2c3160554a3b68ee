import {type SelectQueryBuilder, sql} from 'kysely';

import type {JsonRows} from '../database/engine';
import type {EntryRow, Tables} from '../database/tables';

export type ReadRow = Omit<EntryRow, 'stamp'>;

// prettier-ignore
const COLUMNS = [
  'id', 'geyserId', 'kind', 'time', 'uncertaintyMin', 'type', 'durationSec', 'text', 'attachments',
  'authorId', 'authorName', 'status', 'confirmCount', 'flagCount', 'commentCount', 'rev',
  'createdAt', 'updatedAt',
] as const;

type ValuesOf<Names extends readonly (keyof ReadRow)[]> = {
  [Place in keyof Names]: ReadRow[Names[Place]];
};
type Values = ValuesOf<typeof COLUMNS>;

const columnList = sql.join(COLUMNS.map(column => sql.ref(column)));

const rowOf = (values: Values): ReadRow => ({
  id: values[0],
  geyserId: values[1],
  kind: values[2],
  time: values[3],
  uncertaintyMin: values[4],
  type: values[5],
  durationSec: values[6],
  text: values[7],
  attachments: values[8],
  authorId: values[9],
  authorName: values[10],
  status: values[11],
  confirmCount: values[12],
  flagCount: values[13],
  commentCount: values[14],
  rev: values[15],
  createdAt: values[16],
  updatedAt: values[17],
});

/** The rows cross from the driver as one JSON text, which is three times as fast as value by value. */
export async function readEntryRows(
  matching: SelectQueryBuilder<Tables, 'entries', object>,
  jsonRows: JsonRows,
): Promise<ReadRow[]> {
  const {json} = await matching
    .select(jsonRows(columnList).as('json'))
    .executeTakeFirstOrThrow();
  return (JSON.parse(json ?? '[]') as Values[]).map(rowOf);
}
