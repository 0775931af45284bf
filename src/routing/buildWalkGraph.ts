import {isValidPosition} from '@/geo';
import type {LatLon} from '@/types/geo';

import {buildChains, getOppositeEnd} from './chains';
import {buildEdgeIndex} from './edgeIndex';
import {createProjection, getPlaneDistanceM} from './projection';
import type {
  Chain,
  Edge,
  GraphNode,
  Projection,
  WalkGraph,
  WalkGraphData,
} from './types';

const NO_COMPONENT = -1;

function createNode(position: LatLon, projection: Projection): GraphNode {
  const {x, y} = projection.project(position);
  return {
    x,
    y,
    degree: 0,
    edgeList: null,
    searchId: 0,
    costM: 0,
    isOpen: false,
    previousChain: null,
    position,
    componentId: NO_COMPONENT,
  };
}

function createNodesById(
  data: WalkGraphData,
  projection: Projection,
): Map<number, GraphNode> {
  const nodesById = new Map<number, GraphNode>();
  data.nodes.forEach(([id, lat, lon]) => {
    const position = {lat, lon};
    if (!isValidPosition(position)) {
      throw new RangeError(
        `Node ${id} is out of range: lat=${lat}, lon=${lon}`,
      );
    }
    nodesById.set(id, createNode(position, projection));
  });
  return nodesById;
}

function attachEdge(node: GraphNode, edge: Edge): void {
  node.edgeList = {edge, next: node.edgeList};
  node.degree++;
}

function createEdges(
  data: WalkGraphData,
  nodesById: Map<number, GraphNode>,
): Edge[] {
  return data.edges.map(([fromId, toId, lengthM]) => {
    const from = nodesById.get(fromId);
    const to = nodesById.get(toId);
    if (!from || !to) {
      throw new RangeError(`Edge ${fromId}-${toId} refers to a missing node`);
    }
    if (!(lengthM >= 0)) {
      throw new RangeError(`Edge ${fromId}-${toId} has lengthM=${lengthM}`);
    }
    const edge = {from, to, lengthM, chain: null, positionIndex: 0, offsetM: 0};
    attachEdge(from, edge);
    attachEdge(to, edge);
    return edge;
  });
}

function labelComponent(root: GraphNode, componentId: number): void {
  root.componentId = componentId;
  const stack = [root];
  for (let node = stack.pop(); node; node = stack.pop()) {
    for (let item = node.edgeList; item; item = item.next) {
      const target = getOppositeEnd(item.edge.chain!, node);
      if (target.componentId === NO_COMPONENT) {
        target.componentId = componentId;
        stack.push(target);
      }
    }
  }
}

function labelComponents(chains: Chain[]): void {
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
  const nodesById = createNodesById(data, projection);
  const edges = createEdges(data, nodesById);
  const {chains, positions} = buildChains(edges);
  labelComponents(chains);
  return {
    projection,
    edgeIndex: buildEdgeIndex(edges),
    positions,
    heuristicScale: getHeuristicScale(chains),
    searchCount: 0,
  };
}
