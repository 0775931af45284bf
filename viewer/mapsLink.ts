import {buildMapsAppLink, type MapsPlatform} from '@/links';
import type {LatLon} from '@/types/geo';

import {getElement} from './dom';

function getPlatform(): MapsPlatform {
  if (/Android/.test(navigator.userAgent)) {
    return 'android';
  }
  return /iPhone|iPad/.test(navigator.userAgent) ? 'ios' : 'web';
}

/** Points the "Open in maps" link inside `root` at the device's own map app. */
export function setMapsLink(
  root: HTMLElement,
  position: LatLon,
  label: string,
): void {
  getElement<HTMLAnchorElement>('[data-maps-link]', root).href =
    buildMapsAppLink(getPlatform(), position, label);
}
