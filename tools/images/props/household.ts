import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { createHoop, createRods } from '../scene/assemblies';
import { createFoliage, createMatte, createPaint, createStone } from '../scene/materials';
import { createBox, createCylinder, createGroup, createTube, parsePoints, placeNode } from '../scene/primitives';
import { getPolarPoint } from '../scene/transforms';
import type { Color, GroupNode, Material, Point3 } from '../scene/types';
import { createLeaf } from './leaves';
import { createCushion } from './sofa';

const STRAND_RADIUS = 0.006;
const STAKE_COUNT = 26;

/** A round wicker basket whose strands weave in and out of upright stakes. */
export function createWickerBasket(radius: number, height: number): GroupNode {
  const wicker = createStone('#cfa464', 0.15);
  const strand = createTube(
    mapRange(STAKE_COUNT * 3 + 1, (_, fraction) => [
      ...getPolarPoint(radius + STRAND_RADIUS * Math.cos(fraction * STAKE_COUNT * Math.PI), fraction * 360),
      0,
    ]),
    STRAND_RADIUS,
    wicker,
  );
  const rows = mapRange(Math.round(height / STRAND_RADIUS / 1.7), (index, fraction) =>
    placeNode(
      strand,
      [0, 0, STRAND_RADIUS + fraction * height],
      (index * 360) / STAKE_COUNT,
      0.86 + 0.14 * Math.sqrt(fraction),
    ),
  );
  return createGroup([
    ...rows,
    createCylinder(radius * 0.82, height * 0.7, createMatte('#6f5230')),
    createHoop(radius, 0.011, wicker, { position: [0, 0, height + 0.012] }),
  ]);
}

/** Cut stems that fan out from the origin, for a vase. They are bare for the first 40% of their length. */
export function createLeafyStems(length: number, color: Color, seed = 1): GroupNode {
  const random = createRandom(seed);
  const leaf = createLeaf(0.07, 0.03, createFoliage(color));
  const stems = parsePoints('-0.42,0.9 -0.12,1 0.3,0.8').map(([lean, lengthRatio]) => {
    const points = mapRange(22, (_, fraction): Point3 => [
      lean * length * fraction ** 2.5,
      0,
      fraction * length * lengthRatio,
    ]);
    const leaves = points.slice(10).map((position, index) =>
      createGroup([leaf], {
        position,
        rotation: [random(50, 100), lean * 70 + (index % 2 ? 1 : -1) * random(30, 65), random(-40, 40)],
        scale: random(0.75, 1.15),
      }),
    );
    return createGroup([createTube(points, [0.003, 0.0012], createMatte('#4f3f2a')), ...leaves]);
  });
  return createGroup(stems);
}

/** A cloth bag that hangs by its handles from the origin. */
export function createToteBag(material: Material): GroupNode {
  return createGroup([
    createCushion(0.38, material, { position: [0, 0, -0.63], scale: [0.95, 0.6, 1.08] }),
    createRods('-0.08,-0.015,-0.28 -0.03,0,-0.05 0,0,0.012 0.03,0,-0.05 0.08,-0.015,-0.28', 0.007, material),
  ]);
}

/** An open laptop, switched off, that faces the viewer. */
export function createLaptop(): GroupNode {
  const shell = createPaint('#b9bbbd');
  const lid = [
    createBox([0.31, 0.006, 0.21], shell),
    createBox([0.296, 0.002, 0.19], createPaint('#1a2128', 0.25), { position: [0, -0.003, 0.013] }),
  ];
  return createGroup([
    createBox([0.31, 0.21, 0.012], shell),
    createBox([0.27, 0.1, 0.002], createMatte('#34373a'), { position: [0, 0.035, 0.011] }),
    createGroup(lid, { position: [0, 0.105, 0.01], rotation: [-15, 0, 0] }),
  ]);
}

/** A printed packet or carton with a round label on its front. */
export function createPacket(size: Point3, color: Color, labelColor: Color): GroupNode {
  const [width, depth, height] = size;
  const label = createMatte(labelColor);
  return createGroup([
    createBox(size, createPaint(color)),
    createCylinder(width * 0.3, 0.001, label, { position: [0, -depth / 2, height * 0.42], rotation: [90, 0, 0] }),
    createBox([width * 0.74, 0.002, height * 0.08], label, { position: [0, -depth / 2, height * 0.8] }),
  ]);
}
