import {skipToken, useQuery} from '@tanstack/react-query';

import {
  fetchCuratorEvent,
  fetchCuratorEvents,
  fetchDrawnPaths,
  fetchExistingPaths,
  fetchFacilities,
  fetchFacilityWarnings,
  isBuildActive,
} from '@/api/curator';
import {useSession} from '@/hooks/useSession';

import {mergePaths} from './eventPaths';

const BUILD_POLL_INTERVAL_MS = 1000;

/** Query key prefixes. `summary` holds everything that any edit can change. */
export const QUERY_KEYS = {
  summary: 'curatorSummary',
  facilities: 'curatorFacilities',
  paths: 'curatorPaths',
};

export function useCuratorEvents() {
  const {client} = useSession();
  return useQuery({
    queryKey: [QUERY_KEYS.summary],
    queryFn: () => fetchCuratorEvents(client),
    refetchInterval: ({state}) =>
      state.data?.some(isBuildActive) && BUILD_POLL_INTERVAL_MS,
  });
}

export function useCuratorEvent(eventId: string) {
  const {client} = useSession();
  return useQuery({
    queryKey: [QUERY_KEYS.summary, eventId],
    queryFn: () => fetchCuratorEvent(client, eventId),
    refetchInterval: ({state}) =>
      state.data && isBuildActive(state.data) && BUILD_POLL_INTERVAL_MS,
  });
}

export function useFacilityWarnings(eventId: string) {
  const {client} = useSession();
  return useQuery({
    queryKey: [QUERY_KEYS.summary, eventId, 'warnings'],
    queryFn: () => fetchFacilityWarnings(client, eventId),
  });
}

export function useFacilities(eventId: string | undefined) {
  const {client} = useSession();
  return useQuery({
    queryKey: [QUERY_KEYS.facilities, eventId],
    queryFn: eventId ? () => fetchFacilities(client, eventId) : skipToken,
  });
}

export function usePaths(eventId: string) {
  const {client} = useSession();
  return useQuery({
    queryKey: [QUERY_KEYS.paths, eventId],
    queryFn: async () => {
      const [drawnPaths, existingPaths] = await Promise.all([
        fetchDrawnPaths(client, eventId),
        fetchExistingPaths(client, eventId),
      ]);
      return mergePaths(drawnPaths, existingPaths);
    },
  });
}
