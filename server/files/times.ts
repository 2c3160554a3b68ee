import {
  HOUR,
  type Instant,
  MINUTE,
  type ParkDay,
  SECOND,
  toIso,
  wholeSecond,
} from '../../models/time';
import {instantsAt} from '../../rules/parkTime';
import {quoted} from './cells';
import {type DateOrder, RowProblem} from './rows';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const ZONE_HOURS: Record<string, number> = {
  z: 0,
  utc: 0,
  gmt: 0,
  mdt: -6,
  mst: -7,
};
const PARK_ZONE_NAMES =
  /^(america\/(denver|boise)|(us\/)?mountain( time)?|mt|park( time)?)$/;
const EARLIEST = Date.UTC(1800, 0, 1);
const LATEST = Date.UTC(2200, 0, 1);
const MAX_LENGTH = 60;
const EXAMPLE =
  'Write it as 2023-06-01 14:05 (park time), 2023-06-01T20:05Z or epoch seconds.';

const DATE_AND_CLOCK =
  /^(?<date>.{6,}?)(?:t|,? )(?:(?<hour>\d{1,2}):|(?<plainHour>\d\d))(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:[.,]\d+)?)? ?(?:(?<half>[ap])\.?m\.?)? ?(?<zone>z|utc|gmt|m[ds]t|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/;

type Refuse = (why: string) => never;
type DateParts = [year: string, month: string | number, day: string];

const monthNamed = (word: string): number =>
  word.length < 3 ? 0 : MONTHS.findIndex(month => month.startsWith(word)) + 1;

function datePartsOf(
  date: string,
  order: DateOrder | undefined,
  refuse: Refuse,
): DateParts {
  const parts = date.split(/[-/., ]+/);
  const [first, second, third] = parts;
  if (parts.length !== 3) {
    refuse(`is not a date with a time of day. ${EXAMPLE}`);
  }
  if (/^\d{4}$/.test(first)) {
    return [first, monthNamed(second) || second, third];
  }
  if (!/^\d{4}$/.test(third)) {
    refuse('is ambiguous: it has no four-digit year.');
  }
  if (monthNamed(first) || monthNamed(second)) {
    return monthNamed(first)
      ? [third, monthNamed(first), second]
      : [third, monthNamed(second), first];
  }
  const [a, b] = [Number(first), Number(second)];
  if (!order && a !== b && a <= 12 && b <= 12) {
    refuse(
      'is ambiguous: the month or the day may come first. Add --date-order mdy or --date-order dmy.',
    );
  }
  return (order ? order === 'dmy' : a > 12)
    ? [third, second, first]
    : [third, first, second];
}

function dayOf(
  date: string,
  order: DateOrder | undefined,
  refuse: Refuse,
): ParkDay {
  const day = datePartsOf(date, order, refuse)
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  const midnight = Date.parse(`${day}T00:00Z`);
  if (Number.isNaN(midnight) || !toIso(midnight).startsWith(day)) {
    refuse('is not a day of the calendar.');
  }
  return day;
}

function offsetOf(zone: string): number {
  const [, sign, hours, minutes = 0] =
    /^([+-])(\d\d):?(\d\d)?$/.exec(zone) ?? [];
  return sign
    ? Number(`${sign}1`) * (Number(hours) * HOUR + Number(minutes) * MINUTE)
    : ZONE_HOURS[zone] * HOUR;
}

/** The zone that a column of its own gives, or none for the park's. */
function zoneOfColumn(typed: string, refuse: Refuse): string | undefined {
  const zone = typed.toLowerCase();
  if (PARK_ZONE_NAMES.test(zone)) {
    return undefined;
  }
  if (Number.isNaN(offsetOf(zone))) {
    refuse(
      `has the zone ${quoted(typed)}, which is not known. Use UTC, MDT, MST or an offset such as +02:00.`,
    );
  }
  return zone;
}

function fromCalendar(
  text: string,
  order: DateOrder | undefined,
  zoneCell: string | undefined,
  refuse: Refuse,
): Instant {
  const found = text.length <= MAX_LENGTH && DATE_AND_CLOCK.exec(text)?.groups;
  if (!found) {
    refuse(`is not a date with a time of day. ${EXAMPLE}`);
  }
  const {date, minute, second = 0, half} = found;
  const zone = found.zone ?? (zoneCell && zoneOfColumn(zoneCell, refuse));
  const day = dayOf(date, order, refuse);
  const typedHour = Number(found.hour ?? found.plainHour);
  if (typedHour > (half ? 12 : 23)) {
    refuse('has an hour that no clock shows.');
  }
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  const minuteOfDay = hour * 60 + Number(minute);
  const instants = zone
    ? [Date.parse(day) + minuteOfDay * MINUTE - offsetOf(zone)]
    : instantsAt(day, minuteOfDay);
  if (instants.length !== 1) {
    refuse(
      instants.length === 0
        ? "never showed on the park's clocks, which went forward that night. Add MST or MDT."
        : "is ambiguous: the park's clocks went back that night. Add MDT for the first pass or MST for the second.",
    );
  }
  return instants[0] + Number(second) * SECOND;
}

function fromEpoch(text: string, refuse: Refuse): Instant {
  if (/^\d{13}(\.|$)/.test(text)) {
    return wholeSecond(Number(text));
  }
  // A spreadsheet's day number, 1405 and 20230601 would all pass for times in 1970.
  if (/^(-?\d{1,6}(\.|$)|(19|20)\d\d[01]\d[0-3]\d$)/.test(text)) {
    refuse(`is ambiguous: it may be a date or a clock time. ${EXAMPLE}`);
  }
  return wholeSecond(Number(text) * SECOND);
}

/** Reads epoch seconds, a time with its zone, or park wall time. Throws a `RowProblem` rather than guess. */
export function parseTime(
  typed: string,
  order?: DateOrder,
  zoneCell?: string,
): Instant {
  const refuse: Refuse = why => {
    throw new RowProblem(`The time ${quoted(typed)} ${why}`);
  };
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/\s+/g, ' ');
  const instant = /^-?\d+(\.\d+)?$/.test(text)
    ? fromEpoch(text, refuse)
    : fromCalendar(text, order, zoneCell, refuse);
  if (instant < EARLIEST || instant >= LATEST) {
    refuse(`is not between the years 1800 and 2200. ${EXAMPLE}`);
  }
  return instant;
}

/** A time of day with no date, such as 14:05, 1405 or 2:05 pm. */
export const isClockTime = (text: string): boolean =>
  /^\d{1,2}:?\d\d(?![\d/.-])/.test(text);

/** A sheet may keep the day in one column and the clock time in another. */
export const withDate = (time: string, date: string | undefined): string =>
  date && isClockTime(time) ? `${date} ${time}` : time;
