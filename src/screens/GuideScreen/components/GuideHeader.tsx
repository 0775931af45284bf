import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MapCanvas} from '@/components/map/MapCanvas';
import {SectionHeading} from '@/components/SectionHeading';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';

import {Byline} from './Byline';
import type {GuideContent} from '../types';
import {useGuideMap} from '../useGuideMap';

interface Props {
  guide: GuideContent;
  onOpenMap: () => void;
}

export function GuideHeader({guide, onOpenMap}: Props) {
  const {t} = useTranslation();
  const {bbox, canvasProps} = useGuideMap(guide);
  return (
    <>
      <View className="gap-2.5 px-gutter">
        <View className="mb-1.5 h-56 overflow-hidden rounded-card border border-border">
          <MapCanvas
            // `initialView` is read once, and an edit can change the extent.
            key={bbox.join()}
            {...canvasProps}
            initialView={{bbox}}
            isInteractive={false}>
            <Touchable
              aria-label={t('guides.reader.expandMap')}
              onPress={() => onOpenMap()}
              className="absolute inset-0"
            />
          </MapCanvas>
        </View>
        <Text role="heading" variant="title">
          {guide.title}
        </Text>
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
