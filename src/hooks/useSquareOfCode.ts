import {useMemo} from 'react';

import {decodeSquareCode} from '@/square';
import type {Square} from '@/types/geo';

/** For a code that the app made itself, such as a route parameter. */
export function useSquareOfCode(squareCode: string): Square {
  return useMemo(() => {
    const square = decodeSquareCode(squareCode);
    if (!square) {
      throw new Error(`squareCode "${squareCode}" names no square.`);
    }
    return square;
  }, [squareCode]);
}
