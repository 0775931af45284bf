import {accountStorageAtom, createStoredAtom} from './storage';

export const activeMapIdAtom = createStoredAtom<string | null>(
  accountStorageAtom,
  'activeMapId',
  null,
);
