import {type Expression, sql, type SqlBool} from 'kysely';

import type {AnswerHead} from '../../models/pages';
import {type Instant, type Span} from '../../models/time';
import {readGeysers} from '../database/geysers';
import {readSite} from '../database/site';
import type {Store} from '../database/store';
import {
  type Matching,
  NO_ROWS,
  readHead,
  type Reading,
  readingAs,
  readPredictions,
  readWholeEntries,
  type Rows,
  type SyncPage,
} from './rows';

/** How many changed rows one request passes over for a phone that does not hold them. */
export const SCAN_LIMIT = 50_000;

interface ChangesRequest {
  since: Instant;
  /** Left out, every change is wanted. */
  held?: Span[];
  limit: number;
  token?: string;
}

type Changes = Rows & {cursor: Instant};

type Synced = 'entries' | 'predictions' | 'tombstones';

const isHeld = (column: string, held: Span[]): Expression<SqlBool>[] =>
  held.map(
    ({from, to}) =>
      sql`(${sql.ref(column)} >= ${from} and ${sql.ref(column)} < ${to})`,
  );

async function readAfter(
  reading: Reading,
  {since, held, limit}: ChangesRequest,
  {asOf, serverTime: now}: AnswerHead,
): Promise<Changes> {
  const {db, userId} = reading;
  let until = asOf;

  const changed = <Table extends Synced>(table: Table) =>
    (db.selectFrom(table) as Matching<Synced>)
      .where('stamp', '>', since)
      .where('stamp', '<=', until) as Matching<Table>;
  const wantedEntries = () =>
    held
      ? changed('entries').where(({eb, or}) =>
          or([
            ...isHeld('time', held),
            // An edit may have moved it out of a held span.
            eb('rev', '>', 1),
            ...(userId ? [eb('authorId', '=', userId)] : []),
          ]),
        )
      : changed('entries');
  const wantedPredictions = () =>
    held
      ? changed('predictions').where(({eb, or}) =>
          or([...isHeld('centre', held), eb('windowEnd', '>=', now)]),
        )
      : changed('predictions');

  /** Ends the page with the commit that holds the last of `count` rows. */
  async function endAfter<Table extends Synced>(
    count: number,
    rows: Matching<Table>,
  ): Promise<void> {
    const last = await (rows as Matching<Synced>)
      .select('stamp')
      .orderBy('stamp')
      .limit(1)
      .offset(count - 1)
      .executeTakeFirst();
    until = last?.stamp ?? until;
  }
  await endAfter(limit, changed('tombstones'));
  if (held) {
    await endAfter(SCAN_LIMIT, changed('predictions'));
    await endAfter(SCAN_LIMIT, changed('entries'));
  }
  await endAfter(limit, wantedPredictions());
  await endAfter(limit, wantedEntries());

  return {
    // Later changes come too, so that an entry never arrives before its geyser.
    geysers: await readGeysers(db, since),
    ...(await readWholeEntries(reading, wantedEntries())),
    predictions: await readPredictions(wantedPredictions()),
    deleted: await changed('tombstones').select(['kind', 'id']).execute(),
    cursor: until,
  };
}

/** A page of `/sync` after a cursor. It never splits a commit. */
export function readChanges(
  store: Store,
  request: ChangesRequest,
): Promise<SyncPage> {
  return store.read(async db => {
    const head = await readHead(db, store.now());
    let changes: Changes = {...NO_ROWS, cursor: head.asOf};
    if (request.since < head.asOf) {
      const reading = await readingAs(store, db, request.token);
      changes = await readAfter(reading, request, head);
    }
    return {
      ...head,
      ...changes,
      hasMore: changes.cursor < head.asOf,
      site: await readSite(db),
    };
  });
}
