import type {Facility} from '@/api/events';
import type {Place, SearchResult} from '@/api/types';
import type {ActivePing} from '@/hooks/usePings';
import type {PackEvent} from '@/packs';
import {encodeSquareCode, getSquareAt} from '@/square';
import type {Square} from '@/types/geo';

interface BaseItem {
  id: string;
  square: Square;
  name?: string;
}

export interface SquareItem extends BaseItem {
  kind: 'square';
  /** False for a suggestion or a guess. */
  isExact: boolean;
  /** The place that a short address was resolved near. */
  nearName?: string;
}

export interface PlaceItem extends BaseItem {
  kind: 'place';
  place: Place;
}

export interface PingItem extends BaseItem {
  kind: 'ping';
  ping: ActivePing;
}

export interface FacilityItem extends BaseItem {
  kind: 'facility';
  facility: Facility;
  event: PackEvent;
}

export interface GazetteerItem extends BaseItem {
  kind: 'gazetteer';
  result: SearchResult;
}

/** One row of the results. */
export type SearchItem =
  SquareItem | PlaceItem | PingItem | FacilityItem | GazetteerItem;

export function createSquareItem(square: Square, name?: string): SquareItem {
  const id = `square:${encodeSquareCode(square)}`;
  return {kind: 'square', id, square, name, isExact: true};
}

export function createPlaceItem(place: Place): PlaceItem {
  return {
    kind: 'place',
    id: `place:${place.id}`,
    square: getSquareAt(place),
    name: place.name,
    place,
  };
}

export function createPingItem(ping: ActivePing): PingItem {
  const {id, square, senderName} = ping;
  return {kind: 'ping', id: `ping:${id}`, square, name: senderName, ping};
}

export function createFacilityItem(
  facility: Facility,
  event: PackEvent,
): FacilityItem {
  return {
    kind: 'facility',
    id: `facility:${event.id}:${facility.id}`,
    square: getSquareAt(facility),
    name: facility.name,
    facility,
    event,
  };
}

export function createGazetteerItem(result: SearchResult): GazetteerItem {
  return {
    kind: 'gazetteer',
    id: `gazetteer:${result.id}`,
    square: getSquareAt(result),
    name: result.name,
    result,
  };
}
