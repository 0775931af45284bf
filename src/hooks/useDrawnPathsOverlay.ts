import {useMemo} from 'react';

import {buildDrawnPathsOverlay} from '@/basemap';
import type {InstalledPack} from '@/packs';
import type {MapOverlay} from '@/types/mapView';

import {useTheme} from './useTheme';

export function useDrawnPathsOverlay(
  pack: InstalledPack | undefined,
): MapOverlay {
  const {scheme} = useTheme();
  const paths = pack?.manifest.drawnPaths;
  return useMemo(
    () => buildDrawnPathsOverlay(paths ?? [], scheme),
    [paths, scheme],
  );
}
