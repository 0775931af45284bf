import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Place, PlaceMap} from '@/api/types';
import {FittedHeading} from '@/components/FittedHeading';
import {IconButton} from '@/components/IconButton';
import {PlaceTile} from '@/components/place/PlaceTile';
import {UnsyncedTag} from '@/components/place/UnsyncedTag';
import {VisibilityTag} from '@/components/place/VisibilityTag';
import {Text} from '@/components/Text';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useOtherOwnerName} from '@/hooks/useOtherOwnerName';
import {useReverseLookup} from '@/hooks/useReverseLookup';
import {useSession} from '@/hooks/useSession';
import {getSquareAt} from '@/square';
import {getSharedVisibility} from '@/sync';

import {useShare} from '../share/useShare';
import {usePlaceMenu} from '../usePlaceMenu';
import {AddressHeadline} from './AddressHeadline';
import {SquareActions, type SquareActionHandlers} from './SquareActions';
import {VisibilitySwitch} from './VisibilitySwitch';

interface Props extends SquareActionHandlers {
  place: Place;
  map: PlaceMap;
  onDeleted: () => void;
}

/** Stores the nearest street of a place that has none, such as an imported one. */
function useFillStreet(place: Place): void {
  const {places} = useSession();
  const lookup = useReverseLookup(getSquareAt(place), place.street === '');
  const street = lookup.data?.street;
  useEffect(() => {
    if (street) {
      places.fillStreet(place, street);
    }
  }, [places, place, street]);
}

export function PlaceDetails({place, map, onDeleted, ...handlers}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {sharePlace} = useShare();
  const showPlaceMenu = usePlaceMenu();
  const ownerName = useOtherOwnerName(place);
  useFillStreet(place);

  const {id, name, squareCode} = place;
  const square = getSquareAt(place);
  const isOwn = ownerName === undefined;
  const sharedVisibility = getSharedVisibility(map);
  const editAction = {
    icon: Pencil,
    label: t('common.edit'),
    onPress: () => navigation.navigate('PlaceForm', {squareCode, placeId: id}),
  };
  const saveCopyAction = {
    icon: Bookmark,
    label: t('common.save'),
    onPress: () =>
      navigation.navigate('PlaceForm', {squareCode, suggestedName: name}),
  };

  return (
    <>
      <View className="flex-row items-center gap-3">
        <PlaceTile place={place} map={map} />
        <View className="flex-1">
          <FittedHeading variant="heading" text={name} />
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text
              variant="detail"
              tone="muted"
              numberOfLines={2}
              className="shrink">
              {isOwn
                ? map.title
                : t('places.addedBy', {title: map.title, name: ownerName})}
            </Text>
            {!sharedVisibility && <VisibilityTag visibility="private" />}
            <UnsyncedTag id={id} />
          </View>
        </View>
        <IconButton
          icon={Ellipsis}
          variant="filled"
          label={t('common.moreActions')}
          onPress={() => showPlaceMenu(place, onDeleted)}
        />
      </View>
      <AddressHeadline
        square={square}
        name={name}
        knownStreet={place.street}
        maxFontSize={22}
      />
      {isOwn && sharedVisibility && (
        <VisibilitySwitch place={place} sharedVisibility={sharedVisibility} />
      )}
      <SquareActions
        selection={{square, name}}
        primaryAction={isOwn ? editAction : saveCopyAction}
        onShare={() => sharePlace(place)}
        {...handlers}
      />
      {place.note !== '' && (
        <View className="rounded-control bg-fill px-4 py-3">
          <Text selectable>{place.note}</Text>
        </View>
      )}
    </>
  );
}
