import {z} from 'zod';

import type {ApiError} from '../../models/problem';
import type {Refused} from '../refusal';

/** What a write's own route answers. `answer` is ready for JSON. */
export interface WriteResult {
  status: number;
  answer: {error?: ApiError; [field: string]: unknown};
}

export const DONE: WriteResult = {status: 200, answer: {ok: true}};

export const resultOf = <Schema extends z.ZodObject>(
  status: number,
  schema: Schema,
  value: z.output<Schema>,
): WriteResult => ({status, answer: z.encode(schema, value)});

export const resultOfRefusal = ({status, error}: Refused): WriteResult => ({
  status,
  answer: {error},
});
