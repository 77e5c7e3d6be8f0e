import { buildPoseTrack } from '@test/factories/poseTrack';
import { buildSubmission } from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { createFakeFileCache } from '@test/fakeFileCache';

import { loadPoseTrack, loadVideo } from './replayFiles';

const FRESH_URL = 'https://api.example.com/media/clip.mp4?signature=fresh';
const submission = buildSubmission({ clipUrl: 'https://api.example.com/media/clip.mp4?signature=expired' });

beforeEach(() => {
  fakeApi.onGet('/submissions/submission-1').reply(200, { ...submission, clipUrl: FRESH_URL });
  fakeApi.onGet('/submissions/submission-1/pose-track').reply(200, buildPoseTrack());
});

test('downloads from a fresh URL instead of an expired one', async () => {
  const fileCache = createFakeFileCache();
  await loadVideo(fileCache, submission);
  expect(fileCache.downloadFile).toHaveBeenCalledWith('submission-1.mp4', FRESH_URL);
});

test('reuses the cached video after its URL changes', async () => {
  const fileCache = createFakeFileCache();
  await loadVideo(fileCache, submission);
  await loadVideo(fileCache, { ...submission, clipUrl: `${FRESH_URL}-again` });
  expect(fileCache.downloadFile).toHaveBeenCalledTimes(1);
});

test('reads a pose track that was loaded before without the server', async () => {
  const fileCache = createFakeFileCache();
  await loadPoseTrack(fileCache, submission);
  fakeApi.reset();
  expect(await loadPoseTrack(fileCache, submission)).toEqual(buildPoseTrack());
});
