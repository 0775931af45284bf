import isEqual from 'lodash/isEqual';

import type {EventDetails} from '@/api/curator';
import {
  getDeviceTimeZone,
  toTimestamp,
  toWallClock,
  type WallClock,
} from '@/screens/shared/curator/wallClock';
import type {Bbox} from '@/types/geo';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface EventFormValues {
  title: string;
  start: WallClock;
  end: WallClock;
  timeZone: string;
  bbox: Bbox;
}

/** A new event has no `bbox` until the curator frames one. */
export function getInitialValues(event: EventDetails | undefined) {
  if (event) {
    const {title, startsAt, endsAt, timeZone, bbox} = event;
    const start = toWallClock(startsAt, timeZone);
    return {title, start, end: toWallClock(endsAt, timeZone), timeZone, bbox};
  }
  const timeZone = getDeviceTimeZone();
  const {date} = toWallClock(Date.now() + DAY_MS, timeZone);
  return {
    title: '',
    start: {date, time: '12:00'},
    end: {date, time: '23:00'},
    timeZone,
  };
}

export function toEventDetails({
  start,
  end,
  ...values
}: EventFormValues): EventDetails {
  return {
    ...values,
    startsAt: toTimestamp(start, values.timeZone),
    endsAt: toTimestamp(end, values.timeZone),
  };
}

/** Leaves out untouched fields, which another curator may have changed since. */
export function getChangedDetails(
  initialValues: Partial<EventFormValues>,
  values: EventFormValues,
): Partial<EventDetails> {
  const hasChanged = (...names: (keyof EventFormValues)[]) =>
    names.some(name => !isEqual(initialValues[name], values[name]));
  const {title, bbox, ...schedule} = toEventDetails(values);
  return {
    ...(hasChanged('title') && {title}),
    ...(hasChanged('bbox') && {bbox}),
    ...(hasChanged('start', 'end', 'timeZone') && schedule),
  };
}
