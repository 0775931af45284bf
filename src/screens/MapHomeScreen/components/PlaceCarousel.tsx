import orderBy from 'lodash/orderBy';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FlatList,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import type {Place, PlaceMap} from '@/api/types';

import {PlaceCard} from './PlaceCard';

const SIDE_MARGIN = 16;
const CARD_GAP = 10;
const NEXT_CARD_VISIBLE_WIDTH = 28;

interface Props {
  map: PlaceMap;
  places: Place[];
  highlightedPlaceId: string | undefined;
  onHighlight: (placeId: string) => void;
  onOpen: (place: Place) => void;
}

export function PlaceCarousel({
  map,
  places,
  highlightedPlaceId,
  onHighlight,
  onOpen,
}: Props) {
  const {t} = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const newestFirst = useMemo(
    () => orderBy(places, 'createdAt', 'desc'),
    [places],
  );
  const highlightedIndex = Math.max(
    newestFirst.findIndex(place => place.id === highlightedPlaceId),
    0,
  );
  const endMargin =
    places.length > 1 ? NEXT_CARD_VISIBLE_WIDTH : SIDE_MARGIN - CARD_GAP;
  const cardPitch = windowWidth - SIDE_MARGIN - endMargin;
  const listRef = useRef<FlatList<Place>>(null);
  const visibleIndexRef = useRef(highlightedIndex);
  const [initialIndex] = useState(highlightedIndex);

  useEffect(() => {
    if (highlightedIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = highlightedIndex;
      listRef.current?.scrollToIndex({
        index: highlightedIndex,
        animated: false,
      });
    }
  }, [highlightedIndex]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(event.nativeEvent.contentOffset.x / cardPitch);
    const place = newestFirst[index];
    if (place && index !== visibleIndexRef.current) {
      visibleIndexRef.current = index;
      onHighlight(place.id);
    }
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="group"
      aria-label={t('home.placesOfMap', {title: map.title})}
      data={newestFirst}
      keyExtractor={place => place.id}
      getItemLayout={(_, index) => ({
        index,
        length: cardPitch,
        offset: cardPitch * index,
      })}
      initialScrollIndex={Math.min(initialIndex, places.length - 1)}
      initialNumToRender={3}
      windowSize={5}
      snapToInterval={cardPitch}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
      className="-mb-5 -mt-2 grow-0"
      ListHeaderComponent={<View style={{width: SIDE_MARGIN}} />}
      ListFooterComponent={<View style={{width: endMargin}} />}
      renderItem={({item}) => (
        <View
          className="grow pb-5 pt-2"
          style={{width: cardPitch, paddingRight: CARD_GAP}}>
          <PlaceCard place={item} map={map} onPress={() => onOpen(item)} />
        </View>
      )}
    />
  );
}
