import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '@/components/showToast';
import {useLocalStore} from '@/hooks/useLocalStore';
import {useSession} from '@/hooks/useSession';
import {useRunEdit} from '@/modals/useRunEdit';
import type {ImportedPlace} from '@/placeFiles';
import {getSquareAt} from '@/square';
import type {MapDraft} from '@/sync';

/** An existing map, or a new one. */
export type ImportTarget = {id: string} | MapDraft;

interface CompletedImport {
  mapId: string;
  isNewMap: boolean;
  placeIds: Set<string>;
}

/** `savedPlaces` is empty before an import, and again once it is undone. */
export function useImport() {
  const {t} = useTranslation();
  const {maps, places, store} = useSession();
  const runEdit = useRunEdit();
  const [completedImport, setCompletedImport] = useState<CompletedImport>();
  const savedPlaces = useLocalStore(store.getAllPlaces).filter(place =>
    completedImport?.placeIds.has(place.id),
  );

  function importPlaces(importedPlaces: ImportedPlace[], target: ImportTarget) {
    const drafts = importedPlaces.map(place => ({
      square: getSquareAt(place),
      name: place.name,
      note: place.note,
    }));
    runEdit(() => {
      const isNewMap = !('id' in target);
      const mapId = isNewMap ? maps.create(target).id : target.id;
      const placeIds = places.saveMany(drafts, mapId).map(place => place.id);
      setCompletedImport({mapId, isNewMap, placeIds: new Set(placeIds)});
    });
  }

  function undoImport() {
    if (!completedImport) {
      return;
    }
    const {mapId, isNewMap, placeIds} = completedImport;
    // Another device may have added to the new map, or shared it, since.
    const canDeleteMap =
      isNewMap &&
      store.getMap(mapId)?.kind === 'personal' &&
      store.getPlaces(mapId).every(place => placeIds.has(place.id));
    runEdit(() => {
      if (canDeleteMap) {
        maps.delete(mapId);
      }
      places.delete([...placeIds]);
      setCompletedImport(undefined);
      showToast(t('files.result.undone'));
    });
  }

  return {savedPlaces, importPlaces, undoImport};
}
