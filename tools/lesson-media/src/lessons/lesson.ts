/** What the tool needs to render one lesson. */
import type { Landmark } from '../animation/landmarks';
import { samplePose, type Motion } from '../animation/motion';
import type { Appearance } from '../model/fighter';

export type Highlight =
  /** A ring around one landmark. */
  | { ring: Landmark }
  /** A line through landmarks, for an angle or a distance. */
  | { line: Landmark[] }
  /** An arrow along the path that a landmark has travelled since `startTime`. */
  | { trail: Landmark; startTime: number };

/** A pause of the slow-motion pass, `time` seconds into the motion. `criterion` is a key in lesson.yaml. */
export type Pause = { criterion: string; time: number } & Highlight;

/** One rep filmed from the side. */
export interface Clip {
  appearance: Appearance;
  motion: Motion;
  sideAzimuth: number;
}

export interface Lesson extends Clip {
  /** Camera of the full-speed passes. */
  frontAzimuth: number;
  /** Camera of the poster and the cut-out. Defaults to `frontAzimuth`. */
  stillAzimuth?: number;
  /** Seconds into the motion at which the stills are taken. */
  peakTime: number;
  /** In ascending time. */
  pauses: Pause[];
}

export const getPeakPose = ({ motion, peakTime }: Lesson) => samplePose(motion, peakTime);

/** Camera azimuths by the side nearest the camera. From the lead side the stance is closed, so that one is turned more. */
export const SIDE_AZIMUTHS = { lead: 80, rear: -88 };

/** The demonstrators. Their shorts stand out on the dark backdrop. */
export const CAST = {
  femaleLight: { physique: 'femaleLight', kit: 'crimson' },
  femaleTan: { physique: 'femaleTan', kit: 'blue' },
  femaleBrown: { physique: 'femaleBrown', kit: 'white' },
  femaleDark: { physique: 'femaleDark', kit: 'crimsonAndGold' },
  maleLight: { physique: 'maleLight', kit: 'blue' },
  maleTan: { physique: 'maleTan', kit: 'crimson' },
  maleBrown: { physique: 'maleBrown', kit: 'white' },
  maleDark: { physique: 'maleDark', kit: 'crimsonAndGold' },
} satisfies Record<string, Appearance>;
