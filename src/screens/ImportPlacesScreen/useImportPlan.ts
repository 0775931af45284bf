import {useMemo, useState} from 'react';

import {MAX_PLACE_COUNT} from '@/api/limits';
import type {PlaceMap} from '@/api/types';
import {useLocalStore} from '@/hooks/useLocalStore';
import {useSession} from '@/hooks/useSession';
import {
  createImportedPlace,
  type ParsedPlaceFile,
  removeDuplicates,
} from '@/placeFiles';
import type {FoundSquares} from '@/screens/shared/fileImport/useFoundSquares';
import {getSquareCenter} from '@/square';

export type ImportPlan = ReturnType<typeof useImportPlan>;

/** Decides which places of `file` go into `map`, or into a new map when it is undefined. */
export function useImportPlan(
  file: ParsedPlaceFile,
  foundSquares: FoundSquares,
  map: PlaceMap | undefined,
) {
  const {accountId} = useSession();
  const savedPlaces = useLocalStore(store => store.getAllPlaces());
  const [skipsDuplicates, setSkipsDuplicates] = useState(true);
  const mapId = map?.id;
  const capacity = Math.max(MAX_PLACE_COUNT - (map?.placeCount ?? 0), 0);

  const locatedPlaces = useMemo(() => {
    const foundPlaces = file.unresolved.flatMap(({name, note}, index) => {
      const square = foundSquares.get(index);
      return square
        ? createImportedPlace({name, note}, getSquareCenter(square))
        : [];
    });
    // Found places come first, so that the limit never discards the user's work.
    return [...foundPlaces, ...file.places];
  }, [file, foundSquares]);

  const newPlaces = useMemo(
    () =>
      removeDuplicates(
        locatedPlaces,
        savedPlaces.filter(
          place => place.ownerId === accountId || place.mapId === mapId,
        ),
      ),
    [locatedPlaces, savedPlaces, accountId, mapId],
  );

  const selectedPlaces = skipsDuplicates ? newPlaces : locatedPlaces;
  const places = useMemo(
    () => selectedPlaces.slice(0, capacity),
    [selectedPlaces, capacity],
  );

  return {
    /** Every place that has a position. */
    locatedPlaces,
    /** The places to save. */
    places,
    duplicateCount: locatedPlaces.length - newPlaces.length,
    overflowCount: selectedPlaces.length - places.length,
    skipsDuplicates,
    setSkipsDuplicates,
  };
}
