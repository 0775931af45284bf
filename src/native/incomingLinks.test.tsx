import notifee, {EventType} from '@notifee/react-native';
import {Linking} from 'react-native';

import {createIncomingLinks} from './incomingLinks';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {id: 'ping-1', data: {url: 'squarely://s/ping'}};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: {notification: NOTIFICATION},
};

const listener = jest.fn();
let links;

function emitForegroundEvent(event) {
  return notifee.onForegroundEvent.mock.lastCall[0](event);
}

beforeEach(() => {
  listener.mockClear();
  notifee.getInitialNotification.mockResolvedValue(null);
  Linking.getInitialURL.mockResolvedValue(null);
  links = createIncomingLinks();
});

test('returns the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('squarely://i/invite');

  expect(await links.getInitialUrl()).toBe('squarely://i/invite');
});

test('returns the URL of the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  expect(await links.getInitialUrl()).toBe('squarely://s/ping');
});

test('delivers a link that opens while the app runs', () => {
  links.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({url: 'squarely://m/guide'});

  expect(listener.mock.calls).toEqual([['squarely://m/guide']]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a tap from %s',
  async method => {
    links.subscribe(listener);

    await notifee[method].mock.lastCall[0](PRESS_EVENT);

    expect(listener.mock.calls).toEqual([['squarely://s/ping']]);
  },
);

test('holds a tap until there is a subscriber', async () => {
  await emitForegroundEvent(PRESS_EVENT);

  links.subscribe(listener);

  expect(listener.mock.calls).toEqual([['squarely://s/ping']]);
});

test('does not repeat the launching tap as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });
  links.subscribe(listener);
  await links.getInitialUrl();

  await emitForegroundEvent(PRESS_EVENT);

  expect(listener).not.toHaveBeenCalled();
});

test('ignores a dismissed notification', async () => {
  links.subscribe(listener);

  await emitForegroundEvent({...PRESS_EVENT, type: EventType.DISMISSED});

  expect(listener).not.toHaveBeenCalled();
});
