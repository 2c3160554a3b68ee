import {z} from 'zod';

import {
  heldSchema,
  MAX_HELD_SPANS,
  packedSyncPageSchema,
} from '../../models/pages';
import {FOREVER, toIso} from '../../models/time';
import {BASIS_DAYS, RECENT_DAYS} from '../../rules/firstDownload';
import {atMostSpans} from '../../rules/spans';
import {readFact, writeFact} from '../database/facts';
import {Holdings} from '../database/holdings';
import type {SyncContext} from './context';
import {admitAnswer} from './epoch';
import {applyChanges, applyRanges} from './mirror';
import {SMALL_PAGE} from './ranges';

/** Fetches and stores one page of `/sync`. Returns whether there is more. */
export function pullPage({
  db,
  link,
  session,
  frequentGeysers,
}: SyncContext): Promise<boolean> {
  return link.inTurn(async () => {
    const {asked, held} = await db.read(async sql => ({
      asked: await readFact(sql, 'position'),
      // One list serves all geysers. The few rows that it brings in excess are dropped on arrival.
      held: atMostSpans((await Holdings.read(sql)).ofAny(), MAX_HELD_SPANS),
    }));
    // A phone that holds nothing gets its first download with the catalogue, which saves two round trips.
    const start =
      held.length === 0
        ? {
            days: RECENT_DAYS,
            slowDays: BASIS_DAYS,
            limit: link.portionOf(SMALL_PAGE),
          }
        : {};
    const page = await link.request(session.credentials, {
      method: 'GET',
      path: '/sync',
      params: asked?.hasCatalogue
        ? {since: toIso(asked.cursor), held: z.encode(heldSchema, held)}
        : start,
      answer: packedSyncPageSchema,
    });

    const {coveredFrom, slow} = page;
    const hasMore = await db.writeDownloaded(async tx => {
      const position = await admitAnswer(tx, page);
      if (asked?.hasCatalogue && asked.epoch !== page.epoch) {
        // The cursor meant nothing to the restored server.
        return true;
      }
      if (coveredFrom === undefined) {
        await applyChanges(tx, page, 'sync');
      } else {
        const recent = {from: coveredFrom, to: FOREVER};
        const earlier = slow ? [{...slow, to: coveredFrom}] : [];
        await applyRanges(tx, [recent, ...earlier], page, link.serverNow());
      }
      await writeFact(tx, 'site', page.site);
      // The catalogue's page has no changes, so it cannot move a cursor that earlier rows have set.
      const cursor = position.hasCatalogue ? page.cursor : position.cursor;
      await writeFact(tx, 'position', {
        ...position,
        cursor,
        hasCatalogue: true,
      });
      return page.hasMore || cursor < page.cursor;
    });
    slow?.except.forEach(id => frequentGeysers.add(id));
    return hasMore;
  });
}
