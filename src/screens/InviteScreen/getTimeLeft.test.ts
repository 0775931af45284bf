import {getTimeLeft} from './getTimeLeft';

const NOW_MS = Date.parse('2027-06-01T12:00:00Z');

test.each([
  ['2027-06-08T11:59:58Z', 7, 'day'],
  ['2027-06-08T12:00:30Z', 7, 'day'],
  ['2027-06-02T12:00:00Z', 1, 'day'],
  ['2027-06-02T11:00:00Z', 23, 'hour'],
  ['2027-06-01T12:59:00Z', 59, 'minute'],
  ['2027-06-01T12:00:05Z', 1, 'minute'],
])('rounds the time until %s to %i × %s', (expiresAt, count, unit) => {
  expect(getTimeLeft(expiresAt, NOW_MS)).toEqual({unit, count});
});
