import {skipToken, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {isInBbox} from '@/geo';
import {useServices} from '@/hooks/useServices';
import {loadWalkGraph, type InstalledPack} from '@/packs';
import {findRoute, type Route} from '@/routing';
import type {LatLon} from '@/types/geo';

export type WalkProblem =
  'outsidePacks' | 'startOutside' | 'noPath' | 'unreadable';

/** Has neither field until the start and the walk graph are known. */
export interface WalkPlan {
  route?: Route;
  problem?: WalkProblem;
}

export function useWalkPlan(
  pack: InstalledPack | undefined,
  start: LatLon | undefined,
  destination: LatLon,
): WalkPlan {
  const {fileSystem} = useServices();
  const {data: graph, isError} = useQuery({
    queryKey: ['walkGraph', pack?.path],
    queryFn: pack ? () => loadWalkGraph(fileSystem, pack) : skipToken,
    staleTime: 'static',
    structuralSharing: false,
  });

  return useMemo(() => {
    if (!pack) {
      return {problem: 'outsidePacks'};
    }
    if (!start) {
      return {};
    }
    if (!isInBbox(start, pack.manifest.event.bbox)) {
      return {problem: 'startOutside'};
    }
    if (!graph) {
      return isError ? {problem: 'unreadable'} : {};
    }
    const route = findRoute(graph, start, destination);
    return route ? {route} : {problem: 'noPath'};
  }, [pack, start, destination, graph, isError]);
}
