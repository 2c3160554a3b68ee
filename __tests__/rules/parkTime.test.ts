import fc from 'fast-check';

import {HOUR} from '../../models/time';
import {
  addMonths,
  instantsAt,
  parkClockOf,
  parkDayOf,
  spanOfDay,
  spanOfMonth,
} from '../../rules/parkTime';

test('days and clock times agree with the time zone database, and are never rounded up', () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'America/Denver',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const anyTime = fc.integer({min: Date.UTC(1950, 0), max: Date.UTC(2040, 0)});
  const nearChange = fc
    .tuple(
      fc.constantFrom(
        '2026-03-08T09:00Z',
        '2026-11-01T08:00Z',
        '1993-04-04T09:00Z',
      ),
      fc.integer({min: -2 * HOUR, max: 2 * HOUR}),
    )
    .map(([change, offset]) => Date.parse(change) + offset);
  fc.assert(
    fc.property(fc.oneof(anyTime, nearChange), time => {
      expect(`${parkDayOf(time)} ${parkClockOf(time)}`).toBe(
        reference.format(time),
      );
    }),
    {seed: 1, numRuns: 1000},
  );
});

test.each([
  ['2026-03-08', 23],
  ['2026-07-15', 24],
  ['2026-11-01', 25],
])('%s has %i hours', (day, hours) => {
  const {from, to} = spanOfDay(day);
  expect(to - from).toBe(hours * HOUR);
});

test('a skipped clock time has no instant, and a repeated one has two', () => {
  expect(instantsAt('2026-03-08', 150)).toEqual([]);
  expect(instantsAt('2026-11-01', 90)).toEqual([
    Date.parse('2026-11-01T07:30Z'),
    Date.parse('2026-11-01T08:30Z'),
  ]);
});

test('months run from park midnight, across years', () => {
  expect(addMonths('2026-01', -1)).toBe('2025-12');
  expect(spanOfMonth('2026-03')).toEqual({
    from: Date.parse('2026-03-01T07:00Z'),
    to: Date.parse('2026-04-01T06:00Z'),
  });
});
