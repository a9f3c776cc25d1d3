import { defineIllustration } from '../../illustration/defineIllustration';
import { drawSvg } from '../../illustration/svg';
import { mapRange } from '../../mapRange';
import { createPiercedWall } from '../../props/architecture';
import { createTabletop, createWall } from '../../props/surfaces';
import { createMug } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createSun } from '../../scene/lights';
import { createGlaze, createMatte, createPlaster } from '../../scene/materials';
import { createGroup, placeNode, repeatNode, scaleNode } from '../../scene/nodes';
import { createArchOutline } from '../../scene/outlines';
import { getGridPoints } from '../../scene/points';
import { createBox } from '../../scene/primitives';
import type { Color, GroupNode, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createArcadeScene(isSunny: boolean): Scene {
  const plaster = createPlaster('#ecc9a0', 0);
  const openings = mapRange(11, (index) => createArchOutline(1.5, 3, (index - 5) * 2.1));
  const rib = createPiercedWall([3.4, 0.4, 4.95], [createArchOutline(2.7, 4.1)], plaster);
  return {
    nodes: [
      createTabletop(createPlaster('#dcae8a', 0), [30, 60]),
      placeNode(createPiercedWall([24, 0.35, 4.8], openings, plaster), [-1.5, 10.5, 0], 90),
      createBox([0.2, 30, 4.8], plaster, { position: [1.6, 10, 0] }),
      placeNode(repeatNode(rib, 10, [0, 2.1, 0]), [0, 2.95, 0]),
      createWall(createMatte('#3f7088'), 22.4, [3, 4.8]),
      createSun({ direction: [-1, -0.1, 0.85], strength: isSunny ? 2.2 : 1.2, angularSize: isSunny ? 0.6 : 110 }),
    ],
    sky: { color: '#e4ebff', strength: 1.25 },
    camera: { position: [0.25, -2.2, 1.6], target: [0.1, 10, 1.6], focalLength: 36 },
    sampleCount: 4,
  };
}

function createCupOnSaucer(color: Color): GroupNode {
  const glaze = createGlaze(color);
  return createGroup([
    scaleNode(createVessel('plate', glaze), 0.58),
    placeNode(createMug(glaze, '#3a1c0a'), [0, 0, 0.004], 0, [0.95, 0.95, 0.65]),
  ]);
}

function createCupRowsScene(hasAccent: boolean): Scene {
  const cup = createCupOnSaucer('#f1ebdd');
  const accentCup = createCupOnSaucer('#d9482a');
  const cups = getGridPoints([3, 4], [0.16, 0.155]).map((position, index) =>
    hasAccent && index === 5 ? placeNode(accentCup, position, 130) : placeNode(cup, position, 35),
  );
  return createStillLifeScene([createTabletop(createMatte('#6f9aa3'), [2, 2]), ...cups], {
    target: [0.004, 0, 0.03],
    frameSize: 0.68,
    elevation: 90,
    light: 'sun',
    lightDirection: [-0.7, 0.7, 1.4],
    preset: 'even',
  });
}

/** Each wire lists the x positions of its birds. */
const BIRD_POSITIONS = [
  [140, 300, 460, 620, 780, 940],
  [130, 215, 455, 540, 780, 865],
  [110, 450, 670, 810, 900, 970],
];

function drawBirdsOnWires(): string {
  const bird = `<path d="M-14 0C-34-22-26-52-14-64-18-92 20-98 22-74L36-69 21-64C32-40 26-12 8 0L6 52-4 18-18 56Z" fill="#22303f"/>
    <path d="M19-56C27-36 21-14 7-4-4-18 0-44 19-56Z" fill="#f7f0e2"/><path d="M21-67 20-55 10-50 9-62Z" fill="#c9552f"/>`;
  const wires = BIRD_POSITIONS.map((positions, index) => {
    const y = 330 + index * 330;
    const birds = positions.map(
      (x) => `<g transform="translate(${x} ${y + 160 * (x / 1080) * (1 - x / 1080)})">${bird}</g>`,
    );
    return `<path d="M0 ${y}q540 80 1080 0" fill="none" stroke="#22303f" stroke-width="4"/>${birds.join('')}`;
  });
  return drawSvg([
    '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#a5c6d4"/><stop offset=".6" stop-color="#e9e2cc"/><stop offset="1" stop-color="#f3c79a"/></linearGradient>',
    '<rect width="1080" height="1350" fill="url(#sky)"/>',
    ...wires,
  ]);
}

export default [
  defineScene('general_11_arcade', () => createArcadeScene(true)),
  defineScene('general_11_overcast_arcade', () => createArcadeScene(false)),
  defineScene('general_11_even_cups', () => createCupRowsScene(false)),
  defineScene('general_11_red_cup', () => createCupRowsScene(true)),
  defineIllustration('general_11_birds', drawBirdsOnWires),
];
