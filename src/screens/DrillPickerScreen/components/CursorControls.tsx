import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {ARROWS} from '@/components/place/NudgeArrows';
import {Text} from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useFormatOffset} from '@/hooks/useFormatOffset';
import {type Cell, formatShortAddress} from '@/square';
import type {LatLon} from '@/types/geo';

import {
  type DrillState,
  findNeighborCell,
  getCellCenter,
  isPositionInCell,
} from '../drillState';

interface Props {
  state: DrillState;
  origin: LatLon;
  onMove: (cell: Cell) => void;
  onChoose: (cell: Cell) => void;
}

function useCellDescription(cell: Cell, origin: LatLon): string {
  const {t} = useTranslation();
  const formatOffset = useFormatOffset();
  const level = t(`drill.level.${cell.level}`);
  if (cell.level === 'spot') {
    return formatShortAddress(cell.southWest);
  }
  if (isPositionInCell(origin, cell)) {
    return t('drill.arrows.atStart', {level});
  }
  const offset = formatOffset(origin, getCellCenter(cell));
  return t('drill.arrows.offset', {level, offset});
}

/** Reaches every cell without touching the map. */
export function CursorControls({state, origin, onMove, onChoose}: Props) {
  const {t} = useTranslation();
  const description = useCellDescription(state.cursor, origin);

  useAnnouncement(description);

  return (
    <View className="mx-3 mt-1 gap-2 border-t border-border pt-2">
      <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.5}>
        {description}
      </Text>
      <View className="flex-row flex-wrap items-center gap-1">
        {ARROWS.map(({direction, icon}) => {
          const neighbor = findNeighborCell(state, direction);
          return (
            <IconButton
              key={direction}
              icon={icon}
              variant="filled"
              className="rounded-tile"
              label={t(`drill.arrows.${direction}`)}
              isDisabled={!neighbor}
              onPress={() => neighbor && onMove(neighbor)}
            />
          );
        })}
        <Button
          size="pill"
          className="grow rounded-tile px-2"
          label={t('drill.arrows.choose')}
          accessibilityLabel={t(
            `drill.arrows.chooseLevel.${state.cursor.level}`,
          )}
          onPress={() => onChoose(state.cursor)}
        />
      </View>
    </View>
  );
}
