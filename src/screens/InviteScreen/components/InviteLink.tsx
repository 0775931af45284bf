import maxBy from 'lodash/maxBy';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import moment from 'moment-timezone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceMap} from '@/api/types';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {ExplanationRow} from '@/components/ExplanationRow';
import {LinkCard} from '@/components/LinkCard';
import {Notice} from '@/components/Notice';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useNowMs} from '@/hooks/useNowMs';
import {useServices} from '@/hooks/useServices';
import {buildWebLink} from '@/links';
import {useConfirm} from '@/modals/useConfirm';

import {getTimeLeft} from '../getTimeLeft';
import {useOfferNotificationsOnClose} from '../useOfferNotificationsOnClose';
import {useOpenInvites} from '../useOpenInvites';
import {InviteSkeleton} from './InviteSkeleton';

const CLOCK_INTERVAL_MS = 10_000;

export function InviteLink({map}: {map: PlaceMap}) {
  const {t} = useTranslation();
  const {serverUrl} = useServices();
  const isOnline = useIsOnline();
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const confirm = useConfirm();
  const {query, creation, revocation} = useOpenInvites(map.id);
  const invite = maxBy(query.data, ({expiresAt}) => Date.parse(expiresAt));
  useOfferNotificationsOnClose(invite !== undefined);

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      icon: Unlink,
      title: t('crew.invite.revoke.title'),
      message: t('crew.invite.revoke.message'),
      confirmLabel: t('crew.invite.revoke.confirm'),
      cancelLabel: t('crew.invite.revoke.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate();
    }
  }

  if (query.isPending || creation.isPending) {
    return <InviteSkeleton />;
  }
  if (query.isLoadingError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (!invite || Date.parse(invite.expiresAt) <= nowMs) {
    return (
      <EmptyState
        icon={Unlink}
        title={t('crew.invite.none.title')}
        message={t('crew.invite.none.message')}
        action={{label: t('crew.invite.newLink'), onPress: creation.mutate}}
      />
    );
  }

  const {unit, count} = getTimeLeft(invite.expiresAt, nowMs);
  return (
    <View className="grow gap-3 pt-2">
      <View className="gap-3 px-gutter">
        {!isOnline && (
          <Notice icon={CloudOff} message={t('crew.invite.offline')} />
        )}
        <LinkCard
          url={buildWebLink(serverUrl, {kind: 'invite', token: invite.token})}
          text={t('crew.invite.shareText', {title: map.title})}
        />
      </View>
      <ExplanationRow
        icon={Clock}
        title={t(`crew.invite.expiresIn.${unit}`, {count})}
        message={t('crew.invite.validity', {
          time: moment(invite.expiresAt).format(t('crew.invite.expiryFormat')),
        })}
      />
      <View className="grow justify-end gap-2 px-gutter">
        {unit !== 'day' && (
          <Button
            variant="tinted"
            label={t('crew.invite.newLink')}
            onPress={creation.mutate}
          />
        )}
        <Button
          variant="secondary"
          icon={Unlink}
          label={t('crew.invite.revoke.action')}
          isLoading={revocation.isPending}
          onPress={confirmRevocation}
        />
      </View>
    </View>
  );
}
