import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useFormatDistance} from '@/hooks/useFormatDistance';
import {CELL_LEVELS, CELL_SIZES_M, type CellLevel} from '@/square';
import {mergeClassNames} from '@/theme/mergeClassNames';

// The rows stay small enough that the map keeps room for a whole cell.
const MAX_ROW_FONT_SCALE = 1.5;
const TALL_WINDOW_HEIGHT = 800;

interface Props {
  level: CellLevel;
  isCurrent: boolean;
  /** Set once the level is finished. */
  onReopen?: () => void;
}

export function LevelRow({level, isCurrent, onReopen}: Props) {
  const {t} = useTranslation();
  const formatDistance = useFormatDistance();
  const {height} = useWindowDimensions();
  const isFinished = onReopen !== undefined;
  const isUpcoming = !isFinished && !isCurrent;
  const className = mergeClassNames(
    'flex-row items-center gap-3 rounded-control px-3 py-1',
    height >= TALL_WINDOW_HEIGHT ? 'min-h-[52px]' : 'min-h-11',
    isCurrent ? 'bg-brand-tint' : 'bg-surface',
  );
  const content = (
    <>
      <LevelBadge level={level} isCurrent={isCurrent} isFinished={isFinished} />
      <Text
        variant="bodyStrong"
        tone={isUpcoming ? 'muted' : 'default'}
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
        {t(`drill.level.${level}`)}
      </Text>
      <Text
        variant="detail"
        tone="muted"
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        className="-mx-1">
        {formatDistance(CELL_SIZES_M[level])}
      </Text>
      {!isUpcoming && (
        <Text
          variant="label"
          tone="brand"
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
          className="flex-1 text-right">
          {isFinished ? t('drill.change') : t(`drill.hint.${level}`)}
        </Text>
      )}
    </>
  );

  return isFinished ? (
    <Touchable
      aria-label={t(`drill.changeLevel.${level}`)}
      onPress={onReopen}
      className={className}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={className}>
      {content}
    </View>
  );
}

function LevelBadge({
  level,
  isCurrent,
  isFinished,
}: Pick<Props, 'level' | 'isCurrent'> & {isFinished: boolean}) {
  return (
    <View
      className={mergeClassNames(
        'h-[26px] w-[26px] items-center justify-center rounded-full border-2 border-fill bg-fill',
        isCurrent && 'border-brand bg-brand-tint',
        isFinished && 'border-brand bg-brand',
      )}>
      {isFinished ? (
        <Icon icon={Check} tone="onBrand" size={16} />
      ) : (
        <Text
          variant="captionStrong"
          tone={isCurrent ? 'brand' : 'muted'}
          allowFontScaling={false}>
          {CELL_LEVELS.indexOf(level) + 1}
        </Text>
      )}
    </View>
  );
}
