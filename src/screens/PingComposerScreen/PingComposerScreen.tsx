export function PingComposerScreen() {
  return null;
}
