import type {LatLon} from '@/types/geo';

import {encodeLinkText} from './percentEncoding';

export type MapsPlatform = 'android' | 'ios' | 'web';

/** Six decimals resolve 11 cm, so a square's center stays inside the square. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(6);
}

/** Returns plain decimal degrees, such as `60.174957, 24.946118`. */
export function formatCoordinates({lat, lon}: LatLon): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

/** A link that opens the platform's map app with a marker at `position`. */
export function buildMapsAppLink(
  platform: MapsPlatform,
  position: LatLon,
  label: string,
): string {
  const lat = formatDegrees(position.lat);
  const lon = formatDegrees(position.lon);
  switch (platform) {
    case 'android':
      return `geo:${lat},${lon}?q=${lat},${lon}(${encodeLinkText(label)})`;
    case 'ios':
      return `https://maps.apple.com/?ll=${lat},${lon}&q=${encodeLinkText(label)}`;
    case 'web':
      return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=19/${lat}/${lon}`;
  }
}
