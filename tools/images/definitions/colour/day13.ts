import { defineIllustration } from '../../illustration/defineIllustration';
import { drawFilledShapes, type FilledShape, fillPath } from '../../illustration/filledShape';
import { FONTS } from '../../illustration/fonts';
import { formatOklch } from '../../illustration/oklch';
import { createRectanglePath } from '../../illustration/pathData';
import { definePlate, fillPlate } from '../../illustration/plates/definePlate';
import { createCoinPattern } from '../../illustration/plates/tilings';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { createPalaceWall } from '../../illustration/settings/palaceWall';
import { drawSvg } from '../../illustration/svg';
import type { Language } from '../../imageDefinition';
import { createInkBrush, createPigmentDish } from '../../props/artSupplies';
import { createTabletop } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { WALNUT } from '../../scene/materialPresets';
import { createGlaze } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createScreenBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const PIGMENTS = [
  { color: '#d0402b', zh: '朱砂', pinyin: 'zhūshā', en: 'Cinnabar' },
  { color: '#eab32a', zh: '藤黄', pinyin: 'ténghuáng', en: 'Gamboge' },
  { color: '#2a64ad', zh: '石青', pinyin: 'shíqīng', en: 'Azurite' },
  { color: '#4ba583', zh: '石绿', pinyin: 'shílǜ', en: 'Malachite' },
  { color: '#9a5634', zh: '赭石', pinyin: 'zhěshí', en: 'Red ochre' },
  { color: '#263a56', zh: '花青', pinyin: 'huāqīng', en: 'Indigo' },
];

function createPigmentDishesScene(): Scene {
  const dishes = PIGMENTS.map(({ color }, index) =>
    placeNode(createPigmentDish(color, index + 1), [
      (index % 2) * 0.114 - 0.08,
      (1 - Math.floor(index / 2)) * 0.116,
      0,
    ]),
  );
  const nodes = [createTabletop(WALNUT), ...dishes, placeNode(createInkBrush(), [0.122, 0.125, 0], -90)];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.01],
    frameSize: 0.42,
    elevation: 89.9,
    lightDirection: [-1, 0.7, 1],
  });
}

function drawPigmentChart(language: Language): string {
  const swatches = PIGMENTS.map(({ color, zh, pinyin, en }, index) => {
    const [x, y] = [80 + (index % 2) * 480, 80 + Math.floor(index / 2) * 410];
    const [name, caption] = language === 'zh' ? [zh, pinyin] : [en, zh];
    return `${drawFilledShapes([fillPath(createRectanglePath(x, y, 440, 290), color)])}
      <text x="${x}" y="${y + 354}" style="font: 50px ${FONTS.serif}" fill="#26221e">${name}
        <tspan dx="10" style="font: 42px ${FONTS.kai}" fill="#5f584e">${caption}</tspan>
      </text>`;
  });
  return drawSvg([drawFilledShapes([fillPlate('#f1eadb')]), ...swatches]);
}

function createPorcelainShelfScene(): Scene {
  const nodes = [
    createScreenBackdrop(WALNUT),
    placeNode(createVessel('moonJar', createGlaze('#182c6c')), [-0.075, 0.08, 0], 0, 0.85),
    placeNode(createVessel('pearVase', createGlaze('#8f1a1c', '#640f16')), [0.09, 0.04, 0], 0, 1.05),
    placeNode(createVessel('bowl', createGlaze('#a3c4b4')), [-0.025, -0.11, 0], 0, 0.9),
  ];
  return createStillLifeScene(nodes, { target: [0, 0, 0.115], frameSize: 0.5, elevation: 13 });
}

function createDyePlate(hue: number): FilledShape[] {
  return createCoinPattern(formatOklch(0.42, 0.1, hue), formatOklch(0.68, 0.07, hue));
}

export default [
  defineScene('colour_13_pigments', createPigmentDishesScene),
  defineIllustration('colour_13_names', drawPigmentChart, { localized: true, lossless: true }),
  definePlate('colour_13_plate_indigo', createDyePlate(256)),
  definePlate('colour_13_plate_madder', createDyePlate(26)),
  defineSetting(
    'colour_13_wall_fresh',
    createPalaceWall(formatOklch(0.52, 0.17, 32), formatOklch(0.78, 0.15, 80), formatOklch(0.55, 0.1, 170)),
  ),
  defineSetting(
    'colour_13_wall_faded',
    createPalaceWall(formatOklch(0.52, 0.09, 32), formatOklch(0.78, 0.07, 80), formatOklch(0.55, 0.04, 170)),
  ),
  defineScene('colour_13_porcelain', createPorcelainShelfScene),
];
