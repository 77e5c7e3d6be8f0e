import { createCacheFile } from '@test/createCacheFile';

import { recordExpoClip } from './recordExpoClip';

const START_LATENCY_MS = 300;

/** Like iOS, it ignores a stop until the recording has begun. */
function createCamera() {
  const { uri } = createCacheFile('Camera/clip.mov');
  let finishRecording = () => {};
  return {
    stopRecording: jest.fn(() => finishRecording()),
    recordAsync: jest.fn(
      ({ maxDuration = 0 } = {}) =>
        new Promise<{ uri: string }>((resolve) => {
          setTimeout(() => (finishRecording = () => resolve({ uri })), START_LATENCY_MS);
          setTimeout(() => resolve({ uri }), START_LATENCY_MS + maxDuration * 1000);
        }),
    ),
  };
}

function startRecording(camera = createCamera()) {
  const controller = new AbortController();
  return { camera, controller, clip: recordExpoClip(camera, 15, controller.signal) };
}

beforeEach(() => jest.useFakeTimers());

test('records H.264 with an automatic stop', () => {
  const { camera } = startRecording();

  expect(camera.recordAsync).toHaveBeenCalledWith({ maxDuration: 15, codec: 'avc1' });
});

test('reports the maximum duration after an automatic stop', async () => {
  const { clip } = startRecording();

  await jest.advanceTimersByTimeAsync(16_000);

  expect(await clip).toMatchObject({ durationSec: 15, sizeBytes: 5 });
});

test('reports the time until the stop signal', async () => {
  const { clip, controller } = startRecording();

  await jest.advanceTimersByTimeAsync(4000);
  controller.abort();

  expect((await clip).durationSec).toBe(4);
});

test('repeats a stop that came before the recording began, until it takes effect', async () => {
  const { camera, controller } = startRecording();

  controller.abort();
  await jest.advanceTimersByTimeAsync(5000);

  expect(camera.stopRecording).toHaveBeenCalledTimes(3);
});

test('deletes the partial file of a failed recording', async () => {
  const camera = createCamera();
  const partialFile = createCacheFile('Camera/partial.mov');
  camera.recordAsync.mockRejectedValue(new Error('camera unmounted'));

  await expect(startRecording(camera).clip).rejects.toThrow('camera unmounted');
  expect(partialFile.exists).toBe(false);
});
