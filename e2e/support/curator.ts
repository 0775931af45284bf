import {deleteEvent, withdrawEvent} from '@/api/curator';

import {createEmail} from './fixtures';
import type {Phone} from './Phone';
import {E2E_PORT_OFFSET, E2E_PORTS} from './stack';
import {ApiUser} from '../../dev/seed/ApiUser';
import {grantCuratorRole} from '../../dev/seed/events';
import {createBackendConfig} from '../../dev/start/backendConfig';

/** A new account that has the curator role. */
export async function createCurator(): Promise<ApiUser> {
  const email = createEmail('curator');
  const {environment} = createBackendConfig(
    E2E_PORT_OFFSET,
    `_test_${E2E_PORT_OFFSET}`,
  );
  await grantCuratorRole(email, environment);
  return ApiUser.signIn(E2E_PORTS, email, 'Kaisa');
}

/** Every account sees every event, so a test removes those that it created. */
export async function removeEvent(
  {client}: ApiUser,
  eventId: string,
): Promise<void> {
  await withdrawEvent(client, eventId);
  await deleteEvent(client, eventId);
}

export async function openCuratorEvents(phone: Phone): Promise<void> {
  await phone.press('Settings');
  await phone.press('Curate events');
}
