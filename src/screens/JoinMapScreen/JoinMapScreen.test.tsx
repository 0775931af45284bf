import {act, screen} from '@testing-library/react-native';
import range from 'lodash/range';

import {advanceTime, press, renderApp} from '@test/renderApp';
import type {StoredInvite} from '@test/server/Database';
import {addMembers, createCrew, type Crew, listMaps} from '@test/support/crew';

let crew: Crew;
let invite: StoredInvite;
let recipient;

beforeEach(() => {
  crew = createCrew();
  invite = crew.server.addInvite(crew.map);
  recipient = crew.server.addUser({displayName: 'Jo'});
});

async function openInviteLink({
  account = recipient,
  token = invite.token,
  isReachable = true,
} = {}) {
  const {incomingLinks} = await renderApp({server: crew.server, account});
  act(() => {
    crew.server.setReachable(isReachable);
    incomingLinks.openUrl(`https://squarely.test/i/${token}`);
  });
  await advanceTime();
}

test('shows the map and the inviter', async () => {
  await openInviteLink();

  expect(screen.getByText('Aino invited you to')).toBeVisible();
  expect(screen.getByText('Festival crew')).toBeVisible();
});

test('does not join until the user confirms', async () => {
  await openInviteLink();

  expect(listMaps(crew, recipient)).toEqual([]);
});

test('makes the joined map the active one', async () => {
  crew.server.addMap(recipient, {title: 'Deliveries'});
  await openInviteLink();

  await press('Join map');
  await press('Not now');

  expect(
    screen.getByRole('button', {name: 'Festival crew, switch map'}),
  ).toBeVisible();
});

test('offers notifications after joining', async () => {
  await openInviteLink();

  await press('Join map');

  expect(screen.getByText('Know when your crew pings')).toBeVisible();
});

test('says that an invite has expired', async () => {
  invite.expiresAt = '2020-01-01T00:00:00Z';

  await openInviteLink();

  expect(screen.getByText('This invite has expired')).toBeVisible();
});

test('says that an invite was revoked after it was opened', async () => {
  await openInviteLink();
  invite.isRevoked = true;

  await press('Join map');

  expect(screen.getByText('This invite was cancelled')).toBeVisible();
});

test('says that a map with 50 members is full', async () => {
  addMembers(crew, 48);

  await openInviteLink();

  expect(screen.getByText('This map is full')).toBeVisible();
});

test('tells an existing member that they have joined', async () => {
  await openInviteLink({account: crew.member});
  expect(screen.getByText('You’re already on this map')).toBeVisible();
});

test('takes an existing member to the map', async () => {
  await openInviteLink({account: crew.member});

  await press('Show on map');

  expect(
    screen.getByRole('button', {name: 'Festival crew, switch map'}),
  ).toBeVisible();
});

test('says that a token is unknown', async () => {
  await openInviteLink({token: 'truncated'});

  expect(screen.getByText('We can’t find this invite')).toBeVisible();
});

test('loads the invite on Retry after a connection failure', async () => {
  await openInviteLink({isReachable: false});
  crew.server.setReachable(true);

  await press('Retry');

  expect(screen.getByRole('button', {name: 'Join map'})).toBeVisible();
});

test('replaces Join with a notice for a user with 200 maps', async () => {
  range(200).forEach(() => crew.server.addMap(recipient));

  await openInviteLink();

  expect(screen.getByText(/^You have 200 maps/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Join map'})).toBeNull();
});
