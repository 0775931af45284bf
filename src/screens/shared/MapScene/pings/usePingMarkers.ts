import truncate from 'lodash/truncate';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {PingMarker} from '@/basemap';
import type {ActivePing} from '@/hooks/usePings';

const MAX_NAME_LENGTH = 18;

export function usePingMarkers(pings: ActivePing[]): PingMarker[] {
  const {t} = useTranslation();
  return useMemo(
    () =>
      pings.map(({id, square, senderName, minutesLeft}) => ({
        id,
        square,
        label: t('pings.markerLabel', {
          name: truncate(senderName, {length: MAX_NAME_LENGTH, omission: '…'}),
          minutes: minutesLeft,
        }),
      })),
    [pings, t],
  );
}
