import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Button} from '@/components/Button';
import {GuideCover} from '@/components/guide/GuideCover';
import {LinkCard} from '@/components/LinkCard';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useServices} from '@/hooks/useServices';
import {buildWebLink} from '@/links';

import type {PublishResult} from '../useGuideDraft';

// In a shorter window, the cover would push Copy link and Share out of view.
const MIN_HEIGHT_FOR_COVER = 780;

export function SuccessState({
  map,
  placeCount,
  isUpdate,
  isListingBlocked,
}: PublishResult) {
  const {title, colour, shareSlug} = map;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {serverUrl} = useServices();
  const {height} = useWindowDimensions();
  const outcome = isUpdate ? 'updated' : 'published';
  // The directory leaves out a guide that has no public place.
  const audience = map.listed && placeCount > 0 ? 'listed' : 'unlisted';

  return (
    <ScreenFrame
      title={title}
      dismissKind="none"
      footer={
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      }>
      {height >= MIN_HEIGHT_FOR_COVER && (
        <View className="mx-gutter mb-4 overflow-hidden rounded-card">
          <GuideCover title={title} color={colour} placeCount={placeCount} />
        </View>
      )}
      <ScreenTitle
        title={t(`guides.publish.success.${outcome}`)}
        subtitle={t(`guides.publish.success.${audience}`)}
      />
      <View className="gap-3 px-gutter">
        {isListingBlocked && (
          <Notice
            variant="warning"
            message={t('guides.publish.success.listingBlocked')}
          />
        )}
        {shareSlug !== null && (
          <LinkCard
            url={buildWebLink(serverUrl, {kind: 'map', shareSlug})}
            text={t('share.guide.text', {title})}
          />
        )}
      </View>
    </ScreenFrame>
  );
}
