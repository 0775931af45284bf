import {buildWalkGraphData, getPositionAt} from '@test/support/walkGraphs';

import {buildWalkGraph, findRoute, getWalkingMinutes} from '.';
import {createProjection} from './projection';

const RING = '0,0 100,0 100,100 0,100 0,0';

function findRouteOn(paths, start, end) {
  const graph = buildWalkGraph(buildWalkGraphData(...paths));
  return findRoute(graph, getPositionAt(...start), getPositionAt(...end));
}

function formatLine(line) {
  return line
    .map(createProjection(getPositionAt(0, 0)).project)
    .map(({x, y}) => `${Math.round(x)},${Math.round(y)}`)
    .join(' ');
}

test('prefers a connected path over a nearer isolated stub', () => {
  const route = findRouteOn(['0,0 260,0', '0,12 10,12'], [0, 10], [260, 0]);

  expect(route).toMatchObject({distanceM: expect.closeTo(270), minutes: 4});
});

test('stays on the edge when both ends snap to it', () => {
  const route = findRouteOn(['0,0 1000,0'], [600, 5], [400, -10]);

  expect(formatLine(route.pathLine)).toBe('600,0 400,0');
});

test('counts the off-path stretches', () => {
  expect(
    findRouteOn(['0,0 1000,0'], [600, 5], [400, -10]).distanceM,
  ).toBeCloseTo(215);
});

test('draws a stretch from each end to the path', () => {
  const route = findRouteOn(['0,0 1000,0'], [600, 5], [400, -10]);

  expect(route.offPathLines.map(formatLine)).toEqual([
    '600,5 600,0',
    '400,0 400,-10',
  ]);
});

test('draws no stretch for an end on the path', () => {
  expect(findRouteOn(['0,0 100,0'], [10, 0], [90, 0]).offPathLines).toEqual([]);
});

test('is one straight line when the ends are closer than the stretches add up to', () => {
  const route = findRouteOn(['0,0 200,0'], [50, 40], [120, 40]);

  expect(route).toEqual({
    distanceM: expect.closeTo(70),
    minutes: 1,
    pathLine: [],
    offPathLines: [[getPositionAt(50, 40), getPositionAt(120, 40)]],
  });
});

test('follows each bend through junctions, whichever way the edges point', () => {
  const paths = [
    '0,0 100,0 100,-50',
    '200,100 100,100 100,0',
    '200,150 200,100 300,100',
  ];

  const route = findRouteOn(paths, [20, 0], [280, 100]);

  expect(formatLine(route.pathLine)).toBe('20,0 100,0 100,100 200,100 280,100');
});

test('takes the shorter way around a ring', () => {
  expect(formatLine(findRouteOn([RING], [20, 0], [0, 30]).pathLine)).toBe(
    '20,0 0,0 0,30',
  );
});

test('leaves a winding path for a shortcut between its ends', () => {
  const paths = ['-50,0 0,0 50,0 100,0', '0,0 0,500 50,500 50,0'];

  expect(findRouteOn(paths, [0, 20], [50, 20]).distanceM).toBeCloseTo(90);
});

test('snaps an end 99 m from a path', () => {
  expect(findRouteOn(['0,0 500,0'], [0, 0], [400, 99]).distanceM).toBeCloseTo(
    499,
  );
});

test('finds no route for an end 101 m from every path', () => {
  expect(findRouteOn(['0,0 500,0'], [0, 0], [400, 101])).toBeNull();
});

test('finds no route between unconnected paths', () => {
  expect(
    findRouteOn(['0,0 100,0', '0,300 100,300'], [0, 0], [100, 300]),
  ).toBeNull();
});

test('finds no route in an empty graph', () => {
  expect(findRouteOn([], [0, 0], [10, 0])).toBeNull();
});

test.each([
  [0, 0],
  [1, 1],
  [78, 1],
  [79, 2],
  [780, 10],
])('%i m takes %i minutes', (distanceM, expected) => {
  expect(getWalkingMinutes(distanceM)).toBe(expected);
});

test.each([
  ['Edge 1-2 refers to a missing node', [1, 60, 24], [1, 2, 5]],
  ['Edge 1-1 has lengthM=-5', [1, 60, 24], [1, 1, -5]],
  ['Node 1 is out of range: lat=95, lon=24', [1, 95, 24], [1, 1, 5]],
])('rejects invalid data: %s', (message, node, edge) => {
  expect(() => buildWalkGraph({nodes: [node], edges: [edge]})).toThrow(message);
});
