import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {mergeClassNames} from '@/theme/mergeClassNames';
import {FLOATING_STYLE} from '@/theme/styles';

import type {FrameRect} from '../areaFrame';

const MASK_CLASSES = 'bg-scrim opacity-50';

interface Props {
  rect: FrameRect;
  label: string;
  isInvalid: boolean;
}

/** Outlines `rect` and dims the map around it. */
export function AreaFrame({
  rect: {top, width, height},
  label,
  isInvalid,
}: Props) {
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <View className={MASK_CLASSES} style={{height: top}} />
      <View className="flex-row" style={{height}}>
        <View className={`flex-1 ${MASK_CLASSES}`} />
        <View
          className={mergeClassNames(
            'border-[3px]',
            isInvalid ? 'border-danger' : 'border-brand',
          )}
          style={{width}}
        />
        <View className={`flex-1 ${MASK_CLASSES}`} />
        <View className="absolute inset-x-4 top-3 items-center">
          <View
            style={FLOATING_STYLE}
            className={mergeClassNames(
              'max-w-full flex-row items-center gap-1.5 rounded-control px-3.5 py-1.5',
              isInvalid ? 'bg-danger' : 'bg-brand',
            )}>
            {isInvalid && (
              <Icon icon={TriangleAlert} tone="inverse" size={16} />
            )}
            <Text
              variant="label"
              tone={isInvalid ? 'inverse' : 'onBrand'}
              className="shrink">
              {label}
            </Text>
          </View>
        </View>
      </View>
      <View className={`flex-1 ${MASK_CLASSES}`} />
    </View>
  );
}
