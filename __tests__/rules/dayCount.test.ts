import {HOUR} from '../../models/time';
import {countDaysIn} from '../../rules/dayCount';
import {spanOfDay, spanOfMonth} from '../../rules/parkTime';

it('counts calendar days in the months where the clocks change', () => {
  expect(countDaysIn([spanOfMonth('2026-03')])).toBe(31);
  expect(countDaysIn([spanOfMonth('2026-11')])).toBe(30);
});

it('counts a day once, however many parts of it there are', () => {
  const {from, to} = spanOfDay('2026-07-15');
  expect(
    countDaysIn([
      {from, to: from + HOUR},
      {from: to - HOUR, to: to + HOUR},
    ]),
  ).toBe(2);
  expect(countDaysIn([])).toBe(0);
});
