import type {Place} from '@/api/types';
import {CheckMark} from '@/components/CheckMark';
import {PlaceText} from '@/components/guide/PlaceText';
import {VisibilityTag} from '@/components/place/VisibilityTag';
import {Touchable} from '@/components/Touchable';

interface Props {
  place: Place;
  isChecked: boolean;
  onPress: () => void;
}

export function PlaceCheckRow({place, isChecked, onPress}: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      className="mx-gutter flex-row gap-3.5 border-t border-border py-3.5">
      <CheckMark isChecked={isChecked} />
      <PlaceText
        place={place}
        tag={<VisibilityTag visibility={isChecked ? 'public' : 'private'} />}
      />
    </Touchable>
  );
}
