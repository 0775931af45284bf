import Geolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import type {LatLon} from '@/types/geo';
import type {LocationService} from '@/types/services';

import {mergePermissionResults} from './mergePermissionResults';

// Android 12 and later ignore a request for fine location without coarse.
const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

const PRECISE_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 10_000,
  maximumAge: 5_000,
};
const APPROXIMATE_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 5_000,
  maximumAge: 60_000,
};

function readPosition(options: GeolocationOptions): Promise<LatLon | null> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
      () => resolve(null),
      options,
    ),
  );
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The platform's LocationManager works without Google Play services.
    locationProvider: 'android',
  });

  return {
    checkPermission: async () =>
      mergePermissionResults(
        Object.values(await checkMultiple(LOCATION_PERMISSIONS)),
      ),

    requestPermission: async () =>
      mergePermissionResults(
        Object.values(await requestMultiple(LOCATION_PERMISSIONS)),
      ),

    openSettings: () => openSettings('application'),

    // On Android a precise read uses only GPS, so it fails indoors and when
    // the user has allowed only an approximate location.
    getPosition: async () =>
      (await readPosition(PRECISE_OPTIONS)) ??
      readPosition(APPROXIMATE_OPTIONS),
  };
}
