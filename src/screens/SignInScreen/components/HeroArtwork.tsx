import range from 'lodash/range';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {AddressText} from '@/components/AddressText';
import {SurfaceFade} from '@/components/SurfaceFade';
import {useTheme} from '@/hooks/useTheme';
import {FLOATING_STYLE} from '@/theme/styles';

export const FADE_HEIGHT = 64;

const SAMPLE_ADDRESS = {
  firstWord: 'river',
  secondWord: 'lantern',
  blockNumber: 27,
};
const CELL_SIZE = 32;
// An odd cell count puts the middle cell under the sample square.
const GRID_SIZE = 31 * CELL_SIZE;
const GRID_PATH = range(0, GRID_SIZE, CELL_SIZE)
  .map(offset => `M${offset} 0V${GRID_SIZE}M0 ${offset}H${GRID_SIZE}`)
  .join('');

export function HeroArtwork() {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center overflow-hidden">
      <View className="absolute">
        <Svg width={GRID_SIZE} height={GRID_SIZE}>
          <Path d={GRID_PATH} stroke={colors.text} strokeOpacity={0.08} />
        </Svg>
      </View>
      <View className="absolute h-14 w-14 rounded-tile bg-selection opacity-30" />
      <View className="h-8 w-8 rounded-md border-[3px] border-selection-outline bg-selection" />
      <View
        className="absolute bottom-1/2 mb-9 rounded-control bg-surface px-4 py-3"
        style={FLOATING_STYLE}>
        <AddressText address={SAMPLE_ADDRESS} variant="headline" />
      </View>
      <SurfaceFade height={FADE_HEIGHT} />
    </View>
  );
}
