import { act } from '@testing-library/react-native';
import type { VideoPlayerStatus, VideoSource } from 'expo-video';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

type Listener = (event: object) => void;

const livePlayers = new Set<FakeVideoPlayer>();

/** Stands in for expo-video's player. It stays `loading` until a test calls `finishLoading` or `failLoading`. */
export class FakeVideoPlayer {
  status: VideoPlayerStatus;
  playing = false;
  loop = false;
  playbackRate = 1;
  currentTime = 0;
  duration = 0;
  private readonly listeners = new Set<{ eventName: string; listener: Listener }>();

  constructor(readonly source: VideoSource) {
    this.status = source === null ? 'idle' : 'loading';
  }

  play() {
    this.playing = true;
  }

  pause() {
    if (!livePlayers.has(this)) throw new Error('pause: the player is released');
    this.playing = false;
  }

  addListener(eventName: string, listener: Listener) {
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return { remove: () => void this.listeners.delete(entry) };
  }

  finishLoading(durationSec = 20) {
    this.duration = durationSec;
    this.status = 'readyToPlay';
    this.emit('statusChange', { status: this.status });
  }

  failLoading() {
    this.status = 'error';
    this.emit('statusChange', { status: this.status });
  }

  advanceTo(timeMs: number) {
    this.currentTime = timeMs / 1000;
    this.emit('timeUpdate', { currentTime: this.currentTime });
  }

  private emit(eventName: string, event: object) {
    const entries = [...this.listeners].filter((entry) => entry.eventName === eventName);
    act(() => entries.forEach(({ listener }) => listener(event)));
  }
}

/** The players that have a source and are not released, oldest first. */
export function listVideoPlayers(): FakeVideoPlayer[] {
  return [...livePlayers].filter((player) => player.source !== null);
}

/** The live player whose source URI contains `uriFragment`. */
export function getVideoPlayer(uriFragment = ''): FakeVideoPlayer {
  const player = listVideoPlayers().find(({ source }) => JSON.stringify(source).includes(uriFragment));
  if (!player) throw new Error(`getVideoPlayer: no live player for uriFragment="${uriFragment}"`);
  return player;
}

export function useVideoPlayer(source: VideoSource, setUp?: (player: FakeVideoPlayer) => void) {
  const player = useMemo(() => {
    const newPlayer = new FakeVideoPlayer(source);
    setUp?.(newPlayer);
    return newPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- expo-video has these dependencies.
  }, [JSON.stringify(source)]);
  useEffect(() => {
    livePlayers.add(player);
    return () => void livePlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView() {
  return <View testID="video" />;
}
