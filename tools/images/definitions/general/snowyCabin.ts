import { mapRange } from '../../mapRange';
import { createCelestialDisc } from '../../props/landscape';
import { createSnowySpruce } from '../../props/trees';
import { createRandom } from '../../random';
import { createGradient, darkenColor } from '../../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../../scene/geometry';
import { createSpotLight } from '../../scene/lights';
import { createMatte, createPlaster, createStone, createUnlitPaint, createWood } from '../../scene/materials';
import { createGroup, createMesh, mirrorNodes, placeNode, repeatNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { parsePoints2 } from '../../scene/points';
import { createBox, createExtrusion, createRods, createSphere } from '../../scene/primitives';
import type { GroupNode, Material, MeshNode, Point3, Scene } from '../../scene/types';

const SNOW: Material = { ...createPlaster('#f2f4f8', 0.03), secondColor: '#eceff5' };
const TARRED_WOOD = { ...createWood('#4a4f58', 1.6), specular: 0.1 };
const TRIM = createMatte('#b9b6b0');
const WINDOW_POSITION: Point3 = [0.55, -0.05, 1.3];
const NEAR_SPRUCES = [
  { x: -3.1, y: 4.2, scale: 0.86 },
  { x: -1.2, y: 8.5, scale: 1.02 },
  { x: 3.7, y: 4.6, scale: 1.12 },
  { x: 5.6, y: 9, scale: 0.92 },
  { x: -4.7, y: 10, scale: 1.1 },
  { x: 2.2, y: 11, scale: 0.8 },
  { x: 3.3, y: 0.8, scale: 0.26 },
];

/** The depth of a trail of footprints from the foreground to the door. */
function getFootprintDepth(x: number, y: number): number {
  const stepIndex = Math.min(-1, Math.round(y / 0.44));
  const stepX = -0.75 + 0.75 * Math.sin(stepIndex * 0.2) + (stepIndex % 2) * 0.16;
  return 0.09 * Math.exp(-((((x - stepX) / 0.085) ** 2 + ((y - stepIndex * 0.44) / 0.17) ** 2) ** 2));
}

/** The grid is densest in front of the cabin. */
function createSnowfield(): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const [x, y] = [Math.sinh((u - 0.5) * 10) - 1.2, 2 * Math.sinh(v * 7.5 - 2.4) - 4];
      const drift = 0.2 * sampleNoise(x * 0.3, y * 0.4) + 0.05 * sampleNoise(x * 0.9 + y * 0.5, y * 1.9);
      return [x, y, 0.1 + drift - getFootprintDepth(x, y)];
    },
    [340, 340],
  );
  return createMesh(geometry, SNOW, { smoothAngle: 180 });
}

/** A rounded slab of snow that follows the pitch of the roof. */
function createRoofSnow(): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const [x, y] = [-1.95 * Math.cos(u * Math.PI), 1.7 - 2.1 * Math.cos(v * Math.PI)];
      const depth =
        (Math.sin(u * Math.PI) * Math.sin(v * Math.PI)) ** 0.3 * (0.42 + 0.14 * sampleNoise(x * 1.7, y * 1.7));
      return [x, y + 0.07 * sampleNoise(x * 2.6), 3.17 - 0.66 * Math.hypot(x, 0.12) + depth];
    },
    [90, 60],
  );
  return createMesh(geometry, SNOW, { smoothAngle: 180 });
}

/** Four panes that are brightest around a lamp inside, and the light that they spill. */
function createGlowingWindow(): GroupNode {
  const getColor = createGradient('#ffdc94', '#ffa63c', '#c8641a');
  const panes = paintGeometry(
    createSurfaceGeometry((u, v) => [(u - 0.5) * 0.76, 0, (v - 0.5) * 0.84]),
    (_, [u, v]) => getColor(1.1 * Math.hypot(u - 0.66, v - 0.34) + 0.08 * sampleNoise(u * 16)),
  );
  const jamb = createBox([0.07, 0.07, 0.94], TRIM, { position: [0.4, 0, -0.47] });
  return createGroup([
    createMesh(panes, createUnlitPaint(1.7)),
    createRods('0,0,-0.42 0,0,0.42; -0.38,0,0 0.38,0,0', 0.017, createMatte('#4a3420')),
    mirrorNodes([jamb]),
    repeatNode(createBox([0.95, 0.13, 0.07], TRIM, { position: [0, 0, -0.48] }), 2, [0, 0, 0.89]),
    createSpotLight({
      position: [0, -0.12, 0.2],
      target: [-0.1, -2.7, -1.2],
      coneAngle: 72,
      edgeBlend: 1,
      strength: 2.6,
      color: '#ffa018',
    }),
  ]);
}

/** A boarded cabin, 3.2 m wide, whose gable faces the viewer from y = 0. */
function createCabin(): GroupNode {
  const random = createRandom(4);
  const boards = mapRange(20, (index) => {
    const x = (index - 9.5) * 0.16;
    const material = { ...TARRED_WOOD, color: darkenColor(TARRED_WOOD.color, random(0, 0.2)) };
    return createBox([0.145, 0.05, 3 - 0.66 * Math.abs(x)], material, { position: [x, 0, 0] });
  });
  const roofOutline = parsePoints2('-1.88,1.74 0,2.97 1.88,1.74 1.88,1.9 0,3.12 -1.88,1.9', 'm');
  return createGroup([
    createExtrusion(parsePoints2('-1.6,-0.3 1.6,-0.3 1.6,1.95 0,3 -1.6,1.95', 'm'), 3.4, createMatte('#22252c')),
    ...boards,
    repeatNode(createBox([0.05, 0.145, 1.95], TARRED_WOOD, { position: [-1.6, 0.1, 0] }), 21, [0, 0.16, 0]),
    createExtrusion(roofOutline, 4, TARRED_WOOD, { position: [0, -0.3, 0] }),
    createRoofSnow(),
    createBox([0.36, 0.36, 1.3], createStone('#6c6a6c'), { position: [-0.75, 1.2, 2.4] }),
    createBox([0.46, 0.46, 0.15], SNOW, { position: [-0.75, 1.2, 3.68], bevelRadius: 0.07 }),
    createBox([0.84, 0.08, 1.92], createMatte('#77787c'), { position: [-0.75, 0, 0] }),
    createBox([0.72, 0.1, 1.86], createWood('#3a3a40', 1.2), { position: [-0.75, 0, 0] }),
    createSphere(0.025, TRIM, { position: [-0.47, -0.08, 1.02] }),
    placeNode(createGlowingWindow(), WINDOW_POSITION),
  ]);
}

export function createSnowyCabinScene(): Scene {
  const random = createRandom(6);
  const spruce = createSnowySpruce();
  return {
    nodes: [
      createSnowfield(),
      createCabin(),
      ...NEAR_SPRUCES.map(({ x, y, scale }) => placeNode(spruce, [x, y, 0], random(0, 360), scale)),
      ...mapRange(46, () => placeNode(spruce, [random(-14, 30), random(20, 62), 0], random(0, 360), random(0.7, 1.3))),
      createCelestialDisc([1.5, 60, 20.5], 0.55, '#dfe6f5'),
    ],
    sky: {
      color: '#7ba4dc',
      horizonColor: '#8fb0dc',
      strength: 0.74,
      brightDirection: [-1, 0.2, 0.3],
      backdrop: ['#7f9fd0', '#12285c'],
    },
    haze: { color: '#5878b0', halfDistance: 130 },
    camera: { position: [-3.4, -17, 2.5], target: [0.1, 0, 2.5], focalLength: 60, shift: [0, 0.02] },
    sampleCount: 6,
  };
}
