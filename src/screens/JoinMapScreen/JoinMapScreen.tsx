import {useQuery} from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '@/api/ApiError';
import {fetchInvitePreview} from '@/api/invites';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useSession} from '@/hooks/useSession';
import type {ScreenProps} from '@/types/navigation';

import {JoinSkeleton} from './components/JoinSkeleton';
import {OpenInvite} from './components/OpenInvite';
import {UnusableInvite} from './components/UnusableInvite';

export function JoinMapScreen({navigation, route}: ScreenProps<'JoinMap'>) {
  const {t} = useTranslation();
  const {token} = route.params;
  const {client} = useSession();
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['invitePreview', token],
    queryFn: () => fetchInvitePreview(client, token),
    // The status changes when the user joins or leaves, so a cached one may be wrong.
    gcTime: 0,
  });
  const isUnknown = getErrorCode(error) === 'not_found';

  if (preview?.status === 'open' && !isUnknown) {
    return <OpenInvite token={token} preview={preview} onRefusal={refetch} />;
  }

  function renderState() {
    if (isUnknown) {
      return (
        <EmptyState
          icon={SearchX}
          title={t('crew.join.unknown.title')}
          message={t('crew.join.unknown.message')}
          action={{label: t('common.ok'), onPress: navigation.goBack}}
        />
      );
    }
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!preview || isFetching) {
      return <JoinSkeleton />;
    }
    return <UnusableInvite preview={preview} onRetry={refetch} />;
  }

  return <ScreenFrame dismissKind="close">{renderState()}</ScreenFrame>;
}
