import type {ApiClient} from './client';
import type {Ping} from './types';

export type PingDuration = 15 | 30 | 60;
export type NewPing = Pick<Ping, 'id' | 'mapId' | 'squareCode'> & {
  message?: string;
  durationMinutes: PingDuration;
  sentAt?: string;
};

export async function sendPing(
  client: ApiClient,
  body: NewPing,
): Promise<Ping> {
  return (await client.post('/pings', body)).data;
}

export async function fetchPings(
  client: ApiClient,
  mapId: string,
): Promise<Ping[]> {
  return (await client.get('/pings', {params: {mapId}})).data.pings;
}

export async function cancelPing(
  client: ApiClient,
  pingId: string,
): Promise<void> {
  await client.delete(`/pings/${pingId}`);
}
