import type {ColorScheme} from '@/theme/tokens';
import type {LatLon} from '@/types/geo';
import type {MapOverlay} from '@/types/mapView';

import {type FacilityPinCategory, getFacilitySprite} from '../assets';
import {createFeatureCollection, createPointFeature} from '../geojson';
import {
  buildPinLabelLayer,
  buildPinLayer,
  matchId,
  type PinProperties,
} from './pinLayers';
import {IS_POINT} from '../layers/expressions';

export const FACILITIES_OVERLAY_ID = 'facilities';

const DIMMED_OPACITY = 0.45;

export interface FacilityPin extends LatLon {
  id: string;
  name: string;
  category: FacilityPinCategory;
}

interface FacilitiesOptions {
  facilities: readonly FacilityPin[];
  scheme: ColorScheme;
  selectedId?: string | null;
  /** Fades every facility but the selected one, and hides its name. */
  isDimmed?: boolean;
}

function createFacilityFeature(facility: FacilityPin) {
  const properties: PinProperties = {
    id: facility.id,
    name: facility.name,
    sprite: getFacilitySprite(facility.category),
    badge: '',
  };
  return createPointFeature(facility, properties);
}

export function buildFacilitiesOverlay({
  facilities,
  scheme,
  selectedId,
  isDimmed,
}: FacilitiesOptions): MapOverlay {
  const isSelected = matchId(selectedId);
  return {
    id: FACILITIES_OVERLAY_ID,
    slot: 'pins',
    isPressable: true,
    data: createFeatureCollection(facilities.map(createFacilityFeature)),
    layers: [
      buildPinLabelLayer(
        'facility-label',
        isDimmed ? isSelected : IS_POINT,
        scheme,
      ),
      buildPinLayer('facility-pin', ['!', isSelected], {
        opacity: isDimmed ? DIMMED_OPACITY : 1,
      }),
      buildPinLayer('selected-facility-pin', isSelected, {isSelected: true}),
    ],
  };
}
