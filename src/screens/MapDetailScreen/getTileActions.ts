import type {MapKind, PlaceMap} from '@/api/types';
import type {MapActionName} from '@/modals/maps/getAllowedActions';

const OWNER_ACTIONS: Record<MapKind, MapActionName[]> = {
  personal: ['showOnMap', 'invite', 'publish'],
  shared: ['invite', 'shareLink', 'showOnMap'],
  publicGuide: ['shareLink', 'editGuide', 'showOnMap'],
  event: ['showOnMap'],
};

/** The actions that are shown as tiles, the main one first. The menu has the rest. */
export function getTileActions(map: PlaceMap): MapActionName[] {
  return map.role === 'member'
    ? ['showOnMap', 'members', 'shareLink']
    : OWNER_ACTIONS[map.kind];
}
