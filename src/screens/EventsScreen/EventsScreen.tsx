import unionBy from 'lodash/unionBy';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {getErrorCode} from '@/api/ApiError';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {useEventCatalog} from '@/hooks/useEventCatalog';
import {usePacks} from '@/hooks/usePacks';

import {EventCard} from './components/EventCard';
import {EventCardsSkeleton} from './components/EventCardsSkeleton';

export function EventsScreen() {
  const {t} = useTranslation();
  const {data: listedEvents, error, isPending, refetch} = useEventCatalog();
  const packs = usePacks();
  const events = unionBy(
    listedEvents,
    packs.map(pack => pack.event),
    'id',
  );
  const title = (
    <ScreenTitle title={t('events.title')} subtitle={t('events.subtitle')} />
  );

  if (events.length === 0) {
    return (
      <ScreenFrame>
        {title}
        {isPending && <EventCardsSkeleton />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!isPending && !error && (
          <EmptyState
            icon={Ticket}
            title={t('events.empty.title')}
            message={t('events.empty.message')}
            action={{label: t('events.empty.action'), onPress: refetch}}
          />
        )}
      </ScreenFrame>
    );
  }

  const errorNotice = error && (
    <Notice
      icon={CloudOff}
      message={t(
        getErrorCode(error) === 'no_connection'
          ? 'events.catalogOffline'
          : 'events.catalogFailed',
      )}
      action={{label: t('common.retry'), onPress: refetch}}
      className="mx-gutter mb-3"
    />
  );
  const cards = events.map(event => ({
    event,
    pack: packs.find(pack => pack.event.id === event.id),
    isUnlisted: listedEvents !== undefined && !listedEvents.includes(event),
  }));
  return (
    <ScreenFrame isScrollable={false}>
      <FlatList
        data={cards}
        keyExtractor={card => card.event.id}
        renderItem={({item}) => <EventCard {...item} />}
        ListHeaderComponent={
          <>
            {title}
            {errorNotice}
          </>
        }
        ListFooterComponent={isPending ? <EventCardsSkeleton /> : null}
      />
    </ScreenFrame>
  );
}
