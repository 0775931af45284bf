import type {Place, PlaceMap} from '@/api/types';
import type {Square} from '@/types/geo';

export function useShare() {
  return {
    shareSquare(_square: Square, _name?: string): void {},
    sharePlace(_place: Place): void {},
    shareMap(_map: PlaceMap): void {},
  };
}
