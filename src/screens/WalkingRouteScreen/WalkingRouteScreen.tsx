export function WalkingRouteScreen() {
  return null;
}
