import {z} from 'zod';

import type {problems} from '../translation/resources/en/problems';

export type ProblemCode = keyof typeof problems;

/** A broken rule. Its words are `problems.<code>` in `translation/`, for phone and server alike. */
export interface Problem {
  code: ProblemCode;
  /** The field that it belongs beside, such as `durationSec` or `attachments.2`. */
  field?: string;
}

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type ApiError = z.output<typeof apiErrorSchema>;

export const errorAnswerSchema = z.object({error: apiErrorSchema});
