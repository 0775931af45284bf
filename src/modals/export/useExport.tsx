import type {PlaceMap} from '@/api/types';

export function useExport() {
  return {exportMap(_map: PlaceMap): void {}, exportAccountData(): void {}};
}
