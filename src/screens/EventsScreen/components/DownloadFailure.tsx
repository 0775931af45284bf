import {useTranslation} from 'react-i18next';

import {FieldError} from '@/components/FieldError';
import type {OfflinePack} from '@/packs';

/** Renders nothing unless the last download of `pack` failed. */
export function DownloadFailure({pack}: {pack: OfflinePack}) {
  const {t} = useTranslation();
  if (!pack.failure) {
    return null;
  }
  const reason = t(`events.failure.${pack.failure}`);
  return (
    <FieldError
      message={pack.installed ? t('events.updateFailed', {reason}) : reason}
    />
  );
}
