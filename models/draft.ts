import {z} from 'zod';

import {ENTRY_KINDS, entrySchema, ERUPTION_TYPES} from './entry';
import {apiErrorSchema} from './problem';

/** Log Entry's fields as they were typed, right or wrong. */
const formSchema = z.object({
  geyserId: z.string(),
  kind: z.enum(ENTRY_KINDS),
  time: z.number(),
  uncertaintyMin: z.string(),
  type: z.enum(ERUPTION_TYPES),
  durationSec: z.string(),
  text: z.string(),
  attachments: z.array(z.string()),
});
export type EntryForm = z.output<typeof formSchema>;

/** Nothing counts the seconds: they follow from these two instants, also after a restart. */
const stopwatchSchema = z.object({
  startedAt: z.number(),
  stoppedAt: z.number().nullable(),
});
export type Stopwatch = z.output<typeof stopwatchSchema>;

const purposeSchema = z.discriminatedUnion('is', [
  z.object({is: z.literal('new')}),
  z.object({
    is: z.literal('edit'),
    /** The entry as the form first showed it, by which a clash is noticed. */
    seen: entrySchema.extend({
      serverId: z.string().nullable(),
      syncState: z.enum(['synced', 'pending', 'failed']),
    }),
  }),
  z.object({
    is: z.literal('mend'),
    seq: z.int(),
    entryId: z.string(),
    error: apiErrorSchema.nullable(),
  }),
]);

/** An entry that is being timed or filled in. It stays on the phone until it is saved or discarded. */
export const draftSchema = z.object({
  /** The entry's id, so that saving twice saves once. For a mend, the failed write's key. */
  id: z.string(),
  purpose: purposeSchema,
  form: formSchema,
  /** While there is one, it gives the entry's time and duration. */
  stopwatch: stopwatchSchema.nullable(),
  isTouched: z.boolean(),
});
export type Draft = z.output<typeof draftSchema>;
