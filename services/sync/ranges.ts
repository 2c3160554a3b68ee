import {rangePartsSchema} from '../../models/pageParts';
import {
  type PackedRangePage,
  packedRangePageSchema,
  type RangeRequest,
} from '../../models/pages';
import {type Instant, SECOND, type Span, toIso} from '../../models/time';
import {contains} from '../../rules/spans';
import type {SyncContext} from './context';
import {admitAnswer} from './epoch';
import type {Link} from './link';
import {applyRanges} from './mirror';

export const SMALL_PAGE = 4000;
/** A part is about 3 seconds of a weak signal, which is all that a cut can waste. */
export const smallPage = (link: Link): {limit: number; parts: number} => ({
  limit: link.portionOf(SMALL_PAGE),
  parts: 4,
});
/** It is quicker to store, and follows a page that came quickly. */
const LARGE_PAGE = 10_000;
const QUICKLY = 2 * SECOND;

export interface RangeOptions {
  /** From 0 to 1, by time covered. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

const queryOf = ({from, to, only, except}: RangeRequest) => ({
  from: toIso(from),
  to: toIso(to),
  only: only?.join(','),
  except: except?.join(',') || undefined,
});

/** One turn of the link: a small page, and large ones for as long as they come quickly and no sync waits. */
async function downloadForOneTurn(
  {db, link, session}: SyncContext,
  range: RangeRequest,
  onStored: (coveredFrom: Instant) => void,
  signal?: AbortSignal,
): Promise<void> {
  const entries = {method: 'GET', path: '/entries', signal} as const;
  let rest = range;
  let askedAt = link.serverNow();
  const advances = (page: PackedRangePage): boolean =>
    contains(rest, page.coveredFrom);

  function take(page: PackedRangePage): RangeRequest {
    const covered = {...rest, from: page.coveredFrom};
    rest = {...rest, to: page.coveredFrom};
    return covered;
  }

  async function store(
    covered: RangeRequest,
    page: PackedRangePage,
    authorKeys?: number[],
  ): Promise<void> {
    await db.writeDownloaded(async tx => {
      await admitAnswer(tx, page);
      await applyRanges(tx, [covered], page, link.serverNow(), authorKeys);
    });
    onStored(covered.from);
  }

  function requestLargePage(): Promise<PackedRangePage> | null {
    const wasQuick = link.serverNow() - askedAt < QUICKLY;
    if (!wasQuick || rest.to <= rest.from || link.isWanted) {
      return null;
    }
    askedAt = link.serverNow();
    const page = link.request(session.credentials, {
      ...entries,
      params: {...queryOf(rest), limit: link.portionOf(LARGE_PAGE)},
      answer: packedRangePageSchema.refine(advances),
    });
    // A page that was asked for ahead is abandoned if storing the one before it fails.
    page.catch(() => undefined);
    return page;
  }

  const authorKeys: number[] = [];
  await link.request(session.credentials, {
    ...entries,
    params: {...queryOf(rest), ...smallPage(link)},
    answer: rangePartsSchema().refine(advances),
    onPart: part => store(take(part), part, authorKeys),
  });
  for (let next = requestLargePage(); next;) {
    const page: PackedRangePage = await next;
    const covered = take(page);
    // The next page travels while this one is stored.
    next = requestLargePage();
    await store(covered, page);
  }
}

/** Downloads the spans newest first. What is stored is held at once, so a cut download resumes. */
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
    let {to} = span;
    const onStored = (coveredFrom: Instant): void => {
      to = coveredFrom;
      onProgress?.((done + lengthOf(to, span.to)) / total);
    };
    while (to > span.from) {
      const range = {...filter, from: span.from, to};
      await context.link.inTurn(() =>
        downloadForOneTurn(context, range, onStored, signal),
      );
    }
    done += lengthOf(span.from, span.to);
  }
}
