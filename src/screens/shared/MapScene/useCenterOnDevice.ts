import LocateOff from 'lucide-react-native/icons/locate-off';
import {useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';

import type {MapCanvasHandle} from '@/components/map/types';
import {useServices} from '@/hooks/useServices';
import {useConfirm} from '@/modals/useConfirm';

const STREET_ZOOM = 18;

type LocationProblem = 'denied' | 'blocked' | 'noFix';

/** The position goes straight to the map view. It is not kept or sent. */
export function useCenterOnDevice(mapRef: RefObject<MapCanvasHandle | null>) {
  const {t} = useTranslation();
  const {location} = useServices();
  const confirm = useConfirm();
  const [isLocating, setIsLocating] = useState(false);

  async function moveCamera(): Promise<LocationProblem | undefined> {
    const permission = await location.requestPermission();
    if (permission !== 'granted') {
      return permission;
    }
    const center = await location.getPosition();
    if (!center) {
      return 'noFix';
    }
    const map = mapRef.current;
    map?.easeTo({center, zoom: Math.max(map.getCamera().zoom, STREET_ZOOM)});
    return undefined;
  }

  async function centerOnDevice(): Promise<void> {
    setIsLocating(true);
    const problem = await moveCamera().finally(() => setIsLocating(false));
    if (!problem) {
      return;
    }
    const isAccepted = await confirm({
      icon: LocateOff,
      title: t(`location.${problem}.title`),
      message: t(`location.${problem}.message`),
      confirmLabel: t(`location.${problem}.action`),
      cancelLabel: t('common.notNow'),
    });
    if (isAccepted) {
      await (problem === 'blocked'
        ? location.openSettings()
        : centerOnDevice());
    }
  }

  return {centerOnDevice, isLocating};
}
