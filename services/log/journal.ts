import type {EntryFields} from '../../models/entry';
import {SECOND, wholeSecond} from '../../models/time';
import type {EntryDetail, ShownEntry} from '../../models/views';
import type {Feedback, NewReaction} from '../../models/writes';
import {
  checkComment,
  checkFeedback,
  checkReaction,
  LIMITS,
  reactionObstacle,
} from '../../rules/validation';
import {appendWrite, readWritesBy} from '../database/outbox';
import {refusalOf, refuseIfAny} from '../refusal';
import {act, type ActionParts} from './actions';
import {
  type Action,
  creationOf,
  enqueue,
  queueDelete,
  queueEdit,
} from './entryWrites';
import {pendingEntryOf} from './overlay';
import type {Reader} from './reader';
import {readEntryDetail, readEntryState} from './views';

/**
 * What users write. Each call resolves once the write is committed to the outbox, and rejects with a
 * `Refusal` having stored nothing. A form makes its `id` when it opens, so that saving twice saves once.
 */
export interface Journal {
  /** Returns the entry as the log now shows it. */
  logEntry(id: string, fields: EntryFields): Promise<ShownEntry | null>;
  /** `seen` is the entry as the form first showed it. */
  editEntry(seen: ShownEntry, fields: EntryFields): Promise<void>;
  deleteEntry(id: string): Promise<void>;
  comment(id: string, entryId: string, text: string): Promise<void>;
  react(entryId: string, reaction: NewReaction): Promise<void>;
  sendFeedback(id: string, feedback: Feedback): Promise<void>;
  /** The user's other entry of this kind for the same geyser within 2 minutes, if there is one. */
  findDuplicate(fields: EntryFields, ownId: string): Promise<ShownEntry | null>;
}

async function requireEntry(
  {tx, user}: Action,
  entryId: string,
): Promise<EntryDetail> {
  const detail = await readEntryDetail(tx, user, entryId);
  if (!detail) {
    throw refusalOf({code: 'entry_deleted'});
  }
  return detail;
}

export function createJournal(parts: ActionParts, reader: Reader): Journal {
  const {session} = parts;
  const asUser = async <Result>(work: (action: Action) => Promise<Result>) =>
    act(parts, session.requireUser(), work);

  return {
    logEntry: (id, fields) =>
      asUser(async action => {
        const {tx, user, now} = action;
        const {shown, writes} = await readEntryState(tx, user, id);
        if (shown) {
          // The form came back after it was saved. Anything typed since then is an edit.
          await queueEdit(action, shown, fields);
          return (await readEntryState(tx, user, id)).shown;
        }
        refuseIfAny(writes.length > 0 ? [{code: 'entry_deleted'}] : []);
        const creation = creationOf(id, fields, now, now);
        await enqueue(action, creation);
        return pendingEntryOf(creation, user, now);
      }),

    editEntry: (seen, fields) =>
      asUser(action => queueEdit(action, seen, fields)),

    deleteEntry: id => asUser(action => queueDelete(action, id)),

    comment: (id, entryId, text) =>
      asUser(async action => {
        refuseIfAny(checkComment(text));
        const {entry, comments} = await requireEntry(action, entryId);
        if (entry.status === 'hidden') {
          throw refusalOf({code: 'entry_hidden'});
        }
        if (!comments.some(comment => comment.id === id)) {
          const body = {id, text: text.trim(), time: wholeSecond(action.now)};
          await enqueue(action, {op: 'comment', entryId, body});
        }
      }),

    react: (entryId, {kind, reason}) =>
      asUser(async action => {
        refuseIfAny(checkReaction({kind, reason}));
        const {entry, ownReaction} = await requireEntry(action, entryId);
        const code = reactionObstacle(
          entry,
          action.user.id,
          ownReaction !== null && ownReaction.syncState !== 'failed',
        );
        refuseIfAny(code ? [{code}] : []);
        const body = {kind, reason: reason?.trim() || null};
        await enqueue(action, {op: 'react', entryId, body});
      }),

    sendFeedback: (id, {text, deviceInfo}) =>
      act(parts, null, async ({tx, now}) => {
        refuseIfAny(checkFeedback(text));
        if ((await readWritesBy(tx, null)).every(({key}) => key !== id)) {
          await appendWrite(tx, {
            key: id,
            userId: null,
            write: {op: 'feedback', body: {text: text.trim(), deviceInfo}},
            savedAt: now,
            error: null,
          });
          tx.touch();
        }
      }),

    async findDuplicate({geyserId, kind, time}, ownId) {
      const near = {
        from: wholeSecond(time) - LIMITS.duplicateWithin,
        to: wholeSecond(time) + LIMITS.duplicateWithin + SECOND,
      };
      const duplicate = (await reader.entriesIn(near, geyserId)).find(
        entry =>
          entry.id !== ownId &&
          entry.kind === kind &&
          entry.authorId === session.user?.id,
      );
      return duplicate ?? null;
    },
  };
}
