export {getStoredBytes} from './diskSpace';
export {findPackAt, findPacksAt} from './findPack';
export {FACILITY_CATEGORIES, loadWalkGraph} from './packFiles';
export {PackInstaller} from './PackInstaller';
export {PackStore} from './PackStore';
export type {
  InstalledPack,
  OfflinePack,
  PackEvent,
  PackManifest,
} from './types';
