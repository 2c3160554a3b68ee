import {z} from 'zod';

import {attachmentSchema, type Entry, entrySchema} from '../../models/entry';
import {uuidSchema} from '../../models/ids';
import {hexIdAt, uuidToHex} from '../../models/packedEntries';
import {unpackEntry} from '../../models/packedRow';
import {packedRowsSchema} from '../../models/pages';
import {attachmentsOf} from '../../rules/links';
import type {EntryColumns} from './entryColumns';

/** The server adopts the client's id, so `serverId` is always `id`. */
export const plainEntrySchema = entrySchema.extend({serverId: uuidSchema});

export const plainRowsSchema = packedRowsSchema.extend({
  entries: z.array(plainEntrySchema),
  attachments: z.array(attachmentSchema),
});

export const plainEntry = (
  entry: Entry,
): z.output<typeof plainEntrySchema> => ({...entry, serverId: entry.id});

const entryAt = (columns: EntryColumns, row: number): Entry =>
  unpackEntry([
    hexIdAt(columns, row),
    columns.seconds[row],
    columns.traits[row],
    columns.uncertaintyMin[row],
    columns.durationSec[row],
    uuidToHex(columns.authorId[row] ?? ''),
    columns.authorName[row],
    columns.geyserId[row],
    columns.confirmCount[row],
    columns.flagCount[row],
    columns.edits[row],
    columns.createdAfter[row],
    columns.updatedAfter[row],
    columns.text[row],
    columns.attachments[row],
  ]);

export function plainEntries(
  columns: EntryColumns,
): Pick<z.output<typeof plainRowsSchema>, 'entries' | 'attachments'> {
  const entries = columns.seconds.map((_time, row) => entryAt(columns, row));
  return {
    entries: entries.map(plainEntry),
    attachments: entries.flatMap(attachmentsOf),
  };
}
