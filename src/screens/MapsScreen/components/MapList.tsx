import partition from 'lodash/partition';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useTranslation} from 'react-i18next';

import type {PlaceMap} from '@/api/types';
import {DraggableList} from '@/components/DraggableList';
import {DragHandle} from '@/components/DragHandle';
import {IconButton} from '@/components/IconButton';
import {useActivateMap} from '@/hooks/useActivateMap';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {getAllowedActions} from '@/modals/maps/getAllowedActions';
import {MapRow} from '@/modals/maps/MapRow';
import {useMapActions} from '@/modals/maps/useMapActions';
import {useShowMenu} from '@/modals/useShowMenu';

import {useMoveMap} from '../useMoveMap';

export function MapList({maps}: {maps: PlaceMap[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const activeMap = useActiveMap();
  const activateMap = useActivateMap();
  const moveMap = useMoveMap(maps);
  const buildAction = useMapActions();
  const showMenu = useShowMenu();
  const isReorderable = maps.length > 1;

  function openMap(map: PlaceMap) {
    activateMap(map.id);
    navigation.navigate('MapDetail', {mapId: map.id});
  }

  function openMenu(map: PlaceMap, index: number) {
    const [removalActions, otherActions] = partition(
      getAllowedActions(map).map(name => buildAction(map, name)),
      action => action.isDestructive,
    );
    showMenu(map.title, [
      ...otherActions,
      index > 0 && {
        icon: ArrowUp,
        label: t('maps.list.moveUp'),
        onPress: () => moveMap(index, index - 1),
      },
      index < maps.length - 1 && {
        icon: ArrowDown,
        label: t('maps.list.moveDown'),
        onPress: () => moveMap(index, index + 1),
      },
      ...removalActions,
    ]);
  }

  return (
    <DraggableList
      data={maps}
      keyExtractor={map => map.id}
      onReorder={({from, to}) => moveMap(from, to)}
      renderItem={({item: map, index}) => (
        <MapRow
          map={map}
          isActive={map.id === activeMap?.id}
          onPress={() => openMap(map)}
          actions={
            <>
              <IconButton
                icon={Ellipsis}
                variant="muted"
                label={t('maps.list.menuLabel', {title: map.title})}
                onPress={() => openMenu(map, index)}
              />
              {isReorderable && <DragHandle />}
            </>
          }
        />
      )}
    />
  );
}
