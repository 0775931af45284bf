import Search from 'lucide-react-native/icons/search';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_ZOOM} from '@/basemap';
import {FloatingHeader} from '@/components/FloatingHeader';
import {IconButton} from '@/components/IconButton';
import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasHandle} from '@/components/map/types';
import {usePanelPadding} from '@/components/map/usePanelPadding';
import {useBasemap} from '@/hooks/useBasemap';
import {useFacilitiesOverlay} from '@/hooks/useFacilitiesOverlay';
import {useFacilities} from '@/screens/shared/curator/queries';
import {decodeSquareCode, getSquareCenter} from '@/square';
import type {ScreenProps} from '@/types/navigation';

import {FRAME_MARGIN, getAspectRatio} from './areaFrame';
import {AreaControls} from './components/AreaControls';

const VENUE_ZOOM = 14.5;

export function CuratorAreaScreen({
  navigation,
  route,
}: ScreenProps<'CuratorArea'>) {
  const {bbox: initialBbox, eventId, foundSquareCode} = route.params;
  const {t} = useTranslation();
  const {source, defaultCamera} = useBasemap();
  const facilitiesOverlay = useFacilitiesOverlay(useFacilities(eventId).data);
  const mapRef = useRef<MapCanvasHandle>(null);
  const {padding, setPanelHeight} = usePanelPadding();
  const [aspectRatio, setAspectRatio] = useState(
    initialBbox ? getAspectRatio(initialBbox) : 1,
  );

  useEffect(() => {
    if (initialBbox) {
      mapRef.current?.fitBounds(initialBbox, {
        margin: FRAME_MARGIN,
        maxZoom: MAX_ZOOM,
      });
    }
  }, [initialBbox]);

  useEffect(() => {
    const square = foundSquareCode && decodeSquareCode(foundSquareCode);
    if (square) {
      mapRef.current?.easeTo({
        center: getSquareCenter(square),
        zoom: VENUE_ZOOM,
      });
      navigation.setParams({foundSquareCode: undefined});
    }
  }, [foundSquareCode, navigation]);

  function openSearch() {
    const {center} = mapRef.current?.getCamera() ?? defaultCamera;
    navigation.navigate('Search', {
      mapCenter: center,
      returnsTo: 'CuratorArea',
    });
  }

  return (
    <View className="flex-1">
      <MapCanvas
        ref={mapRef}
        source={source}
        initialView={initialBbox ? {bbox: initialBbox} : defaultCamera}
        accessibilityLabel={t('curator.area.map')}
        overlays={[facilitiesOverlay]}
        padding={padding}>
        <AreaControls
          aspectRatio={aspectRatio}
          onAspectRatioChange={setAspectRatio}
          onPanelHeightChange={setPanelHeight}
          onConfirm={bbox =>
            navigation.popTo('CuratorEventForm', {bbox}, {merge: true})
          }
        />
      </MapCanvas>
      <FloatingHeader
        dismissKind="close"
        title={t('curator.area.title')}
        action={
          <IconButton
            icon={Search}
            variant="floating"
            label={t('curator.area.find')}
            onPress={openSearch}
          />
        }
      />
    </View>
  );
}
