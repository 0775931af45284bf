import {act, screen} from '@testing-library/react-native';

import {leaveMap} from '@/api/maps';
import {advanceTime, press, renderApp} from '@test/renderApp';
import {addMembers, createCrew, listMaps, type Crew} from '@test/support/crew';

let crew: Crew;

beforeEach(() => {
  crew = createCrew();
  crew.server.addPlace(crew.map, {name: 'Our blanket', visibility: 'crew'});
  crew.server.addPlace(crew.map, {ownerId: crew.member.id, visibility: 'crew'});
});

async function openDeleteAccount(account) {
  const services = await renderApp({server: crew.server, account});
  await press('Settings');
  await press('Delete account');
  return services;
}

async function chooseOutcome(label: string) {
  await press(/^Festival crew/);
  await press(label, 'radio');
}

async function deleteAccount() {
  await press('Delete my account');
  await press('Delete for good');
}

test('counts only the places that the user owns', async () => {
  await openDeleteAccount(crew.owner);

  expect(screen.getByText('Your 1 place is deleted')).toBeVisible();
});

test('exports the account data before deletion', async () => {
  const {share} = await openDeleteAccount(crew.owner);

  await press(/^Export your data first/);
  await press('Export as zip');

  expect(share.files).toHaveLength(1);
});

test('asks about an undecided map before the final confirmation', async () => {
  await openDeleteAccount(crew.owner);

  await press('Delete my account');

  expect(screen.getByText('What happens to “Festival crew”?')).toBeVisible();
});

test('needs no choice for a shared map without other members', async () => {
  const {server, member} = crew;
  server.addInvite(server.addMap(member));
  await openDeleteAccount(member);

  await press('Delete my account');

  expect(screen.getByText(/1 shared map is deleted\.$/)).toBeVisible();
});

test('transfers a map to the chosen member', async () => {
  await openDeleteAccount(crew.owner);
  await chooseOutcome('Hand over to Mika');

  await deleteAccount();

  expect(crew.map.ownerId).toBe(crew.member.id);
});

test('leaves the members of a deleted map a personal map', async () => {
  await openDeleteAccount(crew.owner);
  await chooseOutcome('Delete the map');

  await deleteAccount();

  expect(listMaps(crew, crew.member)).toEqual(['Festival crew: personal']);
});

test('asks again when the chosen member leaves', async () => {
  addMembers(crew, 1);
  await openDeleteAccount(crew.owner);
  await chooseOutcome('Hand over to Mika');

  void leaveMap(crew.server.createClient(crew.member), crew.map.id);
  await advanceTime();

  expect(await screen.findByText('Choose: hand over or delete')).toBeVisible();
});

test('says that nothing was deleted when the server refuses a transfer', async () => {
  await openDeleteAccount(crew.owner);
  await chooseOutcome('Hand over to Mika');
  crew.server.faults.failNext('DELETE /account', 400, 'invalid_request');

  await deleteAccount();

  expect(screen.getByText(/so nothing was deleted/)).toBeOnTheScreen();
});

test('keeps the account when the final confirmation is cancelled', async () => {
  await openDeleteAccount(crew.member);

  await press('Delete my account');
  await press('Keep my account');

  expect(crew.server.getRequests('DELETE /account')).toEqual([]);
});

test('returns to the sign-in screen', async () => {
  await openDeleteAccount(crew.member);

  await deleteAccount();

  expect(screen.getByLabelText('Email address')).toBeVisible();
});

test('leaves no place on the device', async () => {
  const {storage} = await openDeleteAccount(crew.member);

  await deleteAccount();

  const storedValues = storage.getKeys().map(key => storage.get(key));
  expect(storedValues.join()).not.toContain('Our blanket');
});

test('replaces the delete button with a notice while offline', async () => {
  const {network} = await openDeleteAccount(crew.member);

  act(() => network.setOnline(false));
  await advanceTime();

  expect(
    screen.getByText('No connection. Deleting your account needs a signal.'),
  ).toBeVisible();
  expect(screen.queryByText('Delete my account')).toBeNull();
});
