import {addSegment} from './segmentIndex';
import type {Chain, Edge, GraphNode, SegmentIndex} from './types';

/** Follows `firstEdge` from `first` to the next junction or dead end, indexing each segment. */
function traceChain(
  first: GraphNode,
  firstEdge: Edge,
  segmentIndex: SegmentIndex,
): Chain {
  const chain: Chain = {
    first,
    last: first,
    positions: [first.position],
    lengthM: 0,
  };
  let edge = firstEdge;
  while (!edge.isMerged) {
    const from = chain.last;
    const to = edge.from === from ? edge.to : edge.from;
    addSegment(segmentIndex, {
      from,
      to,
      lengthM: edge.lengthM,
      chain,
      positionIndex: chain.positions.length - 1,
      offsetM: chain.lengthM,
    });
    edge.isMerged = true;
    chain.last = to;
    chain.positions.push(to.position);
    chain.lengthM += edge.lengthM;
    if (to.edges.length !== 2) {
      break;
    }
    edge = to.edges[0] === edge ? to.edges[1]! : to.edges[0]!;
  }
  return chain;
}

/** Merges the edges of `nodes` into chains, and adds every segment to `segmentIndex`. */
export function buildChains(
  nodes: GraphNode[],
  segmentIndex: SegmentIndex,
): Chain[] {
  const chains: Chain[] = [];
  const traceChainsFrom = (node: GraphNode) => {
    for (let index = 0; index < node.edges.length; index++) {
      const edge = node.edges[index]!;
      if (!edge.isMerged) {
        chains.push(traceChain(node, edge, segmentIndex));
      }
    }
  };
  nodes.filter(node => node.edges.length !== 2).forEach(traceChainsFrom);
  // The edges that remain form rings with no junction.
  nodes.filter(node => node.edges.length === 2).forEach(traceChainsFrom);
  return chains;
}
