import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/Chip';
import {showToast} from '@/components/showToast';
import {useEventCatalog} from '@/hooks/useEventCatalog';
import {usePackInstaller, usePacks} from '@/hooks/usePacks';

/** Checks for a newer version, and renders nothing unless there is one. */
export function UpdateChip({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const installer = usePackInstaller();
  const event = useEventCatalog().data?.find(({id}) => id === eventId);
  const isStale = usePacks().some(
    pack => pack.event.id === eventId && pack.state === 'stale',
  );

  if (!event || !isStale) {
    return null;
  }
  return (
    <Chip
      isFloating
      icon={RefreshCw}
      label={t('events.map.update')}
      onPress={() => {
        installer.download(event);
        showToast(t('events.toast.updating'));
      }}
    />
  );
}
