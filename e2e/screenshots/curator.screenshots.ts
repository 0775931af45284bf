import {
  type CuratorEvent,
  MAX_EVENT_TITLE_LENGTH,
  MAX_FACILITY_NAME_LENGTH,
  updateEvent,
} from '@/api/curator';

import type {ApiUser} from '../../dev/seed/ApiUser';
import {
  CONCERT,
  createDraftEvent,
  type EventSeed,
  FESTIVAL,
  MARKET,
  publishDraft,
} from '../../dev/seed/events';
import {
  createCurator,
  openCuratorEvents,
  removeEvent,
} from '../support/curator';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {captureScreen, padText} from '../support/screenshots';

const SITE_GPX = `<gpx xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="60.1746" lon="24.9432"><name>Field block</name><sym>Restroom</sym></wpt>
  <wpt lat="60.1741" lon="24.9472"><name>Acoustic stage</name><desc>6 by 4 m</desc></wpt>
  <wpt lat="60.1735" lon="24.9462"><name>Refill point</name></wpt>
  <wpt lat="60.1752" lon="24.9452"><name>Lost property</name></wpt>
  <wpt lat="0" lon="0"><name>Crew gate</name></wpt>
  <trk><trkseg><trkpt lat="60.1739" lon="24.9443"/><trkpt lat="60.1742" lon="24.9455"/><trkpt lat="60.1741" lon="24.947"/></trkseg></trk>
</gpx>`;

let curator: ApiUser;
let eventIds: string[];

test.beforeEach(async () => {
  curator = await createCurator();
  eventIds = [];
});

test.afterEach(() => Promise.all(eventIds.map(id => removeEvent(curator, id))));

async function addDraft(seed: EventSeed): Promise<CuratorEvent> {
  const event = await createDraftEvent(curator, {
    ...seed,
    title: padText(seed.title, MAX_EVENT_TITLE_LENGTH),
    facilities: seed.facilities?.map(facility => ({
      ...facility,
      name: padText(facility.name, MAX_FACILITY_NAME_LENGTH),
    })),
  });
  eventIds.push(event.id);
  return event;
}

/** Opens the list without the events of other tests. */
async function openOwnEvents(phone: Phone): Promise<void> {
  await phone.page.route('**/api/curator/events', async route => {
    const response = await route.fetch();
    const {events}: {events: CuratorEvent[]} = await response.json();
    const json = {events: events.filter(({id}) => eventIds.includes(id))};
    await route.fulfill({response, json});
  });
  await openCuratorEvents(phone);
}

/** A real build ends too soon to be captured. */
async function overrideBuild(
  phone: Phone,
  eventId: string,
  build: CuratorEvent['build'],
) {
  await phone.page.route(`**/api/curator/events/${eventId}`, async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: {...(await response.json()), build}});
  });
}

test('creating an event', async ({openPhone}) => {
  const phone = await openPhone(curator);
  await openOwnEvents(phone);
  await expect(phone.getText('No events yet')).toBeVisible();
  await captureScreen(phone, 'curator-events-empty');

  await phone.press('New event');
  await phone.press('Create draft');
  await captureScreen(phone, 'curator-form-invalid');

  await phone.press(/^Start time/);
  await captureScreen(phone, 'curator-time');

  await phone.press(/^Set to/);
  await phone.press(/^Time zone/);
  await captureScreen(phone, 'curator-time-zone');

  await phone.press('Back');
  await phone.press(/^Area/);
  await captureScreen(phone, 'curator-area');

  await phone.map.hover({position: {x: 160, y: 200}});
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await phone.waitForMap();
    expect(await phone.getButton('Use this area').isDisabled()).toBe(true);
  }).toPass();
  await captureScreen(phone, 'curator-area-too-large');
});

test('publishing', async ({openPhone}) => {
  await publishDraft(curator, (await addDraft(FESTIVAL)).id);
  const concert = await publishDraft(curator, (await addDraft(CONCERT)).id);
  await updateEvent(curator.client, concert.id, {
    bbox: [24.9405, 60.1708, 24.947, 60.1728],
  });
  await addDraft({...MARKET, coverFileName: undefined, facilities: []});
  const phone = await openPhone(curator);
  await openOwnEvents(phone);
  await expect(phone.getText('Draft')).toBeVisible();
  await captureScreen(phone, 'curator-events');

  await phone.press(/^Esplanade/);
  await expect(phone.getText('Still missing')).toBeVisible();
  await captureScreen(phone, 'curator-event-draft');

  await phone.press('Back');
  await phone.press(/^Station Square/);
  await expect(phone.getText(/^No path reaches/)).toBeVisible();
  await phone.press('Publish update');
  await captureScreen(phone, 'curator-publish-confirm');

  await phone.press('Cancel');
  await phone.press('Back');
  await overrideBuild(phone, concert.id, {
    status: 'running',
    progress: 0.6,
    failureReason: '',
  });
  await phone.press(/^Station Square/);
  await expect(phone.getText('60%')).toBeVisible();
  await captureScreen(phone, 'curator-event-building');

  await overrideBuild(phone, concert.id, {
    status: 'failed',
    progress: 0.6,
    failureReason: 'Publishing took too long. Try again.',
  });
  await expect(phone.getText('Publishing failed')).toBeVisible();
  await captureScreen(phone, 'curator-event-failed');
});

test('details and import', async ({openPhone}) => {
  await publishDraft(curator, (await addDraft(FESTIVAL)).id);
  const phone = await openPhone(curator);
  await openOwnEvents(phone);
  await phone.press(/^Midnight Garden/);
  await expect(phone.getText('On the map')).toBeVisible();
  await captureScreen(phone, 'curator-event');

  await phone.press('Details');
  await captureScreen(phone, 'curator-form');

  await phone.press(/^End date/);
  await captureScreen(phone, 'curator-date');

  await phone.page.getByRole('dialog').getByLabel('Close').click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.press('Close');
  await phone.press('Import');
  await captureScreen(phone, 'curator-import');

  await phone.pickFile('Choose a file', 'Site plan.gpx', Buffer.from(SITE_GPX));
  await expect(phone.getText('Site plan.gpx')).toBeVisible();
  await captureScreen(phone, 'curator-import-preview');
});

test('facilities and paths', async ({openPhone}) => {
  await addDraft(FESTIVAL);
  const phone = await openPhone(curator);
  await openOwnEvents(phone);
  await phone.press(/^Midnight Garden/);
  await expect(phone.getText('On the map')).toBeVisible();
  await phone.press('Facilities');
  await captureScreen(phone, 'curator-facilities');

  await phone.press('List facilities');
  await captureScreen(phone, 'curator-facility-list');

  await phone.press(/^East toilets/);
  await captureScreen(phone, 'curator-facility');

  await phone.press('Back');
  await phone.press('Paths');
  await expect(phone.getText('1 drawn · 1 closed')).toBeVisible();
  await captureScreen(phone, 'curator-paths');

  await phone.press('List paths');
  await captureScreen(phone, 'curator-path-list');

  await phone.press(/Drawn/);
  await captureScreen(phone, 'curator-path');

  await phone.press('Deselect path');
  await phone.press('Draw a path');
  await phone.tapMap({lat: 60.17488, lon: 24.94325});
  await phone.tapMap({lat: 60.1752, lon: 24.9437});
  await phone.tapMap({lat: 60.1753, lon: 24.9429});
  await captureScreen(phone, 'curator-path-drawing');
});
