import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import Radio from 'lucide-react-native/icons/radio';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {AddressText} from '@/components/AddressText';
import {FacilityTile} from '@/components/event/FacilityTile';
import {IconTile, SquareTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {PlaceTile} from '@/components/place/PlaceTile';
import {Text} from '@/components/Text';
import {getDistanceM} from '@/geo';
import {useFormatDistance} from '@/hooks/useFormatDistance';
import {useMap} from '@/hooks/useLocalStore';
import {useInstalledPacks} from '@/hooks/usePacks';
import {usePlaceAtSquare} from '@/hooks/usePlaceAtSquare';
import {findPackAt} from '@/packs';
import {
  encodeSquareCode,
  formatShortAddress,
  getSquareAddress,
  getSquareCenter,
} from '@/square';
import type {LatLon} from '@/types/geo';

import type {
  FacilityItem,
  GazetteerItem,
  PingItem,
  PlaceItem,
  SearchItem,
  SquareItem,
} from '../searchItems';
import {getResultIcon} from './resultIcons';

interface Props {
  item: SearchItem;
  mapCenter: LatLon;
  onOpen: (item: SearchItem) => void;
  actions?: ReactNode;
}

interface RowProps<Item> {
  item: Item;
  trailing: ReactNode;
  actions?: ReactNode;
  onPress: () => void;
}

function joinDetails(...details: (string | undefined)[]): string {
  return compact(details).join(' · ');
}

export function ResultRow({item, mapCenter, onOpen, actions}: Props) {
  const formatDistance = useFormatDistance();
  const props = {
    actions,
    onPress: () => onOpen(item),
    trailing: (
      <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.3}>
        {formatDistance(getDistanceM(mapCenter, getSquareCenter(item.square)))}
      </Text>
    ),
  };
  return match(item)
    .with({kind: 'square'}, square => <SquareRow item={square} {...props} />)
    .with({kind: 'place'}, place => <PlaceRow item={place} {...props} />)
    .with({kind: 'ping'}, ping => <PingRow item={ping} {...props} />)
    .with({kind: 'facility'}, facility => (
      <FacilityRow item={facility} {...props} />
    ))
    .with({kind: 'gazetteer'}, result => (
      <GazetteerRow item={result} {...props} />
    ))
    .exhaustive();
}

function SquareRow({item, ...props}: RowProps<SquareItem>) {
  const {t} = useTranslation();
  const {square, name, nearName} = item;
  const address = getSquareAddress(square);
  const place = usePlaceAtSquare(encodeSquareCode(square));
  const pack = findPackAt(useInstalledPacks(), getSquareCenter(square));
  const description = nearName
    ? t('search.near', {name: nearName})
    : (name ?? place?.name ?? pack?.manifest.event.title);
  return (
    <ListRow
      leading={<SquareTile />}
      title={<AddressText address={address} />}
      subtitle={joinDetails(
        t('search.area', {areaCode: address.areaCode}),
        description,
      )}
      subtitleLineCount={2}
      {...props}
    />
  );
}

function PlaceRow({item: {place, square}, ...props}: RowProps<PlaceItem>) {
  const map = useMap(place.mapId);
  if (!map) {
    return null;
  }
  const details = joinDetails(map.title, place.street, place.note);
  return (
    <ListRow
      leading={<PlaceTile place={place} map={map} />}
      title={place.name}
      subtitle={
        <>
          <Text variant="detail" tone="muted">
            {formatShortAddress(square)}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {details}
          </Text>
        </>
      }
      {...props}
    />
  );
}

function PingRow({item: {ping}, ...props}: RowProps<PingItem>) {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={Radio} tone="ping" />}
      title={ping.senderName}
      subtitle={joinDetails(
        t('pings.minutesLeft', {minutes: ping.minutesLeft}),
        ping.message,
      )}
      {...props}
    />
  );
}

function FacilityRow({item: {facility}, ...props}: RowProps<FacilityItem>) {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<FacilityTile category={facility.category} />}
      title={facility.name}
      subtitle={t(`events.category.${facility.category}`)}
      {...props}
    />
  );
}

function GazetteerRow({item: {result}, ...props}: RowProps<GazetteerItem>) {
  const {t} = useTranslation();
  const category = result.category
    ? t(`search.category.${result.category}`, {
        defaultValue: upperFirst(result.category.replace(/_/g, ' ')),
      })
    : t(`search.kind.${result.kind}`);
  return (
    <ListRow
      leading={<IconTile icon={getResultIcon(result)} />}
      title={result.name}
      subtitle={joinDetails(category, result.context)}
      {...props}
    />
  );
}
