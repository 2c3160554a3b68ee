import {createStore, type StoreApi} from 'zustand/vanilla';

import {type Span, wholeSecond} from '../../models/time';
import {gapsIn} from '../../rules/spans';
import {readFact} from '../database/facts';
import {Holdings} from '../database/holdings';
import type {SyncContext} from './context';
import {downloadSpans, type RangeOptions} from './ranges';
import {troubleOf} from './round';
import type {SyncTrouble} from './status';
import type {Sync} from './sync';

export interface DownloadRequest {
  span: Span;
  geyserId?: string;
}

export interface DownloadStatus {
  request: DownloadRequest | null;
  state: 'idle' | 'running' | 'interrupted';
  fraction: number;
  /** Why it was interrupted. */
  trouble: SyncTrouble | null;
}

const IDLE: DownloadStatus = {
  request: null,
  state: 'idle',
  fraction: 0,
  trouble: null,
};

/** Ranges that the user asks for, one at a time. */
export class Downloads {
  readonly status: StoreApi<DownloadStatus> = createStore(() => IDLE);
  private readonly context: SyncContext;
  private readonly sync: Sync;
  private cancellation = new AbortController();
  private latest: Promise<void> = Promise.resolve();

  constructor(context: SyncContext, sync: Sync) {
    this.context = context;
    this.sync = sync;
    // A sync that goes well shows that the signal is back.
    sync.status.subscribe((state, before) => {
      if (before.running && !state.running && !state.trouble) {
        void this.resume();
      }
    });
  }

  /** Fetches what is not yet held, after any download before it. It never rejects: see `status`. */
  readonly download = (span: Span, geyserId?: string): Promise<void> => {
    const {signal} = this.cancellation;
    this.latest = this.latest.then(() => this.fetch({span, geyserId}, signal));
    return this.latest;
  };

  /** What has arrived stays. */
  readonly cancel = (): void => {
    this.cancellation.abort();
    this.cancellation = new AbortController();
    this.status.setState(IDLE);
  };

  readonly resume = async (): Promise<void> => {
    const {state, request} = this.status.getState();
    if (state === 'interrupted' && request) {
      this.status.setState({state: 'running'});
      await this.download(request.span, request.geyserId);
    }
  };

  async stop(): Promise<void> {
    this.cancel();
    await this.latest;
  }

  private async fetch(
    request: DownloadRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const publish = (status: Partial<DownloadStatus>): void => {
      if (!signal.aborted) {
        this.status.setState(status);
      }
    };
    publish({...IDLE, request, state: 'running'});
    const trouble = await this.fetchMissing(request, {
      signal,
      onProgress: fraction => publish({fraction}),
    }).catch(troubleOf);
    publish(trouble ? {state: 'interrupted', trouble} : IDLE);
  }

  private async fetchMissing(
    {span, geyserId}: DownloadRequest,
    options: RangeOptions,
  ): Promise<SyncTrouble | null> {
    const {db} = this.context;
    const readLastSync = () => db.read(sql => readFact(sql, 'lastSync'));
    const before = await readLastSync();
    // Time since the last sync is a sync's to fetch.
    if (!before || span.to > before.serverTime) {
      await this.sync.run();
      const {trouble} = this.sync.status.getState();
      if (trouble && (await readLastSync())?.phoneTime === before?.phoneTime) {
        return trouble;
      }
    }
    const held = (await db.read(Holdings.read)).of(geyserId);
    const wanted = {from: wholeSecond(span.from), to: wholeSecond(span.to)};
    const only = geyserId ? [geyserId] : undefined;
    await downloadSpans(this.context, gapsIn(wanted, held), {only}, options);
    return null;
  }
}
