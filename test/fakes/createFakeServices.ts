import type {Services} from '@/types/services';

import {FakeClipboard} from './FakeClipboard';
import {FakeDocumentPicker} from './FakeDocumentPicker';
import {FakeFileSystem} from './FakeFileSystem';
import {FakeIncomingLinks} from './FakeIncomingLinks';
import {FakeLocation} from './FakeLocation';
import {FakeMapView} from './FakeMapView';
import {FakeNetwork} from './FakeNetwork';
import {FakeShare} from './FakeShare';
import {FakeSocialSignIn} from './FakeSocialSignIn';
import {createFakeSecureStorage, createFakeStorage} from './fakeStorage';
import {FakePush} from '../../dev/standIns/FakePush';

export function createFakeServices() {
  const incomingLinks = new FakeIncomingLinks();
  return {
    serverUrl: 'https://squarely.test',
    MapView: FakeMapView,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    fileSystem: new FakeFileSystem(),
    network: new FakeNetwork(),
    location: new FakeLocation(),
    share: new FakeShare(),
    clipboard: new FakeClipboard(),
    documentPicker: new FakeDocumentPicker(),
    socialSignIn: new FakeSocialSignIn(),
    incomingLinks,
    push: new FakePush('fake-device-token', incomingLinks.openUrl),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
