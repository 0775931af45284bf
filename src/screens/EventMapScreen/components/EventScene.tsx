import List from 'lucide-react-native/icons/list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Facility, FacilityCategory} from '@/api/events';
import type {SquareSelection} from '@/atoms/mapFocus';
import {EventHeader} from '@/components/event/EventHeader';
import {IconButton} from '@/components/IconButton';
import {useDrawnPathsOverlay} from '@/hooks/useDrawnPathsOverlay';
import {useFacilitiesOverlay} from '@/hooks/useFacilitiesOverlay';
import {usePackSource} from '@/hooks/useMapSource';
import {MapSwitcherChip} from '@/modals/maps/MapSwitcherChip';
import {usePickNearest} from '@/modals/usePickNearest';
import type {InstalledPack} from '@/packs';
import {MapScene} from '@/screens/shared/MapScene/MapScene';
import {useMapScene} from '@/screens/shared/MapScene/useMapScene';
import {getSquareAt} from '@/square';
import type {LatLon} from '@/types/geo';

import {useInitialCamera} from '../useInitialCamera';
import {FacilityFilter} from './FacilityFilter';
import {FacilityHeading} from './FacilityHeading';
import {NearestFacilityCard} from './NearestFacilityCard';

function createSelection(facility: Facility): SquareSelection {
  const {id, name} = facility;
  return {square: getSquareAt(facility), facilityId: id, name};
}

export function EventScene({pack}: {pack: InstalledPack}) {
  const {event, facilities} = pack.manifest;
  const {t} = useTranslation();
  const scene = useMapScene(event.id);
  const source = usePackSource(pack);
  const pickNearest = usePickNearest();
  const initialCamera = useInitialCamera(pack.manifest);
  const [categories, setCategories] = useState<FacilityCategory[]>([]);
  // Tracked only while a filter is on, so that other pans re-render nothing.
  const [filterCenter, setFilterCenter] = useState<LatLon>();
  const selectedId = scene.selection?.facilityId;
  const selectedFacility = facilities.find(({id}) => id === selectedId);
  const isFiltered = categories.length > 0;

  const shownFacilities = useMemo(
    () =>
      facilities.filter(
        ({id, category}) =>
          !isFiltered || categories.includes(category) || id === selectedId,
      ),
    [facilities, isFiltered, categories, selectedId],
  );
  const pathsOverlay = useDrawnPathsOverlay(pack);
  const facilitiesOverlay = useFacilitiesOverlay(shownFacilities, {selectedId});

  function selectFacility(facilityId: string | undefined) {
    const facility = facilities.find(({id}) => id === facilityId);
    if (facility) {
      scene.selectSquare(createSelection(facility));
    }
  }

  function changeFilter(nextCategories: FacilityCategory[]) {
    setCategories(nextCategories);
    setFilterCenter(scene.getCenter());
  }

  async function listFacilities() {
    const picked = await pickNearest({
      title: t('events.map.nearestTitle'),
      candidates: shownFacilities,
      mapCenter: scene.getCenter(),
    });
    selectFacility(picked?.id);
  }

  return (
    <MapScene
      scene={scene}
      source={source}
      initialView={initialCamera}
      accessibilityLabel={t('events.map.label', {title: event.title})}
      overlays={[pathsOverlay, facilitiesOverlay]}
      onFeaturePress={({id}) => selectFacility(id)}
      onCameraIdle={
        isFiltered ? ({center}) => setFilterCenter(center) : undefined
      }
      header={
        <View pointerEvents="box-none" className="gap-2">
          <EventHeader event={event} getMapCenter={scene.getCenter} />
          <FacilityFilter
            manifest={pack.manifest}
            categories={categories}
            onChange={changeFilter}
          />
        </View>
      }
      controls={
        <>
          <View
            pointerEvents="box-none"
            className="absolute bottom-9 left-4 right-32 flex-row">
            <View className="shrink">
              <MapSwitcherChip />
            </View>
          </View>
          {facilities.length > 0 && (
            <IconButton
              icon={List}
              variant="floating"
              label={t('events.map.listNearest')}
              onPress={listFacilities}
            />
          )}
        </>
      }
      footer={
        isFiltered &&
        filterCenter && (
          <NearestFacilityCard
            facilities={shownFacilities}
            mapCenter={filterCenter}
            onOpen={({id}) => selectFacility(id)}
            onWalk={facility => scene.walkTo(createSelection(facility))}
          />
        )
      }
      sheetHeading={
        selectedFacility && <FacilityHeading facility={selectedFacility} />
      }
    />
  );
}
