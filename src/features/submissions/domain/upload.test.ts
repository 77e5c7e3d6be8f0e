import { buildDraft } from '@test/factories/draft';

import { reduceUploads, type Upload } from './upload';

const draft = buildDraft();
const { id } = draft;
const uploading: Upload = { draft, status: 'uploading', sentBytes: 0 };

test('records progress', () => {
  expect(reduceUploads([uploading], { type: 'progressed', id, sentBytes: 500 })).toEqual([
    { ...uploading, sentBytes: 500 },
  ]);
});

test('moves an interrupted upload behind the others', () => {
  const other: Upload = { draft: buildDraft({ id: 'other' }), status: 'draft' };

  expect(reduceUploads([uploading, other], { type: 'interrupted', id })).toEqual([
    other,
    { draft, status: 'draft' },
  ]);
});

test('turns a failed upload into a draft on retry', () => {
  const failed: Upload = { draft, status: 'failed', errorCode: 'upload_failed' };

  expect(reduceUploads([failed], { type: 'retried', id })).toEqual([{ draft, status: 'draft' }]);
});

test.each([
  { type: 'started', id },
  { type: 'progressed', id, sentBytes: 500 },
  { type: 'interrupted', id },
  { type: 'refused', id, errorCode: 'upload_failed' },
  { type: 'retried', id },
] as const)('keeps an upload cancelled after $type', (action) => {
  const cancelled: Upload = { draft, status: 'cancelled' };

  expect(reduceUploads([cancelled], action)).toEqual([cancelled]);
});

test('ignores an action for an unknown id', () => {
  expect(reduceUploads([uploading], { type: 'interrupted', id: 'unknown' })).toEqual([uploading]);
});
