import type {Eruption} from '../../models/eruption';
import type {Forecast, Outcome, Tally} from '../../models/forecast';
import type {Estimate, Prediction} from '../../models/prediction';
import type {Instant, Span} from '../../models/time';
import {contains} from '../spans';
import {FORETOLD_WITHIN, foretoldSpan, withoutRevised} from './park';
import {standardEstimate} from './standard';
import {repeatLimit} from './waits';

/** How far outside the window an eruption came: negative when early, and 0 when inside. */
export const missOf = (estimate: Estimate, eruptedAt: Instant): number =>
  Math.min(0, eruptedAt - estimate.windowStart) +
  Math.max(0, eruptedAt - estimate.windowEnd);

export function parkOutcomes(
  predictions: readonly Prediction[],
  eruptions: readonly Eruption[],
  forecast: Pick<Forecast, 'adjusted'>,
): Outcome[] {
  return withoutRevised(predictions).map(prediction => {
    const span = foretoldSpan(prediction, forecast);
    const foretold = eruptions.find(({time}) => contains(span, time));
    return {...prediction, eruptedAt: foretold?.time ?? null};
  });
}

/** Each standard prediction whose centre fell on `day`, made afresh from the eruptions before it. */
export function standardOutcomes(
  geyserId: string,
  eruptions: readonly Eruption[],
  held: readonly Span[],
  day: Span,
): Outcome[] {
  const outcomes: Outcome[] = [];
  const earlier: Eruption[] = [];
  const full = eruptions.filter(({type}) => type !== 'minor');
  for (const eruption of full.filter(({time}) => time < day.to)) {
    const index = earlier.push(eruption);
    const estimate =
      eruption.type === 'major' &&
      standardEstimate(earlier, held, eruption.time);
    if (!estimate || !contains(day, estimate.centre)) {
      continue;
    }
    const {from, ...window} = estimate;
    const interval = window.centre - from;
    const next = full
      .slice(index)
      .find(
        ({time, type}) =>
          type === 'major' || time - from > repeatLimit(interval),
      );
    const reach = Math.max(
      window.windowEnd,
      window.centre + FORETOLD_WITHIN * interval,
    );
    // A repeat report replaced this prediction within minutes.
    if (!next || next.time - from > repeatLimit(interval)) {
      outcomes.push({
        ...window,
        geyserId,
        source: 'app',
        computedAt: from,
        eruptedAt: next && next.time <= reach ? next.time : null,
      });
    }
  }
  return outcomes;
}

/** Null when no prediction had an eruption to be judged by. */
export function tallyOf(
  cases: readonly (Estimate & {eruptedAt: Instant | null})[],
): Tally | null {
  const tally = {cases: 0, inWindow: 0, meanError: 0};
  for (const {eruptedAt, ...estimate} of cases) {
    if (eruptedAt !== null) {
      tally.cases++;
      tally.inWindow += Number(missOf(estimate, eruptedAt) === 0);
      tally.meanError += Math.abs(eruptedAt - estimate.centre);
    }
  }
  return tally.cases > 0
    ? {...tally, meanError: tally.meanError / tally.cases}
    : null;
}
