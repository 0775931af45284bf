import {expect, test} from './support/fixtures';

test('acceptance 9: with location denied, an explanation appears and the app stays usable', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());
  await phone.setSwitches({location: 'denied'});

  await phone.press('Centre on me');
  await expect(
    phone.getText(/^Your position is only used to centre the map/),
  ).toBeVisible();
  await phone.press('Not now');
  await phone.tapMap({lat: 60.17445, lon: 24.9452});

  await expect(phone.getButton('Copy address')).toBeVisible();
});

test('no request or stored value contains the device position', async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone(await createUser());
  await phone.setSwitches({position: {lat: 60.166543, lon: 24.938456}});
  const sentTexts: string[] = [];
  phone.page.on('request', request =>
    sentTexts.push(`${request.url()} ${request.postData()}`),
  );

  await phone.press('Centre on me');
  await expect
    .poll(async () => (await phone.getMapCenter()).lon)
    .toBeCloseTo(24.938456, 5);
  const guidesReply = phone.page.waitForResponse('**/api/guides?*');
  await phone.press('Guides');
  await guidesReply;
  await phone.press('Back');
  const searchReply = phone.page.waitForResponse('**/api/search?*');
  await phone.press(/^Search for/);
  await phone.page.getByRole('searchbox').fill('Mikonkatu');
  await searchReply;

  const storedText = await phone.page.evaluate(() =>
    // The switches stand in for the device's location hardware.
    JSON.stringify({...localStorage, 'dev:switches': null}),
  );
  expect([...sentTexts, storedText].join()).not.toMatch(/60\.166|24\.938/);
});
