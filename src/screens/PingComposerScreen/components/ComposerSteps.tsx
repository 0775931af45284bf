import sortBy from 'lodash/sortBy';
import Radio from 'lucide-react-native/icons/radio';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useMaps} from '@/hooks/useLocalStore';
import {PingDelivery} from '@/modals/pings/PingDelivery';
import {useOfferNotifications} from '@/modals/useOfferNotifications';
import type {PingDraft} from '@/sync';
import type {Square} from '@/types/geo';

import {PingForm} from './PingForm';

interface Props {
  square: Square | null;
  /** The map that the ping went to, once it has been sent. */
  sentMapId: string | undefined;
  onSend: (draft: PingDraft) => void;
}

export function ComposerSteps({square, sentMapId, onSend}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const offerNotifications = useOfferNotifications();
  const activeMapId = useActiveMap()?.id;
  const sharedMaps = sortBy(
    useMaps().filter(map => map.kind === 'shared'),
    map => map.id !== activeMapId,
  );
  const [defaultMap] = sharedMaps;

  function closeComposer() {
    navigation.goBack();
    void offerNotifications();
  }

  if (sentMapId) {
    return <PingDelivery mapId={sentMapId} onClose={closeComposer} />;
  }
  if (!defaultMap) {
    return (
      <EmptyState
        icon={Users}
        title={t('pings.noCrew.title')}
        message={t('pings.noCrew.message')}
        action={{
          label: t('pings.noCrew.action'),
          onPress: () => navigation.replace('Maps'),
        }}
      />
    );
  }
  if (!square) {
    return (
      <ListRow
        leading={<IconTile icon={Radio} tone="ping" />}
        title={t('pings.composer.chooseSquare')}
        subtitle={t('pings.composer.privacy')}
        subtitleLineCount={3}
      />
    );
  }
  return (
    <PingForm
      square={square}
      sharedMaps={sharedMaps}
      defaultMap={defaultMap}
      onSend={onSend}
    />
  );
}
