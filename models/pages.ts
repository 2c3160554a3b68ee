import {z} from 'zod';

import {commentSchema, reactionSchema} from './entry';
import {geyserSchema} from './geyser';
import {geyserIdSchema, uuidSchema} from './ids';
import {packedEntriesSchema} from './packedEntries';
import {predictionSchema} from './prediction';
import {instantSchema, type Span, stampSchema} from './time';

/** `author` marks a deleted account. Its entries have tombstones of their own. */
export const tombstoneSchema = z.object({
  kind: z.enum(['entry', 'author']),
  id: uuidSchema,
});
export type Tombstone = z.output<typeof tombstoneSchema>;

/** What `/sync`, `/entries` and `/batch` all say about the server. */
export const answerHeadSchema = z.object({
  /** Changes when the server is restored from a backup. */
  epoch: z.string(),
  /** The server's latest commit when it read the rows. */
  asOf: stampSchema,
  serverTime: stampSchema,
});
export type AnswerHead = z.output<typeof answerHeadSchema>;

/**
 * An entry travels whole: `comments` holds all comments of the entries in the page,
 * and `reactions` the caller's own reactions to them.
 */
export const packedRowsSchema = z.object({
  geysers: z.array(geyserSchema),
  entries: packedEntriesSchema,
  comments: z.array(commentSchema),
  reactions: z.array(reactionSchema),
  predictions: z.array(predictionSchema),
  deleted: z.array(tombstoneSchema),
});
export type PackedRows = z.output<typeof packedRowsSchema>;

export const siteSchema = z.object({
  /** The server's data is simulated. */
  demo: z.boolean(),
  /** Sources of imported data, which their licences require the app to show. */
  credits: z.array(z.string()),
});
export type Site = z.output<typeof siteSchema>;

export const syncPositionSchema = z.object({
  cursor: stampSchema,
  hasMore: z.boolean(),
  site: siteSchema,
  /** With `days`: the page and any parts before it hold every entry from here on. */
  coveredFrom: instantSchema.optional(),
  /** With `slowDays`, if there was room: it also holds every entry since `from`, except of these geysers. */
  slow: z
    .object({from: instantSchema, except: z.array(geyserIdSchema)})
    .optional(),
});
export type SyncPlace = z.output<typeof syncPositionSchema>;

export const packedSyncPageSchema = z.object({
  ...answerHeadSchema.shape,
  ...syncPositionSchema.shape,
  ...packedRowsSchema.shape,
});
export type PackedSyncPage = z.output<typeof packedSyncPageSchema>;

/** Pages run newest first. Each holds every entry from `coveredFrom` up to the request's `to`. */
export const rangePositionSchema = z.object({
  coveredFrom: instantSchema,
  hasMore: z.boolean(),
});

export const packedRangePageSchema = z.object({
  ...answerHeadSchema.shape,
  ...rangePositionSchema.shape,
  ...packedRowsSchema.shape,
});
export type PackedRangePage = z.output<typeof packedRangePageSchema>;

export const MAX_HELD_SPANS = 40;

/** The `held` parameter of `/sync`: `from/to` pairs of ISO times, joined by commas. Empty for none. */
export const heldSchema = z.codec(
  z.string(),
  z
    .array(z.object({from: instantSchema, to: instantSchema}))
    .max(MAX_HELD_SPANS),
  {
    decode: text =>
      (text ? text.split(',') : []).map(pair => {
        const [from = '', to = ''] = pair.split('/');
        return {from, to};
      }),
    encode: spans => spans.map(({from, to}) => `${from}/${to}`).join(','),
  },
);

/** Which geysers a range is for: `only` these, all `except` these, or all of them. */
export interface GeyserFilter {
  only?: string[];
  except?: string[];
}
export type RangeRequest = Span & GeyserFilter;
