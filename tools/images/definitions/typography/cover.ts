import { defineIllustration } from '../../illustration/defineIllustration';
import { FONTS } from '../../illustration/fonts';
import { drawLitLayers } from '../../illustration/print/definePrint';
import { drawText } from '../../illustration/print/html';
import { drawBranchShadow } from '../../illustration/print/lighting';
import { INK } from '../../illustration/print/palette';
import { drawNoiseSurface } from '../../illustration/print/surfaces';

function drawLetterAndCharacter(): string {
  const textShadow = '2px 3px 2px #3a1e0550, 16px 20px 22px #3a1e0555';
  return drawLitLayers(
    drawNoiseSurface('plaster', '#eadfc8'),
    drawBranchShadow([1330, -130], 140),
    drawText('字', 520, { left: 490, top: 330, fontFamily: FONTS.song, fontWeight: 900, color: INK.red, textShadow }),
    drawText('a', 800, { left: 80, top: 110, fontFamily: FONTS.display, fontWeight: 800, color: INK.navy, textShadow }),
  );
}

export default [defineIllustration('typography_cover', drawLetterAndCharacter)];
