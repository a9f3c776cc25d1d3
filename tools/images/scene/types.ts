import type { BufferGeometry } from 'three';

import type { ImageSize } from '../imageDefinition';

/** Lengths are in metres and angles in degrees. X points right, Y away from the viewer and Z up. */
export type Point3 = readonly [x: number, y: number, z: number];
export type Point2 = readonly [number, number];

/** Any CSS colour, in sRGB. */
export type Color = string;

/** `mix` blends color into secondColor. Both values are in [0, 1]. */
export type TileSample = [mix: number, height: number];

/** A seamless tile over u and v in [0, 1). */
export type Tile = (u: number, v: number) => TileSample;

export interface Pattern {
  tile: Tile;
  /** Width of one tile: in metres, or in UV units when projection is `uv`. */
  size: number;
  /** Relief in metres between tile heights 0 and 1. */
  bumpDepth?: number;
  /** `grain` runs the tile's u axis along the longest side of each mesh. Defaults to `box`. */
  projection?: 'box' | 'grain' | 'uv';
}

/** An HTML or SVG fragment that is mapped by the mesh's UVs and, where it is opaque, replaces the material's color. */
export interface Texture {
  markup: string;
  size: ImageSize;
  repeat?: Point2;
}

/** Weights are in [0, 1]. */
export interface Material {
  color: Color;
  secondColor?: Color;
  pattern?: Pattern;
  texture?: Texture;
  roughness?: number;
  specular?: number;
  metallic?: number;
  sheen?: number;
  transmission?: number;
  ior?: number;
  /** Weight of the light that passes through a thin sheet, such as a leaf or a lampshade. */
  translucency?: number;
  /** Distance in metres that light scatters under the surface. Slow to render. */
  subsurfaceRadius?: number;
  /** Brightness of the surface's own glow. Add a light as well to illuminate its surroundings. */
  emission?: number;
  /** Shows the colour as it is, unaffected by lights and haze. For painted skies and distant hills. */
  isUnlit?: boolean;
  opacity?: number;
  /** Takes the colour from the geometry's `color` attribute (see paintGeometry). */
  hasVertexColors?: boolean;
}

export interface Transform {
  position?: Point3;
  /** Rotations about the fixed X, Y and Z axes, applied in that order. */
  rotation?: Point3;
  scale?: Point3 | number;
}

interface Modifiers {
  /** Thickness given to an open surface. */
  thickness?: number;
  bevelRadius?: number;
  subdivisionLevel?: number;
  /** Edges sharper than this angle stay creased. Defaults to 40. */
  smoothAngle?: number;
}

export interface MeshOptions extends Transform, Modifiers {
  visibility?: 'shadow_only' | 'reflection_only' | 'no_shadow';
}

export interface MeshNode extends MeshOptions {
  kind: 'mesh';
  geometry: BufferGeometry;
  material: Material;
}

export interface GroupNode extends Transform {
  kind: 'group';
  children: SceneNode[];
}

/** Shines along its local -Z axis. `properties` are those of Blender's Light type. */
export interface LightNode extends Transform {
  kind: 'light';
  type: 'SUN' | 'AREA' | 'POINT' | 'SPOT';
  color: Color;
  properties: Record<string, number>;
}

export type SceneNode = MeshNode | GroupNode | LightNode;

export interface Camera {
  position: Point3;
  target: Point3;
  /** In millimetres, for a 36 mm sensor across the image's longer side. Defaults to 70. */
  focalLength?: number;
  /** Makes the camera orthographic, showing this many metres across the image's longer side. */
  orthographicSize?: number;
  /** Enables depth of field. */
  fStop?: number;
  /** Defaults to target. */
  focusPoint?: Point3;
  /** Moves the frame right and up, in fractions of its longer side, without tilting verticals. */
  shift?: Point2;
  roll?: number;
}

/** Ambient light. At strength 1, a white sky shows an unshaded surface in its own colour. */
export interface Sky {
  color: Color;
  strength: number;
  horizonColor?: Color;
  /** The sky is brightest in this direction and dimmest opposite it. */
  brightDirection?: Point3;
  /** What the camera sees in place of the sky, from the horizon to 30° above it. Casts no light. */
  backdrop?: readonly [horizonColor: Color, upperColor: Color];
}

export interface Grade {
  /** In stops. */
  exposure?: number;
  /** 1 is neutral. */
  contrast?: number;
  /** 1 is neutral and 0 is monochrome. */
  saturation?: number;
}

export interface Scene extends Grade {
  nodes: SceneNode[];
  camera: Camera;
  sky: Sky;
  /** Fades surfaces into color. Half of a surface's own colour is left at halfDistance from the camera. */
  haze?: { color: Color; halfDistance: number };
  /** Samples per pixel. Defaults to 3. Glass, several lamps or strong blur may need 5 to 8. */
  sampleCount?: number;
}
