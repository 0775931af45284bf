import Ban from 'lucide-react-native/icons/ban';
import Footprints from 'lucide-react-native/icons/footprints';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';

import {IconTile} from '@/components/IconTile';
import {useFormatDistance} from '@/hooks/useFormatDistance';

import {getPathLengthM, type EventPath} from './eventPaths';

const TILE_PROPS = {
  drawn: {icon: PenLine, tone: 'brand'},
  closed: {icon: Ban, tone: 'danger'},
  open: {icon: Footprints, tone: 'default'},
} as const;

/** Returns a function that gives a path's tile and texts, for a row or a heading. */
export function useDescribePath() {
  const {t} = useTranslation();
  const formatDistance = useFormatDistance();
  return ({kind, name, points}: EventPath) => ({
    leading: <IconTile {...TILE_PROPS[kind]} />,
    title: name || t('curator.paths.unnamed'),
    subtitle: `${t(`curator.paths.kind.${kind}`)} · ${formatDistance(getPathLengthM(points))}`,
  });
}
