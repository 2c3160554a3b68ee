import type {Entry} from '../models/entry';
import type {Span} from '../models/time';
import type {SyncState} from '../models/views';
import {contains} from './spans';

export interface ListedEntry extends Entry {
  syncState: SyncState;
  isStored: boolean;
}

export interface StoredEntries {
  entries: (Entry & {syncState: SyncState})[];
  held: Span[];
  /** Entries whose deletion has not been uploaded. */
  deletedIds: string[];
}

/** Newest first. The phone knows best for the times that it holds, and the server fills in the rest. */
export function mergeOwnEntries(
  {entries, held, deletedIds}: StoredEntries,
  fromServer: readonly Entry[],
): ListedEntry[] {
  const known = new Set([...entries.map(({id}) => id), ...deletedIds]);
  const elsewhere = fromServer.filter(
    ({id, time}) => !known.has(id) && !held.some(span => contains(span, time)),
  );
  return [
    ...entries.map(entry => ({...entry, isStored: true})),
    ...elsewhere.map(entry => ({
      ...entry,
      syncState: 'synced' as const,
      isStored: false,
    })),
  ].sort((a, b) => b.time - a.time);
}
