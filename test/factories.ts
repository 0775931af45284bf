import {randomUUID} from 'node:crypto';

import type {Account, Ping, Place, PlaceMap} from '@/api/types';
import {encodeSquareCode, getSquareAt, getSquareCenter} from '@/square';
import type {PlaceDraft} from '@/sync';
import type {Square} from '@/types/geo';

const CREATED_AT = '2026-06-01T12:00:00.000Z';

/** Squares in a line running north from central Helsinki, about 30 m apart. */
export function buildSquare(index = 0): Square {
  const {row, column} = getSquareAt({lat: 60.1738, lon: 24.9455});
  return {row: row + index * 10, column};
}

export function buildPosition(square = buildSquare()) {
  return {squareCode: encodeSquareCode(square), ...getSquareCenter(square)};
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  const id = randomUUID();
  return {
    id,
    email: `${id}@example.com`,
    displayName: 'Aino',
    isCurator: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMap(overrides: Partial<PlaceMap> = {}): PlaceMap {
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    title: 'Deliveries',
    colour: 'blue',
    kind: 'personal',
    role: 'owner',
    sortIndex: 0,
    isDefault: false,
    shareSlug: null,
    introduction: '',
    listed: false,
    placeCount: 0,
    memberCount: 1,
    revision: '1',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: randomUUID(),
    mapId: randomUUID(),
    ownerId: randomUUID(),
    ...buildPosition(),
    name: 'Back door',
    note: '',
    street: 'Mikonkatu',
    visibility: 'private',
    guideIndex: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPlaceDraft(
  overrides: Partial<PlaceDraft> = {},
): PlaceDraft {
  return {
    square: buildSquare(),
    name: 'Back door',
    street: 'Mikonkatu',
    ...overrides,
  };
}

/** Sent now, for 15 minutes. */
export function buildPing(overrides: Partial<Ping> = {}): Ping {
  return {
    id: randomUUID(),
    mapId: randomUUID(),
    senderId: randomUUID(),
    senderName: 'Aino',
    squareCode: buildPosition().squareCode,
    message: '',
    sentAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 15 * 60_000).toISOString(),
    cancelled: false,
    ...overrides,
  };
}
