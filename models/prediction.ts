import {z} from 'zod';

import {geyserIdSchema} from './ids';
import {instantSchema} from './time';

export const estimateSchema = z.object({
  windowStart: instantSchema,
  centre: instantSchema,
  windowEnd: instantSchema,
  basisCount: z.int(),
});
export type Estimate = z.output<typeof estimateSchema>;

export const predictionSchema = estimateSchema.extend({
  geyserId: geyserIdSchema,
  source: z.enum(['nps', 'app']),
  computedAt: instantSchema,
});
export type Prediction = z.output<typeof predictionSchema>;
