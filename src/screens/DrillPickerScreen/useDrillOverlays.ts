import {useMemo} from 'react';

import {useTheme} from '@/hooks/useTheme';
import {getChildGridLines, type Cell} from '@/square';
import type {Camera, MapOverlay} from '@/types/mapView';

import {getRegionGridLines} from './camera';
import {
  buildCellGridOverlay,
  buildCursorOverlay,
  buildParentOverlay,
} from './overlays';

interface Options {
  /** Null at the region level, where the grid follows `camera`. */
  parent: Cell | null;
  cursor: Cell | null;
  camera: Camera;
}

export function useDrillOverlays({
  parent,
  cursor,
  camera,
}: Options): MapOverlay[] {
  const {scheme} = useTheme();
  const gridOverlay = useMemo(() => {
    const lines = parent
      ? getChildGridLines(parent)
      : getRegionGridLines(camera);
    return buildCellGridOverlay(lines, scheme);
  }, [parent, camera, scheme]);
  const parentOverlay = useMemo(
    () => buildParentOverlay(parent, scheme),
    [parent, scheme],
  );
  const cursorOverlay = useMemo(
    () => buildCursorOverlay(cursor, scheme),
    [cursor, scheme],
  );
  return [gridOverlay, parentOverlay, cursorOverlay];
}
