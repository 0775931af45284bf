import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {match, P} from 'ts-pattern';

import type {InvitePreview} from '@/api/types';
import {EmptyState} from '@/components/EmptyState';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useShowOnMap} from '@/hooks/useShowOnMap';

const STATUS_ICONS = {
  expired: Clock,
  revoked: Unlink,
  full: Users,
  joined: Check,
};

interface Props {
  preview: InvitePreview;
  onRetry: () => void;
}

/** Says why the user cannot join. Renders nothing for an open invite. */
export function UnusableInvite({preview, onRetry}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showMap} = useShowOnMap();
  const {status, inviterName, mapTitle} = preview;

  if (status === 'open') {
    return null;
  }
  const action = match(preview)
    .with({status: 'joined', mapId: P.string}, ({mapId}) => ({
      label: t('maps.actions.showOnMap'),
      onPress: () => showMap(mapId),
    }))
    .with({status: 'full'}, () => ({
      label: t('common.retry'),
      onPress: onRetry,
    }))
    .otherwise(() => ({label: t('common.ok'), onPress: navigation.goBack}));
  return (
    <EmptyState
      icon={STATUS_ICONS[status]}
      title={t(`crew.join.${status}.title`)}
      message={t(`crew.join.${status}.message`, {
        name: inviterName,
        title: mapTitle,
      })}
      action={action}
    />
  );
}
