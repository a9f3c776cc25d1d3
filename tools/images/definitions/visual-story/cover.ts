import { drawSky } from '../../illustration/cutPaper/backdrops';
import { createBear, createBird } from '../../illustration/cutPaper/characters';
import { defineCollage, drawPieces, placeFigure } from '../../illustration/cutPaper/drawing';
import { cutEllipse, PAPER } from '../../illustration/cutPaper/pieces';

function drawCover(): string[] {
  return [
    drawSky(PAPER.celadon),
    drawPieces([cutEllipse(180, 226, 132, 132)], PAPER.cream),
    placeFigure(createBear({ gazeAngle: -90 }), 180, 570, 2.05),
    placeFigure(createBird({ mood: 'happy', hasRaisedWings: true }), 180, 207, 1.2),
  ];
}

export default [defineCollage('visual_story_cover', drawCover)];
