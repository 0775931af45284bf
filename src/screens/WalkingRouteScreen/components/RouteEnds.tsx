import type {LucideIcon} from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {FACILITY_ICONS} from '@/components/event/facilityIcons';
import {Icon} from '@/components/Icon';
import {Text, type Tone} from '@/components/Text';
import {formatShortAddress} from '@/square';

import type {Destination} from '../types';
import type {RouteStart} from '../useRouteStart';

interface Props {
  start: RouteStart | null;
  /** Shown in place of the address while there is no start. */
  startHint: string;
  destination: Destination;
  onChangeStart: () => void;
}

export function RouteEnds({
  start,
  startHint,
  destination,
  onChangeStart,
}: Props) {
  const {t} = useTranslation();
  const {category, name, square} = destination;
  return (
    <View className="rounded-control bg-fill px-4">
      <RouteEndRow
        icon={start?.isDevicePosition ? LocateFixed : CircleDot}
        iconTone="brand"
        title={t(start?.isDevicePosition ? 'route.deviceStart' : 'route.start')}
        detail={start ? formatShortAddress(start.square) : startHint}
        action={
          <Button
            variant="plain"
            size="inline"
            label={t('route.change')}
            accessibilityLabel={t('route.changeStart')}
            onPress={onChangeStart}
          />
        }
      />
      <View className="h-px bg-border" />
      <RouteEndRow
        icon={category ? FACILITY_ICONS[category] : MapPin}
        title={name ?? t('route.destination')}
        detail={formatShortAddress(square)}
      />
    </View>
  );
}

interface RowProps {
  icon: LucideIcon;
  iconTone?: Tone;
  title: string;
  detail: string;
  action?: ReactNode;
}

function RouteEndRow({icon, iconTone, title, detail, action}: RowProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <Icon icon={icon} tone={iconTone} />
      <View
        accessible
        className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1.5">
        <Text variant="bodyStrong" numberOfLines={1} className="shrink">
          {title}
        </Text>
        <Text variant="detail" tone="muted" className="shrink">
          {detail}
        </Text>
      </View>
      {action}
    </View>
  );
}
