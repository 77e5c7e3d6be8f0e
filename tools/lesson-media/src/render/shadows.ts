/** Per-vertex soft shadows and ambient occlusion from one orthographic shadow map per light sample. */
import { Quaternion, Vector3 } from 'three';

import type { AreaLight } from './lights';
import type { PosedMesh } from './posed-mesh';
import { createRasterBuffer, rasterizeTriangles } from './rasterizer';

const MAP_SIZE = 256;
const TEXELS_PER_METRE = 100;
/** Metres. */
const NORMAL_BIAS = 0.009;
/** Texels. */
const DEPTH_BIAS = 0.5;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const NOT_VISIBLE = -1;
const shadowMap = createRasterBuffer(MAP_SIZE, MAP_SIZE);

/** Returns the map's x, y and depth axes for sample `index` of a Fibonacci spiral over the light's cone. */
function createSampleAxes({ direction, spread, sampleCount }: AreaLight, index: number): Vector3[] {
  const polarAngle = Math.acos(1 - ((index + 0.5) / sampleCount) * (1 - Math.cos(spread)));
  const sample = new Vector3().setFromSphericalCoords(1, polarAngle, index * GOLDEN_ANGLE);
  sample.applyQuaternion(new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), direction));
  const tangent = new Vector3(Math.sin(index), 0.3, Math.cos(index)).cross(sample).normalize();
  return [tangent, tangent.clone().cross(sample), sample];
}

/** Returns the vertices at `indices`, moved `normalOffset` metres outward, in texels from `center`. */
function gatherPoints(
  { positions, normals }: PosedMesh,
  indices: Uint32Array,
  center: Vector3,
  normalOffset: number,
): Float32Array {
  const points = new Float32Array(indices.length * 3);
  for (let axis = 0; axis < 3; axis++) {
    const origin = center.getComponent(axis);
    for (let index = 0; index < indices.length; index++) {
      const offset = indices[index] * 3 + axis;
      points[index * 3 + axis] =
        (positions[offset] + normals[offset] * normalOffset - origin) * TEXELS_PER_METRE;
    }
  }
  return points;
}

function projectToMap(points: Float32Array, axes: Vector3[], output: Float32Array): void {
  for (let axis = 0; axis < 3; axis++) {
    const { x, y, z } = axes[axis];
    for (let offset = 0; offset < points.length; offset += 3) {
      output[offset + axis] =
        points[offset] * x + points[offset + 1] * y + points[offset + 2] * z + MAP_SIZE / 2;
    }
  }
}

function blurOverNeighbors({ mesh, visibleIndices }: PosedMesh, input: Float32Array): Float32Array {
  const { offsets, values: neighborIndices } = mesh.neighbors;
  const output = input.slice();
  for (const vertexIndex of visibleIndices) {
    let sum = input[vertexIndex];
    let count = 1;
    for (let entry = offsets[vertexIndex]; entry < offsets[vertexIndex + 1]; entry++) {
      const value = input[neighborIndices[entry]];
      if (value === NOT_VISIBLE) continue;
      sum += value;
      count++;
    }
    output[vertexIndex] = sum / count;
  }
  return output;
}

/** Returns the cosine-weighted fraction of `light` that reaches each visible vertex. Maps are centered on `center`. */
export function computeExposure(posedMesh: PosedMesh, light: AreaLight, center: Vector3): Float32Array {
  const { mesh, normals, visibleIndices, probeIndices } = posedMesh;
  const casters = gatherPoints(posedMesh, mesh.shadowCaster.vertexIndices, center, 0);
  const receivers = gatherPoints(posedMesh, probeIndices, center, NORMAL_BIAS);
  const projected = new Float32Array(Math.max(casters.length, receivers.length));
  const litWeights = new Float32Array(probeIndices.length);
  const totalWeights = new Float32Array(probeIndices.length);
  const { depths } = shadowMap;

  for (let sampleIndex = 0; sampleIndex < light.sampleCount; sampleIndex++) {
    const axes = createSampleAxes(light, sampleIndex);
    projectToMap(casters, axes, projected);
    rasterizeTriangles(shadowMap, projected, mesh.shadowCaster.triangles);
    projectToMap(receivers, axes, projected);
    const { x: lightX, y: lightY, z: lightZ } = axes[2];
    for (let index = 0; index < probeIndices.length; index++) {
      const offset = probeIndices[index] * 3;
      const cosine = normals[offset] * lightX + normals[offset + 1] * lightY + normals[offset + 2] * lightZ;
      const weight = cosine > 0.01 ? cosine : 0.01;
      const column = (projected[index * 3] + 0.5) | 0;
      const row = (projected[index * 3 + 1] + 0.5) | 0;
      const isOutsideMap = column < 0 || row < 0 || column >= MAP_SIZE || row >= MAP_SIZE;
      totalWeights[index] += weight;
      if (isOutsideMap || depths[row * MAP_SIZE + column] < projected[index * 3 + 2] + DEPTH_BIAS) {
        litWeights[index] += weight;
      }
    }
  }

  const exposure = new Float32Array(normals.length / 3).fill(NOT_VISIBLE);
  for (let index = 0; index < probeIndices.length; index++) {
    exposure[probeIndices[index]] = litWeights[index] / totalWeights[index];
  }
  for (const vertexIndex of visibleIndices)
    exposure[vertexIndex] = exposure[mesh.shadowProbeIndices[vertexIndex]];
  return blurOverNeighbors(posedMesh, blurOverNeighbors(posedMesh, exposure));
}
