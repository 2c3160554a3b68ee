import {z} from 'zod';

import {columnsSchema, isWhole} from './packedEntries';
import {
  packedRangePageSchema,
  type PackedRows,
  packedSyncPageSchema,
} from './pages';

/** Makes a schema for each answer, since a part lists only the authors that it adds to those before it. */
const inOrder =
  <Part extends PackedRows>(part: z.ZodType<Part>) =>
  (): z.ZodType<Part> => {
    let authors = 0;
    // Piped, since refining the object itself would have it compiled again.
    return part.pipe(
      z.custom<Part>().refine(({entries}) => {
        const earlier = authors;
        authors += entries.authors.length;
        return isWhole(entries, earlier);
      }),
    );
  };

export const syncPartsSchema = inOrder(
  packedSyncPageSchema.extend({entries: columnsSchema}),
);
export const rangePartsSchema = inOrder(
  packedRangePageSchema.extend({entries: columnsSchema}),
);
