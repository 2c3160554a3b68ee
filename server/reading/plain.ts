import {z} from 'zod';

import {attachmentSchema, type Entry, entrySchema} from '../../models/entry';
import {uuidSchema} from '../../models/ids';
import {packedRowsSchema, type Rows} from '../../models/pages';
import {attachmentsOf} from '../../rules/links';

/** The server adopts the client's id, so `serverId` is always `id`. */
export const plainEntrySchema = entrySchema.extend({serverId: uuidSchema});

export const plainRowsSchema = packedRowsSchema.extend({
  entries: z.array(plainEntrySchema),
  attachments: z.array(attachmentSchema),
});

export const plainEntry = (
  entry: Entry,
): z.output<typeof plainEntrySchema> => ({...entry, serverId: entry.id});

export const plainEntries = ({
  entries,
}: Rows): Pick<
  z.output<typeof plainRowsSchema>,
  'entries' | 'attachments'
> => ({
  entries: entries.map(plainEntry),
  attachments: entries.flatMap(attachmentsOf),
});
