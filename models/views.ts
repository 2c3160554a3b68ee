import type {Comment, Entry, Reaction} from './entry';
import type {ApiError} from './problem';
import type {Instant} from './time';
import type {Write} from './writes';

/** The spec's `deleted_pending` is a queued delete. No screen shows such an entry. */
export type SyncState = 'synced' | 'pending' | 'failed';

export interface Synced {
  syncState: SyncState;
}

/** An entry as the user sees it: the server's row with their own unsent writes laid over it. */
export interface ShownEntry extends Entry, Synced {
  /** Null until the server is known to have it. The server adopts the client's id. */
  serverId: string | null;
}

export interface EntryDetail {
  entry: ShownEntry;
  /** Oldest first. */
  comments: (Comment & Synced)[];
  ownReaction: (Reaction & Synced) | null;
}

export interface QueuedWrite {
  /** Its place in the upload order. */
  seq: number;
  /** The idempotency key. */
  key: string;
  /** Null for feedback, which needs no account. */
  userId: string | null;
  write: Write;
  savedAt: Instant;
  /** How often it has been sent. From 1 on, the server may have it. */
  attempts: number;
  /** Set once it has failed. */
  error: ApiError | null;
}

export type WaitReason =
  'offline' | 'sign_in' | 'earlier_write' | 'retrying' | 'uploading';

export interface QueueItem extends QueuedWrite {
  /** Null once it has failed. */
  waitsFor: WaitReason | null;
  /** The server's copy of the entry that it concerns, if the phone holds one. */
  serverCopy: Entry | null;
}
