import {atom} from 'jotai';

import type {LatLon} from '@/types/geo';

/** Where the map last came to rest. It can equal the position, so it is never stored. */
export const mapCenterAtom = atom<LatLon | null>(null);
