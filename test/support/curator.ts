import cloneDeep from 'lodash/cloneDeep';

import type {Facility} from '@/api/events';

import {press, renderApp} from '../renderApp';
import {InMemoryServer} from '../server/InMemoryServer';
import {
  buildStoredEvent,
  createCuratorRoutes,
  type StoredEvent,
} from '../server/routes/curator';

export const MAIN_STAGE: Facility = {
  id: 'main-stage',
  category: 'stage',
  name: 'Main stage',
  lat: 60.1756,
  lon: 24.943,
};

/** Opens the curator's event list on 1 June 2027. */
export async function renderCuratorEvents(events: StoredEvent[] = []) {
  jest.setSystemTime(Date.parse('2027-06-01T12:00:00Z'));
  const server = new InMemoryServer();
  server.addRoutes(createCuratorRoutes(events));
  const account = server.addUser({isCurator: true});
  const services = await renderApp({server, account});
  await press('Settings');
  await press('Curate events');
  return {server, services, events};
}

/** Opens an event's overview. The returned `event` is the server's live record. */
export async function renderCuratorEvent(fields: Partial<StoredEvent> = {}) {
  const event = buildStoredEvent(cloneDeep(fields));
  const context = await renderCuratorEvents([event]);
  await press(/^Midnight Garden/);
  return {...context, event};
}
