import type {ApiError, Problem} from '../models/problem';
import {problems as words} from '../translation/resources/en/problems';

export const describeProblem = (problem: Problem): ApiError => ({
  ...problem,
  message: words[problem.code],
});

/** An action that did not happen, with reasons that the user can act on. */
export class Refusal extends Error {
  readonly problems: ApiError[];

  constructor(problems: ApiError[], options?: ErrorOptions) {
    super(problems[0].message, options);
    this.problems = problems;
  }
}

export const refusalOf = (problem: Problem, cause?: unknown): Refusal =>
  new Refusal([describeProblem(problem)], {cause});

export function refuseIfAny(problems: Problem[]): void {
  if (problems.length > 0) {
    throw new Refusal(problems.map(describeProblem));
  }
}
