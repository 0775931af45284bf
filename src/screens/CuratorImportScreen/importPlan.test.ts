import range from 'lodash/range';

import {batchPaths, buildImportPlan} from './importPlan';

const NO_CONTENTS = {facilities: [], paths: []};

function buildLine(pointCount: number) {
  return range(pointCount).map(index => ({lat: 60, lon: index / 1e6}));
}

test('splits a line over the point limit into paths that share a point', () => {
  const {paths} = buildImportPlan(
    {places: [], unresolved: [], lines: [buildLine(5001)]},
    NO_CONTENTS,
  );

  expect(paths.map(({points}) => [points[0].lon, points.at(-1).lon])).toEqual([
    [0, 0.004999],
    [0.004999, 0.005],
  ]);
});

test('keeps a line at the point limit whole', () => {
  const {paths} = buildImportPlan(
    {places: [], unresolved: [], lines: [buildLine(5000)]},
    NO_CONTENTS,
  );

  expect(paths).toHaveLength(1);
});

test('leaves out a line that the event already has', () => {
  const plan = buildImportPlan(
    {places: [], unresolved: [], lines: [buildLine(3)]},
    {facilities: [], paths: [{id: 'path-1', points: buildLine(3)}]},
  );

  expect(plan).toMatchObject({paths: [], duplicateCount: 1});
});

test('starts a new batch before 10,000 points are exceeded', () => {
  const paths = [5000, 5000, 2, 2].map(pointCount => ({
    id: 'path',
    points: buildLine(pointCount),
  }));

  expect(batchPaths(paths).map(batch => batch.length)).toEqual([2, 2]);
});
