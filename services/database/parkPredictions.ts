import type {Prediction} from '../../models/prediction';
import {SECOND, type Span} from '../../models/time';
import {secondsOf} from './columns';
import {geyserKeysOf} from './geysers';
import type {Sql} from './sql';

export async function storeParkPredictions(
  sql: Sql,
  predictions: readonly Prediction[],
): Promise<void> {
  if (predictions.length === 0) {
    return;
  }
  const geyserKeys = await geyserKeysOf(
    sql,
    predictions.map(({geyserId}) => geyserId),
  );
  await sql.run(
    `REPLACE INTO park_predictions
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
    FROM json_each(?)`,
    JSON.stringify(
      predictions.map((prediction, index) => [
        prediction.centre / SECOND,
        geyserKeys[index],
        prediction.computedAt / SECOND,
        prediction.windowStart / SECOND,
        prediction.windowEnd / SECOND,
        prediction.basisCount,
      ]),
    ),
  );
}

/** Those whose centre is in the span, soonest first. */
export function readParkPredictions(
  sql: Sql,
  span: Span,
): Promise<Prediction[]> {
  return sql.all(
    `SELECT g.id AS geyserId, 'nps' AS source, window_start * 1000 AS windowStart,
      centre * 1000 AS centre, window_end * 1000 AS windowEnd,
      computed_at * 1000 AS computedAt, basis_count AS basisCount
    FROM park_predictions p JOIN geysers g ON g.key = p.geyser
    WHERE p.centre >= ? AND p.centre < ? ORDER BY p.centre, p.computed_at`,
    ...secondsOf(span),
  );
}
