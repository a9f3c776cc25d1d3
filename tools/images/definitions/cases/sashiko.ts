import { mapRange } from '../../mapRange';
import { createBentBand, createBentWood } from '../../props/bentwood';
import { createYarnBall } from '../../props/haberdashery';
import { createTabletop } from '../../props/surfaces';
import { createWrinkledCloth } from '../../props/textiles';
import { OAK } from '../../scene/materialPresets';
import { createFabric, createMatte, createMetal } from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getGridPoints, getPolarPoint } from '../../scene/points';
import { createBox, createCylinder, createSphere, createTube } from '../../scene/primitives';
import type { GroupNode, Material, Point2, Scene, SceneNode } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene, DENSE_PATTERN_QUALITY } from './defineCaseImage';

const CIRCLE_RADIUS = 0.027;
/** Neighbouring circles cross at their diagonals, so each overlaps four others by a quarter of its outline. */
const CIRCLE_SPACING = CIRCLE_RADIUS * Math.SQRT2;
const HOOP_RADIUS = 0.115;
const STITCHES_PER_ARC = 6;
const CLOTH_HEIGHT = 0.011;
const THREAD = createMatte('#f6f0df');
const CLOTH: Material = { ...createFabric('#243c62', 0.09), sheen: 0 };

function isStitched([x, y]: Point2): boolean {
  return x - y < 0.066;
}

/** Places node along every circle at each of angles, wherever isIncluded accepts the point. */
function placeAlongCircles(node: SceneNode, angles: number[], isIncluded: (point: Point2) => boolean): GroupNode[] {
  return getGridPoints([9, 9], [CIRCLE_SPACING, CIRCLE_SPACING]).flatMap(([centerX, centerY]) =>
    angles.flatMap((angle) => {
      const [offsetX, offsetY] = getPolarPoint(CIRCLE_RADIUS, angle);
      const point: Point2 = [centerX + offsetX, centerY + offsetY];
      const skew = 9 * sampleNoise(point[0] * 400, point[1] * 400);
      return Math.hypot(...point) < HOOP_RADIUS - 0.004 && isIncluded(point)
        ? [placeNode(node, [...point, CLOTH_HEIGHT], angle + skew)]
        : [];
    }),
  );
}

function createEmbroidery(): GroupNode {
  const stitch = createSphere(0.00085, THREAD, { scale: [1, 2.55, 0.9] });
  const stitchAngles = mapRange(4, (arc) =>
    mapRange(STITCHES_PER_ARC, (_, fraction) => 57.5 + arc * 90 + fraction * 65),
  ).flat();
  const chalkMark = createSphere(0.00028, createMatte('#7f9cc4'), { scale: [1, 11, 0.3] });
  const hoopRadii: Point2 = [HOOP_RADIUS + 0.003, HOOP_RADIUS + 0.003];
  const brass = createMetal('#e0bb6a', 0.45);
  return createGroup([
    createCylinder(HOOP_RADIUS, CLOTH_HEIGHT, CLOTH),
    ...placeAlongCircles(stitch, stitchAngles, isStitched),
    ...placeAlongCircles(
      chalkMark,
      mapRange(40, (index) => index * 9),
      (point) => !isStitched(point),
    ),
    createBentBand(hoopRadii, [0.001, 0.012], createBentWood('#e9c78f', '#bf9052'), 0.006),
    mirrorNodes([createBox([0.005, 0.014, 0.009], brass, { position: [0.007, 0.127, 0.003] })]),
    createTube('-15,129,8 18,129,8', 0.0015, brass),
    createTube('16,129,8 26,129,8', 0.004, brass),
    createTube('46,-30,11 78,-62,13', [0.0002, 0.0008, 0.0008, 0.001], {
      ...createMetal('#ffffff', 0.45),
      metallic: 0.6,
    }),
    createTube('46,-13,11 62,-14,13 88,-30,12 92,-52,12 77,-61,14 56,-74,12 40,-70,12 22,-88,12', 0.0006, THREAD),
  ]);
}

function createSewingScene(): Scene {
  return createStillLifeScene(
    [
      createTabletop(OAK, [2, 2]),
      createWrinkledCloth([0.3, 0.3], CLOTH, {
        wrinkleHeight: 0.005,
        position: [0.004, -0.03, 0],
        rotation: [0, 0, -9],
      }),
      placeNode(createEmbroidery(), [0, -0.026, 0], -9),
      createGroup([createYarnBall('#f1e9d6', 2)], { position: [-0.085, 0.158, 0], scale: 0.48 }),
    ],
    {
      target: [0, 0.004, 0.01],
      frameSize: 0.37,
      elevation: 90,
      lightDirection: [-1, 0.5, 0.8],
      exposure: 0.2,
    },
  );
}

export default [defineCaseScene('case_sashiko', createSewingScene, DENSE_PATTERN_QUALITY)];
