/** Vector helpers shared by the model and the rig. */
import { Matrix4, Quaternion, type Vector3 } from 'three';

/** Metres: [toward the fighter's left, up, toward the opponent]. */
export type Point = [x: number, y: number, z: number];

export const getDirection = (from: Vector3, to: Vector3) => to.clone().sub(from).normalize();

/** Returns the orientation with local Z along `direction` and local X nearest to `hinge`. */
export function createFrame(direction: Vector3, hinge: Vector3): Quaternion {
  const y = direction.clone().cross(hinge).normalize();
  return new Quaternion().setFromRotationMatrix(
    new Matrix4().makeBasis(y.clone().cross(direction), y, direction),
  );
}
