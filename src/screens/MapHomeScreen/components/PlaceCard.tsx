import {View} from 'react-native';

import type {Place, PlaceMap} from '@/api/types';
import {AddressText} from '@/components/AddressText';
import {OwnershipTag} from '@/components/place/OwnershipTag';
import {PlaceTile} from '@/components/place/PlaceTile';
import {UnsyncedTag} from '@/components/place/UnsyncedTag';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {getSquareAddress, getSquareAt} from '@/square';
import {FLOATING_STYLE} from '@/theme/styles';

interface Props {
  place: Place;
  map: PlaceMap;
  onPress: () => void;
}

export function PlaceCard({place, map, onPress}: Props) {
  return (
    <View className="grow rounded-card bg-surface" style={FLOATING_STYLE}>
      <Touchable onPress={onPress} className="flex-row gap-3 p-4">
        <PlaceTile place={place} map={map} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="headline" numberOfLines={1} className="flex-1">
              {place.name}
            </Text>
            <OwnershipTag place={place} />
          </View>
          <AddressText
            address={getSquareAddress(getSquareAt(place))}
            variant="label"
            numberOfLines={1}
          />
          <View className="min-h-[22px] flex-row items-center gap-2">
            <Text
              variant="detail"
              tone="muted"
              numberOfLines={1}
              className="flex-1">
              {place.street || place.note}
            </Text>
            <UnsyncedTag id={place.id} />
          </View>
        </View>
      </Touchable>
    </View>
  );
}
