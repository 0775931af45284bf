import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {mergeClassNames} from '@/theme/mergeClassNames';

import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  neutral: {className: 'bg-fill', tone: 'muted'},
  info: {className: 'bg-brand-tint', tone: 'brand'},
  warning: {className: 'bg-selection-tint', tone: 'default'},
  danger: {className: 'bg-danger-tint', tone: 'danger'},
  success: {className: 'bg-success-tint', tone: 'success'},
} as const;

interface Props {
  message: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  action?: {label: string; onPress: () => void};
  className?: string;
}

/** An inline message that stays on screen while its condition holds. */
export function Notice({
  message,
  icon = Info,
  variant = 'neutral',
  action,
  className,
}: Props) {
  useAnnouncement(variant === 'danger' ? message : undefined);
  return (
    <View
      role={variant === 'danger' ? 'alert' : 'status'}
      className={mergeClassNames(
        'flex-row items-center gap-3 rounded-control px-4',
        VARIANTS[variant].className,
        className,
      )}>
      <Icon icon={icon} tone={VARIANTS[variant].tone} />
      <Text variant="detail" className="flex-1 py-3">
        {message}
      </Text>
      {action && <Button variant="plain" size="inline" {...action} />}
    </View>
  );
}
