import { mapRange } from '../mapRange';
import { mixColors } from '../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../scene/geometry';
import { createMatte, createPaint, createStone } from '../scene/materials';
import { createGroup, createMesh, placeNode, repeatNode, repeatRadially } from '../scene/nodes';
import { getPolarPoint } from '../scene/points';
import { createBox, createCylinder, createLathe, createRods } from '../scene/primitives';
import type { Color, GroupNode } from '../scene/types';

const ROOF_TILE = createStone('#4a4e54', 0.5);
const LACQUER = createPaint('#7c2a1e', 0.6);

/** A small pitched roof of grey tiles for the top of a wall. It is centred, runs along X and rests on z = 0. */
export function createTiledCoping(length: number): GroupNode {
  const roll = createRods(`${-length / 2},0,0.24 ${-length / 2},-0.2,0.11 ${-length / 2},-0.4,0.05`, 0.045, ROOF_TILE);
  const slope = createGroup([
    repeatNode(roll, Math.round(length / 0.17) + 1, [0.17, 0, 0]),
    createBox([length, 0.44, 0.04], ROOF_TILE, { position: [0, -0.17, 0.07], rotation: [24, 0, 0] }),
  ]);
  return createGroup([
    repeatRadially(slope, 2),
    createBox([length, 0.42, 0.07], ROOF_TILE),
    createBox([length, 0.12, 0.16], ROOF_TILE, { position: [0, 0, 0.2], bevelRadius: 0.03 }),
  ]);
}

/** A hexagonal roof with upturned corners, of radius 1 at its eaves. */
function createSweptRoof(): GroupNode {
  const facet = createSurfaceGeometry(
    (u, v) => {
      const side = 2 * u - 1;
      const distance = v * (0.8 + 0.1 * side ** 2);
      const ribHeight = 0.008 * Math.cos(side * 12 * Math.PI) * v;
      const slopeHeight = 0.62 * (1 - v) ** 1.7;
      const cornerHeight = 0.17 * v ** 4 * Math.abs(side) ** 3;
      return [distance * side * Math.tan(Math.PI / 6), -distance, slopeHeight + cornerHeight + ribHeight];
    },
    [48, 12],
  );
  return repeatRadially(createMesh(facet, ROOF_TILE, { thickness: 0.035 }), 6);
}

function createFinial(height: number): GroupNode {
  return placeNode(createLathe('200,0 110,200 190,380 70,560 100,680 30,800 0,1100', ROOF_TILE), [0, 0, height]);
}

/** An open hexagonal pavilion on a stone base, 6 m tall. */
export function createPavilion(): GroupNode {
  const bay = createGroup([
    createCylinder(0.09, 3.1, LACQUER, { position: [0.95, -1.645, 0.4] }),
    ...[0.55, 1.05, 2.85, 3.15].map((z) => createBox([1.9, 0.06, 0.07], LACQUER, { position: [0, -1.645, z] })),
    repeatNode(
      createRods('-0.76,-1.645,0.6 -0.76,-1.645,1.05; -0.76,-1.645,2.9 -0.76,-1.645,3.15', 0.018, LACQUER),
      9,
      [0.19, 0, 0],
    ),
  ]);
  return createGroup([
    createCylinder(2.3, 0.45, createStone('#a9a59a')),
    repeatRadially(bay, 6),
    placeNode(createSweptRoof(), [0, 0, 3.25], 0, 3),
    createFinial(4.9),
  ]);
}

/** A five-storey pagoda, 14 m tall. */
export function createPagoda(): GroupNode {
  const roof = createSweptRoof();
  const storeys = mapRange(5, (index) => {
    const radius = 3.3 - index * 0.33;
    const parts = [createCylinder(radius * 0.48, 2.4, LACQUER), placeNode(roof, [0, 0, 2.1], 0, radius)];
    return createGroup(parts, { position: [0, 0, index * 2.3] });
  });
  return createGroup([...storeys, placeNode(createFinial(0), [0, 0, 12.3], 0, [1.2, 1.2, 2])]);
}

/** A ribbed silk lantern, 0.4 m wide, that hangs below the origin. An emission above 0 makes it glow. */
export function createSilkLantern(color: Color, emission: number): GroupNode {
  const gold = createPaint('#b98a35');
  const globe = createSurfaceGeometry(
    (u, v) => {
      const radius = (0.06 + 0.14 * Math.sin(Math.PI * v)) * (1 + 0.035 * Math.abs(Math.sin(u * 16 * Math.PI)));
      return [...getPolarPoint(radius, u * 360), -0.3 - 0.16 * Math.cos(Math.PI * v)];
    },
    [96, 16],
  );
  const geometry = paintGeometry(globe, (_, [u, v]) => {
    const isRib = Math.round(u * 96) % 6 === 0;
    return isRib
      ? mixColors(color, '#40100a', 0.35)
      : mixColors(color, '#ffc060', Math.min(emission, 0.55) * Math.sin(Math.PI * v) ** 8);
  });
  return createGroup([
    createMesh(geometry, { ...createMatte(color), hasVertexColors: true, translucency: 0.3, emission }),
    ...[-0.15, -0.48].map((z) => createCylinder(0.068, 0.03, gold, { position: [0, 0, z] })),
    createRods('0,0,0 0,0,-0.14; 0,0,-0.47 0,0,-0.54', 0.004, gold),
    createRods('0,0,-0.53 0,0,-0.7', [0.012, 0.022], { ...createMatte(color), emission: emission / 4 }),
  ]);
}
