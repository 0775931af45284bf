import {FlashList} from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import type {GuidePlace} from '@/api/types';
import {NumberTile} from '@/components/guide/NumberTile';
import {PlaceText} from '@/components/guide/PlaceText';
import {Icon} from '@/components/Icon';
import {Touchable} from '@/components/Touchable';
import {mergeClassNames} from '@/theme/mergeClassNames';

import type {GuideContent} from '../types';
import {GuideHeader} from './GuideHeader';

interface Props {
  guide: GuideContent;
  /** Highlighted, and scrolled into view when the list mounts. */
  selectedPlace: GuidePlace | undefined;
  onOpenMap: (place?: GuidePlace) => void;
}

export function GuideList({guide, selectedPlace, onOpenMap}: Props) {
  return (
    <FlashList
      // Unlike FlatList, it can start at a row of unknown height. It throws when
      // its data shrinks (Shopify/flash-list#2291), so a new count remounts it.
      key={guide.places.length}
      data={guide.places}
      keyExtractor={place => place.id}
      initialScrollIndex={selectedPlace && guide.places.indexOf(selectedPlace)}
      ListHeaderComponent={<GuideHeader guide={guide} onOpenMap={onOpenMap} />}
      renderItem={({item: place, index}) => (
        <Touchable
          onPress={() => onOpenMap(place)}
          className={mergeClassNames(
            'mx-2 flex-row gap-3.5 rounded-control p-3',
            place === selectedPlace ? 'bg-brand-tint' : 'bg-surface',
          )}>
          <NumberTile position={index + 1} color={guide.colour} />
          <PlaceText place={place} />
          <View className="pt-3">
            <Icon icon={ChevronRight} tone="muted" />
          </View>
        </Touchable>
      )}
    />
  );
}
