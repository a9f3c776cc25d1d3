import { drawBeach, drawDusk } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox, cutHeron } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawCutPath } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutLooseLeaf, cutPear, cutRoundTree } from '../../illustration/cutPaper/nature';
import { cutKite } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { drawGround, drawSky } from '../../illustration/cutPaper/scenery';

function drawDistantKite(): string[] {
  return [
    drawBeach(),
    placeFigure(cutKite(), { x: 316, y: 44, scale: 0.4, rotation: 24, color: PAPER.white }),
    placeFigure(cutHeron({ gazeAngle: -36 }), { x: 150, y: 384, scale: 1.1 }),
    placeFigure(cutBear({ gazeAngle: -45 }), { x: 72, y: 410, scale: 0.95, rotation: -4 }),
    placeFigure(cutFox({ gazeAngle: -70 }), { x: 236, y: 422, scale: 0.95 }),
    placeFigure(cutBird({ gazeAngle: -70 }), { x: 322, y: 436, scale: 0.62, rotation: -14 }),
  ];
}

function drawFoxGaze(gazeAngle: number): string[] {
  return [
    drawSky(PAPER.celadon),
    drawGround(PAPER.moss),
    drawCutPath('M216 116Q300 112 370 96L370 110Q300 122 216 120', PAPER.brown),
    placeFigure(cutBird({ mood: 'asleep' }), { x: 280, y: 113, isFlipped: true }),
    placeFigure(cutFox({ gazeAngle, eyeRadius: 8 }), { x: -6, y: 530, scale: 3.8 }),
    placeFigure(cutPear(), { x: 270, y: 424, scale: 1.9 }),
  ];
}

function drawGazeOutOfFrame(): string[] {
  return [
    drawDusk(),
    placeFigure(cutRoundTree(), { x: 24, y: 366, scale: 1.8, color: PAPER.terracotta }),
    placeFigure(cutBear({ mood: 'surprised' }), { x: 134, y: 404, scale: 1.1 }),
    placeFigure(cutBird({ mood: 'happy', hasRaisedWings: true }), { x: 264, y: 412, scale: 0.95 }),
    placeFigure(cutLooseLeaf(), { x: 326, y: 220, scale: 0.6, rotation: 200 }),
    placeFigure(cutLooseLeaf(), { x: 290, y: 160, scale: 0.5, rotation: 150 }),
  ];
}

export default [
  defineCollage('visual_story_10_kite', drawDistantKite),
  defineCollage('visual_story_10_at_pear', () => drawFoxGaze(58)),
  defineCollage('visual_story_10_at_bird', () => drawFoxGaze(-52)),
  defineCollage('visual_story_10_offstage', drawGazeOutOfFrame),
];
