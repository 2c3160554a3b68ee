import type {Geyser} from '../../models/geyser';
import {STARTER_CATALOGUE} from '../../models/starterCatalogue';
import {DAY, type Instant, wholeSecond} from '../../models/time';
import {inChunks} from './chunks';
import type {Commit} from './commit';
import type {Db} from './tables';

const ACTIVE_FOR = 365 * DAY;
const STARTER_IDS = new Set(STARTER_CATALOGUE.map(geyser => geyser.id));

/** All of them, or those that changed after this stamp. */
export async function readGeysers(
  db: Db,
  changedAfter?: Instant,
): Promise<Geyser[]> {
  const all = db.selectFrom('geysers').selectAll();
  const rows = await (
    changedAfter === undefined
      ? all.orderBy('id')
      : all.where('stamp', '>', changedAfter)
  ).execute();
  return rows.map(row => ({
    id: row.id,
    name: row.name,
    area: row.area,
    lat: row.lat,
    lon: row.lon,
    hasNpsPrediction: row.hasNpsPrediction === 1,
    isActive: row.isActive === 1,
    updatedAt: row.updatedAt,
  }));
}

/** Adds the geysers, or replaces those with the same id. An id may appear only once. */
export async function saveGeysers(
  {db, stamp}: Commit,
  geysers: readonly Geyser[],
): Promise<void> {
  for (const chunk of inChunks(geysers)) {
    await db
      .insertInto('geysers')
      .values(
        chunk.map(geyser => ({
          ...geyser,
          hasNpsPrediction: Number(geyser.hasNpsPrediction),
          isActive: Number(geyser.isActive),
          stamp,
        })),
      )
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(({ref}) => ({
          name: ref('excluded.name'),
          area: ref('excluded.area'),
          lat: ref('excluded.lat'),
          lon: ref('excluded.lon'),
          hasNpsPrediction: ref('excluded.hasNpsPrediction'),
          isActive: ref('excluded.isActive'),
          updatedAt: ref('excluded.updatedAt'),
          stamp,
        })),
      )
      .execute();
  }
}

/** A geyser is active while it is in the starter catalogue or was reported in the past year. */
export async function refreshActiveGeysers(commit: Commit): Promise<void> {
  const {db, now} = commit;
  const reported = await db
    .selectFrom('geysers')
    .select('id')
    .where(({exists, selectFrom}) =>
      exists(
        selectFrom('entries')
          .select('time')
          .whereRef('geyserId', '=', 'geysers.id')
          .where('time', '>=', now - ACTIVE_FOR)
          .where('status', '<>', 'hidden'),
      ),
    )
    .execute();
  const active = new Set([...STARTER_IDS, ...reported.map(({id}) => id)]);
  const changed = (await readGeysers(db))
    .filter(geyser => geyser.isActive !== active.has(geyser.id))
    .map(geyser => ({
      ...geyser,
      isActive: !geyser.isActive,
      updatedAt: wholeSecond(now),
    }));
  await saveGeysers(commit, changed);
}
