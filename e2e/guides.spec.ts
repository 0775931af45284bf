import {createCrewMap} from './support/crew';
import {dragVertically} from './support/drag';
import {expect, test} from './support/fixtures';
import {openMapDetail} from './support/maps';
import type {Phone} from './support/Phone';
import {QUIET_CORNERS} from '../dev/seed/maps';

// In these tests, the `page` fixture is a browser with no app and no account.

async function copyLink(phone: Phone): Promise<string> {
  await phone.press('Copy link');
  return phone.page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance 4: the link of a shared map shows neither a private nor a crew place', async ({
  createUser,
  openPhone,
  page,
}) => {
  const owner = await createUser();
  const map = await createCrewMap(owner, [await createUser('Mika')]);
  const places = await owner.fetchPlaces(map);
  expect(places.map(place => place.visibility).sort()).toEqual([
    'crew',
    'private',
  ]);
  const phone = await openPhone(owner);

  await openMapDetail(phone, 'Festival crew');
  await phone.press('Share link');
  await expect(phone.getText('This link will show no places')).toBeVisible();
  await phone.press('Share the link anyway');
  await page.goto(await copyLink(phone));

  await expect(page.getByRole('heading', {level: 1})).toHaveText(
    'Festival crew',
  );
  await expect(page.getByText('This map has no public places.')).toBeVisible();
  const html = await page.content();
  for (const {name, squareCode} of places) {
    expect(html).not.toContain(name);
    expect(html).not.toContain(squareCode);
  }
});

test('a browser shows the ticked places of a guide, in order, until its link is reset', async ({
  createUser,
  openPhone,
  page,
}) => {
  const author = await createUser();
  const map = await author.createMap({...QUIET_CORNERS, places: []});
  for (const place of QUIET_CORNERS.places!.slice(0, 3)) {
    await author.addPlaces(map, [place]);
  }
  const phone = await openPhone(author);

  await openMapDetail(phone, 'Quiet corners');
  await phone.press('Publish');
  await phone.page.getByRole('checkbox', {name: 'Pond bench'}).click();
  await phone.page.getByRole('checkbox', {name: 'Library steps'}).click();
  await phone.press('Next');
  await dragVertically(phone.page.getByTestId('drag-handle').first(), 80);
  await expect(phone.getButton('Move Library steps, number 1')).toBeVisible();
  await phone.press('Next');
  await phone.getField('Introduction').fill('Two </script><b> spots.');
  await phone.press('Publish guide');
  await page.goto(await copyLink(phone));

  const placeNames = page.locator('#guide').getByRole('heading');
  await expect(placeNames).toHaveText(['Library steps', 'Pond bench']);
  await expect(page.getByText('Two </script><b> spots.')).toBeVisible();
  expect(await page.content()).not.toContain('palm house');

  await phone.press('Done');
  await phone.press('More actions');
  await phone.press(/^Reset link/);
  await expect(phone.getText('Reset the link?')).toBeVisible();
  await phone.press('Reset link');
  const newLink = await copyLink(phone);

  await page.reload();
  await expect(page.getByRole('heading', {level: 1})).toHaveText(
    'This link no longer works',
  );
  await page.goto(newLink);
  await expect(placeNames).toHaveText(['Library steps', 'Pond bench']);
});

test('a private place shared offline opens in a browser with its name and no note', async ({
  createUser,
  openPhone,
  page,
}) => {
  const owner = await createUser();
  const places = QUIET_CORNERS.places!.slice(0, 1);
  await owner.createMap({...QUIET_CORNERS, places});
  const phone = await openPhone(owner);
  await phone.setSwitches({isOffline: true});

  await phone.press(/^Pond bench/);
  await phone.press('Share');
  await page.goto(await copyLink(phone));

  await expect(page.getByText('Pond bench')).toBeVisible();
  expect(await page.content()).not.toContain('Morning sun');
});
