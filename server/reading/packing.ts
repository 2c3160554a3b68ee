import type {PackedEntries} from '../../models/packedEntries';
import type {EntryColumns} from './entryColumns';

/** Each key's place among the distinct ones, and the row in which each of those first came. */
function dictionary(keys: string[]): {places: number[]; firstRows: number[]} {
  const known = new Map<string, number>();
  const firstRows: number[] = [];
  const places = keys.map((key, row) => {
    let place = known.get(key);
    if (place === undefined) {
      place = firstRows.push(row) - 1;
      known.set(key, place);
    }
    return place;
  });
  return {places, firstRows};
}

export function packColumns({
  ids,
  seconds,
  geyserId,
  authorId,
  authorName,
  ...columns
}: EntryColumns): PackedEntries {
  const geysers = dictionary(geyserId);
  const authors = dictionary(
    authorId.map((id, row) => id ?? ` ${authorName[row]}`),
  );
  return {
    ids,
    geyserIds: geysers.firstRows.map(row => geyserId[row]),
    authors: authors.firstRows.map(row => [authorId[row], authorName[row]]),
    timeStep: seconds.map((time, row) => time - (row ? seconds[row - 1] : 0)),
    geyser: geysers.places,
    author: authors.places,
    ...columns,
  };
}
