import {z} from 'zod';

import {entryFieldsSchema, reactionKindSchema} from './entry';
import {uuidSchema} from './ids';
import {apiErrorSchema} from './problem';
import {answerHeadSchema, packedRowsSchema} from './pages';
import {instantSchema} from './time';

export const newEntrySchema = entryFieldsSchema.extend({
  id: uuidSchema,
  /** When the observer saved it. The server's present time if left out. */
  createdAt: instantSchema.optional(),
});
export type NewEntry = z.output<typeof newEntrySchema>;

export const entryEditSchema = entryFieldsSchema.extend({baseRev: z.int32()});
export type EntryEdit = z.output<typeof entryEditSchema>;

export const newCommentSchema = z.object({
  id: uuidSchema,
  text: z.string(),
  /** When it was written. The server's present time if left out or in the future. */
  time: instantSchema.optional(),
});
export type NewComment = z.output<typeof newCommentSchema>;

export const newReactionSchema = z.object({
  kind: reactionKindSchema,
  reason: z.string().nullable().default(null),
});
export type NewReaction = z.output<typeof newReactionSchema>;

export const feedbackSchema = z.object({
  text: z.string(),
  deviceInfo: z.string().max(1000).nullable().default(null),
});
export type Feedback = z.output<typeof feedbackSchema>;

const onEntry = {entryId: uuidSchema};

/** One user action. Each `body` is that of the action's own route. */
export const writeSchema = z.discriminatedUnion('op', [
  z.object({op: z.literal('create'), body: newEntrySchema}),
  z.object({op: z.literal('edit'), ...onEntry, body: entryEditSchema}),
  z.object({op: z.literal('delete'), ...onEntry}),
  z.object({op: z.literal('comment'), ...onEntry, body: newCommentSchema}),
  z.object({op: z.literal('react'), ...onEntry, body: newReactionSchema}),
  z.object({op: z.literal('feedback'), body: feedbackSchema}),
]);
export type Write = z.output<typeof writeSchema>;
export type Creation = Extract<Write, {op: 'create'}>;

export function entryIdOf(write: Write): string | null {
  if (write.op === 'feedback') {
    return null;
  }
  return write.op === 'create' ? write.body.id : write.entryId;
}

export const MAX_BATCH_WRITES = 500;
export const MAX_BODY_BYTES = 1024 * 1024;

export const idempotencyKeySchema = z.string().regex(/^[\x21-\x7e]{1,200}$/);

/** Each `write` is parsed on its own, so that a malformed one fails alone. */
export const batchSchema = z.object({
  writes: z
    .array(z.object({key: idempotencyKeySchema, write: z.unknown()}))
    .max(MAX_BATCH_WRITES),
});

export const outcomeSchema = z.object({
  key: z.string(),
  /** What the write's own route would have answered. */
  status: z.int(),
  error: apiErrorSchema.optional(),
});
export type Outcome = z.output<typeof outcomeSchema>;

/**
 * The rows are the present state of every entry that the batch named, whatever its outcome.
 * A repeated write therefore never brings back what the entry was the first time.
 */
export const packedBatchAnswerSchema = z.object({
  ...answerHeadSchema.shape,
  ...packedRowsSchema.shape,
  outcomes: z.array(outcomeSchema),
});
