import { type RefObject, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Clip, Recorder } from '@/infrastructure/device/device';
import { useDevice } from '@/infrastructure/device/DeviceContext';

import { useRecordingSettings } from './useRecordingSettings';

export type RecordingPhase = { name: 'idle' } | { name: 'countdown' | 'recording'; remainingSec: number };

interface RecordingCallbacks {
  onClip: (clip: Clip) => void;
  onError: () => void;
}

/** Calls `onTick` with each second from `durationSec` down to 1. Resolves at 0, or when `signal` aborts. */
function runCountdown(
  durationSec: number,
  signal: AbortSignal,
  onTick: (remainingSec: number) => void,
): Promise<void> {
  return new Promise((resolve) => {
    let remainingSec = durationSec;
    onTick(remainingSec);
    const timer = setInterval(() => (--remainingSec > 0 ? onTick(remainingSec) : stopTimer()), 1000);
    signal.addEventListener('abort', stopTimer);

    function stopTimer() {
      clearInterval(timer);
      resolve();
    }
  });
}

/** Runs the countdown and the recording. Backgrounding stops both; unmounting also discards the clip. */
export function useRecording(
  recorderRef: RefObject<Recorder | null>,
  { onClip, onError }: RecordingCallbacks,
) {
  const { playSound, fileStore } = useDevice();
  const { countdownSec, clipLengthSec } = useRecordingSettings();
  const [phase, setPhase] = useState<RecordingPhase>({ name: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') controllerRef.current?.abort();
    });
    return () => {
      subscription.remove();
      controllerRef.current?.abort();
    };
  }, []);

  async function recordClip(recorder: Recorder, signal: AbortSignal) {
    void playSound('start');
    void runCountdown(clipLengthSec, signal, (remainingSec) => setPhase({ name: 'recording', remainingSec }));
    const clip = await recorder.recordClip(clipLengthSec, signal).catch(() => null);
    const isMounted = recorderRef.current !== null;

    if (clip && isMounted) {
      void playSound('stop');
      onClip(clip);
    } else if (clip) {
      fileStore.deleteTemporaryFile(clip.uri);
    } else if (!signal.aborted) {
      // A recording that is stopped before its first frame fails too, but needs no explanation.
      onError();
    }
  }

  async function startRecording() {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;

    await runCountdown(countdownSec, controller.signal, (remainingSec) => {
      setPhase({ name: 'countdown', remainingSec });
      void playSound('countdown');
    });
    if (recorderRef.current && !controller.signal.aborted)
      await recordClip(recorderRef.current, controller.signal);

    controller.abort();
    controllerRef.current = null;
    setPhase({ name: 'idle' });
  }

  return { phase, startRecording, stopRecording: () => controllerRef.current?.abort() };
}
