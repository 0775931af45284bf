import {useAtomValue} from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Footprints from 'lucide-react-native/icons/footprints';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Guide, GuidePlace} from '@/api/types';
import {mapCenterAtom} from '@/atoms/mapCenter';
import {ActionTile} from '@/components/ActionTile';
import {useOpenInMaps} from '@/components/useOpenInMaps';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {useSaveGuidePlaces} from '@/modals/guides/useSaveGuidePlaces';
import {useShare} from '@/modals/share/useShare';
import {useShowMenu} from '@/modals/useShowMenu';
import {getSquareAt} from '@/square';

interface Props {
  guide: Guide;
  place: GuidePlace;
}

export function PlaceActions({guide, place}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openInMaps = useOpenInMaps();
  const mapCenter = useAtomValue(mapCenterAtom);
  const {showSquare} = useShowOnMap();
  const {savePlace} = useSaveGuidePlaces(guide);
  const {shareGuidePlace} = useShare();
  const showMenu = useShowMenu();
  const {name, lat, lon} = place;
  const position = {lat, lon};

  function walkToPlace() {
    navigation.navigate('WalkingRoute', {
      destination: position,
      destinationName: name,
      previousCenter: mapCenter ?? position,
    });
  }

  function showMoreActions() {
    showMenu(name, [
      {
        icon: MapIcon,
        label: t('guides.reader.showOnMyMap'),
        onPress: () => showSquare({square: getSquareAt(position), name}),
      },
      {
        icon: ExternalLink,
        label: t('square.openInMaps'),
        onPress: () => openInMaps(position, name),
      },
    ]);
  }

  return (
    <View className="flex-row gap-2 px-gutter">
      <ActionTile
        isPrimary
        icon={Bookmark}
        label={t('common.save')}
        onPress={() => savePlace(place)}
      />
      <ActionTile
        icon={Share}
        label={t('common.share')}
        onPress={() => shareGuidePlace(guide.slug, place)}
      />
      <ActionTile
        icon={Footprints}
        label={t('square.walkHere')}
        onPress={walkToPlace}
      />
      <ActionTile
        icon={Ellipsis}
        label={t('guides.reader.more')}
        onPress={showMoreActions}
      />
    </View>
  );
}
