/** Each geyser's rows, in the order that they came. */
export function groupByGeyser<Row>(
  rows: readonly Row[],
  geyserIdOf: (row: Row) => string,
): [geyserId: string, rows: Row[]][] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const geyserId = geyserIdOf(row);
    const group = groups.get(geyserId);
    if (group) {
      group.push(row);
    } else {
      groups.set(geyserId, [row]);
    }
  }
  return [...groups];
}
