import { defineIllustration } from '../../illustration/defineIllustration';
import { createTwill } from '../../illustration/fashion/fabric';
import { drawFlatGarment } from '../../illustration/fashion/flatLay';
import { createKnotButtonJacket } from '../../illustration/fashion/jackets';
import { createWallAndFloor } from '../../illustration/fashion/walls';
import { drawFilledShapes, fillPath } from '../../illustration/filledShape';
import { createEllipsePath } from '../../illustration/pathData';
import { PLATE_HEIGHT } from '../../illustration/plates/definePlate';
import { drawStroke, drawSvg } from '../../illustration/svg';
import { CLOTH } from './palette';

function drawJacketOnHanger(): string {
  const wall = createWallAndFloor({ color: '#aec4d1', motif: 'sunPatch' }, PLATE_HEIGHT);
  const peg = drawFilledShapes([fillPath(createEllipsePath(540, 264, 14), CLOTH.brown)]);
  const hook = drawStroke('M516 270a24 24 0 1 1 36 21q-12 7-12 22v40', { color: '#4a4038', width: 6 });
  const garment = createKnotButtonJacket(createTwill('#24406b'), CLOTH.cream);
  const jacket = drawFlatGarment({ garment, center: [540, 700] }, 1.58);
  return drawSvg([
    drawFilledShapes(wall),
    `<g style="filter: drop-shadow(8px 8px 3px #24162b40)">${peg}${hook}</g>`,
    `<g style="filter: drop-shadow(52px 30px 7px #24162b30)">${jacket}</g>`,
  ]);
}

export default [defineIllustration('clothing_cover', drawJacketOnHanger)];
