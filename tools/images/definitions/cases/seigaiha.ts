import { drawSvg } from '../../illustration/svg';
import { mapRange } from '../../mapRange';
import { createWall } from '../../props/surfaces';
import { darkenColor } from '../../scene/colors';
import { createSurfaceGeometry } from '../../scene/geometry';
import { createFabric, createMatte, createPaint, createWood } from '../../scene/materials';
import { createGroup, createMesh, mirrorNodes, repeatNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { createBox, createTube } from '../../scene/primitives';
import type { MeshNode, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene, DENSE_PATTERN_QUALITY } from './defineCaseImage';

const INDIGO = '#1f3f6e';
const UNDYED = '#efe9da';
const PANEL_TEXTURE_SIZE = [600, 1800] as const;
const [PANEL_WIDTH, PANEL_HEIGHT] = [0.3, 0.9];
const WAVE_RADIUS = 150;

/** Rows are half a radius apart and shifted by one radius. Each row covers the lower part of the row above. */
function drawSeigaiha(accentRow?: number): string {
  const rows = mapRange(22, (row) =>
    mapRange(3, (column) => {
      const center = `cx="${(2 * column + (row % 2)) * WAVE_RADIUS}" cy="${420 + (row * WAVE_RADIUS) / 2}"`;
      const fill = row === accentRow && column === 1 ? '#cf5a2e' : INDIGO;
      return mapRange(
        4,
        (ring) =>
          `<circle ${center} r="${WAVE_RADIUS - 5 - ring * 33}" fill="${fill}" stroke="${UNDYED}" stroke-width="9.5"/>`,
      );
    }),
  );
  return drawSvg([`<rect width="100%" height="100%" fill="${INDIGO}"/>`, ...rows.flat(2)], PANEL_TEXTURE_SIZE);
}

/** Hangs below the origin. The hem moves towards the viewer by swing. */
function createNorenPanel(swing: number, accentRow?: number): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const drop = 1 - v;
      const ripple =
        (0.005 + 0.055 * drop) * sampleNoise(u * 2.6 + drop * 0.8, drop * 0.9, swing * 97) +
        0.003 * v ** 4 * Math.sin(u * 30);
      return [(u - 0.5) * PANEL_WIDTH * (1 - 0.045 * drop), ripple - swing * drop ** 2, -drop * PANEL_HEIGHT];
    },
    [48, 64],
  );
  const texture = { markup: drawSeigaiha(accentRow), size: PANEL_TEXTURE_SIZE };
  return createMesh(geometry, { ...createFabric('#ffffff', 0.3), sheen: 0, texture }, { smoothAngle: 180 });
}

function createNorenScene(): Scene {
  const cedar = createWood('#a9784a');
  const sleeve = createTube('-148,0,0 148,0,0', 0.016, createMatte(darkenColor(INDIGO, 0.1)));
  return createStillLifeScene(
    [
      createWall(createMatte('#d9c9a4'), 0.2),
      repeatNode(
        createBox([0.022, 0.025, 2.2], createWood('#7c5231'), { position: [-0.8, 0.17, 0] }),
        31,
        [0.05, 0, 0],
      ),
      mirrorNodes([createBox([0.11, 0.16, 2.02], cedar, { position: [0.53, 0.1, 0] })]),
      createBox([2.4, 0.18, 0.3], cedar, { position: [0, 0.1, 2.02] }),
      createTube('-600,0,1960 600,0,1960', 0.012, createPaint('#d3b36c')),
      mirrorNodes([createTube('510,30,1945 510,0,1943 510,-17,1955 510,-18,1975', 0.004, createPaint('#201c1a'))]),
      ...[createNorenPanel(0.17), createNorenPanel(0.085), createNorenPanel(0.01, 12)].map((panel, index) =>
        createGroup([panel, sleeve], { position: [(index - 1) * PANEL_WIDTH, 0, 1.96] }),
      ),
    ],
    {
      target: [0, 0, 1.5],
      frameSize: 1.34,
      elevation: 0,
      azimuth: 14,
      light: 'sun',
      lightDirection: [-1, -0.75, 0.6],
      exposure: 0.15,
    },
  );
}

export default [defineCaseScene('case_seigaiha', createNorenScene, DENSE_PATTERN_QUALITY)];
