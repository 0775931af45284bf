import {useTranslation} from 'react-i18next';

import type {GuidePlace, Place, PlaceMap} from '@/api/types';
import {useServices} from '@/hooks/useServices';
import {useSession} from '@/hooks/useSession';
import {buildWebLink} from '@/links';
import {formatShortAddress, getSquareAt} from '@/square';
import type {Square} from '@/types/geo';

import {useShowSheet} from '../useShowSheet';
import {NoPlacesWarning} from './NoPlacesWarning';
import {buildSquareLink, describeSquare} from './squareText';
import {useMapLink} from './useMapLink';
import {useShowLink} from './useShowLink';

/** Each function opens a sheet with the link that fits who may see its argument. */
export function useShare() {
  const {t} = useTranslation();
  const {serverUrl} = useServices();
  const {store} = useSession();
  const showSheet = useShowSheet();
  const showLink = useShowLink();
  const {showMapLink} = useMapLink();

  function showSquareLink(square: Square, message: string, name?: string) {
    showLink({
      title: name || formatShortAddress(square),
      message,
      text: describeSquare(square, name),
      url: buildSquareLink(serverUrl, square, name),
    });
  }

  function shareSquare(square: Square, name?: string): void {
    showSquareLink(square, t('share.squareMessage'), name);
  }

  function shareGuidePlace(shareSlug: string, place: GuidePlace): void {
    showLink({
      title: place.name,
      message: t('share.guidePlaceMessage'),
      text: describeSquare(getSquareAt(place), place.name),
      url: buildWebLink(serverUrl, {kind: 'map', shareSlug, placeId: place.id}),
    });
  }

  function sharePlace(place: Place): void {
    const shareSlug = store.getMap(place.mapId)?.shareSlug;
    // Until an edit has synced, the guide may lack the place or show its old square.
    const isSynced = !store.getUnsyncedIds().has(place.id);
    if (place.visibility === 'public' && shareSlug && isSynced) {
      shareGuidePlace(shareSlug, place);
    } else {
      showSquareLink(getSquareAt(place), t('share.placeMessage'), place.name);
    }
  }

  function shareMap(map: PlaceMap): void {
    if (map.kind === 'publicGuide') {
      showMapLink(map);
    } else {
      void showSheet(t('share.noPlaces.title'), close => (
        <NoPlacesWarning map={map} onClose={close} />
      ));
    }
  }

  return {shareSquare, shareGuidePlace, sharePlace, shareMap};
}
