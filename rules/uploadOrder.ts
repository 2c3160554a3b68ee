import type {QueuedWrite} from '../models/views';
import {entryIdOf} from '../models/writes';

/**
 * The writes that must wait for an earlier one's outcome: anything on an entry that is not yet created,
 * and an edit that builds on a pending edit. `queue` is one user's, oldest first.
 */
export function heldBack(queue: readonly QueuedWrite[]): Set<QueuedWrite> {
  const uncreated = new Set<string | null>();
  const beingEdited = new Set<string | null>();
  const waiting = new Set<QueuedWrite>();
  for (const item of queue) {
    const {op} = item.write;
    const entryId = entryIdOf(item.write);
    if (uncreated.has(entryId) || (op === 'edit' && beingEdited.has(entryId))) {
      waiting.add(item);
    }
    if (op === 'create') {
      uncreated.add(entryId);
    } else if (op === 'edit' && !item.error) {
      beingEdited.add(entryId);
    }
  }
  return waiting;
}
