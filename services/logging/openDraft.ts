import type {Draft, EntryForm} from '../../models/draft';
import {formOf} from '../../rules/drafts';
import type {LogParts} from './saveDraft';

export const untouchedDraft = (
  id: string,
  form: EntryForm,
  purpose: Draft['purpose'] = {is: 'new'},
): Draft => ({id, purpose, form, stopwatch: null, isTouched: false});

export async function draftToEdit(
  {reader}: LogParts,
  entryId: string,
): Promise<Draft | undefined> {
  const seen = (await reader.entry(entryId))?.entry;
  return seen && untouchedDraft(entryId, formOf(seen), {is: 'edit', seen});
}

export async function draftToMend(
  {queue}: LogParts,
  seq: number,
): Promise<Draft | undefined> {
  const item = (await queue.list()).find(queued => queued.seq === seq);
  if (item?.write.op !== 'create' && item?.write.op !== 'edit') {
    return undefined;
  }
  const {key, write, error} = item;
  const entryId = write.op === 'create' ? write.body.id : write.entryId;
  return untouchedDraft(key, formOf(write.body), {
    is: 'mend',
    seq,
    entryId,
    error,
  });
}

/** The latest half-filled form for a new entry. One with a stopwatch is reached through that. */
export const draftToResume = (
  drafts: readonly Draft[],
  geyserId?: string,
): Draft | undefined =>
  drafts
    .filter(
      ({purpose, isTouched, stopwatch, form}) =>
        purpose.is === 'new' &&
        isTouched &&
        !stopwatch &&
        (!geyserId || form.geyserId === geyserId),
    )
    .pop();
