import type {Eruption} from '../../models/eruption';
import type {Forecast} from '../../models/forecast';
import type {Report} from '../../models/report';
import {DAY, type Instant, MINUTE, type Span} from '../../models/time';
import {mergeReports} from '../eruptions';
import {LIMITS} from '../validation';
import {adjustedEstimate} from './adjusted';
import {STANDARD, standardEstimate} from './standard';
import {forecastWait, type Trial} from './waitModel';
import {historyOf, repeatLimit} from './waits';

/** The adjusted estimate reads no further back than this. More history costs time and gains nothing. */
export const HISTORY = {within: 90 * DAY, reports: 300};

/** The standard rule is clearly worse when, over the latest cases, its mean error is larger by both of these. */
const CLEARLY_WORSE = {cases: 20, leastCases: 8, times: 1.25, by: 2 * MINUTE};

/** The times of the reports that a forecast made at `now` may use. Clocks differ, so it runs a little ahead. */
export const historySpan = (now: Instant): Span => ({
  from: now - HISTORY.within,
  to: now + LIMITS.future + 1,
});

/** Whether reports older than the latest `HISTORY.reports` could still change the standard prediction. */
export const wantsOlderReports = (
  latest: readonly Report[],
  {standard, computedAt}: Pick<Forecast, 'standard' | 'computedAt'>,
): boolean =>
  latest.length === HISTORY.reports &&
  latest[0].time >= computedAt - STANDARD.within &&
  standard?.basisCount !== STANDARD.majors - 1;

function isClearlyWorse(
  trials: readonly Trial[],
  eruptions: readonly Eruption[],
  held: readonly Span[],
): boolean {
  let cases = 0;
  let standardError = 0;
  let adjustedError = 0;
  const earlier = [...eruptions];
  for (const {wait, error} of trials.slice(-CLEARLY_WORSE.cases).reverse()) {
    while (earlier[earlier.length - 1]?.time >= wait.until.time) {
      earlier.pop();
    }
    const standard = standardEstimate(earlier, held, wait.after.time);
    if (standard && wait.after.type === 'major') {
      cases++;
      standardError += Math.abs(standard.centre - wait.until.time);
      adjustedError += Math.abs(wait.length * (Math.exp(-error) - 1));
    }
  }
  return (
    cases >= CLEARLY_WORSE.leastCases &&
    standardError > CLEARLY_WORSE.times * adjustedError &&
    standardError - adjustedError > CLEARLY_WORSE.by * cases
  );
}

/**
 * Both estimates for one geyser. `reports` are those known at `now` within `historySpan`, oldest first,
 * and `held` is the time for which they are complete.
 */
export function forecastFrom(
  reports: readonly Report[],
  held: readonly Span[],
  now: Instant,
): Forecast {
  const latest = reports.slice(-HISTORY.reports);
  const eruptions = mergeReports(latest);
  let standard = standardEstimate(eruptions, held, now);
  if (wantsOlderReports(latest, {standard, computedAt: now})) {
    standard = standardEstimate(mergeReports(reports), held, now);
  }

  const unflagged = latest.filter(report => report.status !== 'flagged');
  const history =
    standard &&
    historyOf(
      unflagged.length < latest.length ? mergeReports(unflagged) : eruptions,
      held,
    );
  const isEnough = history && history.waits.length >= STANDARD.leastIntervals;
  const coming = isEnough ? forecastWait(history) : null;

  const lastEruption = eruptions[eruptions.length - 1] ?? null;
  return {
    computedAt: now,
    lastEruption,
    standard,
    adjusted: history && coming && adjustedEstimate(history, coming),
    isStandardOvertaken:
      standard !== null &&
      lastEruption.time - standard.from >
        repeatLimit(standard.centre - standard.from),
    isStandardClearlyWorse:
      coming !== null && isClearlyWorse(coming.trials, eruptions, held),
  };
}
