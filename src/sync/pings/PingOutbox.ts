import {v4 as createUuid} from 'uuid';

import {type ApiErrorCode, getErrorCode, isRefusal} from '@/api/ApiError';
import type {ApiClient} from '@/api/client';
import {type PingDuration, sendPing} from '@/api/pings';
import type {KeyValueStorage} from '@/types/services';

import {getBackoffDelayMs, getRetryAfterMs} from '../backoff';
import {Emitter} from '../Emitter';
import {readJson, writeJson} from '../storage';
import type {LocalStore} from '../store/LocalStore';

const STORAGE_KEY = 'pingOutbox';
const RETRY_PERIOD_MS = 120_000;
const MAX_RETRY_DELAY_MS = 10_000;

export interface PingDraft {
  mapId: string;
  squareCode: string;
  message: string;
  durationMinutes: PingDuration;
}

export interface OutgoingPing extends PingDraft {
  id: string;
  /** The time of the tap, from which expiry counts. */
  sentAt: string;
  status: 'sending' | 'sent' | 'notSent';
  /** Why the last attempt failed. */
  errorCode?: ApiErrorCode;
}

function getRetryTimeLeftMs(ping: OutgoingPing): number {
  // The absolute value ends the retries if the clock is set back.
  return RETRY_PERIOD_MS - Math.abs(Date.now() - Date.parse(ping.sentAt));
}

function hasExpired(ping: OutgoingPing): boolean {
  return Date.parse(ping.sentAt) + ping.durationMinutes * 60_000 <= Date.now();
}

/** The delivery state of this device's latest ping to each map. */
export class PingOutbox {
  private readonly changes = new Emitter();
  private readonly retryTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private pings: OutgoingPing[];
  private lastAttempt = Promise.resolve();
  private isStopped = false;

  constructor(
    private readonly client: ApiClient,
    private readonly store: LocalStore,
    private readonly storage: KeyValueStorage,
  ) {
    this.pings = (readJson<OutgoingPing[]>(storage, STORAGE_KEY) ?? []).filter(
      ping => !hasExpired(ping),
    );
    store.subscribe(() => this.confirmDeliveredPings());
  }

  subscribe = this.changes.subscribe;

  getOutgoingPings = (): OutgoingPing[] => this.pings;

  /** Replaces the previous ping to the same map. */
  send({mapId, squareCode, message, durationMinutes}: PingDraft): OutgoingPing {
    const ping: OutgoingPing = {
      id: createUuid(),
      mapId,
      squareCode,
      message: message.trim(),
      durationMinutes,
      sentAt: new Date().toISOString(),
      status: 'sending',
    };
    this.setPings([...this.pings.filter(other => other.mapId !== mapId), ping]);
    this.scheduleAttempt(ping.id, 1);
    return ping;
  }

  /** Withdraws one of the account's pings in any state, offline too. */
  cancel(pingId: string): void {
    // Queued for an unsent ping as well: only its reply may have been lost.
    this.store.enqueue([{type: 'cancelPing', pingId}]);
    this.setPings(this.pings.filter(ping => ping.id !== pingId));
  }

  retryNow(): void {
    this.pings.forEach(ping => this.scheduleAttempt(ping.id, 1));
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimers.forEach(timer => clearTimeout(timer));
  }

  /** Attempts run one at a time, so a ping cannot overtake its replacement. */
  private scheduleAttempt(pingId: string, attemptNumber: number): void {
    this.lastAttempt = this.lastAttempt.then(() =>
      this.attemptDelivery(pingId, attemptNumber),
    );
  }

  private async attemptDelivery(
    pingId: string,
    attemptNumber: number,
  ): Promise<void> {
    clearTimeout(this.retryTimers.get(pingId));
    this.retryTimers.delete(pingId);
    const ping = this.pings.find(({id}) => id === pingId);
    if (this.isStopped || ping?.status !== 'sending') {
      return;
    }
    if (getRetryTimeLeftMs(ping) <= 0) {
      this.updatePing(pingId, {status: 'notSent'});
      return;
    }
    try {
      await this.deliver(ping);
    } catch (error) {
      this.handleFailure(ping, attemptNumber, error);
    }
  }

  private async deliver({
    id,
    mapId,
    squareCode,
    message,
    durationMinutes,
    sentAt,
  }: OutgoingPing): Promise<void> {
    const sentPing = await sendPing(this.client, {
      id,
      mapId,
      squareCode,
      message,
      durationMinutes,
      sentAt,
    });
    if (this.pings.some(ping => ping.id === id)) {
      this.store.addPing(sentPing);
      this.updatePing(id, {status: 'sent', errorCode: undefined});
    } else {
      // Withdrawn in flight, so its cancellation may have arrived before it.
      this.cancel(id);
    }
  }

  private handleFailure(
    ping: OutgoingPing,
    attemptNumber: number,
    error: unknown,
  ): void {
    const errorCode = getErrorCode(error);
    const retryAfterMs = getRetryAfterMs(error);
    const timeLeftMs = Math.max(getRetryTimeLeftMs(ping), 0);
    if (isRefusal(error) || retryAfterMs > timeLeftMs) {
      this.updatePing(ping.id, {status: 'notSent', errorCode});
    } else if (!this.isStopped) {
      const delayMs = Math.max(
        retryAfterMs,
        getBackoffDelayMs(attemptNumber, MAX_RETRY_DELAY_MS),
      );
      const retry = () => this.scheduleAttempt(ping.id, attemptNumber + 1);
      this.retryTimers.set(
        ping.id,
        setTimeout(retry, Math.min(delayMs, timeLeftMs)),
      );
      this.updatePing(ping.id, {errorCode});
    }
  }

  /** A pull or the socket can confirm a ping whose own reply was lost. */
  private confirmDeliveredPings(): void {
    for (const {id, status} of this.pings) {
      if (
        status !== 'sent' &&
        this.store.getPings().some(ping => ping.id === id)
      ) {
        this.updatePing(id, {status: 'sent', errorCode: undefined});
      }
    }
  }

  /** `sent` is final, even if a request for that ping fails afterwards. */
  private updatePing(pingId: string, changes: Partial<OutgoingPing>): void {
    this.setPings(
      this.pings.map(ping =>
        ping.id === pingId && ping.status !== 'sent'
          ? {...ping, ...changes}
          : ping,
      ),
    );
  }

  private setPings(pings: OutgoingPing[]): void {
    writeJson(this.storage, STORAGE_KEY, pings);
    this.pings = pings;
    this.changes.emit();
  }
}
