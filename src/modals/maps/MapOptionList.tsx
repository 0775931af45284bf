import {Fragment, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceMap} from '@/api/types';
import {Button} from '@/components/Button';
import {SearchField} from '@/components/SearchField';
import {Text} from '@/components/Text';
import {useTextFilter} from '@/hooks/useTextFilter';

// A sheet does not recycle rows, and a user can have 200 maps.
export const INITIAL_ROW_COUNT = 7;
const PAGE_SIZE = 32;

function getSearchFields(map: PlaceMap): string[] {
  return [map.title];
}

interface Props {
  maps: PlaceMap[];
  renderRow: (map: PlaceMap) => ReactNode;
}

/** The maps in a sheet. A long list gains a search field and paging. */
export function MapOptionList({maps, renderRow}: Props) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const matches = useTextFilter(maps, getSearchFields, query);
  const hasQuery = query.trim() !== '';

  return (
    <>
      {(hasQuery || maps.length > INITIAL_ROW_COUNT) && (
        <View className="px-gutter pb-2">
          <SearchField
            label={t('maps.options.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      {matches.slice(0, rowCount).map(map => (
        <Fragment key={map.id}>{renderRow(map)}</Fragment>
      ))}
      {hasQuery && matches.length === 0 && (
        <Text role="status" tone="muted" className="px-gutter py-5 text-center">
          {t('maps.options.noMatch')}
        </Text>
      )}
      {matches.length > rowCount && (
        <Button
          variant="plain"
          size="pill"
          label={t('maps.options.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
