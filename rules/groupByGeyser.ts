/** Each geyser's rows, in the order that they came. */
export function groupByGeyser<Row extends {geyserId: string}>(
  rows: readonly Row[],
): [geyserId: string, rows: Row[]][] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.geyserId) ?? [];
    group.push(row);
    groups.set(row.geyserId, group);
  }
  return [...groups];
}
