import {useTranslation} from 'react-i18next';

import {formatEventDates, type EventDates} from './formatEventDates';
import {useNowMs} from './useNowMs';

const REFRESH_INTERVAL_MS = 60_000;

export function useFormatEventDates(): (event: EventDates) => string {
  const {t} = useTranslation();
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  return event => formatEventDates(event, nowMs, t);
}
