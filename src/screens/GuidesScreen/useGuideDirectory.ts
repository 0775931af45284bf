import {useInfiniteQuery} from '@tanstack/react-query';
import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {fetchGuides, type GuidePage} from '@/api/guides';
import type {GuideSummary} from '@/api/types';
import {getDistanceM} from '@/geo';
import {useSession} from '@/hooks/useSession';
import {getRegionCenter} from '@/square';
import type {Bbox, LatLon} from '@/types/geo';

export interface DirectoryEntry extends GuideSummary {
  /** From the map center to the nearest edge of the guide's bbox; 0 inside it. */
  distanceM: number | null;
}

function getDistanceToBboxM(position: LatLon, bbox: Bbox): number {
  const [minLon, minLat, maxLon, maxLat] = bbox;
  return getDistanceM(position, {
    lat: clamp(position.lat, minLat, maxLat),
    lon: clamp(position.lon, minLon, maxLon),
  });
}

/** The server knows only the region, so each page is sorted again here. */
function buildEntries(pages: GuidePage[], mapCenter: LatLon): DirectoryEntry[] {
  const addDistance = (guide: GuideSummary) => ({
    ...guide,
    distanceM: guide.bbox && getDistanceToBboxM(mapCenter, guide.bbox as Bbox),
  });
  const entries = pages.flatMap(page =>
    sortBy(page.guides.map(addDistance), 'distanceM'),
  );
  // A guide published between two requests pushes another onto the next page too.
  return uniqBy(entries, 'slug');
}

export function useGuideDirectory(mapCenter: LatLon, searchText: string) {
  const {client} = useSession();
  const params = {...getRegionCenter(mapCenter), q: searchText || undefined};
  return useInfiniteQuery({
    queryKey: ['guides', 'directory', params],
    queryFn: ({pageParam, signal}) =>
      fetchGuides(client, {...params, page: pageParam}, signal),
    initialPageParam: 1,
    getNextPageParam: page => page.nextPage,
    select: ({pages}) => buildEntries(pages, mapCenter),
  });
}
