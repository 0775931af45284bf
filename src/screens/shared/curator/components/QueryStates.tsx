import type {UseQueryResult} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {ErrorState} from '@/components/ErrorState';
import {Notice} from '@/components/Notice';
import {SkeletonRows} from '@/components/Skeleton';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useIsOnline} from '@/hooks/useIsOnline';

/** Fills a screen while `query` has no data. */
export function QueryPlaceholder({query}: {query: UseQueryResult}) {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonRows rowCount={4} />
  );
}

interface QueryNoticeProps {
  queries: UseQueryResult[];
  className?: string;
}

/** Shown beside other content while the phone is offline or a query has failed. */
export function QueryNotice({queries, className}: QueryNoticeProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const failedQuery = queries.find(query => query.isError);

  if (!isOnline) {
    return (
      <Notice
        icon={CloudOff}
        message={t('curator.offline')}
        className={className}
      />
    );
  }
  if (!failedQuery) {
    return null;
  }
  return (
    <Notice
      icon={TriangleAlert}
      variant="warning"
      message={
        failedQuery.data
          ? t('curator.refreshFailed')
          : getErrorMessage(failedQuery.error)
      }
      action={{
        label: t('common.retry'),
        onPress: () => queries.forEach(query => query.refetch()),
      }}
      className={className}
    />
  );
}
