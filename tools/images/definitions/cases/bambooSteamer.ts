import { MathUtils } from 'three';

import { mapRange } from '../../mapRange';
import { createBentBand, createBentWood } from '../../props/bentwood';
import { createTwillWeave } from '../../props/weaving';
import { createLatheGeometry, deformGeometry, smoothProfile } from '../../scene/geometry';
import { RED_WALNUT } from '../../scene/materialPresets';
import { createMatte, createPaint, createWood } from '../../scene/materials';
import { createGroup, createMesh, placeInstances, placeNode, repeatNode, rotateNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { parsePoints2, parsePoints3 } from '../../scene/points';
import { createBox, createCylinder, createTube } from '../../scene/primitives';
import type { GroupNode, MeshNode, Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const RADIUS = 0.1;
const TIER_HEIGHT = 0.048;
const BAMBOO = createBentWood('#edcf98', '#b98545');
const BAMBOO_SKIN = createBentWood('#dfb873', '#a06f30');

function createLacing(angle: number, count: number): GroupNode {
  const stitch = createTube('100,-6,14 102.4,-3,14.3 102.4,3,15 100,6,15.3', 0.0012, createPaint('#8f5423'));
  return rotateNode(repeatNode(stitch, count, [0, 0, 0.0036]), angle);
}

function createSteamerWall(height: number): GroupNode {
  const [innerRadius, outerRadius] = [RADIUS - 0.0042, RADIUS + 0.003];
  return createGroup([
    createBentBand([innerRadius, innerRadius], [0.001, height - 0.002], BAMBOO, 0.005),
    createBentBand([RADIUS, RADIUS], [0, height - 0.0006], BAMBOO, 0.003),
    ...[0, height - 0.011].map((z) => createBentBand([outerRadius, outerRadius], [z, z + 0.01], BAMBOO_SKIN, 0.003)),
  ]);
}

function createTier(): GroupNode {
  const slats = mapRange(11, (index) => {
    const y = (index - 5) * 0.017;
    return createBox([2 * Math.sqrt(0.094 ** 2 - y ** 2), 0.0115, 0.003], createWood('#f0d29c', 0.2), {
      position: [0, y, 0.021],
    });
  });
  return createGroup([
    createSteamerWall(TIER_HEIGHT),
    rotateNode(createGroup(slats), 52),
    createLacing(-100, 6),
    createLacing(-86, 6),
  ]);
}

function createPleatedBun(): MeshNode {
  const profile = smoothProfile(parsePoints2('0,0 19,0 26,6 26,15 19,25 9,31 5,34 5,37 2.5,37 0,33', 'mm'));
  const geometry = deformGeometry(createLatheGeometry(profile, 168), ([x, y, z]) => {
    const ridge = Math.abs(Math.sin(7 * (Math.atan2(y, x) + z * 32) + sampleNoise(x * 90, y * 90))) - 0.7;
    const pleat = ridge * MathUtils.smoothstep(z, 0.01, 0.03);
    const radiusScale = 1 + 0.16 * pleat + 0.07 * sampleNoise(x * 40, y * 40, z * 40);
    return [x * radiusScale, y * radiusScale, z + 0.0026 * pleat * Math.min(1, Math.hypot(x, y) * 200)];
  });
  return createMesh(
    geometry,
    { color: '#f6ecd8', roughness: 0.5, specular: 0.25, emission: 0.02 },
    { smoothAngle: 180 },
  );
}

function createSteamerScene(): Scene {
  const [tier, bun] = [createTier(), createPleatedBun()];
  const lid = createGroup([
    createSteamerWall(0.024),
    createCylinder(0.096, 0.002, createMatte('#8a6232'), { position: [0, 0, 0.015] }),
    placeNode(createTwillWeave(0.096, 0.0085), [0, 0, 0.019], 45),
    ...[-0.0015, 0.0015].map((y) =>
      createTube('-16,0,18 -12,0,31 0,0,36 12,0,31 16,0,18', 0.0017, createPaint('#a96f33'), { position: [0, y, 0] }),
    ),
  ]);
  return createStillLifeScene(
    [
      createPlasterBackdrop('#3d5a56', RED_WALNUT, 0.22),
      createGroup([lid], { position: [0.036, 0.176, 0.095], rotation: [65, 0, 0] }),
      placeNode(tier, [-0.02, -0.03, 0], 26),
      placeNode(tier, [-0.02, -0.03, TIER_HEIGHT]),
      placeInstances(bun, parsePoints3('-72,-16,72 -26,20,72 -22,-38,72', 'mm'), 70),
    ],
    {
      target: [0.006, 0.04, 0.088],
      frameSize: 0.42,
      elevation: 36,
      lightDirection: [-1, -0.6, 0.85],
      exposure: 0.1,
      preset: 'even',
    },
  );
}

export default [defineCaseScene('case_bamboo_steamer', createSteamerScene)];
