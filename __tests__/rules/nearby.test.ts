import {readFileSync} from 'node:fs';

import fc from 'fast-check';

import type {Geyser, Position} from '../../models/geyser';
import {STARTER_CATALOGUE} from '../../models/starterCatalogue';
import {MINUTE} from '../../models/time';
import {geyserIdOf} from '../../rules/geyserNames';
import {roundDistance, suggestGeysers} from '../../rules/nearby';
import {recordPath, testOnRecords} from '../support/records';

const NOW = Date.parse('2023-06-15T18:00:00Z');
const RADIUS = 6378137;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Through the chord between two points in space, which shares no formula with the app. */
function metresBetween(a: Position, b: Position) {
  const [p, q] = [a, b].map(({lat, lon}) => [
    Math.cos(radians(lat)) * Math.cos(radians(lon)),
    Math.cos(radians(lat)) * Math.sin(radians(lon)),
    Math.sin(radians(lat)),
  ]);
  const chord = Math.hypot(p[0] - q[0], p[1] - q[1], p[2] - q[2]);
  return 2 * RADIUS * Math.asin(chord / 2);
}

function bruteForce(geysers: Geyser[], from: Position, radius: number) {
  const left = geysers
    .filter(geyser => geyser.isActive)
    .map(geyser => ({
      id: geyser.id,
      cm: Math.round(100 * metresBetween(from, geyser)),
    }));
  const found: string[] = [];
  while (found.length < 5) {
    let best;
    for (const next of left) {
      if (found.includes(next.id) || next.cm > 100 * radius) {
        continue;
      }
      if (
        !best ||
        next.cm < best.cm ||
        (next.cm === best.cm && next.id < best.id)
      ) {
        best = next;
      }
    }
    if (!best) {
      break;
    }
    found.push(best.id);
  }
  return found;
}

const geyserAt = (name: string, at: Position, isActive = true): Geyser => ({
  id: geyserIdOf(name),
  name,
  area: 'Basin',
  lat: at.lat,
  lon: at.lon,
  hasNpsPrediction: false,
  isActive,
  updatedAt: NOW,
});

const north = (from: Position, metres: number) => ({
  lat: from.lat + metres / RADIUS / radians(1),
  lon: from.lon,
});

function realGeysers() {
  const rows: Record<string, string>[] = JSON.parse(
    readFileSync(recordPath('geysers-2019.json'), 'utf8'),
  );
  const geysers = rows
    .map(row =>
      geyserAt(`${row.name} ${row.id}`, {
        lat: Number(row.latitude),
        lon: Number(row.longitude),
      }),
    )
    .filter(
      ({lat, lon}) => lat > 44 && lat < 45.2 && lon > -111.2 && lon < -109.8,
    );
  expect(geysers).toHaveLength(402);
  return geysers;
}

function suggest(
  geysers: Geyser[],
  at: Position | null,
  {last = null as string | null, accuracyM = 5, age = 0} = {},
) {
  const fix = at && {lat: at.lat, lon: at.lon, accuracyM, time: NOW - age};
  const found = suggestGeysers(geysers, {
    fix,
    lastEntryGeyserId: last,
    now: NOW,
  });
  return {...found, ids: found.items.map(item => item.geyser.id)};
}

const oldFaithful = STARTER_CATALOGUE.find(({id}) => id === 'old-faithful')!;

