import type {ApiUser} from '../ApiUser';
import {grantCuratorRole, publishEvent} from './publishing';
import {CONCERT, FESTIVAL, MARKET} from './samples';

export * from './publishing';
export * from './samples';

export async function seedEvents(curator: ApiUser): Promise<void> {
  await grantCuratorRole(curator.email);
  for (const seed of [FESTIVAL, CONCERT, MARKET]) {
    await publishEvent(curator, seed);
  }
}
