import {strFromU8, unzipSync} from 'fflate';
import {randomUUID} from 'node:crypto';

import {fetchEvents, fetchPackArchive} from '@/api/events';

import {createCurator, openCuratorEvents} from './support/curator';
import {expect, test} from './support/fixtures';
import type {ApiUser} from '../dev/seed/ApiUser';
import {FESTIVAL, renderCoverPng} from '../dev/seed/events';

const STAGE_POSITION = {lat: 60.1741, lon: 24.9458};
const PATH_START = {lat: 60.17388, lon: 24.9455};
const PATH_END = {lat: 60.1743, lon: 24.947};

/** What `visitor` gets from the catalog and the pack, or null if it is not listed. */
async function fetchPublishedEvent({client}: ApiUser, title: string) {
  const event = (await fetchEvents(client)).find(
    listed => listed.title === title,
  );
  if (!event) {
    return null;
  }
  const {url} = await fetchPackArchive(client, event.id);
  const files = unzipSync(
    new Uint8Array(await (await fetch(url)).arrayBuffer()),
  );
  const {facilities} = JSON.parse(strFromU8(files['manifest.json']!));
  return {...event, facilities};
}

test('a visitor sees what a curator publishes, and no draft edit', async ({
  createUser,
  openPhone,
}) => {
  const title = `Lantern Night ${randomUUID().slice(0, 6)}`;
  const visitor = await createUser();
  const phone = await openPhone(await createCurator());

  await test.step('create a draft', async () => {
    await openCuratorEvents(phone);
    await phone.press('New event');
    await phone.pickFile(
      'Add a cover picture',
      'cover.png',
      await renderCoverPng(FESTIVAL.coverFileName),
    );
    await phone.getField('Title').fill(title);
    await phone.press(/^Area/);
    await phone.waitForMap();
    await phone.press('Use this area');
    await phone.press('Create draft');
  });

  await test.step('place a facility', async () => {
    await phone.press('Facilities');
    await expect(phone.getText('0 facilities')).toBeVisible();
    await phone.tapMap(STAGE_POSITION);
    await phone.page.getByRole('radio', {name: 'Stage'}).click();
    await phone.getField('Name').fill('Pond stage');
    await phone.press('Add');
    await expect(phone.getText('1 facility')).toBeVisible();
    await phone.press('Back');
  });

  await test.step('draw a path', async () => {
    await phone.press('Paths');
    await phone.press('Draw a path');
    await phone.tapMap(PATH_START);
    await phone.tapMap(PATH_END);
    await phone.press('Save path');
    await expect(phone.getText('1 drawn · 0 closed')).toBeVisible();
    await phone.press('Back');

    expect(await fetchPublishedEvent(visitor, title)).toBeNull();
  });

  await test.step('publish', async () => {
    await phone.press('Publish');
    await phone.press('Publish now');
    await expect(phone.getText(/^Visitors get version 1/)).toBeVisible();

    expect(await fetchPublishedEvent(visitor, title)).toMatchObject({
      version: 1,
      timeZone: 'Europe/Helsinki',
      coverUrl: expect.stringMatching(/\.jpg$/),
      facilities: [{name: 'Pond stage', category: 'stage'}],
    });
  });

  await test.step('edit the draft', async () => {
    await phone.press('Facilities');
    await phone.press('List facilities');
    await phone.press(/^Pond stage/);
    await phone.getField('Name').fill('Secret stage');
    await phone.press('Save');
    await expect(phone.getText('1 facility')).toBeVisible();
    await phone.press('Back');
    await expect(phone.getText('Unpublished changes')).toBeVisible();

    expect(await fetchPublishedEvent(visitor, title)).toMatchObject({
      version: 1,
      facilities: [{name: 'Pond stage'}],
    });
  });

  await test.step('publish the update', async () => {
    await phone.press('Publish update');
    await phone.press('Publish now');
    await expect(phone.getText(/^Visitors get version 2/)).toBeVisible();

    expect(await fetchPublishedEvent(visitor, title)).toMatchObject({
      version: 2,
      facilities: [{name: 'Secret stage'}],
    });
  });

  await test.step('withdraw', async () => {
    await phone.press('More actions');
    await phone.press(/^Withdraw/);
    await phone.press('Withdraw');
    await expect(phone.getText(/^Visitors can no longer/)).toBeVisible();

    expect(await fetchPublishedEvent(visitor, title)).toBeNull();
  });

  await test.step('delete', async () => {
    await phone.press('More actions');
    await phone.press(/^Delete event/);
    await phone.press('Delete event');

    await expect(phone.getButton('New event')).toBeVisible();
    await expect(phone.getText(title)).toBeHidden();
  });
});
