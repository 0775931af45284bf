import type {CuratorEvent} from '@/api/curator';

import {createCurator, removeEvent} from './curator';
import {test as baseTest, expect} from './fixtures';
import type {Phone} from './Phone';
import type {ApiUser} from '../../dev/seed/ApiUser';
import {FESTIVAL, publishEvent, type EventSeed} from '../../dev/seed/events';

export const PACK_URL_PATTERN = '**/*.zip';

interface Fixtures {
  curator: ApiUser;
  /** Every account sees the same catalogue, so the event is deleted after the test. */
  addEvent: (seed: EventSeed) => Promise<CuratorEvent>;
}

export const test = baseTest.extend<Fixtures>({
  curator: async ({}, provide) => provide(await createCurator()),

  addEvent: async ({curator}, provide) => {
    const eventIds: string[] = [];
    await provide(async seed => {
      const event = await publishEvent(curator, seed);
      eventIds.push(event.id);
      return event;
    });
    for (const eventId of eventIds) {
      await removeEvent(curator, eventId);
    }
  },
});

export function getFestivalFacility(name: string) {
  return FESTIVAL.facilities.find(facility => facility.name === name)!;
}

export async function downloadEvent(
  phone: Phone,
  title: string,
): Promise<void> {
  await phone.press('Events');
  await phone.press(`Download ${title}`);
  await expect(phone.getButton(`Open ${title}`)).toBeVisible();
}
