import CalendarX from 'lucide-react-native/icons/calendar-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '@/api/ApiError';
import type {CuratorEvent} from '@/api/curator';
import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useAppNavigation} from '@/hooks/useAppNavigation';

import {useCuratorEvent} from '../queries';
import {QueryPlaceholder} from './QueryStates';

interface Props {
  eventId: string;
  children: (event: CuratorEvent) => ReactNode;
}

/** Renders `children` with the event, or a whole screen that says why it cannot. */
export function EventLoader({eventId, children}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useCuratorEvent(eventId);

  if (getErrorCode(query.error) === 'not_found') {
    return (
      <ScreenFrame>
        <EmptyState
          icon={CalendarX}
          title={t('curator.deleted.title')}
          message={t('curator.deleted.message')}
          action={{
            label: t('curator.deleted.action'),
            onPress: () => navigation.popTo('CuratorEvents'),
          }}
        />
      </ScreenFrame>
    );
  }
  if (!query.data) {
    return (
      <ScreenFrame>
        <QueryPlaceholder query={query} />
      </ScreenFrame>
    );
  }
  return children(query.data);
}
