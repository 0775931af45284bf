import {isValidPosition} from '@/geo';
import type {LatLon} from '@/types/geo';

import {buildChains} from './chains';
import {createProjection, getPlaneDistanceM} from './projection';
import type {
  Chain,
  GraphNode,
  Projection,
  SegmentIndex,
  WalkGraph,
  WalkGraphData,
} from './types';

const NO_COMPONENT = -1;

function createNode(position: LatLon, projection: Projection): GraphNode {
  const {x, y} = projection.project(position);
  return {
    x,
    y,
    searchId: 0,
    costM: 0,
    isSettled: false,
    previousArc: null,
    arcs: [],
    position,
    edges: [],
    componentId: NO_COMPONENT,
  };
}

function createNodes(data: WalkGraphData, projection: Projection): GraphNode[] {
  const nodesById = new Map<number, GraphNode>();
  const nodes = data.nodes.map(([id, lat, lon]) => {
    const position = {lat, lon};
    if (!isValidPosition(position)) {
      throw new RangeError(
        `Node ${id} is out of range: lat=${lat}, lon=${lon}`,
      );
    }
    const node = createNode(position, projection);
    nodesById.set(id, node);
    return node;
  });

  data.edges.forEach(([fromId, toId, lengthM]) => {
    const from = nodesById.get(fromId);
    const to = nodesById.get(toId);
    if (!from || !to) {
      throw new RangeError(`Edge ${fromId}-${toId} refers to a missing node`);
    }
    if (!(lengthM >= 0)) {
      throw new RangeError(`Edge ${fromId}-${toId} has lengthM=${lengthM}`);
    }
    const edge = {from, to, lengthM, isMerged: false};
    from.edges.push(edge);
    to.edges.push(edge);
  });
  return nodes;
}

function labelComponent(root: GraphNode, componentId: number): void {
  root.componentId = componentId;
  const stack = [root];
  for (let node = stack.pop(); node; node = stack.pop()) {
    for (let index = 0; index < node.arcs.length; index++) {
      const {target} = node.arcs[index]!;
      if (target.componentId === NO_COMPONENT) {
        target.componentId = componentId;
        stack.push(target);
      }
    }
  }
}

function connectChains(chains: Chain[]): void {
  chains.forEach(chain => {
    const {first, last} = chain;
    if (first !== last) {
      first.arcs.push({source: first, target: last, chain});
      last.arcs.push({source: last, target: first, chain});
    }
  });
  chains.forEach(({first}, index) => {
    if (first.componentId === NO_COMPONENT) {
      labelComponent(first, index);
    }
  });
}

/** Stated lengths are rounded, so one can be below the straight-line distance. */
function getHeuristicScale(chains: Chain[]): number {
  return chains.reduce((scale, {first, last, lengthM}) => {
    const straightM = getPlaneDistanceM(first, last);
    return lengthM < scale * straightM ? lengthM / straightM : scale;
  }, 1);
}

/** Builds the graph once for any number of findRoute calls. Throws a RangeError on invalid data. */
export function buildWalkGraph(data: WalkGraphData): WalkGraph {
  const [, lat, lon] = data.nodes[0] ?? [0, 0, 0];
  const projection = createProjection({lat, lon});
  const segmentIndex: SegmentIndex = new Map();
  const chains = buildChains(createNodes(data, projection), segmentIndex);
  connectChains(chains);
  return {
    projection,
    segmentIndex,
    heuristicScale: getHeuristicScale(chains),
    searchCount: 0,
  };
}
