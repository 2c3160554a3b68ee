import type {Entry} from '../../models/entry';
import {entryOfRow} from '../database/entries';
import type {EntryRow} from '../database/tables';

/** A hidden entry keeps its place, and loses these. */
const WITHHELD = {text: null, attachments: []} satisfies Partial<Entry>;

export const publicEntry = (row: EntryRow): Entry => ({
  ...entryOfRow(row),
  ...(row.status === 'hidden' && WITHHELD),
});

/** The same in SQL, with an empty text for none. */
export const publicColumn = (name: keyof typeof WITHHELD): string =>
  `case when status = 'hidden' then '' else coalesce(${name}, '') end`;
