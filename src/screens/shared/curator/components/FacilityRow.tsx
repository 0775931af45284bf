import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {FacilityWarning} from '@/api/curator';
import type {Facility} from '@/api/events';
import {FacilityTile} from '@/components/event/FacilityTile';
import {Icon} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import {formatShortAddress, getSquareAt} from '@/square';

interface Props {
  facility: Facility;
  warningReason?: FacilityWarning['reason'];
  onPress: () => void;
}

export function FacilityRow({facility, warningReason, onPress}: Props) {
  const {t} = useTranslation();
  const address = formatShortAddress(getSquareAt(facility));
  return (
    <ListRow
      leading={<FacilityTile category={facility.category} />}
      title={facility.name}
      subtitle={
        warningReason ? (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={TriangleAlert} tone="danger" size={14} />
            <Text variant="detail" tone="danger" className="shrink">
              {t(`curator.warning.${warningReason}`)}
            </Text>
          </View>
        ) : (
          `${t(`events.category.${facility.category}`)} · ${address}`
        )
      }
      trailing={<Icon icon={ChevronRight} tone="muted" />}
      onPress={onPress}
    />
  );
}
