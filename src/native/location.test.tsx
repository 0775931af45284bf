import Geolocation from '@react-native-community/geolocation';
import {requestMultiple} from 'react-native-permissions';

import {createLocationService} from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const location = createLocationService();

const reportFix = onSuccess =>
  onSuccess({coords: {latitude: 60.17, longitude: 24.94, accuracy: 5}});
const reportTimeout = (_onSuccess, onError) => onError({code: 3});

test.each([
  ['blocked', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'blocked'],
])('maps fine %s and coarse %s to %s', async (fine, coarse, expected) => {
  requestMultiple.mockResolvedValue({fine, coarse});

  expect(await location.requestPermission()).toBe(expected);
});

test('returns only the coordinates of a fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportFix);

  expect(await location.getPosition()).toEqual({lat: 60.17, lon: 24.94});
});

test('falls back to an approximate fix when GPS has none', async () => {
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, {enableHighAccuracy}) =>
      enableHighAccuracy
        ? reportTimeout(onSuccess, onError)
        : reportFix(onSuccess),
  );

  expect(await location.getPosition()).toEqual({lat: 60.17, lon: 24.94});
});

test('returns null when there is no fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportTimeout);

  expect(await location.getPosition()).toBeNull();
});
