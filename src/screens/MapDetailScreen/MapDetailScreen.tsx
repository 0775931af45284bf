export function MapDetailScreen() {
  return null;
}
