import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Draft, EntryForm, Stopwatch} from '../../models/draft';
import type {Instant} from '../../models/time';
import type {ShownEntry} from '../../models/views';
import {
  blankForm,
  holdsWork,
  withChanges,
  withStopwatchUsed,
} from '../../rules/drafts';
import {started, stopped} from '../../rules/stopwatch';
import type {Account} from '../account/account';
import type {LocalValues} from '../database/localValues';
import type {SettingsService} from '../settings';
import {DraftShelf, type DraftsState} from './draftShelf';
import {
  draftToEdit,
  draftToMend,
  draftToResume,
  untouchedDraft,
} from './openDraft';
import {commitDraft, findRepeat, isSettled, type LogParts} from './saveDraft';

export interface DraftRequest {
  draftId?: string;
  entryId?: string;
  writeSeq?: number;
  geyserId?: string;
}

export type SaveOutcome =
  | {is: 'saved' | 'clashed'}
  | {is: 'repeat'; of: ShownEntry}
  /** It had already been saved or discarded. */
  | {is: 'gone'};

/** Stopwatches and half-filled forms, up to the moment that they become entries. */
export interface Logging {
  store: StoreApi<DraftsState>;
  /** Tells of each entry that a form has saved, as the log now shows it. */
  onSaved(listener: (entry: ShownEntry) => void): () => void;
  /** Begins an entry at this instant, with a running stopwatch. Returns the draft's id. */
  capture(): string;
  /** Begins a blank entry. Returns the draft's id. */
  begin(geyserId?: string): string;
  /** Takes up unfinished work on the same thing if there is any. Undefined when the thing is gone. */
  open(request: DraftRequest): Promise<Draft | undefined>;
  /** For when a screen is done with a draft. It stays if it holds any work. */
  close(id: string): void;
  discard(id: string): void;
  change(id: string, changes: Partial<EntryForm>): void;
  startStopwatch(id: string): void;
  stopStopwatch(id: string): void;
  resetStopwatch(id: string): void;
  /** Stops it, and moves its start and seconds into the form. */
  applyStopwatch(id: string): void;
  /** Resolves after the commit. Rejects with a `Refusal`, leaving the draft as it was. */
  save(id: string, options?: {allowRepeat: boolean}): Promise<SaveOutcome>;
  /** Resolves once the drafts have been written, or have failed to be. */
  written(): Promise<void>;
}

interface Parts extends LogParts {
  account: Account;
  local: LocalValues;
  settings: SettingsService;
  now(): Instant;
  newId(): string;
}

export async function loadLogging(parts: Parts): Promise<Logging> {
  const {account, local, settings, now, newId} = parts;
  const shelf = new DraftShelf({
    local,
    session: account.session,
    isSettled: draft => isSettled(parts, draft),
  });
  await shelf.load();
  const lastSaved = createStore(() => ({entry: null as ShownEntry | null}));

  const blankDraft = (geyserId?: string): Draft =>
    untouchedDraft(newId(), blankForm(now(), geyserId));

  /** Puts it on the shelf, unless an earlier draft of the same thing is there. */
  function shelved(draft: Draft): Draft {
    const earlier = shelf.find(draft.id);
    if (!earlier) {
      shelf.add(draft);
    }
    return earlier ?? draft;
  }

  async function requested(request: DraftRequest): Promise<Draft | undefined> {
    const {draftId, entryId, writeSeq, geyserId} = request;
    if (draftId !== undefined) {
      return shelf.find(draftId);
    }
    if (writeSeq !== undefined) {
      return draftToMend(parts, writeSeq);
    }
    if (entryId !== undefined) {
      return draftToEdit(parts, entryId);
    }
    return draftToResume(shelf.drafts, geyserId) ?? blankDraft(geyserId);
  }

  const setStopwatch = (
    id: string,
    next: (stopwatch: Stopwatch | null) => Stopwatch | null,
  ): void =>
    shelf.update(id, draft => ({...draft, stopwatch: next(draft.stopwatch)}));

  return {
    store: shelf.store,
    onSaved: listener =>
      lastSaved.subscribe(({entry}) => entry && listener(entry)),
    written: () => shelf.written(),
    capture: () =>
      shelved({...blankDraft(), stopwatch: started(null, now())}).id,
    begin: geyserId => shelved(blankDraft(geyserId)).id,
    discard: id => shelf.remove(id),
    change: (id, changes) =>
      shelf.update(id, draft => withChanges(draft, changes)),
    startStopwatch: id => setStopwatch(id, watch => started(watch, now())),
    stopStopwatch: id =>
      setStopwatch(id, watch => watch && stopped(watch, now())),
    resetStopwatch: id => setStopwatch(id, () => null),
    applyStopwatch: id =>
      shelf.update(id, draft => withStopwatchUsed(draft, now())),

    async open(request) {
      const draft = await requested(request);
      return draft && shelved(draft);
    },

    close(id) {
      const draft = shelf.find(id);
      if (draft && !holdsWork(draft)) {
        shelf.remove(id);
      }
    },

    async save(id, options) {
      const draft = shelf.find(id);
      if (!draft) {
        return {is: 'gone'};
      }
      const repeat = options?.allowRepeat
        ? null
        : await findRepeat(parts, draft);
      if (repeat) {
        return {is: 'repeat', of: repeat};
      }
      const {is, entry} = await commitDraft(parts, draft);
      shelf.remove(id);
      lastSaved.setState({entry});
      if (draft.purpose.is === 'new') {
        // The entry is safe. Failing to store this would cost only a suggestion after a restart.
        settings
          .update({lastEntryGeyserId: draft.form.geyserId})
          .catch(() => undefined);
      }
      return {is};
    },
  };
}
