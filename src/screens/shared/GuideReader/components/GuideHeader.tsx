import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {FittedHeading} from '@/components/FittedHeading';
import {Byline} from '@/components/guide/Byline';
import {MapCanvas} from '@/components/map/MapCanvas';
import {SectionHeading} from '@/components/SectionHeading';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {RADII} from '@/theme/tokens';

import type {GuideContent} from '../types';
import {useGuideMap} from '../useGuideMap';

const MAP_HEIGHT_FRACTION = 0.4;

interface Props {
  guide: GuideContent;
  onOpenMap: () => void;
}

export function GuideHeader({guide, onOpenMap}: Props) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const {bbox, canvasProps} = useGuideMap(guide);
  return (
    <>
      <View style={{height: Math.round(height * MAP_HEIGHT_FRACTION)}}>
        <MapCanvas
          // `initialView` is read once, and an edit can change the extent.
          key={bbox.join()}
          {...canvasProps}
          initialView={{bbox}}
          padding={{bottom: RADII.sheet}}
          isInteractive={false}>
          <Touchable
            aria-label={t('guides.reader.expandMap')}
            onPress={() => onOpenMap()}
            className="absolute inset-0"
          />
        </MapCanvas>
      </View>
      <View
        className="gap-2.5 rounded-t-sheet bg-surface px-gutter pt-5"
        style={{marginTop: -RADII.sheet}}>
        <FittedHeading variant="title" text={guide.title} />
        <Byline
          authorName={guide.authorName}
          placeCount={guide.places.length}
        />
        {guide.introduction !== '' && <Text>{guide.introduction}</Text>}
      </View>
      <SectionHeading title={t('guides.reader.places')} />
    </>
  );
}
