import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Place, PlaceMap} from '@/api/types';
import {FLOATING_HEADER_HEIGHT} from '@/components/FloatingHeader';
import {SearchField} from '@/components/SearchField';
import {useBackButton} from '@/hooks/useBackButton';
import {GUTTER} from '@/theme/tokens';

import {DetailHeader} from './DetailHeader';
import {ListTools} from './ListTools';
import {MapOverview} from './MapOverview';
import {NoPlacesState} from './NoPlacesState';
import {PlaceRow} from './PlaceRow';
import {SelectionActions} from './SelectionActions';
import {SelectionHeader} from './SelectionHeader';
import {useListedPlaces} from '../useListedPlaces';
import {usePlaceSelection} from '../usePlaceSelection';

const OPAQUE_HEADER_SCROLL_OFFSET = 72;

interface Props {
  map: PlaceMap;
  onMenuPress: () => void;
}

export function MapDetail({map, onMenuPress}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const listRef = useRef<FlatList<Place>>(null);
  const overviewHeightRef = useRef(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const [query, setQuery] = useState<string | null>(null);
  const {listedPlaces, distanceOrigin} = useListedPlaces(map.id, query ?? '');
  const selection = usePlaceSelection(listedPlaces);
  const {isSelecting} = selection;
  const isSearching = query !== null;
  const headerHeight = insets.top + FLOATING_HEADER_HEIGHT;

  function changeQuery(nextQuery: string | null) {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  function startSelection() {
    selection.selectPlaces([]);
    if (!isSearching) {
      listRef.current?.scrollToOffset({
        offset: overviewHeightRef.current - headerHeight,
        animated: true,
      });
    }
  }

  useBackButton(
    () => (isSelecting ? selection.endSelection() : changeQuery(null)),
    isFocused && (isSelecting || isSearching),
  );

  const listHeader = (
    <>
      {!isSearching && (
        <View
          onLayout={event => {
            overviewHeightRef.current = event.nativeEvent.layout.height;
          }}>
          <MapOverview map={map} />
        </View>
      )}
      {listedPlaces.length > 0 && (
        <ListTools
          onSearch={
            isSearching || isSelecting ? undefined : () => changeQuery('')
          }
          onSelect={isSelecting ? undefined : startSelection}
        />
      )}
    </>
  );

  return (
    <View className="flex-1 bg-surface">
      {isSearching && (
        <View
          className="justify-center px-4"
          style={{paddingTop: insets.top, minHeight: headerHeight}}>
          {!isSelecting && (
            <SearchField
              label={t('maps.detail.searchLabel')}
              value={query}
              autoFocus={query === ''}
              onChangeText={changeQuery}
              onBack={() => changeQuery(null)}
            />
          )}
        </View>
      )}
      <FlatList
        ref={listRef}
        data={listedPlaces}
        windowSize={5}
        keyExtractor={place => place.id}
        renderItem={({item}) => (
          <PlaceRow
            place={item}
            map={map}
            selection={selection}
            distanceOrigin={distanceOrigin}
            isSearchResult={isSearching}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <NoPlacesState map={map} isSearching={isSearching} />
        }
        contentContainerStyle={{paddingBottom: insets.bottom + GUTTER}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScroll={({nativeEvent}) =>
          setIsScrolled(
            nativeEvent.contentOffset.y > OPAQUE_HEADER_SCROLL_OFFSET,
          )
        }
      />
      {!isSelecting && !isSearching && (
        <DetailHeader
          title={map.title}
          isFloating={!isScrolled}
          onMenuPress={onMenuPress}
        />
      )}
      {isSelecting && (
        <>
          <SelectionHeader selection={selection} listedPlaces={listedPlaces} />
          <SelectionActions map={map} selection={selection} />
        </>
      )}
    </View>
  );
}
