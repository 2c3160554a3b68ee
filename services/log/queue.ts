import type {StoreApi} from 'zustand/vanilla';

import type {User} from '../../models/account';
import type {Entry, EntryFields} from '../../models/entry';
import type {QueuedWrite, QueueItem, WaitReason} from '../../models/views';
import {entryIdOf, type Write} from '../../models/writes';
import {heldBack} from '../../rules/uploadOrder';
import {
  checkComment,
  checkFeedback,
  checkReaction,
  tidyEntry,
} from '../../rules/validation';
import {mirroredWithIds} from '../database/entryQueries';
import {
  readWritesOnEntry,
  readWritesVisibleTo,
  removeWrites,
  replaceWrite,
} from '../database/outbox';
import {readLostEntries, removeSalvage} from '../database/salvage';
import {refusalOf, refuseIfAny} from '../refusal';
import type {SyncStatus} from '../sync/status';
import {act, type ActionParts} from './actions';
import {
  type Action,
  creationOf,
  enqueue,
  mayHaveLanded,
  queueEdit,
} from './entryWrites';
import {readEntryState} from './views';

/** The signed-in user's unsent writes, and feedback. The mending calls act on failed items. */
export interface Queue {
  counts(): Promise<{pending: number; failed: number}>;
  /** Oldest first. */
  list(): Promise<QueueItem[]>;
  /** After a clash this sends the draft over the server's copy, or as a new entry if that is gone. */
  retry(seq: number): Promise<void>;
  /** As `retry`, with these fields. */
  reviseEntry(seq: number, fields: EntryFields): Promise<void>;
  /** As `retry`, with this text for a comment, a flag or feedback. */
  reviseText(seq: number, text: string): Promise<void>;
  /** Discarding a new entry takes the comments on it along. */
  discard(seq: number): Promise<void>;
  /** The user's entries that a restored server no longer has. */
  lostEntries(): Promise<Entry[]>;
  resendLost(): Promise<void>;
  dismissLost(): Promise<void>;
}

type Mending = Action<User | null>;

async function resendEntry(
  action: Mending,
  item: QueuedWrite,
  fields: EntryFields,
): Promise<void> {
  const {tx, user, now, newId} = action;
  const {write, error} = item;
  if (!user || (write.op !== 'create' && write.op !== 'edit')) {
    return;
  }
  const id = write.op === 'create' ? write.body.id : write.entryId;
  const {shown} = await readEntryState(tx, user, id);
  const isGone = ['entry_deleted', 'entry_missing'].includes(error?.code ?? '');
  if (write.op === 'edit' && shown && !isGone) {
    await removeWrites(tx, [item]);
    return queueEdit({...action, user}, shown, fields);
  }
  // A deleted entry's id stays dead, so the draft returns under a new one.
  const keepsId =
    write.op === 'create'
      ? error?.code !== 'id_taken' && error?.code !== 'entry_deleted'
      : error?.code === 'entry_missing';
  const madeAt =
    (write.op === 'create' && write.body.createdAt) || item.savedAt;
  const creation = creationOf(keepsId ? id : newId(), fields, madeAt, now);
  await replaceWrite(tx, item.seq, newId(), creation);
}

function withText(write: Write, typed: string): Write {
  const text = typed.trim();
  switch (write.op) {
    case 'comment':
      refuseIfAny(checkComment(text));
      return {...write, body: {...write.body, text}};
    case 'feedback':
      refuseIfAny(checkFeedback(text));
      return {...write, body: {...write.body, text}};
    case 'react': {
      const body = {...write.body, reason: text || null};
      refuseIfAny(checkReaction(body));
      return {...write, body};
    }
    default:
      return write;
  }
}

export function createQueue(
  parts: ActionParts,
  syncStatus: StoreApi<SyncStatus>,
): Queue {
  const {db, session} = parts;
  const userId = (): string | null => session.user?.id ?? null;

  function onItem(
    seq: number,
    work: (action: Mending, item: QueuedWrite) => Promise<void>,
  ): Promise<void> {
    return act(parts, session.user, async action => {
      const queue = await readWritesVisibleTo(
        action.tx,
        action.user?.id ?? null,
      );
      const item = queue.find(queued => queued.seq === seq);
      if (!item || mayHaveLanded(item)) {
        throw refusalOf({code: 'already_sent'});
      }
      await work(action, item);
      action.tx.touch('all');
    });
  }

  function waitReasonOf(item: QueuedWrite, isHeldBack: boolean): WaitReason {
    const {online, trouble} = syncStatus.getState();
    if (item.userId && !session.credentials) {
      return 'sign_in';
    }
    if (isHeldBack) {
      return 'earlier_write';
    }
    if (!online) {
      return 'offline';
    }
    return trouble ? 'retrying' : 'uploading';
  }

  async function takeLost(
    each: (action: Action, entry: Entry) => Promise<void>,
  ): Promise<void> {
    await act(parts, session.requireUser(), async action => {
      const lost = await readLostEntries(action.tx, action.user.id);
      for (const entry of lost) {
        await each(action, entry);
      }
      await removeSalvage(
        action.tx,
        lost.map(({id}) => id),
      );
      action.tx.touch();
    });
  }

  return {
    counts: () =>
      db.read(async sql => {
        const [counts] = await sql.all<{pending: number; failed: number}>(
          `SELECT count(*) - count(error) AS pending, count(error) AS failed
          FROM outbox WHERE user_id IS NULL OR user_id = ?`,
          userId(),
        );
        return counts;
      }),

    list: () =>
      db.read(async sql => {
        const queue = await readWritesVisibleTo(sql, userId());
        const waiting = heldBack(queue);
        const mirrored = await mirroredWithIds(
          sql,
          queue.flatMap(({write}) => entryIdOf(write) ?? []),
        );
        const copies = new Map(mirrored.map(entry => [entry.id, entry]));
        return queue.map(item => ({
          ...item,
          waitsFor: item.error ? null : waitReasonOf(item, waiting.has(item)),
          serverCopy: copies.get(entryIdOf(item.write) ?? '') ?? null,
        }));
      }),

    retry: seq =>
      onItem(seq, (action, item) =>
        item.write.op === 'create' || item.write.op === 'edit'
          ? resendEntry(action, item, item.write.body)
          : replaceWrite(action.tx, seq, action.newId(), item.write),
      ),

    reviseEntry: (seq, fields) =>
      onItem(seq, (action, item) => resendEntry(action, item, fields)),

    reviseText: (seq, text) =>
      onItem(seq, ({tx, newId}, {write}) =>
        replaceWrite(tx, seq, newId(), withText(write, text)),
      ),

    discard: seq =>
      onItem(seq, async ({tx}, item) =>
        removeWrites(
          tx,
          item.write.op === 'create'
            ? await readWritesOnEntry(tx, item.userId, item.write.body.id)
            : [item],
        ),
      ),

    lostEntries: () => db.read(sql => readLostEntries(sql, userId())),

    resendLost: () =>
      takeLost((action, entry) =>
        enqueue(action, {
          op: 'create',
          body: {...tidyEntry(entry), id: entry.id, createdAt: entry.createdAt},
        }),
      ),

    dismissLost: () => takeLost(async () => undefined),
  };
}
