export function PublishGuideScreen() {
  return null;
}
