import {DAY, type Instant, type ParkMonth, type Span} from '../models/time';
import {addMonths, parkMonthOf, spanOfMonth} from './parkTime';

export const PROTECTED_ERUPTIONS = 20;
const PREDICTION_HISTORY = 30 * DAY;

/** Why a month cannot be deleted. */
export type KeepReason =
  | {kind: 'recent'}
  | {kind: 'uploads'; count: number}
  | {kind: 'favourite'; geyserId: string};

/** The times of what must stay on the phone. */
export interface Protections {
  now: Instant;
  /** For each queued write, the times that it refers to. An edit can refer to two. */
  uploads: Instant[][];
  /** For each favourite, the times of the reports of its last 20 eruptions. */
  favourites: Map<string, Instant[]>;
}

/** "Older than X months" keeps the current month and the X before it. */
export const isOlderThan = (
  month: ParkMonth,
  months: number,
  now: Instant,
): boolean => month < addMonths(parkMonthOf(now), -months);

/** The park months that a span touches, oldest first. */
export function monthsIn({from, to}: Span): ParkMonth[] {
  const months: ParkMonth[] = [];
  const last = parkMonthOf(to - 1);
  for (let month = parkMonthOf(from); from < to && month <= last;) {
    months.push(month);
    month = addMonths(month, 1);
  }
  return months;
}

export function reasonsToKeep(
  month: ParkMonth,
  {now, uploads, favourites}: Protections,
): KeepReason[] {
  const {from, to} = spanOfMonth(month);
  const touches = (times: Instant[]): boolean =>
    times.some(time => from <= time && time < to);
  const count = uploads.filter(touches).length;
  return [
    ...(to > now - PREDICTION_HISTORY ? [{kind: 'recent' as const}] : []),
    ...(count > 0 ? [{kind: 'uploads' as const, count}] : []),
    ...[...favourites]
      .filter(([, times]) => touches(times))
      .map(([geyserId]) => ({kind: 'favourite' as const, geyserId})),
  ];
}
