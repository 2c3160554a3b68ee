import {z} from 'zod';

import {
  heldSchema,
  MAX_HELD_SPANS,
  packedSyncPageSchema,
} from '../../models/pages';
import {FOREVER, toIso} from '../../models/time';
import {atMostSpans} from '../../rules/spans';
import {readFact, writeFact} from '../database/facts';
import {Holdings} from '../database/holdings';
import type {SyncContext} from './context';
import {admitAnswer} from './epoch';
import {RECENT_DAYS} from './essentials';
import {applyChanges, applyRange} from './mirror';
import {SMALL_PAGE} from './ranges';

/** Fetches and stores one page of `/sync`. Returns whether there is more. */
export function pullPage({db, link, session}: SyncContext): Promise<boolean> {
  return link.inTurn(async () => {
    const {asked, held} = await db.read(async sql => ({
      asked: await readFact(sql, 'position'),
      // One list serves all geysers. The few rows that it brings in excess are dropped on arrival.
      held: atMostSpans((await Holdings.read(sql)).ofAny(), MAX_HELD_SPANS),
    }));
    // A phone that holds nothing gets its recent days with the catalogue, which saves a round trip.
    const start =
      held.length === 0
        ? {days: RECENT_DAYS, limit: link.portionOf(SMALL_PAGE)}
        : {};
    const page = await link.request(session.credentials, {
      method: 'GET',
      path: '/sync',
      params: asked?.hasCatalogue
        ? {since: toIso(asked.cursor), held: z.encode(heldSchema, held)}
        : start,
      answer: packedSyncPageSchema,
    });

    return db.writeDownloaded(async tx => {
      const position = await admitAnswer(tx, page);
      if (asked?.hasCatalogue && asked.epoch !== page.epoch) {
        // The cursor meant nothing to the restored server.
        return true;
      }
      if (page.coveredFrom === undefined) {
        await applyChanges(tx, page, 'sync');
      } else {
        const range = {from: page.coveredFrom, to: FOREVER};
        await applyRange(tx, range, page, link.serverNow());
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
  });
}
