import type {Report} from '../../models/report';
import {FOREVER, MINUTE} from '../../models/time';
import {forecastFrom} from '../../rules/predictions/forecast';

export const START = Date.parse('2026-07-01T06:00:00-06:00');
export const ALL_TIME = [{from: -FOREVER, to: FOREVER}];

export const at = (minutes: number) => START + minutes * MINUTE;
export const minutesOf = (time: number) => (time - START) / MINUTE;

let count = 0;
export const report = (
  minutes: number,
  fields: Partial<Report> = {},
): Report => ({
  id: String(count++).padStart(8, '0'),
  time: at(minutes),
  uncertaintyMin: 0,
  type: 'major',
  durationSec: null,
  authorId: null,
  status: 'active',
  ...fields,
});

/** Reports that end at minute 0, each this many minutes after the one before. */
export function spacedBy(
  intervals: number[],
  fieldsAt: (index: number) => Partial<Report> = () => ({}),
) {
  let minutes = -intervals.reduce((sum, interval) => sum + interval, 0);
  return [0, ...intervals].map((interval, index) =>
    report((minutes += interval), fieldsAt(index)),
  );
}

/** Made just after the last report. */
export const forecastOf = (reports: Report[], held = ALL_TIME) =>
  forecastFrom(reports, held, reports.at(-1)?.time ?? START);
