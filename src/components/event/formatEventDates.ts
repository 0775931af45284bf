import type {TFunction} from 'i18next';
import memoize from 'lodash/memoize';

import type {EventMap} from '@/api/events';

export type EventDates = Pick<EventMap, 'startsAt' | 'endsAt' | 'timeZone'>;

// Any further ahead, a weekday's name could mean today.
const MAX_WEEKDAY_DISTANCE_MS = 6 * 24 * 60 * 60 * 1000;

const DATE_FORMATS = {
  time: {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'},
  weekday: {weekday: 'long'},
  day: {day: 'numeric'},
  year: {year: 'numeric'},
  dayMonth: {day: 'numeric', month: 'short'},
  monthYear: {month: 'short', year: 'numeric'},
  date: {day: 'numeric', month: 'short', year: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

// Creating a formatter takes milliseconds on Android.
const getFormatter = memoize(
  (format: DateFormat, timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {...DATE_FORMATS[format], timeZone}),
  (format, timeZone) => `${format} ${timeZone}`,
);

/** "4–21 Dec", "On now · until Sunday" or "Ended 21 Dec", in the event's time zone. */
export function formatEventDates(
  {startsAt, endsAt, timeZone}: EventDates,
  nowMs: number,
  t: TFunction,
): string {
  const formatTime = (format: DateFormat, timeMs: number) =>
    getFormatter(format, timeZone).format(timeMs);
  const startMs = Date.parse(startsAt);
  const endMs = Date.parse(endsAt);
  // An event that ends at midnight does not run on the day that begins then.
  const lastMs = endMs - 1;
  const endsInSame = (format: DateFormat, timeMs: number) =>
    formatTime(format, timeMs) === formatTime(format, lastMs);
  const end = formatTime(
    endsInSame('year', nowMs) ? 'dayMonth' : 'date',
    lastMs,
  );

  if (nowMs >= endMs) {
    return t('events.dates.ended', {end});
  }
  if (nowMs >= startMs) {
    if (endsInSame('date', nowMs)) {
      return t('events.dates.onNow', {end: formatTime('time', endMs)});
    }
    const endsThisWeek = lastMs - nowMs < MAX_WEEKDAY_DISTANCE_MS;
    return t('events.dates.onNow', {
      end: endsThisWeek ? formatTime('weekday', lastMs) : end,
    });
  }
  if (endsInSame('date', startMs)) {
    return end;
  }
  if (endsInSame('monthYear', startMs)) {
    return t('events.dates.dayRange', {start: formatTime('day', startMs), end});
  }
  const startFormat = endsInSame('year', startMs) ? 'dayMonth' : 'date';
  return t('events.dates.dateRange', {
    start: formatTime(startFormat, startMs),
    end,
  });
}
