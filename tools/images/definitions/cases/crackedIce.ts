import { ShapeUtils, Vector2 } from 'three';

import { mapRange } from '../../mapRange';
import { createLatticeBar } from '../../props/architecture';
import { createTiledCoping } from '../../props/chineseGarden';
import { createLeafCluster } from '../../props/leaves';
import { createWall } from '../../props/surfaces';
import { createBamboo } from '../../props/trees';
import { createRandom, type Random } from '../../random';
import { createClearSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createGlow, createMatte, createPlaster, createStone, createWood } from '../../scene/materials';
import { createGroup, placeInstances, placeNode } from '../../scene/nodes';
import { createPolygonOutline, createRectangleOutline } from '../../scene/outlines';
import { parsePoints3 } from '../../scene/points';
import { createExtrusion, createPlane } from '../../scene/primitives';
import type { GroupNode, Point2, Scene } from '../../scene/types';
import { defineCaseScene } from './defineCaseImage';

const WINDOW_RADIUS = 0.56;
const MAX_PANE_AREA = 0.021;
const CANDIDATE_COUNT = 14;

type Polygon = Vector2[];

/** Cuts polygon between points on two of its edges. Both parts start and end at the ends of the cut. */
function splitPolygon(polygon: Polygon, random: Random): [Polygon, Polygon] {
  const firstIndex = Math.floor(random(0, polygon.length));
  const vertices = [...polygon.slice(firstIndex), ...polygon.slice(0, firstIndex)];
  const splitIndex = Math.floor(random(1, vertices.length));
  const start = vertices[vertices.length - 1].clone().lerp(vertices[0], random(0.3, 0.7));
  const end = vertices[splitIndex - 1].clone().lerp(vertices[splitIndex], random(0.3, 0.7));
  return [
    [start, ...vertices.slice(0, splitIndex), end],
    [end, ...vertices.slice(splitIndex), start],
  ];
}

/** Area per unit of perimeter, which is low for slivers and for small panes. */
function getThickness(polygon: Polygon): number {
  const perimeter = polygon.reduce(
    (sum, vertex, index) => sum + vertex.distanceTo(polygon[(index + 1) % polygon.length]),
    0,
  );
  return ShapeUtils.area(polygon) / perimeter;
}

/** Divides polygon recursively and returns the cuts. */
function findCuts(polygon: Polygon, random: Random): [Point2, Point2][] {
  if (ShapeUtils.area(polygon) < MAX_PANE_AREA) return [];
  const candidates = mapRange(CANDIDATE_COUNT, () => splitPolygon(polygon, random));
  // The best split has the thickest thinner part. Triangles, which are always thin, get a bonus.
  const scores = candidates.map((parts) =>
    Math.min(...parts.map((part) => getThickness(part) * (part.length === 3 ? 1.7 : 1))),
  );
  const parts = candidates[scores.indexOf(Math.max(...scores))];
  return [[parts[0][0].toArray(), parts[1][0].toArray()], ...parts.flatMap((part) => findCuts(part, random))];
}

function createOctagon(radius: number): Point2[] {
  return createPolygonOutline(8, radius, { startAngle: 22.5 });
}

function createWindowWall(): GroupNode {
  const timber = createWood('#6b2f1e');
  const opening = createOctagon(WINDOW_RADIUS);
  const cuts = findCuts(
    opening.map((point) => new Vector2(...point)),
    createRandom(11),
  );
  return createGroup([
    createExtrusion(createRectangleOutline(6, [-2, 0.86]), 0.1, createPlaster('#f0ebe0'), {
      holes: [createOctagon(WINDOW_RADIUS + 0.03)],
    }),
    createExtrusion(createOctagon(WINDOW_RADIUS + 0.075), 0.13, createStone('#858a8a'), {
      holes: [opening],
      position: [0, -0.02, 0],
      bevelRadius: 0.008,
    }),
    createExtrusion(opening, 0.045, timber, {
      holes: [createOctagon(WINDOW_RADIUS - 0.03)],
      position: [0, -0.008, 0],
      bevelRadius: 0.003,
    }),
    createGroup(
      cuts.map(([start, end]) => createLatticeBar(start, end, [0.014, 0.026], timber)),
      { position: [0, 0.014, 0] },
    ),
    placeNode(createTiledCoping(6), [0, 0.05, 0.84], 0, 0.6),
  ]);
}

function createGardenScene(): Scene {
  const foliage = createLeafCluster(0.5, ['#8fb044', '#d3dc7a'], {
    leafCount: 420,
    leafLength: 0.16,
    widthRatio: 0.18,
  });
  return {
    nodes: [
      placeNode(createWindowWall(), [0, 0, 1.5]),
      createPlane([20, 20], createMatte('#b9b39c')),
      createWall(createGlow('#dfe6bf', 0.35), 2.6, [10, 5]),
      placeInstances(foliage, parsePoints3('-500,1700,1150 450,1900,1000 650,1600,1750', 'mm'), 80),
      placeNode(createBamboo(3, 4), [-0.62, -0.36, 0], 0, 0.36),
      createSun({ direction: [-1, -0.8, 0.62], strength: 1.35, angularSize: 1 }),
    ],
    sky: createClearSky(0.5),
    camera: { position: [0, -4.6, 1.5], target: [0, 0, 1.54], focalLength: 88, fStop: 2.8 },
  };
}

export default [defineCaseScene('case_cracked_ice', createGardenScene)];
