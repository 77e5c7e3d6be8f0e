import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { getUploads, useUploadStore } from '@/features/submissions/queue/uploadStore';
import type { Device, GalleryResult } from '@/infrastructure/device/device';
import { buildLesson, buildLessonDetail } from '@test/factories/lesson';
import { buildProfile } from '@test/factories/profile';
import { fakeApi } from '@test/fakeApi';
import { buildClip, createFakeCamera, createFakeDevice } from '@test/fakeDevice';
import { advanceTime, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { CaptureScreen } from './CaptureScreen';
import { useRecordingSettings } from '../hooks/useRecordingSettings';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'draft-1' }));

const COUNTDOWN_MS = 5000;

function renderCapture(device: Partial<Device> = {}, lesson = buildLesson(), profile = buildProfile()) {
  fakeApi.onGet('/lessons').reply(200, { items: [lesson] });
  fakeApi.onGet('/lessons/jab').reply(200, buildLessonDetail());
  return renderScreen(CaptureScreen, {
    params: { lessonId: 'jab' },
    device: createFakeDevice(device),
    profile,
  });
}

async function startCountdown(device: Partial<Device> = {}) {
  const view = renderCapture(device);
  await pressButton('Record');
  await pressButton('Start recording');
  return view;
}

async function backgroundApp() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    act(() => listener('background'));
  await advanceTime();
}

/** A gallery whose pick stays pending, as during a download from iCloud. */
function createSlowGallery() {
  let resolvePick = (_: GalleryResult) => {};
  const pick = new Promise<GalleryResult>((resolve) => (resolvePick = resolve));
  return { pickClip: () => pick, finishDownload: () => resolvePick({ status: 'picked', clip: buildClip() }) };
}

beforeEach(() => {
  useRecordingSettings.setState(useRecordingSettings.getInitialState());
  useUploadStore.setState({ isLoaded: true, uploads: [] });
});

describe('guide', () => {
  test('names the shoulder for the lesson and the stance', async () => {
    renderCapture({}, buildLesson({ cameraSide: 'rear' }), buildProfile({ stance: 'southpaw' }));

    expect(await screen.findByText('Left shoulder to the phone')).toBeOnTheScreen();
  });

  test('sends a locked lesson to its own screen', async () => {
    const { getPathname } = renderCapture({}, buildLesson({ status: 'locked' }));

    await advanceTime(100);

    expect(getPathname()).toBe('/lesson/jab');
  });

  test.each([
    ['Record', { camera: { ...createFakeCamera(), requestPermission: async () => false } }],
    ['Upload', { gallery: { pickClip: async () => ({ status: 'denied' }) as const } }],
  ])('links to the system settings when %s is denied its permission', async (buttonName, deniedDevice) => {
    const { device } = renderCapture(deniedDevice);

    await pressButton(buttonName);
    await pressButton('Open settings');

    expect(device.openSettings).toHaveBeenCalled();
  });
});

