import CircleOff from 'lucide-react-native/icons/circle-off';
import {useTranslation} from 'react-i18next';

import {FacilityTile} from '@/components/event/FacilityTile';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';

import type {ImportRow} from '../importPlan';

interface Props {
  row: ImportRow;
  isInArea: boolean;
  onPress: () => void;
}

export function ImportRowItem({
  row: {name, category},
  isInArea,
  onPress,
}: Props) {
  const {t} = useTranslation();
  const status = t(
    category ? `events.category.${category}` : 'curator.import.noCategory',
  );
  return (
    <ListRow
      leading={
        category ? (
          <FacilityTile category={category} />
        ) : (
          <IconTile icon={CircleOff} />
        )
      }
      title={name}
      subtitle={
        isInArea ? status : `${status} · ${t('curator.warning.outsideArea')}`
      }
      subtitleLineCount={2}
      trailing={
        <Text variant="label" tone="brand">
          {t(category ? 'curator.import.change' : 'curator.import.choose')}
        </Text>
      }
      onPress={onPress}
    />
  );
}
