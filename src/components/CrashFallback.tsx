import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from './EmptyState';

export function CrashFallback({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <View className="flex-1 bg-surface">
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.restart'), onPress: resetErrorBoundary}}
      />
    </View>
  );
}
