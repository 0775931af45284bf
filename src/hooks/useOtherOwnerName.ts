import type {Place} from '@/api/types';

import {useMembers} from './useLocalStore';
import {useAccount} from './useSession';

/** The display name of the place's owner, or undefined for the user's own place. */
export function useOtherOwnerName(place: Place): string | undefined {
  const account = useAccount();
  const members = useMembers(place.mapId);
  if (place.ownerId === account.id) {
    return undefined;
  }
  const owner = members.find(member => member.userId === place.ownerId);
  return owner?.displayName ?? '';
}
