import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import {useMemo, useState} from 'react';
import {reorderItems} from 'react-native-reorderable-list';

import type {Place} from '@/api/types';

export type GuideSelection = ReturnType<typeof useGuideSelection>;

function isPublic(place: Place): boolean {
  return place.visibility === 'public';
}

/**
 * The places that a guide will show, in order. It holds only the user's changes,
 * so a place that another device hides meanwhile is not published again.
 */
export function useGuideSelection(mapPlaces: Place[]) {
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const [indexesById, setIndexesById] = useState(new Map<string, number>());
  const places = useMemo(
    () => sortBy(mapPlaces, ['guideIndex', 'createdAt']),
    [mapPlaces],
  );
  const isSelected = (place: Place) => overrides[place.id] ?? isPublic(place);
  const selectedPlaces = sortBy(places.filter(isSelected), place =>
    indexesById.get(place.id),
  );

  function setSelected(targets: Place[], value: boolean) {
    const entries = targets.map(place => [place.id, value]);
    setOverrides(current => ({...current, ...Object.fromEntries(entries)}));
  }

  function movePlace(fromIndex: number, toIndex: number) {
    const reordered = reorderItems(selectedPlaces, fromIndex, toIndex);
    setIndexesById(new Map(reordered.map((place, index) => [place.id, index])));
  }

  return {
    places,
    selectedPlaces,
    isDirty: !isEqual(selectedPlaces, places.filter(isPublic)),
    isSelected,
    setSelected,
    movePlace,
  };
}
