import type {LatLon} from '@/types/geo';

import type {ChainEnd, Path} from './aStar';
import type {SnapPair} from './snap';
import type {Arc, Snap} from './types';

/** The nodes from `snap` to one end of its chain, in that order. */
function getPositionsToEnd({segment}: Snap, {side}: ChainEnd): LatLon[] {
  const {positions} = segment.chain;
  const splitIndex = segment.positionIndex + 1;
  return side === 'first'
    ? positions.slice(0, splitIndex).reverse()
    : positions.slice(splitIndex);
}

function getPositionsBetween({startSnap, endSnap}: SnapPair): LatLon[] {
  const {positions} = startSnap.segment.chain;
  const startIndex = startSnap.segment.positionIndex + 1;
  const endIndex = endSnap.segment.positionIndex + 1;
  return startIndex <= endIndex
    ? positions.slice(startIndex, endIndex)
    : positions.slice(endIndex, startIndex).reverse();
}

/** Skips the arc's source, which already ends `line`. */
function appendArc(line: LatLon[], {source, chain}: Arc): void {
  const {positions} = chain;
  const lastIndex = positions.length - 1;
  const isForward = source === chain.first;
  for (let step = 1; step <= lastIndex; step++) {
    line.push(positions[isForward ? step : lastIndex - step]!);
  }
}

/** The positions of the nodes that `path` passes between its two snaps. */
export function getPathPositions({via}: Path, snaps: SnapPair): LatLon[] {
  if (!via) {
    return getPositionsBetween(snaps);
  }
  const line = getPositionsToEnd(snaps.startSnap, via.exit);
  via.arcs.forEach(arc => appendArc(line, arc));
  const entryPositions = getPositionsToEnd(snaps.endSnap, via.entry).reverse();
  return line.concat(entryPositions.slice(1));
}
