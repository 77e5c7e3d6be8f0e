import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStore } from 'zustand';

import { Scrubber } from './Scrubber';

/** Renders a track of 200 points for 10 s, from x=8 to x=208, with the clock at 3 s and a marker at x=108. */
function renderScrubber() {
  const onSeek = jest.fn();
  render(
    <Scrubber
      clock={createStore(() => 3000)}
      endMs={10_000}
      markers={[{ timeMs: 5000, color: 'gold' }]}
      onSeek={onSeek}
      onScrubbingChange={jest.fn()}
    />,
  );
  fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout: { width: 216 } } });
  return onSeek;
}

async function dragScrubber(startX: number, endX = startX) {
  // GestureDetector applies new callbacks asynchronously.
  await act(async () => {});
  const events = [startX, startX, endX].map((x) => ({ x, translationX: x - startX }));
  fireGestureHandler(getByGestureTestId('scrubber'), events);
}

test('seeks to the position of a drag', async () => {
  const onSeek = renderScrubber();
  await dragScrubber(20, 158);
  expect(onSeek).toHaveBeenLastCalledWith(7500);
});

test('stops at the end for a drag past it', async () => {
  const onSeek = renderScrubber();
  await dragScrubber(20, 400);
  expect(onSeek).toHaveBeenLastCalledWith(10_000);
});

test('seeks to a marker for a tap near it', async () => {
  const onSeek = renderScrubber();
  await dragScrubber(118);
  expect(onSeek).toHaveBeenLastCalledWith(5000);
});

test('advances by a tenth for a screen reader', () => {
  const onSeek = renderScrubber();
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(onSeek).toHaveBeenLastCalledWith(4000);
});
