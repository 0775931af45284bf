import union from 'lodash/union';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createTextIndex, searchTextIndex} from '@/search';
import {formatShortAddress, isSameSquare} from '@/square';
import type {Square} from '@/types/geo';

import type {
  FacilityItem,
  PingItem,
  PlaceItem,
  SearchItem,
} from './searchItems';
import type {DeviceItems} from './useDeviceItems';

function getPlaceFields({place, square}: PlaceItem): string[] {
  const address = formatShortAddress(square);
  return [place.name, place.note, place.street, address];
}

function useMatchingItems<Item extends SearchItem>(
  items: Item[],
  getFields: (item: Item) => string[],
  text: string,
  squares: Square[],
): Item[] {
  const index = useMemo(
    () => createTextIndex(items, getFields),
    [items, getFields],
  );
  const itemsAtSquares = squares.flatMap(square =>
    items.filter(item => isSameSquare(item.square, square)),
  );
  return union(itemsAtSquares, searchTextIndex(index, text, Infinity));
}

/** The items that are at one of `squares`, then those that contain `text`. */
export function useDeviceMatches(
  {places, pings, facilities}: DeviceItems,
  text: string,
  squares: Square[],
): DeviceItems {
  const {t} = useTranslation();
  const getPingFields = useCallback(
    ({ping}: PingItem) => [ping.senderName, ping.message, t('square.ping')],
    [t],
  );
  const getFacilityFields = useCallback(
    ({facility: {name, category}}: FacilityItem) => [
      name,
      t(`events.category.${category}`),
      t(`events.categoryPlural.${category}`),
    ],
    [t],
  );
  return {
    places: useMatchingItems(places, getPlaceFields, text, squares),
    pings: useMatchingItems(pings, getPingFields, text, squares),
    facilities: useMatchingItems(facilities, getFacilityFields, text, squares),
  };
}
