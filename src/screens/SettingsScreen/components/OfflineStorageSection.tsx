import sumBy from 'lodash/sumBy';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {EventCover} from '@/components/event/EventCover';
import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import {NavigationRow} from '@/components/NavigationRow';
import {SectionHeading} from '@/components/SectionHeading';
import {Text} from '@/components/Text';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useFormatSize} from '@/hooks/useFormatSize';
import {usePacks} from '@/hooks/usePacks';
import {useRemovePack} from '@/modals/useRemovePack';
import {getStoredBytes, type OfflinePack} from '@/packs';

/** While its update is unfinished, an installed pack is still just out of date. */
function getShownState({installed, state}: OfflinePack): OfflinePack['state'] {
  return installed && state !== 'ready' ? 'stale' : state;
}

export function OfflineStorageSection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const packs = usePacks();
  const formatSize = useFormatSize();
  const removePack = useRemovePack();
  const totalSize = formatSize(sumBy(packs, getStoredBytes));

  return (
    <>
      <SectionHeading
        title={t('events.storage.title')}
        action={
          <Text variant="detail" tone="muted">
            {t('events.storage.used', {size: totalSize})}
          </Text>
        }
      />
      {packs.map(pack => (
        <ListRow
          key={pack.event.id}
          leading={
            <EventCover event={pack.event} className="h-11 w-11 rounded-tile" />
          }
          title={pack.event.title}
          subtitle={t(`events.storage.state.${getShownState(pack)}`, {
            size: formatSize(getStoredBytes(pack)),
          })}
          subtitleLineCount={2}
          actions={
            <IconButton
              icon={Trash}
              variant="muted"
              label={t('events.removeLabel', {title: pack.event.title})}
              onPress={() => removePack(pack)}
            />
          }
        />
      ))}
      <NavigationRow
        icon={Ticket}
        title={t('events.title')}
        subtitle={t('events.subtitle')}
        onPress={() => navigation.navigate('Events')}
      />
    </>
  );
}
