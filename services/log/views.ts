import type {User} from '../../models/account';
import type {Comment} from '../../models/entry';
import type {Eruption} from '../../models/eruption';
import type {Report} from '../../models/report';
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
import {
  type GeyserSpan,
  mirroredReports,
  mirroredWithIds,
} from '../database/entryQueries';
import {readWritesOnEntry} from '../database/outbox';
import {readReaction} from '../database/reactions';
import type {Sql} from '../database/sql';
import {layOver, type Overlay, readOverlay, syncStateOf} from './overlay';

/** For each query, the latest `limit`, oldest first. Pending reports count. Hidden, failed and deleted ones do not. */
export async function readReports(
  sql: Sql,
  overlay: Overlay,
  queries: readonly GeyserSpan[],
  limit?: number,
): Promise<Report[][]> {
  const mirrored = await mirroredReports(
    sql,
    queries,
    limit === undefined ? -1 : limit + overlay.size,
  );
  return queries.map(({geyserId, span}, index) =>
    layOver(
      mirrored[index],
      overlay,
      entry =>
        entry.geyserId === geyserId &&
        entry.kind === 'eruption' &&
        entry.status !== 'hidden' &&
        entry.syncState !== 'failed' &&
        contains(span, entry.time),
    ).slice(-(limit ?? Infinity)),
  );
}

interface History {
  reports: Report[];
  eruptions: Eruption[];
}

/**
 * Each geyser's latest reports and their eruptions. Any number of reports can make one eruption,
 * so it reads further back than `firstLimit` until `isEnough`, or the span is used up.
 */
export async function readEruptionsUntil(
  sql: Sql,
  overlay: Overlay,
  queries: readonly GeyserSpan[],
  firstLimit: number,
  isEnough: (eruptions: Eruption[]) => boolean,
): Promise<Map<string, History>> {
  const histories = new Map<string, History>();
  for (let open = queries, limit = firstLimit; open.length > 0; limit *= 4) {
    const lists = await readReports(sql, overlay, open, limit);
    open = open.filter(({geyserId}, index) => {
      const reports = lists[index];
      const eruptions = mergeReports(reports);
      histories.set(geyserId, {reports, eruptions});
      return reports.length === limit && !isEnough(eruptions);
    });
  }
  return histories;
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
