import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useInstalledPack} from '@/hooks/usePacks';
import type {ScreenProps} from '@/types/navigation';

import {EventScene} from './components/EventScene';

export function EventMapScreen({navigation, route}: ScreenProps<'EventMap'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const pack = useInstalledPack(eventId);

  if (pack) {
    return <EventScene key={eventId} pack={pack} />;
  }
  return (
    <ScreenFrame>
      <EmptyState
        icon={Ticket}
        title={t('events.map.missingTitle')}
        message={t('events.map.missingMessage')}
        action={{
          label: t('events.map.browse'),
          onPress: () => navigation.popTo('Events'),
        }}
      />
    </ScreenFrame>
  );
}
