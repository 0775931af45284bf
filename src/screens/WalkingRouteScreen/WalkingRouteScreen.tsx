import compact from 'lodash/compact';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Facility} from '@/api/events';
import {BottomPanel} from '@/components/BottomPanel';
import {EventHeader} from '@/components/event/EventHeader';
import {FloatingHeader} from '@/components/FloatingHeader';
import {MapCanvas} from '@/components/map/MapCanvas';
import type {MapCanvasHandle} from '@/components/map/types';
import {usePanelPadding} from '@/components/map/usePanelPadding';
import {isInBbox} from '@/geo';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useDrawnPathsOverlay} from '@/hooks/useDrawnPathsOverlay';
import {useFacilitiesOverlay} from '@/hooks/useFacilitiesOverlay';
import {usePlaces} from '@/hooks/useLocalStore';
import {useMapSource, usePackSource} from '@/hooks/useMapSource';
import {useInstalledPacks} from '@/hooks/usePacks';
import {useActivePings} from '@/hooks/usePings';
import {usePlacesOverlay} from '@/hooks/usePlacesOverlay';
import {usePickNearest} from '@/modals/usePickNearest';
import {findPacksAt} from '@/packs';
import {usePingMarkers} from '@/screens/shared/MapScene/pings/usePingMarkers';
import {getSquareAt, getSquareCenter} from '@/square';
import type {ScreenProps} from '@/types/navigation';

import {RouteDetails} from './components/RouteDetails';
import {StartChooser} from './components/StartChooser';
import {useRouteOverlay} from './useRouteOverlay';
import {useRouteStart} from './useRouteStart';
import {useWalkPlan} from './useWalkPlan';

const INITIAL_ZOOM = 16;
const NO_FACILITIES: Facility[] = [];

export function WalkingRouteScreen({
  route: {params},
}: ScreenProps<'WalkingRoute'>) {
  const {destination, destinationName, facilityId, eventId} = params;
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const pickNearest = usePickNearest();
  const mapRef = useRef<MapCanvasHandle>(null);
  const {padding, setPanelHeight} = usePanelPadding();
  const square = useMemo(() => getSquareAt(destination), [destination]);

  const packs = findPacksAt(useInstalledPacks(), destination, eventId);
  const startState = useRouteStart({
    ...params,
    packBboxes: packs.map(({manifest}) => manifest.event.bbox),
  });
  const {isChoosing} = startState;
  const startSquare = startState.start?.square;
  const start = useMemo(
    () => startSquare && getSquareCenter(startSquare),
    [startSquare],
  );
  const pack =
    packs.find(({manifest}) => start && isInBbox(start, manifest.event.bbox)) ??
    packs[0];
  const plan = useWalkPlan(pack, start, destination);

  const packSource = usePackSource(pack);
  // A pack has no tiles around a distant start.
  const wideSource = useMapSource(destination).source;
  const pings = usePingMarkers(useActivePings());
  const activeMap = useActiveMap();
  const facilities = pack?.manifest.facilities ?? NO_FACILITIES;
  const facility = facilities.find(({id}) => id === facilityId);
  const pins = [...facilities, ...usePlaces(activeMap?.id)];
  const pathsOverlay = useDrawnPathsOverlay(pack);
  const routeOverlay = useRouteOverlay(mapRef, plan, start, destination);
  const placesOverlay = usePlacesOverlay(activeMap);
  const facilitiesOverlay = useFacilitiesOverlay(facilities, {
    selectedId: facilityId,
    isDimmed: !isChoosing,
  });

  const getMapCenter = () => mapRef.current?.getCamera().center ?? destination;

  function startAtPin(pinId: string | undefined) {
    const pin = pins.find(({id}) => id === pinId);
    const ping = pings.find(({id}) => id === pinId);
    const position = pin ?? (ping && getSquareCenter(ping.square));
    if (position) {
      startState.startAt(position);
    }
  }

  async function listPins() {
    const picked = await pickNearest({
      title: t('route.choose.listTitle'),
      candidates: pins,
      mapCenter: getMapCenter(),
    });
    startAtPin(picked?.id);
  }

  // Outside any pack a start is optional, so Open in maps comes first.
  const hasChooser = pack ? isChoosing : startState.isChanging;
  return (
    <View className="flex-1">
      <MapCanvas
        ref={mapRef}
        source={plan.problem === 'startOutside' ? wideSource : packSource}
        initialView={{center: destination, zoom: INITIAL_ZOOM}}
        accessibilityLabel={t('route.mapLabel')}
        overlays={compact([
          pathsOverlay,
          routeOverlay,
          facilitiesOverlay,
          isChoosing && placesOverlay,
        ])}
        pings={pings}
        selectedSquare={facility ? null : square}
        padding={padding}
        onPress={isChoosing ? startState.startAt : undefined}
        onFeaturePress={isChoosing ? ({id}) => startAtPin(id) : undefined}
      />
      {pack ? (
        <View className="absolute inset-x-0" style={{top: insets.top}}>
          <EventHeader
            event={pack.manifest.event}
            getMapCenter={getMapCenter}
          />
        </View>
      ) : (
        <FloatingHeader title={destinationName ?? t('route.title')} />
      )}
      <BottomPanel
        className="absolute inset-x-0 bottom-0 max-h-[66%] pt-4"
        onHeightChange={setPanelHeight}>
        <ScrollView
          alwaysBounceVertical={false}
          className="grow-0"
          contentContainerClassName="gap-3 px-gutter">
          {hasChooser ? (
            <StartChooser
              startState={startState}
              onList={pins.length > 0 ? listPins : undefined}
            />
          ) : (
            <RouteDetails
              startState={startState}
              plan={plan}
              destination={{
                square,
                name: destinationName,
                category: facility?.category,
              }}
            />
          )}
        </ScrollView>
      </BottomPanel>
    </View>
  );
}
