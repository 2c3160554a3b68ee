import type {User} from '../../models/account';
import type {Comment} from '../../models/entry';
import type {Eruption} from '../../models/eruption';
import type {Report} from '../../models/report';
import type {Span} from '../../models/time';
import type {
  EntryDetail,
  QueuedWrite,
  ShownEntry,
  Synced,
} from '../../models/views';
import {mergeReports} from '../../rules/eruptions';
import {contains} from '../../rules/spans';
import {byTime} from '../../rules/timeOrder';
import {readComments} from '../database/comments';
import {mirroredReports, mirroredWithIds} from '../database/entryQueries';
import {readWritesOnEntry} from '../database/outbox';
import {readReaction} from '../database/reactions';
import type {Sql} from '../database/sql';
import {layOver, type Overlay, readOverlay, syncStateOf} from './overlay';

export interface ReportQuery {
  geyserId: string;
  span: Span;
  /** Only the latest so many. */
  limit?: number;
}

/** Oldest first. Pending reports count. Hidden, failed and deleted ones do not. */
export async function readReports(
  sql: Sql,
  overlay: Overlay,
  {geyserId, span, limit}: ReportQuery,
): Promise<Report[]> {
  const mirrored = await mirroredReports(sql, {
    geyserId,
    span,
    limit: limit === undefined ? -1 : limit + overlay.size,
  });
  return layOver(
    mirrored,
    overlay,
    entry =>
      entry.geyserId === geyserId &&
      entry.kind === 'eruption' &&
      entry.status !== 'hidden' &&
      entry.syncState !== 'failed' &&
      contains(span, entry.time),
  ).slice(-(limit ?? Infinity));
}

/**
 * The latest reports and their eruptions. Any number of reports can make one eruption,
 * so it reads further back until `isEnough`, or the span is used up.
 */
export async function readEruptionsUntil(
  sql: Sql,
  overlay: Overlay,
  query: Required<ReportQuery>,
  isEnough: (eruptions: Eruption[]) => boolean,
): Promise<{reports: Report[]; eruptions: Eruption[]}> {
  const reports = await readReports(sql, overlay, query);
  const eruptions = mergeReports(reports);
  return reports.length < query.limit || isEnough(eruptions)
    ? {reports, eruptions}
    : readEruptionsUntil(
        sql,
        overlay,
        {...query, limit: query.limit * 4},
        isEnough,
      );
}

export interface EntryState {
  /** Null when it is deleted, or not on this phone. */
  shown: ShownEntry | null;
  mirrored: ShownEntry | null;
  /** The user's queued writes on it, oldest first. */
  writes: QueuedWrite[];
}

export async function readEntryState(
  sql: Sql,
  user: User | null,
  id: string,
): Promise<EntryState> {
  const [mirrored = null] = await mirroredWithIds(sql, [id]);
  const writes = await readWritesOnEntry(sql, user?.id ?? null, id);
  const overlaid = (await readOverlay(sql, user, writes)).get(id);
  return {
    shown: overlaid === undefined ? mirrored : overlaid,
    mirrored,
    writes,
  };
}

export async function readEntryDetail(
  sql: Sql,
  user: User | null,
  entryId: string,
): Promise<EntryDetail | null> {
  const {shown, writes} = await readEntryState(sql, user, entryId);
  if (!shown) {
    return null;
  }
  const comments = new Map<string, Comment & Synced>();
  for (const comment of await readComments(sql, entryId)) {
    comments.set(comment.id, {...comment, syncState: 'synced'});
  }
  const reaction = user && (await readReaction(sql, entryId, user.id));
  let ownReaction: EntryDetail['ownReaction'] = reaction && {
    ...reaction,
    syncState: 'synced',
  };
  for (const item of writes) {
    const {write} = item;
    const queued = {entryId, syncState: syncStateOf(item)};
    if (user && write.op === 'comment') {
      comments.set(write.body.id, {
        time: item.savedAt,
        ...write.body,
        ...queued,
        authorId: user.id,
        authorName: user.fullName,
      });
    } else if (user && write.op === 'react' && !reaction) {
      ownReaction = {...write.body, ...queued, userId: user.id};
    }
  }
  return {
    entry: shown,
    comments: [...comments.values()].sort(byTime),
    ownReaction,
  };
}
