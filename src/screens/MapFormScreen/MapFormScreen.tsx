export function MapFormScreen() {
  return null;
}
