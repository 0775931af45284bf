import Footprints from 'lucide-react-native/icons/footprints';
import Radio from 'lucide-react-native/icons/radio';
import Share from 'lucide-react-native/icons/share';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {SquareSelection} from '@/atoms/mapFocus';
import {ActionTile} from '@/components/ActionTile';
import type {Square} from '@/types/geo';

export interface SquareActionHandlers {
  onPing: (square: Square) => void;
  onWalk: (destination: SquareSelection) => void;
}

interface Props extends SquareActionHandlers {
  selection: SquareSelection;
  primaryAction: ComponentProps<typeof ActionTile>;
  onShare: () => void;
}

export function SquareActions({
  selection,
  primaryAction,
  onShare,
  onPing,
  onWalk,
}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-2">
      <ActionTile isPrimary {...primaryAction} />
      <ActionTile icon={Share} label={t('common.share')} onPress={onShare} />
      <ActionTile
        icon={Radio}
        label={t('square.ping')}
        onPress={() => onPing(selection.square)}
      />
      <ActionTile
        icon={Footprints}
        label={t('square.walkHere')}
        onPress={() => onWalk(selection)}
      />
    </View>
  );
}
