import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';

import type { Clip } from './device';
import { clearTemporaryDirectory } from './expoFileStore';

const STOP_INTERVAL_MS = 200;

/** The camera reports no duration, so `durationSec` is the elapsed time. The server measures the file. */
export async function recordExpoClip(
  camera: Pick<CameraView, 'recordAsync' | 'stopRecording'>,
  maxDurationSec: number,
  stopSignal: AbortSignal,
): Promise<Clip> {
  const startTimeMs = Date.now();
  const deadlineMs = startTimeMs + maxDurationSec * 1000;
  let stopTimeMs = deadlineMs;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  // iOS ignores a stop that arrives before the recording has begun, so it is repeated.
  function stopRecording() {
    stopTimeMs = Math.min(stopTimeMs, Date.now());
    camera.stopRecording();
    if (Date.now() < deadlineMs) stopTimer = setTimeout(stopRecording, STOP_INTERVAL_MS);
  }

  stopSignal.addEventListener('abort', stopRecording);
  try {
    const video = await camera.recordAsync({ maxDuration: maxDurationSec, codec: 'avc1' });
    if (!video) throw new Error('record clip: recordAsync returned no video');
    const durationSec = (Math.min(stopTimeMs, Date.now()) - startTimeMs) / 1000;
    return { uri: video.uri, durationSec, sizeBytes: new File(video.uri).size };
  } catch (error) {
    // A failed recording leaves a partial file whose URI is never reported.
    clearTemporaryDirectory('Camera');
    throw error;
  } finally {
    stopSignal.removeEventListener('abort', stopRecording);
    clearTimeout(stopTimer);
  }
}
