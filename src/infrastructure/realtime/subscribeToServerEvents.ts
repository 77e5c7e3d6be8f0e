import { focusManager, onlineManager } from '@tanstack/react-query';

import { API_URL } from '@/config/environment';

import type { EventsAuthentication, ServerEvent } from '../http/api.gen';
import { calculateRetryDelayMs } from '../http/calculateRetryDelayMs';

const EVENTS_URL = `${API_URL.replace(/^http/, 'ws')}/events`;
const INVALID_TOKEN_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket open while the app is online and in the foreground. Each connection starts with a
 * `ready` event; events between two connections are lost. Returns the unsubscribe function.
 */
export function subscribeToServerEvents(token: string, onEvent: (event: ServerEvent) => void): () => void {
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket() {
    const newSocket = new WebSocket(EVENTS_URL);
    newSocket.onopen = () => newSocket.send(JSON.stringify({ token } satisfies EventsAuthentication));
    newSocket.onmessage = ({ data }) => {
      failureCount = 0;
      onEvent(JSON.parse(data) as ServerEvent);
    };
    newSocket.onclose = ({ code }) => {
      socket = null;
      if (code === INVALID_TOKEN_CLOSE_CODE) return;
      reconnectTimer = setTimeout(openSocket, calculateRetryDelayMs(++failureCount));
    };
    socket = newSocket;
  }

  function closeSocket() {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function resetSocket() {
    closeSocket();
    if (onlineManager.isOnline() && focusManager.isFocused()) openSocket();
  }

  resetSocket();
  const unsubscribeFromNetwork = onlineManager.subscribe(resetSocket);
  const unsubscribeFromFocus = focusManager.subscribe(resetSocket);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    closeSocket();
  };
}
