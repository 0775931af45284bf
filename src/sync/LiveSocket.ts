import type {SocketMessage} from '@/api/types';

import {getBackoffDelayMs} from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 20_000;

/** The part of `WebSocket` that the app uses. */
export type SocketConnection = Pick<
  WebSocket,
  'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'
>;

interface LiveSocketOptions {
  serverUrl: string;
  token: string;
  createSocket?: (url: string) => SocketConnection;
  onMessage(message: SocketMessage): void;
  onConnectionLost(): void;
  onUnauthorized(): void;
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
    const socket = createSocket(
      `${serverUrl.replace(/^http/, 'ws')}/api/socket`,
    );
    socket.onopen = () =>
      socket.send(JSON.stringify({type: 'authenticate', token}));
    socket.onmessage = event => this.handleMessage(parseMessage(event.data));
    socket.onclose = event => this.handleClose(event.code);
    this.socket = socket;
    this.timer = setTimeout(() => this.handleClose(), READY_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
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

  private handleClose(code?: number): void {
    this.disconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.options.onUnauthorized();
      return;
    }
    this.failureCount += 1;
    this.timer = setTimeout(
      () => this.connect(),
      getBackoffDelayMs(this.failureCount),
    );
    this.options.onConnectionLost();
  }
}
