import {t} from 'i18next';

import type {ApiError, Problem, ProblemCode} from '../../models/problem';
import {Refusal} from '../../services/refusal';
import {problems} from '../../translation/resources/en/problems';

export type AnyProblem = Problem | ApiError;

const isKnown = (code: string): code is ProblemCode => code in problems;

/** Our own words for a known code, and otherwise the server's. */
export function problemWords(problem: AnyProblem): string {
  if (isKnown(problem.code)) {
    return t(`problems.${problem.code}`);
  }
  return 'message' in problem ? problem.message : t('common.unexpected');
}

export function problemsOf(error: unknown): AnyProblem[] {
  if (error instanceof Refusal) {
    return error.problems;
  }
  console.error(error);
  return [{code: 'unexpected', message: t('common.unexpected')}];
}
