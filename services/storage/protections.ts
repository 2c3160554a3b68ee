import type {User} from '../../models/account';
import {ALL_TIME, type Instant} from '../../models/time';
import {entryIdOf} from '../../models/writes';
import {PROTECTED_ERUPTIONS, type Protections} from '../../rules/storage';
import {mirroredWithIds} from '../database/entryQueries';
import {readFavourites} from '../database/favourites';
import {readAllWrites} from '../database/outbox';
import type {Sql} from '../database/sql';
import {readOverlay} from '../log/overlay';
import {readEruptionsUntil} from '../log/views';

/** Every account's writes count, failed ones too. */
async function readUploadTimes(sql: Sql): Promise<Instant[][]> {
  const writes = (await readAllWrites(sql)).map(({write}) => write);
  const mirrored = await mirroredWithIds(
    sql,
    writes.flatMap(write => entryIdOf(write) ?? []),
  );
  const timeOf = new Map<string | null, Instant>(
    mirrored.map(({id, time}) => [id, time]),
  );
  return writes.map(write => {
    const hasTime = write.op === 'create' || write.op === 'edit';
    if (write.op === 'create' && !timeOf.has(write.body.id)) {
      timeOf.set(write.body.id, write.body.time);
    }
    return [
      timeOf.get(entryIdOf(write)) ?? [],
      hasTime ? write.body.time : [],
    ].flat();
  });
}

async function readLastEruptionTimes(
  sql: Sql,
  user: User | null,
): Promise<Protections['favourites']> {
  const histories = await readEruptionsUntil(
    sql,
    await readOverlay(sql, user),
    (await readFavourites(sql)).map(geyserId => ({geyserId, span: ALL_TIME})),
    4 * PROTECTED_ERUPTIONS,
    // The earliest one read may lack some of its reports.
    found => found.length > PROTECTED_ERUPTIONS + 1,
  );
  const favourites = new Map<string, Instant[]>();
  for (const [geyserId, {reports, eruptions}] of histories) {
    const ids = new Set(
      eruptions.slice(-PROTECTED_ERUPTIONS).flatMap(({reportIds}) => reportIds),
    );
    favourites.set(
      geyserId,
      reports.filter(({id}) => ids.has(id)).map(({time}) => time),
    );
  }
  return favourites;
}

export async function readProtections(
  sql: Sql,
  user: User | null,
  now: Instant,
): Promise<Protections> {
  return {
    now,
    favourites: await readLastEruptionTimes(sql, user),
    uploads: await readUploadTimes(sql),
  };
}
