import chunk from 'lodash/chunk';
import {randomUUID} from 'node:crypto';

import {
  requestSignInCode,
  updateAccount,
  verifySignInCode,
} from '@/api/accounts';
import {createApiClient, type ApiClient} from '@/api/client';
import {fetchReverseResult} from '@/api/geodata';
import {publishGuide} from '@/api/guides';
import {createInvite, joinMap} from '@/api/invites';
import {MAX_BATCH_OPERATION_COUNT} from '@/api/limits';
import {createMap, fetchMapContent} from '@/api/maps';
import {sendPing} from '@/api/pings';
import {sendPlaceOperations, type NewPlace} from '@/api/places';
import type {MapColour, Place, PlaceMap, Visibility} from '@/api/types';
import {encodeSquareCode, getSquareAt, getSquareCenter} from '@/square';
import type {LatLon} from '@/types/geo';

import {fetchSignInCode} from '../mail/fetchSignInCode';
import {getLocalUrl, type Ports} from '../ports';

export interface PlaceSeed extends LatLon {
  name: string;
  note?: string;
  /** Looked up when omitted. */
  street?: string;
  visibility?: Visibility;
}

export interface MapSeed {
  title: string;
  colour: MapColour;
  places?: PlaceSeed[];
}

/** An account that acts through the HTTP API, for the seed and for tests. */
export class ApiUser {
  private constructor(
    readonly email: string,
    readonly client: ApiClient,
  ) {}

  /** Signs in by email code, which creates the account if it is new. */
  static async signIn(ports: Ports, email: string, displayName: string) {
    const serverUrl = getLocalUrl(ports.server);
    const publicClient = createApiClient({serverUrl});
    await requestSignInCode(publicClient, {email});
    const code = await fetchSignInCode(getLocalUrl(ports.mail), email);
    const {token} = await verifySignInCode(publicClient, {email, code});
    const client = createApiClient({serverUrl, getToken: () => token});
    await updateAccount(client, {displayName});
    return new ApiUser(email, client);
  }

  async createMap({title, colour, places = []}: MapSeed): Promise<PlaceMap> {
    const map = await createMap(this.client, {id: randomUUID(), title, colour});
    await this.addPlaces(map, places);
    return map;
  }

  async addPlaces(map: PlaceMap, seeds: PlaceSeed[]): Promise<void> {
    for (const batch of chunk(seeds, MAX_BATCH_OPERATION_COUNT)) {
      const places = await Promise.all(
        batch.map(seed => this.buildPlace(map, seed)),
      );
      const results = await sendPlaceOperations(
        this.client,
        places.map(place => ({type: 'create', place})),
      );
      const error = results.find(result => result.error)?.error;
      if (error) {
        throw new Error(`A place was refused: ${JSON.stringify(error)}`);
      }
    }
  }

  async fetchPlaces(map: PlaceMap): Promise<Place[]> {
    return (await fetchMapContent(this.client, map.id)).places;
  }

  async addMembers(map: PlaceMap, members: ApiUser[]): Promise<void> {
    const {token} = await createInvite(this.client, map.id);
    for (const member of members) {
      await joinMap(member.client, token);
    }
  }

  /** Publishes every place of `map` as a listed guide. */
  async publishGuide(map: PlaceMap, introduction: string): Promise<PlaceMap> {
    const placeIds = (await this.fetchPlaces(map)).map(place => place.id);
    const body = {placeIds, introduction, listed: true};
    return publishGuide(this.client, map.id, body);
  }

  async sendPing(
    map: PlaceMap,
    position: LatLon,
    message: string,
  ): Promise<void> {
    await sendPing(this.client, {
      id: randomUUID(),
      mapId: map.id,
      squareCode: encodeSquareCode(getSquareAt(position)),
      message,
      durationMinutes: 15,
    });
  }

  private async buildPlace(map: PlaceMap, seed: PlaceSeed): Promise<NewPlace> {
    const square = getSquareAt(seed);
    const street =
      seed.street ?? (await fetchReverseResult(this.client, seed)).street ?? '';
    return {
      ...seed,
      ...getSquareCenter(square),
      id: randomUUID(),
      mapId: map.id,
      squareCode: encodeSquareCode(square),
      street,
    };
  }
}
