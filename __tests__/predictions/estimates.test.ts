import fc from 'fast-check';

import {ERUPTION_TYPES} from '../../models/entry';
import type {Estimate, Prediction} from '../../models/prediction';
import type {Report} from '../../models/report';
import {DAY, FOREVER, HOUR, MINUTE} from '../../models/time';
import {forecastFrom} from '../../rules/predictions/forecast';
import {liveAdjusted, outlookAt} from '../../rules/predictions/outlook';
import {mayBeOutdated} from '../../rules/predictions/park';
import {createRandom} from '../support/random';
import {
  ALL_TIME,
  at,
  forecastOf,
  minutesOf,
  report,
  spacedBy,
  START,
} from './histories';

const inMinutes = (estimate: Estimate | null) =>
  estimate &&
  [estimate.windowStart, estimate.centre, estimate.windowEnd].map(minutesOf);
const centreOf = (estimate: Estimate | null) => minutesOf(estimate!.centre);
const regular = (count = 40) =>
  Array.from({length: count}, (_, index) => 87 + ((index * 5) % 7));

describe('the standard prediction', () => {
  test('4 majors 90 minutes apart give last + 90 ± 5, however many people report each', () => {
    const reports = spacedBy([90, 90, 90]);
    const repeats = reports.map(({time}) => report(minutesOf(time) + 1));
    for (const given of [
      reports,
      [...reports, ...repeats].sort((a, b) => a.time - b.time),
    ]) {
      expect(inMinutes(forecastOf(given).standard)).toEqual([85, 90, 95]);
      expect(forecastOf(given).standard!.basisCount).toBe(3);
    }
  });

  test('the window is half the interquartile range, by linear interpolation', () => {
    // The quartiles of 60, 80, 100 and 140 are 75 and 110.
    expect(
      inMinutes(forecastOf(spacedBy([100, 60, 140, 80])).standard),
    ).toEqual([72.5, 90, 107.5]);
  });

  test('it takes the last 10 majors, and no other type', () => {
    const reports = [
      ...spacedBy([...Array(20).fill(500), ...Array(9).fill(60)]),
      report(20, {type: 'minor'}),
    ];
    expect(forecastOf(reports).standard).toMatchObject({
      centre: at(60),
      basisCount: 9,
    });
  });

  test('fewer than 3 intervals within 30 held days give neither estimate', () => {
    const none = {standard: null, adjusted: null};
    expect(forecastOf(spacedBy([90, 90]))).toMatchObject(none);
    expect(forecastOf(spacedBy([(30 * DAY) / MINUTE, 90, 90]))).toMatchObject(
      none,
    );
    const held = [
      {from: 0, to: at(-100)},
      {from: at(-95), to: FOREVER},
    ];
    expect(forecastOf(spacedBy([90, 90, 90]), held)).toMatchObject(none);
  });
});

describe('the adjusted estimate', () => {
  test('leaves out gaps that hide a missed eruption', () => {
    const {standard, adjusted} = forecastOf(
      spacedBy([...regular(), 180, 700, 90, 270, 180, 90, 540]),
    );
    expect(centreOf(standard)).toBe(180);
    expect(Math.abs(centreOf(adjusted) - 90)).toBeLessThan(3);
  });

  test('leaves out flagged reports', () => {
    const reports = spacedBy(regular());
    expect(
      forecastOf([...reports, report(40, {status: 'flagged'})]).adjusted,
    ).toEqual(forecastOf(reports).adjusted);
  });

  test.each<[string, Partial<Report>, Partial<Report>]>([
    ['after_short', {durationSec: 110}, {durationSec: 250}],
    ['after_minor', {type: 'minor'}, {}],
  ])('learns a shorter wait from history: %s', (reason, brief, ordinary) => {
    const isBrief = (index: number) => index % 4 === 0;
    const after = (count: number) =>
      forecastOf(
        spacedBy(
          regular(count).map((wait, index) =>
            isBrief(index) ? wait - 30 : wait,
          ),
          index => (isBrief(index) ? brief : ordinary),
        ),
      ).adjusted;
    expect(Math.abs(centreOf(after(60)) - 60)).toBeLessThan(4);
    expect(after(60)!.reason).toBe(reason);
    expect(Math.abs(centreOf(after(61)) - 90)).toBeLessThan(4);
  });

  test('its window holds about 9 eruptions in 10', () => {
    const random = createRandom(1);
    const reports = spacedBy(
      Array.from({length: 700}, () => 70 + random.below(20) + random.below(20)),
    );
    const hits = reports.slice(100).filter(({time}, index) => {
      const {windowStart, windowEnd} = forecastOf(
        reports.slice(0, 100 + index),
      ).adjusted!;
      return windowStart <= time && time <= windowEnd;
    });
    expect(hits.length / 601).toBeGreaterThan(0.86);
    expect(hits.length / 601).toBeLessThan(0.94);
  });
});

