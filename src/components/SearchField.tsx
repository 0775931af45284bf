import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {useTheme} from '@/hooks/useTheme';

import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {MAX_FONT_SCALE} from './Text';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  /** Replaces the search icon with a back button. */
  onBack?: () => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  onBack,
  autoFocus,
}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View className="flex-row items-center rounded-full bg-fill px-1">
      {onBack ? (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      ) : (
        <View className="w-11 items-center">
          <Icon icon={Search} tone="muted" />
        </View>
      )}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.brand}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-[52px] min-w-0 flex-1 px-1 py-2 font-regular text-[16px] text-text"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="muted"
          label={t('common.clearSearch')}
          onPress={clearText}
        />
      )}
    </View>
  );
}
