/** A level pinhole camera that orbits the fighter. It frames with zoom and lens shift, so verticals stay vertical. */
import { Box2, MathUtils, Vector2, Vector3 } from 'three';

export interface Camera {
  /** Degrees: 0 faces the fighter, 90 is the fighter's left side, -90 the right side. */
  azimuth: number;
  /** Pixels per metre at the orbit's center. */
  scale: number;
  /** Pixel on the optical axis. */
  principalPoint: Vector2;
}

/** An image's size in pixels, and the margins that the body stays clear of as fractions of that size. */
export interface Layout {
  width: number;
  height: number;
  margins: { top: number; bottom: number; side: number };
}

const ORBIT_RADIUS = 6;
const ORBIT_CENTER = new Vector3(0, 1.1, 0.25);

/** Ratio of a floor circle's projected height to its width. */
export const FLOOR_FORESHORTENING = ORBIT_CENTER.y / ORBIT_RADIUS;

export function getCameraPosition({ azimuth }: Camera): Vector3 {
  return new Vector3()
    .setFromCylindricalCoords(ORBIT_RADIUS, MathUtils.degToRad(azimuth), 0)
    .add(ORBIT_CENTER);
}

/** Maps world xyz triples to pixel x, pixel y and a depth that increases toward the camera. */
export function projectPositions(
  { azimuth, scale, principalPoint }: Camera,
  positions: Float32Array,
): Float32Array {
  const sine = Math.sin(MathUtils.degToRad(azimuth));
  const cosine = Math.cos(MathUtils.degToRad(azimuth));
  const projected = new Float32Array(positions.length);
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset] - ORBIT_CENTER.x;
    const y = positions[offset + 1] - ORBIT_CENTER.y;
    const z = positions[offset + 2] - ORBIT_CENTER.z;
    const magnification = ORBIT_RADIUS / (ORBIT_RADIUS - x * sine - z * cosine);
    projected[offset] = principalPoint.x + (x * cosine - z * sine) * magnification * scale;
    projected[offset + 1] = principalPoint.y - y * magnification * scale;
    projected[offset + 2] = magnification;
  }
  return projected;
}

export function projectPoint(camera: Camera, point: Vector3): Vector2 {
  return new Vector2().fromArray(projectPositions(camera, Float32Array.from(point)));
}

/** Returns the pixel bounds of the output of `projectPositions`. */
export function measureBounds(projected: Float32Array): Box2 {
  const bounds = new Box2();
  const point = new Vector2();
  for (let offset = 0; offset < projected.length; offset += 3)
    bounds.expandByPoint(point.fromArray(projected, offset));
  return bounds;
}

/** Returns the closest camera that keeps all world positions inside the margins, centered and on the bottom one. */
export function fitCamera(
  azimuth: number,
  positionSets: Float32Array[],
  { width, height, margins }: Layout,
): Camera {
  const region = new Box2(
    new Vector2(width * margins.side, height * margins.top),
    new Vector2(width * (1 - margins.side), height * (1 - margins.bottom)),
  );
  const unitCamera = { azimuth, scale: 1, principalPoint: new Vector2() };
  const bounds = new Box2();
  for (const positions of positionSets) bounds.union(measureBounds(projectPositions(unitCamera, positions)));
  const scale = Math.min(...region.getSize(new Vector2()).divide(bounds.getSize(new Vector2())));
  const principalPoint = new Vector2(
    width / 2 - bounds.getCenter(new Vector2()).x * scale,
    region.max.y - bounds.max.y * scale,
  );
  return { azimuth, scale, principalPoint };
}

export function interpolateCamera(start: Camera, end: Camera, fraction: number): Camera {
  return {
    azimuth: MathUtils.lerp(start.azimuth, end.azimuth, fraction),
    scale: MathUtils.lerp(start.scale, end.scale, fraction),
    principalPoint: start.principalPoint.clone().lerp(end.principalPoint, fraction),
  };
}
