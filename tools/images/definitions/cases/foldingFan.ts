import { MathUtils } from 'three';

import { drawSvg } from '../../illustration/svg';
import { mapRange } from '../../mapRange';
import { createTabletop } from '../../props/surfaces';
import { createRandom } from '../../random';
import { createSurfaceGeometry } from '../../scene/geometry';
import { createGlaze, createMetal, createPaint, createPlaster, createPrint, createWood } from '../../scene/materials';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { mirrorOutline } from '../../scene/outlines';
import { getPolarPoint, parsePoints2 } from '../../scene/points';
import { createExtrusion, createSphere, createTube } from '../../scene/primitives';
import type { Color, GroupNode, MeshNode, Point2, Point3, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const RIB_COUNT = 20;
const SPREAD_ANGLE = 136;
const [INNER_RADIUS, OUTER_RADIUS] = [0.115, 0.27];
const RIB_THICKNESS = 0.0005;
const PAINTING_SIZE = [1800, 600] as const;

function drawInkRidge([width, height]: Point2, { baseY, opacity }: { baseY: number; opacity: number }): string {
  const outline = mapRange(90, (_, fraction) => {
    const roughness = 0.5 * sampleNoise(fraction * 6, height + 0.4) + 0.12 * sampleNoise(fraction * 24, height + 0.4);
    return `${fraction * width - 120},${baseY - height * Math.sin(Math.PI * fraction) ** 1.3 * (0.85 + roughness)}`;
  });
  return `<polygon points="${outline.join(' ')}" fill="url(#wash)" opacity="${opacity}"/>`;
}

function drawPainting(): string {
  return drawSvg(
    [
      '<linearGradient id="wash" x2="0" y2="1"><stop stop-color="#123f55"/><stop offset=".45" stop-color="#3f8078"/><stop offset="1" stop-color="#c9c08e" stop-opacity="0"/></linearGradient>',
      '<rect width="1800" height="600" fill="#f4ead2"/><ellipse cx="760" cy="130" rx="33" ry="41" fill="#d5482b"/>',
      drawInkRidge([1060, 210], { baseY: 420, opacity: 0.35 }),
      drawInkRidge([720, 370], { baseY: 480, opacity: 0.85 }),
      drawInkRidge([520, 260], { baseY: 600, opacity: 1 }),
      '<path d="M1290 386q70 18 150 -6q-22 28 -80 27q-50 0 -70 -21M1335 394q22 -34 52 0M1402 390l5 -28h8l5 26M1398 362l13 -11l13 11Z" fill="#23292b"/>',
      '<path d="M1412 368l52 50M1270 424h120M1350 440h110" stroke="#23292b" stroke-width="2" opacity=".6"/>',
    ],
    PAINTING_SIZE,
  );
}

function createPleatedLeaf(): MeshNode {
  const foldCount = (RIB_COUNT - 1) * 2;
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const radius = MathUtils.lerp(INNER_RADIUS, OUTER_RADIUS, v);
      const foldHeight = (Math.round(u * foldCount) % 2) * radius * 0.024;
      return [
        ...getPolarPoint(radius, 90 + SPREAD_ANGLE * (0.5 - u)),
        0.001 + u * RIB_COUNT * RIB_THICKNESS + foldHeight,
      ];
    },
    [foldCount, 24],
  );
  return createMesh(geometry, createPrint({ markup: drawPainting(), size: PAINTING_SIZE }), { smoothAngle: 5 });
}

/** A flat stick along +Y. halfOutline is its right edge, in millimetres. */
function createStick(halfOutline: string, thickness: number, color: Color): MeshNode {
  const rightEdge = parsePoints2(halfOutline, 'mm');
  return createExtrusion([...rightEdge, ...mirrorOutline(rightEdge)], thickness, createWood(color, 0.15), {
    position: [0, 0, thickness],
    rotation: [-90, 0, 0],
  });
}

function createFoldingFan(): GroupNode {
  const rib = createStick('2,-26 5,-22 5,0 3,40 3,116', RIB_THICKNESS, '#e2b877');
  const guard = createStick('2,-26 6,-22 6,0 4,50 5,116 8,272', 0.004, '#a8672f');
  const sticks = mapRange(RIB_COUNT, (index, fraction) => {
    const isOutermost = index === 0 || index === RIB_COUNT - 1;
    return placeNode(isOutermost ? guard : rib, [0, 0, index * RIB_THICKNESS], SPREAD_ANGLE * (0.5 - fraction));
  });
  return createGroup([
    ...sticks,
    createPleatedLeaf(),
    createSphere(0.0036, createMetal('#f0d08a', 0.45), { position: [0, 0, 0.0135], scale: [1, 1, 0.5] }),
  ]);
}

function createTassel(): GroupNode {
  const silk = createPaint('#c8351f', 0.5);
  const random = createRandom(3);
  const threads = mapRange(60, (_, fraction) => {
    const spread = fraction - 0.5;
    const middle = `${-72 + spread * 9},${-112 - spread * 10},${random(2, 8)}`;
    const end = `${-118 + spread * 16 + random(-2, 2)},${-134 - spread * 30},${random(1, 4)}`;
    return createTube(`-52,-96,4 ${middle} ${end}`, 0.0006, silk);
  });
  return createGroup([
    createTube('0,0,1 2,-35,1.5 -14,-64,1.5 -52,-96,4', 0.0012, silk),
    createSphere(0.008, createGlaze('#a9cdb0'), { position: [-0.04, -0.087, 0.007] }),
    createSphere(0.0052, silk, { position: [-0.053, -0.097, 0.005] }),
    ...threads,
  ]);
}

function createFanScene(): Scene {
  const pivot: Point3 = [0.046, -0.07, 0];
  return createStillLifeScene(
    [
      createTabletop(createPlaster('#2b4660', 0), [2, 2]),
      placeNode(createFoldingFan(), pivot, 26),
      placeNode(createTassel(), pivot),
    ],
    {
      target: [0, 0, 0],
      frameSize: 0.64,
      elevation: 90,
      lightDirection: [-1, 0.15, 0.8],
      exposure: 0.1,
      preset: 'even',
    },
  );
}

export default [defineCaseScene('case_folding_fan', createFanScene)];
