import {act, screen} from '@testing-library/react-native';

import {advanceTime, press} from '@test/renderApp';
import {
  addMembers,
  createCrew,
  renderMapDetail,
  type Crew,
} from '@test/support/crew';

const LINK_PATTERN = /^https:\/\/squarely\.test\/i\//;

let crew: Crew;

beforeEach(() => {
  crew = createCrew();
});

async function openInvite() {
  const services = await renderMapDetail(crew, crew.owner);
  await press('Invite');
  await advanceTime();
  return services;
}

async function revokeInvite() {
  await press('Cancel this invite');
  await press('Cancel invite');
}

function addInviteExpiringIn(durationMs: number) {
  const expiresAt = new Date(Date.now() + durationMs).toISOString();
  crew.server.addInvite(crew.map, {expiresAt});
}

function getRevokedFlags() {
  return crew.server.database.invites.map(invite => invite.isRevoked);
}

test('creates a link that lasts 7 days', async () => {
  await openInvite();

  expect(screen.getByText(LINK_PATTERN)).toBeVisible();
  expect(screen.getByText('Expires in 7 days')).toBeVisible();
});

test('reuses an open invite', async () => {
  crew.server.addInvite(crew.map, {token: 'open-token'});
  const {share} = await openInvite();

  await press('Share with another app');

  expect(share.texts).toEqual([
    'Join my map “Festival crew” on Squarely:\nhttps://squarely.test/i/open-token',
  ]);
});

test('offers a new link on the last day of an invite', async () => {
  addInviteExpiringIn(3 * 3_600_000);
  await openInvite();

  await press('Make a new link');

  expect(screen.getByText('Expires in 7 days')).toBeVisible();
});

test('hides a link that expires while it is shown', async () => {
  addInviteExpiringIn(20_000);
  await openInvite();
  expect(screen.getByText(LINK_PATTERN)).toBeVisible();

  await advanceTime(30_000);

  expect(screen.queryByText(LINK_PATTERN)).toBeNull();
});

test('also revokes an invite that another device created', async () => {
  await openInvite();
  crew.server.addInvite(crew.map);

  await revokeInvite();

  expect(getRevokedFlags()).toEqual([true, true]);
  expect(screen.getByText('No open invite')).toBeVisible();
});

test('does not replace a revoked invite on reconnection', async () => {
  const {network} = await openInvite();
  await revokeInvite();

  act(() => network.setOnline(false));
  act(() => network.setOnline(true));
  await advanceTime();

  expect(getRevokedFlags()).toEqual([true]);
});

test('keeps the link on screen when revoking fails', async () => {
  await openInvite();
  crew.server.setReachable(false);

  await revokeInvite();

  expect(screen.getByText(/This needs a signal/)).toBeOnTheScreen();
  expect(screen.getByText(LINK_PATTERN)).toBeVisible();
});

test('creates the link once the connection returns', async () => {
  const {network} = await renderMapDetail(crew, crew.owner);
  act(() => network.setOnline(false));
  await press('Invite');
  expect(await screen.findByText(/^Check your signal/)).toBeVisible();

  act(() => network.setOnline(true));

  expect(await screen.findByText(LINK_PATTERN)).toBeVisible();
});

test('creates no invite for a map with 50 members', async () => {
  addMembers(crew, 48);

  await openInvite();

  expect(screen.getByText('This map is full')).toBeVisible();
  expect(crew.server.database.invites).toEqual([]);
});

test('offers notifications when the screen closes', async () => {
  await openInvite();

  await press('Back');

  expect(screen.getByText('Know when your crew pings')).toBeVisible();
});
