import type {AnswerHead} from '../../models/pages';
import {ALL_TIME, FOREVER} from '../../models/time';
import {gapsIn} from '../../rules/spans';
import {authorKeyOf} from '../database/authors';
import {mirroredByAuthor} from '../database/entryQueries';
import {removeSpan} from '../database/entryStorage';
import {
  readAccountIds,
  readFact,
  type SyncPosition,
  writeFact,
} from '../database/facts';
import {Holdings} from '../database/holdings';
import {storeSalvage} from '../database/salvage';
import type {Transaction} from '../database/sql';
import {refusalOf} from '../refusal';

/**
 * The server was restored from a backup. Held rows stay on screen until fresh ones replace them,
 * so that losing the signal halfway does not leave an empty app.
 */
async function beginRebuild(tx: Transaction): Promise<void> {
  for (const authorId of await readAccountIds(tx)) {
    const key = await authorKeyOf(tx, authorId);
    const all = {since: -FOREVER, limit: -1};
    await storeSalvage(tx, await mirroredByAuthor(tx, key, all));
  }
  const held = (await Holdings.read(tx)).ofAny();
  for (const unheld of gapsIn(ALL_TIME, held)) {
    await removeSpan(tx, unheld);
  }
  await tx.run('DELETE FROM reactions');
  await writeFact(tx, 'reactionsLoadedFor', null);
  await writeFact(tx, 'staleSpans', held);
  tx.touch('all');
}

/** The gate for every answer that carries rows. Returns the phone's position in the answer's epoch. */
export async function admitAnswer(
  tx: Transaction,
  {epoch, asOf}: AnswerHead,
): Promise<SyncPosition> {
  const known = await readFact(tx, 'position');
  if (known?.epoch === epoch && asOf < known.asOf) {
    // Only a cache or a lagging copy of the server can cause this. Its rows could undo newer ones.
    throw refusalOf({code: 'server_trouble'});
  }
  if (known && known.epoch !== epoch) {
    await beginRebuild(tx);
  }
  const position =
    known?.epoch === epoch
      ? {...known, asOf}
      : {epoch, asOf, cursor: asOf, hasCatalogue: false};
  await writeFact(tx, 'position', position);
  return position;
}
