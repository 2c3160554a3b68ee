import type {Geyser} from '../../models/geyser';
import {geyserIdOf} from '../../rules/geyserNames';
import {quoted, readGeyserName, readName, readNumber} from './cells';
import {readRecords} from './records';
import {
  type Cells,
  type FileRow,
  type Layout,
  type ReadOptions,
  RowProblem,
} from './rows';

/** `area` is empty when the file gives none. */
export type FileGeyser = Pick<Geyser, 'name' | 'area' | 'lat' | 'lon'>;

const PARK = {south: 44.13, north: 45.11, west: -111.16, east: -109.82};

/** Archives split one basin into groups such as "Common UGB Geysers". */
const BASIN_INITIALS: [RegExp, string][] = [
  [/\bUGB\b/i, 'Upper Geyser Basin'],
  [/\bMGB\b/i, 'Midway Geyser Basin'],
  [/\bLGB\b/i, 'Lower Geyser Basin'],
];

const LAYOUT: Layout<'name' | 'area' | 'latitude' | 'longitude'> = {
  headings: {
    name: ['name', 'geysername', 'geyser'],
    area: ['area', 'groupname', 'basin', 'group'],
    latitude: ['latitude', 'lat'],
    longitude: ['longitude', 'lon', 'lng', 'long'],
  },
  required: ['name', 'latitude', 'longitude'],
  lists: ['geysers'],
};

function toGeyser(cells: Cells<keyof typeof LAYOUT.headings>): FileGeyser {
  const name = readGeyserName(cells.name).normalize();
  if (!geyserIdOf(name)) {
    throw new RowProblem(
      `The name ${quoted(name)} needs a Latin letter or a digit.`,
    );
  }
  const lat = readNumber(cells.latitude, 'latitude');
  const lon = readNumber(cells.longitude, 'longitude');
  if (lat === 0 && lon === 0) {
    throw new RowProblem(`${quoted(name)} has no position: it is at 0,0.`);
  }
  if (
    lat < PARK.south ||
    lat > PARK.north ||
    lon < PARK.west ||
    lon > PARK.east
  ) {
    throw new RowProblem(
      `${quoted(name)} is outside the park, at ${lat},${lon}.`,
    );
  }
  const group = readName(cells.area ?? '', 'area');
  const area =
    BASIN_INITIALS.find(([initials]) => initials.test(group))?.[1] ?? group;
  return {name, area, lat, lon};
}

export const readGeysers = (
  path: string,
  options: ReadOptions = {},
): AsyncGenerator<FileRow<FileGeyser>> =>
  readRecords(path, LAYOUT, options, toGeyser);
