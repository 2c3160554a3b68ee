import type {Geyser} from '../../models/geyser';
import {DAY} from '../../models/time';
import {matchesSearch} from '../../rules/geyserNames';
import type {Suggestions} from '../../rules/nearby';
import type {Services} from '../../services/createServices';
import {distanceWords} from './distanceWords';

export interface Choices {
  /** Alphabetical. */
  geysers: Geyser[];
  favouriteIds: string[];
  /** Of the user's latest entries, newest first. */
  recentIds: string[];
}

export interface PickerRow {
  geyser: Geyser;
  distance?: string | null;
}

export interface PickerSection {
  key:
    | Exclude<Suggestions['reason'], 'alphabetical'>
    | 'favourites'
    | 'recent'
    | 'all';
  data: PickerRow[];
}

const RECENT = {shown: 5, entries: 50, within: 30 * DAY};

export async function readChoices({
  reader,
  favourites,
  now,
}: Services): Promise<Choices> {
  const [geysers, favouriteIds, own] = await Promise.all([
    reader.geysers(),
    favourites.list(),
    reader.ownEntries({limit: RECENT.entries, since: now() - RECENT.within}),
  ]);
  return {
    geysers,
    favouriteIds,
    recentIds: [...new Set(own.map(entry => entry.geyserId))],
  };
}

const rowsOf = (geysers: Geyser[]): PickerRow[] =>
  geysers.map(geyser => ({geyser}));

/** A geyser stands in one short list at most, and always in the full one. A search looks only there. */
export function pickerSections(
  {geysers, favouriteIds, recentIds}: Choices,
  {reason, items}: Suggestions,
  query: string,
): PickerSection[] {
  const suggestedIds = items.map(({geyser}) => geyser.id);
  const unsuggested = geysers.filter(({id}) => !suggestedIds.includes(id));
  const recent = recentIds
    .filter(id => !favouriteIds.includes(id))
    .flatMap(id => unsuggested.filter(geyser => geyser.id === id));
  const suggested = items.map(item => ({
    geyser: item.geyser,
    distance: distanceWords(item, reason),
  }));
  const shortLists: PickerSection[] = [
    ...(reason === 'alphabetical' ? [] : [{key: reason, data: suggested}]),
    {
      key: 'favourites',
      data: rowsOf(unsuggested.filter(({id}) => favouriteIds.includes(id))),
    },
    {key: 'recent', data: rowsOf(recent.slice(0, RECENT.shown))},
  ];
  const all: PickerSection = {
    key: 'all',
    data: rowsOf(geysers.filter(({name}) => matchesSearch(name, query))),
  };
  return [...(query.trim() ? [] : shortLists), all].filter(
    ({data}) => data.length > 0,
  );
}
