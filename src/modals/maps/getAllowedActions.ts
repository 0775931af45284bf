import compact from 'lodash/compact';

import type {PlaceMap} from '@/api/types';

export type MapActionName =
  | 'showOnMap'
  | 'edit'
  | 'invite'
  | 'members'
  | 'publish'
  | 'editGuide'
  | 'shareLink'
  | 'resetLink'
  | 'unpublish'
  | 'import'
  | 'export'
  | 'leave'
  | 'delete';

/** The actions that the map's kind and the user's role allow, in menu order. */
export function getAllowedActions(map: PlaceMap): MapActionName[] {
  const isGuide = map.kind === 'publicGuide';
  const hasLink = map.shareSlug !== null;

  if (map.role === 'member') {
    return ['showOnMap', 'members', 'shareLink', 'import', 'export', 'leave'];
  }
  return compact<MapActionName>([
    'showOnMap',
    'edit',
    !isGuide && 'invite',
    isGuide ? 'editGuide' : 'publish',
    'shareLink',
    hasLink && 'resetLink',
    isGuide && 'unpublish',
    'import',
    'export',
    'delete',
  ]);
}
