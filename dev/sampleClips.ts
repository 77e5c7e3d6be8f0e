import { Asset } from 'expo-asset';

export interface SampleClip {
  /** A lesson id for a reference clip, or else the test clip's file name without its extension. */
  name: string;
  url: string;
}

function listSamples(context: ReturnType<typeof require.context>): SampleClip[] {
  return context.keys().map((path) => ({
    name: path.replace(/^\.\/|(\/reference)?\.mp4$/g, ''),
    url: Asset.fromModule(context(path)).uri,
  }));
}

export const REFERENCE_CLIPS = listSamples(
  require.context('../server/content/lessons', true, /reference\.mp4$/),
);
export const TEST_CLIPS = listSamples(require.context('../server/testdata/clips', false, /\.mp4$/));

const videosByUrl = new Map<string, Blob>();

export async function loadSample({ url }: SampleClip): Promise<Blob> {
  const video = videosByUrl.get(url) ?? (await (await fetch(url, { priority: 'low' })).blob());
  videosByUrl.set(url, video);
  return video;
}

/** Keeps the reference clips in memory, so that the camera works after the network is cut. */
export function preloadReferenceClips(): void {
  void Promise.allSettled(REFERENCE_CLIPS.map(loadSample));
}
