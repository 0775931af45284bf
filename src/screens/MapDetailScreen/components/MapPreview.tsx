import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PlaceMap} from '@/api/types';
import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasHandle} from '@/components/map/types';
import {getBboxCenter, getBboxOfPoints} from '@/geo';
import {usePlaces} from '@/hooks/useLocalStore';
import {useMapSource} from '@/hooks/useMapSource';
import {usePlacesOverlay} from '@/hooks/usePlacesOverlay';
import {RADII} from '@/theme/tokens';

import {useMapCenter} from '../useMapCenter';

const WINDOW_HEIGHT_FRACTION = 0.27;
const EMPTY_MAP_ZOOM = 14;
// Keeps pins clear of the floating buttons, the status bar and the attribution.
const SIDE_PADDING = 36;
const TOP_PADDING = 8;

export function MapPreview({map}: {map: PlaceMap}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const places = usePlaces(map.id);
  const overlay = usePlacesOverlay(map);
  const center = useMapCenter();
  const bbox = useMemo(() => getBboxOfPoints(places), [places]);
  const mapSource = useMapSource(bbox ? getBboxCenter(bbox) : center);
  const mapRef = useRef<MapCanvasHandle>(null);

  useEffect(() => {
    if (bbox) {
      mapRef.current?.fitBounds(bbox);
    }
  }, [bbox]);

  return (
    <View
      style={{
        height: insets.top + Math.round(windowHeight * WINDOW_HEIGHT_FRACTION),
      }}>
      <MapCanvas
        ref={mapRef}
        {...mapSource}
        isInteractive={false}
        initialView={bbox ? {bbox} : {center, zoom: EMPTY_MAP_ZOOM}}
        accessibilityLabel={t('maps.detail.mapLabel', {title: map.title})}
        overlays={[overlay]}
        padding={{
          top: insets.top + TOP_PADDING,
          bottom: RADII.sheet,
          left: SIDE_PADDING,
          right: SIDE_PADDING,
        }}
      />
    </View>
  );
}
