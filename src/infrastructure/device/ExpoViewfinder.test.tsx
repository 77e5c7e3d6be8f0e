import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { createRef, useImperativeHandle } from 'react';
import { Dimensions, Platform, View } from 'react-native';

import type { Recorder } from './device';
import { ExpoViewfinder } from './ExpoViewfinder';

const mockNavigation = { setOptions: jest.fn() };

function MockCameraView({ ref, ...cameraProps }: any) {
  useImperativeHandle(ref, () => ({ recordAsync: () => new Promise(() => {}) }));
  return <View testID="camera" {...cameraProps} />;
}

jest.mock('expo-camera', () => ({ CameraView: MockCameraView }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-router', () => ({ useNavigation: () => mockNavigation }));

function resizeWindow(width: number, height: number) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width, height } }));
}

function renderViewfinder(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  resizeWindow(393, 852);
  const ref = createRef<Recorder>();
  const onRotationChange = jest.fn();
  render(
    <ExpoViewfinder
      ref={ref}
      facing="front"
      onReady={jest.fn()}
      onError={jest.fn()}
      onRotationChange={onRotationChange}
    />,
  );
  return { ref, onRotationChange };
}

test('films muted 720p video', () => {
  renderViewfinder('ios');

  expect(screen.getByTestId('camera').props).toMatchObject({
    mode: 'video',
    mute: true,
    videoQuality: '720p',
  });
});

test('keeps the screen awake', () => {
  renderViewfinder('ios');

  expect(useKeepAwake).toHaveBeenCalled();
});

test.each([
  ['landscapeLeft', 90],
  ['landscapeRight', 270],
])('reports the iOS orientation %s as %i degrees', (orientation, expectedRotation) => {
  const { onRotationChange } = renderViewfinder('ios');

  fireEvent(screen.getByTestId('camera'), 'responsiveOrientationChanged', { orientation });

  expect(onRotationChange).toHaveBeenCalledWith(expectedRotation);
});

test('leaves the screen locked on iOS', () => {
  renderViewfinder('ios');

  expect(mockNavigation.setOptions).not.toHaveBeenCalled();
});

test('unlocks the screen on Android until it unmounts', () => {
  renderViewfinder('android');

  screen.unmount();

  expect(mockNavigation.setOptions.mock.calls).toEqual([
    [{ orientation: 'all' }],
    [{ orientation: 'portrait_up' }],
  ]);
});

test('reopens the camera when the Android screen turns', () => {
  renderViewfinder('android');
  const portraitCamera = screen.getByTestId('camera');

  resizeWindow(852, 393);

  expect(screen.getByTestId('camera') === portraitCamera).toBe(false);
});

test('holds the Android screen in its orientation during a recording', () => {
  const { ref } = renderViewfinder('android');
  resizeWindow(852, 393);

  act(() => void ref.current?.recordClip(5, new AbortController().signal));

  expect(mockNavigation.setOptions.mock.calls).toEqual([
    [{ orientation: 'all' }],
    [{ orientation: 'landscape' }],
  ]);
});
