import type {Position} from './geyser';
import type {Instant} from './time';

/** Where the phone was. It is never stored or sent. */
export interface Fix extends Position {
  /** The radius, in metres, within which the phone probably was. */
  accuracyM: number;
  time: Instant;
}

/** `denied` can be asked again. `blocked` and `off` change only in the system's settings. */
export type LocationAccess = 'granted' | 'denied' | 'blocked' | 'off';

export type LocationFailure = Exclude<LocationAccess, 'granted'> | 'no_answer';

export type Reading = {fix: Fix} | {failure: LocationFailure};
