import {
  formatUtcOffset,
  isSkippedTime,
  toTimestamp,
  toWallClock,
} from './wallClock';

const CONVERSIONS = [
  ['Europe/Helsinki', '2027-03-27', '16:00', '2027-03-27T14:00:00.000Z'],
  ['Europe/Helsinki', '2027-03-28', '16:00', '2027-03-28T13:00:00.000Z'],
  ['America/New_York', '2027-07-01', '00:00', '2027-07-01T04:00:00.000Z'],
  ['Asia/Kathmandu', '2027-07-01', '02:00', '2027-06-30T20:15:00.000Z'],
  ['Australia/Lord_Howe', '2027-07-01', '12:00', '2027-07-01T01:30:00.000Z'],
];

test.each(CONVERSIONS)(
  'converts %s %s %s to %s',
  (timeZone, date, time, timestamp) => {
    expect(toTimestamp({date, time}, timeZone)).toBe(timestamp);
  },
);

test.each(CONVERSIONS)(
  'reads %s %s %s from %s',
  (timeZone, date, time, timestamp) => {
    expect(toWallClock(timestamp, timeZone)).toEqual({date, time});
  },
);

test('takes the first occurrence of a time that repeats', () => {
  expect(
    toTimestamp({date: '2027-10-31', time: '03:30'}, 'Europe/Helsinki'),
  ).toBe('2027-10-31T00:30:00.000Z');
});

test.each([
  ['02:45', false],
  ['03:00', true],
  ['03:45', true],
  ['04:00', false],
])(
  'isSkippedTime at %s on the night daylight saving starts is %s',
  (time, expected) => {
    expect(isSkippedTime({date: '2027-03-28', time}, 'Europe/Helsinki')).toBe(
      expected,
    );
  },
);

test('gives the UTC offset on the given date', () => {
  expect(formatUtcOffset('Europe/London', '2027-07-01')).toBe('+01:00');
});
