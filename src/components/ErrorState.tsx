import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '@/api/ApiError';
import {useErrorMessage} from '@/hooks/useErrorMessage';

import {EmptyState} from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({error, onRetry}: Props) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = getErrorCode(error) === 'no_connection';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      message={isOffline ? t('common.checkSignal') : getErrorMessage(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
