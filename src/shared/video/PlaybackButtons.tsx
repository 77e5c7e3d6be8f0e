import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { PillButton } from './PillButton';
import type { Playback } from './usePlayback';
import { IconButton } from '../ui/IconButton';

export function PlayButton({ playback, size }: { playback: Playback; size?: number }) {
  const { isPlaying, setIsPlaying } = playback;
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : 'Play'}
      color="onDark"
      size={size}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}

/** Shows the current rate, and cycles through `rates`. */
export function RateButton({
  playback,
  rates,
}: {
  playback: Playback;
  rates: readonly [number, ...number[]];
}) {
  const { rate, setRate } = playback;
  return (
    <PillButton
      label={`${rate}×`}
      aria-label={`Speed ${rate}×`}
      onPress={() => setRate(rates[rates.indexOf(rate) + 1] ?? rates[0])}
    />
  );
}
