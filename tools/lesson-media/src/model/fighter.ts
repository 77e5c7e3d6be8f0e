/** Assembles a fighter from a physique and a kit. */
import { loadBaseMesh } from './base-mesh';
import { createBody, removeCoveredSkin } from './body';
import { createFace } from './face';
import { createAnkleWraps, createArmBands, createTop } from './garments';
import { createGloves } from './gloves';
import { createHair } from './hair';
import { createHeadband } from './headband';
import { KITS, type KitName } from './kits';
import { packMesh, type PackedMesh } from './packed-mesh';
import type { Part } from './part';
import { PHYSIQUES, type Physique, type PhysiqueName } from './physiques';
import { createShorts } from './shorts';
import type { Joints } from './skeleton';

export interface Appearance {
  physique: PhysiqueName;
  kit: KitName;
  hasHeadband?: boolean;
}

export interface Fighter {
  joints: Joints;
  mesh: PackedMesh;
}

export async function buildFighter(meshDirectory: string, appearance: Appearance): Promise<Fighter> {
  const physique: Physique = PHYSIQUES[appearance.physique];
  const baseMesh = await loadBaseMesh(meshDirectory, physique.morphs);
  const { joints } = baseMesh;
  const body = createBody(baseMesh, physique);
  const parts: Part[] = [
    { surface: removeCoveredSkin(body, joints, physique), finish: 'skin' },
    ...createFace(body, baseMesh, physique),
    ...createHair(body, joints, physique),
    ...createGloves(joints, physique.sex === 'male' ? 0.98 : 0.9),
    ...createShorts(body),
    ...createArmBands(body, joints),
    ...createAnkleWraps(body, joints),
    ...(physique.sex === 'female' ? createTop(body, joints) : []),
    ...(appearance.hasHeadband ? createHeadband(body, joints) : []),
  ];
  return { joints, mesh: await packMesh(parts, KITS[appearance.kit]) };
}
