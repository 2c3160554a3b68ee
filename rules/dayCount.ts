import {DAY, type Instant, type Span} from '../models/time';
import {parkDayOf} from './parkTime';
import {joinSpans, totalLength} from './spans';

const midnightOf = (instant: Instant): number => Date.parse(parkDayOf(instant));

/** How many park days the spans touch. A day that two of them share counts once. */
export function countDaysIn(spans: readonly Span[]): number {
  const wholeDays = spans.map(({from, to}) => ({
    from: midnightOf(from),
    to: midnightOf(to - 1) + DAY,
  }));
  return totalLength(joinSpans(wholeDays)) / DAY;
}
