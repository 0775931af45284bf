import {useTranslation} from 'react-i18next';

import type {Facility} from '@/api/events';
import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasProps} from '@/components/map/types';
import {getBboxCenter, getBboxOfPoints, isInBbox} from '@/geo';
import {useMapSource} from '@/hooks/useMapSource';
import type {Bbox} from '@/types/geo';

import {useEventOverlays, type EventMapContent} from '../useEventOverlays';

interface Props extends Partial<MapCanvasProps> {
  content: EventMapContent;
}

const MIN_FITTED_FACILITY_COUNT = 3;

/** The part of `area` that has facilities, or all of it while it has few. */
export function getSiteBbox(area: Bbox, facilities: Facility[] = []): Bbox {
  const positions = facilities.filter(facility => isInBbox(facility, area));
  const bbox = getBboxOfPoints(positions);
  return bbox && positions.length >= MIN_FITTED_FACILITY_COUNT ? bbox : area;
}

/** An event's draft on the map. */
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
      initialView={initialView ?? {bbox: getSiteBbox(bbox, content.facilities)}}
      accessibilityLabel={t('events.map.label', {title})}
      overlays={[...eventOverlays, ...overlays]}
      {...mapProps}
    />
  );
}
