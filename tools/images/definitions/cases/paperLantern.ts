import { mapRange } from '../../mapRange';
import { createBentBand } from '../../props/bentwood';
import { createFilledTeacup, createTeapot } from '../../props/teaware';
import { createFramedCamera } from '../../scene/cameras';
import { createGradient } from '../../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../../scene/geometry';
import { createPointLight } from '../../scene/lights';
import { OAK } from '../../scene/materialPresets';
import { createPaint, createStoneware, createUnlitPaint } from '../../scene/materials';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint, parsePoints3 } from '../../scene/points';
import { createTube } from '../../scene/primitives';
import type { GroupNode, MeshNode, Point3, Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { defineCaseScene } from './defineCaseImage';

const TURN_COUNT = 26;
const SEGMENT_COUNT = 192;
const getPaperColor = createGradient('#c9702a', '#f0a850', '#ffd896', '#fff3d2');

/** A point on the shade. fraction runs from the bottom opening to the top one. */
function getShadePoint(angle: number, fraction: number, outset = 0): Point3 {
  const [radius, z] = getPolarPoint(0.2 + outset, -70 + 140 * fraction);
  return [...getPolarPoint(radius, angle), z * 1.12];
}

/** Returns 0 on the spiral rib and 1 midway between two of its turns. */
function getSag(u: number, v: number): number {
  return Math.abs(Math.sin(Math.PI * (v * TURN_COUNT - u)));
}

/** The paper sags between the turns of the rib, and is darker at its eight seams and where it faces sideways. */
function createLanternPaper(): MeshNode {
  const surface = createSurfaceGeometry(
    (u, v) => getShadePoint(u * 360, v, -0.0028 * getSag(u, v)),
    [SEGMENT_COUNT, TURN_COUNT * 8],
  );
  const geometry = paintGeometry(surface, ([x, y, z], [u, v]) => {
    const isSeam = Math.round(u * SEGMENT_COUNT) % (SEGMENT_COUNT / 8) === 9;
    const fibers = 0.07 * sampleNoise(x * 110, y * 110, z * 240) + 0.05 * sampleNoise(x * 25, y * 25, z * 25);
    const sag = 0.07 * getSag(u, v);
    return getPaperColor(0.1 + 0.8 * (y / 0.2) ** 2 + fibers + sag - (isSeam ? 0.2 : 0));
  });
  return createMesh(geometry, createUnlitPaint(1.5), { visibility: 'no_shadow', smoothAngle: 180 });
}

function createPaperLantern(): GroupNode {
  const lacquer = createPaint('#1b1310', 0.3);
  const ribPoints = mapRange(TURN_COUNT * 30, (_, fraction) => getShadePoint(fraction * TURN_COUNT * 360, fraction));
  return createGroup([
    createLanternPaper(),
    createTube(ribPoints, 0.001, { color: '#b06a2a', isUnlit: true }, { visibility: 'no_shadow' }),
    ...[-0.238, 0.208].map((z) => createBentBand([0.069, 0.069], [z, z + 0.03], lacquer, 0.005)),
    createTube('-68,0,230 -50,0,275 0,0,300 50,0,275 68,0,230', 0.002, lacquer),
    createTube('0,0,298 0,0,1200', 0.002, lacquer),
    createPointLight({ position: [0, 0, 0], strength: 0.2, color: '#ffb866', radius: 0.1 }),
  ]);
}

function createLanternScene(): Scene {
  const stoneware = createStoneware('#d9d2bf');
  return {
    nodes: [
      createPlasterBackdrop('#3f5573', OAK, 0.36),
      placeNode(createPaperLantern(), [0, 0, 0.5]),
      placeNode(createTeapot(stoneware), [0.18, 0.14, 0], 15),
      ...parsePoints3('-20,80,0 -150,130,0', 'mm').map((position) =>
        placeNode(createFilledTeacup(stoneware), position),
      ),
    ],
    sky: { color: '#6f8fdd', strength: 0.34 },
    camera: createFramedCamera({ target: [0, 0, 0.39], frameSize: 0.98, elevation: 4 }),
  };
}

export default [defineCaseScene('case_paper_lantern', createLanternScene)];
