import {z} from 'zod';

import {geyserIdSchema, uuidSchema} from './ids';
import {instantSchema} from './time';

// The order of these three lists is part of the packed encoding and of the phone's database.
export const ENTRY_KINDS = ['eruption', 'note'] as const;
export const ERUPTION_TYPES = [
  'major',
  'minor',
  'in_progress',
  'start_unknown',
] as const;
export const ENTRY_STATUSES = ['active', 'flagged', 'hidden'] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];
export type EruptionType = (typeof ERUPTION_TYPES)[number];
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

/** What an observer fills in. This is only the shape: `rules/validation` holds the limits. */
export const entryFieldsSchema = z.object({
  geyserId: geyserIdSchema,
  kind: z.enum(ENTRY_KINDS),
  time: instantSchema,
  uncertaintyMin: z.number().default(0),
  type: z.enum(ERUPTION_TYPES).nullable().default(null),
  durationSec: z.number().nullable().default(null),
  text: z.string().nullable().default(null),
  attachments: z.array(z.string()).default([]),
});
export type EntryFields = z.output<typeof entryFieldsSchema>;

export const entrySchema = entryFieldsSchema.extend({
  id: uuidSchema,
  /** Null for imported history, whose observers have no account. */
  authorId: uuidSchema.nullable(),
  /** Empty when the observer is unknown. */
  authorName: z.string(),
  status: z.enum(ENTRY_STATUSES),
  confirmCount: z.int(),
  flagCount: z.int(),
  /** Starts at 1 and rises by exactly 1 with each edit by the author. */
  rev: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Entry = z.output<typeof entrySchema>;

export const commentSchema = z.object({
  id: uuidSchema,
  entryId: uuidSchema,
  authorId: uuidSchema,
  authorName: z.string(),
  text: z.string(),
  time: instantSchema,
});
export type Comment = z.output<typeof commentSchema>;

export const reactionKindSchema = z.enum(['confirm', 'flag']);
export type ReactionKind = z.output<typeof reactionKindSchema>;

/** Only ever sent to the user who made it. */
export const reactionSchema = z.object({
  entryId: uuidSchema,
  userId: uuidSchema,
  kind: reactionKindSchema,
  reason: z.string().nullable(),
});
export type Reaction = z.output<typeof reactionSchema>;

export const attachmentSchema = z.object({
  id: z.string(),
  entryId: uuidSchema,
  url: z.string(),
  provider: z.enum(['video', 'photo']),
  title: z.string().nullable(),
});
export type Attachment = z.output<typeof attachmentSchema>;
