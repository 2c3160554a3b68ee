import {z} from 'zod';

import {columnsSchema, isWhole} from './packedEntries';
import {
  packedRangePageSchema,
  type PackedRows,
  packedSyncPageSchema,
} from './pages';

/** Counts an answer's lines from 0, so that a lost one cannot pass for a quiet time. */
export const partNumberSchema = z.int().optional();

const PART = {part: partNumberSchema, entries: columnsSchema};

/** Makes a schema for each answer, since a part lists only the authors that it adds to those before it. */
const inOrder =
  <Part extends PackedRows & {part?: number}>(schema: z.ZodType<Part>) =>
  (): z.ZodType<Part> => {
    let parts = 0;
    let authors = 0;
    // Piped, since refining the object itself would have it compiled again.
    return schema.pipe(
      z.custom<Part>().refine(({part = 0, entries}) => {
        const earlier = authors;
        authors += entries.authors.length;
        return part === parts++ && isWhole(entries, earlier);
      }),
    );
  };

export const syncPartsSchema = inOrder(packedSyncPageSchema.extend(PART));
export const rangePartsSchema = inOrder(packedRangePageSchema.extend(PART));
