import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import type { Submission } from '@/infrastructure/http/api.gen';
import { buildDraft } from '@test/factories/draft';
import { buildSubmission, buildSubmissionWithStatus } from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { advanceTime, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { ProgressScreen } from './ProgressScreen';
import type { Upload } from '../domain/upload';
import { getUploads, useUploadStore } from '../queue/uploadStore';

const SUBMISSION_PATH = '/submissions/submission-1';
const draft = buildDraft({ sizeBytes: 1000 });

function renderUploads(...uploads: Upload[]) {
  useUploadStore.setState({ isLoaded: true, uploads });
  return renderScreen(ProgressScreen, { params: { submissionId: 'submission-1' } });
}

function renderSubmission(submission: Submission) {
  fakeApi.onGet(SUBMISSION_PATH).reply(200, submission);
  return renderUploads();
}

test('shows the upload percentage', () => {
  renderUploads({ draft, status: 'uploading', sentBytes: 625 });

  expect(screen.getByRole('progressbar', { name: 'Upload' })).toHaveTextContent('62%');
});

test('cancels a running upload', async () => {
  renderUploads({ draft, status: 'uploading', sentBytes: 625 });

  await pressButton('Cancel');

  expect(getUploads()).toEqual([{ draft, status: 'cancelled' }]);
});

test('disables Cancel once the last byte is sent', () => {
  renderUploads({ draft, status: 'uploading', sentBytes: draft.sizeBytes });

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('says that an offline capture is saved as a draft', () => {
  onlineManager.setOnline(false);

  renderUploads({ draft, status: 'draft' });

  expect(screen.getByText('You’re offline. Saved as a draft.')).toBeOnTheScreen();
});

test('discards a draft only after confirmation', async () => {
  renderUploads({ draft, status: 'draft' });

  await pressButton('Discard');
  expect(getUploads()).toEqual([{ draft, status: 'draft' }]);

  await pressButton('Discard clip');
  expect(getUploads()).toEqual([{ draft, status: 'cancelled' }]);
});

test('polls every 3 s and backs off to 10 s', async () => {
  const requestTimesSec: number[] = [];
  fakeApi.onGet(SUBMISSION_PATH).reply(() => {
    requestTimesSec.push(Math.round((Date.now() - startTimeMs) / 1000));
    return [200, buildSubmissionWithStatus('analysing')];
  });
  renderUploads();
  const startTimeMs = Date.now();

  await advanceTime(70_000);

  expect(requestTimesSec).toEqual([0, 3, 6, 9, 13, 18, 24, 31, 39, 48, 58, 68]);
});

test('stops polling a deleted submission', async () => {
  renderSubmission(buildSubmissionWithStatus('analysing'));
  await advanceTime();
  fakeApi.onGet(SUBMISSION_PATH).reply(404, { code: 'not_found' });

  await advanceTime(60_000);

  expect(fakeApi.history.get).toHaveLength(2);
  expect(screen.getByText('This isn’t here any more')).toBeOnTheScreen();
});

test('opens Result when the verdict exists', async () => {
  const { getPathname } = renderSubmission(buildSubmission());

  await waitFor(() => expect(getPathname()).toBe('/submission/submission-1/result'));
});

test.each([
  ['no_pose', 'no_person', /couldn’t find anyone/, 'Film again'],
  ['no_pose', 'partial_body', /out of frame/, 'Film again'],
  ['no_pose', 'too_far', /too far away/, 'Film again'],
  ['no_pose', 'not_side_on', /weren’t side-on/, 'Film again'],
  ['no_pose', 'low_confidence', /more light/, 'Film again'],
  ['technique_not_detected', 'rear_round_kick', /looked like a rear round kick/, 'Film again'],
  ['technique_not_detected', 'no_movement', /standing still/, 'Film again'],
  ['technique_not_detected', null, /throw a full rep/, 'Film again'],
  ['clip_too_short', null, /2–15 seconds/, 'Pick another'],
  ['clip_too_long', null, /2–15 seconds/, 'Pick another'],
  ['clip_too_large', null, /100 MB/, 'Pick another'],
  ['unsupported_video', null, /MP4 or MOV/, 'Pick another'],
  ['upload_failed', null, /didn’t reach us/, 'Film again'],
  ['analysis_failed', null, /same clip/, 'Retry'],
] as const)('explains %s with detail %s', async (errorCode, errorDetail, expectedMessage, expectedAction) => {
  renderSubmission(buildSubmissionWithStatus('failed', { errorCode, errorDetail }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
});

test('returns to Capture on Film again', async () => {
  const { getPathname } = renderSubmission(buildSubmissionWithStatus('failed', { errorCode: 'no_pose' }));

  await pressButton('Film again');

  expect(getPathname()).toBe('/lesson/jab/capture');
});

test('retries a failed analysis on the server', async () => {
  renderSubmission(buildSubmissionWithStatus('failed', { errorCode: 'analysis_failed' }));
  fakeApi.onPost(`${SUBMISSION_PATH}/retry`).reply(200, buildSubmissionWithStatus('queued'));

  await pressButton('Retry');

  expect(await screen.findByLabelText('Analysing: in progress')).toBeOnTheScreen();
});

test('reports a retry that cannot reach the server', async () => {
  renderSubmission(buildSubmissionWithStatus('failed', { errorCode: 'analysis_failed' }));
  fakeApi.onPost(`${SUBMISSION_PATH}/retry`).networkError();

  await pressButton('Retry');

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
});

test('retries a refused upload from the clip on the phone', async () => {
  renderUploads({ draft, status: 'failed', errorCode: 'upload_failed' });

  await pressButton('Retry');

  expect(getUploads()).toEqual([{ draft, status: 'draft' }]);
});
