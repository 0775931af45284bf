import {appleAuth} from '@invertase/react-native-apple-authentication';
import {authorize} from 'react-native-app-auth';
import {isMatching, P} from 'ts-pattern';
import {v4 as createUuid} from 'uuid';

import type {SocialProviderConfig, SocialSignIn} from '@/types/services';

import {AppleSignInButton} from './AppleSignInButton';

// The scheme is registered in Info.plist and in android/app/build.gradle.
const REDIRECT_URL = 'app.squarely:/oauth2redirect';

const isCancellation = isMatching(
  P.union(
    {code: appleAuth.Error.CANCELED},
    {code: 'access_denied'},
    // AppAuth reports a closed browser only in its message: Android, then iOS.
    {message: 'User cancelled flow'},
    {message: P.string.regex(/org\.openid\.appauth\.general\D+-3\b/)},
  ),
);

/** The token's nonce claim is the SHA-256 hex digest of `nonce`. */
async function requestAppleToken(nonce: string) {
  const {identityToken} = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
    nonce,
  });
  return identityToken;
}

/** The token's nonce claim is `nonce` itself. */
async function requestOidcToken(provider: SocialProviderConfig, nonce: string) {
  const {idToken} = await authorize({
    issuer: provider.issuer,
    clientId: provider.clientId,
    redirectUrl: REDIRECT_URL,
    scopes: ['openid', 'email'],
    additionalParameters: {nonce},
  });
  return idToken;
}

export const socialSignIn: SocialSignIn = {
  AppleButton: AppleSignInButton,
  isSupported: kind => kind === 'oidc' || appleAuth.isSupported,

  async authorize(provider) {
    const nonce = createUuid();
    try {
      const idToken =
        provider.kind === 'apple'
          ? await requestAppleToken(nonce)
          : await requestOidcToken(provider, nonce);
      if (!idToken) {
        throw new Error(`Issuer ${provider.issuer} returned no ID token`);
      }
      return {idToken, nonce};
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
