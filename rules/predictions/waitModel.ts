import type {Eruption} from '../../models/eruption';
import type {AdjustmentReason} from '../../models/forecast';
import {DAY} from '../../models/time';
import {ascending, clamp, valueAt} from './order';
import {RunningFit} from './regression';
import {
  type DurationRange,
  type History,
  type Wait,
  wholeDuration,
} from './waits';

// Waits are taken as logarithms, so one set of constants serves geysers of any pace.

/** How much of each new wait goes into the long-run level, the recent level and the typical error. */
const RATE = {level: 0.03, recent: 0.15, error: 0.05};
/** One wait moves the levels by at most this many typical errors. */
const LARGEST_STEP = 2;
const LEAST_ERROR = 0.01;
const WAITS_FOR_FIRST_LEVEL = 15;

// The places of the fit's inputs. The last four describe the eruption itself.
const BIAS = 0;
const TREND = 1;
const LAST_WAIT = 2;
const DAY_SINE = 3;
const DAY_COSINE = 4;
const MINOR = 5;
const SHORT = 6;
const MIDDLING = 7;
const LONG = 8;

/** A wait beside the logarithm of its ratio to what was forecast before it was known. */
export interface Trial {
  wait: Wait;
  error: number;
  /** The error if the eruption had not been timed. */
  untimedError: number;
}

/** Each cause beside the logarithm of the factor by which it stretches the coming wait. */
export type Effects = [AdjustmentReason, number][];

export interface WaitForecast {
  wait: number;
  effects: Effects;
  trials: Trial[];
}

/** From -1 for the geyser's short eruptions to 1 for its long ones. */
function lengthOf(seconds: number, {short, long}: DurationRange): number {
  const along = Math.log(seconds / short) / Math.log(long / short);
  return clamp(2 * along - 1, -1, 1);
}

function startFit(typicalError: number): RunningFit {
  const ofLevels = 0.1 / typicalError ** 2;
  const ofDay = 0.05;
  const ofEruption = 10;
  const freedom = [1, ofLevels, ofLevels, ofDay, ofDay];
  freedom.push(ofEruption, ofEruption, ofEruption, ofEruption);
  return new RunningFit(
    freedom.map((_, place) => (place === TREND ? 0.3 : 0)),
    freedom,
  );
}

/** Forecasts every past wait in turn, learning from each, and then the coming one. */
export function forecastWait({waits, last, durations}: History): WaitForecast {
  const logs = waits.map(wait => Math.log(wait.length));
  const sorted = ascending(logs);
  const halfRange = (valueAt(sorted, 0.75) - valueAt(sorted, 0.25)) / 2;
  let typicalError = Math.max(LEAST_ERROR, halfRange);
  let level = valueAt(ascending(logs.slice(0, WAITS_FOR_FIRST_LEVEL)), 0.5);
  let recent = level;
  let lastWait = 0;
  let lastEnd: Eruption | undefined;
  const fit = startFit(typicalError);
  const inputs = fit.weights.map(() => 0);

  const forecastAfter = (eruption: Eruption): number => {
    const angle = (2 * Math.PI * (eruption.time % DAY)) / DAY;
    const seconds = wholeDuration(eruption);
    const length = seconds && durations ? lengthOf(seconds, durations) : null;
    inputs[BIAS] = 1;
    inputs[TREND] = recent - level;
    inputs[LAST_WAIT] = eruption === lastEnd ? lastWait : 0;
    inputs[DAY_SINE] = Math.sin(angle);
    inputs[DAY_COSINE] = Math.cos(angle);
    inputs[MINOR] = eruption.type === 'minor' ? 1 : 0;
    inputs[SHORT] = length === null ? 0 : Math.max(0, -length);
    inputs[MIDDLING] = length === null ? 0 : 1 - Math.abs(length);
    inputs[LONG] = length === null ? 0 : Math.max(0, length);
    // It never forecasts a wait that the geyser has not come near.
    return clamp(level + fit.sum(inputs), sorted[0], sorted[sorted.length - 1]);
  };
  const step = (change: number): number =>
    clamp(change, -LARGEST_STEP * typicalError, LARGEST_STEP * typicalError);

  let durationTotal = 0;
  const trials = waits.map((wait, index): Trial => {
    const error = logs[index] - forecastAfter(wait.after);
    const untimedError = error + fit.sum(inputs, SHORT);
    // Counting large errors for less makes the fit aim at the median.
    fit.learn(
      inputs,
      logs[index] - level - fit.sum(inputs),
      Math.max(1, Math.abs(error) / typicalError),
    );
    typicalError += RATE.error * step(Math.abs(error) - typicalError);
    typicalError = Math.max(LEAST_ERROR, typicalError);
    const pace = logs[index] - fit.weights[BIAS] - fit.sum(inputs, MINOR);
    lastWait = step(pace - level);
    lastEnd = wait.until;
    recent += RATE.recent * step(pace - recent);
    level += RATE.level * lastWait;
    durationTotal += fit.sum(inputs, SHORT);
    return {wait, error, untimedError};
  });

  const wait = Math.exp(forecastAfter(last));
  const effects: Effects = [
    [
      recent > level ? 'running_long' : 'running_short',
      fit.sum(inputs, TREND, LAST_WAIT),
    ],
    [
      lastWait > 0 ? 'after_long_wait' : 'after_short_wait',
      fit.sum(inputs, LAST_WAIT, DAY_SINE),
    ],
    ['time_of_day', fit.sum(inputs, DAY_SINE, MINOR)],
    [
      inputs[SHORT] > 0 ? 'after_short' : 'after_long',
      wholeDuration(last) && durations
        ? fit.sum(inputs, SHORT) - durationTotal / waits.length
        : 0,
    ],
  ];
  return {wait, effects, trials};
}
