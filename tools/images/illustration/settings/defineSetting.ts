import type { ImageDefinition } from '../../imageDefinition';
import { defineIllustration } from '../defineIllustration';
import { drawFilledShapes, type FilledShape } from '../filledShape';
import { drawSvg } from '../svg';
import { SETTING_TOP } from './fills';

export function defineSetting(id: string, shapes: FilledShape[]): ImageDefinition {
  return defineIllustration(id, () =>
    drawSvg(`<g transform="scale(3) translate(0 ${-SETTING_TOP})">${drawFilledShapes(shapes)}</g>`),
  );
}
