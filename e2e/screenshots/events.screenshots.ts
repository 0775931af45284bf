import type {Route} from '@playwright/test';

import type {EventMap} from '@/api/events';

import {CONCERT, FESTIVAL, MARKET, publishDraft} from '../../dev/seed/events';
import {FESTIVAL_CREW} from '../../dev/seed/maps';
import {createCrewMap} from '../support/crew';
import {
  downloadEvent,
  getFestivalFacility,
  PACK_URL_PATTERN,
  test,
} from '../support/eventFixtures';
import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {captureScreen, padMapSeed, padText} from '../support/screenshots';

/** Hides the events that other tests have published. */
async function limitCatalog(phone: Phone, shownEvents: {id: string}[]) {
  await phone.page.route('**/api/events', async route => {
    const response = await route.fetch();
    const catalog: {events: EventMap[]} = await response.json();
    const events = catalog.events.filter(({id}) =>
      shownEvents.some(event => event.id === id),
    );
    await route.fulfill({response, json: {events}});
  });
}

test('the event catalogue', async ({
  addEvent,
  curator,
  createUser,
  openPhone,
}) => {
  const title = padText(FESTIVAL.title, 60);
  const festival = await addEvent({...FESTIVAL, title});
  const concert = await addEvent(CONCERT);
  const market = await addEvent({...MARKET, coverFileName: undefined});
  const phone = await openPhone(await createUser());

  await limitCatalog(phone, []);
  await phone.press('Events');
  await expect(phone.getText('No events just now')).toBeVisible();
  await captureScreen(phone, 'events-empty');

  await phone.press('Back');
  await limitCatalog(phone, [festival, concert, market]);
  await downloadEvent(phone, title);
  let chunkCount = 0;
  const heldChunk = new Promise<Route>(resolve =>
    phone.page.route(PACK_URL_PATTERN, route =>
      ++chunkCount < 5 ? route.continue() : resolve(route),
    ),
  );
  await phone.press(`Download ${concert.title}`);
  await heldChunk;
  await captureScreen(phone, 'events');

  await (await heldChunk).abort();
  await publishDraft(curator, festival.id);
  await phone.press('Back');
  await phone.press('Events');
  await expect(phone.getButton(`Update ${title}`)).toBeVisible();
  await captureScreen(phone, 'events-stale-failed');

  await phone.setSwitches({isOffline: true});
  await phone.press(`Update ${title}`);
  await phone.press('Back');
  await phone.press('Events');
  await captureScreen(phone, 'events-offline');

  await phone.press('Back');
  await phone.press('Settings');
  await phone.getButton(/^Event maps/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-storage');

  await phone.press(`Remove ${title}`);
  await captureScreen(phone, 'events-remove');
});

test('an event map and its routes', async ({
  addEvent,
  createUser,
  openPhone,
}) => {
  const festival = await addEvent({
    ...FESTIVAL,
    title: padText(FESTIVAL.title, 60),
    facilities: FESTIVAL.facilities.map(facility =>
      facility.category === 'toilet'
        ? {...facility, name: padText(facility.name, 80)}
        : facility,
    ),
  });
  const user = await createUser();
  await user.createMap(padMapSeed(FESTIVAL_CREW));
  const phone = await openPhone(user);
  await phone.setSwitches({
    location: 'granted',
    position: getFestivalFacility('Metro gate'),
  });
  await limitCatalog(phone, [festival]);
  await downloadEvent(phone, festival.title);
  await phone.setSwitches({isOffline: true});
  await phone.press(`Open ${festival.title}`);
  await captureScreen(phone, 'event-map');

  await phone.page.getByRole('checkbox', {name: 'Toilets'}).click();
  await captureScreen(phone, 'event-map-filtered');

  await phone.press('List facilities, nearest first');
  await captureScreen(phone, 'event-nearest');

  await phone.press(/^North toilets/);
  await captureScreen(phone, 'event-facility');

  await phone.press('Walk here');
  await expect(phone.getText(/^\d min$/)).toBeVisible();
  await captureScreen(phone, 'route');

  await phone.press('Change the start');
  await captureScreen(phone, 'route-start');

  await phone.setSwitches({position: {lat: 60.1704, lon: 24.9459}});
  await phone.press('My location');
  await expect(phone.getText('In a straight line')).toBeVisible();
  await captureScreen(phone, 'route-unavailable');
});

test('a ping on an event map', async ({addEvent, createUser, openPhone}) => {
  const festival = await addEvent(FESTIVAL);
  const user = await createUser();
  const mika = await createUser('Mika');
  const map = await createCrewMap(user, [mika]);
  await mika.sendPing(
    map,
    {lat: 60.17478, lon: 24.94522},
    'By the big oak, come now',
  );
  const phone = await openPhone(user);
  await limitCatalog(phone, [festival]);
  await downloadEvent(phone, festival.title);
  await phone.press(`Open ${festival.title}`);
  await captureScreen(phone, 'event-ping');

  await phone.page.getByRole('checkbox', {name: 'Toilets'}).click();
  await captureScreen(phone, 'event-ping-filtered');
});

test('Walk here outside any pack', async ({createUser, openPhone}) => {
  const phone = await openPhone(await createUser());
  await phone.setSwitches({location: 'denied'});
  await phone.tapMap({lat: 60.1738, lon: 24.9455});
  await phone.press('Walk here');
  await expect(phone.getButton('Open in maps')).toBeVisible();
  await captureScreen(phone, 'route-outside-no-start');

  await phone.tapMap({lat: 60.174, lon: 24.9441});
  await expect(phone.getText('In a straight line')).toBeVisible();
  await captureScreen(phone, 'route-outside');
});
