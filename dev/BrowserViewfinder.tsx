import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type { ViewfinderProps } from '@/infrastructure/device/device';

import { createClip } from './browserVideo';
import { loadSample, REFERENCE_CLIPS } from './sampleClips';

async function loadReferenceClip(lessonId: string): Promise<Blob> {
  const sample = REFERENCE_CLIPS.find(({ name }) => name === lessonId);
  if (!sample) throw new Error(`load reference clip: none for lessonId=${lessonId}`);
  return loadSample(sample);
}

/** Plays the lesson's reference clip as the live picture, and returns that clip as the recording. */
export function BrowserViewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const [videoUri, setVideoUri] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    loadReferenceClip(lessonId).then(
      (video) => setVideoUri(URL.createObjectURL(video)),
      () => reportError(),
    );
  }, [lessonId]);

  useImperativeHandle(ref, () => ({
    async recordClip(maxDurationSec, stopSignal) {
      const startTimeMs = Date.now();
      await new Promise((resolve) => {
        setTimeout(resolve, maxDurationSec * 1000);
        stopSignal.addEventListener('abort', resolve);
      });
      const elapsedSec = (Date.now() - startTimeMs) / 1000;
      const clip = await createClip(await loadReferenceClip(lessonId));
      return { ...clip, durationSec: Math.min(clip.durationSec, elapsedSec) };
    },
  }));

  return (
    <video
      src={videoUri}
      autoPlay
      loop
      muted
      playsInline
      onCanPlay={onReady}
      onError={onError}
      style={{ position: 'absolute', top: '7%', left: '5%', width: '90%', height: '78%' }}
    />
  );
}
