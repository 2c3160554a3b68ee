import fc from 'fast-check';

import type {Span} from '../../models/time';
import {
  atMostSpans,
  contains,
  gapsIn,
  joinSpans,
  withoutSpan,
} from '../../rules/spans';

const span = fc.record({from: fc.nat(30), to: fc.nat(30)});
const POINTS = Array.from({length: 31}, (_, index) => index);
const pointsIn = (spans: Span[]) =>
  POINTS.filter(point => spans.some(part => contains(part, point)));

test('span arithmetic agrees with sets of points', () => {
  fc.assert(
    fc.property(fc.array(span), span, (spans, other) => {
      const [held, cut] = [pointsIn(spans), pointsIn([other])];
      const joined = joinSpans(spans);
      expect(pointsIn(joined)).toEqual(held);
      expect(
        joined.every(
          (part, index) => index === 0 || joined[index - 1].to < part.from,
        ),
      ).toBe(true);
      expect(pointsIn(withoutSpan(spans, other))).toEqual(
        held.filter(point => !cut.includes(point)),
      );
      expect(pointsIn(gapsIn(other, spans))).toEqual(
        cut.filter(point => !held.includes(point)),
      );
      expect(atMostSpans(spans, 2).length).toBe(Math.min(2, joined.length));
      expect(pointsIn(atMostSpans(spans, 2))).toEqual(
        expect.arrayContaining(held),
      );
    }),
    {seed: 1, numRuns: 300},
  );
});
