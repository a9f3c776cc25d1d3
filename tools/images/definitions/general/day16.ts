import { defineIllustration } from '../../illustration/defineIllustration';
import { drawSvg } from '../../illustration/svg';
import { mapRange } from '../../mapRange';
import { createApple } from '../../props/fruit/appleAndPear';
import { createLemon, createOrange } from '../../props/fruit/citrus';
import { createTabletop } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { createRandom, type Random } from '../../random';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createGlaze, createMatte, createPaint } from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode, repeatRadially, rotateNode, scaleNode } from '../../scene/nodes';
import { getGridPoints, getPolarPoint, parsePoints3 } from '../../scene/points';
import { createCylinder, createLathe } from '../../scene/primitives';
import { offsetPoint } from '../../scene/transforms';
import type { Color, GroupNode, Point2, Point3, Scene, SceneNode } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const BUTTON_COLORS = ['#c9502e', '#2f5584', '#e2b040'];
const GRID_POINTS = getGridPoints([4, 5], [0.072, 0.074]);
const CLUSTER_CENTERS = parsePoints3('-55,112,0 68,5,0 -48,-112,0', 'mm');

function createCitrusPlatesScene(): Scene {
  const fruits = [createOrange(), createLemon(), createApple('#9cb83e', '#b9c45a')];
  const plate = scaleNode(createVessel('plate', createGlaze('#f1ece0')), 1.08);
  const servings = parsePoints3('-85,195,0 105,5,0 -75,-195,0', 'mm').map((position, plateIndex) => {
    const contents = fruits.map((fruit, index) => rotateNode(placeNode(fruit, [0, 0.046, 0.008]), index * 120));
    return placeNode(createGroup([plate, ...contents]), position, plateIndex * 100);
  });
  const nodes = [createTabletop(createFabric('#56707f', 0.25), [2, 2]), ...servings];
  return createStillLifeScene(nodes, {
    target: [0.005, 0, 0.04],
    frameSize: 0.7,
    elevation: 90,
    lightDirection: [-1, 0.6, 1.1],
  });
}

function createSewingButton(color: Color): GroupNode {
  const hole = createCylinder(0.0016, 0.0002, createMatte('#2a2018'), { position: [0.0048, 0, 0.003] });
  return createGroup([
    createLathe('0,0 15,0 18,2.5 16.5,5 14,4.5 12,3 8,3 0,3', createPaint(color, 0.3)),
    repeatRadially(hole, 4),
  ]);
}

/** The same twenty buttons, wherever getPosition puts them. */
function arrangeButtons(getPosition: (index: number, random: Random) => Point3): SceneNode[] {
  const random = createRandom(12);
  const buttons = BUTTON_COLORS.map(createSewingButton);
  return mapRange(20, (index) => {
    const colorIndex = (index + Math.floor(index / 3)) % 3;
    return placeNode(buttons[colorIndex], getPosition(index, random), random(0, 90));
  });
}

function getScatteredPosition(index: number, random: Random): Point3 {
  return offsetPoint(GRID_POINTS[index], [random(-0.013, 0.013), random(-0.013, 0.013), 0]);
}

/** The first member of each cluster is its centre, and the others form a ring around it. */
function getClusteredPosition(index: number, random: Random): Point3 {
  const [clusterIndex, memberIndex] = [index % 3, Math.floor(index / 3)];
  const radius = memberIndex === 0 ? 0 : random(0.04, 0.043);
  return offsetPoint(CLUSTER_CENTERS[clusterIndex], [
    ...getPolarPoint(radius, memberIndex * 60 + clusterIndex * 25),
    0,
  ]);
}

function arrangeMirroredButtons(): SceneNode[] {
  const [red, blue, yellow] = BUTTON_COLORS.map(createSewingButton);
  const ring = repeatRadially(createGroup([placeNode(red, [0, 0.041, 0]), placeNode(blue, [0, -0.041, 0])]), 3);
  const petals = [yellow, red, yellow, blue, yellow, red].map((button, index) =>
    placeNode(button, [...getPolarPoint(0.041, 90 + index * 60), 0]),
  );
  const rosette = createGroup([blue, ...petals]);
  return [placeNode(ring, [0, 0.085, 0]), mirrorNodes([placeNode(rosette, [0.082, -0.068, 0])])];
}

function createButtonScene(buttons: SceneNode[]): Scene {
  return createStillLifeScene([createTabletop(createFabric('#e6dcc6')), ...buttons], {
    target: [0, 0, 0],
    frameSize: 0.41,
    elevation: 90,
    lightDirection: [-1, 0.7, 0.8],
    skyStrength: 0.55,
  });
}

function drawGeese(): string {
  const goose = 'M52-4 36-9 14-5C8-22-2-40-24-52L-12-5-38 0-12 7-20 40C-2 32 8 18 14 4L38-1Z';
  const flock = mapRange(11, (index): Point2 => {
    const rank = Math.ceil(index / 2);
    return index % 2 ? [880 - rank * 128, 330 - rank * 22] : [880 - rank * 84, 330 + rank * 92];
  });
  const positions: Point2[] = [...flock, [860, 850]];
  return drawSvg([
    '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#b9cfd2"/><stop offset=".55" stop-color="#f0e2c4"/><stop offset="1" stop-color="#efb683"/></linearGradient>',
    '<rect width="1080" height="1350" fill="url(#sky)"/><circle cx="800" cy="1130" r="84" fill="#e0683a"/>',
    '<path d="M0 1170C160 1090 260 1110 420 1170S760 1150 1080 1190V1350H0Z" fill="#9a9490"/>',
    '<path d="M0 1270C240 1210 420 1290 640 1240S940 1190 1080 1230V1350H0Z" fill="#4f5d68"/>',
    ...positions.map(
      ([x, y], index) =>
        `<path d="${goose}" fill="#2b3642" transform="translate(${x} ${y}) rotate(-18) scale(1 ${0.7 + (index % 3) * 0.16})"/>`,
    ),
  ]);
}

export default [
  defineScene('general_16_plates', createCitrusPlatesScene),
  defineScene('general_16_scattered', () => createButtonScene(arrangeButtons(getScatteredPosition))),
  defineScene('general_16_clustered', () => createButtonScene(arrangeButtons(getClusteredPosition))),
  defineScene('general_16_mirrored', () => createButtonScene(arrangeMirroredButtons())),
  defineIllustration('general_16_geese', drawGeese),
];
