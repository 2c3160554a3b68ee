import {z} from 'zod';

import {stampSchema} from '../../models/time';
import {TABLE_NAMES} from '../database/tables';

export const FORMAT = 'geyser-backup';
export const FORMAT_VERSION = 1;

/** The clock row travels in the header. Mailed codes stay out, so that a restore cannot revive a used one. */
export const BACKED_UP_TABLES = TABLE_NAMES.filter(
  table => !['site', 'codes', 'attempts'].includes(table),
);

/** What every version of the format starts with. */
export const signatureSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int(),
  schema: z.int(),
});

export const headerSchema = signatureSchema.extend({
  madeAt: stampSchema,
  stamp: stampSchema,
  isDemo: z.boolean(),
});
export type Header = z.output<typeof headerSchema>;

export const pageSchema = z.object({
  table: z.enum(BACKED_UP_TABLES),
  columns: z.array(z.string()),
  rows: z.array(z.array(z.union([z.string(), z.number(), z.null()]))),
});
export type Page = z.output<typeof pageSchema>;

export const trailerSchema = z.object({rowCount: z.int()});
