import difference from 'lodash/difference';
import {useEffect, useState} from 'react';

import type {PlaceMap} from '@/api/types';
import {useMap} from '@/hooks/useLocalStore';
import {getAllowedActions} from '@/modals/maps/getAllowedActions';
import {useMapActions} from '@/modals/maps/useMapActions';
import {useShowMenu} from '@/modals/useShowMenu';
import {MissingMapState} from '@/screens/shared/MissingMapState';
import type {ScreenProps} from '@/types/navigation';

import {MapDetail} from './components/MapDetail';
import {getTileActions} from './getTileActions';

export function MapDetailScreen({navigation, route}: ScreenProps<'MapDetail'>) {
  const map = useMap(route.params.mapId);
  const showMenu = useShowMenu();
  const [hasRequestedRemoval, setHasRequestedRemoval] = useState(false);
  const buildAction = useMapActions(() => setHasRequestedRemoval(true));
  const isRemovedByUser = !map && hasRequestedRemoval;

  useEffect(() => {
    if (isRemovedByUser) {
      navigation.goBack();
    }
  }, [isRemovedByUser, navigation]);

  function openMenu(currentMap: PlaceMap) {
    const names = difference(
      getAllowedActions(currentMap),
      getTileActions(currentMap),
    );
    showMenu(
      currentMap.title,
      names.map(name => buildAction(currentMap, name)),
    );
  }

  if (!map) {
    return isRemovedByUser ? null : <MissingMapState />;
  }
  return <MapDetail map={map} onMenuPress={() => openMenu(map)} />;
}
