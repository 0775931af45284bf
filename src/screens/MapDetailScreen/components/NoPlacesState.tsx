import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import type {PlaceMap} from '@/api/types';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {SkeletonRows} from '@/components/Skeleton';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useShowOnMap} from '@/hooks/useShowOnMap';

interface Props {
  map: PlaceMap;
  isSearching: boolean;
}

export function NoPlacesState({map, isSearching}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showMap} = useShowOnMap();

  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('maps.detail.noMatch.title')}
        message={t('maps.detail.noMatch.message')}
      />
    );
  }
  // A map's count arrives before its places do.
  if (map.placeCount > 0) {
    return <SkeletonRows />;
  }
  return (
    <EmptyState
      icon={Bookmark}
      title={t('maps.detail.empty.title')}
      message={t('maps.detail.empty.message')}
      action={{
        label: t('maps.detail.empty.action'),
        onPress: () => showMap(map.id),
      }}>
      <Button
        variant="plain"
        size="pill"
        label={t('maps.actions.import')}
        onPress={() => navigation.navigate('ImportPlaces', {mapId: map.id})}
      />
    </EmptyState>
  );
}
