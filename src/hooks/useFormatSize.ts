import {useTranslation} from 'react-i18next';

const BYTES_PER_MEGABYTE = 1_000_000;

/** "0.8" or "24". Any size above zero is at least "0.1". */
export function formatMegabytes(sizeBytes: number): string {
  if (sizeBytes === 0) {
    return '0';
  }
  const megabytes = Math.max(sizeBytes / BYTES_PER_MEGABYTE, 0.1);
  return megabytes.toFixed(megabytes < 10 ? 1 : 0);
}

/** Returns a function that formats bytes as "0.8 MB" or "24 MB". */
export function useFormatSize(): (sizeBytes: number) => string {
  const {t} = useTranslation();
  return sizeBytes =>
    t('events.megabytes', {value: formatMegabytes(sizeBytes)});
}
