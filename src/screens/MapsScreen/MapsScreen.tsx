import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {useCanCreateMap} from '@/hooks/useCanCreateMap';
import {useMaps} from '@/hooks/useLocalStore';
import {NoMapsState} from '@/modals/maps/NoMapsState';
import type {ScreenProps} from '@/types/navigation';

import {MapList} from './components/MapList';

export function MapsScreen({navigation}: ScreenProps<'Maps'>) {
  const {t} = useTranslation();
  const maps = useMaps();
  const canCreateMap = useCanCreateMap();

  return (
    <ScreenFrame
      isScrollable={maps.length === 0}
      headerAction={
        <Button
          variant="plain"
          size="pill"
          className="px-2.5"
          label={t('maps.list.import')}
          accessibilityLabel={t('maps.actions.import')}
          onPress={() => navigation.navigate('ImportPlaces', {})}
        />
      }
      footer={
        canCreateMap ? (
          <Button
            icon={Plus}
            label={t('maps.newMap')}
            onPress={() => navigation.navigate('MapForm', {})}
          />
        ) : (
          <Notice variant="warning" message={t('maps.limitReached')} />
        )
      }>
      <ScreenTitle title={t('maps.title')} />
      {maps.length > 0 ? <MapList maps={maps} /> : <NoMapsState />}
    </ScreenFrame>
  );
}
