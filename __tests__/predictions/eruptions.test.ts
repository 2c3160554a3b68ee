import {readFileSync} from 'node:fs';

import {parse} from 'csv-parse/sync';
import fc from 'fast-check';

import {ERUPTION_TYPES} from '../../models/entry';
import type {Report} from '../../models/report';
import {MINUTE} from '../../models/time';
import {mergeReports, withIntervals} from '../../rules/eruptions';
import {readEruptions} from '../../server/files/eruptions';
import {recordPath, testOnRecords} from '../support/records';
import {at, minutesOf, report} from './histories';

const timesOf = (...reports: Report[]) =>
  mergeReports(reports).map(({time}) => minutesOf(time));

test('reports agree within 2 minutes plus their uncertainties', () => {
  expect(timesOf(report(0), report(2))).toEqual([0]);
  expect(timesOf(report(0), report(2.1))).toEqual([0, 2.1]);
  expect(
    timesOf(report(0, {uncertaintyMin: 3}), report(6, {uncertaintyMin: 1})),
  ).toEqual([6]);
});

test("one observer's two reports are two eruptions", () => {
  expect(
    timesOf(report(0, {authorId: 'a'}), report(1, {authorId: 'a'})),
  ).toEqual([0, 1]);
  expect(
    timesOf(report(0, {authorId: 'a'}), report(1, {authorId: 'b'})),
  ).toEqual([0]);
});

test('a sighting inside a timed eruption joins it, and the best report gives the time', () => {
  const sighting = report(9, {type: 'in_progress'});
  expect(timesOf(report(0, {durationSec: 600}), sighting)).toEqual([0]);
  expect(timesOf(report(0, {durationSec: 300}), sighting)).toEqual([0, 9]);
  expect(
    mergeReports([
      report(0, {type: 'start_unknown', durationSec: 200}),
      report(1, {type: 'minor'}),
    ]),
  ).toMatchObject([{time: at(1), type: 'minor', durationSec: 200}]);
});

test('a vague report or a forgotten stopwatch fuses no eruptions', () => {
  const day = [0, 90, 180, 270, 360, 450].map(minutes => report(minutes));
  const expected = [0, 90, 180, 270, 360, 450];
  expect(timesOf(...day, report(140, {uncertaintyMin: 120}))).toEqual(expected);
  expect(
    timesOf(
      ...day,
      report(1, {durationSec: 36000}),
      report(540, {type: 'in_progress'}),
    ),
  ).toEqual([...expected, 540]);
});

test('hidden reports never count', () => {
  expect(timesOf(report(0), report(90, {status: 'hidden'}))).toEqual([0]);
});

test('no interval has an unseen start at either end, or spans time that is not held', () => {
  const eruptions = mergeReports(
    [0, 60, 120, 180, 240, 300].map(minutes =>
      report(minutes, minutes === 120 ? {type: 'in_progress'} : {}),
    ),
  );
  const held = [
    {from: at(0), to: at(250)},
    {from: at(260), to: at(400)},
  ];
  expect(
    withIntervals(eruptions, held).map(
      ({interval}) => interval && interval / MINUTE,
    ),
  ).toEqual([null, 60, null, null, 60, null]);
});

test('every report is in exactly one eruption, in whatever order they come', () => {
  const anyReport = fc
    .record({
      minutes: fc.nat(300),
      uncertaintyMin: fc.constantFrom(0, 0, 1, 10, 120),
      type: fc.constantFrom(...ERUPTION_TYPES),
      durationSec: fc.constantFrom(null, 240, 36000),
      authorId: fc.constantFrom(null, 'a', 'b'),
    })
    .map(({minutes, ...fields}) => report(minutes, fields));
  fc.assert(
    fc.property(fc.array(anyReport, {maxLength: 30}), reports => {
      const eruptions = mergeReports(reports);
      expect(eruptions.flatMap(({reportIds}) => reportIds).sort()).toEqual(
        reports.map(({id}) => id).sort(),
      );
      expect(mergeReports([...reports].reverse())).toEqual(eruptions);
    }),
    {seed: 1, numRuns: 300},
  );
});

testOnRecords(
  'on a real month it joins at least 43 of the 45 repeat reports, and no two eruptions',
  async () => {
    const path = recordPath('eruptions/old-faithful-crowd-2023-06.tsv');
    const rows: Record<string, string>[] = parse(readFileSync(path), {
      delimiter: '\t',
      columns: true,
    });
    const reports: Report[] = [];
    for await (const row of readEruptions(path)) {
      if ('value' in row) {
        reports.push({
          ...row.value,
          id: String(reports.length),
          authorId: null,
        });
      }
    }
    expect(reports).toHaveLength(367);

    const eruptions = mergeReports(reports);
    for (const {reportIds} of eruptions) {
      expect(
        new Set(reportIds.map(id => rows[Number(id)].associated_primaryID))
          .size,
      ).toBe(1);
    }
    expect(reports.length - eruptions.length).toBeGreaterThanOrEqual(43);
  },
);
