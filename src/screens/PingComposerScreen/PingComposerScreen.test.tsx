import {screen} from '@testing-library/react-native';

import {fetchPings} from '@/api/pings';
import {offsetPosition} from '@/geo';
import {decodeSquareCode, getSquareCenter} from '@/square';
import {fakeMap} from '@test/fakes/FakeMapView';
import {advanceTime, fillField, press, renderApp} from '@test/renderApp';
import {InMemoryServer} from '@test/server/InMemoryServer';

const SQUARE_CODE = 'river.lantern.27.XU093';
const POSITION = getSquareCenter(decodeSquareCode(SQUARE_CODE)!);

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
});

async function renderCrew() {
  const account = server.addUser();
  const member = server.addUser();
  const map = server.addMap(account, {title: 'Festival crew'});
  server.addMember(map, member);
  const tent = server.addPlace(map, {name: 'Tent'});
  const services = await renderApp({server, account});
  const fetchCrewPings = () => fetchPings(server.createClient(member), map.id);
  return {services, tent, fetchCrewPings};
}

async function openComposer() {
  fakeMap.pressGround(POSITION);
  await press('Ping');
}

test('explains pings when there is no shared map', async () => {
  await renderApp({server, account: server.addUser()});

  await press('Ping');

  expect(screen.getByText('Pings go to your crew')).toBeVisible();
});

test('asks for a square first when opened from the ping button', async () => {
  await renderCrew();

  await press('Ping');

  expect(screen.getByText('Tap the square to ping')).toBeVisible();
});

test('sends the square and the message', async () => {
  const {fetchCrewPings} = await renderCrew();
  await openComposer();

  await fillField('Message', 'By the big oak');
  await press('Ping 1 person');

  expect(await fetchCrewPings()).toMatchObject([
    {squareCode: SQUARE_CODE, message: 'By the big oak'},
  ]);
});

test('sends the square of a pin that is tapped, not the ground under the finger', async () => {
  const {tent, fetchCrewPings} = await renderCrew();
  await press('Ping');

  fakeMap.pressFeature('places', tent.id, offsetPosition(tent, 0, 10));
  await press('Ping 1 person');

  expect(await fetchCrewPings()).toMatchObject([{squareCode: tent.squareCode}]);
});

test('sends the chosen duration', async () => {
  await renderCrew();
  await openComposer();

  await press('60 min', 'radio');
  await press('Ping 1 person');

  expect(server.getRequests('POST /pings')[0].body).toMatchObject({
    durationMinutes: 60,
  });
});

test('refuses a message of 61 characters', async () => {
  await renderCrew();
  await openComposer();

  await fillField('Message', 'x'.repeat(61));
  await press('Ping 1 person');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 60 characters or fewer.',
  );
});

test('says that a ping cannot reach a suspended app', async () => {
  await renderCrew();
  await openComposer();

  await press('Ping 1 person');

  expect(screen.getByText(/^A ping can’t wake Squarely/)).toBeVisible();
});

test('cancels a sent ping', async () => {
  const {fetchCrewPings} = await renderCrew();
  await openComposer();
  await press('Ping 1 person');

  await press('Cancel ping');

  expect(await fetchCrewPings()).toEqual([]);
});

test('says that a ping was cancelled', async () => {
  await renderCrew();
  await openComposer();
  await press('Ping 1 person');

  await press('Cancel ping');

  expect(screen.getByText('Ping cancelled')).toBeOnTheScreen();
});

test('reports a ping as not sent after two minutes without a connection', async () => {
  await renderCrew();
  await openComposer();
  server.setReachable(false);
  await press('Ping 1 person');
  await advanceTime(121_000);
  expect(screen.getByRole('heading', {name: 'Ping not sent'})).toBeVisible();
});

test('shares a ping that was not sent as text', async () => {
  const {services} = await renderCrew();
  await openComposer();
  server.setReachable(false);
  await press('Ping 1 person');
  await advanceTime(121_000);

  await press('Share as text');

  expect(services.share.texts[0]).toContain(`Meet me here\n${SQUARE_CODE}`);
});

test('asks for the notification permission after the first ping', async () => {
  const {services} = await renderCrew();
  await openComposer();
  await press('Ping 1 person');

  await press('Done');
  await press('Turn on notifications');

  expect(services.push.promptCount).toBe(1);
});
