import type {Site} from '../../models/pages';
import type {Instant} from '../../models/time';

export type SyncStep = 'upload' | 'recent' | 'history';

/** `unreachable` includes a portal page that answers in the server's place. */
export type SyncTrouble = 'unreachable' | 'server' | 'storage';

export interface SyncStatus {
  /** What the device says of its connection. */
  online: boolean;
  running: boolean;
  /** `fraction` is of the step. */
  progress: {step: SyncStep; fraction: number} | null;
  /** When the last complete pull ended, by the phone's clock. */
  lastSyncAt: Instant | null;
  /** Whether any time is held, as it is after a first download that was cut. */
  hasDownloaded: boolean;
  /** Why the last sync fell short. */
  trouble: SyncTrouble | null;
  /** The phone's clock less the server's, or 0 when they are within 2 minutes. */
  clockSkew: number;
  site: Site;
}
