import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

import {Icon} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  neutral: {className: 'bg-fill', tone: 'muted'},
  tinted: {className: 'bg-brand-tint', tone: 'brand'},
  primary: {className: 'bg-brand', tone: 'onBrand'},
  success: {className: 'bg-success-tint', tone: 'success'},
  danger: {className: 'bg-danger-tint', tone: 'danger'},
} as const;

interface Props {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
}

export function Tag({label, icon, variant = 'neutral'}: Props) {
  const {className, tone} = VARIANTS[variant];
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-1 rounded-md px-2 py-[3px]',
        className,
      )}>
      {icon && <Icon icon={icon} tone={tone} size={12} />}
      <Text
        variant="captionStrong"
        tone={tone}
        maxFontSizeMultiplier={1.5}
        numberOfLines={1}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}
