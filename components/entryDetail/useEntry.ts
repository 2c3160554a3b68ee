import type {UseQueryResult} from '@tanstack/react-query';

import {FOREVER} from '../../models/time';
import type {EntryDetail} from '../../models/views';
import {REPORT_REACH} from '../../rules/daySummary';
import {timeSincePrevious} from '../../rules/sincePrevious';
import {useLocalQuery} from '../common/useLocalQuery';

const EARLIER_REPORTS = 30;

export interface EntryRecord extends EntryDetail {
  /** Milliseconds since the eruption before. */
  sincePrevious: number | null;
}

/** Its data is null when the phone has no such entry. */
export const useEntry = (entryId: string): UseQueryResult<EntryRecord | null> =>
  useLocalQuery(
    ['entryRecord', entryId],
    async ({reader}) => {
      const detail = await reader.entry(entryId);
      if (!detail) {
        return null;
      }
      const {geyserId, time} = detail.entry;
      const [before, after, held] = await Promise.all([
        reader.reports({
          geyserId,
          span: {from: -FOREVER, to: time},
          limit: EARLIER_REPORTS,
        }),
        reader.reports({geyserId, span: {from: time, to: time + REPORT_REACH}}),
        reader.heldSpans(geyserId),
      ]);
      return {
        ...detail,
        sincePrevious: timeSincePrevious(
          detail.entry,
          [...before, ...after],
          held,
        ),
      };
    },
    {keepPrevious: true},
  );
