import countdown from '@assets/sounds/countdown.wav';
import start from '@assets/sounds/start.wav';
import stop from '@assets/sounds/stop.wav';

import type { SoundName } from './device';

export const SOUND_ASSETS: Record<SoundName, number> = { countdown, start, stop };
