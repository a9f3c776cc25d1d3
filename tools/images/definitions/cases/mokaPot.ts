import { createMug } from '../../props/teaware';
import { deformMesh } from '../../scene/geometry';
import { OAK } from '../../scene/materialPresets';
import { createGlaze, createMetal, createPaint } from '../../scene/materials';
import { createGroup, placeNode, rotateNode } from '../../scene/nodes';
import { parsePoints2 } from '../../scene/points';
import { createBox, createCylinder, createExtrusion, createFacetedLathe } from '../../scene/primitives';
import { TILES } from '../../scene/tiles';
import type { GroupNode, Material, MeshNode, Scene } from '../../scene/types';
import { createTiledBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const ALUMINIUM: Material = {
  color: '#d2d4d6',
  secondColor: '#c7c9cb',
  metallic: 0.85,
  roughness: 0.34,
  pattern: { tile: TILES.stone, size: 0.04 },
};
const BAKELITE = createPaint('#141313', 0.3);

function createOctagonalSection(profile: string, material = ALUMINIUM): MeshNode {
  return createFacetedLathe(profile, 8, material, {
    bevelRadius: 0.0008,
    smoothAngle: 20,
  });
}

/** The corner that faces -X is drawn out into the spout. */
function createUpperChamber(): MeshNode {
  const chamber = createOctagonalSection('0,79 38,79 48,125 54,152 52,152 46,125 0,120');
  return deformMesh(chamber, ([x, y, z]) => [x < -0.05 && z > 0.15 ? x - 0.016 : x, y, z]);
}

function createSafetyValve(): GroupNode {
  const brass = createMetal('#e0b45c', 0.35);
  const nut = createFacetedLathe('6.5,0 6.5,4 3,4 3,2 0,2', 6, brass, { bevelRadius: 0.0004 });
  return createGroup([nut, createCylinder(0.0014, 0.006, brass)], {
    position: [0, -0.0395, 0.044],
    rotation: [79, 0, 0],
  });
}

function createMokaPot(): GroupNode {
  const handleOutline = parsePoints2('58,151 88,151 96,143 101,98 97,90 89,92 87,100 83,132 78,137 58,135', 'mm');
  return createGroup([
    createOctagonalSection('0,0 51,0 53,3 39.5,62 0,62'),
    createCylinder(0.0385, 0.005, ALUMINIUM, { position: [0, 0, 0.062] }),
    createCylinder(0.04, 0.012, createMetal('#e8e8e6', 0.24), { position: [0, 0, 0.0674], bevelRadius: 0.0008 }),
    createUpperChamber(),
    createOctagonalSection('0,152.4 54.5,152.4 54.5,154.5 10,172 0,172'),
    createOctagonalSection('0,172 6,172 9.5,188 7,191 0,191', BAKELITE),
    createBox([0.018, 0.011, 0.02], ALUMINIUM, { position: [0.055, 0, 0.134] }),
    createCylinder(0.0032, 0.017, ALUMINIUM, { position: [0.056, 0.0085, 0.156], rotation: [90, 0, 0] }),
    createExtrusion(handleOutline, 0.013, BAKELITE, { position: [0.003, -0.0065, 0], bevelRadius: 0.0025 }),
    rotateNode(createSafetyValve(), 22.5),
  ]);
}

function createMokaScene(): Scene {
  return createStillLifeScene(
    [
      createTiledBackdrop('#4a7390', OAK, 0.17),
      placeNode(createMokaPot(), [-0.008, 0.02, 0], -9),
      placeNode(createMug(createGlaze('#c4502e'), '#4a230e'), [0.066, -0.075, 0], -25, 0.58),
    ],
    {
      target: [0.012, 0, 0.09],
      frameSize: 0.3,
      elevation: 13,
      lightDirection: [-1, -0.75, 0.5],
      skyStrength: 0.55,
      exposure: 0.2,
    },
  );
}

export default [defineCaseScene('case_moka_pot', createMokaScene)];
