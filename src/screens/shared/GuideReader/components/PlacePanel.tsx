import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {GuidePlace} from '@/api/types';
import {NumberTile} from '@/components/guide/NumberTile';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {AddressHeadline} from '@/modals/SquareSheet/AddressHeadline';
import {getSquareAt} from '@/square';

import type {GuideContent} from '../types';

interface Props {
  guide: GuideContent;
  place: GuidePlace;
  onSelect: (place: GuidePlace | undefined) => void;
}

export function PlacePanel({guide, place, onSelect}: Props) {
  const {t} = useTranslation();
  const index = guide.places.indexOf(place);
  const previousPlace = guide.places[index - 1];
  const nextPlace = guide.places[index + 1];

  useAnnouncement(place.name);

  return (
    <>
      <View className="flex-row items-center gap-1.5 px-gutter">
        <NumberTile position={index + 1} color={guide.colour} />
        <View className="flex-1 px-1.5">
          <Text
            role="heading"

            variant="headline"
            numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {t('guides.reader.position', {
              position: index + 1,
              total: guide.places.length,
            })}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          variant="filled"
          label={t('guides.reader.previous')}
          isDisabled={!previousPlace}
          onPress={() => onSelect(previousPlace)}
        />
        <IconButton
          icon={ChevronRight}
          variant="filled"
          label={t('guides.reader.next')}
          isDisabled={!nextPlace}
          onPress={() => onSelect(nextPlace)}
        />
      </View>
      <ScrollView
        key={place.id}
        alwaysBounceVertical={false}
        className="grow-0"
        contentContainerClassName="gap-2 px-gutter">
        <AddressHeadline
          square={getSquareAt(place)}
          name={place.name}
          knownStreet={place.street}
          maxFontSize={22}
        />
        {place.note !== '' && <Text selectable>{place.note}</Text>}
      </ScrollView>
    </>
  );
}
