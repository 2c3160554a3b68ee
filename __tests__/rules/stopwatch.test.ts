import type {Draft} from '../../models/draft';
import {HOUR} from '../../models/time';
import {
  blankForm,
  fieldsOf,
  typedNumber,
  withChanges,
} from '../../rules/drafts';
import {
  elapsedSec,
  measuredSec,
  started,
  stopped,
  stopwatchFace,
} from '../../rules/stopwatch';

const START = Date.parse('2023-06-15T18:00:00Z');
const ranFor = (ms: number) => stopped(started(null, START), START + ms);
const timed: Draft = {
  id: 'draft',
  purpose: {is: 'new'},
  form: blankForm(START - HOUR),
  stopwatch: ranFor(125_000),
  isTouched: false,
};

test('the face shows mm:ss, and hours once there are any', () => {
  expect([0, 125, 3599, 3600, 36000].map(stopwatchFace)).toEqual([
    '00:00',
    '02:05',
    '59:59',
    '1:00:00',
    '10:00:00',
  ]);
});

test.each([
  [999, null],
  [1000, 1],
  [125_999, 125],
  [10 * HOUR, 36000],
  [10 * HOUR + 1000, null],
  [-HOUR, null],
])('%i ms give a duration of %p', (ms, seconds) => {
  expect(measuredSec(ranFor(ms))).toBe(seconds);
});

test('stopping twice keeps the first stop, and resuming keeps the start', () => {
  expect(stopped(ranFor(5000), START + 9000)).toEqual(ranFor(5000));
  expect(elapsedSec(started(ranFor(5000), START + 8000), START + 9000)).toBe(9);
});

test('correcting the start corrects the duration', () => {
  const corrected = withChanges(timed, {time: START - 60_000});
  expect(fieldsOf(corrected)).toMatchObject({
    time: START - 60_000,
    durationSec: 185,
  });
});

test('a typed duration replaces the stopwatch, and keeps its start', () => {
  const corrected = withChanges(timed, {durationSec: '120'});
  expect(corrected.stopwatch).toBeNull();
  expect(fieldsOf(corrected)).toMatchObject({time: START, durationSec: 120});
});

test('only digits are a number', () => {
  expect(
    ['', ' ', ' 12 ', '1e3', '0x10', '1.5', '-1', '2:05'].map(typedNumber),
  ).toEqual([null, null, 12, NaN, NaN, NaN, NaN, NaN]);
});
