import { createMatte, createPaint } from '../scene/materials';
import { createGroup } from '../scene/nodes';
import { createBox, createCylinder, createRods } from '../scene/primitives';
import type { Color, GroupNode, Material, Point3 } from '../scene/types';
import { createCushion } from './softFurnishings';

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
