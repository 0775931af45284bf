import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {buildPlacesOverlay} from '@/basemap';
import {getBboxCenter, getBboxOfPoints} from '@/geo';
import {useMapSource} from '@/hooks/useMapSource';
import {useTheme} from '@/hooks/useTheme';

import type {GuideContent} from './types';

/** The extent of `guide`, and MapCanvas props that draw its numbered pins. */
export function useGuideMap(guide: GuideContent, selectedId?: string) {
  const {title, colour, places} = guide;
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const bbox = getBboxOfPoints(places);
  if (!bbox) {
    throw new Error('useGuideMap requires a guide with at least one place.');
  }
  const mapSource = useMapSource(getBboxCenter(bbox));
  const overlay = useMemo(() => {
    const pins = places.map((place, index) => ({...place, number: index + 1}));
    return buildPlacesOverlay({pins, color: colour, scheme, selectedId});
  }, [places, colour, scheme, selectedId]);

  return {
    bbox,
    canvasProps: {
      ...mapSource,
      overlays: [overlay],
      accessibilityLabel: t('guides.reader.mapLabel', {title}),
    },
  };
}
