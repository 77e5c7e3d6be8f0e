import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import type { Device } from '@/infrastructure/device/device';
import { Button } from '@/shared/ui/Button';
import { buildProfile } from '@test/factories/profile';
import { buildSubmission, buildSubmissionWithStatus } from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { buildClip, createFakeDevice } from '@test/fakeDevice';
import { installFakeTusServer } from '@test/fakeTusServer';
import { advanceTime, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { createDraftStorage } from './draftStorage';
import { dispatchUploadAction, getUploads } from './uploadStore';
import { useDiscardDrafts } from './useDiscardDrafts';
import { saveDraft } from './useSaveDraft';
import { useUploadQueue } from './useUploadQueue';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'submission-1' }));

const ID = 'submission-1';
const CLIP = buildClip();
const CLIP_NAME = 'user-1.submission-1.clip';
let device: Device;
let tusServer: ReturnType<typeof installFakeTusServer>;

function QueueScreen() {
  useUploadQueue();
  return <Button label="Discard drafts" onPress={useDiscardDrafts()} />;
}

async function startApp(userId = 'user-1') {
  renderScreen(QueueScreen, { device, profile: buildProfile({ id: userId }) });
  await advanceTime();
}

async function restartApp(userId?: string) {
  screen.unmount();
  await startApp(userId);
}

async function submitClip() {
  const lesson = { id: 'jab', title: 'Jab' };
  await saveDraft(createDraftStorage(device, 'user-1'), { clip: CLIP, source: 'record', lesson });
  await advanceTime();
}

async function setOnline(isOnline: boolean) {
  onlineManager.setOnline(isOnline);
  await advanceTime();
}

async function requestTransition(type: 'cancelled' | 'retried') {
  dispatchUploadAction({ type, id: ID });
  await advanceTime();
}

async function listFileNames() {
  return (await device.fileStore.listFiles()).map(({ name }) => name);
}

function listPostedUrls() {
  return fakeApi.history.post.map(({ url }) => url);
}

function acceptSubmissions() {
  fakeApi.onPost('/submissions').reply(201, buildSubmissionWithStatus('uploading'));
}

beforeEach(async () => {
  device = createFakeDevice();
  tusServer = installFakeTusServer(CLIP.sizeBytes);
  acceptSubmissions();
  fakeApi.onGet(`/submissions/${ID}`).reply(200, buildSubmissionWithStatus('queued'));
  fakeApi.onPost(`/submissions/${ID}/cancel`).reply(200, buildSubmissionWithStatus('cancelled'));
  await startApp();
});

describe('sending', () => {
  test('uploads a draft and then deletes it from the phone', async () => {
    await submitClip();

    expect(tusServer.storedBytes).toBe(CLIP.sizeBytes);
    expect(getUploads()).toEqual([]);
    expect(await listFileNames()).not.toContain(CLIP_NAME);
  });

  test('uploads a clip of which the phone cannot make a thumbnail', async () => {
    device.createThumbnail = () => Promise.reject(new Error('unsupported codec'));

    await submitClip();

    expect(tusServer.storedBytes).toBe(CLIP.sizeBytes);
  });

  test('holds a draft while offline and uploads it on reconnection', async () => {
    await setOnline(false);
    await submitClip();
    expect(listPostedUrls()).toEqual([]);

    await setOnline(true);
    expect(tusServer.storedBytes).toBe(CLIP.sizeBytes);
  });

  test('repeats a request whose response was lost with the same id', async () => {
    fakeApi.onPost('/submissions').timeout();
    await submitClip();

    acceptSubmissions();
    await advanceTime(1000);

    expect(fakeApi.history.post.map(({ data }) => JSON.parse(data).id)).toEqual([ID, ID]);
  });

  test('skips the backoff on return to the foreground', async () => {
    fakeApi.onPost('/submissions').networkError();
    await submitClip();
    acceptSubmissions();

    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await advanceTime();

    expect(tusServer.storedBytes).toBe(CLIP.sizeBytes);
  });

  test.each([
    ['already analysed', 201, buildSubmission()],
    ['deleted', 410, { code: 'submission_deleted' }],
  ])('drops a draft whose submission is %s, without sending it', async (_, status, body) => {
    fakeApi.onPost('/submissions').reply(status, body);

    await submitClip();

    expect(tusServer.chunks).toEqual([]);
    expect(getUploads()).toEqual([]);
  });

  test('restarts an upload that the server gave up on', async () => {
    fakeApi
      .onPost('/submissions')
      .reply(201, buildSubmissionWithStatus('failed', { errorCode: 'upload_failed' }));
    fakeApi.onPost(`/submissions/${ID}/retry`).reply(200, buildSubmissionWithStatus('uploading'));

    await submitClip();

    expect(tusServer.storedBytes).toBe(CLIP.sizeBytes);
  });
});

