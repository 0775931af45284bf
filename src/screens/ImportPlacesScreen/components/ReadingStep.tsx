import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SkeletonRows} from '@/components/Skeleton';
import {Spinner} from '@/components/Spinner';
import {Text} from '@/components/Text';

import {ImportFrame} from './ImportFrame';

export function ReadingStep({fileName}: {fileName: string}) {
  const {t} = useTranslation();
  return (
    <ImportFrame>
      <View className="mx-gutter mb-3 h-52 items-center justify-center gap-3 rounded-card bg-fill px-gutter">
        <Spinner />
        <Text
          role="status"
          tone="muted"
          numberOfLines={3}
          className="text-center">
          {t('files.reading', {fileName})}
        </Text>
      </View>
      <SkeletonRows rowCount={4} />
    </ImportFrame>
  );
}
