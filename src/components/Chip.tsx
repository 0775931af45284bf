import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';
import {FLOATING_STYLE} from '@/theme/styles';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  swatchColor?: string;
  isSelected?: boolean;
  isFloating?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'button',
  icon,
  trailingIcon,
  swatchColor,
  isSelected = false,
  isFloating = false,
}: Props) {
  const tone = isSelected ? 'inverse' : 'default';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-[220px] justify-center">
      <View
        style={isFloating ? FLOATING_STYLE : undefined}
        className={mergeClassNames(
          'min-h-10 flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3.5 py-1',
          isFloating && 'border-surface',
          isSelected && 'border-text bg-text',
        )}>
        {swatchColor !== undefined && (
          <View
            className="h-3.5 w-3.5 rounded"
            style={{backgroundColor: swatchColor}}
          />
        )}
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
      </View>
    </Touchable>
  );
}
