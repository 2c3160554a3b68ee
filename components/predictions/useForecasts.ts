import type {UseQueryResult} from '@tanstack/react-query';

import type {GeyserForecast, Outlook} from '../../models/forecast';
import type {Instant} from '../../models/time';
import {outlookAt} from '../../rules/predictions/outlook';
import {forecastPeriod} from '../../services/predictions';
import {useLocalQuery} from '../common/useLocalQuery';

export const useForecasts = (now: Instant): UseQueryResult<GeyserForecast[]> =>
  useLocalQuery(
    ['forecasts', forecastPeriod(now)],
    ({predictions}) => predictions.forAll(),
    {keepPrevious: true},
  );

/** Undefined until it is read. */
export function useOutlook(
  geyserId: string,
  now: Instant,
): Outlook | undefined {
  const {data} = useLocalQuery(
    ['forecast', geyserId, forecastPeriod(now)],
    ({predictions}) => predictions.forGeyser(geyserId),
    {geyserId, keepPrevious: true},
  );
  return data?.geyserId === geyserId ? outlookAt(data, now) : undefined;
}
