import fc from 'fast-check';

import {DAY, toIso} from '../../models/time';
import {parkClockOf, parkDayOf} from '../../rules/parkTime';
import {
  clockOfMinute,
  minuteOfClock,
  readTypedClock,
  withPickedClock,
  withPickedDay,
} from '../../rules/pickedTime';

const pickClock = (clock: string, now: string, shown = now) =>
  toIso(
    withPickedClock(Date.parse(shown), minuteOfClock(clock), Date.parse(now)),
  );
const pickDay = (day: string, now: string) =>
  toIso(withPickedDay(Date.parse(now), day, Date.parse(now)));
const utc = (iso: string) => toIso(Date.parse(iso));

test('18:30 is park time, also when it is already tomorrow in Berlin', () => {
  expect(pickClock('18:30', '2023-06-16T03:00+02:00')).toBe(
    utc('2023-06-15T18:30-06:00'),
  );
});

test('at 00:05, 23:58 is seven minutes ago', () => {
  expect(pickClock('23:58', '2023-06-16T00:05-06:00')).toBe(
    utc('2023-06-15T23:58-06:00'),
  );
});

test('a time shortly ahead stays today, to be accepted or refused as such', () => {
  const now = '2023-06-15T14:00-06:00';
  expect(pickClock('14:04', now)).toBe(utc('2023-06-15T14:04-06:00'));
  expect(pickClock('15:00', now)).toBe(utc('2023-06-15T15:00-06:00'));
});

test('a day that was picked stays', () => {
  expect(
    pickClock('23:58', '2023-06-16T00:05-06:00', '2023-06-12T00:05-06:00'),
  ).toBe(utc('2023-06-12T23:58-06:00'));
});

test('confirming the same minute or day keeps the seconds', () => {
  const now = '2023-06-15T14:00:42-06:00';
  expect(pickClock('14:00', now)).toBe(utc(now));
  expect(pickDay('2023-06-15', now)).toBe(utc(now));
});

test('a typed time needs no colon, and must be on the clock', () => {
  expect(['9:05', '905', '0905', ' 23.59 '].map(readTypedClock)).toEqual([
    '09:05',
    '09:05',
    '09:05',
    '23:59',
  ]);
  expect(
    ['', '9', '24:00', '12:60', '1:5', '6:30 pm'].map(readTypedClock),
  ).toEqual(Array(6).fill(null));
});

describe('on the 23-hour day', () => {
  const now = '2023-03-12T09:00-06:00';

  test('times on both sides of the change are exact', () => {
    expect(pickClock('01:59', now)).toBe(utc('2023-03-12T01:59-07:00'));
    expect(pickClock('03:00', now)).toBe(utc('2023-03-12T03:00-06:00'));
  });

  test('the skipped 02:30 becomes 03:30', () => {
    expect(pickClock('02:30', now)).toBe(utc('2023-03-12T03:30-06:00'));
  });

  test('picking the day before keeps the clock time', () => {
    expect(pickDay('2023-03-11', now)).toBe(utc('2023-03-11T09:00-07:00'));
  });
});

describe('on the 25-hour day, 01:30 is', () => {
  test.each([
    ['the first one during the first hour', '01:45-06:00', '01:30-06:00'],
    ['the first one until the second has come', '01:10-07:00', '01:30-06:00'],
    ['the second one after that', '01:45-07:00', '01:30-07:00'],
  ])('%s', (_, now, meant) => {
    expect(pickClock('01:30', `2023-11-05T${now}`)).toBe(
      utc(`2023-11-05T${meant}`),
    );
  });

  test('the first one when an entry of that hour is corrected later', () => {
    expect(
      pickClock('01:30', '2023-11-05T12:00-07:00', '2023-11-05T01:28-06:00'),
    ).toBe(utc('2023-11-05T01:30-06:00'));
  });
});

test('what is picked is what is shown, on any day that has that time', () => {
  const start = Date.parse('2023-03-14');
  fc.assert(
    fc.property(fc.nat(360 * 1440), fc.nat(1439), (minutes, picked) => {
      const shown = start + minutes * 60000;
      const time = withPickedClock(shown, picked, shown + 2 * DAY);
      expect([parkDayOf(time), parkClockOf(time)]).toEqual([
        parkDayOf(shown),
        clockOfMinute(picked),
      ]);
    }),
    {seed: 2, numRuns: 500},
  );
});
