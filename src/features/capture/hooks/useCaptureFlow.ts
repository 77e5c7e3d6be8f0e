import { useEffect, useRef, useState } from 'react';

import type { Clip } from '@/infrastructure/device/device';
import { useDevice } from '@/infrastructure/device/DeviceContext';
import type { SubmissionSource } from '@/infrastructure/http/api.gen';

import type { CaptureProblem } from '../domain/captureProblem';
import { validateClip } from '../domain/clipLimits';

type CaptureStep =
  | { name: 'guide' | 'picking' | 'camera' }
  | { name: 'preview'; source: SubmissionSource; clip: Clip }
  | { name: 'problem'; source: SubmissionSource; problem: CaptureProblem; clip?: Clip };

/** Leads from the guide to a valid clip. A clip's temporary file is deleted when its step ends. */
export function useCaptureFlow() {
  const { camera, gallery, fileStore } = useDevice();
  const [step, setStep] = useState<CaptureStep>({ name: 'guide' });
  const isMountedRef = useRef(false);
  const clipUri = 'clip' in step ? step.clip?.uri : undefined;

  useEffect(() => {
    if (clipUri) return () => fileStore.deleteTemporaryFile(clipUri);
  }, [clipUri, fileStore]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showProblem(source: SubmissionSource, problem: CaptureProblem) {
    setStep({ name: 'problem', source, problem });
  }

  function showClip(source: SubmissionSource, clip: Clip) {
    // A download from cloud storage can finish after the user has left.
    if (!isMountedRef.current) return fileStore.deleteTemporaryFile(clip.uri);
    const problem = validateClip(clip);
    setStep(problem ? { name: 'problem', source, problem, clip } : { name: 'preview', source, clip });
  }

  async function openCamera() {
    if (await camera.requestPermission()) setStep({ name: 'camera' });
    else showProblem('record', 'permission_denied');
  }

  async function openGallery() {
    setStep({ name: 'picking' });
    const result = await gallery.pickClip();
    if (result.status === 'picked') showClip('upload', result.clip);
    else if (result.status === 'denied') showProblem('upload', 'permission_denied');
    else showGuide();
  }

  function openSource(source: SubmissionSource) {
    const opening = source === 'record' ? openCamera() : openGallery();
    opening.catch(() => showProblem(source, 'source_failed'));
  }

  function showGuide() {
    setStep({ name: 'guide' });
  }

  return { step, openSource, showClip, showProblem, showGuide };
}
