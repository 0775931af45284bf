import Config from 'react-native-config';

import type {Services} from '@/types/services';

import {clipboard} from './clipboard';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {createIncomingLinks} from './incomingLinks';
import {createLocationService} from './location';
import {NativeMapView} from './NativeMapView';
import {createNetworkStatus} from './network';
import {createPushService} from './push';
import {secureStorage} from './secureStorage';
import {share} from './share';
import {socialSignIn} from './socialSignIn';
import {createStorage} from './storage';

export function createNativeServices(): Services {
  if (!Config.SERVER_URL) {
    throw new Error("SERVER_URL is missing from this build's .env file");
  }
  const storage = createStorage();
  return {
    serverUrl: new URL(Config.SERVER_URL).origin,
    MapView: NativeMapView,
    storage,
    secureStorage,
    fileSystem,
    network: createNetworkStatus(),
    location: createLocationService(),
    share,
    clipboard,
    documentPicker,
    socialSignIn,
    incomingLinks: createIncomingLinks(),
    push: createPushService(storage),
  };
}
