import {BucketQueue} from './BucketQueue';
import {getOppositeEnd} from './chains';
import {getPlaneDistanceM} from './projection';
import type {SnapPair} from './snap';
import type {Chain, GraphNode, Snap, WalkGraph} from './types';

/** Wider buckets are fewer to allocate, but more nodes are expanded twice. */
const BUCKET_WIDTH_M = 12;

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

function getPathAlongChain({startSnap, endSnap}: SnapPair): Path {
  const lengthM =
    startSnap.chain === endSnap.chain
      ? Math.abs(endSnap.offsetM - startSnap.offsetM)
      : Infinity;
  return {lengthM, via: null};
}

/**
 * The shortest path between two snaps, which must be connected. The queue's order is approximate,
 * but the result is exact: a node is reopened when its cost falls, and the search ends only when
 * no queued node can improve on the best path.
 */
export function findShortestPath(graph: WalkGraph, snaps: SnapPair): Path {
  const {startSnap, endSnap} = snaps;
  const {heuristicScale} = graph;
  const searchId = ++graph.searchCount;
  const queue = new BucketQueue<GraphNode>(BUCKET_WIDTH_M);
  const exits = getChainEnds(startSnap);
  const [nearEntry, farEntry] = getChainEnds(endSnap);
  let best = getPathAlongChain(snaps);

  function openNode(node: GraphNode, costM: number, chain: Chain | null) {
    node.searchId = searchId;
    node.costM = costM;
    node.previousChain = chain;
    node.isOpen = true;
    queue.push(node, costM + heuristicScale * getPlaneDistanceM(node, endSnap));
  }

  function expandNode(node: GraphNode) {
    if (!node.isOpen) {
      return;
    }
    node.isOpen = false;
    const entry = node === nearEntry.node ? nearEntry : farEntry;
    if (node === entry.node && node.costM + entry.lengthM < best.lengthM) {
      best = tracePath(exits, entry);
    }
    for (let item = node.edgeList; item; item = item.next) {
      const chain = item.edge.chain!;
      const target = chain.first === node ? chain.last : chain.first;
      const costM = node.costM + chain.lengthM;
      const isShorter = target.searchId !== searchId || costM < target.costM;
      // No path continues through a dead end.
      if (isShorter && target.degree > 1) {
        openNode(target, costM, chain);
      }
    }
  }

  for (const {node, lengthM} of exits) {
    if (node.searchId !== searchId) {
      openNode(node, lengthM, null);
    }
  }
  // heuristicScale bounds whole chains, so it can overestimate the part of one up to the snap.
  const marginM = Math.max(
    ...[nearEntry, farEntry].map(
      ({node, lengthM}) =>
        heuristicScale * getPlaneDistanceM(node, endSnap) - lengthM,
    ),
  );
  let bucket = queue.popBucket();
  while (bucket && bucket.minPriority < best.lengthM + marginM) {
    bucket.items.forEach(expandNode);
    bucket = queue.popBucket();
  }
  return best;
}
