import { DetailedError, Upload } from 'tus-js-client';

import type { ReadableFile } from '@/infrastructure/device/device';
import { getAuthorizationHeader } from '@/infrastructure/http/httpClient';

/** React Native base64-encodes a request body on the JavaScript thread, so a larger chunk drops frames. */
export const CHUNK_SIZE_BYTES = 512 * 1024;
export const STALL_TIMEOUT_MS = 30_000;

/** An expired token, a lost upload (the next attempt recreates it), a timeout, a stale offset, a lock or a rate limit. */
const TRANSIENT_CLIENT_ERROR_STATUSES = [401, 404, 408, 409, 423, 429];

export type UploadResult = 'completed' | 'interrupted' | 'refused';

export interface UploadFileOptions {
  file: ReadableFile;
  sizeBytes: number;
  uploadUrl: string;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

function isRefusal(error: Error): boolean {
  const status = (error instanceof DetailedError && error.originalResponse?.getStatus()) || 0;
  return status >= 400 && status < 500 && !TRANSIENT_CLIENT_ERROR_STATUSES.includes(status);
}

/** tus's own reader would load the whole file into memory. */
function createFileSource(file: ReadableFile, sizeBytes: number) {
  return {
    size: sizeBytes,
    slice: async (start: number, end: number) => {
      const bytes = await file.readBytes(start, end - start);
      // tus takes a chunk's length from its `size` property.
      return { value: Object.assign(bytes, { size: bytes.length }), done: end >= sizeBytes };
    },
    // tus closes a source only after a success, so `file` is closed by its owner.
    close: () => {},
  };
}

/** Sends the bytes of `file` that the server lacks, one chunk at a time. It makes one attempt. */
export function uploadFile({
  file,
  sizeBytes,
  uploadUrl,
  signal,
  onProgress,
}: UploadFileOptions): Promise<UploadResult> {
  if (signal.aborted) return Promise.resolve('interrupted');

  return new Promise((resolve) => {
    let stallTimer = setTimeout(interruptUpload, STALL_TIMEOUT_MS);

    // tus passes its first argument to `fileReader` unread, but declares only the browser's file types.
    const upload = new Upload(file as unknown as Blob, {
      uploadUrl,
      headers: { Authorization: getAuthorizationHeader() ?? '' },
      chunkSize: CHUNK_SIZE_BYTES,
      retryDelays: null,
      storeFingerprintForResuming: false,
      fileReader: { openFile: async () => createFileSource(file, sizeBytes) },
      onBeforeRequest: () => {
        // tus forgets an abort that arrives before its first request.
        if (signal.aborted) throw new Error(`upload aborted: uploadUrl=${uploadUrl}`);
      },
      onProgress: (sentBytes) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(interruptUpload, STALL_TIMEOUT_MS);
        onProgress(sentBytes);
      },
      onSuccess: () => finishUpload('completed'),
      onError: (error) => finishUpload(isRefusal(error) ? 'refused' : 'interrupted'),
    });

    function finishUpload(result: UploadResult) {
      clearTimeout(stallTimer);
      signal.removeEventListener('abort', interruptUpload);
      resolve(result);
    }

    function interruptUpload() {
      void upload.abort();
      finishUpload('interrupted');
    }

    signal.addEventListener('abort', interruptUpload);
    upload.start();
  });
}
