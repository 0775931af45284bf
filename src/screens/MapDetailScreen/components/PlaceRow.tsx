import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Place, PlaceMap} from '@/api/types';
import {CheckMark} from '@/components/CheckMark';
import {ListRow} from '@/components/ListRow';
import {PlaceTile} from '@/components/place/PlaceTile';
import {UnsyncedTag} from '@/components/place/UnsyncedTag';
import {VisibilityTag} from '@/components/place/VisibilityTag';
import {Text} from '@/components/Text';
import {getDistanceM} from '@/geo';
import {useFormatDistance} from '@/hooks/useFormatDistance';
import {useOtherOwnerName} from '@/hooks/useOtherOwnerName';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {formatShortAddress, getSquareAt} from '@/square';
import {getSharedVisibility} from '@/sync';
import type {LatLon} from '@/types/geo';

import type {PlaceSelection} from '../usePlaceSelection';
import {VisibilityToggle} from './VisibilityToggle';

interface Props {
  place: Place;
  map: PlaceMap;
  selection: PlaceSelection;
  /** Shows the distance from this position. */
  distanceOrigin: LatLon | undefined;
  /** Adds the street and the note, either of which may hold the match. */
  isSearchResult: boolean;
}

export function PlaceRow({place, map, selection, ...subtitleProps}: Props) {
  const {t} = useTranslation();
  const {showPlace} = useShowOnMap();
  const ownerName = useOtherOwnerName(place);
  const isOwn = ownerName === undefined;
  const sharedVisibility = isOwn ? getSharedVisibility(map) : undefined;
  const subtitle = <Subtitle place={place} {...subtitleProps} />;
  const ownerLabel = !isOwn && (
    <Text
      aria-label={t('maps.detail.addedBy', {name: ownerName})}
      variant="detail"
      tone="muted"
      numberOfLines={1}
      className="max-w-20">
      {ownerName}
    </Text>
  );

  if (selection.isSelecting) {
    const isSelected = selection.isSelected(place);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        className={isSelected ? 'bg-brand-tint' : 'bg-surface'}
        leading={
          <View className="h-11 w-11 items-center justify-center">
            <CheckMark isChecked={isSelected} />
          </View>
        }
        title={place.name}
        subtitle={subtitle}
        trailing={
          sharedVisibility ? (
            <VisibilityTag visibility={place.visibility} />
          ) : (
            ownerLabel
          )
        }
        onPress={() => selection.togglePlace(place)}
        // Without it, releasing the long press that began the selection counts as a press.
        onLongPress={() => selection.togglePlace(place)}
      />
    );
  }
  return (
    <ListRow
      className="bg-surface"
      leading={<PlaceTile place={place} map={map} />}
      title={place.name}
      subtitle={subtitle}
      trailing={ownerLabel}
      actions={
        sharedVisibility && (
          <VisibilityToggle place={place} sharedVisibility={sharedVisibility} />
        )
      }
      onPress={() => showPlace(place)}
      onLongPress={() => selection.togglePlace(place)}
    />
  );
}

function Subtitle({
  place,
  distanceOrigin,
  isSearchResult,
}: Omit<Props, 'map' | 'selection'>) {
  const formatDistance = useFormatDistance();
  const details = compact([place.street, place.note]).join(' · ');
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      {distanceOrigin && (
        <Text variant="label" tone="muted">
          {formatDistance(getDistanceM(distanceOrigin, place))}
        </Text>
      )}
      <Text variant="detail" tone="muted" className="shrink">
        {formatShortAddress(getSquareAt(place))}
      </Text>
      <UnsyncedTag id={place.id} />
      {isSearchResult && details !== '' && (
        <Text
          variant="detail"
          tone="muted"
          numberOfLines={2}
          className="w-full">
          {details}
        </Text>
      )}
    </View>
  );
}
