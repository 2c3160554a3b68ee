import type {QueryClient, UseQueryResult} from '@tanstack/react-query';

import type {ParkDay} from '../../models/time';
import type {ShownEntry} from '../../models/views';
import {
  type GeyserDay,
  REPORT_REACH,
  summariseDay,
} from '../../rules/daySummary';
import {spanOfDay} from '../../rules/parkTime';
import {contains, type Coverage} from '../../rules/spans';
import {useLocalQuery} from '../common/useLocalQuery';
import {useAppNavigation} from '../navigation/useAppNavigation';

export interface DayLog {
  day: ParkDay;
  coverage: Coverage;
  /** Oldest first. */
  entries: ShownEntry[];
  geysers: GeyserDay[];
}

const keyOf = (day: ParkDay) => ['dayLog', day];

/** Resolves when any read of the day that is under way has ended. */
export async function whenDayIsRead(
  client: QueryClient,
  day: ParkDay,
): Promise<void> {
  const query = client.getQueryCache().find({queryKey: keyOf(day)});
  await query?.promise?.catch(() => undefined);
}

export function useDayLog(day: ParkDay): UseQueryResult<DayLog> {
  const navigation = useAppNavigation();
  // A save leads straight here, so the day is read while the form is still closing.
  const isUnderForm = (): boolean =>
    navigation.getParent()?.getState().routes.at(-1)?.name === 'LogEntry';
  return useLocalQuery(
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
    {keepPrevious: true, urgentWhile: isUnderForm},
  );
}
