import {buildStallsCsv} from '@test/support/placeFiles';

import {FESTIVAL_CREW} from '../../dev/seed/maps';
import {expect, test} from '../support/fixtures';
import {openMapList} from '../support/maps';
import {captureScreen, padText} from '../support/screenshots';

function buildWeekendCsv(): string {
  return [
    'Name;Note;Position',
    `${padText('Cathedral steps', 90)};Best at sunrise;60.16985, 24.95222`,
    'Market hall door;;60.16633, 24.95263',
    'Library balcony;Third floor;60.17379, 24.93801',
    'Bandstand;;60.16771, 24.95027',
    'Ateneum;Side entrance;',
    `${padText('Harbour sauna', 80)};;`,
    'Morning walk;;LINESTRING (24.94 60.17, 24.95 60.17)',
  ].join('\n');
}

test('importing a file', async ({createUser, openPhone}) => {
  const user = await createUser();
  await user.createMap({
    title: padText('Quiet corners', 60),
    colour: 'green',
    places: [{name: 'Bandstand', lat: 60.16771, lon: 24.95027}],
  });
  const phone = await openPhone(user);
  const fileName = `${padText('Helsinki weekend', 70)}.csv`;
  await openMapList(phone);
  await phone.press('Import places');
  await captureScreen(phone, 'import-intro');

  await phone.press(/^Google Maps/);
  await captureScreen(phone, 'import-instructions');

  await phone.pickFile(
    'I have the file',
    fileName,
    'name,lat,lon\nGate,60,171,24,941',
  );
  await expect(phone.getText(/^Row 2 has more values/)).toBeVisible();
  await captureScreen(phone, 'import-error');

  await phone.pickFile('Choose another file', fileName, buildWeekendCsv());
  await expect(phone.getButton('Import 3 places')).toBeVisible();
  await captureScreen(phone, 'import-preview');

  await phone.getField('Map name').scrollIntoViewIfNeeded();
  await phone.press('Find Ateneum');
  await phone
    .getButton(/^Ateneum/)
    .first()
    .click();
  await phone.getButton(/^Find Harbour sauna/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'import-unresolved');

  await phone.setSwitches({isOffline: true});
  await phone.press('Import 4 places');
  await captureScreen(phone, 'import-offline');

  await phone.setSwitches({isOffline: false});
  await expect(phone.getText('Synced to your account')).toBeVisible();
  await captureScreen(phone, 'import-done');
});

test('importing a large file', async ({createUser, openPhone}) => {
  const user = await createUser();
  await user.createMap({title: 'Quiet corners', colour: 'green'});
  const phone = await openPhone(user);
  await openMapList(phone);
  await phone.press('Import places');

  await phone.pickFile(
    'Choose a file',
    'Market stalls.csv',
    buildStallsCsv(2350),
  );
  await expect(phone.getText('2,350 places')).toBeVisible();
  await captureScreen(phone, 'import-over-limit');

  // Only the first three batches are answered.
  await phone.page.route('**/places/batch', () => {});
  await phone.page.route('**/places/batch', route => route.continue(), {
    times: 3,
  });
  await phone.press('Import the first 2,000');
  await expect(phone.getText('600 of 2,000 synced')).toBeVisible();
  await captureScreen(phone, 'import-syncing');
});

test('exporting', async ({createUser, openPhone}) => {
  const user = await createUser();
  const map = await user.createMap({
    ...FESTIVAL_CREW,
    title: padText(FESTIVAL_CREW.title, 60),
  });
  await user.addMembers(map, [await createUser('Mika')]);
  const phone = await openPhone(user);

  await phone.press('Settings');
  await phone.press(/^Export all your data/);
  await captureScreen(phone, 'export-account');

  await phone.press('Cancel');
  await phone.press('Back');
  await openMapList(phone);
  await phone.press(/^More actions for/);
  await phone.press('Export places');
  await captureScreen(phone, 'export-map');
});
