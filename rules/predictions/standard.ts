import {quantileSorted} from 'simple-statistics';

import type {Eruption} from '../../models/eruption';
import type {StandardEstimate} from '../../models/forecast';
import {DAY, type Instant, MINUTE, type Span} from '../../models/time';
import {isHeldBetween} from '../eruptions';

export const STANDARD = {
  majors: 10,
  within: 30 * DAY,
  leastIntervals: 3,
  leastHalfWindow: 5 * MINUTE,
};

function latestMajors(eruptions: readonly Eruption[], now: Instant): Instant[] {
  const times: Instant[] = [];
  for (let at = eruptions.length - 1; at >= 0; at--) {
    const {time, type} = eruptions[at];
    if (time < now - STANDARD.within || times.length === STANDARD.majors) {
      break;
    }
    if (type === 'major') {
      times.unshift(time);
    }
  }
  return times;
}

/**
 * The last major eruption plus the median interval between the last 10 majors within 30 days,
 * give or take half their interquartile range or 5 minutes. `eruptions` run oldest first.
 */
export function standardEstimate(
  eruptions: readonly Eruption[],
  held: readonly Span[],
  now: Instant,
): StandardEstimate | null {
  const times = latestMajors(eruptions, now);
  const intervals: number[] = [];
  for (let at = 1; at < times.length; at++) {
    if (isHeldBetween(held, times[at - 1], times[at])) {
      intervals.push(times[at] - times[at - 1]);
    }
  }
  if (intervals.length < STANDARD.leastIntervals) {
    return null;
  }
  intervals.sort((a, b) => a - b);
  const from = times[times.length - 1];
  const centre = from + quantileSorted(intervals, 0.5);
  const range =
    quantileSorted(intervals, 0.75) - quantileSorted(intervals, 0.25);
  const half = Math.max(range / 2, STANDARD.leastHalfWindow);
  return {
    windowStart: centre - half,
    centre,
    windowEnd: centre + half,
    basisCount: intervals.length,
    from,
  };
}
