import { cutBear, cutBird } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawPieces } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { PAPER } from '../../illustration/cutPaper/palette';
import { cutCircle } from '../../illustration/cutPaper/pieces';
import { drawSky } from '../../illustration/cutPaper/scenery';

function drawBirdOnBear(): string[] {
  return [
    drawSky(PAPER.celadon),
    drawPieces([cutCircle([180, 226], 132)], PAPER.cream),
    placeFigure(cutBear({ gazeAngle: -90 }), { x: 180, y: 570, scale: 2.05 }),
    placeFigure(cutBird({ mood: 'happy', hasRaisedWings: true }), { x: 180, y: 207, scale: 1.2 }),
  ];
}

export default [defineCollage('visual_story_cover', drawBirdOnBear)];
