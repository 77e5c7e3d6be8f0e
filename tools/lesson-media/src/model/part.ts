/** One surface of a fighter with its material. */
import type { Kit } from './kits';
import type { Surface } from './surface';

export type Finish = 'skin' | 'satin' | 'leather' | 'fabric' | 'hair' | 'eye';

/** The color is `kitColor` if present, then `color`, then the surface's vertex colors. */
export interface Part {
  surface: Surface;
  finish: Finish;
  kitColor?: keyof Kit;
  color?: string;
  /** Defaults to true. */
  castsShadow?: boolean;
  isDoubleSided?: boolean;
}
