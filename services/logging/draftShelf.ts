import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {type Draft, draftSchema} from '../../models/draft';
import {holdsWork} from '../../rules/drafts';
import type {SessionState} from '../account/session';
import type {LocalValues} from '../database/localValues';

export interface DraftsState {
  /** Those of whoever is using the app, oldest first. */
  drafts: Draft[];
  /** False while the last change could not be written, and so would not survive a restart. */
  isStored: boolean;
}

export interface ShelfParts {
  local: LocalValues;
  session: StoreApi<SessionState>;
  /** Whether it was saved after all, by an app that was killed before it could clear the draft. */
  isSettled(draft: Draft): Promise<boolean>;
}

const draftsSchema = z.array(draftSchema);
const VISITOR_KEY = 'drafts:visitor';
const keyOf = ({user}: SessionState): string =>
  user ? `drafts:${user.id}` : VISITOR_KEY;

/** Each user's drafts. A change shows at once and is written behind it, so a tap never waits for the disk. */
export class DraftShelf {
  readonly store: StoreApi<DraftsState> = createStore<DraftsState>(() => ({
    drafts: [],
    isStored: true,
  }));

  private readonly turns = new Mutex();
  private readonly newest = new Map<string, Draft[]>();
  private readonly parts: ShelfParts;
  private key = VISITOR_KEY;

  constructor(parts: ShelfParts) {
    this.parts = parts;
  }

  get drafts(): Draft[] {
    return this.store.getState().drafts;
  }

  async load(): Promise<void> {
    const {session} = this.parts;
    session.subscribe(state => {
      if (keyOf(state) !== this.key) {
        void this.turnTo(keyOf(state));
      }
    });
    await this.turnTo(keyOf(session.getState()));
  }

  find(id: string): Draft | undefined {
    return this.drafts.find(draft => draft.id === id);
  }

  add(draft: Draft): void {
    this.replace([...this.drafts, draft], holdsWork(draft));
  }

  update(id: string, change: (draft: Draft) => Draft): void {
    this.replace(
      this.drafts.map(draft => (draft.id === id ? change(draft) : draft)),
      true,
    );
  }

  remove(id: string): void {
    const draft = this.find(id);
    if (draft) {
      this.replace(
        this.drafts.filter(other => other !== draft),
        holdsWork(draft),
      );
    }
  }

  /** Resolves once every change so far has been written, or has failed to be. */
  written(): Promise<void> {
    return this.turns.waitForUnlock();
  }

  private replace(drafts: Draft[], needsWriting: boolean): void {
    this.store.setState({drafts});
    if (needsWriting) {
      const {key} = this;
      this.newest.set(key, drafts);
      // Typing outruns the disk, so a list that has been overtaken is skipped.
      void this.turns.runExclusive(
        async () => this.newest.get(key) === drafts && this.write(key, drafts),
      );
    }
  }

  private async write(key: string, drafts: Draft[]): Promise<boolean> {
    const value = z.encode(draftsSchema, drafts.filter(holdsWork));
    const isStored = await this.parts.local.set(key, value).then(
      () => true,
      () => false,
    );
    this.store.setState({isStored});
    return isStored;
  }

  private async read(key: string): Promise<Draft[]> {
    return (await this.parts.local.get(key, draftsSchema)) ?? [];
  }

  /** What a visitor began goes with them into their account. Nothing else changes hands. */
  private turnTo(key: string): Promise<void> {
    const carried = this.key === VISITOR_KEY ? this.drafts : [];
    this.key = key;
    this.newest.set(key, carried);
    this.store.setState({drafts: carried});
    return this.turns.runExclusive(async () => {
      const adopted = key === VISITOR_KEY ? [] : await this.read(VISITOR_KEY);
      const stored = [...adopted, ...(await this.read(key))];
      const settled = await Promise.all(stored.map(this.parts.isSettled));
      // While the disk was read, drafts may have been made, and the user may have left again.
      const isCurrent = key === this.key;
      const open = stored.filter((_, index) => !(isCurrent && settled[index]));
      const live = isCurrent ? this.drafts : (this.newest.get(key) ?? []);
      const byId = new Map([...open, ...live].map(draft => [draft.id, draft]));
      const drafts = [...byId.values()];
      this.newest.delete(key);
      if (isCurrent) {
        this.store.setState({drafts});
      }
      const isWritten =
        stored.length + drafts.length > 0 && (await this.write(key, drafts));
      if (isWritten && adopted.length > 0) {
        await this.write(VISITOR_KEY, []);
      }
    });
  }
}
