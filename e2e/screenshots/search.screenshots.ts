import {DELIVERIES, QUIET_CORNERS} from '../../dev/seed/maps';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {captureScreen, padMapSeed} from '../support/screenshots';

const SEARCH_URL_PATTERN = '**/api/search?*';

async function captureResults(phone: Phone, text: string, name: string) {
  await phone.page.getByRole('searchbox').fill(text);
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(phone, `search-${name}`);
}

test('search', async ({createUser, openPhone}) => {
  const user = await createUser();
  await user.createMap(padMapSeed(DELIVERIES));
  await user.createMap(padMapSeed(QUIET_CORNERS));
  const phone = await openPhone(user);
  const field = phone.page.getByRole('searchbox');
  await phone.press(/^Search for/);
  await captureResults(phone, '', 'first-use');
  await captureResults(phone, 'mikonkatu', 'results');
  await captureResults(phone, 'audacious stealthy 88', 'did-you-mean');
  await captureResults(phone, 'stealthy ? 88', 'guess');
  await captureResults(phone, 'stealthy audacious 88 Helsinki', 'near-town');
  await captureResults(phone, '124.94566, 60.17168', 'problem');
  await captureResults(phone, 'xylophonia', 'no-results');

  await phone.page.route(SEARCH_URL_PATTERN, () => {});
  await field.fill('library');
  await captureScreen(phone, 'search-loading');

  await phone.page.route(SEARCH_URL_PATTERN, route => route.abort());
  await captureResults(phone, 'door', 'error');

  await phone.page.unroute(SEARCH_URL_PATTERN);
  for (const text of ['ateneum', 'pond bench', 'river balloon 27']) {
    await field.fill(text);
    await field.press('Enter');
    await phone.press('Close');
    await phone.press(/^Search for/);
  }
  await captureScreen(phone, 'search-recent');

  await phone.setSwitches({isOffline: true});
  await captureResults(phone, 'stockmann', 'offline');
});

test('drill picker', async ({createUser, openPhone}) => {
  const phone = await openPhone(await createUser());
  await phone.press('Pick a square');
  await captureScreen(phone, 'drill-region');

  await phone.tapMap({lat: 60.15, lon: 25});
  await captureScreen(phone, 'drill-sector');

  await phone.tapMap({lat: 60.175, lon: 24.955});
  await captureScreen(phone, 'drill-patch');

  await phone.press('Use arrow buttons');
  await phone.press('Move south');
  await captureScreen(phone, 'drill-arrows');

  await phone.press('Hide arrow buttons');
  await phone.tapMap({lat: 60.172, lon: 24.9463});
  await phone.waitForMap();
  await phone.page.mouse.move(120, 260);
  await phone.page.mouse.down();
  await captureScreen(phone, 'drill-spot');
});
