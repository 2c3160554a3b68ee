import type {Entry, EntryFields} from '../models/entry';
import type {Problem, ProblemCode} from '../models/problem';
import {DAY, type Instant, MINUTE, wholeSecond} from '../models/time';
import type {NewReaction} from '../models/writes';
import {parseHttpsLink, providerOf} from './links';

export const LIMITS = {
  future: 5 * MINUTE,
  past: 30 * DAY,
  queueAge: 180 * DAY,
  duplicateWithin: 2 * MINUTE,
  uncertaintyMin: 120,
  durationSec: 36000,
  text: 2000,
  links: 5,
  linkLength: 500,
  comment: 1000,
  commentsPerEntry: 500,
  reason: 500,
  feedback: 5000,
  flagsToMark: 3,
};

/** The first code whose condition holds, as a list of no or one problem. */
export function firstProblem(
  field: string,
  conditions: Partial<Record<ProblemCode, boolean>>,
): Problem[] {
  const codes = Object.keys(conditions) as ProblemCode[];
  const code = codes.find(candidate => conditions[candidate]);
  return code ? [{code, field}] : [];
}

/** Tabs and line breaks are text. The other controls and half characters break databases and terminals. */
export const hasControl = (text: string): boolean =>
  /[^\P{Cc}\t\n\r]|\p{Cs}/u.test(text);

/** Counts characters as people do for emoji, without walking a huge text. */
export const isLongerThan = (text: string, limit: number): boolean =>
  text.length > limit && (text.length > 2 * limit || [...text].length > limit);

const isWholeWithin = (value: number, least: number, most: number): boolean =>
  Number.isInteger(value) && value >= least && value <= most;

/** The one stored form of what was typed: trimmed, and without fields that its kind lacks. */
export function tidyEntry(fields: EntryFields): EntryFields {
  const isEruption = fields.kind === 'eruption';
  return {
    geyserId: fields.geyserId,
    kind: fields.kind,
    time: wholeSecond(fields.time),
    uncertaintyMin: fields.uncertaintyMin,
    type: isEruption ? (fields.type ?? 'major') : null,
    durationSec: isEruption ? fields.durationSec : null,
    text: fields.text?.trim() || null,
    attachments: fields.attachments.map(link => link.trim()).filter(Boolean),
  };
}

export const sameContent = (a: EntryFields, b: EntryFields): boolean =>
  JSON.stringify(tidyEntry(a)) === JSON.stringify(tidyEntry(b));

function checkLinks(links: string[]): Problem[] {
  if (links.filter(link => link.trim()).length > LIMITS.links) {
    return [{code: 'too_many_links', field: 'attachments'}];
  }
  // Blank rows keep their place, so that each problem names the row that was typed.
  return links.flatMap((typed, index) => {
    const link = typed.trim();
    return link
      ? firstProblem(`attachments.${index}`, {
          link_too_long: link.length > LIMITS.linkLength,
          text_has_control: hasControl(link),
          link_not_https: !parseHttpsLink(link),
          link_host: !providerOf(link),
        })
      : [];
  });
}

/** Every rule but the limits on time, from which imported history is exempt. */
export function checkEntryContent(fields: EntryFields): Problem[] {
  const {geyserId, kind, uncertaintyMin, durationSec, text} = tidyEntry(fields);
  return [
    ...firstProblem('geyserId', {geyser_required: !geyserId}),
    ...firstProblem('uncertaintyMin', {
      uncertainty_range: !isWholeWithin(
        uncertaintyMin,
        0,
        LIMITS.uncertaintyMin,
      ),
    }),
    ...firstProblem('durationSec', {
      duration_range:
        durationSec !== null &&
        !isWholeWithin(durationSec, 1, LIMITS.durationSec),
    }),
    ...firstProblem('text', {
      note_needs_text: kind === 'note' && !text,
      text_too_long: isLongerThan(text ?? '', LIMITS.text),
      text_has_control: hasControl(text ?? ''),
    }),
    ...checkLinks(fields.attachments),
  ];
}

function checkTime(time: Instant, createdAt: Instant, now: Instant): Problem[] {
  return firstProblem('time', {
    time_in_future: time > now + LIMITS.future,
    time_too_old: time < createdAt - LIMITS.past,
  });
}

/** The past is measured from `createdAt`, so that a queue that waited for signal is not refused. */
export function checkNewEntry(
  fields: EntryFields,
  createdAt: Instant,
  now: Instant,
): Problem[] {
  const timeProblems =
    createdAt < now - LIMITS.queueAge
      ? firstProblem('createdAt', {made_too_long_ago: true})
      : checkTime(fields.time, Math.min(createdAt, now), now);
  return [...timeProblems, ...checkEntryContent(fields)];
}

export function checkEntryEdit(
  fields: EntryFields,
  before: Pick<Entry, 'time' | 'createdAt'>,
  now: Instant,
): Problem[] {
  const moved = wholeSecond(fields.time) !== before.time;
  return [
    ...(moved ? checkTime(fields.time, before.createdAt, now) : []),
    ...checkEntryContent(fields),
  ];
}

export function checkComment(text: string): Problem[] {
  return firstProblem('text', {
    comment_empty: !text.trim(),
    comment_too_long: isLongerThan(text.trim(), LIMITS.comment),
    text_has_control: hasControl(text),
  });
}

export function checkReaction({kind, reason}: NewReaction): Problem[] {
  const text = reason?.trim() ?? '';
  return firstProblem('reason', {
    flag_needs_reason: kind === 'flag' && !text,
    reason_too_long: isLongerThan(text, LIMITS.reason),
    text_has_control: hasControl(text),
  });
}

/** Why this user may not confirm or flag the entry, if anything stands in the way. */
export function reactionObstacle(
  entry: Pick<Entry, 'authorId' | 'status'>,
  userId: string,
  hasReacted: boolean,
): ProblemCode | undefined {
  return firstProblem('kind', {
    own_entry: entry.authorId === userId,
    entry_hidden: entry.status === 'hidden',
    already_reacted: hasReacted,
  })[0]?.code;
}

export function checkFeedback(text: string): Problem[] {
  return firstProblem('text', {
    feedback_empty: !text.trim(),
    feedback_too_long: isLongerThan(text.trim(), LIMITS.feedback),
    text_has_control: hasControl(text),
  });
}
