import type {EruptionType} from './entry';
import type {Instant} from './time';

/** One eruption, however many people reported it. */
export interface Eruption {
  time: Instant;
  uncertaintyMin: number;
  type: EruptionType;
  durationSec: number | null;
  /** The best report first. */
  reportIds: string[];
}

export interface SpacedEruption extends Eruption {
  /** Milliseconds since the eruption before. Null for the first, and across time that is not held. */
  sincePrevious: number | null;
  /** `sincePrevious`, if both starts were seen. */
  interval: number | null;
}
