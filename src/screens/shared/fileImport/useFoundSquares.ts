import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

import {useBasemap} from '@/hooks/useBasemap';
import type {ParsedPlaceFile} from '@/placeFiles';
import {decodeSquareCode, getSquareCenter} from '@/square';
import type {Square} from '@/types/geo';
import type {ScreenProps} from '@/types/navigation';

type Props = ScreenProps<'ImportPlaces' | 'CuratorImport'>;

/** By index in the file's `unresolved`. */
export type FoundSquares = ReadonlyMap<number, Square>;

/** Sends rows without a position to Search, and keeps the squares that it returns. */
export function useFoundSquares({places, unresolved}: ParsedPlaceFile) {
  const navigation = useNavigation<Props['navigation']>();
  const route = useRoute<Props['route']>();
  const {foundSquareCode} = route.params;
  const {defaultCamera} = useBasemap();
  const [foundSquares, setFoundSquares] = useState<FoundSquares>(new Map());
  const searchedIndexRef = useRef(0);

  useEffect(() => {
    const square = foundSquareCode && decodeSquareCode(foundSquareCode);
    if (square) {
      const index = searchedIndexRef.current;
      setFoundSquares(squares => new Map(squares).set(index, square));
      // The next row may resolve to the same square.
      navigation.setParams({foundSquareCode: undefined});
    }
  }, [foundSquareCode, navigation]);

  function findRow(index: number) {
    const lastSquare = [...foundSquares.values()].pop();
    const {lat, lon} = lastSquare
      ? getSquareCenter(lastSquare)
      : (places[0] ?? defaultCamera.center);
    searchedIndexRef.current = index;
    navigation.navigate('Search', {
      mapCenter: {lat, lon},
      initialText: unresolved[index]?.searchText,
      returnsTo: route.name,
    });
  }

  return {foundSquares, findRow};
}
