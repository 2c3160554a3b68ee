import type {Entry} from '../../models/entry';
import {type Instant, toIso} from '../../models/time';
import {LIMITS} from '../../rules/validation';
import {insertEntries} from '../database/entries';
import {refreshActiveGeysers} from '../database/geysers';
import {readSite} from '../database/site';
import type {Db} from '../database/tables';
import {type FileEruption, readEruptions} from '../files/eruptions';
import {RowProblem} from '../files/rows';
import {readCatalogue} from './catalogue';
import {derivedId} from './derivedId';
import {openRepeatCounter, type RepeatCounter} from './repeatCounter';
import {type Importer, runImport} from './runImport';

/** Two observers may report the very same thing, so a row's id also says which of its repeats it is. */
function idOf(
  eruption: FileEruption,
  geyserId: string,
  repeats: RepeatCounter,
): string {
  if (eruption.id) {
    if (repeats.count(`id ${eruption.id}`) > 1) {
      throw new RowProblem(
        'An earlier row has the same id. For a new eruption, leave the id empty.',
      );
    }
    return eruption.id;
  }
  const {time, type, uncertaintyMin, durationSec, observer, text, attachments} =
    eruption;
  const content = JSON.stringify([
    geyserId,
    type,
    uncertaintyMin,
    durationSec,
    observer,
    text,
    attachments,
  ]);
  const firstId = derivedId(time, content);
  const repeat = repeats.count(firstId);
  return repeat === 1 ? firstId : derivedId(time, content + repeat);
}

function toEntry(
  eruption: FileEruption,
  id: string,
  geyserId: string,
  now: Instant,
): Entry {
  return {
    id,
    geyserId,
    kind: 'eruption',
    time: eruption.time,
    uncertaintyMin: eruption.uncertaintyMin,
    type: eruption.type,
    durationSec: eruption.durationSec,
    text: eruption.text,
    attachments: eruption.attachments,
    authorId: null,
    authorName: eruption.observer,
    status: eruption.status,
    confirmCount: 0,
    flagCount: 0,
    rev: 1,
    createdAt: eruption.time,
    updatedAt: now,
  };
}

/** A tombstone counts as known, so that an old export cannot bring back what its author deleted. */
async function withoutKnown(db: Db, entries: Entry[]): Promise<Entry[]> {
  const ids = entries.map(({id}) => id);
  const rows = await db
    .selectFrom('entries')
    .select('id')
    .where('id', 'in', ids)
    .unionAll(db.selectFrom('tombstones').select('id').where('id', 'in', ids))
    .execute();
  const known = new Set(rows.map(({id}) => id));
  return entries.filter(({id}) => !known.has(id));
}

export const importEruptions: Importer = async (store, path, options = {}) => {
  const catalogue = await readCatalogue(store.db);
  const {demo} = await readSite(store.db);
  const repeats = openRepeatCounter();
  try {
    const summary = await runImport(store, options, {
      rows: readEruptions(path, options),
      prepare(eruption) {
        if (eruption.isSimulated && !demo) {
          throw new RowProblem(
            'This eruption was simulated by a demo, and cannot go into a real site.',
          );
        }
        const geyserId = catalogue.require(eruption.geyser).id;
        const now = store.now();
        if (eruption.time > now + LIMITS.future) {
          throw new RowProblem(
            `The time ${toIso(eruption.time)} is in the future.`,
          );
        }
        return toEntry(
          eruption,
          idOf(eruption, geyserId, repeats),
          geyserId,
          now,
        );
      },
      async save(entries) {
        const fresh = await withoutKnown(store.db, entries);
        const added =
          options.dryRun || fresh.length === 0
            ? fresh.length
            : await store.commit(commit => insertEntries(commit, fresh));
        return {added, updated: 0};
      },
    });
    if (!options.dryRun && summary.added > 0) {
      await store.commit(refreshActiveGeysers);
    }
    return summary;
  } finally {
    repeats.close();
  }
};
