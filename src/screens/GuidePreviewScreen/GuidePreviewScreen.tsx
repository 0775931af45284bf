export function GuidePreviewScreen() {
  return null;
}
