export function GuidesScreen() {
  return null;
}
