import {useRef, useState} from 'react';

import {flashError} from './flash';
import {type AnyProblem, problemsOf, problemWords} from './problemWords';

export interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is under way, and never throws. */
  run(...args: Args): Promise<void>;
  busy: boolean;
  /** The words to show beside a field. */
  errorFor(field: string): string | undefined;
  /** The words for problems that belong to none of the form's fields. */
  error: string | undefined;
  setProblems(problems: AnyProblem[]): void;
  /** Drops one field's problems, or all of them. */
  clear(field?: string): void;
}

const isAbout = (problem: AnyProblem, field: string): boolean =>
  problem.field === field || !!problem.field?.startsWith(`${field}.`);

/**
 * Runs what a button does, once at a time, and turns a refusal into words.
 * A form names its `fields`. Without them, a refusal is shown as a flash message.
 */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  fields?: readonly string[],
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problems, setProblems] = useState<AnyProblem[]>([]);

  async function run(...args: Args): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setProblems([]);
    try {
      await perform(...args);
    } catch (error) {
      const found = problemsOf(error);
      setProblems(found);
      if (!fields) {
        flashError(found.map(problemWords).join(' '));
      }
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  const wordsFor = (matches: (problem: AnyProblem) => boolean) =>
    problems.filter(matches).map(problemWords).join(' ') || undefined;

  return {
    run,
    busy,
    errorFor: field => wordsFor(problem => problem.field === field),
    error: wordsFor(problem => !fields?.some(field => isAbout(problem, field))),
    setProblems,
    clear: field =>
      setProblems(shown =>
        field ? shown.filter(problem => !isAbout(problem, field)) : [],
      ),
  };
}
