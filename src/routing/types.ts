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
  edges: Edge[];
  /** The chains that leave this node. Empty unless it ends a chain. */
  arcs: Arc[];
  /** Equal for chain ends that a path connects. */
  componentId: number;

  // A* state, valid while searchId is the current search's. A lookup table would be slower.
  searchId: number;
  costM: number;
  previousArc: Arc | null;
  isSettled: boolean;
}

export interface Edge {
  from: GraphNode;
  to: GraphNode;
  lengthM: number;
  isMerged: boolean;
}

/** Consecutive edges with no junction between them. The search crosses one in a single step. */
export interface Chain {
  first: GraphNode;
  last: GraphNode;
  positions: LatLon[];
  lengthM: number;
}

/** A chain in one direction of travel. */
export interface Arc {
  source: GraphNode;
  target: GraphNode;
  chain: Chain;
}

/** An edge, directed along its chain. */
export interface Segment {
  from: GraphNode;
  to: GraphNode;
  lengthM: number;
  chain: Chain;
  /** The index of `from` in the chain's positions. */
  positionIndex: number;
  /** The distance along the chain to `from`. */
  offsetM: number;
}

/** The point of a segment that is nearest to a route end. */
export interface Snap extends PlanePoint {
  segment: Segment;
  /** The distance along the chain to this point. */
  offsetM: number;
  offPathM: number;
}

/** The segments that cross each grid cell, by cell key. */
export type SegmentIndex = Map<number, Segment[]>;

export interface Projection {
  project(position: LatLon): PlanePoint;
  unproject(point: PlanePoint): LatLon;
}

export interface WalkGraph {
  projection: Projection;
  segmentIndex: SegmentIndex;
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
