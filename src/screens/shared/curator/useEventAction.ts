import {useQueryClient} from '@tanstack/react-query';

import type {ApiClient} from '@/api/client';
import {useOnlineAction} from '@/modals/useOnlineAction';

import {QUERY_KEYS} from './queries';

type QueryGroup = keyof typeof QUERY_KEYS;

/** An edit that stays pending until the queries of `changedGroups` show its result. */
export function useEventAction<Input = void>(
  changedGroups: QueryGroup[],
  action: (client: ApiClient, input: Input) => Promise<unknown>,
  onSuccess?: (input: Input) => void,
) {
  const queryClient = useQueryClient();
  const refreshGroup = (group: QueryGroup) =>
    queryClient.invalidateQueries({queryKey: [QUERY_KEYS[group]]});

  function refreshQueries() {
    if (!changedGroups.includes('summary')) {
      // Not awaited: the warnings are slow to compute.
      void refreshGroup('summary');
    }
    return Promise.all(changedGroups.map(refreshGroup));
  }

  return useOnlineAction(
    async (client, input: Input) => {
      try {
        await action(client, input);
      } catch (error) {
        // The reply may have been lost, or another curator may have made a change.
        void refreshQueries();
        throw error;
      }
      await refreshQueries();
    },
    (_result, input) => onSuccess?.(input),
  );
}
