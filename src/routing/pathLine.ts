import type {LatLon} from '@/types/geo';

import type {ChainEnd, Path} from './aStar';
import {getOppositeEnd} from './chains';
import type {SnapPair} from './snap';
import type {Snap, WalkGraph} from './types';

/** The nodes from `snap` to one end of its chain, in that order. */
function getPositionsToEnd(
  positions: LatLon[],
  {chain, positionIndex}: Snap,
  {side}: ChainEnd,
): LatLon[] {
  return side === 'first'
    ? positions.slice(chain.firstIndex, positionIndex).reverse()
    : positions.slice(positionIndex, chain.lastIndex + 1);
}

/** The positions of the nodes that `path` passes between its two snaps. */
export function getPathPositions(
  {positions}: WalkGraph,
  {via}: Path,
  {startSnap, endSnap}: SnapPair,
): LatLon[] {
  if (!via) {
    return startSnap.positionIndex <= endSnap.positionIndex
      ? positions.slice(startSnap.positionIndex, endSnap.positionIndex)
      : positions
          .slice(endSnap.positionIndex, startSnap.positionIndex)
          .reverse();
  }

  const line = getPositionsToEnd(positions, startSnap, via.exit);
  let node = via.exit.node;
  via.chains.forEach(chain => {
    const {first, firstIndex, lastIndex} = chain;
    for (let step = 1; step <= lastIndex - firstIndex; step++) {
      line.push(
        positions[node === first ? firstIndex + step : lastIndex - step]!,
      );
    }
    node = getOppositeEnd(chain, node);
  });
  const entryLine = getPositionsToEnd(positions, endSnap, via.entry).reverse();
  return line.concat(entryLine.slice(1));
}
