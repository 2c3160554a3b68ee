import type {Instant, Span} from '../models/time';

/** Sorts the spans, joins those that touch or overlap, and drops empty ones. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  const sorted = spans
    .filter(span => span.from < span.to)
    .sort((a, b) => a.from - b.from);
  for (const {from, to} of sorted) {
    const last = joined[joined.length - 1];
    if (last && from <= last.to) {
      last.to = Math.max(last.to, to);
    } else {
      joined.push({from, to});
    }
  }
  return joined;
}

export function withoutSpan(spans: readonly Span[], cut: Span): Span[] {
  return joinSpans(
    spans.flatMap(({from, to}) => [
      {from, to: Math.min(to, cut.from)},
      {from: Math.max(from, cut.to), to},
    ]),
  );
}

/** The parts of `wanted` that `spans` leave uncovered, oldest first. */
export function gapsIn(wanted: Span, spans: readonly Span[]): Span[] {
  return spans.reduce(withoutSpan, joinSpans([wanted]));
}

export const overlaps = (a: Span, b: Span): boolean =>
  a.from < b.to && b.from < a.to;

export const contains = (span: Span, time: Instant): boolean =>
  span.from <= time && time < span.to;

export const totalLength = (spans: readonly Span[]): number =>
  spans.reduce((sum, {from, to}) => sum + to - from, 0);

export type Coverage = 'whole' | 'partial' | 'none';

export function coverageOf(wanted: Span, spans: readonly Span[]): Coverage {
  if (!spans.some(span => overlaps(span, wanted))) {
    return 'none';
  }
  return gapsIn(wanted, spans).length === 0 ? 'whole' : 'partial';
}

/** Covers the same time with at most `limit` spans, by bridging the shortest gaps. */
export function atMostSpans(spans: readonly Span[], limit: number): Span[] {
  const joined = joinSpans(spans);
  const bridges = joined
    .slice(1)
    .map((span, index) => ({from: joined[index].to, to: span.from}))
    .sort((a, b) => a.to - a.from - (b.to - b.from))
    .slice(0, Math.max(0, joined.length - limit));
  return joinSpans([...joined, ...bridges]);
}
