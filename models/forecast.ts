import type {Eruption} from './eruption';
import type {Estimate, Prediction} from './prediction';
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

export interface StandardEstimate extends Estimate {
  /** The time of the eruption that it starts from. */
  from: Instant;
}

export interface AdjustedEstimate extends StandardEstimate {
  reason: AdjustmentReason;
  /** How many eruptions it supposes that nobody reported. */
  missed: number;
  /** What one more eruption adds: the usual wait, and how far it can fall short or run over. */
  cycle: {wait: number; early: number; late: number};
}

/** What the app's own two methods make of one geyser's stored reports. */
export interface Forecast {
  computedAt: Instant;
  lastEruption: Eruption | null;
  standard: StandardEstimate | null;
  /** As it stood after the last eruption, before any rolling on. Null whenever `standard` is. */
  adjusted: AdjustedEstimate | null;
  /** An eruption has been reported since the major that the standard prediction starts from. */
  isStandardOvertaken: boolean;
  isStandardClearlyWorse: boolean;
}

/** Everything that the phone holds about one geyser's coming eruptions. */
export interface GeyserForecast extends Forecast {
  geyserId: string;
  /** The park service's recent and coming predictions, soonest first. */
  park: Prediction[];
}

export type Method = 'park' | 'standard' | 'adjusted';

/** `due` is inside the window, and `erupted` is after the eruption that it foretold was reported. */
export type Phase = 'ahead' | 'due' | 'passed' | 'erupted';

export type Phased<Kind extends Estimate> = Kind & {phase: Phase};

/** A geyser's forecast as it stands at one moment. */
export interface Outlook {
  geyserId: string;
  computedAt: Instant;
  lastEruption: Eruption | null;
  park: Phased<Prediction>[];
  standard: Phased<StandardEstimate> | null;
  /** `too_old` once it has given up. */
  adjusted: Phased<AdjustedEstimate> | 'too_old' | null;
  /** The one live estimate to show where there is room for only one. */
  next: {method: Method; estimate: Phased<Estimate>} | null;
}

/** A prediction of the past. The app's counts as computed when the eruption before it began. */
export interface Outcome extends Prediction {
  /** Null when no eruption was reported for it. */
  eruptedAt: Instant | null;
}

export interface Tally {
  cases: number;
  inWindow: number;
  /** In milliseconds. */
  meanError: number;
}

export type TrackRecord = Record<'standard' | 'adjusted', Tally | null>;
