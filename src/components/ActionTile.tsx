import type {LucideIcon} from 'lucide-react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

/** One of a row of equally wide actions. */
export function ActionTile({icon, label, onPress, isPrimary = false}: Props) {
  const tone = isPrimary ? 'onBrand' : 'brand';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-[68px] flex-1 items-center justify-center gap-1 rounded-control px-0.5 py-2',
        isPrimary ? 'bg-brand' : 'bg-brand-tint',
      )}>
      <Icon icon={icon} tone={tone} size={22} />
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={1.5}
        className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
