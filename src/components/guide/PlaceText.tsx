import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {GuidePlace} from '@/api/types';
import {getSquareAddress, getSquareAt} from '@/square';

import {AddressText} from '../AddressText';
import {Text} from '../Text';

interface Props {
  place: GuidePlace;
  tag?: ReactNode;
}

/** Never truncated, so that an author reviews all that a reader will see. */
export function PlaceText({place, tag}: Props) {
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row items-start gap-2">
        <Text variant="headline" className="flex-1">
          {place.name}
        </Text>
        {tag}
      </View>
      <AddressText
        address={getSquareAddress(getSquareAt(place))}
        variant="label"
      />
      {place.note !== '' && (
        <Text variant="detail" tone="muted">
          {place.note}
        </Text>
      )}
    </View>
  );
}
