import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';

import {SortChip} from './SortChip';

interface Props {
  /** Each chip is left out when its callback is undefined. */
  onSearch: (() => void) | undefined;
  onSelect: (() => void) | undefined;
}

export function ListTools({onSearch, onSelect}: Props) {
  const {t} = useTranslation();
  return (
    <View className="py-1">
      <ChipRow isInForm>
        {onSearch && (
          <Chip
            icon={Search}
            label={t('maps.detail.search')}
            accessibilityLabel={t('maps.detail.searchLabel')}
            onPress={onSearch}
          />
        )}
        <SortChip />
        {onSelect && (
          <Chip
            icon={ListChecks}
            label={t('maps.selection.start')}
            onPress={onSelect}
          />
        )}
      </ChipRow>
    </View>
  );
}
