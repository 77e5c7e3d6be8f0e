/** Encodes frames to H.264 with ffmpeg. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import type { Canvas } from '@napi-rs/canvas';

import { FRAME_RATE } from '../animation/motion';

interface VideoFormat {
  width: number;
  height: number;
  /** ffmpeg arguments that set libx264's rate control. */
  rateControl: string[];
}

function* readPixels(frames: Iterable<Canvas>): Generator<Buffer> {
  let previousFrame: Canvas | undefined;
  let pixels = Buffer.alloc(0);
  for (const frame of frames) {
    if (frame !== previousFrame) pixels = Buffer.from(frame.data());
    previousFrame = frame;
    yield pixels;
  }
}

/** Writes an MP4 with a keyframe every second. An existing file at `path` is replaced only on success. */
export async function encodeVideo(
  path: string,
  frames: Iterable<Canvas>,
  { width, height, rateControl }: VideoFormat,
): Promise<void> {
  const partialPath = `${path}.partial`;
  const ffmpegArguments = [
    ['-y', '-v', 'error'],
    ['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${width}x${height}`],
    ['-framerate', `${FRAME_RATE}`, '-i', '-'],
    ['-vf', 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
    // Adaptive quantization mode 3 spends more bits on dark areas, which limits banding in the backdrop.
    ['-c:v', 'libx264', '-aq-mode', '3', '-g', `${FRAME_RATE}`, ...rateControl],
    ['-movflags', '+faststart', '-f', 'mp4', partialPath],
  ].flat();
  const ffmpeg = spawn('ffmpeg', ffmpegArguments, { stdio: ['pipe', 'inherit', 'inherit'] });
  await Promise.all([once(ffmpeg, 'close'), pipeline(readPixels(frames), ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0)
    throw new Error(`ffmpeg failed: path=${path} exitCode=${String(ffmpeg.exitCode)}`);
  await rename(partialPath, path);
}
