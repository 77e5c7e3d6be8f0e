import path from 'node:path';

import { SERVER_DIRECTORY } from './environment';

/** The rendered rep that passes `lessonId`. */
export function getReferenceClipPath(lessonId: string): string {
  return path.join(SERVER_DIRECTORY, 'content/lessons', lessonId, 'reference.mp4');
}

/** The rendered rep that fails only `criterionId`, such as `jab.guard`. */
export function getFaultyClipPath(criterionId: string): string {
  return path.join(SERVER_DIRECTORY, 'testdata/clips', `${criterionId}.mp4`);
}
