import type {LucideIcon} from 'lucide-react-native';

import {useIsNarrowWindow} from '@/hooks/useIsNarrowWindow';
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
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-1 items-center gap-1 rounded-control px-0.5 pb-2.5 pt-3',
        isPrimary ? 'bg-brand' : 'bg-brand-tint',
      )}>
      <Icon icon={icon} tone={tone} size={22} />
      <Text
        variant={isNarrow ? 'captionStrong' : 'label'}
        tone={tone}
        maxFontSizeMultiplier={1.5}
        className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
