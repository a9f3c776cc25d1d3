import { defineIllustration } from '../../illustration/defineIllustration';
import { createTwill } from '../../illustration/fashion/fabric';
import { drawFlatGarment } from '../../illustration/fashion/flatLay';
import { createKnotButtonJacket } from '../../illustration/fashion/jackets';
import { drawLine } from '../../illustration/fashion/panel';
import { drawFilledShapes, fillPath, tintPath } from '../../illustration/filledShape';
import { createEllipsePath } from '../../illustration/pathData';
import { fillPlate } from '../../illustration/plates/definePlate';
import { drawSvg } from '../../illustration/svg';
import { CLOTH } from './palette';

function drawJacketOnHanger(): string {
  return [
    drawFilledShapes([
      fillPlate('#cf8259'),
      tintPath(createEllipsePath(546, 272, 15), '#24162b', 0.2),
      fillPath(createEllipsePath(540, 264, 14), CLOTH.brown),
    ]),
    drawLine('M516 270a24 24 0 1 1 36 21q-12 7-12 22v40', 1, 6, '#4a4038'),
    drawFlatGarment([createKnotButtonJacket(createTwill('#24406b'), CLOTH.cream), 540, 700], 1.58),
  ].join('');
}

export default [defineIllustration('clothing_cover', () => drawSvg(drawJacketOnHanger()))];
