import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import {EmptyState} from '@/components/EmptyState';
import {SearchField} from '@/components/SearchField';
import {useTextFilter} from '@/hooks/useTextFilter';

interface Props<Item> {
  searchLabel: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

interface SearchableItem {
  id: string;
  /** The name first. */
  searchTexts: string[];
}

function getSearchFields(item: SearchableItem): string[] {
  return item.searchTexts;
}

export function SearchableList<Item extends SearchableItem>({
  searchLabel,
  items,
  renderItem,
}: Props<Item>) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useTextFilter(items, getSearchFields, query);

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        // A new query starts at the top of its results.
        key={query}
        data={matches}
        windowSize={5}
        keyExtractor={item => item.id}
        renderItem={({item}) => renderItem(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('curator.noMatch.title')}
            message={t('curator.noMatch.message')}
          />
        }
      />
    </>
  );
}
