import { focusManager, onlineManager } from '@tanstack/react-query';

import { calculateRetryDelayMs } from '@/infrastructure/http/calculateRetryDelayMs';

import { sendCancellation, type SendContext, sendDraft } from './sendUpload';
import { dispatchUploadAction, getUploads, useUploadStore } from './uploadStore';
import { findUpload } from '../domain/upload';

/**
 * Sends the store's uploads one at a time while the phone is online. An interrupted one is repeated after
 * a backoff, on reconnection, or on return to the foreground. Returns the function that stops the queue.
 */
export function startUploadQueue(context: SendContext): () => void {
  let activeAttempt: { id: string; controller: AbortController } | null = null;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function sendNextUpload() {
    if (activeAttempt || backoffTimer || !onlineManager.isOnline()) return;
    const upload = getUploads().find(({ status }) => status === 'draft' || status === 'cancelled');
    if (!upload) return;

    const { draft } = upload;
    const controller = new AbortController();
    activeAttempt = { id: draft.id, controller };
    dispatchUploadAction({ type: 'started', id: draft.id });
    const outcome =
      upload.status === 'cancelled'
        ? await sendCancellation(draft, context)
        : await sendDraft(draft, context, controller.signal);
    if (isStopped) return;

    const wasAborted = upload.status === 'draft' && controller.signal.aborted;
    failureCount = outcome.type === 'interrupted' && !wasAborted ? failureCount + 1 : 0;
    if (failureCount > 0) backoffTimer = setTimeout(resumeQueue, calculateRetryDelayMs(failureCount));
    activeAttempt = null;
    dispatchUploadAction(outcome);
  }

  function resumeQueue() {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
    void sendNextUpload();
  }

  const unsubscribeFromStore = useUploadStore.subscribe(({ uploads }) => {
    if (!activeAttempt) void sendNextUpload();
    else if (findUpload(uploads, activeAttempt.id)?.status !== 'uploading') activeAttempt.controller.abort();
  });
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
    if (isOnline) resumeQueue();
    else activeAttempt?.controller.abort();
  });
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) resumeQueue();
  });
  resumeQueue();

  return () => {
    isStopped = true;
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    clearTimeout(backoffTimer);
    activeAttempt?.controller.abort();
  };
}
