import {stringify} from 'csv-stringify/sync';

import {toIso} from '../../models/time';
import {tablePages} from '../backup/tablePages';
import {readGeysers} from '../database/geysers';
import {readSite} from '../database/site';
import type {Db} from '../database/tables';
import {guardFormula} from '../files/cells';
import {publicEntry} from '../reading/publicEntry';

const COLUMNS = [
  'id',
  'geyser',
  'time',
  'type',
  'durationSec',
  'uncertaintyMin',
  'status',
  'observer',
  'text',
  'attachments',
];

/** Some spreadsheets split on semicolons and tabs, which would start a new cell inside a text. */
const CSV = {quoted_match: /[;\t\r]/};

/** Every eruption report as the public sees it, oldest first, in pieces of CSV. Call it within one snapshot. */
export async function* eruptionsAsCsv(db: Db): AsyncGenerator<string> {
  const names = new Map(
    (await readGeysers(db)).map(({id, name}) => [id, name]),
  );
  // The extra column keeps a demo's rows out of real sites.
  const {demo} = await readSite(db);
  yield stringify([demo ? [...COLUMNS, 'simulated'] : COLUMNS]);
  for await (const rows of tablePages(db, 'entries', ['time', 'id'])) {
    const entries = rows
      .filter(row => row.kind === 'eruption')
      .map(publicEntry);
    yield stringify(
      entries.map(entry => [
        entry.id,
        guardFormula(names.get(entry.geyserId) ?? entry.geyserId),
        toIso(entry.time).replace('.000', ''),
        entry.type,
        entry.durationSec,
        entry.uncertaintyMin,
        entry.status,
        guardFormula(entry.authorName),
        guardFormula(entry.text ?? ''),
        entry.attachments.join(' '),
        ...(demo ? [1] : []),
      ]),
      CSV,
    );
  }
}