describe('camera', () => {
  test('shows the seconds of the countdown', async () => {
    await startCountdown();

    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('3');
  });

  test('sounds each second, the start and the stop', async () => {
    const { device } = await startCountdown();

    await advanceTime(COUNTDOWN_MS + 10_000);

    expect(jest.mocked(device.playSound).mock.calls.flat()).toEqual([
      ...Array(5).fill('countdown'),
      'start',
      'stop',
    ]);
  });

  test('stops by itself at the chosen clip length', async () => {
    renderCapture();
    await pressButton('Record');
    await pressButton('Clip length: 10 seconds');
    await pressButton('Start recording');

    await advanceTime(COUNTDOWN_MS + 15_000);

    expect(screen.getByText(/^15\.0 s/)).toBeOnTheScreen();
  });

  test('stores the choices on the phone', async () => {
    renderCapture();
    await pressButton('Record');

    await pressButton('Countdown: 5 seconds');
    await pressButton('Switch to the back camera');

    const { state } = JSON.parse(String(await AsyncStorage.getItem('recording-settings')));
    expect(state).toEqual({ facing: 'back', countdownSec: 10, clipLengthSec: 10 });
  });

  test.each([
    ['Stop', () => pressButton('Stop')],
    ['closing the camera', () => pressButton('Close camera')],
    ['backgrounding', backgroundApp],
  ])('records nothing after %s during the countdown', async (_, interruptCountdown) => {
    const recordClip = jest.fn();
    await startCountdown({ camera: createFakeCamera(recordClip) });

    await interruptCountdown();
    await advanceTime(COUNTDOWN_MS);

    expect(recordClip).not.toHaveBeenCalled();
  });

  test('refuses a recording that is stopped at once', async () => {
    await startCountdown();
    await advanceTime(COUNTDOWN_MS);

    await pressButton('Stop');

    expect(screen.getByText('That clip is too short')).toBeOnTheScreen();
  });

  test('keeps what was recorded before the app went to the background', async () => {
    await startCountdown();
    await advanceTime(COUNTDOWN_MS + 4000);

    await backgroundApp();

    expect(screen.getByText(/^4\.0 s/)).toBeOnTheScreen();
  });

  test('deletes the file when the camera is closed during the recording', async () => {
    const { device } = await startCountdown();
    await advanceTime(COUNTDOWN_MS + 4000);

    await pressButton('Close camera');

    expect(device.fileStore.deleteTemporaryFile).toHaveBeenCalledWith(buildClip().uri);
  });

  test('explains a failed recording', async () => {
    await startCountdown({ camera: createFakeCamera(() => Promise.reject(new Error('disk full'))) });

    await advanceTime(COUNTDOWN_MS);

    expect(screen.getByText('The camera stopped')).toBeOnTheScreen();
  });
});

describe('gallery', () => {
  test('names the limit that a picked clip breaks', async () => {
    const clip = buildClip({ sizeBytes: 150_000_000 });
    renderCapture({ gallery: { pickClip: async () => ({ status: 'picked', clip }) } });

    await pressButton('Upload');

    expect(screen.getByText(/100 MB at most/)).toBeOnTheScreen();
  });

  test('shows progress while a video downloads from iCloud, then the preview', async () => {
    const gallery = createSlowGallery();
    renderCapture({ gallery });

    await pressButton('Upload');
    expect(screen.getByRole('button', { name: 'Fetching your video…' })).toBeBusy();

    gallery.finishDownload();
    expect(await screen.findByRole('button', { name: 'Submit' })).toBeOnTheScreen();
  });

  test('explains a failed download', async () => {
    renderCapture({ gallery: { pickClip: () => Promise.reject(new Error('offline')) } });

    await pressButton('Upload');

    expect(screen.getByText(/If it’s in iCloud/)).toBeOnTheScreen();
  });

  test('deletes a download that finishes after the user has left', async () => {
    const gallery = createSlowGallery();
    const { device } = renderCapture({ gallery });
    await pressButton('Upload');

    act(() => router.replace('/lessons'));
    gallery.finishDownload();
    await advanceTime();

    expect(device.fileStore.deleteTemporaryFile).toHaveBeenCalledWith(buildClip().uri);
  });
});

describe('preview', () => {
  test('queues a draft and opens its progress on Submit', async () => {
    const { getPathname } = renderCapture();
    await pressButton('Upload');

    await pressButton('Submit');

    expect(getUploads()).toMatchObject([{ draft: { lessonId: 'jab', source: 'upload', durationSec: 8 } }]);
    expect(getPathname()).toBe('/submission/draft-1/progress');
  });

  test('keeps the clip when the draft cannot be saved', async () => {
    const { device } = renderCapture();
    jest.mocked(device.fileStore.copyFile).mockRejectedValue(new Error('disk full'));
    await pressButton('Upload');

    await pressButton('Submit');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t save the clip/);
    expect(device.fileStore.deleteTemporaryFile).not.toHaveBeenCalledWith(buildClip().uri);
  });

  test('deletes the recording and reopens the camera on Retake', async () => {
    const { device } = await startCountdown();
    await advanceTime(COUNTDOWN_MS + 10_000);

    await pressButton('Retake');

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
    expect(device.fileStore.deleteTemporaryFile).toHaveBeenCalledWith(buildClip().uri);
  });
});
