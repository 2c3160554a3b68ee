import {
  ENTRY_STATUSES,
  type Entry,
  ERUPTION_TYPES,
  type EruptionType,
} from '../../models/entry';
import {uuidSchema} from '../../models/ids';
import {checkEntryContent, LIMITS} from '../../rules/validation';
import {problems} from '../../translation/resources/en/problems';
import {
  needed,
  numberIn,
  readChoice,
  readFlag,
  readGeyserName,
  readName,
  readNumber,
  unguardFormula,
} from './cells';
import {parseDuration} from './durations';
import {readRecords} from './records';
import {
  type Cells,
  type FileRow,
  type Layout,
  type ReadOptions,
  RowProblem,
} from './rows';
import {parseTime, withDate} from './times';

export interface FileEruption extends Pick<
  Entry,
  'time' | 'uncertaintyMin' | 'durationSec' | 'status' | 'text' | 'attachments'
> {
  /** The entry's own id, which only an export has. */
  id: string | null;
  /** The name as written. */
  geyser: string;
  type: EruptionType;
  /** Empty when unknown. */
  observer: string;
  /** It was exported from a demo. */
  isSimulated: boolean;
}

const NEAR_START_MINUTES = 1;
const APPROXIMATE_MINUTES = 10;

const HEADINGS = {
  id: ['id'],
  geyser: ['geysername', 'geyser', 'name', 'geyserid'],
  time: [
    'eruptiontimeepoch',
    'time',
    'eruptiontime',
    'starttime',
    'start',
    'datetime',
    'timestamp',
    'epoch',
    'date',
  ],
  date: ['date', 'day'],
  zone: ['timezone', 'zone', 'tz'],
  simulated: ['simulated'],
  kind: ['kind'],
  type: ['type', 'eruptiontype'],
  uncertainty: ['uncertaintymin', 'uncertainty'],
  duration: ['duration'],
  seconds: ['durationsec', 'durationseconds', 'durations'],
  minutes: ['durationmin', 'durationminutes'],
  status: ['status'],
  observer: ['observer', 'authorname'],
  entrant: ['entrant'],
  text: ['text', 'eruptioncomment', 'comment', 'comments', 'note', 'notes'],
  links: ['attachments'],
  maj: ['maj', 'major'],
  min: ['min', 'minor'],
  ie: ['ie'],
  ns: ['ns'],
  approximate: ['a', 'approximate'],
  q: ['q', 'questionable'],
};
type Column = keyof typeof HEADINGS;

const LAYOUT: Layout<Column> = {
  headings: HEADINGS,
  required: ['geyser', 'time'],
  lists: ['entries', 'eruptions'],
};

function typeOf(cells: Cells<Column>): EruptionType {
  if (cells.type) {
    return readChoice(cells.type, ERUPTION_TYPES, 'type');
  }
  const [isMajor, isMinor, isInProgress] = (['maj', 'min', 'ie'] as const).map(
    flag => readFlag(cells[flag], flag),
  );
  if (isMajor && isMinor) {
    throw new RowProblem('The eruption is flagged both major and minor.');
  }
  return isInProgress ? 'in_progress' : isMinor ? 'minor' : 'major';
}

function uncertaintyOf(cells: Cells<Column>): number {
  if (cells.uncertainty) {
    return readNumber(cells.uncertainty, 'uncertainty');
  }
  return Math.max(
    readFlag(cells.ns, 'ns') ? NEAR_START_MINUTES : 0,
    readFlag(cells.approximate, 'A') ? APPROXIMATE_MINUTES : 0,
  );
}

/** The typed duration comes first, since archives fill their column of seconds with guesses at bounds. */
function durationOf({duration, seconds, minutes}: Cells<Column>): {
  durationSec: number | null;
  remark?: string;
} {
  const typed = duration || seconds || minutes;
  if (!typed) {
    return {durationSec: null};
  }
  const count = duration ? undefined : numberIn(typed);
  const value =
    count === undefined
      ? parseDuration(typed)
      : Math.round(count * (seconds ? 1 : 60));
  if (value !== undefined && value >= 1 && value <= LIMITS.durationSec) {
    return {durationSec: value};
  }
  const unit = count === undefined ? '' : seconds ? ' s' : ' min';
  const shown = typed.replace(/&gt;/g, '>').replace(/&lt;/g, '<');
  return {durationSec: null, remark: `Duration: ${shown}${unit}`};
}

function toEruption(
  cells: Cells<Column>,
  {dateOrder}: ReadOptions,
): FileEruption {
  if (cells.kind?.toLowerCase() === 'note') {
    throw new RowProblem('This is a note, not an eruption.');
  }
  const {durationSec, remark} = durationOf(cells);
  const status = readFlag(cells.q, 'q') ? 'flagged' : 'active';
  const eruption: FileEruption = {
    id: cells.id ? (uuidSchema.safeParse(cells.id).data ?? null) : null,
    geyser: readGeyserName(cells.geyser),
    time: parseTime(
      withDate(needed(cells.time, 'time'), cells.date),
      dateOrder,
      cells.zone,
    ),
    uncertaintyMin: uncertaintyOf(cells),
    type: typeOf(cells),
    durationSec,
    status: cells.status
      ? readChoice(cells.status, ENTRY_STATUSES, 'status')
      : status,
    observer: readName(cells.observer || cells.entrant || '', 'observer'),
    text:
      [unguardFormula(cells.text ?? ''), remark].filter(Boolean).join('\n') ||
      null,
    isSimulated: readFlag(cells.simulated, 'simulated'),
    attachments: cells.links ? cells.links.split(/\s+/) : [],
  };
  const [broken] = checkEntryContent({
    ...eruption,
    kind: 'eruption',
    geyserId: eruption.geyser,
  });
  if (broken) {
    throw new RowProblem(problems[broken.code]);
  }
  return eruption;
}

/** The reports of a JSON, CSV or TSV file, in the file's order. */
export const readEruptions = (
  path: string,
  options: ReadOptions = {},
): AsyncGenerator<FileRow<FileEruption>> =>
  readRecords(path, LAYOUT, options, cells => toEruption(cells, options));
