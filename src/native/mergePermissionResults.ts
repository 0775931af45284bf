import type {PermissionStatus as PermissionResult} from 'react-native-permissions';

import type {PermissionStatus} from '@/types/services';

/** Returns the most permissive of `results`. */
export function mergePermissionResults(
  results: PermissionResult[],
): PermissionStatus {
  if (results.includes('granted') || results.includes('limited')) {
    return 'granted';
  }
  return results.includes('denied') ? 'denied' : 'blocked';
}
