import type { ServerEvent } from '@/infrastructure/http/api.gen';

class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();

  receiveEvent(event: ServerEvent) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}

/** Replaces the global WebSocket. Returns the list that each new socket is appended to. */
export function installFakeWebSocket(): FakeWebSocket[] {
  const sockets: FakeWebSocket[] = [];
  function createSocket() {
    const socket = new FakeWebSocket();
    sockets.push(socket);
    return socket;
  }
  Object.assign(globalThis, { WebSocket: jest.fn(createSocket) });
  return sockets;
}
