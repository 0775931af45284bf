import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {fetchEvents} from '@/api/events';
import {packStoreAtom} from '@/atoms/packs';

import {useSession} from './useSession';

/** The published events. Each fetch marks the packs that it outdates as stale. */
export function useEventCatalog() {
  const {client} = useSession();
  const packStore = useAtomValue(packStoreAtom);
  return useQuery({
    queryKey: ['events'],
    queryFn: async ({signal}) => {
      const events = await fetchEvents(client, signal);
      packStore.applyCatalog(events);
      return events;
    },
  });
}
