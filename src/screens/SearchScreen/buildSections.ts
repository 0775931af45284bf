import type {TFunction} from 'i18next';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {getDistanceM} from '@/geo';
import type {LinkTarget} from '@/links';
import {isExactMatch, type LocationMatch} from '@/search';
import {encodeSquareCode, isSameSquare} from '@/square';
import type {LatLon} from '@/types/geo';

import {
  createSquareItem,
  type SearchItem,
  type SquareItem,
} from './searchItems';
import type {DeviceItems} from './useDeviceItems';
import type {LocationMatches} from './useLocationMatches';

const LOCATION_SECTION_IDS = [
  'address',
  'suggestion',
  'guess',
  'coordinates',
  'mapLink',
] as const;

export interface SearchSection {
  id: string;
  title: string;
  items: SearchItem[];
}

interface Sources {
  location: LocationMatches;
  deviceMatches: DeviceItems;
  link: LinkTarget | null;
  mapCenter: LatLon;
  eventId?: string;
}

function createMatchItem(
  match: LocationMatch,
  {link, location}: Sources,
): SquareItem {
  const isLinked =
    link?.kind === 'square' &&
    link.squareCode === encodeSquareCode(match.square);
  return {
    ...createSquareItem(match.square, isLinked ? link.name : undefined),
    isExact: isExactMatch(match),
    nearName: match.kind === 'known' ? undefined : location.nearName,
  };
}

function buildLocationSections(
  sources: Sources,
  t: TFunction,
): SearchSection[] {
  const {places, pings} = sources.deviceMatches;
  // A square that matches only because a place or ping is there is listed as that.
  const matches = sources.location.matches.filter(
    ({kind, square}) =>
      kind !== 'known' ||
      ![...places, ...pings].some(item => isSameSquare(item.square, square)),
  );
  const matchesBySection = groupBy(matches, ({kind}) =>
    kind === 'exact' || kind === 'known' ? 'address' : kind,
  );
  return LOCATION_SECTION_IDS.map(id => ({
    id,
    title: t(`search.section.${id}`),
    items: (matchesBySection[id] ?? []).map(match =>
      createMatchItem(match, sources),
    ),
  }));
}

/** One section for each event, with the nearest facility first. */
function buildEventSections({
  deviceMatches,
  mapCenter,
}: Sources): SearchSection[] {
  const facilities = sortBy(deviceMatches.facilities, ({facility}) =>
    getDistanceM(mapCenter, facility),
  );
  return uniqBy(facilities, ({event}) => event.id).map(({event}) => ({
    id: event.id,
    title: event.title,
    items: facilities.filter(item => item.event.id === event.id),
  }));
}

/** The groups of results above the streets, in display order. None is empty. */
export function buildSections(sources: Sources, t: TFunction): SearchSection[] {
  const {places, pings} = sources.deviceMatches;
  const sections = [
    ...buildLocationSections(sources, t),
    {id: 'places', title: t('search.section.places'), items: places},
    {id: 'pings', title: t('search.section.pings'), items: pings},
    ...buildEventSections(sources),
  ];
  return sortBy(
    sections.filter(({items}) => items.length > 0),
    ({id}) => id !== sources.eventId,
  );
}
