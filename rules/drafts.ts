import type {Draft, EntryForm} from '../models/draft';
import type {EntryFields} from '../models/entry';
import type {Instant} from '../models/time';
import {measuredSec, stopped} from './stopwatch';

export const blankForm = (time: Instant, geyserId = ''): EntryForm => ({
  geyserId,
  kind: 'eruption',
  time,
  uncertaintyMin: '',
  type: 'major',
  durationSec: '',
  text: '',
  attachments: [],
});

export const formOf = (fields: EntryFields): EntryForm => ({
  geyserId: fields.geyserId,
  kind: fields.kind,
  time: fields.time,
  uncertaintyMin: String(fields.uncertaintyMin),
  type: fields.type ?? 'major',
  durationSec: String(fields.durationSec ?? ''),
  text: fields.text ?? '',
  attachments: fields.attachments,
});

/** Null when blank. Anything but digits is NaN, which validation refuses: `Number` would take `1e3`. */
export function typedNumber(text: string): number | null {
  const typed = text.trim();
  if (!typed) {
    return null;
  }
  return /^\d+$/.test(typed) ? Number(typed) : NaN;
}

export const timeOf = ({form, stopwatch}: Draft): Instant =>
  stopwatch?.startedAt ?? form.time;

/** What saving would store. A stopwatch that still runs gives a start and no duration. */
export function fieldsOf(draft: Draft): EntryFields {
  const {form, stopwatch} = draft;
  return {
    ...form,
    time: timeOf(draft),
    uncertaintyMin: typedNumber(form.uncertaintyMin) ?? 0,
    durationSec: stopwatch
      ? measuredSec(stopwatch)
      : typedNumber(form.durationSec),
  };
}

/** Moves the stopwatch's start and seconds into the form's own fields. */
export function withStopwatchUsed(draft: Draft, now: Instant): Draft {
  const {form, stopwatch} = draft;
  if (!stopwatch) {
    return draft;
  }
  const durationSec = String(measuredSec(stopped(stopwatch, now)) ?? '');
  return {
    ...draft,
    form: {...form, time: stopwatch.startedAt, durationSec},
    stopwatch: null,
    isTouched: true,
  };
}

/** Correcting the time corrects the stopwatch's start. A typed duration takes the stopwatch's place. */
export function withChanges(draft: Draft, changes: Partial<EntryForm>): Draft {
  const {form, stopwatch} =
    changes.durationSec === undefined
      ? draft
      : withStopwatchUsed(draft, timeOf(draft));
  return {
    ...draft,
    form: {...form, ...changes},
    stopwatch: stopwatch && {
      ...stopwatch,
      startedAt: changes.time ?? stopwatch.startedAt,
    },
    isTouched: true,
  };
}

/** A form that was only looked at leaves nothing behind. */
export const holdsWork = (draft: Draft): boolean =>
  draft.isTouched || draft.stopwatch !== null;
