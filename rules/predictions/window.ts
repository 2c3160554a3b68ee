import type {Eruption} from '../../models/eruption';
import {ascending} from './order';
import type {Trial} from './waitModel';
import {wholeDuration} from './waits';

const COVERAGE = 0.9;
const LATEST_ERRORS = 100;
/** The fit's first errors say more of its youth than of the geyser. */
const WARM_UP = {most: 15, share: 0.25};
const ERRORS_TO_JUDGE_A_KIND = 8;
/** The least margin on each side, as a share of the wait. */
const LEAST_MARGIN = 0.02;
/** With n errors the margin is at least this over n: a handful can agree by chance. */
const DOUBT = 0.5;

/** The factors on a forecast wait between which the real one falls 9 times in 10. */
export interface Margins {
  early: number;
  late: number;
}

/** The narrowest range that holds enough of the errors. It need not be even: waits often have one long tail. */
function marginsOf(errors: readonly number[]): Margins {
  const warmUp = Math.min(WARM_UP.most, errors.length * WARM_UP.share);
  const sorted = ascending(
    errors.slice(Math.floor(warmUp)).slice(-LATEST_ERRORS),
  );
  const count = sorted.length;
  // n errors cut the line into n + 1 equally likely parts.
  const parts = Math.ceil((count + 1) * COVERAGE);
  const reach = Math.min(count - 1, parts);
  const widthFrom = (at: number) => sorted[at + reach] - sorted[at];
  let first = 0;
  for (let at = 1; at + reach < count; at++) {
    first = widthFrom(at) < widthFrom(first) ? at : first;
  }
  // Too few errors to span that many parts: reach beyond them by what is lacking.
  const beyond = (widthFrom(first) * (parts - reach)) / (2 * count);
  const least = Math.max(LEAST_MARGIN, DOUBT / (count + 1));
  return {
    early: Math.exp(Math.min(sorted[first] - beyond, -least)),
    late: Math.exp(Math.max(sorted[first + reach] + beyond, least)),
  };
}

function alikeOrAll(
  trials: readonly Trial[],
  isAlike: (eruption: Eruption) => boolean,
): readonly Trial[] {
  const alike = trials.filter(trial => isAlike(trial.wait.after));
  return alike.length >= ERRORS_TO_JUDGE_A_KIND ? alike : trials;
}

/** Margins from the fit's own past errors after eruptions like this one. */
export function marginsAfter(
  last: Eruption,
  trials: readonly Trial[],
): Margins {
  const isMinor = last.type === 'minor';
  const ofType = alikeOrAll(trials, ({type}) => (type === 'minor') === isMinor);
  return marginsOf(
    wholeDuration(last)
      ? alikeOrAll(ofType, other => wholeDuration(other) !== null).map(
          trial => trial.error,
        )
      : ofType.map(trial => trial.untimedError),
  );
}

/** Margins on the usual wait after an eruption of which nothing is known. */
export const marginsAround = (
  usual: number,
  waits: readonly number[],
): Margins => marginsOf(waits.map(wait => Math.log(wait / usual)));
