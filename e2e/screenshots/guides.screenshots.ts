import {unpublishGuide} from '@/api/guides';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_INTRODUCTION_LENGTH,
  MAX_PLACE_COUNT,
} from '@/api/limits';
import {createShareLink} from '@/api/maps';
import type {Place} from '@/api/types';

import {
  FESTIVAL_CREW,
  PHOTO_SPOTS,
  PHOTO_SPOTS_INTRODUCTION,
  QUIET_CORNERS,
  QUIET_CORNERS_INTRODUCTION,
} from '../../dev/seed/maps';
import {createInviteLink} from '../support/crew';
import {expect, test as baseTest} from '../support/fixtures';
import {openMapDetail} from '../support/maps';
import {Phone} from '../support/Phone';
import {
  captureOnceVisible,
  captureScreen,
  padMapSeed,
  padText,
} from '../support/screenshots';
import {SERVER_URL} from '../support/stack';

const DIRECTORY_URL_PATTERN = /\/api\/guides\?/;
const GUIDE_SEEDS = [
  {seed: QUIET_CORNERS, introduction: QUIET_CORNERS_INTRODUCTION},
  {seed: PHOTO_SPOTS, introduction: PHOTO_SPOTS_INTRODUCTION},
];

const test = baseTest.extend<{guides: {url: string; places: Place[]}[]}>({
  // Every account sees the same directory, so the guides are unpublished after the test.
  guides: async ({createUser}, provide) => {
    const author = await createUser(padText('Mika', MAX_DISPLAY_NAME_LENGTH));
    const guides = await Promise.all(
      GUIDE_SEEDS.map(async ({seed, introduction}) => {
        const map = await author.publishGuide(
          await author.createMap(padMapSeed(seed)),
          padText(introduction, MAX_INTRODUCTION_LENGTH),
        );
        const url = `${SERVER_URL}/m/${map.shareSlug}`;
        return {map, url, places: await author.fetchPlaces(map)};
      }),
    );
    await provide(guides);
    for (const {map} of guides) {
      await unpublishGuide(author.client, map.id);
    }
  },
});

class ViewerBrowser extends Phone {
  /** The viewer does not report an idle map, so this waits for a fresh load's tiles. */
  override async waitForMap(): Promise<void> {
    await this.page.reload({waitUntil: 'networkidle'});
    const loadingMap = this.page.locator('#map-panel:not([data-state=ready])');
    await expect(loadingMap).toBeHidden();
    await super.waitForMap();
  }
}

test('publishing', async ({createUser, openPhone}) => {
  const user = await createUser();
  const map = await user.createMap(padMapSeed(QUIET_CORNERS));
  const phone = await openPhone(user);

  await openMapDetail(phone, map.title);
  await phone.press('Publish');
  await phone.page.getByRole('checkbox').first().click();
  await captureScreen(phone, 'guide-publish-places');

  await phone.press('Select all');
  await phone.press('Next');
  await captureScreen(phone, 'guide-publish-order');

  await phone.press('Next');
  await phone
    .getField('Introduction')
    .fill(padText(QUIET_CORNERS_INTRODUCTION, MAX_INTRODUCTION_LENGTH));
  await captureScreen(phone, 'guide-publish-details');

  await phone.press('Preview');
  await captureScreen(phone, 'guide-preview');

  await phone.press('Keep editing');
  await phone.press('Publish guide');
  await captureOnceVisible(phone, /^Your guide is live/, 'guide-published');

  await phone.press('Done');
  await phone.setSwitches({isOffline: true});
  await phone.press('Edit guide');
  await captureOnceVisible(phone, /needs a signal/, 'guide-edit-offline');

  await phone.press('Close');
  await phone.press('More actions');
  await phone.press(/^Unpublish guide/);
  await captureScreen(phone, 'guide-unpublish');
});

