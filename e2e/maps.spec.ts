import range from 'lodash/range';

import {fetchMaps} from '@/api/maps';
import {offsetPosition} from '@/geo';

import {dragVertically} from './support/drag';
import {expect, test} from './support/fixtures';
import {openMapDetail, openMapList} from './support/maps';
import type {ApiUser} from '../dev/seed/ApiUser';

const YARD = {lat: 60.17168, lon: 24.94566};
const POND = {lat: 60.17398, lon: 24.94391};

async function fetchTitles(user: ApiUser): Promise<string[]> {
  return (await fetchMaps(user.client)).map(map => map.title);
}

test('acceptance 2: one tap switches the pins and the chip color', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  await user.createMap({
    title: 'Deliveries',
    colour: 'orange',
    places: [{name: 'Yard door', ...YARD}],
  });
  const phone = await openPhone(user);
  const chip = phone.getButton(/switch map$/);
  const swatch = chip.locator('[style*="background-color"]');
  await chip.click();
  await phone.press('New map');
  await phone.getField('Map name').fill('Quiet corners');
  await phone.page.getByRole('radio', {name: 'Green'}).click();
  await phone.press('Create map');
  await phone.tapMap(offsetPosition(YARD, -20, 20));
  await phone.press('Save');
  await phone.getField('Name').fill('Shady bench');
  await phone.press('Save place');
  await expect(swatch).toHaveCSS('background-color', 'rgb(14, 133, 82)');
  expect(await phone.getDrawnFeatures('selected-place-pin')).toMatchObject([
    {name: 'Shady bench', sprite: expect.stringContaining('green')},
  ]);

  await chip.click();
  await phone.press(/^Deliveries/);

  await expect(swatch).toHaveCSS('background-color', 'rgb(201, 79, 12)');
  await expect
    .poll(() => phone.getDrawnFeatures('place-pin'))
    .toMatchObject([
      {name: 'Yard door', sprite: expect.stringContaining('orange')},
    ]);
  expect(await phone.getDrawnFeatures('selected-place-pin')).toEqual([]);
});

test('a dragged map keeps its new position on the server', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  for (const title of ['First', 'Second', 'Third']) {
    await user.createMap({title, colour: 'blue'});
  }
  const phone = await openPhone(user);
  await openMapList(phone);

  await dragVertically(phone.page.getByTestId('drag-handle').first(), 150);

  await expect(phone.getButton(/0 places/)).toHaveText([
    /^Second/,
    /^Third/,
    /^First/,
  ]);
  await expect
    .poll(() => fetchTitles(user))
    .toEqual(['Second', 'Third', 'First']);
});

test('a tapped cluster zooms in until its pins are apart', async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  await user.createMap({
    title: 'Deliveries',
    colour: 'orange',
    places: [
      {name: 'West door', ...offsetPosition(YARD, -9, 0)},
      {name: 'Yard door', ...YARD},
      {name: 'East door', ...offsetPosition(YARD, 9, 0)},
      {name: 'Far gate', ...offsetPosition(YARD, 0, 600)},
    ],
  });
  const phone = await openPhone(user);
  await expect
    .poll(() => phone.getDrawnFeatures('place-cluster'))
    .toMatchObject([{point_count: 3}]);

  await phone.tapMap(YARD);

  await expect.poll(() => phone.getDrawnFeatures('place-pin')).toHaveLength(3);
  expect(await phone.getDrawnFeatures('place-cluster')).toEqual([]);
});

test('all 2,000 places of a full map move to another map', async ({
  createUser,
  openPhone,
}) => {
  test.slow();
  const user = await createUser();
  await user.createMap({
    title: 'Trees',
    colour: 'green',
    places: range(2000).map(index => ({
      name: `Tree ${index + 1}`,
      street: 'Kaisaniemenranta',
      ...offsetPosition(POND, (index % 50) * 9, Math.floor(index / 50) * -9),
    })),
  });
  await user.createMap({title: 'Surveyed', colour: 'teal'});
  const phone = await openPhone(user);
  await openMapDetail(phone, 'Trees');
  await phone.press('Select');

  await phone.press('Select all');
  await expect(phone.getText('2,000 selected')).toBeVisible();
  // The list mounts at most five screens of 14 rows.
  expect(await phone.page.getByRole('checkbox').count()).toBeLessThan(70);
  await phone.press('Move');
  await phone.press(/^Surveyed/);

  await expect(phone.getText('No places yet')).toBeVisible();
  await expect
    .poll(() => fetchMaps(user.client), {timeout: 90_000})
    .toMatchObject([{placeCount: 0}, {placeCount: 2000}]);
});
