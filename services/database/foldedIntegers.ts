import type {SqlValue} from '../ports';

/** Every folded number lies from `BASE` up to `BASE + ROOM`, so it has 16 digits and is exact. */
const BASE = 1e15;
const ROOM = 8e15;

/** Drivers bind numbers as floating point. */
const INTEGER = 'CAST(? AS INTEGER)';
/** In a JSON list of such numbers, the one at place `key` can be cut out by its position. */
const NUMBER_AT_KEY = `CAST(substr(CAST(? AS BLOB), 2 + key * 17, 16) AS INTEGER) - ${BASE}`;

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

/**
 * Carries equally long columns of integers into SQLite. Binding or parsing a value costs more than
 * storing it, so each row's values travel as the digits of a few numbers, each digit in its own base.
 */
export function foldIntegers(columns: readonly number[][]): FoldedIntegers {
  const lists: number[][] = [];
  const digits: SelectList[] = [];
  let weight = Infinity;
  for (const column of columns) {
    const least = Math.min(...column);
    const base = Math.max(...column) - least + 1;
    if (base > ROOM) {
      throw new RangeError('These integers lie too far apart to be stored.');
    }
    if (weight * base > ROOM) {
      lists.push(column.map(() => BASE));
      weight = 1;
    }
    const list = lists[lists.length - 1];
    for (let row = 0; row < column.length; row++) {
      list[row] += (column[row] - least) * weight;
    }
    digits.push({
      sql: `folded${lists.length - 1} / ${INTEGER} % ${INTEGER} + ${INTEGER}`,
      params: [weight, base, least],
    });
    weight *= base;
  }
  return {
    folded: {
      sql: lists.map((_, place) => `${NUMBER_AT_KEY} AS folded${place}`).join(),
      params: lists.map(list => JSON.stringify(list)),
    },
    unfolded: {
      sql: digits.map(({sql}) => sql).join(),
      params: digits.flatMap(({params}) => params),
    },
  };
}
