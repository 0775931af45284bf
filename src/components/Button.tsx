import type {LucideIcon} from 'lucide-react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';
import {FLOATING_STYLE} from '@/theme/styles';

import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {className: 'bg-brand', tone: 'onBrand'},
  tinted: {className: 'bg-brand-tint', tone: 'brand'},
  secondary: {className: 'bg-fill', tone: 'default'},
  plain: {className: 'bg-transparent', tone: 'brand'},
  danger: {className: 'bg-danger', tone: 'inverse'},
  ping: {className: 'bg-ping', tone: 'onPing'},
} as const;

const SIZES = {
  large: {className: 'min-h-14 rounded-control px-5', text: 'headline'},
  pill: {className: 'min-h-11 rounded-full px-4', text: 'bodyStrong'},
  inline: {className: 'min-h-11 min-w-11', text: 'label'},
} as const;

interface Props {
  label: string;
  /** Replaces `label` for screen readers when `label` needs context. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  isFloating?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  isFloating = false,
  className,
}: Props) {
  const {tone} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={isFloating ? FLOATING_STYLE : undefined}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 py-2',
        VARIANTS[variant].className,
        SIZES[size].className,
        isLoading && 'opacity-80',
        className,
      )}>
      {isLoading && <Spinner tone={tone} />}
      {!isLoading && icon && <Icon icon={icon} tone={tone} />}
      <Text
        variant={SIZES[size].text}
        tone={tone}
        className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
