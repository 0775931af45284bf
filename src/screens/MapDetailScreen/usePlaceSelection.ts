import {useState} from 'react';

import type {Place} from '@/api/types';

export type PlaceSelection = ReturnType<typeof usePlaceSelection>;

/** Only listed places count as selected, so no action reaches one that the user cannot see. */
export function usePlaceSelection(listedPlaces: Place[]) {
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);

  function isSelected(place: Place): boolean {
    return selectedIds?.has(place.id) ?? false;
  }

  function togglePlace(place: Place) {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (ids.has(place.id)) {
        ids.delete(place.id);
      } else {
        ids.add(place.id);
      }
      return ids;
    });
  }

  function selectPlaces(places: Place[]) {
    setSelectedIds(new Set(places.map(place => place.id)));
  }

  return {
    isSelecting: selectedIds !== null,
    selectedPlaces: listedPlaces.filter(isSelected),
    isSelected,
    togglePlace,
    selectPlaces,
    endSelection: () => setSelectedIds(null),
  };
}
