import type {PackedEntries} from '../../models/packedEntries';
import type {EntryColumns} from './entryColumns';

/** Gives each distinct key the next place. `newRows` are those in which a key first came. */
function dictionary(): (keys: string[]) => {
  places: number[];
  newRows: number[];
} {
  const known = new Map<string, number>();
  return keys => {
    const newRows: number[] = [];
    const places = keys.map((key, row) => {
      let place = known.get(key);
      if (place === undefined) {
        place = known.size;
        known.set(key, place);
        newRows.push(row);
      }
      return place;
    });
    return {places, newRows};
  };
}

/** Packs the parts of one answer, each of which lists only the authors that it adds. */
export function createPacker(): (entries: EntryColumns) => PackedEntries {
  const placeAuthors = dictionary();
  return ({ids, seconds, geyserId, authorId, authorName, ...columns}) => {
    const geysers = dictionary()(geyserId);
    const authors = placeAuthors(
      authorId.map((id, row) => id ?? ` ${authorName[row]}`),
    );
    return {
      ids,
      geyserIds: geysers.newRows.map(row => geyserId[row]),
      authors: authors.newRows.map(row => [authorId[row], authorName[row]]),
      timeStep: seconds.map((time, row) => time - (row ? seconds[row - 1] : 0)),
      geyser: geysers.places,
      author: authors.places,
      ...columns,
    };
  };
}
