import type {ApiClient} from './client';
import type {Account, Credentials, Schemas, SocialProvider} from './types';

export type MapTransfer = Schemas['MapTransferRequest'];

export async function requestSignInCode(
  client: ApiClient,
  body: Schemas['SignInCodeRequest'],
): Promise<Schemas['SignInCodeSent']> {
  return (await client.post('/auth/code', body)).data;
}

export async function verifySignInCode(
  client: ApiClient,
  body: Schemas['CodeVerificationRequest'],
): Promise<Credentials> {
  return (await client.post('/auth/verify', body)).data;
}

export async function fetchSocialProviders(
  client: ApiClient,
): Promise<SocialProvider[]> {
  return (await client.get('/auth/providers')).data.providers;
}

export async function verifySocialToken(
  client: ApiClient,
  body: Schemas['SocialSignInRequest'],
): Promise<Credentials> {
  return (await client.post('/auth/social', body)).data;
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out');
}

export async function fetchAccount(client: ApiClient): Promise<Account> {
  return (await client.get('/account')).data;
}

export async function updateAccount(
  client: ApiClient,
  body: Schemas['AccountUpdateRequest'],
): Promise<Account> {
  return (await client.patch('/account', body)).data;
}

export async function deleteAccount(
  client: ApiClient,
  body: Schemas['AccountDeleteRequest'],
): Promise<void> {
  await client.delete('/account', {data: body});
}

export async function registerDeviceToken(
  client: ApiClient,
  body: Schemas['DeviceTokenRequest'],
): Promise<void> {
  await client.put('/device-token', body);
}

export async function unregisterDeviceToken(client: ApiClient): Promise<void> {
  await client.delete('/device-token');
}
