import type { SocketEvent } from './socketEvents';

const UNAUTHORISED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

interface SocketConnectionOptions {
  url: string;
  getAccessToken(): string | undefined;
  renewAccessToken(): Promise<unknown>;
  onEvent(event: SocketEvent): void;
}

/** An authenticated WebSocket that reconnects until `disconnect` is called. */
export class SocketConnection {
  private socket: WebSocket | null = null;
  /** The ready timeout while connecting, or the retry delay while closed. */
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(private readonly options: SocketConnectionOptions) {}

  /** Replaces the current socket, if there is one. */
  connect(): void {
    this.disconnect();
    const socket = new WebSocket(this.options.url);
    this.socket = socket;
    this.timer = setTimeout(() => this.scheduleReconnection(), READY_TIMEOUT_MS);
    socket.onopen = () =>
      socket.send(JSON.stringify({ accessToken: this.options.getAccessToken() }));
    socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data) as SocketEvent);
    socket.onclose = ({ code }) => {
      // If the renewal fails, the next socket is refused too and triggers another.
      if (code === UNAUTHORISED_CLOSE_CODE) this.options.renewAccessToken().catch(() => undefined);
      this.scheduleReconnection();
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleEvent(event: SocketEvent): void {
    if (event.type === 'ready') {
      clearTimeout(this.timer);
      this.failureCount = 0;
    }
    this.options.onEvent(event);
  }

  private scheduleReconnection(): void {
    this.disconnect();
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // The jitter spreads the reconnections that follow a server restart.
    this.timer = setTimeout(() => this.connect(), delayMs * (0.5 + Math.random() / 2));
  }
}
