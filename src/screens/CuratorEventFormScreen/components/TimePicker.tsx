import chunk from 'lodash/chunk';
import range from 'lodash/range';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {mergeClassNames} from '@/theme/mergeClassNames';

const COLUMN_COUNT = 6;

const formatTwoDigits = (value: number) => String(value).padStart(2, '0');

const HOURS = range(24).map(formatTwoDigits);
const MINUTES = range(0, 60, 15).map(formatTwoDigits);

/** Every time is `HH:mm`. */
interface Props {
  initialTime: string;
  onSelect: (time: string) => void;
}

export function TimePicker({initialTime, onSelect}: Props) {
  const {t} = useTranslation();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3));
  const time = `${hour}:${minute}`;

  return (
    <View className="gap-3 px-gutter">
      <OptionGrid
        label={t('curator.form.hour')}
        options={HOURS}
        value={hour}
        onChange={setHour}
      />
      <OptionGrid
        label={t('curator.form.minute')}
        options={MINUTES}
        value={minute}
        onChange={setMinute}
      />
      <Button
        label={t('curator.form.setTime', {time})}
        onPress={() => onSelect(time)}
        className="mt-1"
      />
    </View>
  );
}

interface OptionGridProps {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function OptionGrid({label, options, value, onChange}: OptionGridProps) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-[3px]">
      <Text variant="label" tone="muted" className="pb-1">
        {label}
      </Text>
      {chunk(options, COLUMN_COUNT).map(row => (
        <View key={row[0]} className="flex-row gap-[3px]">
          {row.map(option => (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${label} ${option}`}
              aria-checked={option === value}
              onPress={() => onChange(option)}
              className={mergeClassNames(
                'min-h-11 flex-1 items-center justify-center rounded-tile',
                option === value ? 'bg-text' : 'bg-fill',
              )}>
              <Text
                variant="bodyStrong"
                tone={option === value ? 'inverse' : 'default'}>
                {option}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
