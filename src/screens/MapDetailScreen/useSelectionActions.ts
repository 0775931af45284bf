import {useTranslation} from 'react-i18next';

import type {PlaceMap, Visibility} from '@/api/types';
import {VISIBILITY_ICONS} from '@/components/place/VisibilityTag';
import {showToast} from '@/components/showToast';
import {useSession} from '@/hooks/useSession';
import {useChooseMap} from '@/modals/maps/useChooseMap';
import {useDeletePlaces} from '@/modals/useDeletePlaces';
import {useRunEdit} from '@/modals/useRunEdit';
import {useShowMenu} from '@/modals/useShowMenu';

import {useChangeVisibility} from './useChangeVisibility';
import type {PlaceSelection} from './usePlaceSelection';

/** Each action ends the selection, unless the user dismisses its sheet. */
export function useSelectionActions(map: PlaceMap, selection: PlaceSelection) {
  const {selectedPlaces, endSelection} = selection;
  const {t} = useTranslation();
  const editor = useSession().places;
  const runEdit = useRunEdit();
  const chooseMap = useChooseMap();
  const showMenu = useShowMenu();
  const deletePlaces = useDeletePlaces();
  const changeVisibility = useChangeVisibility();
  const placeIds = selectedPlaces.map(place => place.id);
  const count = selectedPlaces.length;

  async function transferSelected(mode: 'move' | 'copy') {
    const targetMap = await chooseMap({
      title: t(`maps.selection.${mode}.title`, {count}),
      message: t('maps.selection.becomesPrivate', {count}),
      addedPlaceCount: count,
      excludedMapId: map.id,
    });
    if (!targetMap) {
      return;
    }
    runEdit(() => {
      if (mode === 'move') {
        editor.moveToMap(placeIds, targetMap.id);
      } else {
        editor.copyToMap(selectedPlaces, targetMap.id);
      }
      endSelection();
      showToast(
        t(`maps.selection.${mode}.done`, {count, title: targetMap.title}),
      );
    });
  }

  function chooseVisibility(visibilities: Visibility[]) {
    showMenu(
      t('maps.selection.visibility.title', {count}),
      visibilities.map(visibility => ({
        icon: VISIBILITY_ICONS[visibility],
        label: t(`places.visibility.${visibility}`),
        description: t(`maps.selection.visibility.${visibility}`),
        onPress: () => {
          changeVisibility(selectedPlaces, visibility);
          endSelection();
        },
      })),
    );
  }

  function deleteSelected() {
    deletePlaces(placeIds);
    endSelection();
  }

  return {transferSelected, chooseVisibility, deleteSelected};
}
