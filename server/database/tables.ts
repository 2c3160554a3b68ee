import type {Kysely} from 'kysely';

import type {Comment, Entry, Reaction} from '../../models/entry';
import type {Geyser} from '../../models/geyser';
import type {Tombstone} from '../../models/pages';
import type {Prediction} from '../../models/prediction';
import type {Instant} from '../../models/time';

/** 0 or 1, since SQLite has no booleans. */
type Bit = number;

interface Stamped {
  /** The commit that last changed the row. */
  stamp: Instant;
}

export interface EntryRow extends Omit<Entry, 'attachments'>, Stamped {
  /** Joined by line feeds, which a link cannot contain. */
  attachments: string;
  commentCount: number;
}

export interface GeyserRow
  extends Omit<Geyser, 'hasNpsPrediction' | 'isActive'>, Stamped {
  hasNpsPrediction: Bit;
  isActive: Bit;
}

export interface UserRow {
  id: string;
  fullName: string;
  email: string;
  /** Null until the user sets one by a reset. */
  passwordHash: string | null;
  isSuspended: Bit;
  createdAt: Instant;
}

/** An account that waits for its code. An address can have several, one for each password. */
export interface SignUpRow {
  email: string;
  passwordHash: string;
  salt: string;
  fullName: string;
  createdAt: Instant;
}

export interface CodeRow {
  email: string;
  purpose: 'confirm' | 'reset';
  /** The `passwordHash` of the sign-up that it confirms. Empty for none in particular. */
  signUp: string;
  codeHash: string;
  expiresAt: Instant;
}

/** The first outcome of a write, kept under its idempotency key. */
export interface ReceiptRow {
  /** A user's id. Empty for feedback. */
  owner: string;
  key: string;
  fingerprint: string;
  status: number;
  /** JSON. */
  answer: string;
  createdAt: Instant;
}

interface Received {
  id: string;
  receivedAt: Instant;
}

export interface Tables {
  /** One row, whose `stamp` is that of the latest commit. */
  site: Stamped & {id: number; epoch: string; isDemo: Bit};
  credits: {text: string};
  geysers: GeyserRow;
  users: UserRow;
  entries: EntryRow;
  comments: Comment;
  reactions: Reaction & {time: Instant; isReviewed: Bit};
  /** The park service's only. */
  predictions: Omit<Prediction, 'source'> & Stamped;
  tombstones: Tombstone & Stamped;
  receipts: ReceiptRow;
  sessions: {tokenHash: string; userId: string; expiresAt: Instant};
  signUps: SignUpRow;
  codes: CodeRow;
  attempts: {subject: string; kind: string; count: number; expiresAt: Instant};
  curation: {
    id: string;
    stamp: Instant;
    action: string;
    target: string;
    note: string | null;
  };
  feedback: Received & {text: string; deviceInfo: string | null};
  /** Each `body` is JSON. */
  events: Received & {body: string};
  crashes: Received & {body: string};
}

export type Db = Kysely<Tables>;

/** Every table with its primary key. A table comes after those that it refers to. */
export const TABLE_KEYS: {[Name in keyof Tables]: (keyof Tables[Name])[]} = {
  site: ['id'],
  credits: ['text'],
  geysers: ['id'],
  users: ['id'],
  entries: ['id'],
  comments: ['id'],
  reactions: ['entryId', 'userId'],
  predictions: ['geyserId', 'centre'],
  tombstones: ['id', 'kind'],
  receipts: ['owner', 'key'],
  sessions: ['tokenHash'],
  signUps: ['email', 'passwordHash'],
  codes: ['email', 'purpose', 'codeHash'],
  attempts: ['subject', 'kind'],
  curation: ['id'],
  feedback: ['id'],
  events: ['id'],
  crashes: ['id'],
};

export const TABLE_NAMES = Object.keys(TABLE_KEYS) as (keyof Tables)[];
