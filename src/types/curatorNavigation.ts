export type CuratorRouteParams = {
  CuratorEvents: undefined;
};
