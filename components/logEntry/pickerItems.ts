import {t} from 'i18next';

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

interface Line {
  id: string;
  name: string;
  /** What a screen reader says. */
  spoken?: string;
}

interface Heading extends Line {
  count: number;
}

interface GeyserRow extends Line {
  area: Geyser['area'];
  distance?: string | null;
}

export type PickerItem = Heading | GeyserRow;

type SectionKey =
  | Exclude<Suggestions['reason'], 'alphabetical'>
  | 'favourites'
  | 'recent'
  | 'all';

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

export const isHeading = (item: PickerItem): item is Heading => 'count' in item;

function rowOf({id, name, area}: Geyser, distance?: string | null): GeyserRow {
  const spoken = [name, area, distance].filter(Boolean).join(', ');
  return {id, name, area, distance, spoken};
}

const rowsOf = (geysers: Geyser[]): GeyserRow[] =>
  geysers.map(geyser => rowOf(geyser));

function section(key: SectionKey, rows: GeyserRow[]): PickerItem[] {
  const name = t(`logging.picker.${key}`);
  return rows.length > 0
    ? [{id: `heading:${key}`, name, count: rows.length}, ...rows]
    : [];
}

/** A geyser stands in one short list at most, and always in the full one. A search looks only there. */
export function pickerItems(
  {geysers, favouriteIds, recentIds}: Choices,
  {reason, items}: Suggestions,
  query: string,
): PickerItem[] {
  const matches = geysers.filter(({name}) => matchesSearch(name, query));
  const all = section('all', rowsOf(matches));
  if (query.trim()) {
    return all;
  }
  const suggested = items.map(item =>
    rowOf(item.geyser, distanceWords(item, reason)),
  );
  const suggestedIds = suggested.map(({id}) => id);
  const unsuggested = geysers.filter(({id}) => !suggestedIds.includes(id));
  const favourites = unsuggested.filter(({id}) => favouriteIds.includes(id));
  const recent = recentIds
    .filter(id => !favouriteIds.includes(id))
    .flatMap(id => unsuggested.filter(geyser => geyser.id === id));
  return [
    ...(reason === 'alphabetical' ? [] : section(reason, suggested)),
    ...section('favourites', rowsOf(favourites)),
    ...section('recent', rowsOf(recent.slice(0, RECENT.shown))),
    ...all,
  ];
}
