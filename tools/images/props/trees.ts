import { MathUtils } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { mapRange } from '../mapRange';
import { createRandom, type Random } from '../random';
import { mixColors } from '../scene/colors';
import { createMatte, createPaint, createStone } from '../scene/materials';
import { createGroup, createMesh, placeNode } from '../scene/nodes';
import { sampleNoise } from '../scene/noise';
import { getPolarPoint, getRandomDirection, GOLDEN_ANGLE } from '../scene/points';
import { createCylinder, createTube } from '../scene/primitives';
import { composeMatrix, offsetPoint } from '../scene/transforms';
import type { GroupNode, MeshNode, Point3 } from '../scene/types';
import { createLeafCluster, type LeafColors } from './leaves';
import { createLimbGeometry } from './treeLimbs';

const BARK = createStone('#54463a', 0.3);
const CLUMP_COUNT = 46;
const TRUNK_HEIGHT = 1.25;

/** Twig tips in flattened clumps over a dome, so that the crown has layers, gaps and an uneven outline. */
function scatterTwigTips(random: Random): Point3[] {
  const clumps = mapRange(CLUMP_COUNT, (index, fraction) => {
    const [run, rise] = getPolarPoint(random(0.7, 1.05), MathUtils.radToDeg(Math.asin(0.96 - 1.3 * fraction)));
    const center: Point3 = [...getPolarPoint(1.85 * run, index * GOLDEN_ANGLE + random(-25, 25)), 2.2 + 1.65 * rise];
    const radius = random(0.3, 0.6);
    return mapRange(Math.round(95 * radius ** 2), () => {
      const [x, y, z] = getRandomDirection(random);
      return offsetPoint(center, [x, y, 0.4 * z], radius * Math.cbrt(random()));
    });
  });
  return clumps.flat();
}

/** A broadleaf tree, about 4 m tall and as wide. A low leafCount per twig shows its branches. */
export function createTree(colors: LeafColors, { seed = 1, leafCount = 30, leafLength = 0.06 } = {}): GroupNode {
  const random = createRandom(seed);
  const tips = scatterTwigTips(random);

  function bendPoint(point: Point3): Point3 {
    const [x, y, z] = point;
    const [offsetX, offsetY, offsetZ] = mapRange(3, (axis) => {
      const phase = seed + axis * 7.3;
      return sampleNoise(x + phase, y + 0.4, z * 0.9) + 0.3 * sampleNoise(x * 3 + phase, y * 3 + 0.4, z * 3);
    });
    return offsetPoint(point, [offsetX, offsetY, offsetZ], 0.3 * MathUtils.smoothstep(z, -0.1, 2));
  }

  const sprays = mapRange(4, (_, fraction) => {
    const sprayColors = [mixColors(...colors, 0.5 * fraction), mixColors(...colors, 0.5 + 0.5 * fraction)] as const;
    return createLeafCluster(0.17, sprayColors, { leafCount, leafLength });
  });
  // Neighbouring twigs share a spray, so that the colour drifts across the crown.
  const foliage = tips.map((tip) => {
    const sprayIndex = Math.round(MathUtils.smoothstep(sampleNoise(...tip), -0.45, 0.45) * (sprays.length - 1));
    return placeNode(sprays[sprayIndex], bendPoint(tip), random(0, 360), [1, 1, 0.8]);
  });
  const limbs = createMesh(createLimbGeometry(tips, TRUNK_HEIGHT, bendPoint), BARK, { smoothAngle: 180 });
  return createGroup([limbs, ...foliage]);
}

/** 7 m tall. */
export function createCypress(): GroupNode {
  const random = createRandom(2);
  const cluster = createLeafCluster(1, ['#2c4426', '#55692f'], { leafCount: 900, leafLength: 0.3 });
  const tiers = mapRange(20, (_, fraction) => {
    const radius = 0.08 + 0.6 * Math.sin(Math.PI * (0.1 + 0.9 * fraction) ** 0.7);
    return placeNode(cluster, [random(-0.07, 0.07), 0, 0.9 + fraction * 5.7], random(0, 360), [radius, radius, 0.55]);
  });
  return createGroup([createCylinder(0.1, 3, BARK), ...tiers]);
}

/** A bough, 1 m long, that droops along +X and carries snow on its needles. */
function createSpruceBough(): MeshNode {
  const needles = createLeafCluster(1, ['#16282a', '#2f4a44'], { leafCount: 110, leafLength: 0.7, widthRatio: 0.16 });
  const snow = createLeafCluster(0.85, ['#dfe6ee', '#ffffff'], { leafCount: 110, leafLength: 0.36 });
  const tuft = mergeGeometries([needles.geometry, snow.geometry.scale(1, 1, 0.5).translate(0, 0, 0.8)]);
  const tufts = mapRange(6, (index, fraction) => {
    const radius = 0.21 - 0.13 * fraction;
    const position: Point3 = [0.25 + 0.7 * fraction, 0, -0.36 * Math.sin(0.4 + 1.4 * fraction)];
    const rotation: Point3 = [0, 0, index * GOLDEN_ANGLE];
    return tuft.clone().applyMatrix4(composeMatrix({ position, rotation, scale: [radius, radius, 0.6 * radius] }));
  });
  return createMesh(mergeGeometries(tufts), { ...needles.material, translucency: 0 });
}

/** 7 m tall. */
export function createSnowySpruce(): GroupNode {
  const random = createRandom(5);
  const bough = createSpruceBough();
  const boughs = mapRange(110, (index, fraction) =>
    placeNode(
      bough,
      [0, 0, 6.9 - 5.9 * fraction ** 1.35],
      index * GOLDEN_ANGLE,
      (0.16 + 1.4 * fraction ** 1.25) * random(0.7, 1.15),
    ),
  );
  return createGroup([createTube('0,0,-200 0,0,7200', [0.13, 0.008], BARK), ...boughs]);
}

/** A clump of canes, about 3.5 m tall. */
export function createBamboo(caneCount: number, seed = 1): GroupNode {
  const random = createRandom(seed);
  const spray = createLeafCluster(0.17, ['#3f6a2c', '#93ac45'], { leafCount: 26, leafLength: 0.15, widthRatio: 0.16 });
  const cane = createPaint('#77893c');
  const twig = createGroup([
    createTube(
      mapRange(3, (index) => [index * 0.16, 0, 0.13 * Math.sqrt(index)]),
      0.0025,
      cane,
    ),
    placeNode(spray, [0.28, 0, 0.16], 0, [1.2, 1, 0.8]),
  ]);

  function createCane(index: number): GroupNode {
    const radius = 0.017 - index * 0.0012;
    const parts = [createCylinder(radius, 0.3, cane), createCylinder(radius + 0.003, 0.01, createMatte('#c5c592'))];
    const twigs = index > 3 ? [placeNode(twig, [0, 0, 0.29], random(0, 360), random(0.8, 1.3))] : [];
    const upperPart = index < 11 ? [createCane(index + 1)] : [];
    return createGroup([
      ...parts,
      ...twigs,
      createGroup(upperPart, { position: [0, 0, 0.298], rotation: [0, index * 0.25, 0] }),
    ]);
  }

  return createGroup(
    mapRange(caneCount, () =>
      placeNode(createCane(0), [random(-0.45, 0.45), random(-0.2, 0.2), 0], random(0, 360), random(0.65, 1.05)),
    ),
  );
}
