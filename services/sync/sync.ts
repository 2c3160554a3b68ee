import type {StoreApi} from 'zustand/vanilla';

import {MINUTE, SECOND} from '../../models/time';
import type {Changes} from '../changes';
import {readFact} from '../database/facts';
import {Holdings} from '../database/holdings';
import type {Ports} from '../ports';
import type {SyncContext} from './context';
import {syncRound, troubleOf} from './round';
import type {SyncStatus, SyncTrouble} from './status';

const INTERVAL = MINUTE;
const FIRST_RETRY = 2 * SECOND;

type SyncPorts = Pick<Ports, 'online' | 'foreground' | 'now' | 'random'>;

/** Decides when to sync, and runs one at a time. */
export class Sync {
  readonly status: StoreApi<SyncStatus>;
  private readonly context: SyncContext;
  private readonly ports: SyncPorts;
  private readonly changes: Changes;
  private readonly connectionKnown: Promise<void>;
  private readonly stopWatching: (() => void)[] = [];
  private latest: Promise<void> = Promise.resolve();
  private isQueued = false;
  private isAutomatic = false;
  private isForeground = true;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    context: SyncContext,
    status: StoreApi<SyncStatus>,
    changes: Changes,
    ports: SyncPorts,
  ) {
    this.context = context;
    this.status = status;
    this.changes = changes;
    this.ports = ports;
    this.connectionKnown = new Promise(resolve => {
      this.stopWatching.push(
        ports.online.watch(online => {
          resolve();
          this.noteConnection(online);
        }),
        ports.foreground.watch(isForeground =>
          this.noteForeground(isForeground),
        ),
      );
    });
  }

  /** Resolves after a sync that began after this call. It never rejects: see `status.trouble`. */
  readonly run = (): Promise<void> => {
    if (!this.isQueued) {
      this.isQueued = true;
      this.latest = this.latest.then(() => this.runOnce());
    }
    return this.latest;
  };

  /** Syncs without waiting, if automatic syncing has begun. */
  readonly soon = (): void => {
    if (this.isAutomatic) {
      void this.run();
    }
  };

  start(): void {
    if (!this.isAutomatic) {
      this.isAutomatic = true;
      this.soon();
    }
  }

  async stop(): Promise<void> {
    this.isAutomatic = false;
    clearTimeout(this.timer);
    this.stopWatching.forEach(stop => stop());
    await this.latest;
  }

  /** Publishes what the last sync stored about itself. */
  async load(): Promise<void> {
    const {lastSync, site} = await this.context.db.read(async sql => ({
      lastSync: await readFact(sql, 'lastSync'),
      site: await readFact(sql, 'site'),
    }));
    const hasDownloaded =
      lastSync !== null ||
      (await this.context.db.read(Holdings.read)).of().length > 0;
    this.status.setState(state => ({
      lastSyncAt: lastSync?.phoneTime ?? null,
      hasDownloaded,
      site: site ?? state.site,
    }));
  }

  private noteConnection(online: boolean): void {
    if (online !== this.status.getState().online) {
      this.status.setState({online});
      this.failures = 0;
      this.changes.announce({geyserIds: []});
      this.soon();
    }
  }

  private noteForeground(isForeground: boolean): void {
    const hasReturned = isForeground && !this.isForeground;
    this.isForeground = isForeground;
    if (hasReturned) {
      this.soon();
    }
  }

  private async runOnce(): Promise<void> {
    await this.connectionKnown;
    this.isQueued = false;
    clearTimeout(this.timer);
    const before = this.status.getState();
    // Offline, nothing is marked as attempted, so a deleted entry can still simply vanish.
    const trouble = before.online ? await this.attempt() : 'unreachable';
    this.status.setState({running: false, progress: null, trouble});
    if (trouble !== before.trouble) {
      this.changes.announce({geyserIds: []});
    }
    this.failures = trouble ? this.failures + 1 : 0;
    if (this.isAutomatic && before.online) {
      this.timer = setTimeout(
        () => this.isForeground && this.soon(),
        this.delay(),
      );
    }
  }

  private async attempt(): Promise<SyncTrouble | null> {
    const {link, session} = this.context;
    this.status.setState({running: true});
    let trouble = await syncRound(
      this.context,
      this.ports.now,
      (step, fraction) => this.status.setState({progress: {step, fraction}}),
    ).catch(troubleOf);
    await Promise.all([this.load(), session.endIfErased()]).catch(() => {
      trouble = 'storage';
    });
    if (!trouble) {
      link.widen();
    }
    return trouble;
  }

  /** Jittered, so that a lodge full of phones does not return all at once. */
  private delay(): number {
    if (this.failures === 0) {
      return INTERVAL;
    }
    const backOff = Math.min(INTERVAL, FIRST_RETRY * 2 ** (this.failures - 1));
    return this.context.link.pause + (backOff * (1 + this.ports.random())) / 2;
  }
}
