import differenceBy from 'lodash/differenceBy';
import {useTranslation} from 'react-i18next';

import type {Guide, GuidePlace, PlaceMap} from '@/api/types';
import {showToast} from '@/components/showToast';
import {useSession} from '@/hooks/useSession';
import {useShowOnMap} from '@/hooks/useShowOnMap';

import {useChooseMap} from '../maps/useChooseMap';
import {useRunEdit} from '../useRunEdit';

/** Both functions ask for a map, and copy into it the places that it lacks. */
export function useSaveGuidePlaces(guide: Guide) {
  const {t} = useTranslation();
  const session = useSession();
  const chooseMap = useChooseMap();
  const runEdit = useRunEdit();
  const {showMap, showPlace} = useShowOnMap();

  function copyPlaces(places: GuidePlace[], {id, title}: PlaceMap) {
    const newPlaces = differenceBy(
      places,
      session.store.getPlaces(id),
      place => `${place.squareCode} ${place.name}`,
    );
    const copies = session.places.copyToMap(newPlaces, id);
    const [firstCopy] = copies;
    if (!firstCopy) {
      showToast(t('guides.save.alreadySaved', {title}));
      return;
    }
    showToast(t('guides.save.saved', {count: copies.length, title}), {
      label: t('guides.save.show'),
      onPress: () => (copies.length === 1 ? showPlace(firstCopy) : showMap(id)),
    });
  }

  async function savePlaces(sheetTitle: string, places: GuidePlace[]) {
    const map = await chooseMap({
      title: sheetTitle,
      message: t('guides.save.message', {count: places.length}),
      addedPlaceCount: places.length,
      suggestedMap: {title: guide.title, colour: guide.colour},
    });
    if (map) {
      runEdit(() => copyPlaces(places, map));
    }
  }

  return {
    saveGuide: () => savePlaces(t('guides.save.copy'), guide.places),
    savePlace: (place: GuidePlace) =>
      savePlaces(t('guides.save.placeTitle', {name: place.name}), [place]),
  };
}
