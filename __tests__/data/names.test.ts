import {geyserSchema} from '../../models/geyser';
import {STARTER_CATALOGUE} from '../../models/starterCatalogue';
import {geyserIdOf, matchesSearch, nameKey} from '../../rules/geyserNames';
import {readGeysers} from '../../server/files/geysers';
import {recordPath, testOnRecords} from '../support/records';
import {collect} from './helpers';

test('a name has one key however it is typed', () => {
  const spellings = [
    "Beehive's Indicator",
    ' BEEHIVE’S  INDICATOR',
    'beehives-indicator',
    'Béehive´s\u00a0Indicator',
  ];
  expect(new Set(spellings.map(nameKey))).toEqual(
    new Set(['beehivesindicator']),
  );
  expect(geyserIdOf('Fan & Mortar')).toBe('fan-and-mortar');
});

test.each([
  ['', true],
  ['beehives', true],
  ['IND bee', true],
  ['beehive’s', true],
  ['daisy', false],
  ['%', false],
])('searching for "%s" finds the Indicator: %s', (query, isFound) => {
  expect(matchesSearch("Beehive's Indicator", query)).toBe(isFound);
});

test('the starter catalogue has slug ids, and the six geysers that the park predicts', () => {
  for (const geyser of STARTER_CATALOGUE) {
    expect(geyserSchema.shape.id.parse(geyser.id)).toBe(
      geyserIdOf(geyser.name),
    );
  }
  expect(
    STARTER_CATALOGUE.filter(geyser => geyser.hasNpsPrediction)
      .map(({name}) => name)
      .sort(),
  ).toEqual([
    'Castle',
    'Daisy',
    'Grand',
    'Great Fountain',
    'Old Faithful',
    'Riverside',
  ]);
});

testOnRecords(
  'the starter positions and areas are those on record',
  async () => {
    const {values} = await collect(
      readGeysers(recordPath('geysers-2019.json')),
    );
    for (const {name, area, lat, lon} of STARTER_CATALOGUE) {
      expect(values).toContainEqual({
        name,
        area,
        lat: expect.closeTo(lat, 4),
        lon: expect.closeTo(lon, 4),
      });
    }
  },
);
