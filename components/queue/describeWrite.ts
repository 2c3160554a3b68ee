import {t} from 'i18next';

import type {EntryFields} from '../../models/entry';
import type {Instant} from '../../models/time';
import type {QueueItem} from '../../models/views';
import {entryIdOf, type Write} from '../../models/writes';
import {textOf} from '../../rules/recovery';
import {formatDuration, formatMoment} from '../common/formatTime';
import type {IconName} from '../common/Icon';
import {joinParts} from '../common/joinParts';

const ICONS = {
  eruption: 'fountain',
  note: 'note-text-outline',
  edit: 'pencil-outline',
  delete: 'delete-outline',
  comment: 'comment-outline',
  confirm: 'check-circle-outline',
  flag: 'flag-outline',
  feedback: 'message-text-outline',
} satisfies Record<string, IconName>;

export interface WriteWords {
  icon: IconName;
  title: string;
  /** The entry that it concerns, if the phone knows it. */
  about: string | null;
  text: string | null;
}

/** "14:05 · Major · 2 min 5 s" or "Jun 14 09:30 · Note". */
export function describeEntry(entry: EntryFields, now: Instant): string {
  return joinParts(
    formatMoment(entry.time, now),
    entry.type
      ? t(`common.eruptionType.${entry.type}`)
      : t(`common.kind.${entry.kind}`),
    entry.durationSec && formatDuration(entry.durationSec),
  );
}

const whatOf = (write: Write): keyof typeof ICONS =>
  write.op === 'create' || write.op === 'react' ? write.body.kind : write.op;

export const draftOf = (write: Write): EntryFields | null =>
  write.op === 'create' || write.op === 'edit' ? write.body : null;

function entryBehind(item: QueueItem, queue: QueueItem[]): EntryFields | null {
  const entryId = entryIdOf(item.write);
  const first = queue.find(({write}) => entryIdOf(write) === entryId) ?? item;
  return draftOf(item.write) ?? item.serverCopy ?? draftOf(first.write);
}

export function describeWrite(
  item: QueueItem,
  queue: QueueItem[],
  nameOf: (geyserId: string) => string,
  now: Instant,
): WriteWords {
  const what = whatOf(item.write);
  const entry = entryBehind(item, queue);
  const label = t(`queue.what.${what}`);
  return {
    icon: ICONS[what],
    title: joinParts(label, entry && nameOf(entry.geyserId)),
    about: entry && describeEntry(entry, now),
    text: textOf(item.write),
  };
}
