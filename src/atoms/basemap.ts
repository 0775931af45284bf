import type {Basemap} from '@/api/types';

import {createStoredAtom, deviceStorageAtom} from './storage';

/** The last response of GET /basemap, so that the map opens offline. */
export const basemapAtom = createStoredAtom<Basemap | null>(
  deviceStorageAtom,
  'basemap',
  null,
);
