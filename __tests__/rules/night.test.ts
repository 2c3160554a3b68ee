import {readFileSync} from 'node:fs';

import {settingsSchema} from '../../models/settings';
import {DAY, HOUR, MINUTE} from '../../models/time';
import {coarsen, isDarkAt, isSunDown, sunDayAt} from '../../rules/night';
import {nextAtPhoneClock, phoneClockOf} from '../../rules/phoneClock';
import {recordPath, testOnRecords} from '../support/records';

const OLD_FAITHFUL = {lat: 44.46, lon: -110.83};
const onPhone = (clock: string, day = '2026-07-10') =>
  new Date(`${day}T${clock}`).getTime();

function readUsno(file: string) {
  return readFileSync(recordPath(`sun/${file}`), 'utf8')
    .split('\n')
    .filter(line => line.trim() && !line.startsWith('#'))
    .map(line => {
      const [noon, lat, lon, type, sunrise, sunset] = line.trim().split(',');
      const at = (clock: string) =>
        Date.parse(`${noon.slice(0, 10)}T${clock}:00Z`);
      const position = {lat: Number(lat), lon: Number(lon)};
      return {
        line,
        position,
        type,
        noon: Date.parse(noon),
        sunrise: at(sunrise),
        sunset: at(sunset),
      };
    });
}

describe.each([
  // The app rounds the position, so the tables are checked on the rounded one.
  ['usno.csv', 144],
  ['usno-polar.csv', 70],
])('the Naval Observatory’s %s', (file, atLeast) => {
  testOnRecords('the theme turns within 5 minutes of it', () => {
    const rows = readUsno(file);
    const wrong = rows.filter(({position, type, noon, sunrise, sunset}) => {
      const isDown = (instant: number) => isSunDown(instant, coarsen(position));
      if (type !== 'NORMAL') {
        return Array.from(
          {length: 24},
          (_, hour) => noon + (hour - 12) * HOUR,
        ).some(instant => isDown(instant) !== (type === 'ALL_NIGHT'));
      }
      const margin = 5 * MINUTE;
      return !(
        isDown(sunrise - margin) &&
        !isDown(sunrise + margin) &&
        !isDown(sunset - margin) &&
        isDown(sunset + margin)
      );
    });
    expect(rows.length).toBeGreaterThanOrEqual(atLeast);
    expect(wrong.map(row => row.line)).toEqual([]);
  });
});

test('polar day and night have no sunrise', () => {
  const svalbard = {lat: 78.2, lon: 15.6};
  expect(sunDayAt(Date.UTC(2026, 5, 21), svalbard)).toBe('polar_day');
  expect(sunDayAt(Date.UTC(2026, 11, 21), svalbard)).toBe('polar_night');
});

test('in the park, the theme turns exactly twice a day all year', () => {
  const start = Date.UTC(2026, 0, 1, 7);
  let turns = 0;
  let wasDown = true;
  for (let instant = start; instant < start + 365 * DAY; instant += HOUR) {
    const isDown = isSunDown(instant, OLD_FAITHFUL);
    turns += Number(isDown !== wasDown);
    wasDown = isDown;
  }
  expect(turns).toBe(2 * 365);
});

test.each([
  ['20:00', '06:00', '19:59:59', false],
  ['20:00', '06:00', '20:00', true],
  ['20:00', '06:00', '00:00', true],
  ['20:00', '06:00', '05:59:59', true],
  ['20:00', '06:00', '06:00', false],
  ['01:00', '05:00', '23:00', false],
  ['01:00', '05:00', '03:00', true],
  ['01:00', '05:00', '05:00', false],
  ['08:00', '08:00', '08:00', false],
])(
  'night from %s to %s: at %s dark is %s',
  (nightStart, nightEnd, clock, dark) => {
    const settings = settingsSchema.parse({nightStart, nightEnd});
    expect(isDarkAt(onPhone(clock), settings)).toBe(dark);
  },
);

test('a position outranks the fixed times, and a chosen theme outranks both', () => {
  const parkNoon = Date.parse('2026-07-10T12:00-06:00');
  const night = {
    nightStart: phoneClockOf(parkNoon - HOUR),
    nightEnd: phoneClockOf(parkNoon + HOUR),
  };
  const isDark = (settings: object) =>
    isDarkAt(parkNoon, settingsSchema.parse({...night, ...settings}));
  expect(isDark({})).toBe(true);
  expect(isDark({theme: 'light'})).toBe(false);
  expect(isDark({sunPosition: OLD_FAITHFUL})).toBe(false);
  expect(isDark({sunPosition: OLD_FAITHFUL, theme: 'dark'})).toBe(true);
});

test.each([
  ['06:59', '2026-12-31'],
  ['07:00', '2027-01-01'],
  ['23:59', '2027-01-01'],
])('at %s the next 07:00 is on %s', (clock, day) => {
  expect(nextAtPhoneClock('07:00', onPhone(clock, '2026-12-31'))).toBe(
    onPhone('07:00', day),
  );
});
