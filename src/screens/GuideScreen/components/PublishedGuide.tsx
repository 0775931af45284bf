import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Guide} from '@/api/types';
import {IconButton} from '@/components/IconButton';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useReportGuide} from '@/modals/guides/useReportGuide';
import {useSaveGuidePlaces} from '@/modals/guides/useSaveGuidePlaces';
import {useMapLink} from '@/modals/share/useMapLink';
import {GuideReader} from '@/screens/shared/GuideReader/GuideReader';

import {PlaceActions} from './PlaceActions';

interface Props {
  guide: Guide;
  initialPlaceId: string | undefined;
  /** Set when the user is the guide's author. */
  ownMapId: string | undefined;
}

/** The reader with the actions that a preview lacks. */
export function PublishedGuide({guide, initialPlaceId, ownMapId}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showGuideLink} = useMapLink();
  const {saveGuide} = useSaveGuidePlaces(guide);
  const reportGuide = useReportGuide();

  const mainAction = ownMapId
    ? {
        label: t('guides.publish.editTitle'),
        onPress: () => navigation.navigate('PublishGuide', {mapId: ownMapId}),
      }
    : {label: t('guides.save.copy'), onPress: saveGuide};

  return (
    <GuideReader
      guide={guide}
      initialPlaceId={initialPlaceId}
      mainAction={mainAction}
      renderPlaceActions={place => <PlaceActions guide={guide} place={place} />}
      headerAction={
        <View className="flex-row">
          {!ownMapId && (
            <IconButton
              icon={Flag}
              label={t('guides.report.title')}
              onPress={() => reportGuide(guide.slug)}
            />
          )}
          <IconButton
            icon={Share}
            label={t('guides.reader.share')}
            onPress={() => showGuideLink(guide.slug, guide.title)}
          />
        </View>
      }
    />
  );
}
