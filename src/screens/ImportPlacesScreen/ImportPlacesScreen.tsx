export function ImportPlacesScreen() {
  return null;
}
