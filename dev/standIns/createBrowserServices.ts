import type {Services} from '@/types/services';

import {getLocalUrl, PORTS} from '../ports';
import {blockServerWhileOffline} from './blockServerWhileOffline';
import {createBrowserMapView} from './BrowserMapView';
import {clipboard} from './clipboard';
import {devSwitches} from './devSwitches';
import {documentPicker} from './documentPicker';
import {FakePush} from './FakePush';
import {fileSystem} from './fileSystem';
import {incomingLinks, openLink} from './incomingLinks';
import {location} from './location';
import {network} from './network';
import {share, shareRecords, type ShareRecord} from './share';
import {socialSignIn} from './socialSignIn';
import {secureStorage, storage} from './storage';

declare global {
  interface Window {
    /** Lets Playwright and the browser console act as the device. */
    standIns: {
      devSwitches: typeof devSwitches;
      shareRecords: ShareRecord[];
      push: FakePush;
      openLink(url: string): void;
    };
  }
}

export function createBrowserServices(): Services {
  const serverUrl = getLocalUrl(PORTS.server);
  const push = new FakePush(crypto.randomUUID(), openLink);

  blockServerWhileOffline(serverUrl);
  window.standIns = {devSwitches, shareRecords, push, openLink};

  return {
    serverUrl,
    MapView: createBrowserMapView(fileSystem),
    storage,
    secureStorage,
    fileSystem,
    network,
    location,
    share,
    clipboard,
    documentPicker,
    socialSignIn,
    incomingLinks,
    push,
  };
}
