import type {LucideIcon} from 'lucide-react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';
import {FLOATING_STYLE} from '@/theme/styles';

import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Touchable} from './Touchable';

const VARIANTS = {
  plain: {className: 'bg-transparent', tone: 'default'},
  muted: {className: 'bg-transparent', tone: 'muted'},
  filled: {className: 'bg-fill', tone: 'default'},
  primary: {className: 'bg-brand', tone: 'onBrand'},
  floating: {className: 'h-12 w-12 bg-surface', tone: 'default'},
} as const;

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  isLoading = false,
  className,
}: Props) {
  const {tone} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={variant === 'floating' ? FLOATING_STYLE : undefined}
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant].className,
        isLoading && 'opacity-100',
        className,
      )}>
      {isLoading ? (
        <Spinner tone={tone} />
      ) : (
        <Icon icon={icon} tone={tone} size={22} />
      )}
    </Touchable>
  );
}
