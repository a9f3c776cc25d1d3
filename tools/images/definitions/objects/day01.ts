import { defineIllustration } from '../../illustration/defineIllustration';
import { createPolygonPath } from '../../illustration/pathData';
import { drawSvg } from '../../illustration/svg';
import { createConeLamp, createDomeLamp } from '../../props/tableLamps';
import { createJug } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { smoothProfile } from '../../scene/geometry';
import { OAK, WALNUT } from '../../scene/materialPresets';
import { createGlaze, createPaint, createStoneware } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { mirrorOutline } from '../../scene/outlines';
import { parsePoints2 } from '../../scene/points';
import { createLathe } from '../../scene/primitives';
import type { Point2, Scene } from '../../scene/types';
import { createPaintedBackdrop, createPlasterBackdrop } from '../../stillLife/backdrops';
import { createPatioBench } from '../../stillLife/outdoorSettings';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const CUP_PROFILES = {
  round: '0,0 18,0 20,1 20,5 23,7 40,18 49,42 47,64 42,78 40.5,80 39,78 44,62 45,42 36,21 0,10',
  cone: '0,0 16,0 18,1 18,5 18.5,7 19.2,9 33,43 46.5,77 47,80 45,79 31,44 16,12 0,10',
};

const PIXELS_PER_METRE = 3300;
const VASE_PROFILES = {
  low: '38,0 40,10 68,36 75,70 55,118 25,160 16,198 19,224 26,240',
  middle: '34,0 36,10 57,52 75,112 64,160 32,196 18,214 19,229 24,240',
  high: '36,0 35,10 39,60 58,120 75,172 62,206 22,220 17,229 22,240',
};

function createJugScene(): Scene {
  return createStillLifeScene(
    [createPatioBench(), placeNode(createJug(createGlaze('#2f4f7c')), [-0.08, -0.045, 0], -30)],
    { target: [0.024, 0, 0.122], frameSize: 0.48, elevation: 7, light: 'sun', lightDirection: [-1, -0.98, 0.16] },
  );
}

function createCupScene(profile: string): Scene {
  return createStillLifeScene(
    [createPlasterBackdrop('#4f6660', OAK, 0.14), createLathe(profile, createStoneware('#efe7d6'))],
    { target: [0, 0, 0.047], frameSize: 0.19, elevation: 11 },
  );
}

function createLampPairScene(): Scene {
  return createStillLifeScene(
    [
      createPaintedBackdrop('#e3dccb', WALNUT),
      placeNode(createDomeLamp(createPaint('#c2623a', 0.25)), [-0.125, -0.04, 0]),
      placeNode(createConeLamp(createPaint('#2f5a4c', 0.25)), [0.125, 0.03, 0]),
    ],
    { target: [0, 0, 0.2], frameSize: 0.7, elevation: 5 },
  );
}

/** Draws a vase in side view, with its right contour traced and a guide line at its widest point. */
function drawVaseProfile(profile: string): string {
  const points = smoothProfile(parsePoints2(profile, 'mm'), 16);
  const rightSide = points.map(([radius, height]): Point2 => [
    540 + radius * PIXELS_PER_METRE,
    930 - height * PIXELS_PER_METRE,
  ]);
  const leftSide = mirrorOutline(rightSide, 540);
  const [widestX, widestY] = rightSide.reduce((widest, point) => (point[0] > widest[0] ? point : widest));
  return drawSvg(
    `<radialGradient id="glaze" gradientUnits="userSpaceOnUse" cx="430" cy="${widestY - 60}" r="520">
      <stop stop-color="#d3e4d6"/><stop offset=".35" stop-color="#9dbfae"/><stop offset="1" stop-color="#5c8574"/>
    </radialGradient>
    <rect width="1080" height="1080" fill="#f1eadb"/><rect y="930" width="1080" height="150" fill="#dcc9a6"/>
    <path d="M430 930H660L900 990H600Z" fill="#c7b28c"/>
    <path d="${createPolygonPath([...rightSide, ...leftSide])}" fill="url(#glaze)"/>
    <polyline points="${rightSide.join(' ')}" fill="none" stroke="#26384f" stroke-width="9" stroke-linecap="round"/>
    <path d="M150 ${widestY}H930" stroke="#c2552f" stroke-width="5" stroke-dasharray="16 14"/>
    <circle cx="${widestX}" cy="${widestY}" r="17" fill="#c2552f"/>`,
    [1080, 1080],
  );
}

export default [
  defineScene('objects_01_jug', createJugScene),
  ...Object.entries(CUP_PROFILES).map(([name, profile]) =>
    defineScene(`objects_01_${name}`, () => createCupScene(profile)),
  ),
  defineScene('objects_01_lamps', createLampPairScene),
  ...Object.entries(VASE_PROFILES).map(([name, profile]) =>
    defineIllustration(`objects_01_belly_${name}`, () => drawVaseProfile(profile), { size: [1080, 1080] }),
  ),
];
