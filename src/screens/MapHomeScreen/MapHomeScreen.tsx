import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {useMapSource} from '@/hooks/useMapSource';
import {MapScene} from '@/screens/shared/MapScene/MapScene';
import {useMapScene} from '@/screens/shared/MapScene/useMapScene';
import type {ScreenProps} from '@/types/navigation';

import {HomeFooter} from './components/HomeFooter';
import {HomeHeader} from './components/HomeHeader';
import {useInitialView} from './useInitialView';

export function MapHomeScreen({navigation}: ScreenProps<'MapHome'>) {
  const {t} = useTranslation();
  const scene = useMapScene();
  const {initialView, initialCenter} = useInitialView(scene);
  const mapSource = useMapSource(initialCenter);

  return (
    <MapScene
      scene={scene}
      {...mapSource}
      initialView={initialView}
      accessibilityLabel={t('home.map')}
      header={<HomeHeader getMapCenter={scene.getCenter} />}
      controls={
        <IconButton
          icon={Grid3x3}
          variant="floating"
          label={t('home.pickSquare')}
          onPress={() =>
            navigation.navigate('DrillPicker', {mapCenter: scene.getCenter()})
          }
        />
      }
      footer={<HomeFooter scene={scene} />}
    />
  );
}
