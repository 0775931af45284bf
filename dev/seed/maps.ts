import type {MapSeed, PlaceSeed} from './ApiUser';

type PlaceRow = [name: string, lat: number, lon: number, note?: string];

function convertRows(rows: PlaceRow[], fields: Partial<PlaceSeed> = {}) {
  return rows.map(([name, lat, lon, note]) => ({
    name,
    lat,
    lon,
    note,
    ...fields,
  }));
}

// prettier-ignore
export const DELIVERIES: MapSeed = {
  title: 'Deliveries',
  colour: 'orange',
  places: convertRows([
    ['Hotel goods lift', 60.17268, 24.94702, 'Ring the kitchen bell, not reception.'],
    ['Theatre stage door', 60.17305, 24.94362, 'The porter signs until 18:00.'],
    ['Library post room', 60.17152, 24.94878, 'Down the ramp, second door.'],
    ['Station parcel lockers', 60.17128, 24.94036],
    ['Museum side gate', 60.16979, 24.94336, 'Call ahead for anything large.'],
    ['Bookshop basement', 60.16822, 24.94378],
    ['Van parking, 30 min', 60.16955, 24.94925, 'Usually free before nine.'],
    ['Florist’s hatch', 60.16836, 24.94762],
    ['Berry stall', 60.17082, 24.94452, 'Crates go under the table.'],
    ['Loading bay', 60.17341, 24.94838, 'Height limit 2.8 m.'],
    ['Yard door', 60.17168, 24.94566, 'Green door behind the bike racks. Knock twice.'],
  ]),
};

// prettier-ignore
export const QUIET_CORNERS: MapSeed = {
  title: 'Quiet corners',
  colour: 'green',
  places: convertRows([
    ['Pond bench', 60.17398, 24.94391, 'Morning sun, ducks and nobody else.'],
    ['Behind the palm house', 60.17588, 24.94661, 'Out of the wind, even in April.'],
    ['Library steps', 60.17036, 24.95083, 'The view of the cathedral, without the crowd.'],
    ['Under the old limes', 60.16597, 24.93966, 'Deep shade at lunchtime.'],
    ['End of the esplanade', 60.16742, 24.94512],
    ['Bayside railing', 60.17722, 24.94598, 'Come at sunset and watch the trains cross.'],
  ]),
};

export const QUIET_CORNERS_INTRODUCTION =
  'Six spots in the middle of Helsinki where you can hear yourself think. All free, and all within a short walk of the station.';

// prettier-ignore
export const PHOTO_SPOTS: MapSeed = {
  title: 'Stand here for the photo',
  colour: 'teal',
  places: convertRows([
    ['Cathedral, dead centre', 60.16912, 24.95228, 'Crouch to get the statue and the dome in line.'],
    ['The lantern bearers', 60.17048, 24.94152, 'Best in the blue hour, once the globes are lit.'],
    ['Tram on the curve', 60.16893, 24.94562, 'One comes every few minutes.'],
    ['Glasshouse reflection', 60.17497, 24.94688],
  ]),
};

export const PHOTO_SPOTS_INTRODUCTION =
  'A few steps make all the difference. These are the exact squares I shoot from.';

// prettier-ignore
export const FESTIVAL_CREW: MapSeed = {
  title: 'Festival crew',
  colour: 'violet',
  places: [
    ...convertRows([['Where I left my bike', 60.17332, 24.94628]]),
    ...convertRows([['Our blanket', 60.17512, 24.94372, 'Yellow flag on a pole.']], {visibility: 'crew'}),
  ],
};

// prettier-ignore
export const MEMBER_PLACES = convertRows([
  ['Shortest bar queue', 60.17446, 24.94571, 'Round the back of the tent.'],
  ['Taxi corner', 60.17338, 24.94962],
  ['If we get split up', 60.17421, 24.94468, 'On the hour, every hour.'],
  ['Good shade', 60.17561, 24.94509],
], {visibility: 'crew'});
