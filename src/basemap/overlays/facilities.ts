import type {ColorScheme} from '@/theme/tokens';
import type {LatLon} from '@/types/geo';
import type {MapOverlay} from '@/types/mapView';

import {
  FACILITY_COLORS,
  type FacilityPinCategory,
  getFacilitySprite,
} from '../assets';
import {createFeatureCollection} from '../geojson';
import {
  buildPinLabelLayer,
  buildPinLayer,
  createPinFeature,
  matchId,
} from './pinLayers';
import {buildPinSquaresOverlay} from './pinSquares';

const FACILITIES_OVERLAY_ID = 'facilities';

const DIMMED_OPACITY = 0.45;

interface FacilityPin extends LatLon {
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

export function buildFacilitiesOverlay({
  facilities,
  scheme,
  selectedId,
  isDimmed,
}: FacilitiesOptions): MapOverlay {
  const isSelected = matchId(selectedId);
  const labelOptions = {scheme, lat: facilities[0]?.lat};
  const features = facilities.map(({id, name, category, ...position}) =>
    createPinFeature(position, {
      id,
      name,
      sprite: getFacilitySprite(category),
      badge: '',
    }),
  );
  return {
    id: FACILITIES_OVERLAY_ID,
    slot: 'pins',
    isPressable: true,
    data: createFeatureCollection(features),
    layers: [
      buildPinLabelLayer(
        'facility-label',
        isDimmed ? matchId(null) : ['!', isSelected],
        labelOptions,
      ),
      buildPinLabelLayer('selected-facility-label', isSelected, {
        ...labelOptions,
        isSelected: true,
      }),
      buildPinLayer('facility-pin', ['!', isSelected], {
        opacity: isDimmed ? DIMMED_OPACITY : 1,
      }),
      buildPinLayer('selected-facility-pin', isSelected, {isSelected: true}),
    ],
    children: [
      buildPinSquaresOverlay(
        'facility-squares',
        facilities.map(facility => ({
          ...facility,
          color: FACILITY_COLORS[facility.category],
        })),
        scheme,
      ),
    ],
  };
}
