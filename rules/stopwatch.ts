import type {Stopwatch} from '../models/draft';
import {type Instant, SECOND} from '../models/time';
import {LIMITS} from './validation';

export const isRunning = (stopwatch: Stopwatch | null): boolean =>
  stopwatch?.stoppedAt === null;

/** Whole seconds, and never negative, even if the phone's clock was put back. */
export const elapsedSec = (
  {startedAt, stoppedAt}: Stopwatch,
  now: Instant,
): number => Math.max(0, Math.floor(((stoppedAt ?? now) - startedAt) / SECOND));

/** Longer than any duration that an entry may have. Its start is still worth saving. */
export const isForgotten = (seconds: number): boolean =>
  seconds > LIMITS.durationSec;

/** Null while it runs, and where it measured nothing that an entry can hold. */
export function measuredSec(stopwatch: Stopwatch): number | null {
  const seconds = elapsedSec(stopwatch, stopwatch.startedAt);
  return seconds === 0 || isForgotten(seconds) ? null : seconds;
}

/** Starting again undoes the stop: an eruption does not pause while the stopwatch does. */
export const started = (
  stopwatch: Stopwatch | null,
  now: Instant,
): Stopwatch => ({startedAt: stopwatch?.startedAt ?? now, stoppedAt: null});

export const stopped = (stopwatch: Stopwatch, now: Instant): Stopwatch => ({
  ...stopwatch,
  stoppedAt: stopwatch.stoppedAt ?? now,
});

/** `mm:ss`, or `h:mm:ss` from an hour on. */
export const stopwatchFace = (seconds: number): string =>
  new Date(Math.min(seconds, LIMITS.durationSec) * SECOND)
    .toISOString()
    .slice(11, 19)
    .replace(/^00:|^0/, '');
