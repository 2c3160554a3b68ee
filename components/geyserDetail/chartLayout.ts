import {scaleLinear} from 'd3-scale';
import {area, curveMonotoneX, line} from 'd3-shape';

import {
  DAY,
  HOUR,
  MINUTE,
  type ParkDay,
  SECOND,
  type Span,
} from '../../models/time';
import type {Series, SeriesPoint} from '../../rules/eruptionSeries';
import {addDays, parkDayOf, startOfDay} from '../../rules/parkTime';
import {ascending, clamp, valueAt} from '../../rules/predictions/order';

export const CHART = {height: 184, top: 10, bottom: 160, left: 48, right: 8};
/** With more points than this, a line through each would be a scribble, so it follows their running median. */
const MOST_JOINED = 40;
const DAY_TICKS = 4;
const UNITS = [
  ['days', DAY, 4 * DAY],
  ['hours', HOUR, 5 * HOUR],
  ['minutes', MINUTE, 2 * MINUTE],
  ['seconds', SECOND, 0],
] as const;

export interface Spot {
  point: SeriesPoint;
  x: number;
  y: number;
  /** Off the scale, and so pinned to the top or the bottom. */
  beyond: 'above' | 'below' | null;
}
type Place = Pick<Spot, 'x' | 'y'>;

export interface ChartLayout {
  spots: Spot[];
  line: string;
  area: string;
  isSmoothed: boolean;
  unit: (typeof UNITS)[number][0];
  valueTicks: {y: number; value: number}[];
  dayTicks: {x: number; day: ParkDay}[];
  missing: {x: number; width: number}[];
}

/** The scale fits the ordinary values, so that a night without observers cannot flatten the rest. */
function valueScale({points, figures}: Series) {
  const values = ascending(points.map(({value}) => value ?? 0));
  const {least, most} = figures ?? {least: values[0], most: valueAt(values, 1)};
  const pad = Math.max(0.08 * (most - least), 0.03 * most, SECOND);
  const [unit, size] = UNITS.find(([, , from]) => most >= from) ?? UNITS[3];
  const scale = scaleLinear(
    [Math.max(0, least - pad) / size, (most + pad) / size],
    [CHART.bottom, CHART.top],
  );
  return {unit, size, scale};
}

function runningMedian(spots: readonly Spot[]): Place[] {
  const step = Math.ceil(spots.length / MOST_JOINED);
  const reach = Math.max(2, step);
  return spots.flatMap(({x}, index) => {
    if (index % step !== 0 && index !== spots.length - 1) {
      return [];
    }
    const near = spots.slice(Math.max(0, index - reach), index + reach + 1);
    return {x, y: valueAt(ascending(near.map(({y}) => y)), 0.5)};
  });
}

/** The line breaks wherever the phone lacks the time between two points. */
function heldRuns(spots: readonly Spot[], missing: readonly Span[]): Spot[][] {
  const runs = [...missing, null].map((): Spot[] => []);
  for (const spot of spots) {
    runs[missing.filter(({from}) => from <= spot.point.time).length].push(spot);
  }
  return runs;
}

function dayTicksOf({from, to}: Span): ParkDay[] {
  const days = Math.ceil((to - from) / DAY);
  const step = Math.ceil(days / DAY_TICKS);
  return Array.from({length: Math.ceil(days / step)}, (_, index) =>
    addDays(parkDayOf(from), index * step),
  );
}

/** Where everything on a chart goes. The series must have a point. */
export function layOutChart(
  series: Series,
  {span, missing}: {span: Span; missing: readonly Span[]},
  width: number,
): ChartLayout {
  const xOf = scaleLinear(
    [span.from, span.to],
    [CHART.left, width - CHART.right],
  );
  const {unit, size, scale} = valueScale(series);
  const spots = series.points.map((point): Spot => {
    const free =
      point.value === null ? CHART.bottom : scale(point.value / size);
    const y = clamp(free, CHART.top, CHART.bottom);
    const beyond = free < y ? 'above' : free > y ? 'below' : null;
    return {point, x: xOf(point.time), y, beyond};
  });

  const ordinary = spots.filter(spot => !spot.beyond && !spot.point.isHollow);
  const isSmoothed = ordinary.length > MOST_JOINED;
  const runs = heldRuns(ordinary, missing).map((run): Place[] =>
    isSmoothed ? runningMedian(run) : run,
  );
  const xAt = ({x}: Place) => x;
  const yAt = ({y}: Place) => y;
  const drawLine = line(xAt, yAt).curve(curveMonotoneX);
  const drawArea = area(xAt, () => CHART.bottom, yAt).curve(curveMonotoneX);
  return {
    spots,
    line: runs.map(run => drawLine(run) ?? '').join(''),
    area: runs.map(run => drawArea(run) ?? '').join(''),
    isSmoothed,
    unit,
    valueTicks: scale.ticks(4).map(value => ({y: scale(value), value})),
    dayTicks: dayTicksOf(span).map(day => ({x: xOf(startOfDay(day)), day})),
    missing: missing.map(({from, to}) => ({
      x: xOf(from),
      width: xOf(to) - xOf(from),
    })),
  };
}

/** The place in `spots` of the one nearest to `x`. */
export const nearestSpot = (spots: readonly Spot[], x: number): number =>
  spots.reduce(
    (best, spot, index) =>
      Math.abs(spot.x - x) <= Math.abs(spots[best].x - x) ? index : best,
    0,
  );
