import {useMutation} from '@tanstack/react-query';

import {requestSignInCode} from '@/api/accounts';

import {useSessionManager} from './useSession';

/** Emails a sign-in code. The result is the time from which it can be resent. */
export function useRequestCode() {
  const {publicClient} = useSessionManager();
  return useMutation({
    mutationFn: async (email: string) => {
      const reply = await requestSignInCode(publicClient, {email});
      return {resendAtMs: Date.now() + reply.resendAfterSeconds * 1000};
    },
  });
}
