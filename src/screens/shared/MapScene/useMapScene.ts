import {useIsFocused} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {match} from 'ts-pattern';

import type {Place} from '@/api/types';
import {
  mapFocusAtom,
  type MapFocus,
  type SquareSelection,
} from '@/atoms/mapFocus';
import type {MapCanvasHandle} from '@/components/map/types';
import {getBboxOfPoints} from '@/geo';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useBasemap} from '@/hooks/useBasemap';
import {useSession} from '@/hooks/useSession';
import {getSquareAt, getSquareCenter} from '@/square';
import type {LatLon} from '@/types/geo';

// Close enough that a pin has left its cluster.
const PIN_ZOOM = 16;

export type MapSceneState = ReturnType<typeof useMapScene>;

/** The selection on a MapScene, and the camera moves that follow it. */
export function useMapScene(eventId?: string) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const {store} = useSession();
  const {defaultCamera} = useBasemap();
  const [focus, setFocus] = useAtom(mapFocusAtom);
  const mapRef = useRef<MapCanvasHandle>(null);
  const centerBeforeSelectionRef = useRef(defaultCamera.center);
  const [selection, setSelection] = useState<SquareSelection | null>(null);
  const [highlightedPlaceId, setHighlightedPlaceId] = useState<string>();

  function getCenter(): LatLon {
    return (mapRef.current?.getCamera() ?? defaultCamera).center;
  }

  function selectSquare(nextSelection: SquareSelection) {
    if (!selection) {
      centerBeforeSelectionRef.current = getCenter();
    }
    setSelection(nextSelection);
    if (nextSelection.placeId) {
      setHighlightedPlaceId(nextSelection.placeId);
    }
    mapRef.current?.showSquare(nextSelection.square);
  }

  function selectPlace(place: Place) {
    selectSquare({square: getSquareAt(place), placeId: place.id});
  }

  function highlightPlace(placeId: string) {
    const place = store.getPlace(placeId);
    const map = mapRef.current;
    if (place && map) {
      setHighlightedPlaceId(placeId);
      map.easeTo({
        center: place,
        zoom: Math.max(map.getCamera().zoom, PIN_ZOOM),
      });
    }
  }

  function fitPlaces(mapId: string) {
    const bbox = getBboxOfPoints(store.getPlaces(mapId));
    if (bbox) {
      mapRef.current?.fitBounds(bbox);
    }
  }

  function walkTo({square, name, facilityId}: SquareSelection) {
    navigation.navigate('WalkingRoute', {
      destination: getSquareCenter(square),
      destinationName: name,
      facilityId,
      eventId,
      previousCenter: selection
        ? centerBeforeSelectionRef.current
        : getCenter(),
    });
  }

  const applyFocus = useEffectEvent((request: MapFocus) => {
    setFocus(null);
    match(request)
      .with({kind: 'square'}, square => selectSquare(square.selection))
      .with({kind: 'pin'}, ({placeId}) => highlightPlace(placeId))
      .with({kind: 'map'}, ({mapId}) => fitPlaces(mapId))
      .exhaustive();
  });

  useEffect(() => {
    if (!focus || !isFocused) {
      return;
    }
    // The Square sheet closes first, or the camera would still allow for its height.
    if (selection && focus.kind !== 'square') {
      setSelection(null);
    } else {
      applyFocus(focus);
    }
  }, [focus, isFocused, selection]);

  return {
    eventId,
    mapRef,
    selection,
    highlightedPlaceId,
    getCenter,
    selectSquare,
    selectPlace,
    clearSelection: () => setSelection(null),
    highlightPlace,
    fitPlaces,
    walkTo,
  };
}
