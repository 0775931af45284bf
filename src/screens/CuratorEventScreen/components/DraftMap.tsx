import {useTranslation} from 'react-i18next';

import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasProps} from '@/components/map/types';
import {getBboxCenter} from '@/geo';
import {useMapSource} from '@/hooks/useMapSource';

import {useEventOverlays, type EventMapContent} from '../useEventOverlays';

interface Props extends Partial<MapCanvasProps> {
  content: EventMapContent;
}

/** An event's draft on the map, which starts fitted to the event's area. */
export function DraftMap({
  content,
  initialView,
  overlays = [],
  ...mapProps
}: Props) {
  const {t} = useTranslation();
  const {title, bbox} = content.event;
  const mapSource = useMapSource(getBboxCenter(bbox));
  const eventOverlays = useEventOverlays(content);
  return (
    <MapCanvas
      {...mapSource}
      initialView={initialView ?? {bbox}}
      accessibilityLabel={t('events.map.label', {title})}
      overlays={[...eventOverlays, ...overlays]}
      {...mapProps}
    />
  );
}
