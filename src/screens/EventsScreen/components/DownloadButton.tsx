import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import type {EventMap} from '@/api/events';
import {Button} from '@/components/Button';
import {usePackInstaller} from '@/hooks/usePacks';
import type {OfflinePack} from '@/packs';

const ACTION_ICONS = {
  download: Download,
  cancel: X,
  retry: RotateCw,
  update: RefreshCw,
};

interface Props {
  event: EventMap;
  /** Undefined when the device has no pack for `event`. */
  state: OfflinePack['state'] | undefined;
}

export function DownloadButton({event, state}: Props) {
  const {t} = useTranslation();
  const installer = usePackInstaller();
  const action = match(state)
    .returnType<keyof typeof ACTION_ICONS>()
    .with('queued', 'downloading', () => 'cancel')
    .with('failed', () => 'retry')
    .with('stale', () => 'update')
    .otherwise(() => 'download');

  return (
    <Button
      icon={ACTION_ICONS[action]}
      variant={action === 'cancel' ? 'tinted' : 'primary'}
      size="pill"
      label={t(`events.action.${action}`)}
      accessibilityLabel={t('events.actionLabel', {
        action: t(`events.action.${action}`),
        title: event.title,
      })}
      onPress={() =>
        action === 'cancel'
          ? installer.cancel(event.id)
          : installer.download(event)
      }
    />
  );
}
