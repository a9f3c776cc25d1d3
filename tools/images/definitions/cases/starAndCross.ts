import { Vector2 } from 'three';

import { mapRange } from '../../mapRange';
import { createOrange } from '../../props/fruit/citrus';
import { createTabletop, createWall } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { createRandom, pickItem } from '../../random';
import { darkenColor } from '../../scene/colors';
import { createGlaze, createMatte, createPlaster, createStoneware } from '../../scene/materials';
import { createGroup, placeInstances, placeNode } from '../../scene/nodes';
import { getPolarPoint, parsePoints3 } from '../../scene/points';
import { createExtrusion } from '../../scene/primitives';
import { TILES } from '../../scene/tiles';
import type { Color, GroupNode, MeshNode, Point2, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const PITCH = 0.12;
const TIP_RADIUS = PITCH / 2;
/** Where the sides of the star's two overlapping squares cross. */
const NOTCH_RADIUS = TIP_RADIUS / Math.SQRT2 / Math.cos(Math.PI / 8);
const STAR_OUTLINE = mapRange(16, (index) => getPolarPoint(index % 2 ? NOTCH_RADIUS : TIP_RADIUS, index * 22.5));

/** The gap between four stars that touch tip to tip: a quarter of each star's outline. */
function createCrossOutline(): Point2[] {
  const quarter = STAR_OUTLINE.slice(0, 4).map(([x, y]) => new Vector2(x - TIP_RADIUS, y - TIP_RADIUS));
  return mapRange(4, (index) =>
    quarter.map((point) =>
      point
        .clone()
        .rotateAround(new Vector2(), (-index * Math.PI) / 2)
        .toArray(),
    ),
  ).flat();
}

/** A scale below 1 leaves room for grout. offset moves the grid along both X and Z. */
function createTileGrid(
  outline: Point2[],
  colors: Color[],
  { scale, offset }: { scale: number; offset: number },
): GroupNode {
  const random = createRandom(colors.length);
  const variants = colors.map((color) => {
    const glaze = {
      ...createGlaze(color, darkenColor(color, 0.13)),
      pattern: { tile: TILES.clouds, size: 0.22, bumpDepth: 0.0007 },
    };
    return createExtrusion(outline, 0.01, glaze, { bevelRadius: 0.0015, scale });
  });
  const tiles = mapRange(81, (index): MeshNode => ({
    ...pickItem(random, variants),
    position: [((index % 9) - 4) * PITCH + offset, 0, Math.floor(index / 9) * PITCH + offset],
    rotation: [random(-0.7, 0.7), random(-0.5, 0.5), random(-0.7, 0.7)],
  }));
  return createGroup(tiles);
}

function createTiledWallScene(): Scene {
  const orange = createOrange();
  const bowl = createGroup([
    createVessel('shallowBowl', createStoneware('#efe7d6')),
    placeInstances(orange, parsePoints3('-40,-18,10 36,-24,10 4,42,10 0,0,60', 'mm'), 100),
  ]);
  return createStillLifeScene(
    [
      createWall(createMatte('#e9dfc9'), 0.002),
      createTileGrid(STAR_OUTLINE, ['#1d5490', '#24639e', '#1a4680', '#2c70a3'], { scale: 0.968, offset: 0 }),
      createTileGrid(createCrossOutline(), ['#e8963e', '#df8434', '#eda651'], { scale: 0.95, offset: PITCH / 2 }),
      createTabletop(createPlaster('#eadfc9', 0), [3, 0.7]),
      placeNode(bowl, [0.11, -0.13, 0]),
    ],
    {
      target: [0, -0.02, 0.27],
      frameSize: 0.72,
      elevation: 8,
      azimuth: 10,
      lightDirection: [-1, -0.7, 0.7],
      skyStrength: 0.34,
      exposure: -0.1,
    },
  );
}

export default [defineCaseScene('case_star_and_cross', createTiledWallScene)];
