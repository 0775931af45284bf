import {Linking, Pressable, View} from 'react-native';

import type {Attribution} from '@/basemap';
import {Text} from '@/components/Text';
import {useIsNarrowWindow} from '@/hooks/useIsNarrowWindow';
import {useTheme} from '@/hooks/useTheme';
import type {Padding} from '@/types/mapView';

/** Allows for the two lines that a long attribution takes on a narrow screen. */
export const ATTRIBUTION_HEIGHT = 40;

const BACKGROUND_ALPHA_HEX = 'E0';

interface Props {
  attribution: Attribution[];
  padding: Padding;
}

export function MapAttribution({
  attribution,
  padding: {left, right, bottom},
}: Props) {
  const {colors} = useTheme();
  const isNarrow = useIsNarrowWindow();
  return (
    <View
      pointerEvents="box-none"
      className="absolute flex-row px-2 pb-1"
      style={{left, right, bottom}}>
      <View
        className="shrink flex-row flex-wrap gap-x-1 rounded-md px-1.5"
        style={{backgroundColor: colors.surface + BACKGROUND_ALPHA_HEX}}>
        {attribution.map(({text, url}) => (
          <Pressable
            key={text}
            role="link"
            hitSlop={{top: 8, bottom: 4}}
            className="active:opacity-60"
            onPress={() => Linking.openURL(url)}>
            <Text
              variant="caption"
              tone="muted"
              className={
                isNarrow
                  ? 'text-[10px] leading-[18px]'
                  : 'text-[11px] leading-[18px]'
              }
              // A second line would run under the map's controls. Credits has it in scalable text.
              allowFontScaling={false}>
              {text}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