describe('on the real geysers', () => {
  testOnRecords('standing at each one gives the brute-force answer', () => {
    const geysers = realGeysers();
    for (const geyser of geysers) {
      expect(suggest(geysers, geyser).ids).toEqual(
        bruteForce(geysers, geyser, 2000),
      );
    }
  });

  testOnRecords(
    'so does standing anywhere around them, with some dormant',
    () => {
      const all = realGeysers();
      const offset = fc
        .integer({min: -3000, max: 3000})
        .map(step => step / 1e5);
      fc.assert(
        fc.property(
          fc.nat(401),
          offset,
          offset,
          fc.integer({min: 1, max: 9}),
          (index, dLat, dLon, every) => {
            const geysers = all.map((geyser, place) => ({
              ...geyser,
              isActive: place % every === 0,
            }));
            const at = {lat: all[index].lat + dLat, lon: all[index].lon + dLon};
            const {ids, items} = suggest(geysers, at);
            expect(ids).toEqual(bruteForce(geysers, at, 2000));
            for (const {geyser, distanceM} of items) {
              expect(distanceM).toBeCloseTo(metresBetween(at, geyser), 1);
            }
          },
        ),
        {seed: 5, numRuns: 400},
      );
    },
  );

  testOnRecords(
    'each one as the last entry leads its four nearest neighbours',
    () => {
      const geysers = realGeysers();
      for (const last of geysers) {
        const others = geysers.filter(geyser => geyser !== last);
        expect(suggest(geysers, null, {last: last.id}).ids).toEqual([
          last.id,
          ...bruteForce(others, last, Infinity).slice(0, 4),
        ]);
      }
    },
  );

  testOnRecords('each one is in at 2 km, and out 10 cm further', () => {
    for (const geyser of realGeysers()) {
      expect(suggest([geyser], north(geyser, 2000)).ids).toEqual([geyser.id]);
      expect(suggest([geyser], north(geyser, 2000.1)).ids).toEqual([]);
    }
  });
});

test('ties go by name, whatever the order of the catalogue', () => {
  const geysers = ['F', 'B', 'E', 'A', 'D', 'C'].map((name, index) =>
    geyserAt(name, north(oldFaithful, index % 2 ? 100 : -100)),
  );
  for (const list of [geysers, [...geysers].reverse()]) {
    expect(suggest(list, oldFaithful).ids).toEqual(['a', 'b', 'c', 'd', 'e']);
  }
});

test('a position wins over the last entry', () => {
  const found = suggest(STARTER_CATALOGUE, north(oldFaithful, 40), {
    last: 'riverside',
  });
  expect(found.reason).toBe('near_you');
  expect(found.items[0].geyser.id).toBe('old-faithful');
  expect(found.items[0].distanceM).toBeCloseTo(40, 1);
});

test('an approximate fix gives no distances', () => {
  const found = suggest(STARTER_CATALOGUE, oldFaithful, {accuracyM: 2000});
  expect(found.reason).toBe('roughly_near_you');
  expect(found.items.map(item => item.distanceM)).toEqual(Array(5).fill(null));
});

test.each([
  ['no fix', null, 0],
  ['a stale fix', oldFaithful, 5 * MINUTE + 1],
  ['a fix far from the park', {lat: 52.52, lon: 13.4}, 0],
])(
  '%s falls back to the last entry, and then to the alphabet',
  (_, at, age) => {
    const found = suggest(STARTER_CATALOGUE, at, {last: 'riverside', age});
    expect(found.reason).toBe('near_last_entry');
    expect(found.ids[0]).toBe('riverside');
    for (const last of [null, 'no-longer-listed']) {
      expect(suggest(STARTER_CATALOGUE, at, {last, age})).toMatchObject({
        reason: 'alphabetical',
        items: [],
      });
    }
  },
);

test('a dormant geyser is suggested only as the last entry itself', () => {
  const geysers = [geyserAt('Dormant', oldFaithful, false), oldFaithful];
  expect(suggest(geysers, oldFaithful).ids).toEqual(['old-faithful']);
  expect(suggest(geysers, null, {last: 'dormant'}).ids).toEqual([
    'dormant',
    'old-faithful',
  ]);
});

test('distances are rounded to what a phone can tell', () => {
  expect([0, 14, 86, 996, 1249, 2000].map(roundDistance)).toEqual([
    10, 10, 90, 1000, 1200, 2000,
  ]);
});
