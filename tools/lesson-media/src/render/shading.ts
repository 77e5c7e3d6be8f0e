/** The reflectance model of every finish. Triangles are a few pixels wide, so it is evaluated per vertex. */
import { MathUtils, Vector3 } from 'three';

import type { AreaLight } from './lights';
import type { PosedMesh } from './posed-mesh';
import type { Finish } from '../model/part';

interface Material {
  roughness: number;
  specular: number;
  metalness: number;
  scattering: number;
  clearcoat: number;
}

/** The vertex being shaded. `radiance` accumulates linear RGB. */
interface ShadingPoint {
  material: Material;
  normal: Vector3;
  view: Vector3;
  albedo: Float64Array;
  radiance: Float64Array;
}

const MATERIALS: Record<Finish, Material> = {
  skin: { roughness: 0.52, specular: 0.04, metalness: 0, scattering: 1, clearcoat: 0.08 },
  satin: { roughness: 0.48, specular: 0.05, metalness: 0.42, scattering: 0, clearcoat: 0 },
  leather: { roughness: 0.42, specular: 0.03, metalness: 0.05, scattering: 0, clearcoat: 0.55 },
  fabric: { roughness: 0.7, specular: 0.03, metalness: 0, scattering: 0, clearcoat: 0 },
  hair: { roughness: 0.5, specular: 0.014, metalness: 0.35, scattering: 0, clearcoat: 0 },
  eye: { roughness: 0.2, specular: 0.03, metalness: 0, scattering: 0.4, clearcoat: 0 },
};

/** Subsurface approximation per RGB channel: red travels farthest past the terminator and into shadow. */
const SCATTERING = {
  terminatorWrap: [0.15, 0.06, 0.04],
  penumbra: [0.35, 0.08, 0],
  bounce: [0.6, 0.25, 0.15],
  ambientFloor: [0.24, 0.16, 0.13],
};

const halfway = new Vector3();

function evaluateGgx(cosine: number, roughness: number): number {
  const alphaSquared = roughness * roughness * roughness * roughness;
  const denominator = cosine * cosine * (alphaSquared - 1) + 1;
  return alphaSquared / (denominator * denominator);
}

function addAmbientLight(
  { material, normal, view, albedo, radiance }: ShadingPoint,
  light: AreaLight,
  exposure: number,
): void {
  const edge = 1 - Math.max(normal.dot(view), 0);
  const diffuse = 0.95 + 0.25 * normal.y - 0.45 * edge;
  const reflection = material.specular * (0.3 + 2 * edge * edge * edge);
  for (let channel = 0; channel < 3; channel++) {
    const bounce = 0.6 + material.scattering * SCATTERING.bounce[channel];
    const floor = material.scattering * SCATTERING.ambientFloor[channel];
    const irradiance = floor + (1 - floor) * exposure * (exposure + (1 - exposure) * bounce);
    radiance[channel] += light.color[channel] * irradiance * (albedo[channel] * diffuse + reflection);
  }
}

function addDirectLight(
  { material, normal, view, albedo, radiance }: ShadingPoint,
  light: AreaLight,
  exposure: number,
): void {
  if (exposure === 0) return;
  const { roughness, specular, metalness, scattering, clearcoat } = material;
  const cosine = normal.dot(light.direction);
  halfway.addVectors(light.direction, view).normalize();
  const alignment = Math.max(normal.dot(halfway), 0);
  const incidence = Math.max(view.dot(halfway), 0.3);
  const grazing = 1 - incidence;
  const fresnel = specular * (1 + 10 * grazing * grazing * grazing * grazing * grazing);
  const baseLobe = evaluateGgx(alignment, roughness);
  const clearcoatLobe = clearcoat * 0.05 * Math.min(evaluateGgx(alignment, 0.28), 70);
  // Hair painted on the skin must not take the skin's gloss.
  const gloss = 1 - 0.85 * scattering * (1 - MathUtils.smoothstep(albedo[0], 0.02, 0.2));
  const reflectionScale = (gloss * Math.max(cosine, 0) * exposure * 0.25) / incidence;
  for (let channel = 0; channel < 3; channel++) {
    const wrap = 0.06 + scattering * SCATTERING.terminatorWrap[channel];
    const penumbra = exposure * (1 + scattering * SCATTERING.penumbra[channel] * (1 - exposure));
    const diffuse = albedo[channel] * (1 - metalness) * Math.max((cosine + wrap) / (1 + wrap), 0) * penumbra;
    const reflection = (fresnel + albedo[channel] * metalness * 0.6) * baseLobe + clearcoatLobe;
    radiance[channel] += light.color[channel] * (diffuse + reflection * reflectionScale);
  }
}

/** Maps linear radiance to sRGB in [0, 255]. Highlights roll off to 0.84, so edges show against a white screen. */
function toneMap(radiance: number): number {
  const linear = radiance < 0.6 ? radiance : 0.84 - 0.24 * Math.exp((0.6 - radiance) / 0.24);
  return 255 * (linear < 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055);
}

const TONE_STEPS_PER_UNIT = 4096;
const TONE_TABLE = Float32Array.from({ length: 2 * TONE_STEPS_PER_UNIT }, (_, step) =>
  toneMap(step / TONE_STEPS_PER_UNIT),
);

/** Returns sRGB in [0, 255] for each visible vertex. `lights[0]` is ambient, and `exposures` is parallel to `lights`. */
export function shadeVertices(
  { mesh, positions, normals, visibleIndices }: PosedMesh,
  cameraPosition: Vector3,
  lights: AreaLight[],
  exposures: Float32Array[],
): Float32Array {
  const colors = new Float32Array(positions.length);
  const point: ShadingPoint = {
    material: MATERIALS.skin,
    normal: new Vector3(),
    view: new Vector3(),
    albedo: new Float64Array(3),
    radiance: new Float64Array(3),
  };
  for (const vertexIndex of visibleIndices) {
    const offset = vertexIndex * 3;
    point.material = MATERIALS[mesh.finishes[vertexIndex]];
    point.normal.fromArray(normals, offset);
    point.view.fromArray(positions, offset).subVectors(cameraPosition, point.view).normalize();
    for (let channel = 0; channel < 3; channel++) {
      point.albedo[channel] = Math.max(mesh.albedos[offset + channel], 0);
      point.radiance[channel] = 0;
    }
    addAmbientLight(point, lights[0], exposures[0][vertexIndex]);
    for (let index = 1; index < lights.length; index++)
      addDirectLight(point, lights[index], exposures[index][vertexIndex]);
    for (let channel = 0; channel < 3; channel++) {
      const step = (point.radiance[channel] * TONE_STEPS_PER_UNIT) | 0;
      colors[offset + channel] = TONE_TABLE[Math.min(step, TONE_TABLE.length - 1)];
    }
  }
  return colors;
}
