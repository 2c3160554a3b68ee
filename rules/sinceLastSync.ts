import {type Instant, SECOND, type Span} from '../models/time';
import {addDays, parkDayOf, spanOfDay} from './parkTime';
import {type Coverage, coverageOf} from './spans';

// The span that sync keeps up to date stays open, so that what the user logs offline counts.
// These say what that is worth for days that began after the last sync.

export const coverageAsOf = (
  wanted: Span,
  held: readonly Span[],
  lastSync: Instant,
): Coverage => (wanted.from > lastSync ? 'none' : coverageOf(wanted, held));

/** Breaks the open span at the end of each such day that is over, so that no interval spans one. */
export function brokenAtUnsyncedDays(
  held: readonly Span[],
  lastSync: Instant,
  now: Instant,
): Span[] {
  const spans = [...held];
  const today = parkDayOf(now);
  for (
    let day = addDays(parkDayOf(lastSync), 1);
    day < today;
    day = addDays(day, 1)
  ) {
    const open = spans[spans.length - 1];
    const end = spanOfDay(day).to;
    if (!open || open.to <= end) {
      break;
    }
    if (open.from < end) {
      spans.splice(
        -1,
        1,
        {from: open.from, to: end - SECOND},
        {from: end, to: open.to},
      );
    }
  }
  return spans;
}
