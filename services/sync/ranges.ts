import {
  type PackedRangePage,
  packedRangePageSchema,
  type RangeRequest,
} from '../../models/pages';
import {type Instant, SECOND, type Span, toIso} from '../../models/time';
import type {SyncContext} from './context';
import {admitAnswer} from './epoch';
import {applyRanges} from './mirror';

/** A cut wastes less of a small page. A large one is quicker to store, and follows a page that came quickly. */
export const SMALL_PAGE = 4000;
const LARGE_PAGE = 10_000;
const QUICKLY = 2 * SECOND;

export interface RangeOptions {
  /** From 0 to 1, by time covered. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

function requestPage(
  {link, session}: SyncContext,
  {from, to, only, except}: RangeRequest,
  size: number,
  signal?: AbortSignal,
): Promise<PackedRangePage> {
  const page = link.request(session.credentials, {
    method: 'GET',
    path: '/entries',
    params: {
      from: toIso(from),
      to: toIso(to),
      only: only?.join(','),
      except: except?.join(',') || undefined,
      limit: link.portionOf(size),
    },
    signal,
    answer: packedRangePageSchema.refine(
      ({coveredFrom}) => coveredFrom >= from && coveredFrom < to,
    ),
  });
  // A page that was asked for ahead is abandoned if storing the one before it fails.
  page.catch(() => undefined);
  return page;
}

/** Stores pages until the range is done or a sync wants the link. Returns how far back it got. */
async function downloadForOneTurn(
  context: SyncContext,
  range: RangeRequest,
  onPage: (coveredFrom: Instant) => void,
  signal?: AbortSignal,
): Promise<Instant> {
  const {db, link} = context;
  let {to} = range;
  let askedAt = link.serverNow();
  let next: Promise<PackedRangePage> | null = requestPage(
    context,
    range,
    SMALL_PAGE,
    signal,
  );
  while (next) {
    const page: PackedRangePage = await next;
    const covered = {...range, from: page.coveredFrom, to};
    to = page.coveredFrom;
    const size = link.serverNow() - askedAt < QUICKLY ? LARGE_PAGE : SMALL_PAGE;
    askedAt = link.serverNow();
    // The next page travels while this one is stored.
    next =
      to > range.from && !link.isWanted
        ? requestPage(context, {...range, to}, size, signal)
        : null;
    await db.writeDownloaded(async tx => {
      await admitAnswer(tx, page);
      await applyRanges(tx, [covered], page, link.serverNow());
    });
    onPage(to);
  }
  return to;
}

/** Downloads the spans newest first. Each page is held once it is stored, so a cut loses nothing. */
export async function downloadSpans(
  context: SyncContext,
  spans: readonly Span[],
  filter: Omit<RangeRequest, keyof Span>,
  {onProgress, signal}: RangeOptions,
): Promise<void> {
  const now = context.link.serverNow();
  const lengthOf = (from: Instant, to: Instant): number =>
    Math.max(1, Math.min(to, now) - from);
  const total = spans.reduce((sum, {from, to}) => sum + lengthOf(from, to), 0);
  let done = 0;
  for (const span of [...spans].reverse()) {
    const onPage = (coveredFrom: Instant): void =>
      onProgress?.((done + lengthOf(coveredFrom, span.to)) / total);
    for (let {to} = span; to > span.from;) {
      const range = {...filter, from: span.from, to};
      to = await context.link.inTurn(() =>
        downloadForOneTurn(context, range, onPage, signal),
      );
    }
    done += lengthOf(span.from, span.to);
  }
}
