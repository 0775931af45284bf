import minBy from 'lodash/minBy';
import Footprints from 'lucide-react-native/icons/footprints';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Facility} from '@/api/events';
import {FacilityTile} from '@/components/event/FacilityTile';
import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import {getDistanceM} from '@/geo';
import {useFormatOffset} from '@/hooks/useFormatOffset';
import {FLOATING_STYLE} from '@/theme/styles';
import type {LatLon} from '@/types/geo';

interface Props {
  facilities: Facility[];
  mapCenter: LatLon;
  onOpen: (facility: Facility) => void;
  onWalk: (facility: Facility) => void;
}

export function NearestFacilityCard({
  facilities,
  mapCenter,
  onOpen,
  onWalk,
}: Props) {
  const {t} = useTranslation();
  const formatOffset = useFormatOffset();
  const nearest = minBy(facilities, facility =>
    getDistanceM(mapCenter, facility),
  );

  if (!nearest) {
    return null;
  }
  return (
    <View className="mx-4 rounded-card bg-surface py-1" style={FLOATING_STYLE}>
      <ListRow
        leading={<FacilityTile category={nearest.category} />}
        title={nearest.name}
        subtitle={t('events.map.nearest', {
          offset: formatOffset(mapCenter, nearest),
        })}
        subtitleLineCount={2}
        onPress={() => onOpen(nearest)}
        actions={
          <IconButton
            icon={Footprints}
            variant="primary"
            label={t('events.map.walkTo', {name: nearest.name})}
            onPress={() => onWalk(nearest)}
            className="mx-1.5"
          />
        }
      />
    </View>
  );
}
