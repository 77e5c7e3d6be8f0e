import type { SubmissionErrorCode, SubmissionRequest } from '@/infrastructure/http/api.gen';

/** A submitted clip that the server does not hold yet. Its `id` becomes the id of the submission. */
export interface Draft extends SubmissionRequest {
  lessonTitle: string;
  createdAt: string;
}

export type Upload =
  | { draft: Draft; status: 'draft' }
  | { draft: Draft; status: 'uploading'; sentBytes: number }
  | { draft: Draft; status: 'failed'; errorCode: SubmissionErrorCode }
  // It stays in the queue, without its clip, until the server has been told.
  | { draft: Draft; status: 'cancelled' };

type UploadTransition =
  | { type: 'started' | 'interrupted' | 'retried' | 'cancelled'; id: string }
  | { type: 'progressed'; id: string; sentBytes: number }
  | { type: 'refused'; id: string; errorCode: SubmissionErrorCode };

export type UploadAction =
  { type: 'added'; draft: Draft } | { type: 'removed'; id: string } | UploadTransition;

/** Ignores a transition that the status does not allow, such as late progress of a cancelled upload. */
function applyTransition(upload: Upload, transition: UploadTransition): Upload {
  const { draft, status } = upload;
  switch (transition.type) {
    case 'started':
      return status === 'draft' ? { draft, status: 'uploading', sentBytes: 0 } : upload;
    case 'progressed':
      return status === 'uploading' ? { draft, status, sentBytes: transition.sentBytes } : upload;
    case 'interrupted':
      return status === 'uploading' ? { draft, status: 'draft' } : upload;
    case 'refused':
      return status === 'uploading' ? { draft, status: 'failed', errorCode: transition.errorCode } : upload;
    case 'retried':
      return status === 'failed' ? { draft, status: 'draft' } : upload;
    case 'cancelled':
      return { draft, status: 'cancelled' };
  }
}

/** `uploads` is in the order of sending. */
export function reduceUploads(uploads: Upload[], action: UploadAction): Upload[] {
  if (action.type === 'added') return [...uploads, { draft: action.draft, status: 'draft' }];

  const target = findUpload(uploads, action.id);
  const others = uploads.filter((upload) => upload !== target);
  if (!target || action.type === 'removed') return others;
  // An upload that keeps failing must not block the others.
  if (action.type === 'interrupted') return [...others, applyTransition(target, action)];
  return uploads.map((upload) => (upload === target ? applyTransition(upload, action) : upload));
}

export function findUpload(uploads: Upload[], id: string): Upload | undefined {
  return uploads.find((upload) => upload.draft.id === id);
}

/** The drafts whose clip is on the phone. */
export function selectDrafts(uploads: Upload[]): Draft[] {
  return uploads.filter((upload) => upload.status !== 'cancelled').map((upload) => upload.draft);
}

export function getUploadPercentage(upload: Upload): number {
  return upload.status === 'uploading' ? Math.floor((100 * upload.sentBytes) / upload.draft.sizeBytes) : 0;
}
