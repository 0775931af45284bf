import Globe from 'lucide-react-native/icons/globe';
import Scan from 'lucide-react-native/icons/scan';
import {useState} from 'react';
import {useController, useWatch, type FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {
  createEvent,
  MAX_EVENT_TITLE_LENGTH,
  updateEvent,
  type CuratorEvent,
} from '@/api/curator';
import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {ScreenFrame} from '@/components/ScreenFrame';
import {showToast} from '@/components/showToast';
import {useDiscardGuard} from '@/modals/useDiscardGuard';
import {EventLoader} from '@/screens/shared/curator/components/EventLoader';
import {useEventAction} from '@/screens/shared/curator/useEventAction';
import {useFormatArea} from '@/screens/shared/curator/useFormatArea';
import {
  formatUtcOffset,
  getTimeZoneCity,
  type WallClock,
} from '@/screens/shared/curator/wallClock';
import type {ScreenProps} from '@/types/navigation';

import {CoverField} from './components/CoverField';
import {PickerButton, PickerField} from './components/PickerField';
import {WallClockField} from './components/WallClockField';
import {
  getChangedDetails,
  toEventDetails,
  type EventFormValues,
} from './eventFormValues';
import {useCoverChoice} from './useCoverChoice';
import {useEventForm} from './useEventForm';

type Props = ScreenProps<'CuratorEventForm'>;

export function CuratorEventFormScreen(props: Props) {
  const {eventId} = props.route.params;
  return eventId ? (
    <EventLoader eventId={eventId}>
      {event => <EventForm {...props} event={event} />}
    </EventLoader>
  ) : (
    <EventForm {...props} />
  );
}

function EventForm({navigation, route, event}: Props & {event?: CuratorEvent}) {
  const {t} = useTranslation();
  const formatArea = useFormatArea();
  const [eventId] = useState(() => event?.id ?? createUuid());
  const cover = useCoverChoice(event?.coverUrl ?? null);
  const {form, initialValues, changeValue} = useEventForm(event, route.params);
  const {control, formState, handleSubmit} = form;
  const [start, end, timeZone] = useWatch({
    control,
    name: ['start', 'end', 'timeZone'],
  });
  const area = useController({control, name: 'bbox'});
  const bbox = area.field.value;
  const range = {startId: start.date, endId: end.date};
  const disableDiscardGuard = useDiscardGuard(
    formState.isDirty || cover.isDirty,
  );

  const save = useEventAction(
    ['summary'],
    async (client, values: EventFormValues) => {
      if (event) {
        await updateEvent(
          client,
          eventId,
          getChangedDetails(initialValues, values),
        );
      } else {
        await createEvent(client, eventId, toEventDetails(values));
        // If an earlier attempt created the event, createEvent ignored `values`.
        await updateEvent(client, eventId, toEventDetails(values));
      }
      await cover.saveChange(client, eventId);
    },
    () => {
      disableDiscardGuard();
      if (navigation.isFocused()) {
        navigation.popTo('CuratorEvent', {eventId});
      }
    },
  );

  function changeStart(nextStart: WallClock) {
    changeValue('start', nextStart);
    if (nextStart.date > end.date) {
      changeValue('end', {...end, date: nextStart.date});
    }
  }

  return (
    <ScreenFrame
      title={t(event ? 'curator.form.editTitle' : 'curator.form.createTitle')}
      dismissKind="close"
      footer={
        <Button
          label={t(event ? 'curator.form.save' : 'curator.form.create')}
          isLoading={save.isPending}
          onPress={handleSubmit(values => save.mutate(values), showPickerError)}
        />
      }>
      <View className="gap-4 px-gutter pt-1">
        <CoverField eventId={eventId} cover={cover} />
        <FormTextField
          control={control}
          name="title"
          label={t('curator.form.title')}
          placeholder={t('curator.form.titlePlaceholder')}
          characterLimit={MAX_EVENT_TITLE_LENGTH}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <PickerField
          label={t('curator.form.area')}
          error={area.fieldState.error?.message}>
          <PickerButton
            icon={Scan}
            label={t('curator.form.area')}
            value={bbox ? formatArea(bbox) : t('curator.form.areaPlaceholder')}
            isInvalid={area.fieldState.invalid}
            onPress={() =>
              navigation.navigate('CuratorArea', {bbox, eventId: event?.id})
            }
          />
        </PickerField>
        <WallClockField
          control={control}
          name="start"
          range={range}
          onChange={changeStart}
        />
        <WallClockField
          control={control}
          name="end"
          range={range}
          onChange={nextEnd => changeValue('end', nextEnd)}
        />
        <PickerField label={t('curator.form.timeZone')}>
          <PickerButton
            icon={Globe}
            label={t('curator.form.timeZone')}
            value={t('curator.timeZone.summary', {
              city: getTimeZoneCity(timeZone),
              offset: formatUtcOffset(timeZone, start.date),
            })}
            onPress={() =>
              navigation.navigate('CuratorTimeZone', {
                timeZone,
                date: start.date,
              })
            }
          />
        </PickerField>
      </View>
    </ScreenFrame>
  );
}

/** A picker cannot take focus as the title does, so its error may be out of view. */
function showPickerError({
  title,
  bbox,
  start,
  end,
}: FieldErrors<EventFormValues>) {
  const message = (bbox ?? start ?? end)?.message;
  if (!title && message) {
    showToast(message);
  }
}