describe('the one time to show', () => {
  const park: Prediction = {
    geyserId: 'grand',
    source: 'nps',
    windowStart: at(70),
    centre: at(80),
    windowEnd: at(90),
    computedAt: at(5),
    basisCount: 0,
  };
  const outlook = (
    reports: Report[],
    minutes: number,
    predictions: Prediction[] = [],
  ) =>
    outlookAt(
      {...forecastOf(reports), geyserId: 'grand', park: predictions},
      at(minutes),
    );
  const reports = spacedBy(regular());

  test("the park's while it is live, then the standard, then the adjusted rolled on, then none", () => {
    expect(
      [10, 92, 120, 2000].map(
        minutes => outlook(reports, minutes, [park]).next?.method,
      ),
    ).toEqual(['park', 'standard', 'adjusted', undefined]);
    expect(outlook(reports, 120)).toMatchObject({
      standard: {phase: 'passed'},
      adjusted: {reason: 'missed', missed: 1},
    });
    expect(outlook(reports, 2000).adjusted).toBe('too_old');
  });

  test('a prediction ends when the eruption that it foretold is reported', () => {
    const erupted = outlook(
      [...reports, report(75, {type: 'in_progress'})],
      76,
      [park],
    );
    expect(erupted).toMatchObject({
      park: [{phase: 'erupted'}],
      standard: {phase: 'erupted'},
      next: {method: 'adjusted'},
    });
  });

  test('the adjusted one, where the standard one has done clearly worse', () => {
    const twoKinds = spacedBy(
      regular(60).map((wait, index) => (index % 2 ? wait : wait - 30)),
      index => ({durationSec: index % 2 ? 250 : 110}),
    );
    expect(outlook(twoKinds, 1)).toMatchObject({
      standard: {phase: 'ahead'},
      next: {method: 'adjusted'},
    });
  });

  test("the park's may be outdated after 12 hours", () => {
    expect(
      [0, 1].map(extra =>
        mayBeOutdated(park, park.computedAt + 12 * HOUR + extra),
      ),
    ).toEqual([false, true]);
  });
});

test('odd histories give a sound answer or none', () => {
  const history = fc
    .record({
      pace: fc.constantFrom(0, 3, 90, 7 * 1440, 21 * 1440),
      onlyType: fc.option(fc.constantFrom(...ERUPTION_TYPES), {freq: 2}),
      steps: fc.array(
        fc.record({
          stretch: fc.constantFrom(0, 0.01, 0.9, 1, 1, 1, 1, 1.1, 2, 300),
          type: fc.constantFrom(
            'major' as const,
            'major',
            'major',
            ...ERUPTION_TYPES,
          ),
          durationSec: fc.constantFrom(null, 1, 240, 36000),
          uncertaintyMin: fc.constantFrom(0, 0, 0, 5, 120),
          authorId: fc.constantFrom(null, 'a', 'a'),
          status: fc.constantFrom(
            'active' as const,
            'active',
            'active',
            'flagged',
          ),
        }),
        {maxLength: 60, size: 'max'},
      ),
    })
    .map(({pace, onlyType, steps}) =>
      spacedBy(
        steps.map(({stretch}) => Math.round(pace * stretch)),
        index => ({...steps[index], ...(onlyType && {type: onlyType})}),
      ).slice(1),
    );
  let answered = 0;
  fc.assert(
    fc.property(
      history,
      fc.constantFrom(0, HOUR, 40 * DAY),
      (reports, later) => {
        const forecast = forecastFrom(reports, ALL_TIME, START);
        const now = START + later;
        const outlook = outlookAt(
          {...forecast, geyserId: 'grand', park: []},
          now,
        );
        for (const estimate of [
          forecast.standard,
          forecast.adjusted,
          liveAdjusted(outlook),
        ]) {
          if (estimate) {
            answered++;
            const {windowStart, centre, windowEnd} = estimate;
            expect(
              [windowStart, centre, windowEnd].every(Number.isSafeInteger),
            ).toBe(true);
            expect(
              windowStart <= centre &&
                centre <= windowEnd &&
                windowStart < windowEnd,
            ).toBe(true);
          }
        }
        expect(outlook.next?.estimate.windowEnd ?? now).toBeGreaterThanOrEqual(
          now,
        );
      },
    ),
    {seed: 1, numRuns: 1500},
  );
  expect(answered).toBeGreaterThan(500);
});
