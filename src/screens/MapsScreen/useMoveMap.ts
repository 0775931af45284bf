import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {reorderItems} from 'react-native-reorderable-list';

import type {PlaceMap} from '@/api/types';
import {activeMapIdAtom} from '@/atoms/activeMap';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useSession} from '@/hooks/useSession';

export function useMoveMap(
  maps: PlaceMap[],
): (fromIndex: number, toIndex: number) => void {
  const {t} = useTranslation();
  const session = useSession();
  const activeMap = useActiveMap();
  const setActiveMapId = useSetAtom(activeMapIdAtom);

  return (fromIndex, toIndex) => {
    // Until one is chosen the first map is active, and a reorder must not switch it.
    setActiveMapId(activeMap?.id ?? null);
    session.maps.reorder(
      reorderItems(maps, fromIndex, toIndex).map(map => map.id),
    );
    AccessibilityInfo.announceForAccessibility(
      t('maps.list.moved', {position: toIndex + 1, total: maps.length}),
    );
  };
}
