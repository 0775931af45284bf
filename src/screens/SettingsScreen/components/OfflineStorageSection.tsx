export function OfflineStorageSection() {
  return null;
}
