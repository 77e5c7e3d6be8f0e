import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs the fake timers for `durationMs`, with the promises and renders that follow from them. */
export function advanceTime(durationMs = 0): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}
