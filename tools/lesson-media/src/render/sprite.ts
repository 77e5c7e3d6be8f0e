/** Renders a posed fighter to a tightly cropped image with a transparent background. */
import { ImageData, createCanvas, type Canvas } from '@napi-rs/canvas';
import type { Vector2 } from 'three';

import { getCameraPosition, measureBounds, projectPositions, type Camera } from './camera';
import { createLights } from './lights';
import { createPosedMesh } from './posed-mesh';
import {
  NO_TRIANGLE,
  createRasterBuffer,
  rasterizeTriangles,
  snapToSubsample,
  type RasterBuffer,
} from './rasterizer';
import { shadeVertices } from './shading';
import { computeExposure } from './shadows';
import { skinVertices } from './skinning';
import type { BoneTransforms } from '../animation/rig';
import type { Fighter } from '../model/fighter';

export interface Quality {
  /** Samples per pixel along each axis. */
  supersampling: number;
  shadowSampleMultiplier: number;
}

export const VIDEO_QUALITY: Quality = { supersampling: 2, shadowSampleMultiplier: 1 };
export const STILL_QUALITY: Quality = { supersampling: 4, shadowSampleMultiplier: 8 };

export interface Sprite {
  image: Canvas;
  /** The image's top-left corner in the camera's pixels. */
  origin: Vector2;
}

/** Brightness of the inside of a garment relative to its outside. */
const BACK_FACE_BRIGHTNESS = 0.35;

function convertToSampleCoordinates(points: Float32Array, origin: Vector2, supersampling: number): void {
  for (let offset = 0; offset < points.length; offset += 3) {
    points[offset] = snapToSubsample((points[offset] - origin.x) * supersampling - 0.5);
    points[offset + 1] = snapToSubsample((points[offset + 1] - origin.y) * supersampling - 0.5);
  }
}

/** Interpolates vertex `colors` at every covered sample and averages each pixel's samples. */
function resolveSamples(
  buffer: RasterBuffer,
  points: Float32Array,
  triangles: Uint32Array,
  colors: Float32Array,
  supersampling: number,
): ImageData {
  const width = buffer.width / supersampling;
  const height = buffer.height / supersampling;
  const { triangleOffsets, width: bufferWidth } = buffer;
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      let sampleCount = 0;
      for (let y = row * supersampling; y < (row + 1) * supersampling; y++) {
        for (let x = column * supersampling; x < (column + 1) * supersampling; x++) {
          const offset = triangleOffsets[y * bufferWidth + x];
          if (offset === NO_TRIANGLE) continue;
          const a = triangles[offset] * 3;
          const b = triangles[offset + 1] * 3;
          const c = triangles[offset + 2] * 3;
          const weightA = (points[b] - x) * (points[c + 1] - y) - (points[b + 1] - y) * (points[c] - x);
          const weightB = (points[c] - x) * (points[a + 1] - y) - (points[c + 1] - y) * (points[a] - x);
          const weightC = (points[a] - x) * (points[b + 1] - y) - (points[a + 1] - y) * (points[b] - x);
          const signedArea = weightA + weightB + weightC;
          const scale = (signedArea > 0 ? BACK_FACE_BRIGHTNESS : 1) / signedArea;
          red += (colors[a] * weightA + colors[b] * weightB + colors[c] * weightC) * scale;
          green += (colors[a + 1] * weightA + colors[b + 1] * weightB + colors[c + 1] * weightC) * scale;
          blue += (colors[a + 2] * weightA + colors[b + 2] * weightB + colors[c + 2] * weightC) * scale;
          sampleCount++;
        }
      }
      if (sampleCount === 0) continue;
      const pixelOffset = 4 * (row * width + column);
      pixels[pixelOffset] = red / sampleCount;
      pixels[pixelOffset + 1] = green / sampleCount;
      pixels[pixelOffset + 2] = blue / sampleCount;
      pixels[pixelOffset + 3] = (255 * sampleCount) / (supersampling * supersampling);
    }
  }
  return new ImageData(pixels, width, height);
}

export function renderSprite(
  fighter: Fighter,
  bones: BoneTransforms,
  camera: Camera,
  { supersampling, shadowSampleMultiplier }: Quality,
): Sprite {
  const { mesh } = fighter;
  const positions = skinVertices(fighter, bones);
  const points = projectPositions(camera, positions);
  const bounds = measureBounds(points);
  const origin = bounds.min.floor();
  const { width, height } = bounds.max.ceil().sub(origin);
  convertToSampleCoordinates(points, origin, supersampling);
  const buffer = createRasterBuffer(width * supersampling, height * supersampling);
  rasterizeTriangles(buffer, points, mesh.triangles, mesh.doubleSidedOffset);

  const posedMesh = createPosedMesh(mesh, positions, buffer);
  const lights = createLights(camera.azimuth, shadowSampleMultiplier);
  const exposures = lights.map((light) => computeExposure(posedMesh, light, bones.pelvis.position));
  const colors = shadeVertices(posedMesh, getCameraPosition(camera), lights, exposures);

  const image = createCanvas(width, height);
  image
    .getContext('2d')
    .putImageData(resolveSamples(buffer, points, mesh.triangles, colors, supersampling), 0, 0);
  return { image, origin };
}
