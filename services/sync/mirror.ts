import {hexIdAt} from '../../models/packedEntries';
import type {PackedRows, RangeRequest} from '../../models/pages';
import {type Instant, SECOND} from '../../models/time';
import {monthsIn} from '../../rules/storage';
import {contains} from '../../rules/spans';
import {eraseAccount} from '../database/accounts';
import {storeComments} from '../database/comments';
import {
  removeEntries,
  removeSpan,
  secondsIn,
  storeEntries,
} from '../database/entryStorage';
import {
  cutFromFact,
  readAccountIds,
  readFact,
  writeFact,
} from '../database/facts';
import {readGeyserIds, storeGeysers} from '../database/geysers';
import {Holdings} from '../database/holdings';
import {storeParkPredictions} from '../database/parkPredictions';
import {removeOrphanReactions, storeReactions} from '../database/reactions';
import {removeSalvage} from '../database/salvage';
import type {Transaction} from '../database/sql';

async function applyGeysers(
  tx: Transaction,
  {geysers}: PackedRows,
): Promise<void> {
  if (geysers.length > 0) {
    await storeGeysers(tx, geysers);
    tx.touch(geysers.map(({id}) => id));
  }
}

async function storeChangedEntries(
  tx: Transaction,
  {entries, comments, reactions, deleted}: PackedRows,
  answersUpload: boolean,
): Promise<void> {
  const seconds = secondsIn(entries);
  const changedIds = seconds.map((_time, index) => hexIdAt(entries, index));
  const deletedIds = deleted.flatMap(({kind, id}) =>
    kind === 'entry' ? id : [],
  );
  if (changedIds.length + deletedIds.length === 0) {
    return;
  }
  const formerGeysers = await removeEntries(tx, [...changedIds, ...deletedIds]);
  const holdings = await Holdings.read(tx);
  const heldSpans = entries.geyserIds.map(id => holdings.of(id));
  const accountIds = await readAccountIds(tx);
  const isOwn = entries.authors.map(([id]) => accountIds.includes(id ?? ''));
  const keep = (index: number): boolean =>
    heldSpans[entries.geyser[index]].some(span =>
      contains(span, seconds[index] * SECOND),
    ) ||
    // What a user has sent must not vanish because its day was never downloaded.
    (isOwn[entries.author[index]] &&
      (answersUpload || formerGeysers.has(changedIds[index])));

  await storeEntries(tx, entries, {keep});
  await storeComments(tx, comments);
  await storeReactions(tx, reactions);
  await removeOrphanReactions(tx);
  await removeSalvage(tx, [...changedIds, ...deletedIds]);
  tx.touch([...entries.geyserIds, ...formerGeysers.values()]);
}

/** Applies the rows of `/sync` or `/batch`, as far as they concern time that the phone holds. */
export async function applyChanges(
  tx: Transaction,
  rows: PackedRows,
  source: 'sync' | 'upload',
): Promise<void> {
  await applyGeysers(tx, rows);
  await storeChangedEntries(tx, rows, source === 'upload');
  if (rows.predictions.length > 0) {
    await storeParkPredictions(tx, rows.predictions);
    tx.touch(rows.predictions.map(({geyserId}) => geyserId));
  }
  for (const {kind, id} of rows.deleted) {
    if (kind === 'author') {
      await eraseAccount(tx, id);
    }
  }
}

/** Empties a range for the rows that replace it, and records it as held. */
async function claimRange(
  tx: Transaction,
  {only, except, ...span}: RangeRequest,
  now: Instant,
): Promise<void> {
  const geyserIds =
    only ??
    (except && (await readGeyserIds(tx)).filter(id => !except.includes(id)));
  await removeSpan(tx, span, geyserIds);

  const holdings = await Holdings.read(tx);
  holdings.add(span, geyserIds);
  await holdings.write(tx);
  await cutFromFact(tx, 'purgeSpans', span);
  if (!geyserIds) {
    await cutFromFact(tx, 'staleSpans', span);
  }
  const months = monthsIn({from: span.from, to: Math.min(span.to, now)});
  await writeFact(tx, 'downloadedAt', {
    ...(await readFact(tx, 'downloadedAt')),
    ...Object.fromEntries(months.map(month => [month, now])),
  });
  tx.touch(only ?? 'all');
}

/** Makes these ranges of the mirror exactly what the server sent for them. */
export async function applyRanges(
  tx: Transaction,
  ranges: readonly RangeRequest[],
  rows: PackedRows,
  now: Instant,
  authorKeys?: number[],
): Promise<void> {
  await applyGeysers(tx, rows);
  for (const range of ranges) {
    await claimRange(tx, range, now);
  }
  await storeEntries(tx, rows.entries, {authorKeys});
  await storeComments(tx, rows.comments);
  await storeReactions(tx, rows.reactions);
  await removeOrphanReactions(tx);
  await storeParkPredictions(tx, rows.predictions);
}
