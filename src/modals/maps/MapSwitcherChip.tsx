export function MapSwitcherChip() {
  return null;
}
