import type {User} from '../../models/account';
import {type Instant, wholeSecond} from '../../models/time';
import type {QueuedWrite, ShownEntry, SyncState} from '../../models/views';
import {type Creation, entryIdOf} from '../../models/writes';
import {firstVersion} from '../../rules/firstVersion';
import {byTime} from '../../rules/timeOrder';
import {tidyEntry} from '../../rules/validation';
import {mirroredWithIds} from '../database/entryQueries';
import {readWritesBy} from '../database/outbox';
import {readReaction} from '../database/reactions';
import type {Sql} from '../database/sql';

/** How the entries that the user's outbox changes look to them. Null for one that they deleted. */
export type Overlay = Map<string, ShownEntry | null>;

export const syncStateOf = (item: QueuedWrite): SyncState =>
  item.error ? 'failed' : 'pending';

/** How a new entry shows while the server lacks it. */
export function pendingEntryOf(
  {body}: Creation,
  user: User,
  savedAt: Instant,
): ShownEntry {
  return {
    ...firstVersion(body, user, body.createdAt ?? wholeSecond(savedAt)),
    serverId: null,
    syncState: 'pending',
  };
}

async function applyWrite(
  sql: Sql,
  user: User,
  entry: ShownEntry | null,
  item: QueuedWrite,
): Promise<ShownEntry | null> {
  const {write} = item;
  if (write.op === 'create' && !(entry && item.error)) {
    return {
      ...pendingEntryOf(write, user, item.savedAt),
      // The server's row is there when the upload landed and its answer did not.
      ...entry,
      ...tidyEntry(write.body),
      syncState: syncStateOf(item),
    };
  }
  // After any other failure the server's copy wins, and the draft waits in the queue.
  if (!entry || item.error) {
    return entry;
  }
  if (write.op === 'delete') {
    return null;
  }
  if (write.op === 'edit') {
    return {...entry, ...tidyEntry(write.body), syncState: 'pending'};
  }
  if (write.op === 'react' && !(await readReaction(sql, entry.id, user.id))) {
    const count = write.body.kind === 'flag' ? 'flagCount' : 'confirmCount';
    return {...entry, [count]: entry[count] + 1};
  }
  return entry;
}

/** Lays these writes, or else all of the user's, over the mirror. */
export async function readOverlay(
  sql: Sql,
  user: User | null,
  writes?: QueuedWrite[],
): Promise<Overlay> {
  const items = user ? (writes ?? (await readWritesBy(sql, user.id))) : [];
  if (!user || items.length === 0) {
    return new Map();
  }
  const mirrored = await mirroredWithIds(
    sql,
    items.flatMap(({write}) => entryIdOf(write) ?? []),
  );
  const overlay: Overlay = new Map(mirrored.map(entry => [entry.id, entry]));
  for (const item of items) {
    const id = entryIdOf(item.write);
    if (id) {
      overlay.set(
        id,
        await applyWrite(sql, user, overlay.get(id) ?? null, item),
      );
    }
  }
  return overlay;
}

/** A query's mirror rows with the overlay applied, oldest first. `matches` is the query's condition. */
export function layOver<Row extends {id: string; time: number}>(
  rows: Row[],
  overlay: Overlay,
  matches: (entry: ShownEntry) => boolean,
): (Row | ShownEntry)[] {
  if (overlay.size === 0) {
    return rows.sort(byTime);
  }
  return [
    ...rows.filter(row => !overlay.has(row.id)),
    ...[...overlay.values()].filter(
      (entry): entry is ShownEntry => entry !== null && matches(entry),
    ),
  ].sort(byTime);
}
