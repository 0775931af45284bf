import {View} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control bg-fill p-1">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              'min-h-11 flex-1 items-center justify-center rounded-tile px-1',
              isSelected ? 'bg-text' : 'bg-fill',
            )}>
            <Text
              variant="label"
              tone={isSelected ? 'inverse' : 'muted'}
              className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
