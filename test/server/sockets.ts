import type { SocketEvent } from '../../src/state/realtime/socketEvents';

/** Replaces the global WebSocket. `checkToken` throws for an access token that is refused. */
export function installSockets(checkToken: (accessToken: string) => unknown) {
  const readySockets = new Set<InMemorySocket>();

  class InMemorySocket {
    onopen = null;
    onmessage = null;
    onclose = null;

    constructor(readonly url: string) {
      queueMicrotask(() => this.onopen?.());
    }

    send(text: string) {
      try {
        checkToken(JSON.parse(text).accessToken);
      } catch {
        return this.close(4401);
      }
      readySockets.add(this);
      this.receiveEvent({ type: 'ready' });
    }

    close(code = 1000) {
      readySockets.delete(this);
      this.onclose?.({ code });
    }

    receiveEvent(event: SocketEvent) {
      this.onmessage?.({ data: JSON.stringify(event) });
    }
  }

  Object.assign(globalThis, { WebSocket: InMemorySocket });
  return {
    listUrls: () => [...readySockets].map(({ url }) => url),
    sendEvent: (event: SocketEvent) => readySockets.forEach((socket) => socket.receiveEvent(event)),
    closeAll: (code: number) => readySockets.forEach((socket) => socket.close(code)),
  };
}
