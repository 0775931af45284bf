import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PlaceMap} from '@/api/types';
import {ATTRIBUTION_HEIGHT} from '@/components/map/MapAttribution';
import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasHandle} from '@/components/map/types';
import {Touchable} from '@/components/Touchable';
import {getBboxCenter, getBboxOfPoints} from '@/geo';
import {usePlaces} from '@/hooks/useLocalStore';
import {useMapCenter} from '@/hooks/useMapCenter';
import {useMapSource} from '@/hooks/useMapSource';
import {usePlacesOverlay} from '@/hooks/usePlacesOverlay';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {RADII} from '@/theme/tokens';
import type {MapOverlay} from '@/types/mapView';

const WINDOW_HEIGHT_FRACTION = 0.3;
const EMPTY_MAP_ZOOM = 14;
const CLUSTER_RADIUS = 30;

/** The preview has no room for names, and the usual radius would merge most of its pins. */
function compactOverlay(overlay: MapOverlay): MapOverlay {
  return {
    ...overlay,
    cluster: overlay.cluster && {...overlay.cluster, radius: CLUSTER_RADIUS},
    layers: overlay.layers.filter(layer => layer.id !== 'place-label'),
  };
}

export function MapPreview({map}: {map: PlaceMap}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const places = usePlaces(map.id);
  const {showMap} = useShowOnMap();
  const placesOverlay = usePlacesOverlay(map);
  const overlay = useMemo(() => compactOverlay(placesOverlay), [placesOverlay]);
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
        padding={{top: insets.top, bottom: RADII.sheet}}
      />
      {/* Screen readers use the Show on map tile. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={() => showMap(map.id)}
        className="absolute inset-x-0 top-0"
        style={{bottom: RADII.sheet + ATTRIBUTION_HEIGHT}}
      />
    </View>
  );
}
