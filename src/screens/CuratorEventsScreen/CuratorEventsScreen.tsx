import Plus from 'lucide-react-native/icons/plus';
import Tent from 'lucide-react-native/icons/tent';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {
  QueryNotice,
  QueryPlaceholder,
} from '@/screens/shared/curator/components/QueryStates';
import {useCuratorEvents} from '@/screens/shared/curator/queries';
import type {ScreenProps} from '@/types/navigation';

import {CuratorEventCard} from './components/CuratorEventCard';

export function CuratorEventsScreen({
  navigation,
}: ScreenProps<'CuratorEvents'>) {
  const {t} = useTranslation();
  const query = useCuratorEvents();

  return (
    <ScreenFrame
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('curator.list.create')}
          onPress={() => navigation.navigate('CuratorEventForm', {})}
        />
      }>
      <FlatList
        data={query.data ?? []}
        keyExtractor={event => event.id}
        renderItem={({item: event}) => (
          <CuratorEventCard
            event={event}
            onPress={() =>
              navigation.navigate('CuratorEvent', {eventId: event.id})
            }
          />
        )}
        ListHeaderComponent={
          <>
            <ScreenTitle
              title={t('curator.list.title')}
              subtitle={t('curator.list.subtitle')}
            />
            {query.data && (
              <QueryNotice queries={[query]} className="mx-gutter mb-3" />
            )}
          </>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={Tent}
              title={t('curator.list.emptyTitle')}
              message={t('curator.list.emptyMessage')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
      />
    </ScreenFrame>
  );
}
