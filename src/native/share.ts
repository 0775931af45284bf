import * as RNFS from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';

import type {LatLon} from '@/types/geo';
import type {ShareService} from '@/types/services';

const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/export`;

function buildMapsUrl({lat, lon}: LatLon, label: string): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // A geo: URI delimits the label with parentheses.
  const encodedLabel = encodeURIComponent(label)
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${encodedLabel}`
    : `geo:${coordinates}?q=${coordinates}(${encodedLabel})`;
}

export const share: ShareService = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },

  async shareFile({fileName, mimeType, bytes}) {
    // On Android the receiving app reads the file after `Share.open` resolves,
    // so each export is removed by the next one.
    if (await RNFS.exists(EXPORT_DIRECTORY)) {
      await RNFS.unlink(EXPORT_DIRECTORY);
    }
    await RNFS.mkdir(EXPORT_DIRECTORY);
    await RNFS.writeFile(
      `${EXPORT_DIRECTORY}/${fileName}`,
      fromByteArray(bytes),
      'base64',
    );
    await Share.open({
      url: `file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  openInMaps: (position, label) =>
    Linking.openURL(buildMapsUrl(position, label)),
};
