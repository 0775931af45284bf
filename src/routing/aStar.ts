import FlatQueue from 'flatqueue';

import {getOppositeEnd} from './chains';
import {getPlaneDistanceM} from './projection';
import type {SnapPair} from './snap';
import type {Chain, GraphNode, Snap, WalkGraph} from './types';

/** The walk between a snap and one end of its chain. */
export interface ChainEnd {
  node: GraphNode;
  side: 'first' | 'last';
  lengthM: number;
}

export interface Path {
  lengthM: number;
  /** Null when the path stays between the two snaps on their shared chain. */
  via: {exit: ChainEnd; chains: Chain[]; entry: ChainEnd} | null;
}

/** The nearer end comes first, so a lookup by node takes the shorter way around a loop. */
function getChainEnds({chain, offsetM}: Snap): [ChainEnd, ChainEnd] {
  const first: ChainEnd = {node: chain.first, side: 'first', lengthM: offsetM};
  const last: ChainEnd = {
    node: chain.last,
    side: 'last',
    lengthM: chain.lengthM - offsetM,
  };
  return first.lengthM <= last.lengthM ? [first, last] : [last, first];
}

function tracePath(exits: ChainEnd[], entry: ChainEnd): Path {
  const chains: Chain[] = [];
  let node = entry.node;
  while (node.previousChain) {
    chains.push(node.previousChain);
    node = getOppositeEnd(node.previousChain, node);
  }
  const exit = exits.find(candidate => candidate.node === node)!;
  return {
    lengthM: entry.node.costM + entry.lengthM,
    via: {exit, chains: chains.reverse(), entry},
  };
}

/** The shortest path between two snaps, which must be connected. */
export function findShortestPath(
  graph: WalkGraph,
  {startSnap, endSnap}: SnapPair,
): Path {
  const {heuristicScale} = graph;
  const searchId = ++graph.searchCount;
  const queue = new FlatQueue<GraphNode>();
  const enqueueNode = (node: GraphNode, costM: number, chain: Chain | null) => {
    node.searchId = searchId;
    node.costM = costM;
    node.previousChain = chain;
    node.isSettled = false;
    queue.push(node, costM + heuristicScale * getPlaneDistanceM(node, endSnap));
  };

  const exits = getChainEnds(startSnap);
  const [nearEntry, farEntry] = getChainEnds(endSnap);
  for (const {node, lengthM} of exits) {
    if (node.searchId !== searchId) {
      enqueueNode(node, lengthM, null);
    }
  }
  // heuristicScale bounds whole chains, so it can overestimate the part of one up to the snap.
  const getOverestimateM = ({node, lengthM}: ChainEnd) =>
    heuristicScale * getPlaneDistanceM(node, endSnap) - lengthM;
  const marginM = Math.max(
    getOverestimateM(nearEntry),
    getOverestimateM(farEntry),
  );

  const isSameChain = startSnap.chain === endSnap.chain;
  let best: Path = {
    lengthM: isSameChain
      ? Math.abs(endSnap.offsetM - startSnap.offsetM)
      : Infinity,
    via: null,
  };
  while (queue.length > 0 && queue.peekValue()! < best.lengthM + marginM) {
    const node = queue.pop()!;
    if (node.isSettled) {
      continue;
    }
    node.isSettled = true;
    if (node === nearEntry.node || node === farEntry.node) {
      const entry = node === nearEntry.node ? nearEntry : farEntry;
      if (node.costM + entry.lengthM < best.lengthM) {
        best = tracePath(exits, entry);
      }
    }
    const {chains} = node;
    for (
      let index = 0, chainCount = chains.length;
      index < chainCount;
      index++
    ) {
      const chain = chains[index]!;
      const target = getOppositeEnd(chain, node);
      const costM = node.costM + chain.lengthM;
      if (target.searchId !== searchId || costM < target.costM) {
        enqueueNode(target, costM, chain);
      }
    }
  }
  return best;
}
