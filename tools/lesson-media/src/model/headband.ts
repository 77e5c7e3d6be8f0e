/** The mongkon: a braided ceremonial headband with a stiff tail. */
import { Vector3 } from 'three';

import { BRAND_COLORS } from '../brand';
import { getSkullCenter } from './hair';
import { COTTON } from './kits';
import type { Part } from './part';
import { createTube, sampleRange } from './primitives';
import type { Joints } from './skeleton';
import { clipSurface, createRaycaster, mergeSurfaces, type Surface } from './surface';

export function createHeadband(body: Surface, joints: Joints): Part[] {
  const center = getSkullCenter(joints).add(new Vector3(0, 0.045, 0));
  const castRay = createRaycaster(clipSurface(body, ({ y }) => 0.05 - Math.abs(y - center.y)));
  const getDirectionAt = (azimuth: number) =>
    new Vector3(Math.sin(azimuth), 0.14 * Math.cos(azimuth), Math.cos(azimuth));
  const tailRoot = castRay(center, getDirectionAt(Math.PI));

  return [BRAND_COLORS.gold, COTTON].map((color, strandIndex) => {
    const ring = sampleRange(161, (t) => {
      const phase = (t * 22 + strandIndex) * Math.PI;
      const direction = getDirectionAt(t * 2 * Math.PI);
      return castRay(center, direction)
        .addScaledVector(direction, 0.012 + 0.004 * Math.cos(phase))
        .add(new Vector3(0, 0.005 * Math.sin(phase), 0));
    });
    const tail = sampleRange(41, (t) => {
      const phase = (t * 6 + strandIndex) * Math.PI;
      return new Vector3(0.004 * Math.cos(phase), 0.004 * Math.sin(phase) + 0.07 * t * t, -0.15 * t).add(
        tailRoot,
      );
    });
    const surface = mergeSurfaces([
      createTube(ring, () => 0.009, 'head', 8),
      createTube(tail, (t) => 0.009 * (1 - t ** 8), 'head', 8),
    ]);
    return { surface, finish: 'fabric', color };
  });
}
