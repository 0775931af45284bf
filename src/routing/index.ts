export {buildWalkGraph} from './buildWalkGraph';
export {findRoute, getWalkingMinutes} from './findRoute';
export {chooseRouteStart} from './routeStart';
export type {Route, WalkGraph, WalkGraphData} from './types';
