import sortBy from 'lodash/sortBy';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import type {PlaceMap} from '@/api/types';
import {mergeClassNames} from '@/theme/mergeClassNames';
import {MAP_COLORS} from '@/theme/tokens';

import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import {Text} from './Text';

interface Props {
  label: string;
  isLabelHidden?: boolean;
  maps: PlaceMap[];
  selectedId: string | undefined;
  onChange: (mapId: string) => void;
  leadingChip?: ReactNode;
  className?: string;
}

/** Chooses one of `maps` in a form. */
export function MapChipField({
  label,
  isLabelHidden = false,
  maps,
  selectedId,
  onChange,
  leadingChip,
  className,
}: Props) {
  // The initial choice leads the row, so that it is never scrolled out of view.
  const [initialId] = useState(selectedId);
  const sortedMaps = sortBy(maps, ({id}) => id !== initialId);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="label" className="px-gutter">
          {label}
        </Text>
      )}
      <ChipRow isInForm>
        {leadingChip}
        {sortedMaps.map(({id, title, colour}) => (
          <Chip
            key={id}
            role="radio"
            label={title}
            swatchColor={MAP_COLORS[colour]}
            isSelected={id === selectedId}
            onPress={() => id !== selectedId && onChange(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
