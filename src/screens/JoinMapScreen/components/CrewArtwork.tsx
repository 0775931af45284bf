import range from 'lodash/range';
import Bike from 'lucide-react-native/icons/bike';
import Coffee from 'lucide-react-native/icons/coffee';
import Music from 'lucide-react-native/icons/music';
import Tent from 'lucide-react-native/icons/tent';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {Icon} from '@/components/Icon';
import {ON_MAP_COLOR} from '@/theme/tokens';

const CELL_SIZE = 32;
// Odd counts put the middle cell under the selected square.
const GRID_WIDTH = 31 * CELL_SIZE;
const GRID_HEIGHT = 5 * CELL_SIZE;
const GRID_PATH = [
  ...range(0, GRID_WIDTH, CELL_SIZE).map(x => `M${x} 0V${GRID_HEIGHT}`),
  ...range(CELL_SIZE, GRID_HEIGHT, CELL_SIZE).map(y => `M0 ${y}H${GRID_WIDTH}`),
].join('');
const CENTER = {x: GRID_WIDTH / 2, y: GRID_HEIGHT / 2};
const HALO_SIZES = [60, 92];
const MAX_HEIGHT_PER_WINDOW_HEIGHT = 0.21;
const PIN_TIP_STYLE = {
  backgroundColor: ON_MAP_COLOR,
  transform: [{rotate: '45deg'}],
};

/** Offsets from the center, in points. */
const PINS = [
  {icon: Tent, x: -112, y: -26},
  {icon: Bike, x: -72, y: 28},
  {icon: Music, x: 76, y: -32},
  {icon: Coffee, x: 112, y: 26},
];

/** Saved places around one selected square, on a ground of the map's `color`. */
export function CrewArtwork({color}: {color: string}) {
  const {height} = useWindowDimensions();
  return (
    <View
      aria-hidden
      className="mx-gutter items-center justify-center overflow-hidden rounded-card"
      style={{
        height: Math.min(GRID_HEIGHT, height * MAX_HEIGHT_PER_WINDOW_HEIGHT),
        backgroundColor: color,
      }}>
      <View className="absolute">
        <Svg width={GRID_WIDTH} height={GRID_HEIGHT}>
          <Path d={GRID_PATH} stroke={ON_MAP_COLOR} strokeOpacity={0.14} />
          {HALO_SIZES.map(size => (
            <Rect
              key={size}
              x={CENTER.x - size / 2}
              y={CENTER.y - size / 2}
              width={size}
              height={size}
              rx={size / 4}
              fill={ON_MAP_COLOR}
              opacity={0.16}
            />
          ))}
        </Svg>
      </View>
      <View className="h-8 w-8 rounded-md border-[3px] border-selection-outline bg-selection" />
      {PINS.map(({icon, x, y}) => (
        <View
          key={x}
          className="absolute h-10 w-10 items-center justify-center rounded-tile"
          style={{
            backgroundColor: ON_MAP_COLOR,
            transform: [{translateX: x}, {translateY: y}],
          }}>
          <View
            className="absolute -bottom-1 h-3 w-3 rounded-sm"
            style={PIN_TIP_STYLE}
          />
          <Icon icon={icon} color={color} />
        </View>
      ))}
    </View>
  );
}
