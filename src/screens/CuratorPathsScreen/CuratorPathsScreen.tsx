import List from 'lucide-react-native/icons/list';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import type {CuratorEvent, DrawnPath} from '@/api/curator';
import {IconButton} from '@/components/IconButton';
import type {MapCanvasHandle} from '@/components/map/types';
import {getBboxCenter, getBboxOfPoints, getMetersPerPoint} from '@/geo';
import {useTheme} from '@/hooks/useTheme';
import {useDiscardGuard} from '@/modals/useDiscardGuard';
import {
  EDITING_ZOOM,
  EditorFrame,
} from '@/screens/shared/curator/components/EditorFrame';
import {EventLoader} from '@/screens/shared/curator/components/EventLoader';
import {QueryNotice} from '@/screens/shared/curator/components/QueryStates';
import {findNearestPath} from '@/screens/shared/curator/eventPaths';
import {buildActivePathOverlay} from '@/screens/shared/curator/overlays';
import {useFacilities, usePaths} from '@/screens/shared/curator/queries';
import type {LatLon} from '@/types/geo';
import type {ScreenProps} from '@/types/navigation';

import {DrawingPanel} from './components/DrawingPanel';
import {PathsSummary} from './components/PathsSummary';
import {SelectedPathPanel} from './components/SelectedPathPanel';

const TAP_RADIUS = 22;

type Props = ScreenProps<'CuratorPaths'>;

export function CuratorPathsScreen(props: Props) {
  return (
    <EventLoader eventId={props.route.params.eventId}>
      {event => <PathMap {...props} event={event} />}
    </EventLoader>
  );
}

function PathMap({navigation, route, event}: Props & {event: CuratorEvent}) {
  const {pathId, center} = route.params;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const mapRef = useRef<MapCanvasHandle>(null);
  const query = usePaths(event.id);
  const facilities = useFacilities(event.id).data;
  const [draft, setDraft] = useState<DrawnPath | null>(null);
  const paths = query.data;
  const selectedPath = paths?.find(path => path.id === pathId);
  const activePathOverlay = useMemo(
    () => buildActivePathOverlay((draft ?? selectedPath)?.points ?? [], colors),
    [draft, selectedPath, colors],
  );
  useDiscardGuard(draft !== null && draft.points.length > 0);

  useEffect(() => {
    const map = mapRef.current;
    const bbox = getBboxOfPoints(selectedPath?.points ?? []);
    if (map && bbox) {
      map.fitBounds(bbox, {
        maxZoom: Math.max(map.getCamera().zoom, EDITING_ZOOM),
      });
    }
  }, [selectedPath?.points]);

  function getCamera() {
    return (
      mapRef.current?.getCamera() ?? {
        center: getBboxCenter(event.bbox),
        zoom: EDITING_ZOOM,
      }
    );
  }

  function addPoint(position: LatLon) {
    // Ends any automatic fit, which would move the map when the panel grows.
    mapRef.current?.easeTo(getCamera());
    setDraft(
      current => current && {...current, points: [...current.points, position]},
    );
  }

  function selectPathAt(position: LatLon) {
    const radiusM =
      TAP_RADIUS * getMetersPerPoint(position.lat, getCamera().zoom);
    navigation.setParams({
      pathId: findNearestPath(paths ?? [], position, radiusM)?.id,
    });
  }

  function renderPanel() {
    if (draft) {
      return (
        <DrawingPanel
          eventId={event.id}
          draft={draft}
          onPointsChange={points => setDraft({...draft, points})}
          onAddCenterPoint={() => addPoint(getCamera().center)}
          onDismiss={() => setDraft(null)}
        />
      );
    }
    if (selectedPath) {
      return (
        <SelectedPathPanel
          eventId={event.id}
          path={selectedPath}
          onDismiss={() => navigation.setParams({pathId: undefined})}
        />
      );
    }
    return (
      <PathsSummary
        paths={paths}
        isLoading={query.isPending}
        onDraw={() => setDraft({id: createUuid(), points: []})}
      />
    );
  }

  return (
    <EditorFrame
      mapRef={mapRef}
      content={{event, facilities, paths, isPathEditor: true}}
      initialView={center && {center, zoom: EDITING_ZOOM}}
      overlays={[activePathOverlay]}
      onPress={draft ? addPoint : selectPathAt}
      title={t(draft ? 'curator.paths.draw' : 'curator.paths.title')}
      headerAction={
        !draft && (
          <IconButton
            icon={List}
            variant="floating"
            label={t('curator.paths.list')}
            onPress={() =>
              navigation.navigate('CuratorPathList', {
                eventId: event.id,
                mapCenter: getCamera().center,
              })
            }
          />
        )
      }>
      <QueryNotice queries={[query]} />
      {renderPanel()}
    </EditorFrame>
  );
}
