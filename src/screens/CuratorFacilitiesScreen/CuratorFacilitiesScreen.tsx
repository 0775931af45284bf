import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {CuratorEvent} from '@/api/curator';
import type {Facility} from '@/api/events';
import {IconButton} from '@/components/IconButton';
import type {MapCanvasHandle} from '@/components/map/types';
import {useDiscardGuard} from '@/modals/useDiscardGuard';
import {
  EDITING_ZOOM,
  EditorFrame,
} from '@/screens/shared/curator/components/EditorFrame';
import {EventLoader} from '@/screens/shared/curator/components/EventLoader';
import {PanelHeading} from '@/screens/shared/curator/components/PanelHeading';
import {QueryNotice} from '@/screens/shared/curator/components/QueryStates';
import {useFacilities, usePaths} from '@/screens/shared/curator/queries';
import {getSquareAt, getSquareBounds, getSquareCenter} from '@/square';
import type {LatLon, Square} from '@/types/geo';
import type {ScreenProps} from '@/types/navigation';

import {FacilityForm} from './components/FacilityForm';
import {FacilityWarningNotice} from './components/FacilityWarningNotice';
import {useFacilityEditor, type FacilityDraft} from './useFacilityEditor';

type Props = ScreenProps<'CuratorFacilities'>;

export function CuratorFacilitiesScreen(props: Props) {
  return (
    <EventLoader eventId={props.route.params.eventId}>
      {event => <FacilityMap {...props} event={event} />}
    </EventLoader>
  );
}

function applyDraft(
  facilities: Facility[],
  draft: FacilityDraft | null,
): Facility[] {
  if (!draft) {
    return facilities;
  }
  const {id, category, position, original} = draft;
  return [
    ...facilities.filter(facility => facility.id !== id),
    {id, category, name: original?.name ?? '', ...position},
  ];
}

function FacilityMap({
  navigation,
  route,
  event,
}: Props & {event: CuratorEvent}) {
  const {facilityId} = route.params;
  const {t} = useTranslation();
  const mapRef = useRef<MapCanvasHandle>(null);
  const query = useFacilities(event.id);
  const paths = usePaths(event.id).data;
  const editor = useFacilityEditor(event.id, query.data);
  const {draft} = editor;
  const facilities = useMemo(
    () => applyDraft(query.data ?? [], draft),
    [query.data, draft],
  );
  const selectedSquare = useMemo(
    () => draft && getSquareAt(draft.position),
    [draft],
  );
  useDiscardGuard(editor.isDirty);

  function centerMap(square: Square) {
    const map = mapRef.current;
    map?.fitBounds(getSquareBounds(square), {
      maxZoom: Math.max(map.getCamera().zoom, EDITING_ZOOM),
    });
  }

  function selectFacility(id: string) {
    const facility = query.data?.find(candidate => candidate.id === id);
    if (facility) {
      editor.openFacility(facility);
      centerMap(getSquareAt(facility));
    }
  }

  function placeDraft(position: LatLon) {
    const square = getSquareAt(position);
    if (draft) {
      editor.changeDraft({position: getSquareCenter(square)});
    } else {
      editor.openNewFacility(getSquareCenter(square));
    }
    centerMap(square);
  }

  function handleMapPress(position: LatLon) {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (!editor.isSaving) {
      placeDraft(position);
    }
  }

  function nudgeDraft(square: Square) {
    editor.changeDraft({position: getSquareCenter(square)});
    mapRef.current?.showSquare(square);
  }

  const selectRequestedFacility = useEffectEvent(selectFacility);
  useEffect(() => {
    if (facilityId && query.data) {
      selectRequestedFacility(facilityId);
      navigation.setParams({facilityId: undefined});
    }
  }, [facilityId, query.data, navigation]);

  return (
    <EditorFrame
      mapRef={mapRef}
      content={{event, facilities, paths, selectedFacilityId: draft?.id}}
      selectedSquare={selectedSquare}
      onPress={handleMapPress}
      // Opening another facility would discard the unsaved changes.
      onFeaturePress={editor.isDirty ? undefined : ({id}) => selectFacility(id)}
      title={t(
        draft ? 'curator.facilities.moveHint' : 'curator.facilities.title',
      )}
      headerAction={
        !draft && (
          <IconButton
            icon={List}
            variant="floating"
            label={t('curator.facilities.list')}
            onPress={() =>
              navigation.navigate('CuratorFacilityList', {eventId: event.id})
            }
          />
        )
      }>
      <QueryNotice queries={[query]} />
      {draft ? (
        <>
          <FacilityWarningNotice event={event} draft={draft} />
          <FacilityForm editor={editor} draft={draft} onNudge={nudgeDraft} />
        </>
      ) : (
        <PanelHeading
          title={t('curator.facilityCount', {
            count: query.data?.length ?? event.facilityCount,
          })}
          subtitle={t('curator.facilities.hint')}>
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('curator.facilities.addLabel')}
            isLoading={query.isPending}
            onPress={() =>
              mapRef.current && placeDraft(mapRef.current.getCamera().center)
            }
            className="h-14 w-14"
          />
        </PanelHeading>
      )}
    </EditorFrame>
  );
}
