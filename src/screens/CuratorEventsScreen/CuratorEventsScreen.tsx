export function CuratorEventsScreen() {
  return null;
}
