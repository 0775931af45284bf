import {DELIVERIES, FESTIVAL_CREW} from '../../dev/seed/maps';
import {expect, test} from '../support/fixtures';
import {captureScreen, padMapSeed, padText} from '../support/screenshots';

test('choosing and saving a square', async ({createUser, openPhone}) => {
  const user = await createUser();
  await user.createMap(padMapSeed(DELIVERIES));
  const crewMap = await user.createMap(padMapSeed(FESTIVAL_CREW));
  await user.addMembers(crewMap, [await createUser('Mika')]);
  const phone = await openPhone(user);
  await captureScreen(phone, 'home');

  await phone.tapMap({lat: 60.16897, lon: 24.94571});
  await expect(phone.getText(/^Near /)).toBeVisible();
  await captureScreen(phone, 'square-sheet');

  await phone.press('Say it');
  await captureScreen(phone, 'spoken-address');

  await phone.press('Close');
  await phone.press('Save');
  await phone.getField('Name').fill('');
  await phone.press('Save place');
  await captureScreen(phone, 'place-form-invalid');

  await phone.getField('Name').fill(padText('Our corner', 80));
  await phone.page.getByRole('radio', {name: 'Festival crew'}).click();
  await captureScreen(phone, 'place-form');

  await phone.press('Close');
  await captureScreen(phone, 'place-form-discard');

  await phone.press('Keep editing');
  await phone.press('Move');
  await phone.press('One square north');
  await captureScreen(phone, 'place-move');

  await phone.press('Move here');
  await phone.setSwitches({isOffline: true});
  await phone.press('Save place');
  await expect(phone.getText(/^Saved to/)).toBeHidden();
  await captureScreen(phone, 'home-offline');

  await phone.press(/^Our corner/);
  await captureScreen(phone, 'place-sheet-shared');
});

test('a saved place', async ({createUser, openPhone}) => {
  const user = await createUser();
  await user.createMap(padMapSeed(DELIVERIES));
  const phone = await openPhone(user);

  await phone
    .getButton(/Only me/)
    .first()
    .click();
  await captureScreen(phone, 'place-sheet');

  await phone.press('More actions');
  await captureScreen(phone, 'place-menu');

  await phone.press('Delete place');
  await captureScreen(phone, 'place-deleted');
});

test('location and settings', async ({createUser, openPhone}) => {
  const phone = await openPhone(await createUser(padText('Aino', 40)));

  for (const location of ['denied', 'blocked', 'noFix'] as const) {
    await phone.setSwitches({location});
    await phone.press('Centre on me');
    await expect(phone.getButton('Not now')).toBeVisible();
    await captureScreen(phone, `location-${location}`);
    await phone.press('Not now');
  }

  await phone.press('Settings');
  await captureScreen(phone, 'settings');

  await phone.press('Edit your name');
  await captureScreen(phone, 'settings-name');

  await phone.press('Back');
  await phone.press(/^Sign out/);
  await captureScreen(phone, 'settings-sign-out');
});
