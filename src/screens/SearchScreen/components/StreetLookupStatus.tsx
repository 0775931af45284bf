import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {getErrorCode} from '@/api/ApiError';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {Notice} from '@/components/Notice';
import {SkeletonRows} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {useErrorMessage} from '@/hooks/useErrorMessage';

import type {GazetteerLookup} from '../useGazetteerLookup';

interface Props {
  lookup: GazetteerLookup;
}

/** Stands in for the rows of the streets section. */
export function StreetLookupStatus({lookup}: Props) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {status, error, retry} = lookup;
  if (status === 'loading') {
    return <SkeletonRows />;
  }
  const isUnreachable =
    status === 'offline' || getErrorCode(error) === 'no_connection';
  return (
    <Notice
      icon={isUnreachable ? CloudOff : TriangleAlert}
      message={
        isUnreachable ? t('search.offline.notice') : getErrorMessage(error)
      }
      action={
        status === 'error'
          ? {label: t('common.retry'), onPress: retry}
          : undefined
      }
      className="mx-gutter mt-1"
    />
  );
}

/** Stands in for the whole list, when nothing matches. */
export function EmptyResults({lookup}: Props) {
  const {t} = useTranslation();
  return match(lookup.status)
    .with('offline', () => (
      <EmptyState
        icon={CloudOff}
        title={t('common.noConnection')}
        message={t('search.offline.message')}
      />
    ))
    .with('error', () => (
      <ErrorState error={lookup.error} onRetry={lookup.retry} />
    ))
    .with('success', () => (
      <EmptyState
        icon={SearchX}
        title={t('search.noResults.title')}
        message={t('search.noResults.message')}
      />
    ))
    .otherwise(() => (
      <Text variant="detail" tone="muted" className="px-8 py-6 text-center">
        {t('search.keepTyping')}
      </Text>
    ));
}
