import { focusManager, onlineManager } from '@tanstack/react-query';

import { installFakeWebSocket } from '@test/fakeWebSocket';

import { subscribeToServerEvents } from './subscribeToServerEvents';

const ABNORMAL_CLOSURE = { code: 1006 };
const onEvent = jest.fn();
let sockets: ReturnType<typeof installFakeWebSocket>;
let unsubscribe: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  sockets = installFakeWebSocket();
  unsubscribe = subscribeToServerEvents('token-1', onEvent);
});

afterEach(() => unsubscribe());

test('sends the token as the first message', () => {
  sockets[0]?.onopen?.();

  expect(sockets[0]?.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

test('delivers an event', () => {
  sockets[0]?.receiveEvent({ type: 'submission_changed', submissionId: 'submission-1' });

  expect(onEvent).toHaveBeenCalledWith({ type: 'submission_changed', submissionId: 'submission-1' });
});

test('reconnects within a second of a dropped connection', () => {
  sockets[0]?.onclose?.(ABNORMAL_CLOSURE);
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('waits longer after repeated failures', () => {
  for (const index of [0, 1]) {
    sockets[index]?.onclose?.(ABNORMAL_CLOSURE);
    jest.runOnlyPendingTimers();
  }

  sockets[2]?.onclose?.(ABNORMAL_CLOSURE);
  jest.advanceTimersByTime(1999);

  expect(sockets).toHaveLength(3);
});

test('does not reconnect with a refused token', () => {
  sockets[0]?.onclose?.({ code: 4401 });
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

test('closes the socket in the background', () => {
  focusManager.setFocused(false);

  expect(sockets[0]?.close).toHaveBeenCalled();
});

test('reconnects at once when the network returns', () => {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(sockets).toHaveLength(2);
});

test('drops a scheduled reconnection on unsubscribe', () => {
  sockets[0]?.onclose?.(ABNORMAL_CLOSURE);

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
