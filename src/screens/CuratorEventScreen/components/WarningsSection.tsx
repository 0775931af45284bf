import {useTranslation} from 'react-i18next';

import type {FacilityWarning} from '@/api/curator';
import {Button} from '@/components/Button';
import {SectionHeading} from '@/components/SectionHeading';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {FacilityRow} from '@/screens/shared/curator/components/FacilityRow';

const MAX_ROW_COUNT = 5;

interface Props {
  eventId: string;
  warnings: FacilityWarning[];
}

export function WarningsSection({eventId, warnings}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  if (warnings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('curator.overview.warnings', {count: warnings.length})}
        action={
          warnings.length > MAX_ROW_COUNT && (
            <Button
              variant="plain"
              size="inline"
              label={t('curator.overview.showAll')}
              onPress={() =>
                navigation.navigate('CuratorFacilityList', {eventId})
              }
            />
          )
        }
      />
      {warnings.slice(0, MAX_ROW_COUNT).map(({facility, reason}) => (
        <FacilityRow
          key={facility.id}
          facility={facility}
          warningReason={reason}
          onPress={() =>
            navigation.navigate('CuratorFacilities', {
              eventId,
              facilityId: facility.id,
            })
          }
        />
      ))}
    </>
  );
}
