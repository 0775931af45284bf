import {offsetPosition} from '@/geo';
import type {WalkGraphData} from '@/routing';
import type {LatLon} from '@/types/geo';

const ORIGIN = {lat: 60.17, lon: 24.94};

/** The position `x` meters east and `y` meters north of a fixed origin. */
export function getPositionAt(x: number, y: number): LatLon {
  return offsetPosition(ORIGIN, x, y);
}

/** Builds graph data from paths in meters, such as `0,0 100,0`. Paths join at equal points. */
export function buildWalkGraphData(...paths: string[]): WalkGraphData {
  const labels = [...new Set(paths.flatMap(path => path.split(' ')))];
  const parsePoint = (label: string) => {
    const [x = 0, y = 0] = label.split(',').map(Number);
    return {id: labels.indexOf(label), x, y, ...getPositionAt(x, y)};
  };
  return {
    nodes: labels.map(parsePoint).map(({id, lat, lon}) => [id, lat, lon]),
    edges: paths.flatMap(path => {
      const points = path.split(' ').map(parsePoint);
      return points.slice(1).map((to, index) => {
        const from = points[index]!;
        return [
          from.id,
          to.id,
          Math.hypot(to.x - from.x, to.y - from.y),
        ] as const;
      });
    }),
  };
}
