import type {Geyser} from '../models/geyser';
import {matchesSearch} from './geyserNames';

export interface AreaGroup {
  /** Empty when the area is unknown. */
  area: string;
  geysers: Geyser[];
}

const activeIn = ({geysers}: AreaGroup): number =>
  geysers.filter(geyser => geyser.isActive).length;

/**
 * The geysers whose name or area matches, by area, with the busiest area first.
 * Active geysers come before dormant ones, and otherwise they keep their order.
 */
export function groupByArea(
  geysers: readonly Geyser[],
  query: string,
): AreaGroup[] {
  // "Upper" finds a basin's geysers, but "Grand" must not bring in all of the Grand Canyon.
  const byName = geysers.filter(({name}) => matchesSearch(name, query));
  const found =
    byName.length > 0
      ? byName
      : geysers.filter(({name, area}) =>
          matchesSearch(`${name} ${area}`, query),
        );
  const groups = new Map<string, AreaGroup>();
  for (const geyser of [
    ...found.filter(({isActive}) => isActive),
    ...found.filter(({isActive}) => !isActive),
  ]) {
    const group = groups.get(geyser.area) ?? {area: geyser.area, geysers: []};
    groups.set(geyser.area, group);
    group.geysers.push(geyser);
  }
  return [...groups.values()].sort(
    (a, b) =>
      Number(!a.area) - Number(!b.area) ||
      activeIn(b) - activeIn(a) ||
      (a.area < b.area ? -1 : 1),
  );
}
