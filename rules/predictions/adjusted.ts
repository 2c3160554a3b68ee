import type {AdjustedEstimate, AdjustmentReason} from '../../models/forecast';
import {type Instant, MINUTE, SECOND, wholeSecond} from '../../models/time';
import {hasSeenStart} from '../eruptions';
import {ascending, valueAt} from './order';
import type {Effects, WaitForecast} from './waitModel';
import type {History} from './waits';
import {marginsAfter, marginsAround} from './window';

/** A cause that changes the wait by less than this share is not worth naming. */
const NOTABLE_EFFECT = 0.03;
const WAITS_FOR_CYCLE = 40;
const MOST_MISSED = 3;
/** Reports are often cut to the minute. */
const LEAST_HALF_WINDOW = MINUTE;

function reasonFor({last}: History, effects: Effects): AdjustmentReason {
  if (!hasSeenStart(last)) {
    return 'start_unseen';
  }
  if (last.type === 'minor') {
    return 'after_minor';
  }
  return effects.reduce(
    (largest, effect) =>
      Math.abs(effect[1]) > Math.abs(largest[1]) ? effect : largest,
    ['usual', NOTABLE_EFFECT],
  )[0];
}

function cycleOf({waits}: History): AdjustedEstimate['cycle'] {
  const lengths = waits.slice(-WAITS_FOR_CYCLE).map(wait => wait.length);
  const wait = valueAt(ascending(lengths), 0.5);
  const {early, late} = marginsAround(wait, lengths);
  return {wait, early: wait * (1 - early), late: wait * (late - 1)};
}

/** The estimate as it stands just after the last eruption. */
export function adjustedEstimate(
  history: History,
  {wait, effects, trials}: WaitForecast,
): AdjustedEstimate {
  const {last, durations} = history;
  const margins = marginsAfter(last, trials);
  const doubt = last.uncertaintyMin * MINUTE;
  // An eruption that was found under way may have begun a whole duration earlier.
  const unseen = hasSeenStart(last) ? 0 : (durations?.long ?? 0) * SECOND;
  const side = (margin: number, extra: number): number =>
    Math.max(LEAST_HALF_WINDOW, Math.hypot(wait * (margin - 1), extra));
  const centre = last.time + wait;
  const start = centre - side(margins.early, doubt + unseen);
  return {
    windowStart: wholeSecond(Math.max(last.time, start)),
    centre: wholeSecond(centre + SECOND / 2),
    windowEnd: wholeSecond(centre + side(margins.late, doubt)),
    basisCount: history.waits.length,
    reason: reasonFor(history, effects),
    missed: 0,
    from: last.time,
    cycle: cycleOf(history),
  };
}

/**
 * The estimate at `now`: once its window has passed, one usual wait later and wider, as if an eruption
 * was missed. Null when the window would be as wide as the wait itself, and so says nothing.
 */
export function rollOn(
  estimate: AdjustedEstimate,
  now: Instant,
): AdjustedEstimate | null {
  if (now <= estimate.windowEnd) {
    return estimate;
  }
  const {cycle} = estimate;
  for (let missed = 1; missed <= MOST_MISSED; missed++) {
    const widen = (own: number, added: number): number =>
      wholeSecond(Math.hypot(own, added * Math.sqrt(missed)));
    const early = widen(estimate.centre - estimate.windowStart, cycle.early);
    const late = widen(estimate.windowEnd - estimate.centre, cycle.late);
    const centre = estimate.centre + missed * cycle.wait;
    if (early + late > cycle.wait) {
      break;
    }
    if (now <= centre + late) {
      return {
        ...estimate,
        windowStart: centre - early,
        centre,
        windowEnd: centre + late,
        reason: 'missed',
        missed,
      };
    }
  }
  return null;
}
