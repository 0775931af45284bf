import type {ReactNode} from 'react';
import {View} from 'react-native';

import {getSquareAddress} from '@/square';
import type {Square} from '@/types/geo';

import {AddressText} from '../AddressText';
import {SquareTile} from '../IconTile';
import {NearestStreet} from './NearestStreet';

interface Props {
  square: Square;
  knownStreet?: string;
  tile?: ReactNode;
  action?: ReactNode;
}

/** A chosen square's address and nearest street, at the top of a form. */
export function SquareSummary({
  square,
  knownStreet,
  tile = <SquareTile />,
  action,
}: Props) {
  return (
    <View className="flex-row items-center gap-3.5">
      {tile}
      <View className="flex-1 gap-0.5">
        <AddressText address={getSquareAddress(square)} />
        <NearestStreet square={square} knownStreet={knownStreet} />
      </View>
      {action}
    </View>
  );
}
