import type {AxiosAdapter} from 'axios';

import type {AppBuild, CrashBatch, EventBatch} from '../models/telemetry';
import type {Instant} from '../models/time';

export type SqlValue = string | number | null;

/** One open SQLite connection. Callers never overlap their calls. */
export interface SqlDriver {
  /** Runs a script of statements to the end, without parameters. */
  exec(sql: string): Promise<void>;
  /** Returns the number of rows changed. */
  run(sql: string, params: SqlValue[]): Promise<number>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** The keychain's one secret. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** A yes or no that the device reports, and that can change. */
export interface Signal {
  /** Calls `listener` with the present value as soon as it is known, and on each change. */
  watch(listener: (value: boolean) => void): () => void;
}

/** How axios sends. `onText` hears all the text of an answer with status 200, piece by piece as it arrives. */
export type Network = (onText?: (text: string) => void) => AxiosAdapter;

/** Where usage counts and crash reports go. */
export interface TelemetrySink {
  sendEvents(batch: EventBatch): Promise<void>;
  sendCrashes(batch: CrashBatch): Promise<void>;
}

/** All that the services take from outside, so that they also run under Node. */
export interface Ports {
  driver: SqlDriver;
  keyValues: KeyValueStore;
  secrets: SecretStore;
  online: Signal;
  foreground: Signal;
  serverUrl: string;
  network: Network;
  build: AppBuild;
  /** Replaces the server in development and tests. */
  telemetrySink?: TelemetrySink;
  now(): Instant;
  /** A random, lower-case UUID. */
  newId(): string;
  /** From 0 up to 1, for the jitter of retries. */
  random(): number;
}
