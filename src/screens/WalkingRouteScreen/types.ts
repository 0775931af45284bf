import type {FacilityCategory} from '@/api/events';
import type {Square} from '@/types/geo';

import type {RouteStartState} from './useRouteStart';
import type {WalkPlan} from './useWalkPlan';

export interface Destination {
  square: Square;
  name: string | undefined;
  category: FacilityCategory | undefined;
}

export interface PanelProps {
  startState: RouteStartState;
  plan: WalkPlan;
  destination: Destination;
}