test('a guide of 2,000 places', async ({createUser, openPhone}) => {
  const user = await createUser();
  const places = Array.from({length: MAX_PLACE_COUNT}, (_, index) => ({
    name: `Bench ${index + 1}`,
    street: 'Mikonkatu',
    lat: 60.166 + Math.floor(index / 50) * 0.0003,
    lon: 24.937 + (index % 50) * 0.0003,
  }));
  const map = await user.createMap({title: 'Benches', colour: 'pink', places});
  const phone = await openPhone(user);

  await openMapDetail(phone, map.title);
  await phone.press('Publish');
  await phone.press('Select all');
  await captureOnceVisible(phone, /^2,000 of/, 'guide-full-places');

  await phone.press('Next');
  await phone.press(/^Move .*, number 1$/);
  await captureScreen(phone, 'guide-full-order');

  await phone.press('Move to the end');
  await phone.press('Next');
  await phone.press('Preview');
  await captureOnceVisible(phone, /^By Aino/, 'guide-full-preview');
  expect(await phone.getText(/^Bench \d+$/).count()).toBeLessThan(100);
});

test('a shared map', async ({createUser, openPhone}) => {
  const user = await createUser();
  const map = await user.createMap(padMapSeed(FESTIVAL_CREW));
  await user.addMembers(map, [await createUser('Mika')]);
  const {shareSlug} = await createShareLink(user.client, map.id);
  const [place] = await user.fetchPlaces(map);
  const phone = await openPhone(user);

  await openMapDetail(phone, map.title);
  await phone.press('Share link');
  await captureScreen(phone, 'share-no-places');

  await phone.press(/^Publish as a guide/);
  await captureScreen(phone, 'guide-publish-blocked');

  await phone.openLink(`${SERVER_URL}/m/${shareSlug}`);
  await captureOnceVisible(phone, /^This link shows no/, 'guide-empty');

  await phone.openLink(`${SERVER_URL}/m/unknown`);
  await captureOnceVisible(phone, /no longer works/, 'guide-revoked');

  await phone.openLink(`${SERVER_URL}/s/${place!.squareCode}`);
  await phone.press('Share');
  await captureScreen(phone, 'share-square');
});

test('reading', async ({createUser, openPhone, guides}) => {
  const phone = await openPhone(await createUser());

  await phone.press('Guides');
  await captureOnceVisible(phone, /^By /, 'guides');

  await phone.openLink(guides[0]!.url);
  await captureOnceVisible(phone, /^Save a copy/, 'guide-list');

  await phone.press('Report guide');
  await phone.page.getByRole('radio').first().click();
  await captureScreen(phone, 'guide-report');

  await phone.press('Close');
  await phone.press('Save a copy');
  await captureScreen(phone, 'guide-save-copy');

  await phone.press('Close');
  await phone.press('Map');
  await captureScreen(phone, 'guide-map');

  await phone.press('Start at 1');
  await phone.press('Next place');
  await captureScreen(phone, 'guide-place');

  await phone.press('Back');
  await captureScreen(phone, 'guide-list-selected');
});

test('directory states', async ({createUser, openPhone}) => {
  const phone = await openPhone(await createUser());
  const searchField = phone.page.getByRole('searchbox');

  await phone.page.route(DIRECTORY_URL_PATTERN, () => {}, {times: 1});
  await phone.press('Guides');
  await captureScreen(phone, 'guides-loading');

  await searchField.fill('volcanoes');
  await captureOnceVisible(phone, /^No guides match/, 'guides-no-matches');

  await phone.setSwitches({isOffline: true});
  await searchField.fill('coffee');
  await captureOnceVisible(phone, /^Retry/, 'guides-offline');
});

test('web viewer', async ({createUser, guides, page}) => {
  const {url, places} = guides[0]!;
  const user = await createUser();
  const map = await user.createMap(padMapSeed(FESTIVAL_CREW));
  const {shareSlug} = await createShareLink(user.client, map.id);
  const urlsByName = {
    home: SERVER_URL,
    square: `${SERVER_URL}/s/${places[0]!.squareCode}#Back%20door`,
    guide: url,
    place: `${url}/${places[0]!.id}`,
    empty: `${SERVER_URL}/m/${shareSlug}`,
    invite: await createInviteLink(user, map),
    revoked: `${SERVER_URL}/m/unknown`,
    unknown: `${SERVER_URL}/unknown`,
  };

  for (const [name, pageUrl] of Object.entries(urlsByName)) {
    await page.goto(pageUrl);
    await captureScreen(new ViewerBrowser(page), `viewer-${name}`);
  }
});
