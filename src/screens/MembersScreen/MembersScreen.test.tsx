import {screen} from '@testing-library/react-native';

import {removeMember} from '@/api/maps';
import {advanceTime, press} from '@test/renderApp';
import {
  addMembers,
  createCrew,
  listMaps,
  renderMapDetail,
  type Crew,
} from '@test/support/crew';

let crew: Crew;

beforeEach(() => {
  crew = createCrew();
});

async function openMembers(account) {
  await renderMapDetail(crew, account);
  await press(/^People on this map/);
}

test('counts only the places that a member shows to the crew', async () => {
  crew.server.addPlace(crew.map, {visibility: 'crew'});
  crew.server.addPlace(crew.map, {visibility: 'private'});

  await openMembers(crew.owner);

  expect(screen.getByText(/^1 place · Joined/)).toBeVisible();
});

test('says what a removal does to places and invites', async () => {
  await openMembers(crew.owner);

  await press('Remove Mika');

  expect(
    screen.getByText(
      /^Their places go with them.* Open invites .* stop working/,
    ),
  ).toBeVisible();
});

test('keeps the member when the removal is cancelled', async () => {
  await openMembers(crew.owner);

  await press('Remove Mika');
  await press('Cancel');

  expect(listMaps(crew, crew.member)).toEqual(['Festival crew: shared']);
});

test('removes a member after the confirmation', async () => {
  await openMembers(crew.owner);

  await press('Remove Mika');
  await press('Remove from map');

  expect(screen.queryByText('Mika')).toBeNull();
  expect(screen.getByText('Just you so far')).toBeVisible();
});

test('offers no removal of the owner', async () => {
  await openMembers(crew.owner);

  expect(screen.queryByRole('button', {name: 'Remove Aino'})).toBeNull();
});

test('offers a member neither Invite nor Remove', async () => {
  addMembers(crew, 1);

  await openMembers(crew.member);

  expect(screen.getByText(/^Only the owner can invite/)).toBeVisible();
  expect(screen.queryByRole('button', {name: /^(Invite|Remove)/})).toBeNull();
});

test('replaces Invite with a notice at 50 members', async () => {
  addMembers(crew, 48);

  await openMembers(crew.owner);

  expect(screen.getByText(/^This map is full/)).toBeVisible();
  expect(screen.queryByText('Invite friends')).toBeNull();
});

test('tells a member who is removed while the screen is open', async () => {
  const {server, owner, member, map} = crew;
  await openMembers(member);

  void removeMember(server.createClient(owner), map.id, member.id);
  await advanceTime();

  expect(await screen.findByText('This map has gone')).toBeVisible();
});
