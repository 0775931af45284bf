export function JoinMapScreen() {
  return null;
}
