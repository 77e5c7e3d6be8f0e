/** Flattens a fighter's parts into the typed arrays that the renderer reads. */
import { MeshoptSimplifier } from 'meshoptimizer';
import { Color } from 'three';

import type { Kit } from './kits';
import type { Finish, Part } from './part';
import { computeNormals, findNeighbors, mergeSurfaces, triangulateFaces } from './surface';

/** Compressed sparse rows: row `i` is `values[offsets[i]]` up to `values[offsets[i + 1]]`, exclusive. */
interface SparseRows {
  offsets: Uint32Array;
  values: Uint32Array;
}

export interface PackedMesh {
  bindPositions: Float32Array;
  /** Linear RGB per vertex. */
  albedos: Float32Array;
  finishes: Finish[];
  /** Vertex indices, three per triangle. */
  triangles: Uint32Array;
  /** Offset in `triangles` from which back faces are drawn. */
  doubleSidedOffset: number;
  neighbors: SparseRows;
  /** Indices into BONE_NAMES per vertex; `boneWeights` is parallel to its `values`. */
  boneIndices: SparseRows;
  boneWeights: Float32Array;
  /** Per vertex, the nearby vertex of similar orientation whose shadow test it shares. */
  shadowProbeIndices: Uint32Array;
  /** A decimated copy for shadow maps. Its `triangles` index its `vertexIndices`, which index the full mesh. */
  shadowCaster: { vertexIndices: Uint32Array; triangles: Uint32Array };
}

/** Metres. Must stay below the shadow bias, or the decimated surface shadows the full one. */
const SHADOW_CASTER_TOLERANCE = 0.003;
/** Metres. */
const SHADOW_PROBE_SPACING = 0.014;

function packRows(rows: number[][]): SparseRows {
  const offsets = new Uint32Array(rows.length + 1);
  rows.forEach((row, index) => (offsets[index + 1] = offsets[index] + row.length));
  return { offsets, values: Uint32Array.from(rows.flat()) };
}

function listAlbedos({ surface, kitColor, color }: Part, kit: Kit): number[] {
  const hexColor = kitColor ? kit[kitColor] : color;
  const uniformColor = hexColor ? new Color(hexColor) : undefined;
  return surface.vertices.flatMap((vertex) => (uniformColor ?? vertex.color).toArray());
}

function assignShadowProbes(parts: Part[]): Uint32Array {
  const probeIndices: number[] = [];
  for (const { surface } of parts) {
    const probeIndexByCell = new Map<string, number>();
    computeNormals(surface).forEach((normal, index) => {
      const voxel = surface.vertices[index].position.clone().divideScalar(SHADOW_PROBE_SPACING).floor();
      const cell = [...voxel, ...normal.round()].join();
      const probeIndex = probeIndexByCell.get(cell) ?? probeIndices.length;
      probeIndexByCell.set(cell, probeIndex);
      probeIndices.push(probeIndex);
    });
  }
  return Uint32Array.from(probeIndices);
}

async function createShadowCaster(
  parts: Part[],
  positions: Float32Array,
): Promise<PackedMesh['shadowCaster']> {
  const { faces } = mergeSurfaces(
    parts.map(({ surface, castsShadow = true }) => (castsShadow ? surface : { ...surface, faces: [] })),
  );
  await MeshoptSimplifier.ready;
  const [triangles] = MeshoptSimplifier.simplify(
    Uint32Array.from(triangulateFaces(faces).flat()),
    positions,
    3,
    0,
    SHADOW_CASTER_TOLERANCE,
    ['ErrorAbsolute'],
  );
  const vertexIndices = [...new Set(triangles)];
  const compactIndices = new Uint32Array(positions.length / 3);
  vertexIndices.forEach((vertexIndex, compactIndex) => (compactIndices[vertexIndex] = compactIndex));
  return {
    vertexIndices: Uint32Array.from(vertexIndices),
    triangles: triangles.map((vertexIndex) => compactIndices[vertexIndex]),
  };
}

export async function packMesh(unorderedParts: Part[], kit: Kit): Promise<PackedMesh> {
  const singleSidedParts = unorderedParts.filter((part) => !part.isDoubleSided);
  const parts = [...singleSidedParts, ...unorderedParts.filter((part) => part.isDoubleSided)];
  const merged = mergeSurfaces(parts.map(({ surface }) => surface));
  const bindPositions = Float32Array.from(merged.vertices.flatMap(({ position }) => position.toArray()));
  const boneIndices = merged.vertices.map(({ weights }) =>
    [...weights.keys()].filter((index) => weights[index] > 0),
  );
  return {
    bindPositions,
    albedos: Float32Array.from(parts.flatMap((part) => listAlbedos(part, kit))),
    finishes: parts.flatMap(({ surface, finish }) => surface.vertices.map(() => finish)),
    triangles: Uint32Array.from(triangulateFaces(merged.faces).flat()),
    doubleSidedOffset: 3 * triangulateFaces(singleSidedParts.flatMap(({ surface }) => surface.faces)).length,
    neighbors: packRows(findNeighbors(merged)),
    boneIndices: packRows(boneIndices),
    boneWeights: Float32Array.from(
      merged.vertices.flatMap(({ weights }) => weights.filter((weight) => weight > 0)),
    ),
    shadowProbeIndices: assignShadowProbes(parts),
    shadowCaster: await createShadowCaster(parts, bindPositions),
  };
}
