import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';
import {ON_MAP_COLOR} from '@/theme/tokens';

import {Icon} from './Icon';

const TILE_CLASSES = 'h-11 w-11 items-center justify-center rounded-tile';

const TONE_CLASSES = {
  default: 'bg-fill',
  brand: 'bg-brand-tint',
  ping: 'bg-ping-tint',
  danger: 'bg-danger-tint',
  success: 'bg-success-tint',
};

interface Props {
  icon: LucideIcon;
  tone?: keyof typeof TONE_CLASSES;
  /** A value of MAP_COLORS. Overrides `tone`. */
  color?: string;
}

/** The leading tile of a list row or card. */
export function IconTile({icon, tone = 'default', color}: Props) {
  return (
    <View
      className={mergeClassNames(TILE_CLASSES, TONE_CLASSES[tone])}
      style={color ? {backgroundColor: color} : undefined}>
      <Icon icon={icon} tone={tone} color={color && ON_MAP_COLOR} />
    </View>
  );
}

/** The leading tile of a row that stands for a bare square. */
export function SquareTile() {
  return (
    <View className={mergeClassNames(TILE_CLASSES, 'bg-selection-tint')}>
      <View className="h-[18px] w-[18px] rounded border-2 border-selection-outline bg-selection" />
    </View>
  );
}
