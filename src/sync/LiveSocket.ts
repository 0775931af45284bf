import type {SocketMessage} from '@/api/types';

import {getBackoffDelayMs} from './backoff';

const READY_TIMEOUT_MS = 20_000;

/** The part of `WebSocket` that the app uses. */
export interface SocketConnection {
  addEventListener(
    type: 'open' | 'message' | 'close',
    listener: (event: {type?: string; data?: unknown; code?: number}) => void,
  ): void;
  send(text: string): void;
  close(): void;
}

interface LiveSocketOptions {
  serverUrl: string;
  token: string;
  createSocket?: (url: string) => SocketConnection;
  onMessage(message: SocketMessage): void;
  onConnectionLost(): void;
}

function parseMessage(text: string): SocketMessage | undefined {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** An authenticated WebSocket that reconnects until `disconnect` is called. */
export class LiveSocket {
  private socket: SocketConnection | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveSocketOptions) {}

  /** Replaces any open connection, which may have died without a close event. */
  connect(): void {
    this.disconnect();
    const {
      serverUrl,
      token,
      createSocket = url => new WebSocket(url),
    } = this.options;
    const socket: SocketConnection = createSocket(
      `${serverUrl.replace(/^http/, 'ws')}/api/socket`,
    );
    const addListener: SocketConnection['addEventListener'] = (
      type,
      listener,
    ) =>
      socket.addEventListener(type, event => {
        if (socket === this.socket) {
          listener(event);
        }
      });
    addListener('open', () =>
      socket.send(JSON.stringify({type: 'authenticate', token})),
    );
    addListener('message', event =>
      this.handleMessage(parseMessage(String(event.data))),
    );
    addListener('close', () => this.handleClose());
    this.socket = socket;
    this.timer = setTimeout(() => this.handleClose(), READY_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    const {socket} = this;
    this.socket = undefined;
    socket?.close();
  }

  private handleMessage(message: SocketMessage | undefined): void {
    if (message?.type === 'ready') {
      clearTimeout(this.timer);
      this.failureCount = 0;
    }
    if (message) {
      this.options.onMessage(message);
    }
  }

  private handleClose(): void {
    this.disconnect();
    this.failureCount += 1;
    this.timer = setTimeout(
      () => this.connect(),
      getBackoffDelayMs(this.failureCount),
    );
    this.options.onConnectionLost();
  }
}
