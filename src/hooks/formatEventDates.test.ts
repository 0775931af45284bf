import {i18n} from '@/locales/i18n';

import {formatEventDates} from './formatEventDates';

const FRIDAY_NOON_MS = Date.parse('2027-06-04T12:00:00+03:00');

function formatDates(startsAt, endsAt, timeZone = 'Europe/Helsinki') {
  return formatEventDates({startsAt, endsAt, timeZone}, FRIDAY_NOON_MS, i18n.t);
}

test.each([
  ['one day', '2027-12-04T10:00Z', '2027-12-04T18:00Z', '4 Dec'],
  ['days of one month', '2027-12-04T10:00Z', '2027-12-21T18:00Z', '4–21 Dec'],
  ['two months', '2027-11-30T10:00Z', '2027-12-02T18:00Z', '30 Nov – 2 Dec'],
  ['next year', '2028-03-04T10:00Z', '2028-03-05T18:00Z', '4–5 Mar 2028'],
  ['the past', '2027-06-01T10:00Z', '2027-06-02T18:00Z', 'Ended 2 Jun'],
])('formats an event in %s', (_name, startsAt, endsAt, expected) => {
  expect(formatDates(startsAt, endsAt)).toBe(expected);
});

test.each([
  ['2027-06-04T20:00Z', 'On now · until 23:00'],
  ['2027-06-06T20:00Z', 'On now · until Sunday'],
  ['2027-06-11T06:00Z', 'On now · until 11 Jun'],
])('formats a running event that ends at %s as "%s"', (endsAt, expected) => {
  expect(formatDates('2027-06-03T10:00Z', endsAt)).toBe(expected);
});

test('names both years of an event that spans New Year', () => {
  expect(formatDates('2027-12-30T10:00Z', '2028-01-02T10:00Z')).toBe(
    '30 Dec 2027 – 2 Jan 2028',
  );
});

test('uses the dates of the event’s own time zone', () => {
  expect(
    formatDates('2027-12-04T20:00Z', '2027-12-05T02:00Z', 'Pacific/Auckland'),
  ).toBe('5 Dec');
});

test('leaves out the day that begins when the event ends', () => {
  expect(formatDates('2027-12-04T10:00Z', '2027-12-05T00:00+02:00')).toBe(
    '4 Dec',
  );
});
