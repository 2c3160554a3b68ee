import type {SpacedEruption} from '../../models/eruption';
import {FOREVER, type Instant, type Span} from '../../models/time';
import {mergeReports, withIntervals} from '../../rules/eruptions';
import {
  durationSeries,
  intervalSeries,
  type Series,
} from '../../rules/eruptionSeries';
import {startOfDaysAgo} from '../../rules/parkTime';
import {HISTORY, historySpan} from '../../rules/predictions/forecast';
import {contains, type Coverage, gapsIn} from '../../rules/spans';
import type {Reader} from '../log/reader';

/** Enough to find the eruption before a range's first. */
const REPORTS_BEFORE_RANGE = 20;

export interface RangeHistory {
  span: Span;
  coverage: Coverage;
  /** The parts of `span` that the phone does not hold. */
  missing: Span[];
  eruptionCount: number;
  intervals: Series;
  durations: Series;
}

/** The latest stored eruptions however old, newest first. */
export async function readLatestEruptions(
  reader: Reader,
  {geyserId, count, now}: {geyserId: string; count: number; now: Instant},
): Promise<SpacedEruption[]> {
  const span = {from: -FOREVER, to: historySpan(now).to};
  const reports = await reader.reports({
    geyserId,
    span,
    limit: HISTORY.reports,
  });
  const held = await reader.heldSpans(geyserId);
  return withIntervals(mergeReports(reports), held).slice(-count).reverse();
}

/** A geyser's last `days` park days, today included. */
export async function readRange(
  reader: Reader,
  {geyserId, days, now}: {geyserId: string; days: number; now: Instant},
): Promise<RangeHistory> {
  const from = startOfDaysAgo(now, days - 1);
  const span = {from, to: historySpan(now).to};
  const held = await reader.heldSpans(geyserId);
  const eruptions = mergeReports([
    ...(await reader.reports({
      geyserId,
      span: {from: -FOREVER, to: from},
      limit: REPORTS_BEFORE_RANGE,
    })),
    ...(await reader.reports({geyserId, span})),
  ]);
  return {
    span,
    coverage: await reader.coverage(span, geyserId),
    missing: gapsIn(span, held),
    eruptionCount: eruptions.filter(({time}) => contains(span, time)).length,
    intervals: intervalSeries(eruptions, held, span),
    durations: durationSeries(eruptions, span),
  };
}
