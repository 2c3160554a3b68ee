import type {Prediction} from '../../models/prediction';
import {DAY} from '../../models/time';
import {readGeysers} from '../database/geysers';
import {readSite} from '../database/site';
import type {Store} from '../database/store';
import {allParts, type PartSource} from './parts';
import {type DaysRequest, readDays} from './recentDays';
import {
  NO_ROWS,
  readHead,
  readingAs,
  readPredictions,
  type SyncPage,
} from './rows';

type StartRequest = DaysRequest & {token?: string};

/** What `/sync` answers without a cursor: the catalogue, and then the days. */
export const readStartInParts =
  (store: Store, request: StartRequest): PartSource<SyncPage> =>
  onPart =>
    store.read(async db => {
      const head = await readHead(db, store.now());
      const {asOf, serverTime: now} = head;
      const place = {cursor: asOf, hasMore: false, site: await readSite(db)};
      await onPart({
        ...head,
        ...place,
        ...NO_ROWS,
        geysers: await readGeysers(db),
        predictions: await readPredictions(
          db.selectFrom('predictions').where('windowEnd', '>', now - DAY),
        ),
      });
      const reading = await readingAs(store, db, request.token);
      for await (const part of readDays(reading, request, now)) {
        await onPart({...head, ...part, ...place});
      }
    });

const isSameAs = (one: Prediction) => (other: Prediction) =>
  one.centre === other.centre && one.geyserId === other.geyserId;

/** The same as one page. */
export async function readStart(
  store: Store,
  request: StartRequest,
): Promise<SyncPage> {
  const [catalogue, days = catalogue] = await allParts(
    readStartInParts(store, {...request, parts: 1}),
  );
  return {
    ...days,
    geysers: catalogue.geysers,
    predictions: catalogue.predictions
      .filter(prediction => !days.predictions.some(isSameAs(prediction)))
      .concat(days.predictions),
  };
}
