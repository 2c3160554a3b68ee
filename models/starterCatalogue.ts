import type {Geyser} from './geyser';

/** The licence of the positions below requires the app to show this. */
export const STARTER_CATALOGUE_CREDIT =
  'Geyser positions contain information from GeyserTimes (geysertimes.org), made available under the Open Database License (ODbL).';

type Listing = [id: string, name: string, lat: number, lon: number];

const PARK_PREDICTED = [
  'castle',
  'daisy',
  'grand',
  'great-fountain',
  'old-faithful',
  'riverside',
];

const BY_AREA: Record<string, Listing[]> = {
  'Upper Geyser Basin': [
    ['artemisia', 'Artemisia', 44.4783, -110.8485],
    ['aurum', 'Aurum', 44.46459, -110.82949],
    ['beehive', 'Beehive', 44.46261, -110.83],
    ['beehives-indicator', "Beehive's Indicator", 44.46263, -110.82995],
    ['castle', 'Castle', 44.46367, -110.83649],
    ['cliff', 'Cliff', 44.46227, -110.85398],
    ['daisy', 'Daisy', 44.47019, -110.84419],
    ['depression', 'Depression', 44.463, -110.83065],
    ['fan-and-mortar', 'Fan and Mortar', 44.47435, -110.84279],
    ['giant', 'Giant', 44.47066, -110.84056],
    ['giantess', 'Giantess', 44.46353, -110.82902],
    ['grand', 'Grand', 44.46666, -110.837],
    ['grotto', 'Grotto', 44.4718, -110.84176],
    ['jewel', 'Jewel', 44.48491, -110.85618],
    ['lion', 'Lion', 44.46406, -110.83097],
    ['little-cub', 'Little Cub', 44.46395, -110.83107],
    ['oblong', 'Oblong', 44.46936, -110.84023],
    ['old-faithful', 'Old Faithful', 44.46046, -110.82815],
    ['plume', 'Plume', 44.46273, -110.8294],
    ['riverside', 'Riverside', 44.47347, -110.84091],
    ['rocket', 'Rocket', 44.47188, -110.84176],
    ['sawmill', 'Sawmill', 44.46551, -110.83663],
    ['solitary', 'Solitary', 44.46859, -110.82929],
    ['spasmodic', 'Spasmodic', 44.46576, -110.83613],
    ['turban', 'Turban', 44.46675, -110.837],
  ],
  'Midway Geyser Basin': [
    ['flood', 'Flood', 44.52082, -110.82884],
    ['till', 'Till', 44.51349, -110.83126],
  ],
  'Lower Geyser Basin': [
    ['bead', 'Bead', 44.54329, -110.79529],
    ['clepsydra', 'Clepsydra', 44.55113, -110.80891],
    ['fountain', 'Fountain', 44.55118, -110.80833],
    ['great-fountain', 'Great Fountain', 44.53657, -110.80005],
    ['jet', 'Jet', 44.55089, -110.80825],
    ['morning', 'Morning', 44.55145, -110.80829],
    ['narcissus', 'Narcissus', 44.54431, -110.79703],
    ['pink-cone', 'Pink Cone', 44.54289, -110.79626],
    ['white-dome', 'White Dome', 44.53932, -110.80282],
  ],
  'Norris Geyser Basin': [
    ['constant', 'Constant', 44.7287, -110.70296],
    ['echinus', 'Echinus', 44.72201, -110.70206],
    ['steamboat', 'Steamboat', 44.72349, -110.703],
    ['vixen', 'Vixen', 44.7229, -110.70695],
  ],
  'Lone Star Geyser Basin': [['lone-star', 'Lone Star', 44.41837, -110.80672]],
  'West Thumb Geyser Basin': [['lone-pine', 'Lone Pine', 44.42286, -110.57422]],
};

/** What a new server and a phone that has never synced start with. Any server row is newer. */
export const STARTER_CATALOGUE: Geyser[] = Object.entries(BY_AREA).flatMap(
  ([area, listings]) =>
    listings.map(([id, name, lat, lon]) => ({
      id,
      name,
      area,
      lat,
      lon,
      hasNpsPrediction: PARK_PREDICTED.includes(id),
      isActive: true,
      updatedAt: 0,
    })),
);
