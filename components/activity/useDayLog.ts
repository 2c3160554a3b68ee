import type {QueryClient, UseQueryResult} from '@tanstack/react-query';

import type {ParkDay} from '../../models/time';
import type {ShownEntry} from '../../models/views';
import {
  type GeyserDay,
  REPORT_REACH,
  summariseDay,
} from '../../rules/daySummary';
import {parkDayOf, spanOfDay} from '../../rules/parkTime';
import {contains, type Coverage} from '../../rules/spans';
import {byTime} from '../../rules/timeOrder';
import {useLocalQuery} from '../common/useLocalQuery';

export interface DayLog {
  day: ParkDay;
  coverage: Coverage;
  /** Oldest first. */
  entries: ShownEntry[];
  geysers: GeyserDay[];
}

const keyOf = (day: ParkDay) => ['dayLog', day];

/** Puts a committed entry into its day's timeline at once. The summary follows when the day is read again. */
export function showSavedEntry(client: QueryClient, entry: ShownEntry): void {
  const queryKey = keyOf(parkDayOf(entry.time));
  client.setQueryData<DayLog>(
    queryKey,
    log =>
      log && {
        ...log,
        entries: [...log.entries.filter(({id}) => id !== entry.id), entry].sort(
          byTime,
        ),
      },
  );
  void client.invalidateQueries({queryKey});
}

export const useDayLog = (day: ParkDay): UseQueryResult<DayLog> =>
  useLocalQuery(
    keyOf(day),
    async ({reader}) => {
      const span = spanOfDay(day);
      const [around, coverage] = await Promise.all([
        reader.entriesIn({
          from: span.from - REPORT_REACH,
          to: span.to + REPORT_REACH,
        }),
        reader.coverage(span),
      ]);
      return {
        day,
        coverage,
        entries: around.filter(({time}) => contains(span, time)),
        geysers: summariseDay(around, span),
      };
    },
    {keepPrevious: true},
  );
