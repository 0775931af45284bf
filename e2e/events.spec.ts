import {randomUUID} from 'node:crypto';

import {offsetPosition} from '@/geo';
import {encodeSquareCode, getSquareAt} from '@/square';

import {
  downloadEvent,
  getFestivalFacility,
  PACK_URL_PATTERN,
  test,
} from './support/eventFixtures';
import {expect} from './support/fixtures';
import type {Phone} from './support/Phone';
import {SERVER_URL} from './support/stack';
import {FESTIVAL, publishDraft} from '../dev/seed/events';

const TITLE = `Festival ${randomUUID().slice(0, 6)}`;
const EVENT = {...FESTIVAL, title: TITLE};
const CHUNK_BYTES = 262_144;

/** A label is returned only if it was placed, which needs its glyphs. */
async function getRenderedNames(phone: Phone, layerId: string) {
  return (await phone.getDrawnFeatures(layerId)).map(({name}) => name);
}

async function restartWithoutServer(phone: Phone) {
  await phone.page.context().route(`${SERVER_URL}/**`, route => route.abort());
  await phone.launch();
}

/** Fails the requests numbered `abortedRequests`, and records the chunk index of each other one. */
async function abortDownloads(phone: Phone, abortedRequests: number[]) {
  const servedChunks: number[] = [];
  let requestCount = 0;
  await phone.page.route(PACK_URL_PATTERN, route => {
    if (abortedRequests.includes(++requestCount)) {
      return route.abort();
    }
    const offset = /\d+/.exec(route.request().headers().range!);
    servedChunks.push(Number(offset) / CHUNK_BYTES);
    return route.continue();
  });
  return servedChunks;
}

test('acceptance 8: offline routing', async ({
  addEvent,
  createUser,
  openPhone,
}) => {
  await addEvent(EVENT);
  const phone = await openPhone(await createUser());
  await downloadEvent(phone, TITLE);
  await phone.setSwitches({
    isOffline: true,
    location: 'granted',
    position: getFestivalFacility('Station gate'),
  });
  await restartWithoutServer(phone);
  await phone.press('Events');
  await phone.press(`Open ${TITLE}`);

  await phone.tapMap(
    offsetPosition(getFestivalFacility('North toilets'), 0, 20),
  );
  await expect(
    phone.page.getByRole('heading', {name: 'North toilets'}),
  ).toBeVisible();
  await phone.press('Walk here');

  await expect(phone.getText('5 min')).toBeVisible();
  await expect(phone.getText(/^3\d0 m$/)).toBeVisible();
  expect(await getRenderedNames(phone, 'route-path')).not.toHaveLength(0);
  expect(await getRenderedNames(phone, 'label-road')).toContain(
    'Kaisaniemen puistokuja',
  );
});

test('Map home draws from the pack and routes to an address while the server is unreachable', async ({
  addEvent,
  createUser,
  openPhone,
}) => {
  await addEvent(EVENT);
  const phone = await openPhone(await createUser());
  await downloadEvent(phone, TITLE);
  await phone.setSwitches({
    location: 'granted',
    position: getFestivalFacility('Station gate'),
  });

  await restartWithoutServer(phone);
  await expect
    .poll(() => getRenderedNames(phone, 'label-road'))
    .toContain('Kaisaniemenkatu');

  await phone.press(/^Search/);
  await phone.page
    .getByRole('searchbox')
    .fill(encodeSquareCode(getSquareAt({lat: 60.1752, lon: 24.9441})));
  await phone.page.keyboard.press('Enter');
  await phone.press('Walk here');
  await expect(phone.getText('4 min')).toBeVisible();
});

test('a download that is cut twice transfers no completed chunk again', async ({
  addEvent,
  createUser,
  openPhone,
}) => {
  await addEvent(EVENT);
  const phone = await openPhone(await createUser());
  const servedChunks = await abortDownloads(phone, [3, 6]);
  await phone.press('Events');

  await phone.press(`Download ${TITLE}`);
  await phone.press(`Retry ${TITLE}`);
  await phone.press(`Retry ${TITLE}`);

  await expect(phone.getButton(`Open ${TITLE}`)).toBeVisible();
  expect(servedChunks).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

test('a cut download starts afresh when the version has changed', async ({
  addEvent,
  curator,
  createUser,
  openPhone,
}) => {
  const event = await addEvent(EVENT);
  const phone = await openPhone(await createUser());
  const servedChunks = await abortDownloads(phone, [3]);
  await phone.press('Events');
  await phone.press(`Download ${TITLE}`);
  await expect(phone.getButton(`Retry ${TITLE}`)).toBeVisible();

  await publishDraft(curator, event.id);
  await phone.press(`Retry ${TITLE}`);

  await expect(phone.getButton(`Open ${TITLE}`)).toBeVisible();
  expect(servedChunks).toEqual([0, 1, 0, 1, 2, 3, 4, 5, 6, 7]);
});