describe('refusal', () => {
  test('fails with the server’s code', async () => {
    fakeApi.onPost('/submissions').reply(422, { code: 'clip_too_long' });

    await submitClip();

    expect(getUploads()).toMatchObject([{ status: 'failed', errorCode: 'clip_too_long' }]);
  });

  test('waits for Retry, and then sends the same clip', async () => {
    tusServer.chunkStatus = 400;
    await submitClip();
    tusServer.chunkStatus = 204;
    await advanceTime(60_000);
    expect(getUploads()).toMatchObject([{ status: 'failed', errorCode: 'upload_failed' }]);

    await requestTransition('retried');
    expect(tusServer.storedBytes).toBe(CLIP.sizeBytes);
  });
});

describe('cancellation', () => {
  test('stops a running upload and tells the server', async () => {
    tusServer.stallOffset = 1;
    await submitClip();

    await requestTransition('cancelled');

    expect(listPostedUrls()).toEqual(['/submissions', `/submissions/${ID}/cancel`]);
    expect(getUploads()).toEqual([]);
  });

  test('deletes the clip at once while offline', async () => {
    await setOnline(false);
    await submitClip();

    await requestTransition('cancelled');

    expect(await listFileNames()).not.toContain(CLIP_NAME);
  });

  test('reaches the server after a restart', async () => {
    await setOnline(false);
    await submitClip();
    await requestTransition('cancelled');

    await restartApp();
    await setOnline(true);

    expect(listPostedUrls()).toEqual([`/submissions/${ID}/cancel`]);
  });
});

describe('storage', () => {
  test('resumes after a restart without sending a byte twice', async () => {
    tusServer.stallOffset = CLIP.sizeBytes / 2;
    await submitClip();

    tusServer.stallOffset = Infinity;
    await restartApp();

    expect(tusServer.chunks.reduce((sum, chunk) => sum + chunk.length, 0)).toBe(CLIP.sizeBytes);
  });

  test('keeps a draft when the token has expired', async () => {
    fakeApi.onPost('/submissions').reply(401, { code: 'unauthenticated' });
    await submitClip();

    acceptSubmissions();
    await restartApp();

    expect(tusServer.storedBytes).toBe(CLIP.sizeBytes);
  });

  test('neither shows nor deletes another user’s drafts', async () => {
    await setOnline(false);
    await submitClip();

    await restartApp('user-2');

    expect(getUploads()).toEqual([]);
    expect(await listFileNames()).toContain(CLIP_NAME);
  });

  test('deletes a file that a crash left out of the index', async () => {
    await device.fileStore.copyFile(CLIP.uri, CLIP_NAME);

    await restartApp();

    expect(await listFileNames()).toEqual([]);
  });

  test('leaves no file and no index after the drafts are discarded', async () => {
    tusServer.stallOffset = 1;
    await submitClip();

    await pressButton('Discard drafts');

    expect(await listFileNames()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('uploads a draft that is stored in format version 1', async () => {
    await device.fileStore.copyFile(CLIP.uri, 'user-1.submission-1.clip');
    await AsyncStorage.setItem(
      'drafts.user-1',
      `{"version":1,"uploads":[{"status":"draft","draft":{"id":"submission-1","lessonId":"jab","lessonTitle":"Jab",
        "source":"record","durationSec":8,"sizeBytes":2000000,"createdAt":"2027-01-07T12:00:00.000Z"}}]}`,
    );

    await restartApp();

    expect(tusServer.storedBytes).toBe(2_000_000);
  });
});
