import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Unlink from 'lucide-react-native/icons/unlink';
import {useTranslation} from 'react-i18next';

import type {Guide} from '@/api/types';
import {EmptyState} from '@/components/EmptyState';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useMapCenter} from '@/hooks/useMapCenter';

function useBrowseAction() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const mapCenter = useMapCenter();
  return {
    label: t('guides.reader.browse'),
    onPress: () => navigation.popTo('Guides', {mapCenter}),
  };
}

/** The server does not distinguish a revoked link from one that never existed. */
export function RevokedLinkState() {
  const {t} = useTranslation();
  const browseAction = useBrowseAction();
  return (
    <EmptyState
      icon={Unlink}
      title={t('guides.reader.revoked.title')}
      message={t('guides.reader.revoked.message')}
      action={browseAction}
    />
  );
}

interface EmptyLinkProps {
  guide: Guide;
  /** Set when the user owns the linked map or is a member of it. */
  localMapId: string | undefined;
}

export function EmptyLinkState({guide, localMapId}: EmptyLinkProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const browseAction = useBrowseAction();
  const icon = guide.isGuide ? BookOpen : Lock;

  if (localMapId) {
    return (
      <EmptyState
        icon={icon}
        title={guide.title}
        message={t('guides.reader.ownEmptyMap')}
        action={{
          label: t('guides.reader.openMap'),
          onPress: () => navigation.replace('MapDetail', {mapId: localMapId}),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      title={guide.title}
      message={t(
        guide.isGuide ? 'guides.reader.emptyGuide' : 'guides.reader.notGuide',
      )}
      action={browseAction}
    />
  );
}
