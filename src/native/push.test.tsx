import notifee from '@notifee/react-native';
import {Platform} from 'react-native';
import {checkNotifications} from 'react-native-permissions';

import {createFakeStorage} from '@test/fakes/fakeStorage';

import {createPushService} from './push';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const socketListeners = new Set();
const registration = {
  channelName: 'Pings',
  subscribe(listener) {
    socketListeners.add(listener);
    return () => socketListeners.delete(listener);
  },
};
let push;

async function receiveMessage(overrides) {
  const message = {
    id: 'ping-1',
    title: 'Mika sent a ping',
    body: 'By the gate',
    url: 'squarely://s/ping',
    expiresAtMs: Date.parse('2027-06-01T12:15:00Z'),
    ...overrides,
  };
  socketListeners.forEach(listener => listener(message));
  await jest.runAllTimersAsync();
}

function getDisplayedNotifications() {
  return notifee.displayNotification.mock.calls.flat();
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: Date.parse('2027-06-01T12:00:00Z')});
  checkNotifications.mockResolvedValue({status: 'granted'});
  socketListeners.clear();
  push = createPushService(createFakeStorage());
  await push.register(registration);
});

test('displays a message with the URL that a tap opens', async () => {
  await receiveMessage();

  expect(getDisplayedNotifications()).toMatchObject([
    {id: 'ping-1', title: 'Mika sent a ping', data: {url: 'squarely://s/ping'}},
  ]);
});

test('has Android remove the notification when the ping expires', async () => {
  await receiveMessage();

  expect(getDisplayedNotifications()[0].android.timeoutAfter).toBe(900_000);
});

test.each([
  ['android', '&lt;b>Tea &amp; cake'],
  ['ios', '<b>Tea & cake'],
])('shows markup as typed on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await receiveMessage({body: '<b>Tea & cake'});

  expect(getDisplayedNotifications()[0].body).toBe(expectedBody);
});

test('does not display an expired message', async () => {
  await receiveMessage({expiresAtMs: Date.parse('2027-06-01T12:00:00Z')});

  expect(getDisplayedNotifications()).toEqual([]);
});

test('only reports a message while notifications are blocked', async () => {
  checkNotifications.mockResolvedValue({status: 'blocked'});
  const listener = jest.fn();
  push.onMessage(listener);

  await receiveMessage();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(getDisplayedNotifications()).toEqual([]);
});

test('displays nothing after unregister', async () => {
  await push.unregister();

  await receiveMessage();

  expect(getDisplayedNotifications()).toEqual([]);
});

test('removes the notifications that are not retained', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([
    {id: 'active'},
    {id: 'cancelled'},
  ]);

  await push.retainNotifications(['active']);

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([
    ['cancelled'],
  ]);
});

test('keeps the device token across restarts', async () => {
  const storage = createFakeStorage();
  const first = await createPushService(storage).register(registration);

  const second = await createPushService(storage).register(registration);

  expect(second.token).toBe(first.token);
});

test('issues a new device token after unregister', async () => {
  const first = await push.register(registration);
  await push.unregister();

  const second = await push.register(registration);

  expect(second.token).not.toBe(first.token);
});
