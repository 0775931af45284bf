import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import type {Place} from '@/api/types';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {SearchField} from '@/components/SearchField';
import {SectionHeading} from '@/components/SectionHeading';
import {useTextFilter} from '@/hooks/useTextFilter';
import {SheetHeading} from '@/modals/SheetHeading';

import type {GuideSelection} from '../useGuideSelection';
import {PlaceCheckRow} from './PlaceCheckRow';

const MIN_SEARCHABLE_COUNT = 12;

function getSearchFields(place: Place): string[] {
  return [place.name, place.note];
}

export function PlacesStep({selection}: {selection: GuideSelection}) {
  const {places, selectedPlaces, isSelected, setSelected} = selection;
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const matches = useTextFilter(places, getSearchFields, searchText);
  const areAllSelected = matches.every(isSelected);
  const bulkAction = areAllSelected ? 'deselect' : 'select';
  const bulkScope = isSearching ? 'matches' : 'all';

  const header = (
    <>
      <SheetHeading
        title={t('guides.publish.places.title')}
        message={t('guides.publish.places.message')}
      />
      {(places.length >= MIN_SEARCHABLE_COUNT || isSearching) && (
        <View className="px-gutter">
          <SearchField
            label={t('guides.publish.places.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <SectionHeading
        title={t('guides.publish.places.selectedCount', {
          selectedCount: selectedPlaces.length,
          total: places.length,
        })}
        action={
          <Button
            variant="plain"
            size="inline"
            label={t(`guides.publish.places.${bulkAction}.${bulkScope}`)}
            isDisabled={matches.length === 0}
            onPress={() => setSelected(matches, !areAllSelected)}
          />
        }
      />
    </>
  );

  return (
    <FlatList
      data={matches}
      windowSize={5}
      keyExtractor={place => place.id}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Notice
          message={t('guides.publish.places.noMatches')}
          className="mx-gutter"
        />
      }
      renderItem={({item: place}) => (
        <PlaceCheckRow
          place={place}
          isChecked={isSelected(place)}
          onPress={() => setSelected([place], !isSelected(place))}
        />
      )}
    />
  );
}
