import type {LucideIcon} from 'lucide-react-native';
import {useState, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {useTheme} from '@/hooks/useTheme';
import {mergeClassNames} from '@/theme/mergeClassNames';

import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {MAX_FONT_SCALE, Text} from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  /** Shown beside the label while the field is empty. */
  hint?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
  error?: string;
  icon?: LucideIcon;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  characterLimit,
  error,
  icon,
  value = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = [...value.trim()].length;
  const hasCounter = characterLimit !== undefined && characterCount > 0;
  const isTooLong = hasCounter && characterCount > characterLimit;
  const counter = (
    <Text variant="detail" tone={isTooLong ? 'danger' : 'muted'}>
      {hasCounter ? `${characterCount} / ${characterLimit}` : hint}
    </Text>
  );

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {counter}
        </View>
      )}
      <View
        className={mergeClassNames(
          'flex-row items-center gap-2.5 rounded-control border-2 border-fill bg-fill px-3.5',
          isFocused && 'border-brand bg-surface',
          error !== undefined && 'border-danger',
        )}>
        {icon && <Icon icon={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          value={value}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClassNames(
            'min-h-[52px] min-w-0 flex-1 px-0 py-3 font-regular text-[16px] text-text',
            inputProps.multiline && 'max-h-48 min-h-24',
          )}
          {...inputProps}
        />
        {isLabelHidden && hasCounter && counter}
      </View>
      <FieldError message={error} />
    </View>
  );
}
