import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Button} from './Button';
import {GridIllustration} from './GridIllustration';
import {Text} from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void; icon?: LucideIcon};
  children?: ReactNode;
}

export function EmptyState({icon, title, message, action, children}: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-8">
      <GridIllustration icon={icon} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {action && (
        <Button size="pill" className="mt-3 min-w-36 px-6" {...action} />
      )}
      {children}
    </View>
  );
}
