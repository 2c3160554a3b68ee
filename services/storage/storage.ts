import type {Instant, ParkMonth} from '../../models/time';
import {spanOfMonth} from '../../rules/parkTime';
import {joinSpans} from '../../rules/spans';
import {type KeepReason, reasonsToKeep} from '../../rules/storage';
import type {Session} from '../account/session';
import type {Changes} from '../changes';
import type {Database} from '../database/database';
import {cutFromFact, readFact, writeFact} from '../database/facts';
import {Holdings} from '../database/holdings';
import type {Transaction} from '../database/sql';
import {readProtections} from './protections';
import {purge} from './purge';
import {readFileSize, readUsage, type StorageUsage} from './usage';

export interface Deletion {
  deleted: ParkMonth[];
  kept: {month: ParkMonth; keptFor: KeepReason[]}[];
  /** By how much the file really shrank. */
  freedBytes: number;
}

export interface Storage {
  usage(): Promise<StorageUsage>;
  /** Deletes those that are not protected, from this phone alone. */
  deleteMonths(months: readonly ParkMonth[]): Promise<Deletion>;
}

interface Parts {
  db: Database;
  session: Session;
  changes: Changes;
  now(): Instant;
}

/** The moment of deletion: one small commit. If the app is killed after it, the next launch finishes the purge. */
async function recordAsDeleted(
  tx: Transaction,
  months: readonly ParkMonth[],
): Promise<void> {
  const spans = months.map(spanOfMonth);
  const holdings = await Holdings.read(tx);
  for (const span of joinSpans(spans)) {
    holdings.remove(span);
    await cutFromFact(tx, 'staleSpans', span);
  }
  await holdings.write(tx);
  const unfinished = (await readFact(tx, 'purgeSpans')) ?? [];
  await writeFact(tx, 'purgeSpans', joinSpans([...unfinished, ...spans]));
}

/** Finishes a deletion that the app was killed in. */
export function finishDeletion(db: Database): Promise<void> {
  return db.inOneTurn(async (sql, transact) => {
    if ((await readFact(sql, 'purgeSpans'))?.length) {
      await purge(sql, transact);
    }
  });
}

export function createStorage({db, session, changes, now}: Parts): Storage {
  return {
    usage: () =>
      db.read(async sql =>
        readUsage(sql, await readProtections(sql, session.user, now())),
      ),

    deleteMonths: months =>
      db.inOneTurn(async (sql, transact) => {
        const sizeBefore = await readFileSize(sql);
        const outcome = await transact(async tx => {
          const protections = await readProtections(tx, session.user, now());
          const judged = months.map(month => ({
            month,
            keptFor: reasonsToKeep(month, protections),
          }));
          const deleted = judged.flatMap(({month, keptFor}) =>
            keptFor.length === 0 ? month : [],
          );
          await recordAsDeleted(tx, deleted);
          return {
            deleted,
            kept: judged.filter(({keptFor}) => keptFor.length > 0),
          };
        });
        try {
          await purge(sql, transact);
        } finally {
          changes.announce({geyserIds: 'all'});
        }
        const freedBytes = Math.max(0, sizeBefore - (await readFileSize(sql)));
        return {...outcome, freedBytes};
      }),
  };
}
