import type {Geyser} from '../../models/geyser';
import type {ShownEntry} from '../../models/views';
import type {GeyserDay} from '../../rules/daySummary';
import type {DayLog} from './useDayLog';

export type DayView = 'summary' | 'timeline';
export type Order = 'newest' | 'oldest' | 'name';
export type DayRow = ShownEntry | GeyserDay;

/** The order that the sort button changes to, from newest first. */
export const OTHER_ORDER: Record<DayView, Order> = {
  summary: 'name',
  timeline: 'oldest',
};

export const isEntry = (row: DayRow): row is ShownEntry => 'id' in row;

export const keyOfRow = (row: DayRow): string =>
  isEntry(row) ? row.id : row.geyserId;

export const timelineRows = ({entries}: DayLog, order: Order): DayRow[] =>
  order === 'newest' ? [...entries].reverse() : entries;

/** Today also lists the geysers that the park predicts, which matter before their first report. */
export function summaryRows(
  log: DayLog,
  catalogue: Geyser[],
  order: Order,
  isToday: boolean,
): DayRow[] {
  const active = new Set(log.geysers.map(({geyserId}) => geyserId));
  const awaited = catalogue
    .filter(({id, hasNpsPrediction}) => hasNpsPrediction && !active.has(id))
    .map(({id}) => ({
      geyserId: id,
      eruptionCount: 0,
      noteCount: 0,
      pendingCount: 0,
      lastEruption: null,
      latest: 0,
    }));
  const rows =
    isToday && log.coverage === 'whole'
      ? [...log.geysers, ...awaited]
      : log.geysers;
  if (order !== 'name') {
    return rows;
  }
  const byGeyser = new Map(rows.map(row => [row.geyserId, row]));
  return catalogue.flatMap(({id}) => byGeyser.get(id) ?? []);
}
