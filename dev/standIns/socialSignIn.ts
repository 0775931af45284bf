import type {SocialSignIn} from '@/types/services';

import {requestIdToken} from '../issuer/requestIdToken';

export const socialSignIn: SocialSignIn = {
  isSupported: kind => kind === 'oidc',

  async authorize({issuer, clientId}) {
    // eslint-disable-next-line no-alert -- Stands in for the provider's page.
    const email = window.prompt(
      'Sign in at the local issuer as',
      'social@example.com',
    );
    if (email === null) {
      return null;
    }
    const nonce = crypto.randomUUID();
    const idToken = await requestIdToken({issuer, clientId, email, nonce});
    return {idToken, nonce};
  },
};
