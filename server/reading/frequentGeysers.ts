import {hexIdAt, kindOf, statusOf, typeOf} from '../../models/packedEntries';
import type {Report} from '../../models/report';
import {SECOND} from '../../models/time';
import {mergeReports} from '../../rules/eruptions';
import {hasEnoughMajors, TELLING_REPORTS} from '../../rules/firstDownload';
import {groupByGeyser} from '../../rules/groupByGeyser';
import type {EntryColumns} from './entryColumns';

/** The geysers whose standard prediction needs nothing before these entries. */
export function frequentGeysersIn(entries: EntryColumns): string[] {
  const {seconds, traits, uncertaintyMin, durationSec, authorId} = entries;
  const reportAt = (row: number): Report => ({
    id: hexIdAt(entries, row),
    time: seconds[row] * SECOND,
    type: typeOf(traits[row]),
    status: statusOf(traits[row]),
    uncertaintyMin: uncertaintyMin[row],
    durationSec: durationSec[row] || null,
    authorId: authorId[row],
  });
  const areEnough = (rows: number[]): boolean =>
    hasEnoughMajors(mergeReports(rows.map(reportAt)));
  const reportRows = [...traits.keys()].filter(
    row => kindOf(traits[row]) === 'eruption',
  );
  return groupByGeyser(reportRows, row => entries.geyserId[row]).flatMap(
    ([geyserId, rows]) =>
      areEnough(rows.slice(-TELLING_REPORTS)) || areEnough(rows)
        ? geyserId
        : [],
  );
}
