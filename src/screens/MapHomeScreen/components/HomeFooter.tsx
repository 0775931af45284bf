import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {SquareTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {SkeletonRows} from '@/components/Skeleton';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useLocalStore, usePlaces} from '@/hooks/useLocalStore';
import {useActivePings} from '@/hooks/usePings';
import {useSyncStatus} from '@/hooks/useSyncStatus';
import type {MapSceneState} from '@/screens/shared/MapScene/useMapScene';
import {FLOATING_STYLE} from '@/theme/styles';

import {PlaceCarousel} from './PlaceCarousel';

// Below this height, a ping card and the place cards would leave no map.
const SHORT_WINDOW_HEIGHT = 700;

export function HomeFooter({scene}: {scene: MapSceneState}) {
  const {t} = useTranslation();
  const map = useActiveMap();
  const places = usePlaces(map?.id);
  const hasPings = useActivePings().length > 0;
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const hasPulled = useLocalStore(store => store.hasPulled());
  const isLoading = useSyncStatus() === 'syncing' && !hasPulled;

  if (hasPings && (places.length === 0 || isShortWindow)) {
    return null;
  }
  if (map && places.length > 0) {
    return (
      <PlaceCarousel
        key={map.id}
        map={map}
        places={places}
        highlightedPlaceId={scene.highlightedPlaceId}
        onHighlight={scene.highlightPlace}
        onOpen={scene.selectPlace}
      />
    );
  }
  return (
    <View className="mx-4 rounded-card bg-surface py-2" style={FLOATING_STYLE}>
      {isLoading ? (
        <SkeletonRows rowCount={1} />
      ) : (
        <ListRow
          leading={<SquareTile />}
          title={t('home.empty.title')}
          subtitle={t('home.empty.message')}
          subtitleLineCount={3}
        />
      )}
    </View>
  );
}
