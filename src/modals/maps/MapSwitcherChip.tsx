import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Chip} from '@/components/Chip';
import {useActivateMap} from '@/hooks/useActivateMap';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {MAP_COLORS} from '@/theme/tokens';

import {useShowSheet} from '../useShowSheet';
import {MapSwitcher, type SwitcherChoice} from './MapSwitcher';

export function MapSwitcherChip() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const showSheet = useShowSheet();
  const activateMap = useActivateMap();
  const map = useActiveMap();

  async function openSwitcher() {
    const choice = await showSheet<SwitcherChoice>(
      t('maps.switcher.title'),
      close => <MapSwitcher onChoose={close} />,
    );
    if (!choice) {
      return;
    }
    match(choice)
      .with({kind: 'activateMap'}, ({mapId}) => activateMap(mapId))
      .with({kind: 'openDetail'}, ({mapId}) => navigate('MapDetail', {mapId}))
      .with({kind: 'openEvent'}, ({eventId}) => navigate('EventMap', {eventId}))
      .with({kind: 'openList'}, () => navigate('Maps'))
      .with({kind: 'createMap'}, () => navigate('MapForm', {}))
      .exhaustive();
  }

  const title = map?.title ?? t('maps.switcher.noMapLabel');
  return (
    <Chip
      isFloating
      label={title}
      accessibilityLabel={t('maps.switcher.chipLabel', {title})}
      icon={map ? undefined : Layers}
      swatchColor={map && MAP_COLORS[map.colour]}
      trailingIcon={ChevronDown}
      onPress={openSwitcher}
    />
  );
}
