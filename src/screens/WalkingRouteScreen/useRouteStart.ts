import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '@/components/showToast';
import {isInBbox} from '@/geo';
import {useServices} from '@/hooks/useServices';
import {chooseRouteStart} from '@/routing';
import {getSquareAt} from '@/square';
import type {Bbox, LatLon, Square} from '@/types/geo';

// With no pack at the destination, a straight line can start anywhere.
const WORLD_BBOX: Bbox = [-180, -90, 180, 90];

export interface RouteStart {
  square: Square;
  isDevicePosition: boolean;
}

interface Options {
  destination: LatLon;
  previousCenter: LatLon;
  /** The areas of the packs that hold `destination`, best first. */
  packBboxes: Bbox[];
}

function getInitialStart(
  {destination, previousCenter, packBboxes}: Options,
  devicePosition: LatLon | null,
): RouteStart | null {
  const bboxes = packBboxes.length > 0 ? packBboxes : [WORLD_BBOX];
  const findBboxAt = (position: LatLon | null) =>
    bboxes.find(bbox => position && isInBbox(position, bbox));
  const deviceBbox = findBboxAt(devicePosition);
  const packBbox = deviceBbox ?? findBboxAt(previousCenter);
  const square =
    packBbox &&
    chooseRouteStart({destination, packBbox, devicePosition, previousCenter});
  return square ? {square, isDevicePosition: deviceBbox !== undefined} : null;
}

/** Reads the position only if permission was already granted, and never prompts. */
export function useRouteStart(options: Options) {
  const {t} = useTranslation();
  const {location} = useServices();
  const [start, setStart] = useState<RouteStart | null>(null);
  const [isLocating, setIsLocating] = useState(true);
  const [canLocate, setCanLocate] = useState(false);
  const [isChanging, setIsChanging] = useState(false);

  const initializeStart = useEffectEvent(async () => {
    const isGranted = (await location.checkPermission()) === 'granted';
    setCanLocate(isGranted);
    const position = isGranted ? await location.getPosition() : null;
    // A fix can take seconds, during which the user may have chosen a start.
    setStart(chosenStart => chosenStart ?? getInitialStart(options, position));
    setIsLocating(false);
  });

  useEffect(() => {
    void initializeStart();
  }, []);

  function startAt(position: LatLon, isDevicePosition = false) {
    setStart({square: getSquareAt(position), isDevicePosition});
    setIsChanging(false);
  }

  async function startAtDevice() {
    setIsLocating(true);
    const position = await location.getPosition();
    setIsLocating(false);
    if (position) {
      startAt(position, true);
    } else {
      showToast(t('route.choose.noFix'));
    }
  }

  return {
    start,
    isLocating,
    canLocate,
    /** Whether a tap on the map sets the start. */
    isChoosing: isChanging || (!start && !isLocating),
    isChanging,
    setIsChanging,
    startAt,
    startAtDevice,
  };
}

export type RouteStartState = ReturnType<typeof useRouteStart>;
