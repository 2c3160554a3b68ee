import type {Eruption} from '../../models/eruption';
import {MINUTE, type Span} from '../../models/time';
import {hasSeenStart, isHeldBetween} from '../eruptions';
import {ascending, clamp, valueAt} from './order';

/** A gap this far from the usual one hides a missed eruption, or ends at a mistaken report. */
const PLAUSIBLE = {least: 0.5, most: 1.55};
/** Just under the gap that one missed eruption leaves. */
const DOUBLED = 1.9;
/** A late report of the same eruption comes within this time, and within this share of an interval. */
const REPEAT = {within: 20 * MINUTE, share: 0.2};
/** The usual gap is judged among this many neighbours, afresh at every `stride`. */
const NEIGHBOURS = {count: 40, stride: 20};
const GAPS_TO_JUDGE_A_KIND = 5;
/** Durations are of two kinds when the long ones last this many times the short ones. */
const DISTINCT_DURATIONS = 1.5;

/** A report this soon after an eruption is of that same eruption. */
export const repeatLimit = (interval: number): number =>
  Math.min(REPEAT.within, REPEAT.share * interval);

/** The time from one eruption to the very next. */
export interface Wait {
  after: Eruption;
  until: Eruption;
  length: number;
}

/** A geyser's short and long durations, in seconds. The extremes, such as a forgotten stopwatch, are left out. */
export interface DurationRange {
  short: number;
  long: number;
}

export interface History {
  /** Oldest first. */
  waits: Wait[];
  last: Eruption;
  durations: DurationRange | null;
}

/** Only an eruption that was seen from its start has a whole duration. */
export const wholeDuration = (eruption: Eruption): number | null =>
  hasSeenStart(eruption) ? eruption.durationSec : null;

function durationRange(eruptions: readonly Eruption[]): DurationRange | null {
  const sorted = ascending(
    eruptions.map(wholeDuration).filter(seconds => seconds !== null),
  );
  const short = valueAt(sorted, 0.03);
  const long = valueAt(sorted, 0.97);
  return short < long ? {short, long} : null;
}

/** The median of the gaps that are too short to be two intervals. Missed eruptions cannot drag it up. */
function usualGap(gaps: readonly number[]): number {
  const sorted = ascending(gaps);
  const longest = DOUBLED * valueAt(sorted, 0.25);
  let count = sorted.length;
  while (sorted[count - 1] > longest) {
    count--;
  }
  return sorted[(count - 1) >> 1];
}

/** For each gap, the usual one around it, since a geyser's pace drifts. */
function usualGaps(gaps: readonly number[]): number[] {
  const {count, stride} = NEIGHBOURS;
  const usual = new Array<number>(gaps.length).fill(0);
  for (let end = gaps.length; end > 0; end -= stride) {
    const start = Math.max(0, end - stride);
    const lastFirst = Math.max(0, gaps.length - count);
    const first = clamp((start + end - count) >> 1, 0, lastFirst);
    usual.fill(usualGap(gaps.slice(first, first + count)), start, end);
  }
  return usual;
}

const gapsBetween = (eruptions: readonly Eruption[]): number[] =>
  eruptions.slice(1).map(({time}, index) => time - eruptions[index].time);

/** Folds in reports that were too far apart to merge, yet far too close to be another eruption. */
function withoutRepeats(eruptions: readonly Eruption[]): Eruption[] {
  const gaps = gapsBetween(eruptions.slice(-2 * NEIGHBOURS.count)).filter(
    gap => gap > 0,
  );
  const ordinary = gaps.filter((gap, index) => {
    const beside = Math.min(
      gaps[index - 1] ?? Infinity,
      gaps[index + 1] ?? Infinity,
    );
    return gap > repeatLimit(beside);
  });
  const limit = ordinary.length > 0 ? repeatLimit(usualGap(ordinary)) : 0;
  const kept: Eruption[] = [];
  for (const eruption of eruptions) {
    const previous = kept[kept.length - 1];
    if (!previous || eruption.time - previous.time > limit) {
      kept.push(eruption);
      continue;
    }
    const isBetter =
      hasSeenStart(eruption) &&
      (!hasSeenStart(previous) ||
        eruption.uncertaintyMin < previous.uncertaintyMin);
    const [best, other] = isBetter
      ? [eruption, previous]
      : [previous, eruption];
    kept[kept.length - 1] = {
      ...best,
      durationSec: best.durationSec ?? wholeDuration(other),
    };
  }
  return kept;
}

const KINDS = ['minor', 'short', 'long', 'plain'] as const;

function kindOf(
  eruption: Eruption,
  range: DurationRange | null,
): (typeof KINDS)[number] {
  const seconds = wholeDuration(eruption);
  if (eruption.type === 'minor') {
    return 'minor';
  }
  if (!seconds || !range || range.long < DISTINCT_DURATIONS * range.short) {
    return 'plain';
  }
  return seconds ** 2 < range.short * range.long ? 'short' : 'long';
}

/** Each gap is judged among those after the same kind of eruption: a long wait after a long eruption is no missed one. */
function plausible(gaps: Wait[], range: DurationRange | null): Wait[] {
  const usual = usualGaps(gaps.map(gap => gap.length));
  const kinds = gaps.map(gap => kindOf(gap.after, range));
  for (const kind of KINDS) {
    const alike = gaps.filter((_, index) => kinds[index] === kind);
    if (alike.length >= GAPS_TO_JUDGE_A_KIND && alike.length < gaps.length) {
      const usualAlike = usualGaps(alike.map(gap => gap.length));
      let next = 0;
      kinds.forEach((other, index) => {
        if (other === kind) {
          usual[index] = usualAlike[next++];
        }
      });
    }
  }
  return gaps.filter(
    ({length}, index) =>
      length <= PLAUSIBLE.most * usual[index] &&
      (length >= PLAUSIBLE.least * usual[index] || kinds[index] === 'minor'),
  );
}

/** What the adjusted estimate learns from: the gaps that look like exactly one interval. */
export function historyOf(
  reported: readonly Eruption[],
  held: readonly Span[],
): History | null {
  const eruptions = withoutRepeats(reported);
  if (eruptions.length === 0) {
    return null;
  }
  const gaps: Wait[] = [];
  for (let at = 1; at < eruptions.length; at++) {
    const after = eruptions[at - 1];
    const until = eruptions[at];
    if (
      hasSeenStart(after) &&
      hasSeenStart(until) &&
      isHeldBetween(held, after.time, until.time)
    ) {
      gaps.push({after, until, length: until.time - after.time});
    }
  }
  const durations = durationRange(eruptions);
  return {
    waits: plausible(gaps, durations),
    last: eruptions[eruptions.length - 1],
    durations,
  };
}
