import type {ReactNode} from 'react';
import {View, type PressableProps} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

import {Text, type Tone} from './Text';
import {Touchable} from './Touchable';

interface Props extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-label' | 'aria-checked'
> {
  title: ReactNode;
  titleTone?: Tone;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Static content at the end of the pressable area. */
  trailing?: ReactNode;
  /** Controls of their own, beside the pressable area. */
  actions?: ReactNode;
  className?: string;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleLineCount = 1,
  leading,
  trailing,
  actions,
  className,
  ...pressableProps
}: Props) {
  const contentClassName = mergeClassNames(
    'min-h-16 flex-1 flex-row items-center gap-3.5 px-gutter py-2.5',
    actions !== undefined && 'pr-1',
  );
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        {typeof title === 'string' ? (
          <Text variant="bodyStrong" tone={titleTone} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text
                variant="detail"
                tone="muted"
                numberOfLines={subtitleLineCount}>
                {subtitle}
              </Text>
            )
          : subtitle}
      </View>
      {trailing}
    </>
  );
  return (
    <View className={mergeClassNames('flex-row items-center', className)}>
      {pressableProps.onPress ? (
        <Touchable className={contentClassName} {...pressableProps}>
          {content}
        </Touchable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {actions !== undefined && (
        <View className="flex-row items-center pr-2.5">{actions}</View>
      )}
    </View>
  );
}
