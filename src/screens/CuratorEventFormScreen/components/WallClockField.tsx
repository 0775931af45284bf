import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment-timezone';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {SheetHeading} from '@/modals/SheetHeading';
import {useShowSheet} from '@/modals/useShowSheet';
import type {WallClock} from '@/screens/shared/curator/wallClock';

import type {EventFormValues} from '../eventFormValues';
import {DatePicker, type DateRange} from './DatePicker';
import {PickerButton, PickerField} from './PickerField';
import {TimePicker} from './TimePicker';

interface Props {
  control: Control<EventFormValues>;
  name: 'start' | 'end';
  range: DateRange;
  onChange: (wallClock: WallClock) => void;
}

export function WallClockField({control, name, range, onChange}: Props) {
  const {t} = useTranslation();
  const showSheet = useShowSheet();
  const {field, fieldState} = useController({control, name});
  const dateLabel = t(`curator.form.${name}.date`);
  const timeLabel = t(`curator.form.${name}.time`);

  async function pickDate() {
    const date = await showSheet<string>(dateLabel, close => (
      <>
        <SheetHeading title={dateLabel} />
        <DatePicker
          initialDate={field.value.date}
          range={range}
          minDate={name === 'end' ? range.startId : undefined}
          onSelect={close}
        />
      </>
    ));
    if (date) {
      onChange({...field.value, date});
    }
  }

  async function pickTime() {
    const time = await showSheet<string>(timeLabel, close => (
      <>
        <SheetHeading title={timeLabel} />
        <TimePicker initialTime={field.value.time} onSelect={close} />
      </>
    ));
    if (time) {
      onChange({...field.value, time});
    }
  }

  return (
    <PickerField
      label={t(`curator.form.${name}.label`)}
      error={fieldState.error?.message}>
      <PickerButton
        icon={Calendar}
        label={dateLabel}
        value={moment(field.value.date).format('ddd D MMM YYYY')}
        isInvalid={fieldState.invalid}
        onPress={pickDate}
      />
      <PickerButton
        icon={Clock}
        label={timeLabel}
        value={field.value.time}
        isInvalid={fieldState.invalid}
        onPress={pickTime}
        className="min-w-24 grow-0"
      />
    </PickerField>
  );
}
