/** A fighter's mesh in one frame. */
import { NO_TRIANGLE, type RasterBuffer } from './rasterizer';
import { computeVertexNormals } from './skinning';
import type { PackedMesh } from '../model/packed-mesh';

export interface PosedMesh {
  mesh: PackedMesh;
  positions: Float32Array;
  normals: Float32Array;
  /** The vertices of triangles that the camera sees. Only these are lit. */
  visibleIndices: Uint32Array;
  /** The shadow probes of the visible vertices. */
  probeIndices: Uint32Array;
}

function listSetIndices(flags: Uint8Array): Uint32Array {
  const indices = new Uint32Array(flags.length);
  let count = 0;
  for (let index = 0; index < flags.length; index++) if (flags[index]) indices[count++] = index;
  return indices.subarray(0, count);
}

/** `cameraPass` is the mesh as rasterized from the camera. */
export function createPosedMesh(
  mesh: PackedMesh,
  positions: Float32Array,
  cameraPass: RasterBuffer,
): PosedMesh {
  const { triangles, shadowProbeIndices } = mesh;
  const { triangleOffsets } = cameraPass;
  const isVisible = new Uint8Array(positions.length / 3);
  for (let sampleIndex = 0; sampleIndex < triangleOffsets.length; sampleIndex++) {
    const offset = triangleOffsets[sampleIndex];
    if (offset === NO_TRIANGLE) continue;
    isVisible[triangles[offset]] = isVisible[triangles[offset + 1]] = isVisible[triangles[offset + 2]] = 1;
  }
  const visibleIndices = listSetIndices(isVisible);
  const isProbe = new Uint8Array(isVisible.length);
  for (const vertexIndex of visibleIndices) isProbe[shadowProbeIndices[vertexIndex]] = 1;
  const normals = computeVertexNormals(positions, triangles);
  return { mesh, positions, normals, visibleIndices, probeIndices: listSetIndices(isProbe) };
}
