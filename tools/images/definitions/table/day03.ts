import { mapRange } from '../../mapRange';
import { createCitrusSlice, createTomatoSlice } from '../../props/food/cutFruit';
import { createCutPiece } from '../../props/food/cutPiece';
import { createTofuDish } from '../../props/food/dishes';
import { createBasilLeaf } from '../../props/food/garnishes';
import { scatterPieces } from '../../props/food/scattering';
import { createVessel } from '../../props/vessels';
import { createGradient } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { LIMESTONE, OAK } from '../../scene/materialPresets';
import { createFabric } from '../../scene/materials';
import { createGroup, placeNode, rotateNode, scaleNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint, parsePoints3 } from '../../scene/points';
import type { GroupNode, MeshNode, Scene, SceneNode } from '../../scene/types';
import { createTableScene, INDIGO_GLAZE, PORCELAIN, STONEWARE, TOP_VIEW } from './tableScene';

/** A ring in which each slice leans on the next. */
function createSliceRing(slices: SceneNode[], count: number, radius: number): GroupNode {
  return createGroup(
    mapRange(count, (index) => {
      const angle = (360 * index) / count;
      return createGroup([rotateNode(slices[index % slices.length], index * 77)], {
        position: [...getPolarPoint(radius + 0.003 * Math.sin(index * 2.4), angle), 0.014],
        rotation: [14, 0, angle],
      });
    }),
  );
}

/** Streaked with olive oil and specked with pepper. */
function createMozzarellaSlice(): MeshNode {
  const getColor = createGradient('#f2ead4', ['#f0e6c8', 0.1], ['#e6cc60', 0.32], '#dcc040');
  return createCutPiece({
    radius: 0.027,
    height: 0.007,
    finish: 'moist',
    getColor: ({ x, y, distance }) =>
      distance < 0.9 && sampleNoise(x * 13, y * 13) > 0.6 ? '#4a3624' : getColor(sampleNoise(x * 1.2, y * 2.2)),
    getRelief: ({ x, y, distance }) => 0.0005 * sampleNoise(x * 3, y * 4) - 0.002 * distance ** 10,
    getOutline: ({ x, y }) => 1 + 0.14 * sampleNoise(x * 1.5, y * 1.5, 4.4),
  });
}

function createTomatoScene(): Scene {
  const basil = createBasilLeaf();
  return createTableScene(
    OAK,
    [
      createVessel('flatPlate', PORCELAIN),
      createSliceRing([createTomatoSlice(), createMozzarellaSlice()], 14, 0.064),
      ...mapRange(4, (index) => placeNode(basil, [0, 0, 0.014 + index * 0.002], index * 97, 1 - index * 0.1)),
      scatterPieces([basil], parsePoints3('55,30,28 -48,42,28 -40,-52,28 42,-50,28', 'mm'), 8, 3),
    ],
    { target: [0, 0, 0.01], frameSize: 0.33, elevation: 64 },
  );
}

function createTofuScene(isGarnished: boolean): Scene {
  return createTableScene(createFabric('#b5a48a', 0.12), [createTofuDish(STONEWARE, isGarnished)], {
    frameSize: 0.225,
    elevation: 46,
  });
}

function createCitrusScene(): Scene {
  const [grapefruit, orange, bloodOrange, lemon] = (['grapefruit', 'orange', 'bloodOrange', 'lemon'] as const).map(
    (kind) => createCitrusSlice(kind),
  );
  return createTableScene(
    LIMESTONE,
    [
      scaleNode(createVessel('flatPlate', INDIGO_GLAZE), [1.06, 1.06, 1]),
      createSliceRing([grapefruit, orange, bloodOrange, orange, grapefruit, lemon, bloodOrange, orange], 8, 0.06),
      placeNode(bloodOrange, [0.002, 0, 0.025]),
      ...mapRange(3, (index) =>
        placeNode(createBasilLeaf(), [0.02, 0.016, 0.031], index * 105 - 140, 0.75 - index * 0.08),
      ),
    ],
    { ...TOP_VIEW, frameSize: 0.35 },
  );
}

export default [
  defineScene('table_03_tomatoes', createTomatoScene),
  defineScene('table_03_plain', () => createTofuScene(false)),
  defineScene('table_03_garnished', () => createTofuScene(true)),
  defineScene('table_03_citrus', createCitrusScene),
];
