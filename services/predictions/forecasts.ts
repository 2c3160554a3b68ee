import type {Forecast} from '../../models/forecast';
import type {Instant, Span} from '../../models/time';
import {
  forecastFrom,
  HISTORY,
  wantsOlderReports,
} from '../../rules/predictions/forecast';
import type {Reader} from '../log/reader';

/** The forecast at `now` from the stored reports in `span`. It reads only as many as it needs. */
export async function readForecast(
  reader: Reader,
  geyserId: string,
  span: Span,
  now: Instant,
): Promise<Forecast> {
  const held = await reader.heldSpans(geyserId);
  const latest = await reader.reports({geyserId, span, limit: HISTORY.reports});
  const forecast = forecastFrom(latest, held, now);
  return wantsOlderReports(latest, forecast)
    ? forecastFrom(await reader.reports({geyserId, span}), held, now)
    : forecast;
}
