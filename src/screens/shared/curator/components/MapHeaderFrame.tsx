import {useEffect, useRef, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FloatingHeader} from '@/components/FloatingHeader';
import type {MapCanvasHandle} from '@/components/map/types';
import {RADII} from '@/theme/tokens';

import type {EventMapContent} from '../useEventOverlays';
import {DraftMap, getSiteBbox} from './DraftMap';

const MAP_HEIGHT_FRACTION = 0.34;
// The margin keeps pins clear of the floating buttons.
const FIT_OPTIONS = {margin: 88, maxZoom: 16};

interface Props {
  content: EventMapContent;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A screen with a still map of the event above its content. */
export function MapHeaderFrame({content, headerAction, children}: Props) {
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const mapRef = useRef<MapCanvasHandle>(null);
  const {facilities, event} = content;

  useEffect(() => {
    mapRef.current?.fitBounds(getSiteBbox(event.bbox, facilities), FIT_OPTIONS);
  }, [event.bbox, facilities]);

  return (
    <View className="flex-1 bg-surface" style={{paddingBottom: insets.bottom}}>
      <View style={{height: insets.top + height * MAP_HEIGHT_FRACTION}}>
        <DraftMap
          ref={mapRef}
          content={content}
          isInteractive={false}
          padding={{top: insets.top, bottom: RADII.sheet}}
        />
      </View>
      <FloatingHeader action={headerAction} />
      <View className="-mt-6 flex-1 overflow-hidden rounded-t-sheet bg-surface">
        {children}
      </View>
    </View>
  );
}
