import type {Forecast} from '../../models/forecast';
import type {Report} from '../../models/report';
import type {Span} from '../../models/time';
import {forecastFrom, HISTORY} from './forecast';

/** The forecast made just after `reports[index]`, from it and the reports before it. They run oldest first. */
export function forecastAfter(
  reports: readonly Report[],
  index: number,
  held: readonly Span[],
  within = HISTORY.within,
): Forecast {
  const now = reports[index].time;
  let first = index;
  while (first > 0 && reports[first - 1].time >= now - within) {
    first--;
  }
  return forecastFrom(reports.slice(first, index + 1), held, now);
}
