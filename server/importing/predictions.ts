import {DAY, type Instant, SECOND, wholeSecond} from '../../models/time';
import {readGeysers, saveGeysers} from '../database/geysers';
import {type ParkPrediction, savePredictions} from '../database/predictions';
import type {Store} from '../database/store';
import {type FilePrediction, readPredictions} from '../files/predictions';
import {RowProblem} from '../files/rows';
import {type Catalogue, readCatalogue} from './catalogue';
import {type Importer, runImport, type Saved} from './runImport';

/** A mistyped year would otherwise stay a geyser's next eruption until it came. */
const MAX_DAYS_AHEAD = 30;

export type Announced = Omit<FilePrediction, 'geyser'> & {geyserId: string};

export function toAnnounced(
  {geyser, ...times}: FilePrediction,
  catalogue: Catalogue,
  now: Instant,
): Announced {
  const geyserId = catalogue.require(geyser).id;
  if (times.windowEnd > now + MAX_DAYS_AHEAD * DAY) {
    throw new RowProblem(
      `The window ends more than ${MAX_DAYS_AHEAD} days from now.`,
    );
  }
  return {geyserId, ...times};
}

/** Null when the stored prediction is the same or newer. An undated one is the operator's latest word. */
function successorOf(
  stored: ParkPrediction | undefined,
  next: Announced,
  now: Instant,
): ParkPrediction | null {
  const isSameWindow =
    stored?.windowStart === next.windowStart &&
    stored.windowEnd === next.windowEnd;
  const earliest = stored ? stored.computedAt + SECOND : -Infinity;
  const computedAt =
    next.computedAt ??
    Math.max(
      earliest,
      next.windowEnd < now ? next.windowStart : wholeSecond(now),
    );
  return computedAt < earliest || (isSameWindow && next.computedAt === null)
    ? null
    : {...next, computedAt, basisCount: 0};
}

const keyOf = ({geyserId, centre}: Announced): string =>
  `${geyserId} ${centre}`;

/** Stores park predictions, and marks their geysers as ones that the park predicts. */
export async function announce(
  store: Store,
  predictions: Announced[],
  dryRun = false,
): Promise<Saved> {
  const rows = await store.db
    .selectFrom('predictions')
    .selectAll()
    .where(
      'centre',
      'in',
      predictions.map(({centre}) => centre),
    )
    .execute();
  const stored = new Map<string, ParkPrediction>(
    rows.map(row => [keyOf(row), row]),
  );
  const changed: ParkPrediction[] = [];
  const saved = {added: 0, updated: 0};
  for (const prediction of predictions) {
    const key = keyOf(prediction);
    const successor = successorOf(stored.get(key), prediction, store.now());
    if (successor) {
      saved[stored.has(key) ? 'updated' : 'added'] += 1;
      stored.set(key, successor);
      changed.push(successor);
    }
  }
  if (!dryRun && changed.length > 0) {
    await store.commit(async commit => {
      await savePredictions(commit, changed);
      const predicted = new Set(changed.map(({geyserId}) => geyserId));
      const unmarked = (await readGeysers(commit.db)).filter(
        ({id, hasNpsPrediction}) => predicted.has(id) && !hasNpsPrediction,
      );
      await saveGeysers(
        commit,
        unmarked.map(geyser => ({
          ...geyser,
          hasNpsPrediction: true,
          updatedAt: wholeSecond(commit.now),
        })),
      );
    });
  }
  return saved;
}

export const importPredictions: Importer = async (
  store,
  path,
  options = {},
) => {
  const catalogue = await readCatalogue(store.db);
  return runImport(store, options, {
    rows: readPredictions(path, options),
    prepare: prediction => toAnnounced(prediction, catalogue, store.now()),
    save: predictions => announce(store, predictions, options.dryRun),
  });
};
