import {readFile} from 'node:fs/promises';

import type {Place} from '@/api/types';
import {buildStallsCsv} from '@test/support/placeFiles';

import {expect, test} from './support/fixtures';
import {openMapList} from './support/maps';
import {DELIVERIES} from '../dev/seed/maps';

function getContents(places: Place[]): string[][] {
  return places
    .map(({name, note, squareCode}) => [name, note, squareCode])
    .sort();
}

test('an exported map imports into another account unchanged', async ({
  createUser,
  openPhone,
}) => {
  const [sender, recipient] = [await createUser(), await createUser('Mika')];
  const sourceMap = await sender.createMap(DELIVERIES);
  const targetMap = await recipient.createMap({title: 'Round', colour: 'teal'});
  const senderPhone = await openPhone(sender);
  await openMapList(senderPhone);
  await senderPhone.press('More actions for Deliveries');
  await senderPhone.press('Export places');
  const [download] = await Promise.all([
    senderPhone.page.waitForEvent('download'),
    senderPhone.press(/^KML/),
  ]);

  const phone = await openPhone(recipient);
  await openMapList(phone);
  await phone.press('Import places');
  await phone.pickFile(
    'Choose a file',
    download.suggestedFilename(),
    await readFile(await download.path()),
  );
  await phone.page.getByRole('radio', {name: 'Round'}).click();
  await phone.press(/^Import \d+ places$/);

  await expect(phone.getText('Synced to your account')).toBeVisible();
  expect(getContents(await recipient.fetchPlaces(targetMap))).toEqual(
    getContents(await sender.fetchPlaces(sourceMap)),
  );
});

test('2,000 places import offline, sync and can be undone', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const map = await user.createMap({title: 'Market', colour: 'teal'});
  const phone = await openPhone(user);
  await openMapList(phone);
  await phone.press('Import places');
  await phone.setSwitches({isOffline: true});

  await phone.pickFile('Choose a file', 'stalls.csv', buildStallsCsv(2001));
  await phone.page.getByRole('radio', {name: 'Market'}).click();
  await phone.press('Import the first 2,000');
  await expect(phone.getText('2,000 places imported')).toBeVisible();

  await phone.setSwitches({isOffline: false});
  await expect(phone.getText('Synced to your account')).toBeVisible();
  expect(await user.fetchPlaces(map)).toHaveLength(2000);

  await phone.press('Undo import');
  await expect.poll(async () => (await user.fetchPlaces(map)).length).toBe(0);
});
