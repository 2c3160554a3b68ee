import {getDistance} from 'geolib';

import type {Geyser, Position} from '../models/geyser';
import type {Fix} from '../models/location';
import {type Instant, MINUTE} from '../models/time';

const NEARBY = {
  count: 5,
  radiusM: 2000,
  /** A fix that may be further out than this gives an order, but no distances. */
  preciseWithinM: 50,
  /** Long enough to walk from one group of geysers to the next. */
  staleAfter: 5 * MINUTE,
};

export interface Suggestion {
  geyser: Geyser;
  /** From the user, or from the last entry's geyser. Null where a figure would mislead. */
  distanceM: number | null;
}

export interface Suggestions {
  /** `alphabetical` suggests nothing, which leaves the list of all geysers at the top. */
  reason: 'near_you' | 'roughly_near_you' | 'near_last_entry' | 'alphabetical';
  items: Suggestion[];
}

export interface Whereabouts {
  fix: Fix | null;
  lastEntryGeyserId: string | null;
  now: Instant;
}

/** Compared without `Intl`, which is slow on phones. Ids are the names in lower case. */
const byName = (a: Geyser, b: Geyser): number =>
  Number(a.id > b.id) - Number(a.id < b.id);

export const isStale = (fix: Fix, now: Instant): boolean =>
  now - fix.time > NEARBY.staleAfter;

const CENTIMETRE = 0.01;

/** Dormant vents are left out, so that they do not crowd the list. Ties go by name. */
function activeByDistance(
  geysers: readonly Geyser[],
  from: Position,
): {geyser: Geyser; distanceM: number}[] {
  return geysers
    .filter(geyser => geyser.isActive)
    .map(geyser => ({geyser, distanceM: getDistance(from, geyser, CENTIMETRE)}))
    .sort((a, b) => a.distanceM - b.distanceM || byName(a.geyser, b.geyser));
}

function nearFix(geysers: readonly Geyser[], fix: Fix): Suggestions | null {
  const items = activeByDistance(geysers, fix)
    .slice(0, NEARBY.count)
    .filter(({distanceM}) => distanceM <= NEARBY.radiusM);
  if (items.length === 0) {
    return null;
  }
  return fix.accuracyM <= NEARBY.preciseWithinM
    ? {reason: 'near_you', items}
    : {
        reason: 'roughly_near_you',
        items: items.map(({geyser}) => ({geyser, distanceM: null})),
      };
}

function nearLastEntry(geysers: readonly Geyser[], last: Geyser): Suggestions {
  const neighbours = activeByDistance(geysers, last)
    .filter(({geyser}) => geyser !== last)
    .slice(0, NEARBY.count - 1);
  return {
    reason: 'near_last_entry',
    items: [{geyser: last, distanceM: null}, ...neighbours],
  };
}

/** By position, else by the last entry's geyser, else none. */
export function suggestGeysers(
  geysers: readonly Geyser[],
  {fix, lastEntryGeyserId, now}: Whereabouts,
): Suggestions {
  const byPosition = fix && !isStale(fix, now) ? nearFix(geysers, fix) : null;
  if (byPosition) {
    return byPosition;
  }
  const last = geysers.find(({id}) => id === lastEntryGeyserId);
  return last
    ? nearLastEntry(geysers, last)
    : {reason: 'alphabetical', items: []};
}

export const isByPosition = ({reason}: Suggestions): boolean =>
  reason === 'near_you' || reason === 'roughly_near_you';

/** No finer than a phone can tell: tens of metres, and hundreds from a kilometre on. */
export function roundDistance(distanceM: number): number {
  const step = distanceM < 1000 ? 10 : 100;
  return Math.max(step, Math.round(distanceM / step) * step);
}
