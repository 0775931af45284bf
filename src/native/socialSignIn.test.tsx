import {appleAuth} from '@invertase/react-native-apple-authentication';
import {authorize} from 'react-native-app-auth';

import {socialSignIn} from './socialSignIn';

jest.mock('uuid', () => ({v4: () => 'raw-nonce'}));
jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0},
    performRequest: jest.fn(),
  },
}));

const OIDC_PROVIDER = {
  kind: 'oidc',
  issuer: 'https://id.test',
  clientId: 'app',
};
const APPLE_PROVIDER = {...OIDC_PROVIDER, kind: 'apple'};

test('returns an OIDC token with the nonce that was sent', async () => {
  authorize.mockImplementation(async ({additionalParameters}) => ({
    idToken: `token-for-${additionalParameters.nonce}`,
  }));

  expect(await socialSignIn.authorize(OIDC_PROVIDER)).toEqual({
    idToken: 'token-for-raw-nonce',
    nonce: 'raw-nonce',
  });
});

test('returns an Apple token with the unhashed nonce', async () => {
  appleAuth.performRequest.mockImplementation(async ({nonce}) => ({
    identityToken: `token-for-${nonce}`,
  }));

  expect(await socialSignIn.authorize(APPLE_PROVIDER)).toEqual({
    idToken: 'token-for-raw-nonce',
    nonce: 'raw-nonce',
  });
});

test.each([
  {code: 'access_denied', message: 'The user declined'},
  {code: 'authentication_error', message: 'User cancelled flow'},
  {
    code: 'authentication_failed',
    message:
      'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  },
])('treats "$message" as a cancellation', async ({code, message}) => {
  authorize.mockRejectedValue(Object.assign(new Error(message), {code}));

  expect(await socialSignIn.authorize(OIDC_PROVIDER)).toBeNull();
});

test("treats closing Apple's sheet as a cancellation", async () => {
  appleAuth.performRequest.mockRejectedValue({code: '1001'});

  expect(await socialSignIn.authorize(APPLE_PROVIDER)).toBeNull();
});

test("rethrows AppAuth's network error", async () => {
  authorize.mockRejectedValue(
    new Error('(org.openid.appauth.general error -5.)'),
  );

  await expect(socialSignIn.authorize(OIDC_PROVIDER)).rejects.toThrow(
    'error -5',
  );
});

test('rejects a response without an ID token', async () => {
  authorize.mockResolvedValue({idToken: ''});

  await expect(socialSignIn.authorize(OIDC_PROVIDER)).rejects.toThrow(
    'Issuer https://id.test returned no ID token',
  );
});
