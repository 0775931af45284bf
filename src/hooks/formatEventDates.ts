import type {TFunction} from 'i18next';
import moment from 'moment-timezone';

import type {EventMap} from '@/api/events';

export type EventDates = Pick<EventMap, 'startsAt' | 'endsAt' | 'timeZone'>;

const DATE_FORMAT = 'D MMM';
const DATE_WITH_YEAR_FORMAT = 'D MMM YYYY';
// Any further ahead, a weekday's name could mean today.
const MAX_WEEKDAY_DISTANCE_DAYS = 6;

/** "4–21 Dec", "On now · until Sunday" or "Ended 21 Dec", in the event's time zone. */
export function formatEventDates(
  {startsAt, endsAt, timeZone}: EventDates,
  nowMs: number,
  t: TFunction,
): string {
  const now = moment.tz(nowMs, timeZone);
  const first = moment.tz(startsAt, timeZone);
  // An event that ends at midnight does not run on the day that begins then.
  const last = moment.tz(endsAt, timeZone).subtract(1, 'millisecond');
  const end = last.format(
    last.isSame(now, 'year') ? DATE_FORMAT : DATE_WITH_YEAR_FORMAT,
  );

  if (now.isAfter(last)) {
    return t('events.dates.ended', {end});
  }
  if (now.isSameOrAfter(first)) {
    if (last.isSame(now, 'day')) {
      const endTime = moment.tz(endsAt, timeZone).format('HH:mm');
      return t('events.dates.onNow', {end: endTime});
    }
    const endsThisWeek = last.diff(now, 'days') < MAX_WEEKDAY_DISTANCE_DAYS;
    return t('events.dates.onNow', {
      end: endsThisWeek ? last.format('dddd') : end,
    });
  }
  if (first.isSame(last, 'day')) {
    return end;
  }
  if (first.isSame(last, 'month')) {
    return t('events.dates.dayRange', {start: first.format('D'), end});
  }
  const start = first.format(
    first.isSame(last, 'year') ? DATE_FORMAT : DATE_WITH_YEAR_FORMAT,
  );
  return t('events.dates.dateRange', {start, end});
}
