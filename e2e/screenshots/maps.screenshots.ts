import range from 'lodash/range';

import {MAX_MAP_COUNT} from '@/api/limits';
import {MAP_COLOR_NAMES} from '@/modals/maps/mapColors';

import {FESTIVAL} from '../../dev/seed/events';
import {
  DELIVERIES,
  FESTIVAL_CREW,
  MEMBER_PLACES,
  QUIET_CORNERS,
  QUIET_CORNERS_INTRODUCTION,
} from '../../dev/seed/maps';
import {downloadEvent, test} from '../support/eventFixtures';
import {expect} from '../support/fixtures';
import {captureScreen, padMapSeed, padText} from '../support/screenshots';

test('the switcher and the list', async ({addEvent, createUser, openPhone}) => {
  const user = await createUser();
  const mika = await createUser('Mika');
  await user.createMap(padMapSeed(DELIVERIES));
  await user.addMembers(await user.createMap(FESTIVAL_CREW), [mika]);
  const guide = await user.createMap(padMapSeed(QUIET_CORNERS));
  await user.publishGuide(guide, QUIET_CORNERS_INTRODUCTION);
  await user.addPlaces(guide, [
    {name: 'My reading step', lat: 60.1722, lon: 24.9412},
  ]);
  const market = await mika.createMap({title: 'Sunday market', colour: 'pink'});
  await mika.addMembers(market, [user]);
  await addEvent({...FESTIVAL, title: 'Lantern Nights'});
  const phone = await openPhone(user);
  await downloadEvent(phone, 'Lantern Nights');
  await phone.press('Back');

  await phone.press(/switch map$/);
  await captureScreen(phone, 'map-switcher');

  await phone.press('All maps');
  await captureScreen(phone, 'maps');

  await phone.press(/^More actions for Deliveries/);
  await captureScreen(phone, 'maps-menu');

  await phone.press('Delete map');
  await captureScreen(phone, 'maps-delete');

  await phone.press('Cancel');
  await phone.press(/^Quiet corners/);
  await captureScreen(phone, 'map-detail-guide');
});

test('a shared map’s detail', async ({createUser, openPhone}) => {
  const user = await createUser();
  const {places = [], ...mapSeed} = padMapSeed(FESTIVAL_CREW);
  const map = await user.createMap(mapSeed);
  await user.createMap(padMapSeed(DELIVERIES));
  const mika = await createUser(padText('Mika', 40));
  const jo = await createUser('Jo');
  await user.addMembers(map, [
    mika,
    jo,
    await createUser('Sam'),
    await createUser('Leena'),
  ]);
  await user.addPlaces(map, places);
  await mika.addPlaces(map, MEMBER_PLACES.slice(0, 2));
  await jo.addPlaces(map, MEMBER_PLACES.slice(2));
  const phone = await openPhone(user);

  await phone.press(/switch map$/);
  await phone.press(/^Places in Festival crew/);
  await captureScreen(phone, 'map-detail');

  await phone.press(/^Sort places/);
  await captureScreen(phone, 'map-detail-sort');

  await phone.page.getByRole('radio', {name: 'Nearest'}).click();
  await phone.press('Select');
  await phone.page.getByRole('checkbox', {name: 'Our blanket'}).click();
  await phone.page.getByRole('checkbox', {name: 'Good shade'}).click();
  await captureScreen(phone, 'map-detail-selection');

  await phone.press('Copy');
  await captureScreen(phone, 'map-chooser');

  await phone.press('New map');
  await captureScreen(phone, 'map-chooser-new');
});

test('a personal map’s detail', async ({createUser, openPhone}) => {
  const user = await createUser();
  await user.createMap(padMapSeed(DELIVERIES));
  const phone = await openPhone(user);

  await phone.press(/switch map$/);
  await phone.press(/^Places in Deliveries/);
  await captureScreen(phone, 'map-detail-personal');

  await phone.getButton('Show on map').hover();
  await phone.page.mouse.wheel(0, 1000);
  // The top bar repeats the title once the list has scrolled.
  await expect(
    phone.page.getByRole('heading', {name: /^Deliveries/}),
  ).toHaveCount(2);
  await captureScreen(phone, 'map-detail-scrolled');

  await phone.press('Search this map');
  await phone.page.getByRole('searchbox').fill('door');
  await captureScreen(phone, 'map-detail-search');

  await phone.page.getByRole('searchbox').fill('helipad');
  await captureScreen(phone, 'map-detail-no-match');
});

test('a first map, offline', async ({createUser, openPhone}) => {
  const phone = await openPhone(await createUser());
  await phone.setSwitches({isOffline: true});

  await phone.press(/switch map$/);
  await captureScreen(phone, 'map-switcher-empty');

  await phone.press('All maps');
  await captureScreen(phone, 'maps-empty');

  await phone.press('New map');
  await phone.getField('Map name').fill(padText('Mushroom patches', 60));
  await phone.page.getByRole('radio', {name: 'Green'}).click();
  await captureScreen(phone, 'map-form');

  await phone.press('Create map');
  await phone.press(/^Mushroom patches/);
  await expect(phone.getText(/^Places you save/)).toBeHidden();
  await captureScreen(phone, 'map-detail-empty');
});

test('200 maps', async ({createUser, openPhone}) => {
  const user = await createUser();
  for (const index of range(MAX_MAP_COUNT)) {
    const colour = MAP_COLOR_NAMES[index % MAP_COLOR_NAMES.length]!;
    await user.createMap({title: `Round ${index + 1}`, colour});
  }
  const phone = await openPhone(user);

  await phone.press(/switch map$/);
  await captureScreen(phone, 'map-switcher-long');

  await phone.press('All maps');
  await captureScreen(phone, 'maps-limit');
});
