import {z} from 'zod';

import {geyserIdSchema} from './ids';
import {instantSchema} from './time';

export const geyserSchema = z.object({
  id: geyserIdSchema,
  name: z.string(),
  area: z.string(),
  lat: z.number(),
  lon: z.number(),
  hasNpsPrediction: z.boolean(),
  isActive: z.boolean(),
  updatedAt: instantSchema,
});
export type Geyser = z.output<typeof geyserSchema>;

export interface Position {
  lat: number;
  lon: number;
}
