import { defineIllustration } from '../../illustration/defineIllustration';
import { drawSvg } from '../../illustration/svg';
import { mapRange } from '../../mapRange';
import { createPaintedSky } from '../../props/landscape';
import { createBeachHut } from '../../props/seaside';
import { createWall } from '../../props/surfaces';
import { createTeapot } from '../../props/teaware';
import { createJug, createVessel } from '../../props/vessels';
import { createFrontalCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createClearSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { WALNUT } from '../../scene/materialPresets';
import { createGlaze, createPlaster } from '../../scene/materials';
import { placeNode, repeatNode } from '../../scene/nodes';
import { createBox } from '../../scene/primitives';
import type { Color, Material, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { createSeashore } from './seashore';

const TILE_SIZE = 270;

/** Each motif fills one quadrant of a tile whose centre is the origin. */
const TILE_MOTIFS = [
  'M0 0C50 5 95 45 100 100 45 95 5 50 0 0ZM78 0a11 11 0 1 0 22 0 11 11 0 1 0-22 0',
  'M130 40A90 90 0 0 0 40 130H66A64 64 0 0 1 130 66ZM130 92A38 38 0 0 0 92 130H130ZM0 0H52L0 52Z',
  'M16 0Q64-40 116 0 64 40 16 0ZM40 40Q84 44 92 92 44 84 40 40Z',
  'M0 0H130L65 65Z',
  'M108 0A108 108 0 0 1 0 108V92A92 92 0 0 0 92 0ZM0 0H74L22 22 0 74ZM130 100V130H100Z',
  'M122 0 0 122V92L92 0ZM62 0 0 62V32L32 0ZM82 98a16 16 0 1 0 32 0 16 16 0 1 0-32 0',
  'M24 0a40 40 0 1 0 80 0 40 40 0 1 0-80 0M130 78V130H78Z',
];

function createPotteryShelvesScene(colors: Color[]): Scene {
  function getGlaze(index: number): Material {
    return createGlaze(colors[index % colors.length]);
  }
  const nodes = [
    createWall(createPlaster('#e9dfcc', 0), 0.12),
    repeatNode(createBox([2, 0.24, 0.022], WALNUT, { position: [0, 0, -0.022] }), 2, [0, 0, 0.34]),
    placeNode(createVessel('pearVase', getGlaze(0)), [-0.19, 0, 0.34]),
    placeNode(createVessel('bowl', getGlaze(1)), [-0.005, 0, 0.34]),
    placeNode(createJug(getGlaze(2)), [0.17, 0, 0.34]),
    placeNode(createTeapot(getGlaze(3)), [-0.175, 0, 0], 0, 0.92),
    placeNode(createVessel('budVase', getGlaze(4)), [-0.005, 0, 0]),
    placeNode(createVessel('moonJar', getGlaze(5)), [0.175, 0, 0]),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.28],
    frameSize: 0.82,
    elevation: 5,
    lightDirection: [-0.8, -1, 0.35],
    skyStrength: 0.5,
  });
}

function createHutRowScene(colors: Color[]): Scene {
  const camera = createFrontalCamera([-3.2, 9.8]);
  const huts = colors.map((color, index) => placeNode(createBeachHut(color), [(index - 1.5) * 2.42, 0, 0]));
  return {
    nodes: [
      createSeashore(8, camera.position),
      ...huts,
      createPaintedSky(['#dcebee', '#8fbfe0', '#4f92cf'], { cloudColor: '#f6f6f0', extent: 0.3, seed: 4 }),
      createSun({ direction: [-0.7, -1, 0.8], strength: 1.4 }),
    ],
    sky: createClearSky(),
    camera,
    sampleCount: 8,
  };
}

function drawTileWall(): string {
  const tiles = mapRange(20, (index) => {
    const [ground, ink] = index % 3 === 1 ? ['#27508f', '#f3efe4'] : ['#f3efe4', '#27508f'];
    const motif = TILE_MOTIFS[(index * 3) % TILE_MOTIFS.length];
    const quadrants = mapRange(
      4,
      (quadrantIndex) => `<path d="${motif}" transform="rotate(${quadrantIndex * 90})" fill="${ink}" stroke="${ink}"/>`,
    );
    return `<g transform="translate(${((index % 4) + 0.5) * TILE_SIZE} ${(Math.floor(index / 4) + 0.5) * TILE_SIZE})">
      <rect x="-131" y="-131" width="262" height="262" rx="5" fill="${ground}"/>${quadrants.join('')}
      <rect x="-131" y="-131" width="262" height="262" rx="5" fill="url(#sheen)"/></g>`;
  });
  return drawSvg([
    '<linearGradient id="sheen" y2="1"><stop stop-color="#fff" stop-opacity=".16"/><stop offset=".6" stop-color="#fff" stop-opacity="0"/></linearGradient>',
    '<rect width="1080" height="1350" fill="#c4bdac"/>',
    ...tiles,
  ]);
}

export default [
  defineScene('general_17_huts', () => createHutRowScene(['#d9654a', '#e9bd52', '#5f9a94', '#3f6c9c'])),
  defineScene('general_17_faded_huts', () => createHutRowScene(['#a88a80', '#c9bfa2', '#879692', '#6c7886'])),
  defineScene('general_17_one_glaze', () => createPotteryShelvesScene(['#7fa392'])),
  defineScene('general_17_six_glazes', () =>
    createPotteryShelvesScene(['#7fa392', '#c9452a', '#2c5494', '#e0a830', '#2e2c2c', '#d9938a']),
  ),
  defineIllustration('general_17_tiles', drawTileWall),
];
