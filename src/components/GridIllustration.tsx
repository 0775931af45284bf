import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {useTheme} from '@/hooks/useTheme';

import {Icon} from './Icon';

const CELL_PITCH = 24;
const CELL_SIZE = 20;
const CELL_OPACITIES = [
  [0, 0.3, 0.6, 0.8, 0.6, 0.3, 0],
  [0.3, 0.8, 1, 1, 1, 1, 0.3],
  [0.5, 1, 1, 1, 1, 1, 0.5],
  [0.3, 0.8, 1, 1, 1, 0.8, 0.3],
  [0, 0.3, 0.6, 0.8, 0.6, 0.3, 0],
];
const SELECTED_CELL = {row: 1, column: 5};

/** An icon on a patch of grid, for empty and error states. */
export function GridIllustration({icon}: {icon: LucideIcon}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg
        width={6 * CELL_PITCH + CELL_SIZE}
        height={4 * CELL_PITCH + CELL_SIZE}>
        {CELL_OPACITIES.flatMap((opacities, row) =>
          opacities.map((opacity, column) => (
            <Rect
              key={`${row}:${column}`}
              x={column * CELL_PITCH}
              y={row * CELL_PITCH}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={5}
              opacity={opacity}
              fill={
                row === SELECTED_CELL.row && column === SELECTED_CELL.column
                  ? colors.selection
                  : colors.brandTint
              }
            />
          )),
        )}
      </Svg>
      <View className="absolute h-[76px] w-[76px] bg-surface p-1">
        <View className="flex-1 items-center justify-center rounded-control bg-brand">
          <Icon icon={icon} tone="onBrand" size={30} />
        </View>
      </View>
    </View>
  );
}
