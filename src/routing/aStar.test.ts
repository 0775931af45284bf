import fc from 'fast-check';

import {getDistanceM} from '@/geo';
import {getPositionAt} from '@test/support/walkGraphs';

import {buildWalkGraph, findRoute} from '.';

const NODE_COUNT = 30;
const PROPERTY_OPTIONS = {seed: 1, numRuns: 300, unbiased: true};

const nodeIds = fc.nat(NODE_COUNT - 1);
const coordinates = fc.nat(1_000_000).map(millimeters => millimeters / 1000);
const positions = fc
  .tuple(coordinates, coordinates)
  .map(([x, y]) => getPositionAt(x, y));

/** Graphs with chains, loops, parallel edges and separate components. */
function getGraphs(lengthFactors) {
  return fc
    .tuple(
      fc.array(positions, {minLength: NODE_COUNT, maxLength: NODE_COUNT}),
      fc.array(fc.tuple(nodeIds, nodeIds, lengthFactors), {
        minLength: 25,
        maxLength: 60,
      }),
    )
    .map(([points, links]) => ({
      points,
      nodes: points.map(({lat, lon}, id) => [id, lat, lon]),
      edges: links.map(([from, to, factor]) => [
        from,
        to,
        getDistanceM(points[from], points[to]) * factor,
      ]),
    }));
}

/** The distance to each node that `sourceId` reaches, by Dijkstra's algorithm. */
function runDijkstra(edges, sourceId) {
  const settled = new Map();
  const queue = [[sourceId, 0]];
  while (queue.length > 0) {
    const [id, distanceM] = queue.sort((a, b) => b[1] - a[1]).pop();
    if (!settled.has(id)) {
      settled.set(id, distanceM);
      edges
        .filter(([from, to]) => from === id || to === id)
        .forEach(([from, to, lengthM]) =>
          queue.push([from === id ? to : from, distanceM + lengthM]),
        );
    }
  }
  return settled;
}

function getLineLengthM(line) {
  return line
    .slice(1)
    .reduce(
      (sum, position, index) => sum + getDistanceM(line[index], position),
      0,
    );
}

test.each([
  ['equal to', [1]],
  ['above', [1, 1.2, 3]],
  ['below', [0.3, 0.9, 1]],
])('equals Dijkstra with edge lengths %s the straight line', (_, factors) => {
  fc.assert(
    fc.property(getGraphs(fc.constantFrom(...factors)), data => {
      const graph = buildWalkGraph(data);
      const [sourceId] = data.edges[0];

      for (const [id, expectedM] of runDijkstra(data.edges, sourceId)) {
        const route = findRoute(graph, data.points[sourceId], data.points[id]);
        expect(route.distanceM).toBeCloseTo(expectedM, 4);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('equals Dijkstra between the midpoints of two edges', () => {
  fc.assert(
    fc.property(getGraphs(fc.constantFrom(0.5, 1, 2)), data => {
      const joinsSameNodes = (a, b) =>
        a.slice(0, 2).every(id => b.slice(0, 2).includes(id));
      const endEdges = data.edges.slice(0, 2);
      // A midpoint that lies on two edges could snap to either.
      fc.pre(
        endEdges.every(
          a => data.edges.filter(b => joinsSameNodes(a, b)).length === 1,
        ),
      );
      const halfEdges = endEdges.flatMap(([from, to, lengthM], index) => [
        [from, `midpoint${index}`, lengthM / 2],
        [to, `midpoint${index}`, lengthM / 2],
      ]);
      const expectedM = runDijkstra(
        [...data.edges, ...halfEdges],
        'midpoint0',
      ).get('midpoint1');
      fc.pre(expectedM !== undefined);
      const [start, end] = endEdges.map(([from, to]) => ({
        lat: (data.points[from].lat + data.points[to].lat) / 2,
        lon: (data.points[from].lon + data.points[to].lon) / 2,
      }));

      expect(findRoute(buildWalkGraph(data), start, end).distanceM).toBeCloseTo(
        expectedM,
        4,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('draws lines whose lengths add up to the distance', () => {
  fc.assert(
    fc.property(
      getGraphs(fc.constant(1)),
      positions,
      positions,
      (data, start, end) => {
        const route = findRoute(buildWalkGraph(data), start, end);
        fc.pre(route !== null);

        const drawnM = [route.pathLine, ...route.offPathLines].reduce(
          (sum, line) => sum + getLineLengthM(line),
          0,
        );

        expect(drawnM).toBeCloseTo(route.distanceM, 1);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
