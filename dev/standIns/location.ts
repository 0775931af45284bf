import type {LocationService, PermissionStatus} from '@/types/services';

import {devSwitches} from './devSwitches';

async function getPermission(): Promise<PermissionStatus> {
  const mode = devSwitches.get().location;
  return mode === 'noFix' ? 'granted' : mode;
}

export const location: LocationService = {
  checkPermission: getPermission,
  requestPermission: getPermission,
  // Acts as a user who allows location in the system settings.
  openSettings: async () => devSwitches.set({location: 'granted'}),

  async getPosition() {
    const switches = devSwitches.get();
    return switches.location === 'granted' ? switches.position : null;
  },
};
