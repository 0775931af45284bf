import {Text as NativeText, type TextProps} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';
import type {ColorName} from '@/theme/tokens';

export const MAX_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  title: 'font-bold text-[28px] leading-[34px] tracking-[-0.5px]',
  heading: 'font-bold text-[20px] leading-[26px] tracking-[-0.2px]',
  headline: 'font-semibold text-[17px] leading-[22px]',
  body: 'font-regular text-[16px] leading-[23px]',
  bodyStrong: 'font-semibold text-[16px] leading-[22px]',
  detail: 'font-regular text-[14px] leading-[20px]',
  label: 'font-semibold text-[14px] leading-[20px]',
  caption: 'font-regular text-[12px] leading-[16px]',
  captionStrong: 'font-semibold text-[12px] leading-[16px]',
};

const TONES = {
  default: {className: 'text-text', colorName: 'text'},
  muted: {className: 'text-text-muted', colorName: 'textMuted'},
  inverse: {className: 'text-surface', colorName: 'surface'},
  brand: {className: 'text-brand', colorName: 'brand'},
  onBrand: {className: 'text-on-brand', colorName: 'onBrand'},
  ping: {className: 'text-ping', colorName: 'ping'},
  onPing: {className: 'text-on-ping', colorName: 'onPing'},
  danger: {className: 'text-danger', colorName: 'danger'},
  success: {className: 'text-success', colorName: 'success'},
} as const;

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type Tone = keyof typeof TONES;

export function getToneColorName(tone: Tone): ColorName {
  return TONES[tone].colorName;
}

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'default',
  className,
  ...props
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(
        VARIANT_CLASSES[variant],
        TONES[tone].className,
        className,
      )}
      {...props}
    />
  );
}
