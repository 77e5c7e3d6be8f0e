import { setSession } from '@/infrastructure/session/sessionStore';
import { installFakeTusServer } from '@test/fakeTusServer';

import { CHUNK_SIZE_BYTES, STALL_TIMEOUT_MS, uploadFile } from './uploadFile';

const SIZE_BYTES = 2 * CHUNK_SIZE_BYTES + 100;
let server: ReturnType<typeof installFakeTusServer>;

function startUpload() {
  const file = {
    readBytes: jest.fn(async (_: number, length: number) => new Uint8Array(length)),
    close: jest.fn(),
  };
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = uploadFile({
    file,
    sizeBytes: SIZE_BYTES,
    uploadUrl: 'https://api.example.com/uploads/1',
    signal: controller.signal,
    onProgress,
  });
  return { file, controller, onProgress, result };
}

beforeEach(() => {
  jest.useFakeTimers();
  setSession({ userId: 'user-1', token: 'token-1' });
  server = installFakeTusServer(SIZE_BYTES);
});

test('reads the file one chunk at a time', async () => {
  const { file, result } = startUpload();

  expect(await result).toBe('completed');
  expect(file.readBytes.mock.calls).toEqual([
    [0, CHUNK_SIZE_BYTES],
    [CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES],
    [2 * CHUNK_SIZE_BYTES, 100],
  ]);
});

test('sends only the bytes after the server’s offset', async () => {
  server.storedBytes = SIZE_BYTES - 700;

  await startUpload().result;

  expect(server.chunks).toEqual([{ offset: SIZE_BYTES - 700, length: 700, authorization: 'Bearer token-1' }]);
});

test('reports the bytes sent', async () => {
  server.stallOffset = CHUNK_SIZE_BYTES;
  const { onProgress } = startUpload();

  await jest.advanceTimersByTimeAsync(0);

  expect(onProgress).toHaveBeenLastCalledWith(CHUNK_SIZE_BYTES);
});

test('is interrupted by its signal', async () => {
  server.stallOffset = CHUNK_SIZE_BYTES;
  const { controller, result } = startUpload();
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(await result).toBe('interrupted');
});

test('sends nothing after an abort that precedes the first request', async () => {
  startUpload().controller.abort();

  await jest.advanceTimersByTimeAsync(0);

  expect(server.chunks).toEqual([]);
});

test('times out when the connection stalls', async () => {
  server.stallOffset = CHUNK_SIZE_BYTES;
  const { result } = startUpload();

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await result).toBe('interrupted');
});

test.each([
  [404, 'interrupted'],
  [409, 'interrupted'],
  [503, 'interrupted'],
  [400, 'refused'],
  [413, 'refused'],
])('treats status %i as %s', async (status, expectedResult) => {
  server.chunkStatus = status;

  expect(await startUpload().result).toBe(expectedResult);
});
