import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FieldError} from '@/components/FieldError';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {mergeClassNames} from '@/theme/mergeClassNames';

interface PickerFieldProps {
  label: string;
  error?: string;
  /** One or more PickerButtons. */
  children: ReactNode;
}

export function PickerField({label, error, children}: PickerFieldProps) {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-2">{children}</View>
      <FieldError message={error} />
    </View>
  );
}

interface PickerButtonProps {
  icon: LucideIcon;
  label: string;
  value: string;
  onPress: () => void;
  isInvalid?: boolean;
  className?: string;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton({
  icon,
  label,
  value,
  onPress,
  isInvalid = false,
  className,
}: PickerButtonProps) {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('curator.form.pickerLabel', {label, value})}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-14 max-w-full grow flex-row items-center gap-2 rounded-control border-2 border-fill bg-fill px-2.5 py-2',
        isInvalid && 'border-danger',
        className,
      )}>
      <Icon icon={icon} tone="muted" size={18} />
      <Text className="shrink">{value}</Text>
    </Touchable>
  );
}
