import type {User} from '../../models/account';
import type {EntryFields} from '../../models/entry';
import type {Problem} from '../../models/problem';
import {type Instant, wholeSecond} from '../../models/time';
import type {QueuedWrite, ShownEntry} from '../../models/views';
import type {Creation, Write} from '../../models/writes';
import {
  checkEntryEdit,
  checkNewEntry,
  LIMITS,
  sameContent,
  tidyEntry,
} from '../../rules/validation';
import {appendWrite, removeWrites, replaceWrite} from '../database/outbox';
import {removeSalvage} from '../database/salvage';
import type {Transaction} from '../database/sql';
import {describeProblem, refusalOf, refuseIfAny} from '../refusal';
import {readEntryState} from './views';

/** One user action, inside its transaction. */
export interface Action<Who = User> {
  tx: Transaction;
  user: Who;
  now: Instant;
  newId(): string;
}

export async function enqueue(
  {tx, user, now, newId}: Action<User | null>,
  write: Write,
  failure?: Problem,
): Promise<void> {
  await appendWrite(tx, {
    key: newId(),
    userId: user?.id ?? null,
    write,
    savedAt: now,
    error: failure ? describeProblem(failure) : null,
  });
  tx.touch(
    'body' in write && 'geyserId' in write.body ? [write.body.geyserId] : [],
  );
}

export function creationOf(
  id: string,
  fields: EntryFields,
  madeAt: Instant,
  now: Instant,
): Creation {
  // What the user mends after the queue's age limit counts as made today.
  const createdAt = wholeSecond(madeAt < now - LIMITS.queueAge ? now : madeAt);
  refuseIfAny(checkNewEntry(fields, createdAt, now));
  return {op: 'create', body: {...tidyEntry(fields), id, createdAt}};
}

/** The server may have accepted it, so it can no longer be changed or withdrawn. */
export const mayHaveLanded = (item: QueuedWrite): boolean =>
  item.attempts > 0 && !item.error;

function requireAuthor(entry: ShownEntry, user: User): void {
  if (entry.authorId !== user.id) {
    throw refusalOf({code: 'not_author'});
  }
}

/** `seen` is the entry as the form showed it. If it has changed since, the edit is kept as a failed draft. */
export async function queueEdit(
  action: Action,
  seen: ShownEntry,
  fields: EntryFields,
): Promise<void> {
  const {tx, user, now, newId} = action;
  const entryId = seen.id;
  const {shown, writes} = await readEntryState(tx, user, entryId);
  const editOf = (baseRev: number): Write => ({
    op: 'edit',
    entryId,
    body: {...tidyEntry(fields), baseRev},
  });
  requireAuthor(seen, user);
  tx.touch([seen.geyserId, fields.geyserId]);

  if (shown && shown.syncState !== 'failed' && sameContent(shown, fields)) {
    return;
  }
  if (!shown || !sameContent(shown, seen)) {
    refuseIfAny(checkEntryEdit(fields, seen, now));
    const code = shown ? 'entry_changed' : 'entry_deleted';
    return enqueue(action, editOf(seen.rev), {code});
  }

  // The write that gives the entry its present content, if one is queued.
  const last = writes
    .filter(({write, error}) =>
      error
        ? write.op === 'create' && shown.syncState === 'failed'
        : write.op === 'create' || write.op === 'edit',
    )
    .pop();
  if (last?.write.op === 'create' && !mayHaveLanded(last)) {
    const creation = creationOf(entryId, fields, shown.createdAt, now);
    return replaceWrite(tx, last.seq, newId(), creation);
  }
  refuseIfAny(checkEntryEdit(fields, shown, now));
  if (last?.write.op !== 'edit') {
    return enqueue(action, editOf(last ? 1 : shown.rev));
  }
  const {baseRev} = last.write.body;
  return mayHaveLanded(last)
    ? enqueue(action, editOf(baseRev + 1))
    : replaceWrite(tx, last.seq, newId(), editOf(baseRev));
}

export async function queueDelete(action: Action, id: string): Promise<void> {
  const {tx, user} = action;
  const {shown, mirrored, writes} = await readEntryState(tx, user, id);
  if (!shown) {
    return;
  }
  requireAuthor(shown, user);
  // A creation in flight is settled first. Otherwise it could land after its own deletion.
  const inFlight = writes.find(
    item => item.write.op === 'create' && mayHaveLanded(item),
  );
  await removeWrites(
    tx,
    writes.filter(item => item !== inFlight),
  );
  await removeSalvage(tx, [id]);
  if (mirrored || inFlight) {
    await enqueue(action, {op: 'delete', entryId: id});
  }
  tx.touch([shown.geyserId, (mirrored ?? shown).geyserId]);
}
