import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {useTheme} from '@/hooks/useTheme';

import {getToneColorName, type Tone} from './Text';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  size?: number;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({icon: Glyph, tone = 'default', color, size = 20}: Props) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors[getToneColorName(tone)]} />
    </View>
  );
}
