import type {Entry} from '../models/entry';
import type {Report} from '../models/report';
import type {Span} from '../models/time';
import {isHeldBetween, mergeReports} from './eruptions';

/**
 * Milliseconds from the eruption before an entry. Another observer's report of the same eruption is not
 * the one before. Null when there is none, or when the phone does not hold the time between.
 */
export function timeSincePrevious(
  entry: Pick<Entry, 'id' | 'time'>,
  reports: readonly Report[],
  held: readonly Span[],
): number | null {
  const eruptions = mergeReports(reports);
  const {time} =
    eruptions.find(({reportIds}) => reportIds.includes(entry.id)) ?? entry;
  const previous = eruptions.filter(eruption => eruption.time < time).at(-1);
  return previous && isHeldBetween(held, previous.time, time)
    ? time - previous.time
    : null;
}
