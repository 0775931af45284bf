import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '@/hooks/useTheme';

import {getToneColorName, type Tone} from './Text';

export function Spinner({tone = 'brand'}: {tone?: Tone}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors[getToneColorName(tone)]}
    />
  );
}
