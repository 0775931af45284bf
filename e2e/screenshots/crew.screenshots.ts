import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_MAP_COUNT,
  MAX_MAP_TITLE_LENGTH,
  MAX_MEMBER_COUNT,
} from '@/api/limits';

import type {ApiUser} from '../../dev/seed/ApiUser';
import {DELIVERIES, FESTIVAL_CREW, MEMBER_PLACES} from '../../dev/seed/maps';
import {createCrewMap, createInviteLink} from '../support/crew';
import {test} from '../support/fixtures';
import {openMapDetail} from '../support/maps';
import {
  captureOnceVisible,
  captureScreen,
  padMapSeed,
  padText,
} from '../support/screenshots';

async function createCrew(createUser: (name: string) => Promise<ApiUser>) {
  const createPaddedUser = (name: string) =>
    createUser(padText(name, MAX_DISPLAY_NAME_LENGTH));
  const owner = await createPaddedUser('Aino');
  const member = await createPaddedUser('Mika');
  const others = await Promise.all(
    ['Jo', 'Sanna', 'Theo'].map(createPaddedUser),
  );
  const map = await createCrewMap(
    owner,
    [member, ...others],
    padText(FESTIVAL_CREW.title, MAX_MAP_TITLE_LENGTH),
  );
  await member.addPlaces(map, MEMBER_PLACES);
  return {owner, member, map};
}

test('the owner of a shared map', async ({createUser, openPhone}) => {
  const {owner, map} = await createCrew(createUser);
  const personalMap = await owner.createMap(padMapSeed(DELIVERIES));
  const phone = await openPhone(owner);

  await openMapDetail(phone, personalMap.title);
  await phone.press('Invite');
  await captureScreen(phone, 'invite-confirm');

  await phone.setSwitches({isOffline: true});
  await phone.press('Make it a shared map');
  await captureOnceVisible(phone, /^Check your signal/, 'invite-offline');

  await phone.setSwitches({isOffline: false});
  await phone.press('Cancel this invite');
  await captureScreen(phone, 'invite-revoke');

  await phone.press('Cancel invite');
  await captureOnceVisible(phone, 'No open invite', 'invite-revoked');

  await phone.press('Back');
  await phone.press(/^People on this map/);
  await captureScreen(phone, 'members-alone');

  await phone.launch();
  await openMapDetail(phone, map.title);
  await phone.press('More actions');
  await phone.press('Delete map');
  await captureScreen(phone, 'shared-map-delete');

  await phone.press('Cancel');
  await phone.press(/^People on this map/);
  await captureScreen(phone, 'members');

  await phone.press(/^Remove Mika/);
  await captureScreen(phone, 'members-remove');

  await phone.press('Cancel');
  await phone.press('Invite friends');
  await captureOnceVisible(phone, 'Expires in 7 days', 'invite');

  for (let count = 5; count < MAX_MEMBER_COUNT; count += 1) {
    await owner.addMembers(map, [await createUser('Guest')]);
  }
  await captureOnceVisible(phone, 'This map is full', 'invite-full');
});

test('a member of a shared map', async ({createUser, openPhone}) => {
  const {owner, member, map} = await createCrew(createUser);
  const phone = await openPhone(member);

  await phone.openLink(await createInviteLink(owner, map));
  await captureOnceVisible(phone, 'You’re already on this map', 'join-joined');

  await phone.press('Show on map');
  await openMapDetail(phone, map.title);
  await phone.press('More actions');
  await phone.press('Leave map');
  await captureScreen(phone, 'shared-map-leave');

  await phone.press('Cancel');
  await phone.press('People');
  await phone.setSwitches({isOffline: true});
  await captureScreen(phone, 'members-offline');
});

test('opening an invite', async ({createUser, openPhone}) => {
  const {owner, map} = await createCrew(createUser);
  const link = await createInviteLink(owner, map);
  const recipient = await createUser(padText('Noor', MAX_DISPLAY_NAME_LENGTH));
  const phone = await openPhone(recipient);

  await phone.openLink(link.slice(0, -1));
  await captureOnceVisible(phone, 'We can’t find this invite', 'join-unknown');

  // The server's clock cannot be advanced, so the status is replaced in transit.
  for (const status of ['expired', 'revoked', 'full']) {
    await phone.press('Close');
    await phone.page.route(
      '**/api/invites/*',
      async route => {
        const response = await route.fetch();
        await route.fulfill({
          response,
          json: {...(await response.json()), status},
        });
      },
      {times: 1},
    );
    await phone.openLink(link);
    await captureOnceVisible(phone, /^This (invite|map) /, `join-${status}`);
  }

  await phone.press('Retry');
  await captureOnceVisible(phone, 'Join map', 'join');

  for (let count = 0; count < MAX_MAP_COUNT; count += 1) {
    await recipient.createMap({title: `Round ${count + 1}`, colour: 'blue'});
  }
  await captureOnceVisible(phone, 'Go to your maps', 'join-map-limit');
});

test('privacy, credits and deleting the account', async ({
  createUser,
  openPhone,
}) => {
  const {owner, member} = await createCrew(createUser);
  const marketMap = await owner.createMap(
    padMapSeed({title: 'Sunday market', colour: 'pink'}),
  );
  await owner.addMembers(marketMap, [member]);
  const phone = await openPhone(owner);

  await phone.press('Settings');
  await phone.press('Credits');
  await captureScreen(phone, 'credits');

  await phone.press('Back');
  await phone.press('What Squarely stores');
  await captureScreen(phone, 'privacy');

  await phone.press('Delete account');
  await phone.press(/^Festival crew/);
  await captureScreen(phone, 'delete-account-choice');

  await phone.page.getByRole('radio', {name: 'Hand over to Mika'}).click();
  await captureScreen(phone, 'delete-account');

  await phone.press(/^Sunday market/);
  await phone.page.getByRole('radio', {name: 'Delete the map'}).click();
  await phone.press('Delete my account');
  await captureScreen(phone, 'delete-account-confirm');

  await phone.press('Keep my account');
  await phone.setSwitches({isOffline: true});
  await captureScreen(phone, 'delete-account-offline');
});
