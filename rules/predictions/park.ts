import type {Forecast} from '../../models/forecast';
import type {Prediction} from '../../models/prediction';
import {HOUR, type Instant, type Span} from '../../models/time';

const OUTDATED_AFTER = 12 * HOUR;
/** An eruption within this share of an interval from the centre is the one foretold. */
export const FORETOLD_WITHIN = 0.55;

export const mayBeOutdated = (prediction: Prediction, now: Instant): boolean =>
  prediction.source === 'nps' && now - prediction.computedAt > OUTDATED_AFTER;

/** One geyser's predictions, less those that the park has revised: a later one overlaps their window. */
export const withoutRevised = (
  predictions: readonly Prediction[],
): Prediction[] =>
  predictions.filter(
    earlier =>
      !predictions.some(
        later =>
          later.computedAt > earlier.computedAt &&
          later.windowStart < earlier.windowEnd &&
          earlier.windowStart < later.windowEnd,
      ),
  );

/**
 * The times at which an eruption is the one that the park foretold. It is never one from before the
 * prediction was made. Where the geyser's interval is unknown, the notice that the park gave stands in.
 */
export function foretoldSpan(
  {windowStart, centre, windowEnd, computedAt}: Prediction,
  {adjusted}: Pick<Forecast, 'adjusted'>,
): Span {
  const reach = FORETOLD_WITHIN * (adjusted?.cycle.wait ?? centre - computedAt);
  return {
    from: Math.min(windowStart, Math.max(computedAt, centre - reach)),
    to: Math.max(windowEnd + 1, centre + reach),
  };
}
