import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../Avatar';
import {Text} from '../Text';

interface Props {
  authorName: string;
  placeCount: number;
}

export function Byline({authorName, placeCount}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      {/* A guide does not disclose its author's id, so the name sets the color. */}
      <Avatar userId={authorName} displayName={authorName} size={24} />
      <Text variant="detail" tone="muted" numberOfLines={2} className="flex-1">
        {t('guides.byAuthor', {name: authorName})} ·{' '}
        {t('common.placeCount', {count: placeCount})}
      </Text>
    </View>
  );
}
