import { mapRange } from '../../mapRange';
import { createLatticeBar } from '../../props/architecture';
import { createPersimmon } from '../../props/fruit/persimmon';
import { createTabletop } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { createFramedCamera } from '../../scene/cameras';
import { createGradient } from '../../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../../scene/geometry';
import { createIndoorSky, createSoftLight } from '../../scene/lightRigs';
import { createGlaze, createPlaster, createUnlitPaint, createWood } from '../../scene/materials';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { createPolygonOutline, createRectangleOutline } from '../../scene/outlines';
import { createExtrusion, createLathe } from '../../scene/primitives';
import type { GroupNode, MeshNode, Point2, Scene } from '../../scene/types';
import { defineCaseScene } from './defineCaseImage';

const SIDE_LENGTH = 0.1;
const COLUMN_WIDTH = (SIDE_LENGTH * Math.sqrt(3)) / 2;
const WINDOW_RADIUS = 0.31;
const CYPRESS = createWood('#d9a866', 0.3);

/** A triangle with one upright side at x, and three thin strips that meet at its centre. */
function createKumikoCell(x: number, z: number, direction: number): MeshNode[] {
  const corners: Point2[] = [
    [x, z],
    [x, z + SIDE_LENGTH],
    [x + direction * COLUMN_WIDTH, z + SIDE_LENGTH / 2],
  ];
  const center: Point2 = [x + (direction * COLUMN_WIDTH) / 3, z + SIDE_LENGTH / 2];
  const spokes = corners.map((corner) => createLatticeBar(corner, center, [0.0026, 0.01], CYPRESS));
  // The triangles that point right already supply every side of those that point left.
  const sides =
    direction > 0
      ? corners.map((corner, index) => createLatticeBar(corner, corners[(index + 1) % 3], [0.0048, 0.012], CYPRESS))
      : [];
  return [...spokes, ...sides];
}

function createKumikoWindow(): GroupNode {
  const cells = mapRange(9, (column) =>
    mapRange(8, (row) =>
      [-1, 1].flatMap((direction) =>
        createKumikoCell((column - 4) * COLUMN_WIDTH, (row - 4 + (column % 2) / 2) * SIDE_LENGTH, direction),
      ),
    ),
  );
  const getPaperColor = createGradient('#fff8e2', '#fbe3b0', '#e5b673');
  const paper = paintGeometry(
    createSurfaceGeometry((u, v) => [u - 0.5, 0.03, v - 0.5]),
    ([x, , z]) => getPaperColor(Math.hypot(x + 0.12, z - 0.14) / 0.52),
  );
  const opening = createPolygonOutline(96, WINDOW_RADIUS);
  return createGroup([
    createExtrusion(createRectangleOutline(4, [-1, 2]), 0.012, createPlaster('#6d7355'), { holes: [opening] }),
    createLathe('316,-14 316,8 314,11 300,11 298,8 298,-14', createWood('#7a4d2b'), { rotation: [90, 0, 0] }),
    createGroup(cells.flat(2), { position: [0, 0.021, 0] }),
    createMesh(paper, createUnlitPaint(1.2)),
  ]);
}

function createAlcoveScene(): Scene {
  return {
    nodes: [
      placeNode(createKumikoWindow(), [0, 0, 0.43]),
      createTabletop({ ...createWood('#5c3822'), roughness: 0.22, specular: 0.5 }, [3, 0.9]),
      placeNode(createVessel('pearVase', createGlaze('#2b3a44')), [0.19, -0.13, 0], 0, 0.95),
      placeNode(createPersimmon(), [0.04, -0.2, 0]),
      createSoftLight([-1, -0.6, 0.5], 0.55),
    ],
    sky: createIndoorSky(0.24),
    camera: createFramedCamera({ target: [0, 0, 0.36], frameSize: 0.94, elevation: 4, azimuth: 8 }),
    exposure: 0.2,
  };
}

export default [defineCaseScene('case_asanoha', createAlcoveScene)];
