import type {ApiClient} from './client';
import type {Ping, Schemas} from './types';

export type NewPing = Schemas['NewPingRequest'];
export type PingDuration = NewPing['durationMinutes'];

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
