import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {AddressText} from '@/components/AddressText';
import {Button} from '@/components/Button';
import {CopyAddressButton} from '@/components/place/CopyAddressButton';
import {NearestStreet} from '@/components/place/NearestStreet';
import {Tag} from '@/components/Tag';
import {Touchable} from '@/components/Touchable';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {encodeSquareCode, formatShortAddress, getSquareAddress} from '@/square';
import {GUTTER} from '@/theme/tokens';
import type {Square} from '@/types/geo';

// The gutters, the Copy button and the gap before it.
const RESERVED_WIDTH = 2 * GUTTER + 44 + 8;
// An upper estimate of an address's mean advance in Pretendard Bold, in em.
const CHARACTER_WIDTH_EM = 0.56;

interface Props {
  square: Square;
  name?: string;
  knownStreet?: string;
  maxFontSize?: number;
}

/** The address on one line. Pressing it opens the card for reading it aloud. */
export function AddressHeadline({
  square,
  name,
  knownStreet,
  maxFontSize = 28,
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {width, fontScale} = useWindowDimensions();
  const address = getSquareAddress(square);
  const fontSize = Math.min(
    maxFontSize * fontScale,
    (width - RESERVED_WIDTH) /
      (formatShortAddress(square).length * CHARACTER_WIDTH_EM),
  );

  function openSpokenAddress() {
    navigation.navigate('SpokenAddress', {
      squareCode: encodeSquareCode(square),
      name,
    });
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Touchable
          accessibilityHint={t('square.sayItHint')}
          onPress={openSpokenAddress}
          className="min-h-11 flex-1 justify-center">
          <AddressText
            address={address}
            variant="title"

            numberOfLines={1}

            allowFontScaling={false}
            style={{fontSize}}
          />
        </Touchable>
        <CopyAddressButton square={square} />
      </View>
      <View className="flex-row items-center gap-2">
        <Tag label={address.areaCode} />
        <View className="flex-1 items-start">
          <NearestStreet square={square} knownStreet={knownStreet} />
        </View>
        <Button
          variant="plain"
          size="inline"
          className="-my-1"
          label={t('square.sayIt')}
          onPress={openSpokenAddress}
        />
      </View>
    </View>
  );
}
