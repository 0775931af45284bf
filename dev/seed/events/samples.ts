import moment from 'moment-timezone';

import type {FacilityCategory} from '@/api/events';

import type {EventSeed} from './publishing';

const TIME_ZONE = 'Europe/Helsinki';

type FacilityRow = [
  category: FacilityCategory,
  name: string,
  lat: number,
  lon: number,
];

function convertFacilityRows(rows: FacilityRow[]) {
  return rows.map(([category, name, lat, lon]) => ({category, name, lat, lon}));
}

function getTimestamp(daysFromToday: number, time: string): string {
  const date = moment
    .tz(TIME_ZONE)
    .add(daysFromToday, 'days')
    .format('YYYY-MM-DD');
  return moment.tz(`${date} ${time}`, TIME_ZONE).toISOString();
}

export const FESTIVAL = {
  title: 'Midnight Garden',
  startsAt: getTimestamp(-1, '16:00'),
  endsAt: getTimestamp(2, '23:00'),
  timeZone: TIME_ZONE,
  bbox: [24.94, 60.1715, 24.9515, 60.1775],
  coverFileName: 'midnight-garden.svg',
  facilities: convertFacilityRows([
    ['stage', 'Main stage', 60.17562, 24.94305],
    ['stage', 'Glasshouse stage', 60.17501, 24.94782],
    ['stage', 'Hilltop stage', 60.17366, 24.94812],
    ['soundSystem', 'Court sound', 60.17415, 24.94578],
    ['soundSystem', 'Bayside sound', 60.17678, 24.94228],
    ['soundSystem', 'Fern dub corner', 60.17522, 24.94938],
    ['toilet', 'North toilets', 60.17612, 24.94378],
    ['toilet', 'Pond toilets', 60.17406, 24.94348],
    ['toilet', 'East toilets', 60.17412, 24.94892],
    ['toilet', 'Accessible toilets', 60.17318, 24.94552],
    ['firstAid', 'First aid tent', 60.17352, 24.94478],
    ['firstAid', 'Welfare point', 60.17548, 24.94655],
    ['water', 'Field water', 60.17478, 24.94398],
    ['water', 'Garden water', 60.17492, 24.94662],
    ['exit', 'Station gate', 60.17302, 24.94425],
    ['exit', 'Metro gate', 60.17312, 24.94728],
    ['exit', 'Bayside gate', 60.17708, 24.94192],
  ]),
  // A trackway across the field.
  drawnPaths: [
    [
      {lat: 60.17502, lon: 24.94236},
      {lat: 60.17488, lon: 24.94325},
      {lat: 60.17492, lon: 24.9442},
    ],
  ],
  // The lane behind the main stage.
  closedPathCenter: {lat: 60.17645, lon: 24.9423},
} satisfies EventSeed;

export const CONCERT = {
  title: 'Station Square Live',
  startsAt: getTimestamp(6, '17:00'),
  endsAt: getTimestamp(6, '23:00'),
  timeZone: TIME_ZONE,
  bbox: [24.9405, 60.1697, 24.947, 60.1728],
  coverFileName: 'station-square-live.svg',
  facilities: convertFacilityRows([
    ['stage', 'Theatre stage', 60.17172, 24.94425],
    ['soundSystem', 'Tram stop DJs', 60.17068, 24.94412],
    ['toilet', 'Toilets', 60.17128, 24.94472],
    ['firstAid', 'First aid', 60.17098, 24.94352],
    ['water', 'Water', 60.17142, 24.94352],
    ['exit', 'Kaivokatu gate', 60.17046, 24.94462],
  ]),
} satisfies EventSeed;

export const MARKET = {
  title: 'Esplanade Food Market',
  startsAt: getTimestamp(19, '10:00'),
  endsAt: getTimestamp(22, '18:00'),
  timeZone: TIME_ZONE,
  bbox: [24.9435, 60.1663, 24.9525, 60.1686],
  coverFileName: 'esplanade-food-market.svg',
  facilities: convertFacilityRows([
    ['stage', 'Chefs’ stage', 60.16756, 24.95022],
    ['toilet', 'Toilets', 60.16735, 24.94622],
    ['firstAid', 'First aid', 60.16762, 24.94848],
    ['water', 'Drinking fountain', 60.16742, 24.94712],
    ['exit', 'West gate', 60.16744, 24.94562],
    ['exit', 'Harbour gate', 60.16757, 24.95092],
  ]),
} satisfies EventSeed;
