import {randomUUID} from 'node:crypto';
import {WebSocket} from 'ws';

import {requestSignInCode, verifySignInCode} from '@/api/accounts';
import {type ApiClient, createApiClient} from '@/api/client';
import type {Credentials} from '@/api/types';

import {fetchSignInCode} from '../../dev/mail/fetchSignInCode';
import {InMemoryServer} from '../server/InMemoryServer';
import type {Transport} from '../server/transport';

interface Backend extends Transport {
  createSocket: NonNullable<Transport['createSocket']>;
  readSignInCode(email: string): Promise<string>;
}

/** ws throws an unhandled error event, even for a close during the handshake. */
export const createNodeSocket = (url: string) =>
  new WebSocket(url).on('error', () => {});

function createBackend(): Backend {
  const {CONTRACT_SERVER_URL, CONTRACT_MAIL_URL} = process.env;
  if (CONTRACT_SERVER_URL && CONTRACT_MAIL_URL) {
    return {
      serverUrl: CONTRACT_SERVER_URL,
      createSocket: createNodeSocket,
      readSignInCode: email => fetchSignInCode(CONTRACT_MAIL_URL, email),
    };
  }
  const {serverUrl, adapter, createSocket, database} = new InMemoryServer();
  return {
    serverUrl,
    adapter,
    createSocket,
    readSignInCode: async email => database.signInCodes.get(email) ?? '',
  };
}

/** Django under `npm run test:contract`, otherwise the in-memory server. */
export const backend = createBackend();

export function createClient(token?: string): ApiClient {
  return createApiClient({...backend, getToken: () => token});
}

export const generateEmail = () => `${randomUUID()}@example.com`;

type SignedInUser = Credentials & {client: ApiClient};

export async function signIn(email = generateEmail()): Promise<SignedInUser> {
  await requestSignInCode(createClient(), {email});
  const code = await backend.readSignInCode(email);
  const credentials = await verifySignInCode(createClient(), {email, code});
  return {...credentials, client: createClient(credentials.token)};
}
