import fc from 'fast-check';

import {MINUTE, toIso} from '../../models/time';
import {parkClockOf, parkDayOf} from '../../rules/parkTime';
import {guardFormula, unguardFormula} from '../../server/files/cells';
import {parseDuration} from '../../server/files/durations';
import {parseTime} from '../../server/files/times';
import {parseTypedWindow} from '../../server/importing/typedPrediction';

const SEEDED = {seed: 7, numRuns: 300};

describe('durations', () => {
  test.each(
    Object.entries({
      '3m43s': 223,
      '4.25m': 255,
      '4,25 min': 255,
      '4:13': 253,
      '1:02:03': 3723,
      '3 min 20 sec': 200,
      '4 min., 28 sec.': 268,
      '~40m': 2400,
      'about 4m': 240,
      '@ 2:25': 145,
      '1 hr 45m': 6300,
      '1h30': 5400,
      '~4m05': 245,
      '4½m': 270,
      '257S': 257,
      '2minutes': 120,
    }),
  )('%s is %d seconds', (typed, seconds) => {
    expect(parseDuration(typed)).toBe(seconds);
  });

  test.each([
    '>4m',
    '<= 2m',
    '2-3m',
    '4',
    '344',
    '~2',
    '~',
    '3m08s+',
    '3 min plus',
    'Over 3 min.',
    '~1m50s?',
    '3m4xs',
    '4m5',
    '4:73',
    '5 min water',
    '1,200s',
    '-4m',
  ])('%s is never guessed', typed => {
    expect(parseDuration(typed)).toBeUndefined();
  });
});

describe('times', () => {
  test.each([
    '1686686700',
    '1686686700.0',
    '1686686700000',
    '2023-06-13T20:05:00Z',
    '2023-06-13 20:05:00.250 UTC',
    '2023-06-14T01:35+05:30',
    '2023-06-13T14:05-0600',
    '2023-06-13 14:05',
    '2023-06-13T14:05:00',
    '2023/6/13 1405',
    '6/13/2023 2:05 PM',
    '13.06.2023 14:05',
    '13 Jun 2023 14:05',
    'June 13, 2023, 2:05 p.m. MDT',
  ])('%s is five past two in the park', typed => {
    expect(toIso(parseTime(typed))).toBe('2023-06-13T20:05:00.000Z');
  });

  test.each([
    ['2023-01-13 12:05 am', '2023-01-13T07:05:00.000Z'],
    ['2023-11-05 01:30 MST', '2023-11-05T08:30:00.000Z'],
    ['-1196303640', '1932-02-03T21:26:00.000Z'],
  ])('%s is %s', (typed, iso) => {
    expect(toIso(parseTime(typed))).toBe(iso);
  });

  test.each([
    ['06/01/2023 14:05', '--date-order'],
    ['6/13/23 14:05', 'four-digit year'],
    ['2023-11-05 01:30', 'went back'],
    ['2023-03-12 02:30', 'went forward'],
    ['2023-02-30 14:05', 'not a day'],
    ['2023-06-13 24:05', 'no clock'],
    ['2023-06-13', 'time of day'],
    ['13 Jun 2023', 'time of day'],
    ['45090.5868', 'ambiguous'],
    ['20230613', 'ambiguous'],
    ['202306131405', 'between the years'],
    ['1.68669E+09', 'time of day'],
  ])('%s is refused', (typed, cause) => {
    expect(() => parseTime(typed)).toThrow(cause);
  });

  test('a stated date order settles a date, and binds every row', () => {
    expect(parkDayOf(parseTime('06/01/2023 14:05', 'mdy'))).toBe('2023-06-01');
    expect(parkDayOf(parseTime('06/01/2023 14:05', 'dmy'))).toBe('2023-01-06');
    expect(() => parseTime('13/06/2023 14:05', 'mdy')).toThrow('not a day');
  });

  test('any park wall time outside the repeated hour reads back', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 30_000_000}), minutes => {
        const time = minutes * MINUTE;
        fc.pre(!parkClockOf(time).startsWith('01'));
        expect(parseTime(`${parkDayOf(time)} ${parkClockOf(time)}`)).toBe(time);
      }),
      SEEDED,
    );
  });
});

describe('a typed prediction', () => {
  const at = (text: string) => Date.parse(`2026-07-${text}:00-06:00`);
  const now = at('15T23:00');

  test('takes a clock time as the one to come, or the one just passed', () => {
    expect(parseTypedWindow('00:05', {window: '10'}, now)).toEqual({
      windowStart: at('15T23:55'),
      centre: at('16T00:05'),
      windowEnd: at('16T00:15'),
    });
    expect(
      parseTypedWindow('10:50 pm', {from: '22:00', to: '00:10'}, now),
    ).toEqual({
      windowStart: at('15T22:00'),
      centre: at('15T22:50'),
      windowEnd: at('16T00:10'),
    });
  });

  test.each([
    [{}, '--window MINUTES'],
    [{window: '10', from: '23:00'}, '--window MINUTES'],
    [{window: '-5'}, 'from 1 to 720'],
    [{from: '23:40', to: '23:50'}, 'must lie between'],
  ])('refuses the window %j', (window, cause) => {
    expect(() => parseTypedWindow('23:30', window, now)).toThrow(cause);
  });
});

test('a guarded text never starts a formula, and reads back unchanged', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(..."'=+-@a ")}), text => {
      expect(guardFormula(text)).not.toMatch(/^[=+\-@]/);
      expect(unguardFormula(guardFormula(text))).toBe(text);
    }),
    SEEDED,
  );
});
