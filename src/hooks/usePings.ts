import dayjs from 'dayjs';
import orderBy from 'lodash/orderBy';
import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';

import type {Ping} from '@/api/types';
import {decodeSquareCode} from '@/square';
import {isPingActive, type OutgoingPing} from '@/sync';
import type {Square} from '@/types/geo';

import {useLocalStore} from './useLocalStore';
import {useSession} from './useSession';

export interface ActivePing extends Ping {
  square: Square;
  minutesLeft: number;
}

function getActivePings(pings: Ping[], nowMs: number): ActivePing[] {
  return orderBy(pings, 'sentAt', 'desc').flatMap(ping => {
    // The server checks only the shape of a code, so it may name no square.
    const square = decodeSquareCode(ping.squareCode);
    const minutes = dayjs(ping.expiresAt).diff(nowMs, 'minute', true);
    return square && isPingActive(ping, nowMs)
      ? {...ping, square, minutesLeft: Math.ceil(minutes)}
      : [];
  });
}

function getNextMinuteChangeMs(ping: ActivePing): number {
  return dayjs(ping.expiresAt)
    .subtract(ping.minutesLeft - 1, 'minute')
    .valueOf();
}

/** The unexpired pings of every map, newest first, by this device's clock. */
export function useActivePings(): ActivePing[] {
  const pings = useLocalStore(store => store.getPings());
  const [lastTickMs, setLastTickMs] = useState(0);
  const activePings = useMemo(
    () => getActivePings(pings, Math.max(lastTickMs, Date.now())),
    [pings, lastTickMs],
  );

  useEffect(() => {
    if (activePings.length === 0) {
      return;
    }
    const nextTickMs = Math.min(...activePings.map(getNextMinuteChangeMs));
    const timer = setTimeout(
      () => setLastTickMs(nextTickMs),
      nextTickMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [activePings]);

  return activePings;
}

export function useOutgoingPings(): OutgoingPing[] {
  const {pingOutbox} = useSession();
  return useSyncExternalStore(
    pingOutbox.subscribe,
    pingOutbox.getOutgoingPings,
  );
}
