import type {Prediction} from '../../models/prediction';
import {inChunks} from './chunks';
import type {Commit} from './commit';

export type ParkPrediction = Omit<Prediction, 'source'>;

/**
 * A geyser has one park prediction for each centre, and the one computed later replaces the other.
 * Returns how many it added or replaced.
 */
export async function savePredictions(
  {db, stamp}: Commit,
  predictions: readonly ParkPrediction[],
): Promise<number> {
  // PostgreSQL refuses a statement that meets one key twice.
  const latest = new Map(
    [...predictions]
      .sort((a, b) => a.computedAt - b.computedAt)
      .map(row => [`${row.geyserId} ${row.centre}`, row]),
  );
  let saved = 0;
  for (const chunk of inChunks([...latest.values()])) {
    const result = await db
      .insertInto('predictions')
      .values(
        chunk.map(row => ({
          geyserId: row.geyserId,
          windowStart: row.windowStart,
          centre: row.centre,
          windowEnd: row.windowEnd,
          computedAt: row.computedAt,
          basisCount: row.basisCount,
          stamp,
        })),
      )
      .onConflict(conflict =>
        conflict
          .columns(['geyserId', 'centre'])
          .doUpdateSet(({ref}) => ({
            windowStart: ref('excluded.windowStart'),
            windowEnd: ref('excluded.windowEnd'),
            computedAt: ref('excluded.computedAt'),
            basisCount: ref('excluded.basisCount'),
            stamp,
          }))
          .whereRef('excluded.computedAt', '>', 'predictions.computedAt'),
      )
      .executeTakeFirstOrThrow();
    saved += Number(result.numInsertedOrUpdatedRows);
  }
  return saved;
}
