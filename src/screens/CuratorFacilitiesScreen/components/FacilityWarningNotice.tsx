import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {CuratorEvent} from '@/api/curator';
import {Notice} from '@/components/Notice';
import {isInBbox} from '@/geo';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useFacilityWarnings} from '@/screens/shared/curator/queries';

import type {FacilityDraft} from '../useFacilityEditor';

interface Props {
  event: CuratorEvent;
  draft: FacilityDraft;
}

export function FacilityWarningNotice({event, draft: {id, position}}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  // The server's warning holds only until the draft moves.
  const warning = useFacilityWarnings(event.id).data?.find(
    ({facility}) =>
      facility.id === id &&
      facility.lat === position.lat &&
      facility.lon === position.lon,
  );
  const reason = isInBbox(position, event.bbox)
    ? warning?.reason
    : 'outsideArea';
  const drawPathAction = {
    label: t('curator.paths.title'),
    onPress: () =>
      navigation.navigate('CuratorPaths', {
        eventId: event.id,
        center: position,
      }),
  };

  if (!reason) {
    return null;
  }
  return (
    <Notice
      icon={TriangleAlert}
      variant="warning"
      message={t(`curator.warning.${reason}`)}
      action={reason === 'outsideArea' ? undefined : drawPathAction}
    />
  );
}
