import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Byline} from '@/components/guide/Byline';
import {GuideCover} from '@/components/guide/GuideCover';
import {ListCard} from '@/components/ListCard';
import {Skeleton} from '@/components/Skeleton';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {useFormatDistance} from '@/hooks/useFormatDistance';

import type {DirectoryEntry} from '../useGuideDirectory';

const IN_AREA_DISTANCE_M = 100;

interface Props {
  guide: DirectoryEntry;
  onPress: () => void;
}

export function GuideCard({guide, onPress}: Props) {
  const {t} = useTranslation();
  const formatDistance = useFormatDistance();
  const {title, introduction, authorName, placeCount, distanceM} = guide;

  return (
    <ListCard onPress={onPress}>
      <GuideCover title={title} color={guide.colour} placeCount={placeCount} />
      <View className="gap-2.5 p-4">
        <View className="gap-1">
          <Text variant="headline">{title}</Text>
          {introduction !== '' && (
            <Text variant="detail" tone="muted" numberOfLines={2}>
              {introduction}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="grow basis-40">
            <Byline authorName={authorName} placeCount={placeCount} />
          </View>
          {distanceM !== null && (
            <Tag
              icon={Navigation}
              variant="tinted"
              label={
                distanceM < IN_AREA_DISTANCE_M
                  ? t('guides.directory.inArea')
                  : t('guides.directory.distance', {
                      distance: formatDistance(distanceM),
                    })
              }
            />
          )}
        </View>
      </View>
    </ListCard>
  );
}

export function GuideCardsSkeleton({cardCount}: {cardCount: number}) {
  return (
    <Skeleton>
      {Array.from({length: cardCount}, (_, index) => (
        <ListCard key={index}>
          <View className="h-28 bg-fill" />
          <View className="gap-3 p-4">
            <View className="h-4 w-1/2 rounded-full bg-fill" />
            <View className="h-3 rounded-full bg-fill" />
            <View className="h-3 w-4/5 rounded-full bg-fill" />
            <View className="h-6 w-2/5 rounded-full bg-fill" />
          </View>
        </ListCard>
      ))}
    </Skeleton>
  );
}
