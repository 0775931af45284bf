import {useTranslation} from 'react-i18next';

import {showToast} from '@/components/showToast';
import {useSession} from '@/hooks/useSession';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import type {PlaceDraft, PlaceUpdate} from '@/sync';

/** Both functions throw an ApiError, before `onStored`, if the edit is refused. */
export function useSubmitPlace(onStored: () => void) {
  const {t} = useTranslation();
  const {places, store} = useSession();
  const {showPin, showPlace} = useShowOnMap();

  function savePlace(draft: PlaceDraft, mapId: string | undefined) {
    const place = places.save(draft, mapId);
    const title = store.getMap(place.mapId)?.title ?? '';
    onStored();
    showPin(place);
    showToast(t('places.saved', {title}));
  }

  function updatePlace(placeId: string, update: PlaceUpdate) {
    places.update(placeId, update);
    const place = store.getPlace(placeId);
    onStored();
    if (place) {
      showPlace(place);
    }
  }

  return {savePlace, updatePlace};
}
