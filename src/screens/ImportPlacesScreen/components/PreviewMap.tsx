import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MapColour} from '@/api/types';
import {buildPlacesOverlay} from '@/basemap';
import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasHandle} from '@/components/map/types';
import {getBboxCenter} from '@/geo';
import {useMapSource} from '@/hooks/useMapSource';
import {useTheme} from '@/hooks/useTheme';
import type {ImportedPlace} from '@/placeFiles';
import type {Bbox} from '@/types/geo';

interface Props {
  places: ImportedPlace[];
  bbox: Bbox;
  color: MapColour;
}

export function PreviewMap({places, bbox, color}: Props) {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const mapRef = useRef<MapCanvasHandle>(null);
  const mapSource = useMapSource(getBboxCenter(bbox));
  const overlay = useMemo(() => {
    const pins = places.map(({name, lat, lon}, index) => ({
      id: String(index),
      name,
      lat,
      lon,
    }));
    return buildPlacesOverlay({pins, color, scheme});
  }, [places, color, scheme]);

  useEffect(() => mapRef.current?.fitBounds(bbox), [bbox]);

  return (
    <View className="mx-gutter h-52 overflow-hidden rounded-card border border-border">
      <MapCanvas
        ref={mapRef}
        {...mapSource}
        initialView={{bbox}}
        accessibilityLabel={t('files.preview.mapLabel')}
        overlays={[overlay]}
        isInteractive={false}
      />
    </View>
  );
}
