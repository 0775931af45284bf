import {valibotResolver} from '@hookform/resolvers/valibot';
import {useEffect, useEffectEvent, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {MAX_EVENT_TITLE_LENGTH, type CuratorEvent} from '@/api/curator';
import {useTextSchema} from '@/hooks/useTextSchema';
import {isSkippedTime, toTimestamp} from '@/screens/shared/curator/wallClock';
import type {RouteParams} from '@/types/navigation';

import {getInitialValues, type EventFormValues} from './eventFormValues';

const WALL_CLOCK_SCHEMA = v.object({date: v.string(), time: v.string()});
const SCHEDULE_PATHS = [['start'], ['end'], ['timeZone']] as const;

function useEventSchema() {
  const {t} = useTranslation();
  const areaRequired = t('curator.form.areaRequired');
  const skippedTime = t('curator.form.skippedTime');
  return v.pipe(
    v.object({
      title: useTextSchema(
        MAX_EVENT_TITLE_LENGTH,
        t('curator.form.titleRequired'),
      ),
      start: WALL_CLOCK_SCHEMA,
      end: WALL_CLOCK_SCHEMA,
      timeZone: v.string(),
      bbox: v.tuple(
        [v.number(), v.number(), v.number(), v.number()],
        areaRequired,
      ),
    }),
    v.forward(
      v.partialCheck(
        SCHEDULE_PATHS,
        ({start, timeZone}) => !isSkippedTime(start, timeZone),
        skippedTime,
      ),
      ['start'],
    ),
    v.forward(
      v.partialCheck(
        SCHEDULE_PATHS,
        ({end, timeZone}) => !isSkippedTime(end, timeZone),
        skippedTime,
      ),
      ['end'],
    ),
    v.forward(
      v.partialCheck(
        SCHEDULE_PATHS,
        ({start, end, timeZone}) =>
          toTimestamp(end, timeZone) > toTimestamp(start, timeZone),
        t('curator.form.endNotAfterStart'),
      ),
      ['end'],
    ),
  );
}

/** The picker screens return `timeZone` and `bbox` as route params. */
export function useEventForm(
  event: CuratorEvent | undefined,
  {timeZone, bbox}: RouteParams['CuratorEventForm'],
) {
  const [initialValues] = useState(() => getInitialValues(event));
  const form = useForm<EventFormValues>({
    resolver: valibotResolver(useEventSchema()),
    defaultValues: initialValues,
  });
  const {isSubmitted} = form.formState;

  /** Validates every field again, because the schedule's fields depend on each other. */
  const changeValue: typeof form.setValue = (name, value) => {
    form.setValue(name, value, {shouldDirty: true});
    if (isSubmitted) {
      void form.trigger();
    }
  };
  const applyPickedValue = useEffectEvent(changeValue);

  useEffect(() => {
    if (timeZone) {
      applyPickedValue('timeZone', timeZone);
    }
    if (bbox) {
      applyPickedValue('bbox', bbox);
    }
  }, [timeZone, bbox]);

  return {form, initialValues, changeValue};
}
