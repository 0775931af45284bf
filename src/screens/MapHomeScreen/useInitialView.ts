import {useEffect, useEffectEvent, useState} from 'react';

import {getBboxCenter, getBboxOfPoints} from '@/geo';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useBasemap} from '@/hooks/useBasemap';
import {useLocalStore, usePlaces} from '@/hooks/useLocalStore';
import type {MapSceneState} from '@/screens/shared/MapScene/useMapScene';

/**
 * The active map's places, else the default view. On a newly signed-in device
 * the places arrive with the first pull, and the map fits them then.
 */
export function useInitialView(scene: MapSceneState) {
  const {defaultCamera} = useBasemap();
  const activeMap = useActiveMap();
  const places = usePlaces(activeMap?.id);
  const hasPulled = useLocalStore(store => store.hasPulled());
  const [hadPulledAtMount] = useState(hasPulled);
  const [bbox] = useState(() => getBboxOfPoints(places));

  const fitFirstPull = useEffectEvent(() => {
    if (activeMap && !scene.selection) {
      scene.fitPlaces(activeMap.id);
    }
  });

  useEffect(() => {
    if (hasPulled && !hadPulledAtMount) {
      fitFirstPull();
    }
  }, [hasPulled, hadPulledAtMount]);

  return bbox
    ? {initialView: {bbox}, initialCenter: getBboxCenter(bbox)}
    : {initialView: defaultCamera, initialCenter: defaultCamera.center};
}
