import {type Expression, expressionBuilder, type SqlBool} from 'kysely';

import type {AnswerHead, GeyserFilter, RangeRequest} from '../../models/pages';
import type {Instant} from '../../models/time';
import type {Store} from '../database/store';
import type {Tables} from '../database/tables';
import type {PartSource} from './parts';
import {
  NO_ROWS,
  readHead,
  type Reading,
  readingAs,
  readPredictions,
  readWholeEntries,
  type Rows,
} from './rows';

interface RangeRowsRequest extends RangeRequest {
  limit: number;
  /** Stop at the latest this many entries. */
  latest?: number;
  /** A full page is read in so many parts. */
  parts?: number;
}

type RangeRows = Rows & {coveredFrom: Instant; hasMore: boolean};

function isWantedGeyser({only, except}: GeyserFilter): Expression<SqlBool> {
  const {eb, and} = expressionBuilder<Tables, 'entries'>();
  return and([
    ...(only ? [eb('geyserId', 'in', only)] : []),
    ...(except?.length ? [eb('geyserId', 'not in', except)] : []),
  ]);
}

/** The newest page of a range. It never splits a second. */
export async function readRangeRows(
  reading: Reading,
  request: RangeRowsRequest,
): Promise<RangeRows> {
  const {db} = reading;
  const {from, to, latest, limit} = request;
  const entriesIn = (start: Instant, end: Instant) =>
    db
      .selectFrom('entries')
      .where('time', '>=', start)
      .where('time', '<', end)
      .where(isWantedGeyser(request));
  const predictionsFrom = (start: Instant) =>
    db
      .selectFrom('predictions')
      .where('centre', '>=', start)
      .where('centre', '<', to)
      .where(isWantedGeyser(request));

  const oldest = await entriesIn(from, to)
    .select('time')
    .orderBy('time', 'desc')
    .limit(1)
    .offset((latest ?? limit) - 1)
    .executeTakeFirst();
  const isCut =
    oldest &&
    (await entriesIn(from, oldest.time)
      .select('time')
      .orderBy('time', 'desc')
      .limit(1)
      .executeTakeFirst());
  let coveredFrom = isCut ? oldest.time : from;

  // Years of park predictions with few entries among them need pages too.
  const [lastPrediction, beyond] = await predictionsFrom(coveredFrom)
    .select('centre')
    .orderBy('centre', 'desc')
    .limit(2)
    .offset(limit - 1)
    .execute();
  coveredFrom = beyond ? lastPrediction.centre : coveredFrom;

  return {
    ...NO_ROWS,
    ...(await readWholeEntries(reading, entriesIn(coveredFrom, to))),
    predictions: await readPredictions(predictionsFrom(coveredFrom)),
    coveredFrom,
    hasMore: coveredFrom > from && (!latest || Boolean(beyond)),
  };
}

/** The same page, newest part first. */
export async function* readRangeParts(
  reading: Reading,
  {parts = 1, ...request}: RangeRowsRequest,
): AsyncGenerator<RangeRows> {
  let {to, limit: room} = request;
  for (let left = parts; left > 0 && room > 0; left--) {
    // The first is a third smaller than the others, so that the phone can begin sooner.
    const limit = Math.ceil(room / (left === parts ? 1.5 * left - 0.5 : left));
    const part = await readRangeRows(reading, {...request, to, limit});
    yield part;
    to = part.coveredFrom;
    room = part.hasMore ? room - part.entries.seconds.length : 0;
  }
}

/** A page of `/entries`. */
export const readRange =
  (
    store: Store,
    request: RangeRowsRequest & {token?: string},
  ): PartSource<AnswerHead & RangeRows> =>
  onPart =>
    store.read(async db => {
      const head = await readHead(db, store.now());
      const reading = await readingAs(store, db, request.token);
      for await (const part of readRangeParts(reading, request)) {
        await onPart({...head, ...part});
      }
    });
