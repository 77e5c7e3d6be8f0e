import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { test } from '@playwright/test';

import { getReferenceClipPath } from './clips';

async function runFfmpeg(fileName: string, ffmpegArguments: string[]): Promise<string> {
  const outputPath = test.info().outputPath(fileName);
  await promisify(execFile)('ffmpeg', ['-v', 'error', '-y', ...ffmpegArguments, outputPath]);
  return outputPath;
}

/** The reference jab, repeated for `durationSec`. */
export function createJabClip(durationSec: number): Promise<string> {
  const input = ['-stream_loop', '-1', '-i', getReferenceClipPath('jab')];
  return runFfmpeg(`jab-${durationSec}s.mp4`, [...input, '-t', String(durationSec), '-c', 'copy']);
}

export function createClipWithoutPerson(): Promise<string> {
  return runFfmpeg('no-person.mp4', [
    '-f',
    'lavfi',
    '-i',
    'color=gray:size=360x640:duration=3',
    '-pix_fmt',
    'yuv420p',
  ]);
}
