import type {Eruption} from './eruption';
import type {Estimate} from './prediction';
import type {Instant} from './time';

/** What moved the adjusted estimate most. */
export type AdjustmentReason =
  | 'usual'
  | 'after_minor'
  | 'after_short'
  | 'after_long'
  | 'running_long'
  | 'running_short'
  | 'after_long_wait'
  | 'after_short_wait'
  | 'time_of_day'
  | 'start_unseen'
  | 'missed';

export interface AdjustedEstimate extends Estimate {
  reason: AdjustmentReason;
  /** How many eruptions it supposes that nobody reported. */
  missed: number;
  /** The time of the eruption that it starts from. */
  from: Instant;
  /** What one more eruption adds: the usual wait, and how far it can fall short or run over. */
  cycle: {wait: number; early: number; late: number};
}

/** What the app's own two methods make of one geyser's stored reports. */
export interface Forecast {
  computedAt: Instant;
  lastEruption: Eruption | null;
  standard: Estimate | null;
  /** As it stood when the last eruption was reported. It rolls on from there. */
  adjusted: AdjustedEstimate | null;
  /** An eruption has been reported since the major that the standard prediction starts from. */
  isStandardOvertaken: boolean;
  isStandardClearlyWorse: boolean;
}

export type Method = 'park' | 'standard' | 'adjusted';

/** `due` is inside the window, and `erupted` is after the eruption that it foretold. */
export type Phase = 'ahead' | 'due' | 'passed' | 'erupted';

export interface PhasedEstimate extends Estimate {
  phase: Phase;
}

/** An estimate beside the eruption that followed it. */
export interface Outcome {
  estimate: Estimate;
  /** The last report's time, when the estimate could first be made. */
  madeAt: Instant;
  /** Null when no eruption was reported for it. */
  eruptedAt: Instant | null;
}

export interface TrackRecord {
  cases: number;
  inWindow: number;
  /** In milliseconds. */
  meanError: number;
}
