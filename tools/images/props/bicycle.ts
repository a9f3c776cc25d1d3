import { createMatte, createMetal, createPaint } from '../scene/materials';
import { createGroup, mirrorNodes, placeNode, repeatNode, repeatRadially } from '../scene/nodes';
import { createBox, createCylinder, createHoop, createRods, createSphere } from '../scene/primitives';
import type { Color, GroupNode, Material } from '../scene/types';

const STEEL = createMetal('#d5d5d2', 0.35);
const LEATHER = createPaint('#5a3420');
const RUBBER = createMatte('#2b2826');

function createWheel(x: number, paint: Material, mudguardAngle: number): GroupNode {
  const parts = [
    createHoop(0.33, 0.019, RUBBER),
    createHoop(0.312, 0.015, createMatte('#e6d9bd')),
    createHoop(0.365, 0.01, paint, { sweepAngle: 150, rotation: [0, 0, mudguardAngle], scale: [1, 1, 2.8] }),
    repeatRadially(createRods('0,0.025,0.02 0.305,0,0; 0,-0.025,-0.02 0.3,0.06,0', 0.0016, STEEL), 16),
    createCylinder(0.028, 0.08, STEEL, { position: [0, 0, -0.04] }),
  ];
  return createGroup(parts, { position: [x, 0, 0.349], rotation: [90, 0, 0] });
}

function createDrivetrain(): GroupNode {
  const chainring = [createHoop(0.085, 0.007, STEEL), repeatRadially(createRods('0,0,0 0.085,0,0', 0.007, STEEL), 5)];
  return createGroup([
    createGroup(chainring, { position: [-0.1, -0.05, 0.29], rotation: [90, 0, 0] }),
    createRods('-0.1,-0.05,0.378 -0.56,-0.05,0.38; -0.1,-0.05,0.202 -0.56,-0.05,0.318', 0.004, RUBBER),
    createRods('-0.1,-0.07,0.29 0.01,-0.07,0.17; -0.1,0.06,0.29 -0.21,0.06,0.41', 0.009, STEEL),
    createBox([0.08, 0.08, 0.02], RUBBER, { position: [0.01, -0.11, 0.16] }),
    createBox([0.08, 0.08, 0.02], RUBBER, { position: [-0.21, 0.1, 0.4] }),
  ]);
}

/** A town bicycle with a basket, 1.85 m long. It stands on z = 0 and faces +X. */
export function createBicycle(color: Color): GroupNode {
  const paint = createPaint(color, 0.3);
  const wicker = createMatte('#c29a5c');
  const stays = createRods('-0.56,0.05,0.35 -0.1,0.02,0.29; -0.56,0.05,0.35 -0.27,0.015,0.8', 0.01, paint);
  const fork = createRods('0.41,0.03,0.73 0.49,0.05,0.46 0.56,0.05,0.35', 0.012, paint);
  const handlebar = createRods('0.33,0,1.02 0.36,0.1,1.03 0.3,0.22,1.06 0.2,0.25,1.05', 0.011, STEEL);
  const grip = createRods('0.22,0.25,1.052 0.1,0.26,1.04', 0.016, LEATHER);
  const rack = createRods('-0.29,0.04,0.75 -0.8,0.06,0.75; -0.74,0.06,0.75 -0.56,0.05,0.35', 0.005, STEEL);
  const basket = createGroup([
    createCylinder(0.125, 0.17, createMatte('#7d5d33')),
    repeatNode(createHoop(0.128, 0.008, wicker), 10, [0, 0, 0.02]),
    repeatRadially(createRods('0.134,0,0 0.134,0,0.18', 0.004, wicker), 18),
  ]);
  return createGroup([
    createWheel(-0.56, paint, 30),
    createWheel(0.56, paint, 50),
    mirrorNodes([stays, fork, handlebar, grip, rack], 'y'),
    createRods('-0.1,0,0.29 -0.28,0,0.84; -0.27,0,0.8 0.375,0,0.85', 0.018, paint),
    createRods('-0.1,0,0.29 0.4,0,0.76; 0.415,0,0.71 0.36,0,0.9', 0.02, paint),
    createRods('-0.28,0,0.84 -0.31,0,0.94; 0.36,0,0.9 0.33,0,1.02', 0.012, STEEL),
    createSphere(0.09, LEATHER, { position: [-0.35, 0, 0.96], scale: [1, 1, 0.38] }),
    createSphere(0.1, LEATHER, { position: [-0.27, 0, 0.962], scale: [1.1, 0.35, 0.24] }),
    placeNode(basket, [0.53, 0, 0.79]),
    createDrivetrain(),
  ]);
}
