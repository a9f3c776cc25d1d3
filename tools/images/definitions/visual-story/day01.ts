import { drawMeadow } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox, cutHeron } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { type PaperFigure, placeFigure } from '../../illustration/cutPaper/figure';
import { cutCloud, cutDaisy, cutDisc, cutPointedRock, cutRoundRock } from '../../illustration/cutPaper/nature';
import { cutBoat } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { drawGround, drawPointedWaves, drawSky } from '../../illustration/cutPaper/scenery';

function drawCharacters(): string[] {
  return [
    drawMeadow(PAPER.sky),
    placeFigure(cutDisc(), { x: 196, y: 78, scale: 0.9 }),
    placeFigure(cutCloud(), { x: 150, y: 106, scale: 0.9 }),
    placeFigure(cutHeron({ gazeAngle: 24 }), { x: 296, y: 360, scale: 1.2, isFlipped: true }),
    placeFigure(cutBear({ mood: 'happy', armAngles: [112, -48] }), { x: 88, y: 380, scale: 1.12 }),
    placeFigure(cutFox({ gazeAngle: 20 }), { x: 266, y: 440, isFlipped: true }),
    placeFigure(cutBird({ gazeAngle: -20 }), { x: 136, y: 440, scale: 0.85 }),
    placeFigure(cutDaisy(), { x: 28, y: 436, scale: 0.8 }),
  ];
}

function drawValley(rock: PaperFigure): string[] {
  return [
    drawSky(PAPER.peach),
    placeFigure(cutDisc(), { x: 190, y: 96, scale: 0.8, color: PAPER.white }),
    placeFigure(rock, { x: 60, y: 370, scale: 2.3, color: PAPER.mauve }),
    placeFigure(rock, { x: 310, y: 370, scale: 2.6, color: PAPER.mauve, isFlipped: true }),
    placeFigure(rock, { x: 40, y: 380, scale: 1.5, rotation: 8 }),
    placeFigure(rock, { x: 322, y: 380, scale: 1.65, rotation: -8 }),
    drawGround(PAPER.sand),
    placeFigure(cutBird(), { x: 178, y: 390, scale: 1.05 }),
    placeFigure(rock, { x: 50, y: 466, scale: 1.1, color: PAPER.plum, rotation: 10 }),
    placeFigure(rock, { x: 240, y: 462, scale: 0.5, color: PAPER.violet }),
    placeFigure(rock, { x: 316, y: 466, color: PAPER.plum, rotation: -10 }),
  ];
}

function drawChoppySea(): string[] {
  return [
    drawSky(PAPER.cream),
    placeFigure(cutDisc(), { x: 276, y: 92, scale: 1.2, color: PAPER.pink }),
    placeFigure(cutCloud(), { x: 84, y: 100, scale: 1.2 }),
    placeFigure(cutCloud(), { x: 316, y: 140, scale: 0.8 }),
    drawPointedWaves(PAPER.sky, { crestY: 246, depth: 50, wavelength: 66 }),
    placeFigure(cutBear({ mood: 'asleep' }), { x: 166, y: 336, scale: 0.95 }),
    placeFigure(cutBoat(), { x: 180, y: 350, scale: 1.35 }),
    placeFigure(cutBird({ mood: 'asleep' }), { x: 262, y: 297, scale: 0.62, isFlipped: true }),
    drawPointedWaves(PAPER.water, { crestY: 314, depth: 40, wavelength: 62 }),
    drawPointedWaves(PAPER.pine, { crestY: 352, depth: 50, wavelength: 74 }),
    drawPointedWaves(PAPER.night, { crestY: 392, depth: 50, wavelength: 84 }),
  ];
}

export default [
  defineCollage('visual_story_01_cast', drawCharacters),
  defineCollage('visual_story_01_round', () => drawValley(cutRoundRock())),
  defineCollage('visual_story_01_pointed', () => drawValley(cutPointedRock())),
  defineCollage('visual_story_01_sea', drawChoppySea),
];
