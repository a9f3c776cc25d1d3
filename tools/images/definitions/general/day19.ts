import { createLeafPath } from '../../illustration/pathData';
import { drawSvg } from '../../illustration/svg';
import { mapRange } from '../../mapRange';
import { createBookStack } from '../../props/books';
import { createSpindleChair } from '../../props/chairs';
import { createPear } from '../../props/fruit/appleAndPear';
import { createPersimmon } from '../../props/fruit/persimmon';
import { createFramedPrint } from '../../props/pictureFrames';
import { createPottedGeranium, createPottedPlant } from '../../props/pottedPlants';
import { createStool, STOOL_HEIGHT } from '../../props/stools';
import { createWall } from '../../props/surfaces';
import { createDomeLamp } from '../../props/tableLamps';
import { createFilledTeacup, createTeapot } from '../../props/teaware';
import { createCurtain } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import { createFrontalCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createClearSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { WALNUT } from '../../scene/materialPresets';
import { createFabric, createGlaze, createMatte, createPaint, createPlaster, createPrint } from '../../scene/materials';
import { createGroup, placeNode, repeatNode } from '../../scene/nodes';
import { createBox, createCylinder, createPlane } from '../../scene/primitives';
import type { Material, Scene, SceneNode } from '../../scene/types';
import { createFloorBackdrop, createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createConcreteFacadeScene(): Scene {
  const concrete = createPlaster('#c4bfb2', 0.01);
  const bay = createGroup([
    createBox([2.4, 1.3, 0.18], concrete, { position: [0, 0.65, 0] }),
    createBox([2.4, 0.16, 0.95], concrete, { position: [0, -0.08, 0] }),
    createBox([0.2, 1.7, 2.6], concrete, { position: [1.2, 0.45, 0] }),
    createBox([1.4, 0.04, 2.1], createPaint('#4f6a78', 0.2), { position: [-0.2, 1.28, 0] }),
  ]);
  return {
    nodes: [
      createWall(concrete, 1.3, [20, 16]),
      placeNode(repeatNode(repeatNode(bay, 6, [2.4, 0, 0]), 6, [0, 0, 2.6]), [-6, 0, 0]),
      createCurtain([0.45, 0.8], createMatte('#dd4f2c'), { position: [1.3, -0.2, 5.37], scale: [2.4, 1, 1] }),
      placeNode(createPottedGeranium('#f4efe4'), [-1.5, -0.08, 8.75], 0, 1.1),
      createSun({ direction: [-1, -0.9, 0.8], strength: 1.6 }),
    ],
    sky: createClearSky(0.75),
    camera: createFrontalCamera([2.2, 12.2], 5),
  };
}

function createWallpaper(): Material {
  const petals = mapRange(8, (index) => `<ellipse cx="26" rx="20" ry="11" transform="rotate(${index * 45})"/>`).join(
    '',
  );
  const leaves = [40, 140, 220, 320]
    .map((angle) => `<path d="${createLeafPath([0, 0], { length: 108, width: 30, angle })}" fill="#6f9460"/>`)
    .join('');
  const flowers = [
    ['100 100', '#e8876a'],
    ['300 300', '#f1e2bf'],
  ].map(
    ([position, color]) =>
      `<g transform="translate(${position})" fill="${color}">${leaves}${petals}<circle r="12" fill="#d9a030"/></g>`,
  );
  const berries = ['300 100', '100 300'].map(
    (position) => `<g transform="translate(${position}) scale(.55)" fill="#e2b040">${petals}</g>`,
  );
  const size = [400, 400] as const;
  return createPrint({
    markup: drawSvg(['<rect width="400" height="400" fill="#24504e"/>', ...flowers, ...berries], size),
    size,
    repeat: [12, 12],
  });
}

function createCollectedOrnaments(): SceneNode[] {
  const gilt = createPaint('#d9a840', 0.35);
  return [
    createPlane([3, 3], createWallpaper(), { position: [0, 0.198, 1], rotation: [90, 0, 0] }),
    placeNode(
      createFramedPrint([0.2, 0.26], '<circle cx="300" cy="390" r="170" fill="#d9552e"/>', gilt),
      [-0.2, 0.197, 0.62],
    ),
    placeNode(
      createFramedPrint([0.24, 0.18], '<path d="M60 390 230 110 330 270 410 180 540 390Z" fill="#2f5584"/>', gilt),
      [0.15, 0.197, 0.68],
    ),
    placeNode(createBookStack(['#b8452e', '#e2b040', '#2f5584']), [-0.24, 0, 0]),
    placeNode(createTeapot(createGlaze('#e9a08c')), [-0.24, 0, 0.09], 0, 0.9),
    placeNode(createPottedPlant(createGlaze('#e2b040'), '#7fa84a'), [0.27, 0.06, 0], 0, 0.95),
    placeNode(createFilledTeacup(createGlaze('#2f5584')), [-0.08, -0.15, 0]),
    placeNode(createPersimmon(), [0.15, -0.14, 0]),
    placeNode(createPear(), [0.26, -0.12, 0]),
  ];
}

function createWhiteVaseScene(ornaments: SceneNode[]): Scene {
  const nodes = [
    createPlasterBackdrop('#2f5c5a', WALNUT),
    placeNode(createVessel('pearVase', createGlaze('#f1ebdd')), [0.03, 0.03, 0], 0, 1.4),
    ...ornaments,
  ];
  return createStillLifeScene(nodes, { target: [0, 0, 0.37], frameSize: 1.02, elevation: 8, skyStrength: 0.6 });
}

function createVividCornerScene(): Scene {
  const nodes = [
    createFloorBackdrop('#f58cb0', '#e6c9a0', 0.45),
    createCylinder(0.66, 0.008, createFabric('#7a4cc0', 0.5), { position: [0, -0.25, 0] }),
    placeNode(createSpindleChair(createPaint('#a8d820', 0.2)), [-0.2, -0.05, 0.008], 20),
    placeNode(createStool(createPaint('#18b0c8', 0.2)), [0.33, -0.1, 0.008]),
    placeNode(createDomeLamp(createPaint('#ff7a14', 0.15)), [0.33, -0.1, STOOL_HEIGHT + 0.008]),
  ];
  return createStillLifeScene(nodes, { target: [0.03, 0, 0.48], frameSize: 1.6, skyStrength: 0.55 });
}

export default [
  defineScene('general_19_concrete', createConcreteFacadeScene),
  defineScene('general_19_bare', () => createWhiteVaseScene([])),
  defineScene('general_19_collected', () => createWhiteVaseScene(createCollectedOrnaments())),
  defineScene('general_19_loud_corner', createVividCornerScene),
];
