import type {FacilityCategory} from '@/api/events';
import {FACILITY_COLORS} from '@/basemap';
import {MAP_COLORS} from '@/theme/tokens';

import {IconTile} from '../IconTile';
import {FACILITY_ICONS} from './facilityIcons';

export function FacilityTile({category}: {category: FacilityCategory}) {
  return (
    <IconTile
      icon={FACILITY_ICONS[category]}
      color={MAP_COLORS[FACILITY_COLORS[category]]}
    />
  );
}
