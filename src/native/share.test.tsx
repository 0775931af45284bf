import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';

import {share} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));

test.each([
  ['ios', 'https://maps.apple.com/?ll=51.500000,0.000001&q=B%26Q%20%28yard%29'],
  [
    'android',
    'geo:51.500000,0.000001?q=51.500000,0.000001(B%26Q%20%28yard%29)',
  ],
])('opens the map app on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await share.openInMaps({lat: 51.5, lon: 9e-7}, 'B&Q (yard)');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('escapes the file name in the shared URL', async () => {
  await share.shareFile({
    fileName: 'Route #2.gpx',
    mimeType: 'application/gpx+xml',
    bytes: Uint8Array.of(1),
  });

  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///caches/export/Route%20%232.gpx',
  );
});
