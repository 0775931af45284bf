import {useTranslation} from 'react-i18next';

import type {Place, Visibility} from '@/api/types';
import {VisibilityTag} from '@/components/place/VisibilityTag';
import {Touchable} from '@/components/Touchable';

import {useChangeVisibility} from '../useChangeVisibility';

interface Props {
  place: Place;
  sharedVisibility: Exclude<Visibility, 'private'>;
}

export function VisibilityToggle({place, sharedVisibility}: Props) {
  const {t} = useTranslation();
  const changeVisibility = useChangeVisibility();
  const isShared = place.visibility !== 'private';
  return (
    <Touchable
      role="switch"
      aria-checked={isShared}
      aria-label={t(`maps.detail.sharedWith.${sharedVisibility}`, {
        name: place.name,
      })}
      onPress={() =>
        changeVisibility([place], isShared ? 'private' : sharedVisibility)
      }
      className="min-h-11 justify-center pl-1.5 pr-2.5">
      <VisibilityTag visibility={place.visibility} />
    </Touchable>
  );
}
