import type {Forecast, Outcome, TrackRecord} from '../../models/forecast';
import {DAY, FOREVER, type Instant, MINUTE, type Span} from '../../models/time';
import {mergeReports} from '../../rules/eruptions';
import {HISTORY, historySpan} from '../../rules/predictions/forecast';
import {
  parkOutcomes,
  standardOutcomes,
  tallyOf,
} from '../../rules/predictions/outcomes';
import {STANDARD} from '../../rules/predictions/standard';
import {historyOf} from '../../rules/predictions/waits';
import type {Reader} from '../log/reader';
import {readForecast} from './forecasts';

/** The slowest geyser with a standard prediction can be this late and still be the one foretold. */
const LATEST_OUTCOME = 6 * DAY;
/** Other reports of the same eruption, which may bring its duration, come within this time. */
const SETTLES_WITHIN = 2 * MINUTE;
const TRACK_RECORD_CASES = 20;

/** The forecast as it stood just after the eruption at `time`, and before any report from `before` on. */
export const readForecastAfter = (
  reader: Reader,
  geyserId: string,
  time: Instant,
  before: Instant = FOREVER,
): Promise<Forecast> =>
  readForecast(
    reader,
    geyserId,
    {from: historySpan(time).from, to: Math.min(time + SETTLES_WITHIN, before)},
    time,
  );

/** The park's and the standard predictions for a day, with what happened, in time order. */
export async function readOutcomes(
  reader: Reader,
  day: Span,
  now: Instant,
): Promise<Outcome[]> {
  const before = {from: day.from - STANDARD.within, to: day.from};
  const onward = {
    from: day.from,
    to: Math.min(day.to + LATEST_OUTCOME, historySpan(now).to),
  };
  const park = await reader.parkPredictions(day);
  const geyserIds = new Set([
    ...park.map(({geyserId}) => geyserId),
    ...(await reader.reportedGeyserIds({from: before.from, to: day.to})),
  ]);
  const outcomes: Outcome[] = [];
  for (const geyserId of geyserIds) {
    const held = await reader.heldSpans(geyserId);
    const eruptions = mergeReports([
      ...(await reader.reports({
        geyserId,
        span: before,
        limit: HISTORY.reports,
      })),
      ...(await reader.reports({geyserId, span: onward})),
    ]);
    outcomes.push(...standardOutcomes(geyserId, eruptions, held, day));
    const own = park.filter(prediction => prediction.geyserId === geyserId);
    if (own.length > 0) {
      const dayEnd = Math.min(day.to, now);
      const forecast = await readForecastAfter(reader, geyserId, dayEnd);
      outcomes.push(...parkOutcomes(own, eruptions, forecast));
    }
  }
  return outcomes
    .filter(({eruptedAt, windowEnd}) => eruptedAt !== null || windowEnd < now)
    .sort((a, b) => a.centre - b.centre);
}

/** How both methods did on the latest single intervals, each predicted from what was known before it. */
export async function readTrackRecord(
  reader: Reader,
  geyserId: string,
  now: Instant,
): Promise<TrackRecord> {
  const reports = await reader.reports({
    geyserId,
    span: historySpan(now),
    limit: HISTORY.reports,
  });
  const history = historyOf(
    mergeReports(reports.filter(({status}) => status !== 'flagged')),
    await reader.heldSpans(geyserId),
  );
  const standard = [];
  const adjusted = [];
  const waits = history?.waits.slice(-TRACK_RECORD_CASES) ?? [];
  for (const {after, until} of waits) {
    const eruptedAt = until.time;
    const then = await readForecastAfter(
      reader,
      geyserId,
      after.time,
      eruptedAt,
    );
    // The standard rule says nothing of minors.
    if (then.standard && !then.isStandardOvertaken && until.type === 'major') {
      standard.push({...then.standard, eruptedAt});
    }
    if (then.adjusted) {
      adjusted.push({...then.adjusted, eruptedAt});
    }
  }
  return {standard: tallyOf(standard), adjusted: tallyOf(adjusted)};
}
