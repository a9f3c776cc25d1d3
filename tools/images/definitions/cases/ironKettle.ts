import { mapRange } from '../../mapRange';
import { createFilledTeacup } from '../../props/teaware';
import { createCurve } from '../../scene/geometry';
import { LIMESTONE } from '../../scene/materialPresets';
import { createFabric, createGlaze, createStone } from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode, repeatRadially, rotateNode } from '../../scene/nodes';
import { parsePoints2 } from '../../scene/points';
import { createHoop, createLathe, createSphere, createTube } from '../../scene/primitives';
import type { GroupNode, Material, Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const IRON: Material = {
  ...createStone('#45403c', 0.07),
  secondColor: '#382a22',
  metallic: 0.5,
  roughness: 0.46,
  specular: 0.5,
};
const SHOULDER_PROFILE = '88,36 89,52 84,74 71,95 50,109';

/** Staggered rows with a fixed number of studs, so that studs and rows shrink with the radius of profile. */
function createStudRows(profile: string, studCount: number): GroupNode {
  const curve = createCurve(parsePoints2(profile, 'mm').map(([radius, z]) => [radius, 0, z]));
  const stud = createSphere(0.001, { color: '#4a433d', metallic: 0.6, roughness: 0.38 });
  const rows: GroupNode[] = [];
  for (let distance = 0.004; distance < curve.getLength();) {
    const point = curve.getPointAt(distance / curve.getLength());
    const spacing = (2 * Math.PI * point.x) / studCount;
    const row = repeatRadially(placeNode(stud, point.toArray(), 0, spacing * 310), studCount);
    rows.push(rotateNode(row, (rows.length * 180) / studCount));
    distance += spacing * 0.72;
  }
  return createGroup(rows);
}

function createIronKettle(): GroupNode {
  const lidProfile = '42,113 30,118 14,121';
  return createGroup([
    createLathe('0,0 50,0 58,2 76,16 85,30 91,32 91,35 86,36.5', IRON),
    createLathe(`${SHOULDER_PROFILE} 47,113 45,113 44,108`, IRON),
    createStudRows(SHOULDER_PROFILE, 72),
    createLathe(`43,110 ${lidProfile} 5,122 4,126 10,132 9,140 3,145 0,147`, IRON),
    createStudRows(lidProfile, 44),
    createLathe('22,-12 18,8 13,28 10,46 10,54 8,54 7,40 0,20', IRON, {
      position: [-0.078, 0, 0.06],
      rotation: [0, -46, 0],
    }),
    createTube(
      '-66,0,104 -78,0,140 -66,0,190 0,0,222 66,0,190 78,0,140 66,0,104',
      [0.002, 0.0036, 0.004, 0.0036, 0.002],
      IRON,
      { scale: [1, 1.8, 1] },
    ),
    mirrorNodes([createHoop(0.007, 0.0035, IRON, { position: [0.066, 0, 0.105], rotation: [0, 70, 0] })]),
  ]);
}

function createIronKettleScene(): Scene {
  const trivet = mapRange(9, (index) =>
    createHoop(0.012 + index * 0.0095, 0.005, createFabric('#c9a564', 0.1), { position: [0, 0, 0.005] }),
  );
  return createStillLifeScene(
    [
      createPlasterBackdrop('#d3ae6c', LIMESTONE, 0.24),
      ...trivet,
      placeNode(createIronKettle(), [0, 0, 0.01], 20),
      placeNode(createFilledTeacup(createGlaze('#c9d8c8'), '#f0dc8c'), [-0.082, -0.14, 0], 0, 0.75),
    ],
    {
      target: [-0.014, -0.04, 0.112],
      frameSize: 0.35,
      elevation: 18,
      light: 'sun',
      lightDirection: [-1, -0.6, 0.65],
      skyStrength: 0.44,
    },
  );
}

export default [defineCaseScene('case_iron_kettle', createIronKettleScene)];
