import Bookmark from 'lucide-react-native/icons/bookmark';
import Lock from 'lucide-react-native/icons/lock';

import {isHiddenFromOthers} from '@/api/places';
import type {Place, PlaceMap} from '@/api/types';
import {MAP_COLORS} from '@/theme/tokens';

import {IconTile} from '../IconTile';

export function PlaceTile({place, map}: {place: Place; map: PlaceMap}) {
  return (
    <IconTile
      icon={isHiddenFromOthers(place, map.kind) ? Lock : Bookmark}
      color={MAP_COLORS[map.colour]}
    />
  );
}
