import {useMemo, useRef, useState} from 'react';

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

const NONE: AnyProblem[] = [];

const wordsOf = (problems: AnyProblem[]): string | undefined =>
  problems.map(problemWords).join(' ') || undefined;

const isAbout = (problem: AnyProblem, field: string): boolean =>
  problem.field === field || !!problem.field?.startsWith(`${field}.`);

/**
 * Runs what a button does, once at a time, and turns a refusal into words.
 * A form names its `fields`. Without them, a refusal is shown as a flash message.
 * `busyAfterMs` holds `busy` back, for work that is mostly over before a spinner could show.
 */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  fields?: readonly string[],
  busyAfterMs = 0,
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problems, setProblems] = useState(NONE);

  async function run(...args: Args): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(busyAfterMs === 0);
    const spinner = setTimeout(() => setBusy(true), busyAfterMs);
    setProblems(NONE);
    try {
      await perform(...args);
    } catch (error) {
      const found = problemsOf(error);
      setProblems(found);
      if (!fields) {
        flashError(wordsOf(found) ?? '');
      }
    } finally {
      running.current = false;
      clearTimeout(spinner);
      setBusy(false);
    }
  }

  // These stay the same while only `busy` changes, so that a form's fields need not render again.
  const forFields = useMemo(
    () => ({
      errorFor: (field: string) =>
        wordsOf(problems.filter(problem => problem.field === field)),
      clear: (field?: string) =>
        setProblems(shown => {
          const left = shown.filter(
            problem => field && !isAbout(problem, field),
          );
          return left.length > 0 ? left : NONE;
        }),
    }),
    [problems],
  );
  const others = problems.filter(
    problem => !fields?.some(field => isAbout(problem, field)),
  );
  return {run, busy, error: wordsOf(others), setProblems, ...forFields};
}
