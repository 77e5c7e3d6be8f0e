/** The studio's light rig. */
import { MathUtils, Vector3 } from 'three';

export interface AreaLight {
  direction: Vector3;
  /** Half-angle of the emitting cone in radians. */
  spread: number;
  /** Number of shadow maps. */
  sampleCount: number;
  /** Linear RGB. */
  color: number[];
}

/** Directions are camera-relative. Order: ambient dome, key, right rim, left rim. */
const LIGHTS: AreaLight[] = [
  { direction: new Vector3(0, 1, 0), spread: 2.3, sampleCount: 16, color: [0.47, 0.5, 0.57] },
  { direction: new Vector3(0.66, 0.6, 0.53), spread: 0.3, sampleCount: 8, color: [1.4, 1.36, 1.28] },
  { direction: new Vector3(0.8, 0.2, -0.65), spread: 0.25, sampleCount: 2, color: [1.3, 1.15, 1.02] },
  { direction: new Vector3(-0.85, 0.3, -0.55), spread: 0.25, sampleCount: 2, color: [1.8, 2.05, 2.5] },
];

/** Degrees. Within this azimuth of the front, the lights cross over gradually as the camera orbits. */
const MIRROR_BLEND_AZIMUTH = 18;

/** Returns the lights in world space. The rig is mirrored with the camera's side, so the key light reaches the face. */
export function createLights(cameraAzimuth: number, sampleMultiplier: number): AreaLight[] {
  const mirror = new Vector3(-MathUtils.clamp(cameraAzimuth / MIRROR_BLEND_AZIMUTH, -1, 1), 1, 1);
  return LIGHTS.map((light) => ({
    ...light,
    direction: light.direction
      .clone()
      .multiply(mirror)
      .normalize()
      .applyAxisAngle(new Vector3(0, 1, 0), MathUtils.degToRad(cameraAzimuth)),
    sampleCount: light.sampleCount * sampleMultiplier,
  }));
}
