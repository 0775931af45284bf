import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {basemapAtom} from '@/atoms/basemap';
import {PALETTES} from '@/basemap';
import {MapCanvas} from '@/components/map/MapCanvas';
import {useBasemap} from '@/hooks/useBasemap';
import {useTheme} from '@/hooks/useTheme';

import {FADE_HEIGHT, HeroArtwork} from './HeroArtwork';

const HERO_ZOOM = 16.4;

/** A sample square over the default view, or over plain ground when offline. */
export function HeroMap() {
  const {scheme} = useTheme();
  const hasBasemap = useAtomValue(basemapAtom) !== null;
  return (
    <View
      className="min-h-56 grow"
      style={{backgroundColor: PALETTES[scheme].park}}>
      {hasBasemap && <DefaultViewMap />}
      <HeroArtwork />
    </View>
  );
}

function DefaultViewMap() {
  const {t} = useTranslation();
  const {source, defaultCamera} = useBasemap();
  return (
    <MapCanvas
      source={source}
      initialView={{center: defaultCamera.center, zoom: HERO_ZOOM}}
      accessibilityLabel={t('signIn.heroMap')}
      isInteractive={false}
      padding={{bottom: FADE_HEIGHT * 0.7}}
    />
  );
}
