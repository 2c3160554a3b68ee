import fc from 'fast-check';

import {foldIntegers} from '../../services/database/foldedIntegers';
import {openDriver} from '../support/sqliteDriver';

const {raw} = openDriver();
afterAll(() => raw.close());

function throughSqlite(rows: number[][]) {
  const {folded, unfolded} = foldIntegers(
    rows[0].map((_, column) => rows.map(row => row[column])),
    [...rows.keys()],
  );
  return raw
    .prepare(
      `SELECT ${unfolded.sql} FROM (SELECT ${folded.sql} FROM json_each(?))`,
    )
    .raw()
    .all(...unfolded.params, ...folded.params, JSON.stringify(rows));
}

test('integers of any size and sign come back exactly', () => {
  const reach = fc.constantFrom(0, 1, 63, 70_000, 2 ** 31, 3e11, 4e15 - 1);
  const table = fc
    .array(reach, {minLength: 1, maxLength: 12})
    .chain(reaches =>
      fc.array(
        fc.tuple(...reaches.map(max => fc.integer({min: 0 - max, max}))),
        {minLength: 1},
      ),
    );
  fc.assert(
    fc.property(table, rows => {
      expect(throughSqlite(rows)).toEqual(rows);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('columns that just fill one number, or just exceed it, stay exact', () => {
  for (const most of [8e7 - 1, 8e7]) {
    const rows = [
      [0, 0],
      [1e8 - 1, most],
    ];
    expect(throughSqlite(rows)).toEqual(rows);
  }
});

test('a column too wide to be exact is refused', () => {
  expect(() => foldIntegers([[0, 8e15]], [0, 1])).toThrow('too far apart');
});
