import type {LatLon} from '@/types/geo';

/** The walk graph as a pack stores it. Edges are walkable in both directions. */
export interface WalkGraphData {
  nodes: readonly (readonly [id: number, lat: number, lon: number])[];
  edges: readonly (readonly [fromId: number, toId: number, lengthM: number])[];
}

/** Meters east and north of the graph's origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface GraphNode extends PlanePoint {
  position: LatLon;
  /** The number of edges at this node. */
  degree: number;
  edgeList: EdgeList | null;
  /** Equal for chain ends that a path connects. */
  componentId: number;

  // A* state, valid while searchId is the current search's. A lookup table would be slower.
  searchId: number;
  costM: number;
  previousChain: Chain | null;
  isOpen: boolean;
}

/** Once it is in a chain, an edge is directed from the chain's first node to its last. */
export interface Edge {
  from: GraphNode;
  to: GraphNode;
  lengthM: number;
  /** Null only while the graph is being built. */
  chain: Chain | null;
  /** The index of `to` in WalkGraph.positions. */
  positionIndex: number;
  /** The distance along the chain to `from`. */
  offsetM: number;
}

/** A linked list, which Hermes builds and iterates faster than a small array. */
export interface EdgeList {
  edge: Edge;
  next: EdgeList | null;
}

/** Consecutive edges with no junction between them. The search crosses one in a single step. */
export interface Chain {
  first: GraphNode;
  last: GraphNode;
  lengthM: number;
  /** The indexes of `first` and `last` in WalkGraph.positions. */
  firstIndex: number;
  lastIndex: number;
}

/** The point of an edge that is nearest to a route end. */
export interface Snap extends PlanePoint {
  chain: Chain;
  /** The index in WalkGraph.positions of the chain's next node after this point. */
  positionIndex: number;
  /** The distance along the chain to this point. */
  offsetM: number;
  offPathM: number;
}

/** The edges that pass through each grid cell, by cell key. */
export type EdgeIndex = Map<number, Edge[]>;

export interface Projection {
  project(position: LatLon): PlanePoint;
  unproject(point: PlanePoint): LatLon;
}

export interface WalkGraph {
  projection: Projection;
  edgeIndex: EdgeIndex;
  /** The node positions of every chain, concatenated. */
  positions: LatLon[];
  /** Scales straight-line distance so that it never exceeds a chain's stated length. */
  heuristicScale: number;
  searchCount: number;
}

export interface Route {
  /** Includes the off-path stretches. */
  distanceM: number;
  minutes: number;
  /** The part along paths, drawn solid. Empty when the route is one straight line. */
  pathLine: LatLon[];
  /** The straight stretches off the paths, drawn dashed. */
  offPathLines: [LatLon, LatLon][];
}
