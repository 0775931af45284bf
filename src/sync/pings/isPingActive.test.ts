import {buildPing} from '@test/factories';

import {isPingActive} from './isPingActive';

const expiresAt = '2027-06-01T12:15:00Z';

test('shows a ping until expiresAt', () => {
  expect(
    isPingActive(buildPing({expiresAt}), Date.parse('2027-06-01T12:14:59Z')),
  ).toBe(true);
});

test('hides a ping from expiresAt on', () => {
  expect(
    isPingActive(buildPing({expiresAt}), Date.parse('2027-06-01T12:15:00Z')),
  ).toBe(false);
});

test('hides a cancelled ping', () => {
  expect(
    isPingActive(
      buildPing({expiresAt, cancelled: true}),
      Date.parse('2027-06-01T12:01:00Z'),
    ),
  ).toBe(false);
});
