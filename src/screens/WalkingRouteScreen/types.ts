import type {FacilityCategory} from '@/api/events';
import type {Square} from '@/types/geo';

export interface Destination {
  square: Square;
  name: string | undefined;
  category: FacilityCategory | undefined;
}
