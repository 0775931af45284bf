import keyBy from 'lodash/keyBy';
import BookOpen from 'lucide-react-native/icons/book-open';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useMap, usePlaces} from '@/hooks/useLocalStore';
import {useAccount} from '@/hooks/useSession';
import {GuideReader} from '@/screens/shared/GuideReader/GuideReader';
import type {ScreenProps} from '@/types/navigation';

export function GuidePreviewScreen({
  navigation,
  route,
}: ScreenProps<'GuidePreview'>) {
  const {mapId, placeIds, introduction} = route.params;
  const {t} = useTranslation();
  const {displayName} = useAccount();
  const map = useMap(mapId);
  const allPlaces = usePlaces(mapId);
  const places = useMemo(() => {
    const placesById = keyBy(allPlaces, 'id');
    return placeIds.flatMap(placeId => placesById[placeId] ?? []);
  }, [allPlaces, placeIds]);

  if (!map || places.length === 0) {
    return (
      <ScreenFrame title={t('guides.preview.title')}>
        <EmptyState
          icon={BookOpen}
          title={t('guides.preview.empty.title')}
          message={t('guides.preview.empty.message')}
          action={{
            label: t('guides.preview.close'),
            onPress: navigation.goBack,
          }}
        />
      </ScreenFrame>
    );
  }
  return (
    <GuideReader
      guide={{
        title: map.title,
        colour: map.colour,
        authorName: displayName,
        introduction,
        places,
      }}
      headerTitle={t('guides.preview.title')}
      mainAction={{
        label: t('guides.preview.close'),
        onPress: navigation.goBack,
      }}
    />
  );
}
