import type {Draft} from '../../models/draft';
import type {EntryFields} from '../../models/entry';
import type {ShownEntry} from '../../models/views';
import {fieldsOf} from '../../rules/drafts';
import {checkEntryContent, sameContent} from '../../rules/validation';
import type {Journal} from '../log/journal';
import type {Queue} from '../log/queue';
import type {Reader} from '../log/reader';

export interface LogParts {
  journal: Journal;
  queue: Queue;
  reader: Reader;
}

/** The user's other entry that this draft seems to repeat. Mistakes in the form come first. */
export async function findRepeat(
  {journal}: LogParts,
  draft: Draft,
): Promise<ShownEntry | null> {
  const {id, purpose} = draft;
  const fields = fieldsOf(draft);
  const staysPut =
    purpose.is === 'edit' &&
    purpose.seen.geyserId === fields.geyserId &&
    purpose.seen.kind === fields.kind &&
    purpose.seen.time === fields.time;
  return staysPut || checkEntryContent(fields).length > 0
    ? null
    : journal.findDuplicate(
        fields,
        purpose.is === 'mend' ? purpose.entryId : id,
      );
}

/** The entry, if it now reads as these fields. */
async function entryReading(
  reader: Reader,
  id: string,
  fields: EntryFields,
): Promise<ShownEntry | null> {
  const detail = await reader.entry(id);
  return detail && sameContent(detail.entry, fields) ? detail.entry : null;
}

interface Committed {
  /** `clashed`: the entry changed elsewhere meanwhile, so the edit waits among the failed uploads. */
  is: 'saved' | 'clashed';
  /** As the log now shows it. A mended write has none, since it returns to Uploads. */
  entry: ShownEntry | null;
}

export async function commitDraft(
  {journal, queue, reader}: LogParts,
  draft: Draft,
): Promise<Committed> {
  const {id, purpose} = draft;
  const fields = fieldsOf(draft);
  switch (purpose.is) {
    case 'new':
      return {is: 'saved', entry: await journal.logEntry(id, fields)};
    case 'mend':
      await queue.reviseEntry(purpose.seq, fields);
      return {is: 'saved', entry: null};
    case 'edit': {
      await journal.editEntry(purpose.seen, fields);
      const entry = await entryReading(reader, id, fields);
      return {is: entry ? 'saved' : 'clashed', entry};
    }
  }
}

export async function isSettled(
  {queue, reader}: LogParts,
  draft: Draft,
): Promise<boolean> {
  switch (draft.purpose.is) {
    case 'new':
      return (await reader.entry(draft.id)) !== null;
    case 'mend':
      return (await queue.list()).every(({key}) => key !== draft.id);
    case 'edit':
      return (await entryReading(reader, draft.id, fieldsOf(draft))) !== null;
  }
}
