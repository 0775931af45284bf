import {atom} from 'jotai';

import type {Square} from '@/types/geo';

/** What the Square sheet is open on. */
export interface SquareSelection {
  square: Square;
  placeId?: string;
  facilityId?: string;
  /** From a search result, a link or a facility. Suggested when saving. */
  name?: string;
}

export type MapFocus =
  | {kind: 'square'; selection: SquareSelection}
  | {kind: 'pin'; placeId: string}
  | {kind: 'map'; mapId: string};

/** A request that the next focused map screen carries out and then clears. */
export const mapFocusAtom = atom<MapFocus | null>(null);
