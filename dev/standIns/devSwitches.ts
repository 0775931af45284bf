import type {LatLon} from '@/types/geo';
import type {Unsubscribe} from '@/types/services';

export const LOCATION_MODES = [
  'granted',
  'denied',
  'blocked',
  'noFix',
] as const;

export interface DevSwitches {
  isOffline: boolean;
  location: (typeof LOCATION_MODES)[number];
  position: LatLon;
}

const STORAGE_KEY = 'dev:switches';

const DEFAULT_SWITCHES: DevSwitches = {
  isOffline: false,
  location: 'granted',
  // Kaisaniemi park, inside the sample map.
  position: {lat: 60.174213, lon: 24.946127},
};

const listeners = new Set<() => void>();

function loadOverrides(): Partial<DevSwitches> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}

let switches: DevSwitches = {...DEFAULT_SWITCHES, ...loadOverrides()};

/** An external store for `useSyncExternalStore`. */
export const devSwitches = {
  get: () => switches,

  set(changes: Partial<DevSwitches>) {
    switches = {...switches, ...changes};
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({...loadOverrides(), ...changes}),
    );
    listeners.forEach(listener => listener());
  },

  subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
