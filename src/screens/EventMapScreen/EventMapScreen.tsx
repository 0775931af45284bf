export function EventMapScreen() {
  return null;
}
