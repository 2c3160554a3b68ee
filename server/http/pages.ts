import {z} from 'zod';

import {answerHeadSchema, packedRowsSchema} from '../../models/pages';
import {createPacker} from '../reading/packing';
import {plainEntries, plainRowsSchema} from '../reading/plain';
import type {Rows} from '../reading/rows';

export const formatSchema = z.enum(['plain', 'packed']).default('plain');

export const JSON_TYPE = 'application/json; charset=utf-8';

interface PageAnswer {
  /** Both encodings, for the API's description. */
  schema: z.ZodType;
  /** For one answer. It gives the JSON of the page, or of each of its parts in turn. */
  encoder(format: z.output<typeof formatSchema>): (page: Rows) => string;
}

/** The answer of a route that carries rows, with `fields` beside them. */
export function pageAnswer(fields: z.ZodRawShape): PageAnswer {
  const head = z.object({...answerHeadSchema.shape, ...fields});
  const plain: z.ZodType = head.extend(plainRowsSchema.shape);
  const packed = head.extend(packedRowsSchema.shape);
  // Packed columns are ready for JSON, and checking each of their numbers would be slow.
  const aroundPacked: z.ZodType = packed.extend({entries: z.unknown()});
  return {
    schema: z.union([plain, packed]),
    encoder(format) {
      const pack = createPacker();
      return page =>
        JSON.stringify(
          format === 'packed'
            ? aroundPacked.encode({...page, entries: pack(page.entries)})
            : plain.encode({...page, ...plainEntries(page.entries)}),
        );
    },
  };
}
