import { DEFENCE_LESSONS } from './defence';
import { ELBOW_LESSONS } from './elbows';
import { KICK_LESSONS } from './kicks';
import { KNEE_LESSONS } from './knees';
import { PUNCH_LESSONS } from './punches';

/** Keyed by lesson id, the name of the lesson's directory in server/content/lessons. */
export const LESSONS = {
  ...PUNCH_LESSONS,
  ...KICK_LESSONS,
  ...KNEE_LESSONS,
  ...ELBOW_LESSONS,
  ...DEFENCE_LESSONS,
};
