import {median} from 'simple-statistics';

import type {Eruption} from '../models/eruption';
import {type Instant, SECOND, type Span} from '../models/time';
import {hasSeenStart, withIntervals} from './eruptions';
import {ascending, valueAt} from './predictions/order';
import {historyOf} from './predictions/waits';
import {contains} from './spans';

/** A duration this many times the upper quartile would flatten the chart. */
const OUTSIZED_DURATION = 4;
/** Fewer like intervals than this, outnumbered by the rest, do not show what is ordinary. */
const FEWEST_ORDINARY = 3;

export interface SeriesPoint {
  time: Instant;
  /** In milliseconds. Null for a hollow point with no eruption held before it. */
  value: number | null;
  /** Its start was not seen, so its value is only rough and counts in no figure. */
  isHollow: boolean;
}

/** Figures of the ordinary values alone. They also set the chart's scale. */
export interface SeriesFigures {
  median: number;
  least: number;
  most: number;
}

export interface Series {
  points: SeriesPoint[];
  figures: SeriesFigures | null;
}

function figuresOf(values: readonly number[]): SeriesFigures | null {
  const sorted = ascending(values);
  return values.length > 0
    ? {median: median([...values]), least: sorted[0], most: valueAt(sorted, 1)}
    : null;
}

/** Each eruption in `span` at the interval that led up to it. Gaps that hide a missed eruption count in no figure. */
export function intervalSeries(
  eruptions: readonly Eruption[],
  held: readonly Span[],
  span: Span,
): Series {
  const points = withIntervals(eruptions, held)
    .filter(({time}) => contains(span, time))
    .filter(eruption => eruption.interval !== null || !hasSeenStart(eruption))
    .map(eruption => ({
      time: eruption.time,
      value: eruption.sincePrevious,
      isHollow: !hasSeenStart(eruption),
    }));
  const waits = (historyOf(eruptions, held)?.waits ?? []).filter(({until}) =>
    contains(span, until.time),
  );
  const all = points.flatMap(({value, isHollow}) =>
    isHollow || value === null ? [] : value,
  );
  const isUnclear = waits.length < Math.min(FEWEST_ORDINARY, all.length / 2);
  return {
    points,
    figures: figuresOf(isUnclear ? all : waits.map(wait => wait.length)),
  };
}

export function durationSeries(
  eruptions: readonly Eruption[],
  span: Span,
): Series {
  const points = eruptions.flatMap(({time, type, durationSec}) =>
    durationSec !== null && contains(span, time)
      ? {time, value: durationSec * SECOND, isHollow: !hasSeenStart({type})}
      : [],
  );
  const whole = points.filter(point => !point.isHollow).map(({value}) => value);
  const limit = OUTSIZED_DURATION * valueAt(ascending(whole), 0.75);
  return {points, figures: figuresOf(whole.filter(value => value <= limit))};
}
