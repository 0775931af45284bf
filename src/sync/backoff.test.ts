import {getBackoffDelayMs} from './backoff';

afterEach(() => jest.restoreAllMocks());

test('doubles with each failure, up to a minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect([1, 2, 3, 7, 5000].map(count => getBackoffDelayMs(count))).toEqual([
    1000, 2000, 4000, 60_000, 60_000,
  ]);
});

test('jitter removes up to half of the delay', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getBackoffDelayMs(3)).toBe(2000);
});
