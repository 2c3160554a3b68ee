import {HOUR, MINUTE} from '../../models/time';
import type {ShownEntry} from '../../models/views';
import {summariseDay} from '../../rules/daySummary';
import {spanOfDay} from '../../rules/parkTime';
import {timeSincePrevious} from '../../rules/sincePrevious';

const day = spanOfDay('2023-06-15');
const noon = day.from + 12 * HOUR;

let made = 0;
const report = (time: number, fields: Partial<ShownEntry> = {}) =>
  ({
    id: `entry-${made++}`,
    geyserId: 'daisy',
    kind: 'eruption',
    type: 'major',
    time,
    uncertaintyMin: 0,
    durationSec: null,
    authorId: null,
    status: 'active',
    syncState: 'synced',
    ...fields,
  }) as ShownEntry;

describe('summariseDay', () => {
  it('counts eruptions and not reports, with the latest geyser first', () => {
    const entries = [
      report(noon - 3 * HOUR),
      report(noon),
      report(noon + MINUTE),
      report(noon + HOUR, {geyserId: 'grand', kind: 'note', type: null}),
    ];
    expect(summariseDay(entries, day)).toMatchObject([
      {geyserId: 'grand', eruptionCount: 0, noteCount: 1, lastEruption: null},
      {geyserId: 'daisy', eruptionCount: 2, lastEruption: {time: noon}},
    ]);
  });

  it('counts pending entries, and neither hidden nor failed ones', () => {
    const entries = [
      report(noon, {syncState: 'pending'}),
      report(noon + HOUR, {syncState: 'failed'}),
      report(noon + 2 * HOUR, {status: 'hidden'}),
    ];
    expect(summariseDay(entries, day)).toMatchObject([
      {eruptionCount: 1, pendingCount: 1, latest: noon},
    ]);
  });

  it('gives an eruption reported on both sides of midnight to one day', () => {
    const entries = [report(day.to - MINUTE), report(day.to)];
    expect(summariseDay(entries, day)).toMatchObject([{eruptionCount: 1}]);
    expect(summariseDay(entries, spanOfDay('2023-06-16'))).toEqual([]);
  });
});

describe('timeSincePrevious', () => {
  const reports = [
    report(noon - 90 * MINUTE),
    report(noon),
    report(noon + MINUTE),
  ];

  it('is the same for every report of one eruption', () => {
    expect(
      reports.map(entry => timeSincePrevious(entry, reports, [day])),
    ).toEqual([null, 90 * MINUTE, 90 * MINUTE]);
  });

  it('runs from the last eruption to a note', () => {
    const note = {id: 'note', time: noon + 20 * MINUTE};
    expect(timeSincePrevious(note, reports, [day])).toBe(20 * MINUTE);
  });

  it('does not span time that is not held', () => {
    const held = [
      {from: day.from, to: noon - HOUR},
      {from: noon - MINUTE, to: day.to},
    ];
    expect(timeSincePrevious(reports[1], reports, held)).toBeNull();
  });
});
