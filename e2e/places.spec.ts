import {fetchMaps} from '@/api/maps';

import {createEmail, expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

const PARK_PATH = {lat: 60.17445, lon: 24.9452};

async function savePlace(phone: Phone, name: string) {
  await phone.tapMap(PARK_PATH);
  await phone.press('Save');
  await phone.getField('Name').fill(name);
  await phone.press('Save place');
}

test('acceptance 1: the first save creates "My places" with one private place', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const phone = await openPhone(user);

  await savePlace(phone, 'Yard door');

  await expect
    .poll(() => fetchMaps(user.client))
    .toMatchObject([{title: 'My places', placeCount: 1}]);
  await expect(phone.getButton(/^Yard door/)).toContainText('Only me');
});

test('a place saved by a new user is on their second device', async ({
  openPhone,
}) => {
  const email = createEmail();
  const firstPhone = await openPhone();
  await firstPhone.signIn(email);
  await firstPhone.getField('Display name').fill('Aino');
  await firstPhone.press('Continue');
  await savePlace(firstPhone, 'Yard door');

  const secondPhone = await openPhone();
  await secondPhone.signIn(email);

  await expect(secondPhone.getText('Yard door')).toBeVisible();
});

test('a tapped square shows its nearest street', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());

  await phone.tapMap({lat: 60.17206, lon: 24.9462});

  await expect(phone.getText('Near Vilhonkatu, 00100')).toBeVisible();
});

test('a place saved offline survives a restart and then syncs', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const phone = await openPhone(user);
  await phone.setSwitches({isOffline: true});
  await savePlace(phone, 'Yard door');

  await phone.launch();
  await expect(phone.getButton(/^Yard door/)).toContainText('Not synced');
  await phone.setSwitches({isOffline: false});

  await expect
    .poll(() => fetchMaps(user.client))
    .toMatchObject([{placeCount: 1}]);
});

test('a place arrives exactly once when the first reply is lost', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const phone = await openPhone(user);
  await phone.page.route(
    '**/api/places/batch',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  const retryReply = phone.page.waitForResponse('**/api/places/batch');

  await savePlace(phone, 'Yard door');
  await retryReply;

  expect(await fetchMaps(user.client)).toMatchObject([{placeCount: 1}]);
});
