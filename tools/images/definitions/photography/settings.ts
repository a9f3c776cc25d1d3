import { createPaintedSky, createRidge, createWater } from '../../props/landscape';
import { createPaving, createWall } from '../../props/surfaces';
import { mixColors } from '../../scene/colors';
import { createSurfaceGeometry } from '../../scene/geometry';
import { createMatte, createPlaster } from '../../scene/materials';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { createPlane } from '../../scene/primitives';
import { TILES } from '../../scene/tiles';
import type { Color, GroupNode, MeshNode } from '../../scene/types';

/** A plastered wall at y = 0 with a pavement in front of it. */
export function createStreet(wallColor: Color): GroupNode {
  return createGroup([
    createWall(createPlaster(wallColor, 0.0012), 0, [20, 7]),
    placeNode(createPaving('#d3c7b2', [12, 7.2]), [0, -3.5, 0]),
  ]);
}

/** Sand at z = 0 that meets the sea at y = shoreDistance. */
export function createBeach(shoreDistance: number): GroupNode {
  const sand = { ...createPlaster('#d8bf98'), pattern: { tile: TILES.stone, size: 3, bumpDepth: 0.022 } };
  return createGroup([
    createPlane([600, 200], sand, { position: [0, shoreDistance - 100, 0] }),
    createSurf('#f6f6f0', { y: shoreDistance, z: -0.01, depth: shoreDistance * 0.12 }),
    createSurf('#63b5b2', { y: shoreDistance, z: -0.02, depth: shoreDistance * 0.9 }),
    placeNode(createSea(), [0, 0, -0.05]),
  ]);
}

/** A strip of water at height z that starts at y and has an irregular far edge, about depth further on. */
function createSurf(color: Color, { y, z, depth }: { y: number; z: number; depth: number }): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => [(u - 0.5) * 300, y + v * depth * (1 + sampleNoise(u * 70)), z],
    [900, 1],
  );
  return createMesh(geometry, createMatte(color));
}

/** Open sea at z = 0 under a summer sky. */
export function createSea(): GroupNode {
  return createGroup([
    createWater('#1d7a96', 0.09),
    createPaintedSky(['#e2ecec', '#9cc8e6', '#5f9fd8'], { cloudColor: '#f4f4f0', seed: 3 }),
  ]);
}

interface LakePalette {
  /** From the horizon upwards. The first is also the colour of the mist. */
  skyColors: Color[];
  hillColor: Color;
  waterColor: Color;
}

export const MORNING_LAKE: LakePalette = {
  skyColors: ['#fbe9d2', '#e6e4da', '#b5cdd6'],
  hillColor: '#3f6670',
  waterColor: '#4d7f84',
};

const RIDGES = [
  { x: -330, y: 700, height: 62 },
  { x: 420, y: 1100, height: 125 },
  { x: -150, y: 1700, height: 235 },
];

/** Calm water at z = 0 with three ranges of hills behind it. */
export function createLake({ skyColors, hillColor, waterColor }: LakePalette): GroupNode {
  const [mistColor] = skyColors;
  const ridges = RIDGES.map(({ x, y, height }, index) => {
    const color = mixColors(hillColor, mistColor, 0.12 + index * 0.28);
    return placeNode(createRidge([y * 1.3, height], color, mixColors(color, mistColor, 0.5), index + 2), [x, y, 0]);
  });
  return createGroup([createWater(waterColor), createPaintedSky(skyColors), ...ridges]);
}
