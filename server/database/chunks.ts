/** Few enough rows for one statement to stay within either engine's limit on parameters. */
const ROWS_PER_STATEMENT = 500;

export function* inChunks<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}
