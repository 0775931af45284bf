import meanBy from 'lodash/meanBy';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

import {
  getBboxCenter,
  getBboxOfPoints,
  getZoomToFitBbox,
  isInBbox,
} from '@/geo';
import type {PackManifest} from '@/packs';
import type {Camera} from '@/types/mapView';

// Fitting a site to a phone's width would crowd out the pins' labels.
const SITE_SHARE_OF_HEIGHT = 0.56;
const MAX_INITIAL_ZOOM = 17;

function getSiteCamera(
  {event, facilities}: PackManifest,
  siteSize: number,
): Camera {
  const onSite = facilities.filter(facility => isInBbox(facility, event.bbox));
  const bbox = getBboxOfPoints(onSite);
  const zoom = getZoomToFitBbox(bbox ?? event.bbox, {
    width: siteSize,
    height: siteSize,
  });
  return {
    center: bbox
      ? {lat: meanBy(onSite, 'lat'), lon: meanBy(onSite, 'lon')}
      : getBboxCenter(event.bbox),
    zoom: Math.min(zoom, MAX_INITIAL_ZOOM),
  };
}

/** Centers on the event's facilities, or on its area if it has none. */
export function useInitialCamera(manifest: PackManifest): Camera {
  const {height} = useWindowDimensions();
  const [camera] = useState(() =>
    getSiteCamera(manifest, height * SITE_SHARE_OF_HEIGHT),
  );
  return camera;
}
