import type {LatLon} from '@/types/geo';

import type {Chain, Edge, GraphNode} from './types';

export function getOppositeEnd(chain: Chain, node: GraphNode): GraphNode {
  return chain.first === node ? chain.last : chain.first;
}

/** Follows `firstEdge` from `first` to the next junction or dead end, appending to `positions`. */
function traceChain(
  first: GraphNode,
  firstEdge: Edge,
  positions: LatLon[],
): Chain {
  const firstIndex = positions.length;
  const chain = {
    first,
    last: first,
    lengthM: 0,
    firstIndex,
    lastIndex: firstIndex,
  };
  positions.push(first.position);
  let edge = firstEdge;
  while (!edge.chain) {
    const to = edge.from === chain.last ? edge.to : edge.from;
    edge.from = chain.last;
    edge.to = to;
    edge.chain = chain;
    edge.offsetM = chain.lengthM;
    edge.positionIndex = positions.length;
    positions.push(to.position);

    chain.last = to;
    chain.lastIndex = edge.positionIndex;
    chain.lengthM += edge.lengthM;
    if (to.degree !== 2) {
      break;
    }
    const edgeList = to.edgeList!;
    edge = edgeList.edge === edge ? edgeList.next!.edge : edgeList.edge;
  }
  return chain;
}

/** Assigns each of `edges` to a chain. */
export function buildChains(edges: Edge[]) {
  const chains: Chain[] = [];
  const positions: LatLon[] = [];
  edges.forEach(edge => {
    const end = edge.from.degree === 2 ? edge.to : edge.from;
    if (!edge.chain && end.degree !== 2) {
      chains.push(traceChain(end, edge, positions));
    }
  });
  // The edges that remain form rings with no junction.
  edges.forEach(edge => {
    if (!edge.chain) {
      chains.push(traceChain(edge.from, edge, positions));
    }
  });
  return {chains, positions};
}
