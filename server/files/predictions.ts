import type {Estimate} from '../../models/prediction';
import type {Instant} from '../../models/time';
import {needed, numberIn, quoted, readGeyserName} from './cells';
import {readRecords} from './records';
import {
  type Cells,
  type FileRow,
  type Layout,
  type ReadOptions,
  RowProblem,
} from './rows';
import {parseTime, withDate} from './times';

export type PredictedWindow = Omit<Estimate, 'basisCount'>;

export interface FilePrediction extends PredictedWindow {
  /** The name as written. */
  geyser: string;
  computedAt: Instant | null;
}

/** The GeyserTimes account that relays the park service's predictions. */
const PARK_USER_ID = 208;
const PARK_SOURCE = /^(nps|park|(national )?park service)$/i;

const HEADINGS = {
  geyser: ['geysername', 'geyser', 'name', 'geyserid'],
  centre: ['centre', 'center', 'prediction', 'time'],
  windowStart: ['windowstart', 'windowopen', 'from'],
  windowEnd: ['windowend', 'windowclose', 'to'],
  date: ['date', 'day'],
  computedAt: ['computedat', 'timeentered'],
  userId: ['userid'],
  source: ['source', 'username'],
};
type Column = keyof typeof HEADINGS;

const LAYOUT: Layout<Column> = {
  headings: HEADINGS,
  required: ['geyser', 'centre', 'windowStart', 'windowEnd'],
  lists: ['predictions'],
};

/** A file that names no forecaster is taken to be the park's, on its operator's word. */
function isFromPark({userId, source}: Cells<Column>): boolean {
  return userId !== undefined
    ? numberIn(userId) === PARK_USER_ID
    : source === undefined || PARK_SOURCE.test(source);
}

export function checkWindow({
  windowStart,
  centre,
  windowEnd,
}: PredictedWindow): void {
  if (centre < windowStart || centre > windowEnd) {
    throw new RowProblem(
      'The predicted time must lie between the start and the end of its window.',
    );
  }
}

function toPrediction(
  cells: Cells<Column>,
  {dateOrder}: ReadOptions,
): FilePrediction {
  const geyser = readGeyserName(cells.geyser);
  if (!isFromPark(cells)) {
    throw new RowProblem(
      `This prediction is by ${quoted(cells.source || `user ${cells.userId || 'unknown'}`)}, not by the park service.`,
    );
  }
  const timeIn = (column: Column, what: string): Instant =>
    parseTime(withDate(needed(cells[column], what), cells.date), dateOrder);
  const window = {
    windowStart: timeIn('windowStart', 'start of the window'),
    centre: timeIn('centre', 'predicted time'),
    windowEnd: timeIn('windowEnd', 'end of the window'),
  };
  checkWindow(window);
  return {
    geyser,
    ...window,
    computedAt: cells.computedAt
      ? timeIn('computedAt', 'time of computing')
      : null,
  };
}

/** The park service's predictions. Anyone else's come as skipped rows. */
export const readPredictions = (
  path: string,
  options: ReadOptions = {},
): AsyncGenerator<FileRow<FilePrediction>> =>
  readRecords(path, LAYOUT, options, cells => toPrediction(cells, options));
