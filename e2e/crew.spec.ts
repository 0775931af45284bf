import {createCrewMap, createInviteLink} from './support/crew';
import {createEmail, expect, test} from './support/fixtures';
import {openMapDetail} from './support/maps';
import type {Phone} from './support/Phone';
import type {ApiUser, PlaceSeed} from '../dev/seed/ApiUser';

const GOOD_SHADE = {name: 'Good shade', lat: 60.17561, lon: 24.94509};
const TAXI_CORNER = {name: 'Taxi corner', lat: 60.17338, lon: 24.94962};
const TENT = {name: 'My tent', lat: 60.17446, lon: 24.94571};

async function createCrew(
  createUser: (displayName: string) => Promise<ApiUser>,
  memberPlaces: PlaceSeed[],
) {
  const owner = await createUser('Aino');
  const member = await createUser('Mika');
  const map = await createCrewMap(owner, [member]);
  await member.addPlaces(map, memberPlaces);
  return {owner, member, map};
}

async function toggleVisibility({page}: Phone, placeName: string) {
  await page
    .getByRole('switch', {name: `Show ${placeName} to the crew`})
    .click();
}

test('acceptance 5: a place appears for the crew and vanishes when private again', async ({
  createUser,
  openPhone,
}) => {
  const {owner, member} = await createCrew(createUser, [GOOD_SHADE]);
  const ownerPhone = await openPhone(owner);
  const memberPhone = await openPhone(member);
  await openMapDetail(ownerPhone, 'Festival crew');
  await openMapDetail(memberPhone, 'Festival crew');
  await expect(ownerPhone.getText('Our blanket')).toBeVisible();
  await expect(ownerPhone.getText('Good shade')).toBeHidden();

  await toggleVisibility(memberPhone, 'Good shade');
  await expect(ownerPhone.getText('Good shade')).toBeVisible();

  await toggleVisibility(memberPhone, 'Good shade');
  await expect(ownerPhone.getText('Good shade')).toBeHidden();
});

test('a place made private leaves the cache of an offline member on reconnection', async ({
  createUser,
  openPhone,
}) => {
  const {owner, member, map} = await createCrew(createUser, [
    {...GOOD_SHADE, visibility: 'crew'},
  ]);
  const ownerPhone = await openPhone(owner);
  const memberPhone = await openPhone(member);
  const readStorage = () =>
    ownerPhone.page.evaluate(() => JSON.stringify(localStorage));
  await ownerPhone.setSwitches({isOffline: true});
  await openMapDetail(memberPhone, 'Festival crew');
  await toggleVisibility(memberPhone, 'Good shade');
  await expect.poll(() => owner.fetchPlaces(map)).toHaveLength(2);
  expect(await readStorage()).toContain('Good shade');

  await ownerPhone.setSwitches({isOffline: false});

  await expect.poll(readStorage).not.toContain('Good shade');
});

test('acceptance 6: a member who leaves keeps their 3 places in a personal map', async ({
  createUser,
  openPhone,
}) => {
  const {owner, member} = await createCrew(createUser, [
    {...GOOD_SHADE, visibility: 'crew'},
    {...TAXI_CORNER, visibility: 'crew'},
    TENT,
  ]);
  const ownerPhone = await openPhone(owner);
  const memberPhone = await openPhone(member);
  await openMapDetail(ownerPhone, 'Festival crew');
  await expect(ownerPhone.getText(/^(Good shade|Taxi corner)$/)).toHaveCount(2);

  await openMapDetail(memberPhone, 'Festival crew');
  await memberPhone.press('More actions');
  await memberPhone.press('Leave map');
  await expect(memberPhone.getText(/^Your 3 places move/)).toBeVisible();
  await memberPhone.press('Leave map');

  await expect(ownerPhone.getText(/^(Good shade|Taxi corner)$/)).toHaveCount(0);
  await openMapDetail(memberPhone, 'Festival crew');
  await expect(memberPhone.getText('Private map · 3 places')).toBeVisible();
  await expect(
    memberPhone.getText(/^(Good shade|Taxi corner|My tent)$/),
  ).toHaveCount(3);
});

test('an invite link continues through the sign-in of a new account', async ({
  createUser,
  openPhone,
}) => {
  const owner = await createUser('Aino');
  await owner.createMap({title: 'Picnics', colour: 'lime', places: [TENT]});
  const ownerPhone = await openPhone(owner);
  await openMapDetail(ownerPhone, 'Picnics');
  await ownerPhone.press('Invite');
  await ownerPhone.press('Make it a shared map');
  const link = await ownerPhone.getText(/\/i\/[\w-]{22}$/).innerText();

  const recipientPhone = await openPhone();
  await recipientPhone.launch(link);
  await recipientPhone.signIn(createEmail());
  await recipientPhone.getField('Display name').fill('Jo');
  await recipientPhone.press('Continue');
  await expect(recipientPhone.getText('Aino invited you to')).toBeVisible();
  await recipientPhone.press('Join map');
  await recipientPhone.press('Not now');

  await expect(recipientPhone.getButton('Picnics, switch map')).toBeVisible();
  await expect(ownerPhone.getText('2 of 50 people')).toBeVisible();
});

test('a removed member cannot rejoin with the old link', async ({
  createUser,
  openPhone,
}) => {
  const {owner, member, map} = await createCrew(createUser, []);
  const link = await createInviteLink(owner, map);
  const ownerPhone = await openPhone(owner);
  const memberPhone = await openPhone(member);
  await openMapDetail(memberPhone, 'Festival crew');

  await openMapDetail(ownerPhone, 'Festival crew');
  await ownerPhone.press(/^People on this map/);
  await ownerPhone.press('Remove Mika');
  await ownerPhone.press('Remove from map');
  await expect(memberPhone.getText('This map has gone')).toBeVisible();
  await memberPhone.openLink(link);

  await expect(memberPhone.getText('This invite was cancelled')).toBeVisible();
});
