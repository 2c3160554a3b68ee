import type {ApiError, Problem, ProblemCode} from '../models/problem';
import {problems} from '../translation/resources/en/problems';

/** A request that the server turns down, in words for whoever sent it. */
export class Refused extends Error {
  readonly status: number;
  readonly error: ApiError;
  readonly retryAfterSec?: number;

  constructor(status: number, error: ApiError, retryAfterSec?: number) {
    super(error.message);
    this.status = status;
    this.error = error;
    this.retryAfterSec = retryAfterSec;
  }
}

export const refusal = (
  status: number,
  code: ProblemCode,
  field?: string,
): Refused =>
  new Refused(status, {code, message: problems[code], ...(field && {field})});

export const tooManyAttempts = (retryAfterSec: number): Refused =>
  new Refused(429, refusal(429, 'too_many_attempts').error, retryAfterSec);

/** Input of the wrong shape, which the app itself never sends. */
export const malformed = (field: string, reason: string): Refused =>
  new Refused(422, {
    code: 'malformed',
    message: `${field ? `The field "${field}"` : 'The request'} is not valid. ${reason}.`,
    ...(field && {field}),
  });

export function refuseIfBroken([problem]: Problem[]): void {
  if (problem) {
    throw refusal(422, problem.code, problem.field);
  }
}
