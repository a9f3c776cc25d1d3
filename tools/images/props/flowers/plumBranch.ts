import { mapRange } from '../../mapRange';
import { createRandom, type Random } from '../../random';
import { mixColors } from '../../scene/colors';
import { createMatte, createStone } from '../../scene/materials';
import { createGroup, placeNode, repeatRadially } from '../../scene/nodes';
import { createSphere, createTube } from '../../scene/primitives';
import { createVector, offsetPoint } from '../../scene/transforms';
import type { Color, GroupNode, Point3, SceneNode } from '../../scene/types';

const JOINT_SPACING = 0.019;
const BARK = createStone('#46332a', 0.08);

export interface Twig {
  points: Point3[];
  /** Radius at the first point. */
  radius: number;
  /** Fraction of the length, from the first point, that bears no flowers. */
  bareFraction?: number;
}

function createBlossom(color: Color): GroupNode {
  const material = { ...createMatte(color), translucency: 0.3 };
  const petal = createSphere(0.0058, material, {
    position: [0.0064, 0, 0.004],
    rotation: [10, -24, 0],
    scale: [1.05, 0.92, 0.2],
  });
  const stamen = createGroup([
    createTube('0,0,2 3.6,0,8.5', 0.00022, createMatte('#fbeed2')),
    createSphere(0.0007, createMatte('#f2c23c'), { position: [0.0036, 0, 0.0085] }),
  ]);
  return createGroup([
    repeatRadially(petal, 5),
    ...mapRange(9, (index) => placeNode(stamen, [0, 0, 0], index * 40, index % 2 ? 1 : 0.8)),
    createSphere(0.0028, createMatte('#6e2420')),
  ]);
}

/** Returns points about JOINT_SPACING apart along the polyline, displaced to make the twig gnarled. */
function getTwigJoints(points: Point3[], random: Random): Point3[] {
  const joints = points.slice(1).flatMap((end, index) => {
    const span = offsetPoint(end, points[index], -1);
    const count = Math.ceil(createVector(span).length() / JOINT_SPACING);
    return mapRange(count, (step) => offsetPoint(points[index], span, (step + 1) / count));
  });
  return [
    points[0],
    ...joints.map((joint) => offsetPoint(joint, [random(-1, 1), random(-1, 1), random(-1, 1)], 0.0018)),
  ];
}

/** Flowering plum twigs whose blossoms mostly face the viewer. */
export function createPlumBranch(twigs: Twig[], color: Color = '#ee6f80'): GroupNode {
  const random = createRandom(4);
  const blossom = createBlossom(color);
  const bud = createSphere(0.0034, createMatte(mixColors(color, '#9c1830', 0.4)), { position: [0, 0, 0.004] });

  function createFlower(position: Point3, isTip: boolean): SceneNode {
    return isTip || random() < 0.5
      ? createGroup([bud], { position, rotation: [20, random(-110, 110), 0], scale: random(0.7, 1.15) })
      : createGroup([blossom], { position, rotation: [random(35, 115), 0, random(-75, 75)], scale: random(0.8, 1.1) });
  }

  return createGroup(
    twigs.flatMap(({ points, radius, bareFraction = 0.2 }) => {
      const joints = getTwigJoints(points, random);
      const flowerPositions = joints.slice(Math.ceil(joints.length * bareFraction));
      return [
        createTube(joints, [radius, radius * 0.65, 0.0008], BARK),
        ...flowerPositions.map((joint, index) => createFlower(joint, index === flowerPositions.length - 1)),
      ];
    }),
  );
}
