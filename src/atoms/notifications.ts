import {createStoredAtom, deviceStorageAtom} from './storage';

export const hasOfferedNotificationsAtom = createStoredAtom(
  deviceStorageAtom,
  'hasOfferedNotifications',
  false,
);
