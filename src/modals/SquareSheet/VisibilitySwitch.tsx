import {useTranslation} from 'react-i18next';

import type {Place, Visibility} from '@/api/types';
import {SegmentedControl} from '@/components/SegmentedControl';
import {useSession} from '@/hooks/useSession';

import {useRunEdit} from '../useRunEdit';

interface Props {
  place: Place;
  sharedVisibility: Visibility;
}

export function VisibilitySwitch({place, sharedVisibility}: Props) {
  const {t} = useTranslation();
  const {places} = useSession();
  const runEdit = useRunEdit();
  const values: Visibility[] = ['private', sharedVisibility];
  return (
    <SegmentedControl
      label={t('places.form.whoSeesIt')}
      options={values.map(value => ({
        value,
        label: t(`places.visibility.${value}`),
      }))}
      value={place.visibility}
      onChange={value => runEdit(() => places.setVisibility([place.id], value))}
    />
  );
}
