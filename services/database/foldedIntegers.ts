import type {SqlValue} from '../ports';

/** How many values one folded number can take, and still be exact with its padding. */
const ROOM = 8e15;

/** Drivers bind numbers as floating point. */
const INTEGER = 'CAST(? AS INTEGER)';

interface SelectList {
  sql: string;
  params: SqlValue[];
}

interface FoldedIntegers {
  /** For a query whose `key` counts its rows from 0. */
  folded: SelectList;
  /** For a query over that one. It gives the columns back, in order. */
  unfolded: SelectList;
}

/** A number for each row, from 0 up to `size`. */
interface Fold {
  numbers: number[];
  size: number;
}

const joined = (lists: SelectList[]): SelectList => ({
  sql: lists.map(({sql}) => sql).join(),
  params: lists.flatMap(({params}) => params),
});

function rangeOf(
  column: number[],
  places: number[],
): [least: number, most: number] {
  let least = column[places[0]];
  let most = least;
  for (let row = 1; row < places.length; row++) {
    const value = column[places[row]];
    least = value < least ? value : least;
    most = value > most ? value : most;
  }
  return [least, most];
}

/** Padded to one width, so that the number at place `key` can be cut out of the JSON by its position. */
function selectFold({numbers, size}: Fold, place: number): SelectList {
  let padding = 1;
  while (8 * padding < size) {
    padding *= 10;
  }
  const width = String(padding).length;
  for (let row = 0; row < numbers.length; row++) {
    numbers[row] += padding;
  }
  return {
    sql: `CAST(substr(CAST(? AS BLOB), 2 + key * ${INTEGER}, ${INTEGER}) AS INTEGER) - ${INTEGER} AS folded${place}`,
    params: [JSON.stringify(numbers), width + 1, width, padding],
  };
}

/**
 * Carries the columns' integers at `places` into SQLite. Binding or parsing a value costs more than
 * storing it, so each row's values travel as the digits of a few numbers, each digit in its own base.
 */
export function foldIntegers(
  columns: readonly number[][],
  places: number[],
): FoldedIntegers {
  const folds: Fold[] = [];
  const digits = columns.map(column => {
    const [least, most] = rangeOf(column, places);
    const base = most - least + 1;
    if (base > ROOM) {
      throw new RangeError('These integers lie too far apart to be stored.');
    }
    if ((folds.at(-1)?.size ?? Infinity) * base > ROOM) {
      folds.push({numbers: places.slice().fill(0), size: 1});
    }
    const place = folds.length - 1;
    const {numbers, size: weight} = folds[place];
    for (let row = 0; row < places.length; row++) {
      numbers[row] += (column[places[row]] - least) * weight;
    }
    folds[place].size *= base;
    return {
      sql: `folded${place} / ${INTEGER} % ${INTEGER} + ${INTEGER}`,
      params: [weight, base, least],
    };
  });
  return {folded: joined(folds.map(selectFold)), unfolded: joined(digits)};
}
