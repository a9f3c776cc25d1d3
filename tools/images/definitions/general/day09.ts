import { defineIllustration } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawSvg } from '../../illustration/svg';
import type { Language } from '../../imageDefinition';
import { mapRange } from '../../mapRange';
import { createRowingBoat } from '../../props/boats';
import { createBookRow, createBookStack } from '../../props/books';
import { createPear } from '../../props/fruit/appleAndPear';
import { createKettle } from '../../props/kettles';
import { createPaintedSky, createRidge, createStillWater } from '../../props/landscape';
import { createWall } from '../../props/surfaces';
import { createMug, createTeapot } from '../../props/teaware';
import { createJug, createVessel } from '../../props/vessels';
import { createFrontalCamera } from '../../scene/cameras';
import { darkenColor } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createSoftLight } from '../../scene/lightRigs';
import { HONEY_OAK } from '../../scene/materialPresets';
import { createGlaze, createPaint, createPlaster, createStoneware } from '../../scene/materials';
import { placeNode, repeatNode } from '../../scene/nodes';
import { createBox } from '../../scene/primitives';
import type { Color, Scene, SceneNode } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const CREAM = createStoneware('#ece4d4');

function createLoneBoatScene(skyColors: Color[], hillColor: Color): Scene {
  return {
    nodes: [
      createStillWater('#f1f4f1', 0.004),
      createPaintedSky(skyColors, { extent: 0.4 }),
      placeNode(createRidge([330, 44], hillColor, darkenColor(skyColors[0], 0.01), 3), [-120, 900, 0]),
      placeNode(createRowingBoat('#a83c28'), [3.2, 0, 0], 155, 1.15),
      createSoftLight(),
    ],
    sky: createIndoorSky(0.6),
    camera: createFrontalCamera([-4.5, 15.5], 8.5),
  };
}

function createShelfCollection(): SceneNode[] {
  const bowl = createVessel('bowl', createGlaze('#35597a'));
  return [
    placeNode(
      createBookRow(['#35597a', '#d9b35c', '#e9e0cc', '#8a9a6c', '#b85c3a', '#e9e0cc', '#39424a']),
      [-0.4, 0.02, 0],
    ),
    placeNode(createTeapot(createGlaze('#9dbba8')), [-0.03, 0, 0]),
    placeNode(createPear(), [0.36, -0.03, 0]),
    placeNode(createJug(CREAM), [-0.32, 0, 0.33]),
    placeNode(repeatNode(bowl, 4, [0, 0, 0.019]), [-0.11, 0, 0.33]),
    placeNode(createVessel('bottle', createGlaze('#4f6b3c')), [0.05, 0.02, 0.33]),
    placeNode(
      createBookRow(['#b85c3a', '#e9e0cc', '#35597a', '#c9a070', '#8a9a6c', '#d9b35c', '#39424a', '#e9e0cc'], 5),
      [0.14, 0.02, 0.33],
    ),
    placeNode(createBookStack(['#39424a', '#d9b35c', '#b85c3a']), [-0.28, 0, -0.33]),
    placeNode(createVessel('budVase', CREAM), [-0.28, 0, -0.24]),
    placeNode(createMug(createGlaze('#d9a640')), [-0.08, -0.03, -0.33]),
    placeNode(createKettle(createPaint('#35597a', 0.25)), [0.16, 0, -0.33]),
    placeNode(createVessel('cylinderVase', CREAM), [0.35, 0, -0.33]),
  ];
}

function createShelvesScene(collection: SceneNode[]): Scene {
  const nodes = [
    createWall(createPlaster('#ebe4d5', 0), 0.115),
    repeatNode(createBox([2, 0.23, 0.022], HONEY_OAK, { position: [0, 0, -0.352] }), 3, [0, 0, 0.33]),
    placeNode(createVessel('moonJar', createPaint('#bd6238', 0.5)), [0.2, 0, 0]),
    ...collection,
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.12],
    frameSize: 1.16,
    elevation: 3,
    lightDirection: [-0.8, -1, 0.35],
    skyStrength: 0.5,
    preset: 'even',
  });
}

const POSTER_TEXT = {
  en: { title: 'First snow', details: 'A winter tea gathering<br>Saturday, from three' },
  zh: { title: '初雪', details: '冬日茶会<br>周六下午三点' },
};

function drawSnowPoster(language: Language): string {
  const { title, details } = POSTER_TEXT[language];
  const footprints = mapRange(11, (index, fraction) => {
    const [x, y] = [150 + 560 * fraction, 1290 - 330 * fraction ** 0.6 + (index % 2) * 22];
    return `<path d="M-10 0H12M0 0 9-7M0 0 9 7" transform="translate(${x} ${y}) rotate(-22)"/>`;
  });
  const robin = `<g transform="translate(810 890)">
    <path d="M-6 36-8 66H4M14 34 16 64H28" fill="none" stroke="#4a382c" stroke-width="3.5"/>
    <path d="M-96-34-40-14C-20-26-8-26 2-44 16-66 50-60 54-36L70-30 55-24C62 14 34 42 0 40-26 38-42 22-50 8L-100-20Z" fill="#6b5340"/>
    <path d="M54-36 55-24C60 2 48 24 30 33 8 20 14-8 24-22 26-38 42-44 54-36Z" fill="#d9602e"/>
    <path d="M-52 2C-30-16 0-22 6-6 8 14-26 18-52 2Z" fill="#4a382c"/><circle cx="38" cy="-37" r="3.6"/></g>`;
  return `${drawSvg(`<rect width="1080" height="1350" fill="#eef0ee"/><g stroke="#a3b0b8" stroke-width="3.5" stroke-linecap="round">${footprints.join('')}</g>${robin}`)}
    <div style="position:absolute;left:110px;top:110px;color:#2b3238;font:38px/1.5 ${FONTS.serif}">
    <p style="font-size:84px;margin-bottom:14px">${title}</p>${details}</div>`;
}

export default [
  defineScene('general_09_lake', () => createLoneBoatScene(['#f4f0e4', '#e9ece6', '#cfdcde'], '#a9babb')),
  defineScene('general_09_night_lake', () => createLoneBoatScene(['#414c56', '#28323c', '#161d26'], '#11171d')),
  defineScene('general_09_full_shelves', () => createShelvesScene(createShelfCollection())),
  defineScene('general_09_one_jar', () => createShelvesScene([])),
  defineIllustration('general_09_poster', drawSnowPoster, { localized: true }),
];
