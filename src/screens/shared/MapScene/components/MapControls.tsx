import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Radio from 'lucide-react-native/icons/radio';
import type {ReactNode, RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import type {MapCanvasHandle} from '@/components/map/types';

import {useCenterOnDevice} from '../useCenterOnDevice';

interface Props {
  mapRef: RefObject<MapCanvasHandle | null>;
  onPing: () => void;
  children?: ReactNode;
}

/** The column of buttons at the map's right edge, above the attribution. */
export function MapControls({mapRef, onPing, children}: Props) {
  const {t} = useTranslation();
  const {centerOnDevice, isLocating} = useCenterOnDevice(mapRef);
  return (
    <View
      pointerEvents="box-none"
      className="flex-1 items-end justify-end gap-2.5 px-4 pb-9">
      {children}
      <IconButton
        icon={LocateFixed}
        variant="floating"
        label={t('location.centerOnMe')}
        isLoading={isLocating}
        onPress={centerOnDevice}
      />
      <Button
        isFloating
        icon={Radio}
        variant="ping"
        size="pill"
        className="min-h-12"
        label={t('square.ping')}
        onPress={onPing}
      />
    </View>
  );
}
