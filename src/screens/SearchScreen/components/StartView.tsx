import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {SectionHeading} from '@/components/SectionHeading';
import {formatShortAddress} from '@/square';
import {GUTTER} from '@/theme/tokens';
import type {LatLon} from '@/types/geo';

import type {SearchItem} from '../searchItems';
import type {DeviceItems} from '../useDeviceItems';
import {useRecentSearches} from '../useRecentSearches';
import {ResultRow} from './ResultRow';
import {SearchTips} from './SearchTips';

interface Props {
  deviceItems: DeviceItems;
  mapCenter: LatLon;
  onOpen: (item: SearchItem) => void;
  onPickSquare?: () => void;
}

/** What shows while the field is empty. */
export function StartView({
  deviceItems,
  mapCenter,
  onOpen,
  onPickSquare,
}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {items, removeItem, clearItems} = useRecentSearches(deviceItems);

  function renderRecentItem(item: SearchItem) {
    const name = item.name ?? formatShortAddress(item.square);
    return (
      <ResultRow
        key={item.id}
        item={item}
        mapCenter={mapCenter}
        onOpen={onOpen}
        actions={
          <IconButton
            icon={X}
            variant="muted"
            label={t('search.recent.remove', {name})}
            onPress={() => removeItem(item)}
          />
        }
      />
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{paddingBottom: insets.bottom + GUTTER}}>
      {onPickSquare && (
        <ListRow
          leading={<IconTile icon={Grid3x3} tone="brand" />}
          title={t('search.drill.title')}
          subtitle={t('search.drill.subtitle')}
          subtitleLineCount={2}
          trailing={<Icon icon={ChevronRight} tone="muted" />}
          onPress={onPickSquare}
        />
      )}
      {items.length > 0 && (
        <SectionHeading
          title={t('search.recent.title')}
          action={
            <Button
              variant="plain"
              size="inline"
              label={t('search.recent.clearAll')}
              accessibilityLabel={t('search.recent.clearAllLabel')}
              onPress={clearItems}
            />
          }
        />
      )}
      {items.map(renderRecentItem)}
      <SearchTips />
    </ScrollView>
  );
}
