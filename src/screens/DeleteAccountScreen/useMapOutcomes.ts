import {useState} from 'react';

import type {Member, PlaceMap} from '@/api/types';
import {useMaps} from '@/hooks/useLocalStore';
import {useSession} from '@/hooks/useSession';

export type MapOutcome =
  {type: 'delete'} | {type: 'transfer'; newOwner: Member};

export interface OwnedSharedMap {
  map: PlaceMap;
  otherMembers: Member[];
  /** Undefined until the user chooses, and again if the chosen member leaves. */
  outcome: MapOutcome | undefined;
}

function resolveOutcome(
  map: PlaceMap,
  otherMembers: Member[],
  choice: MapOutcome | undefined,
): MapOutcome | undefined {
  if (map.memberCount === 1) {
    return {type: 'delete'};
  }
  const hasNewOwnerLeft =
    choice?.type === 'transfer' &&
    !otherMembers.some(({userId}) => userId === choice.newOwner.userId);
  return hasNewOwnerLeft ? undefined : choice;
}

/** What deleting the account will do to each shared map that the user owns. */
export function useMapOutcomes() {
  const {store} = useSession();
  const [choices, setChoices] = useState<Record<string, MapOutcome>>({});
  // A change of members changes the map's revision, so useMaps re-renders for it.
  const ownedMaps = useMaps()
    .filter(map => map.kind === 'shared' && map.role === 'owner')
    .map((map): OwnedSharedMap => {
      const otherMembers = store
        .getMembers(map.id)
        .filter(member => member.role === 'member');
      const outcome = resolveOutcome(map, otherMembers, choices[map.id]);
      return {map, otherMembers, outcome};
    });

  function setOutcome(mapId: string, outcome: MapOutcome) {
    setChoices(previous => ({...previous, [mapId]: outcome}));
  }

  return {ownedMaps, setOutcome};
}
