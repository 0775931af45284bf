import User from 'lucide-react-native/icons/user';
import {View} from 'react-native';

import type {Place} from '@/api/types';
import {useOtherOwnerName} from '@/hooks/useOtherOwnerName';

import {Tag} from '../Tag';
import {VisibilityTag} from './VisibilityTag';

/** Who sees the user's own place, or who added another member's. */
export function OwnershipTag({place}: {place: Place}) {
  const ownerName = useOtherOwnerName(place);
  if (ownerName === undefined) {
    return <VisibilityTag visibility={place.visibility} />;
  }
  return (
    <View className="max-w-24">
      <Tag icon={User} label={ownerName} />
    </View>
  );
}
