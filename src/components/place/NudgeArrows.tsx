import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {formatShortAddress, getNeighborSquare} from '@/square';
import type {Square} from '@/types/geo';

import {IconButton} from '../IconButton';
import {Text} from '../Text';

export const ARROWS = [
  {direction: 'west', icon: ArrowLeft},
  {direction: 'north', icon: ArrowUp},
  {direction: 'south', icon: ArrowDown},
  {direction: 'east', icon: ArrowRight},
] as const;

interface Props {
  square: Square;
  onChange: (square: Square) => void;
}

export function NudgeArrows({square, onChange}: Props) {
  const {t} = useTranslation();
  useAnnouncement(formatShortAddress(square));
  return (
    <View className="flex-row items-center gap-1.5">
      <Text
        variant="detail"
        tone="muted"
        maxFontSizeMultiplier={1.5}
        className="flex-1">
        {t('square.nudge.title')}
      </Text>
      {ARROWS.map(({direction, icon}) => (
        <IconButton
          key={direction}
          icon={icon}
          variant="filled"
          className="rounded-tile"
          label={t(`square.nudge.${direction}`)}
          onPress={() => onChange(getNeighborSquare(square, direction))}
        />
      ))}
    </View>
  );
}
