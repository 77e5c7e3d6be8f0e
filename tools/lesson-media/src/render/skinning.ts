/** Skinning that mixes dual quaternion (bulges at joints) and linear blend (collapses at joints) results. */
import { Quaternion, Vector3, Vector4 } from 'three';

import type { BoneTransforms } from '../animation/rig';
import type { Fighter } from '../model/fighter';
import { BONE_NAMES } from '../model/skeleton';

const LINEAR_BLEND_FRACTION = 0.35;

/** Returns the posed world position of every vertex. */
export function skinVertices({ joints, mesh }: Fighter, transforms: BoneTransforms): Float32Array {
  const bones = BONE_NAMES.map((name) => {
    const { rotation, position } = transforms[name];
    const translation = position.clone().sub(joints[name].clone().applyQuaternion(rotation));
    const dual = new Quaternion(...translation.toArray(), 0).multiply(rotation);
    return {
      rotation,
      translation,
      real: new Vector4(...rotation.toArray()),
      dual: new Vector4(...dual.toArray()),
    };
  });
  const { bindPositions, boneWeights } = mesh;
  const { offsets, values: boneIndices } = mesh.boneIndices;
  const positions = new Float32Array(bindPositions.length);
  const [realSum, dualSum] = [new Vector4(), new Vector4()];
  const [real, dual] = [new Quaternion(), new Quaternion()];
  const [bindPosition, linear, point] = [new Vector3(), new Vector3(), new Vector3()];

  for (let index = 0; index < positions.length / 3; index++) {
    bindPosition.fromArray(bindPositions, index * 3);
    realSum.setScalar(0);
    dualSum.setScalar(0);
    linear.setScalar(0);
    let totalWeight = 0;
    for (let entry = offsets[index]; entry < offsets[index + 1]; entry++) {
      const bone = bones[boneIndices[entry]];
      const weight = boneWeights[entry];
      const signedWeight = realSum.dot(bone.real) < 0 ? -weight : weight;
      realSum.addScaledVector(bone.real, signedWeight);
      dualSum.addScaledVector(bone.dual, signedWeight);
      linear.addScaledVector(
        point.copy(bindPosition).applyQuaternion(bone.rotation).add(bone.translation),
        weight,
      );
      totalWeight += weight;
    }
    // With a single bone, `point` already holds the result.
    if (offsets[index + 1] - offsets[index] > 1) {
      dualSum.divideScalar(realSum.length());
      real.set(realSum.x, realSum.y, realSum.z, realSum.w).normalize();
      point.copy(bindPosition).applyQuaternion(real);
      point.add(dual.set(dualSum.x, dualSum.y, dualSum.z, dualSum.w).multiply(real.conjugate()));
      point.lerp(linear.divideScalar(totalWeight), LINEAR_BLEND_FRACTION);
    }
    positions[index * 3] = point.x;
    positions[index * 3 + 1] = point.y;
    positions[index * 3 + 2] = point.z;
  }
  return positions;
}

/** Returns the area-weighted unit normal of every vertex. */
export function computeVertexNormals(positions: Float32Array, triangles: Uint32Array): Float32Array {
  const normals = new Float32Array(positions.length);
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const a = triangles[offset] * 3;
    const b = triangles[offset + 1] * 3;
    const c = triangles[offset + 2] * 3;
    const abX = positions[b] - positions[a];
    const abY = positions[b + 1] - positions[a + 1];
    const abZ = positions[b + 2] - positions[a + 2];
    const acX = positions[c] - positions[a];
    const acY = positions[c + 1] - positions[a + 1];
    const acZ = positions[c + 2] - positions[a + 2];
    for (let corner = 0; corner < 3; corner++) {
      const target = triangles[offset + corner] * 3;
      normals[target] += abY * acZ - abZ * acY;
      normals[target + 1] += abZ * acX - abX * acZ;
      normals[target + 2] += abX * acY - abY * acX;
    }
  }
  for (let offset = 0; offset < normals.length; offset += 3) {
    const length = Math.sqrt(normals[offset] ** 2 + normals[offset + 1] ** 2 + normals[offset + 2] ** 2) || 1;
    for (let axis = 0; axis < 3; axis++) normals[offset + axis] /= length;
  }
  return normals;
}
