import {useQuery, useQueryClient} from '@tanstack/react-query';

import {createInvite, fetchInvites, revokeInvite} from '@/api/invites';
import type {Invite} from '@/api/types';
import {useSession} from '@/hooks/useSession';
import {useOnlineAction} from '@/modals/useOnlineAction';

/** The open invites of a map. The first load creates one if there is none. */
export function useOpenInvites(mapId: string) {
  const {client, engine} = useSession();
  const queryClient = useQueryClient();
  const queryKey = ['invites', mapId];

  async function fetchOrCreateInvites(): Promise<Invite[]> {
    const invites = await fetchInvites(client, mapId);
    // A refetch after a reconnection must not replace an invite that was revoked.
    const isFirstLoad = queryClient.getQueryData(queryKey) === undefined;
    return invites.length === 0 && isFirstLoad
      ? [await createInvite(client, mapId)]
      : invites;
  }

  // Fetched again, because another device may have created an invite since.
  async function revokeOpenInvites(): Promise<void> {
    const invites = await fetchInvites(client, mapId);
    await Promise.all(invites.map(({id}) => revokeInvite(client, mapId, id)));
  }

  const query = useQuery({
    queryKey,
    queryFn: () => engine.runOnline(fetchOrCreateInvites),
    // Removing a member or publishing revokes invites, so a cached one may be invalid.
    gcTime: 0,
  });
  const creation = useOnlineAction(
    () => createInvite(client, mapId),
    invite => queryClient.setQueryData(queryKey, [invite]),
  );
  const revocation = useOnlineAction(revokeOpenInvites, () =>
    queryClient.setQueryData(queryKey, []),
  );
  return {query, creation, revocation};
}
