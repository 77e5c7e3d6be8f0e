import type { Clip } from '@/infrastructure/device/device';

const BOX_HEADER_SIZE = 8;

/** Returns the content of the first box of `type` in an MP4 or MOV container. */
function findBox(container: DataView, type: string): DataView | undefined {
  for (let offset = 0; offset + 2 * BOX_HEADER_SIZE <= container.byteLength;) {
    const boxStart = container.byteOffset + offset;
    const boxType = String.fromCharCode(...new Uint8Array(container.buffer, boxStart + 4, 4));
    if (boxType === type) return new DataView(container.buffer, boxStart + BOX_HEADER_SIZE);
    // A size of 1 means that a 64-bit size follows the header.
    const size = container.getUint32(offset);
    offset += Math.max(
      size === 1 ? Number(container.getBigUint64(offset + BOX_HEADER_SIZE)) : size,
      BOX_HEADER_SIZE,
    );
  }
  return undefined;
}

/** Reads the movie header, because a video element cannot open the HEVC that phones record. */
async function readDurationSec(video: Blob): Promise<number> {
  const movie = findBox(new DataView(await video.arrayBuffer()), 'moov');
  const header = movie && findBox(movie, 'mvhd');
  if (!header)
    throw new Error(`read duration: no mvhd box in a file of type=${video.type} size=${video.size}`);
  const has64BitTimes = header.getUint8(0) === 1;
  return has64BitTimes
    ? Number(header.getBigUint64(24)) / header.getUint32(20)
    : header.getUint32(16) / header.getUint32(12);
}

export async function createClip(video: Blob): Promise<Clip> {
  const durationSec = await readDurationSec(video);
  return { uri: URL.createObjectURL(video), durationSec, sizeBytes: video.size };
}

export async function createBrowserThumbnail(videoUri: string, timeMs: number): Promise<string> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = () => (video.currentTime = timeMs / 1000);
    video.onseeked = resolve;
    video.onerror = reject;
    video.src = videoUri;
  });
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}
