import {useWindowDimensions, View} from 'react-native';

import {Text} from '@/components/Text';
import {getNatoSpelling} from '@/square';

// The largest size at which a nine-letter word fits across the card.
const FONT_SIZE_PER_WINDOW_WIDTH = 0.125;

/** A word or number of an address, in large type above its NATO spelling. */
export function SpokenPart({text}: {text: string}) {
  const fontSize = useWindowDimensions().width * FONT_SIZE_PER_WINDOW_WIDTH;
  return (
    <View accessible>
      <Text
        variant="title"
        tone="onBrand"
        numberOfLines={1}

        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.25}}>
        {text}
      </Text>
      <Text tone="onBrand">{getNatoSpelling(text).join(' · ')}</Text>
    </View>
  );
}
