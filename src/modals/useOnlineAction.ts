import {useMutation} from '@tanstack/react-query';

import type {ApiClient} from '@/api/client';
import {showToast} from '@/components/showToast';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useSession} from '@/hooks/useSession';

/**
 * A mutation for an action that needs a connection. It sends the edit queue
 * first, pulls afterwards, and shows a failure as a toast.
 */
export function useOnlineAction<Result, Input = void>(
  action: (client: ApiClient, input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
) {
  const {client, engine} = useSession();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: (input: Input) => engine.runOnline(() => action(client, input)),
    onSuccess,
    onError: error => showToast(getErrorMessage(error)),
  });
}
