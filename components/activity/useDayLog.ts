import type {UseQueryResult} from '@tanstack/react-query';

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

export function useDayLog(day: ParkDay): UseQueryResult<DayLog> {
  const navigation = useAppNavigation();
  // A save leads straight here, so the day is read while the form is still closing.
  const isUnderForm = (): boolean =>
    navigation.getParent()?.getState().routes.at(-1)?.name === 'LogEntry';
  return useLocalQuery(
    ['dayLog', day],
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
