import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {SquareSelection} from '@/atoms/mapFocus';
import {useMap, usePlace} from '@/hooks/useLocalStore';

import {MapSheet, type MapSheetProps} from './MapSheet';
import {PlaceDetails} from './PlaceDetails';
import type {SquareActionHandlers} from './SquareActions';
import {SquareDetails} from './SquareDetails';

interface Props
  extends SquareActionHandlers, Omit<MapSheetProps, 'label' | 'children'> {
  selection: SquareSelection;
  heading?: ReactNode;
  onSelect: (selection: SquareSelection) => void;
}

export function SquareSheet({
  selection,
  heading,
  onSelect,
  onPing,
  onWalk,
  ...sheetProps
}: Props) {
  const {t} = useTranslation();
  const place = usePlace(selection.placeId);
  const map = useMap(place?.mapId);

  return (
    <MapSheet label={place?.name ?? t('square.sheetLabel')} {...sheetProps}>
      <View className="gap-3 px-gutter">
        {place && map ? (
          <PlaceDetails
            place={place}
            map={map}
            onPing={onPing}
            onWalk={onWalk}
            onDeleted={sheetProps.onDismiss}
          />
        ) : (
          <SquareDetails
            selection={selection}
            heading={heading}
            onSelect={onSelect}
            onPing={onPing}
            onWalk={onWalk}
          />
        )}
      </View>
    </MapSheet>
  );
}
