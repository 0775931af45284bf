// Moment Timezone bundles its zone data. On Hermes, Intl throws for any zone
// that the operating system lacks.
import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

/** What a clock in some time zone shows, as `2027-06-04` and `16:00`. */
export interface WallClock {
  date: string;
  time: string;
}

export function getDeviceTimeZone(): string {
  return moment.tz.guess(true);
}

export function toWallClock(
  timestamp: string | number,
  timeZone: string,
): WallClock {
  const zonedTime = moment.tz(timestamp, timeZone);
  return {
    date: zonedTime.format(DATE_FORMAT),
    time: zonedTime.format(TIME_FORMAT),
  };
}

/** A time that occurs twice, when daylight saving ends, is its first occurrence. */
export function toTimestamp({date, time}: WallClock, timeZone: string): string {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

/** Whether the clocks jump over `wallClock` when daylight saving starts. */
export function isSkippedTime(wallClock: WallClock, timeZone: string): boolean {
  const {time} = toWallClock(toTimestamp(wallClock, timeZone), timeZone);
  return time !== wallClock.time;
}

/** The offset at noon on `date`, as `+03:00`. */
export function formatUtcOffset(timeZone: string, date: string): string {
  return moment.tz(`${date}T12:00`, timeZone).format('Z');
}

/** `Buenos Aires` for `America/Argentina/Buenos_Aires`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}
