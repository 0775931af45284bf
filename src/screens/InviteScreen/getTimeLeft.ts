import dayjs from 'dayjs';

interface TimeLeft {
  unit: 'day' | 'hour' | 'minute';
  count: number;
}

/** Rounds to the nearest count of the largest unit that fits, so a new invite has 7 days. */
export function getTimeLeft(expiresAt: string, nowMs: number): TimeLeft {
  const expiry = dayjs(expiresAt);
  const unit =
    (['day', 'hour'] as const).find(name => expiry.diff(nowMs, name) >= 1) ??
    'minute';
  return {unit, count: Math.max(1, Math.round(expiry.diff(nowMs, unit, true)))};
}
