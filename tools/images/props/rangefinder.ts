import { mapRange } from '../mapRange';
import { createMetal, createPaint, createStone } from '../scene/materials';
import { createGroup, repeatRadially } from '../scene/nodes';
import { getPolarPoint } from '../scene/points';
import { createBox, createCylinder, createExtrusion, createHoop, createLathe, createSphere } from '../scene/primitives';
import type { GroupNode, Material, MeshNode, Point2 } from '../scene/types';

const CHROME: Material = { ...createMetal('#e4e1da', 0.38), metallic: 0.8 };
const BLACK = createPaint('#17181a', 0.4);
const GLASS: Material = { color: '#0b1622', roughness: 0.08, specular: 1 };

/** Points along +Z. */
function createLens(): GroupNode {
  const ridge = createBox([0.0016, 0.0016, 0.008], BLACK, { position: [0.027, 0, 0.009] });
  return createGroup([
    createCylinder(0.029, 0.008, CHROME),
    createCylinder(0.027, 0.018, BLACK),
    repeatRadially(ridge, 56),
    createLathe('25,16 25,33 25,35 24,36 22,36 21.5,35 21.5,30', CHROME),
    createCylinder(0.0225, 0.032, BLACK),
    createHoop(0.017, 0.0005, CHROME, { position: [0, 0, 0.0325] }),
    createSphere(0.016, GLASS, { position: [0, 0, 0.031], scale: [1, 1, 0.4] }),
  ]);
}

/** A film camera, 14 cm wide, that faces the viewer. */
export function createRangefinder(): GroupNode {
  const outline = mapRange(32, (index): Point2 => {
    const [x, y] = getPolarPoint(0.018, ((index + 0.5) * 360) / 32);
    return [x + Math.sign(x) * 0.052, y];
  });

  function createSlab(top: number, height: number, material: Material): MeshNode {
    return createExtrusion(outline, height, material, {
      position: [0, 0, top],
      rotation: [-90, 0, 0],
      bevelRadius: 0.001,
    });
  }

  return createGroup([
    createSlab(0.007, 0.007, CHROME),
    createSlab(0.056, 0.049, { ...createStone('#2b2522', 0.05), roughness: 0.55 }),
    createSlab(0.08, 0.024, CHROME),
    createGroup([createLens()], { position: [0.006, -0.017, 0.033], rotation: [90, 0, 0] }),
    createBox([0.022, 0.002, 0.014], GLASS, { position: [0.039, -0.018, 0.061] }),
    createBox([0.009, 0.002, 0.007], GLASS, { position: [-0.032, -0.018, 0.064] }),
    createSphere(0.004, createPaint('#c8402a'), { position: [-0.038, -0.018, 0.04], scale: [1, 0.4, 1] }),
    createCylinder(0.01, 0.007, CHROME, { position: [-0.051, 0, 0.08] }),
    createCylinder(0.0035, 0.012, CHROME, { position: [-0.051, 0, 0.08] }),
    createCylinder(0.009, 0.005, BLACK, { position: [-0.026, 0, 0.08] }),
    createCylinder(0.008, 0.008, CHROME, { position: [0.054, 0, 0.08] }),
    createBox([0.02, 0.018, 0.003], CHROME, { position: [0.006, 0, 0.08] }),
  ]);
}
