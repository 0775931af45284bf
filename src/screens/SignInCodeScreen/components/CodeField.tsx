import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {Text} from '@/components/Text';
import {mergeClassNames} from '@/theme/mergeClassNames';

import {CODE_LENGTH} from '../extractCode';

interface Props {
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** One real input lies over the boxes, so that paste and autofill work. */
export function CodeField({code, hasError, onChangeText}: Props) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              'h-16 flex-1 items-center justify-center rounded-tile border-2 border-fill bg-fill',
              isFocused && index === code.length && 'border-brand bg-surface',
              hasError && 'border-danger',
            )}>
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code.label')}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS sends no touches to a view with an opacity of 0.01 or less.
        className="absolute inset-0 w-full text-surface opacity-[0.02]"
      />
    </View>
  );
}
