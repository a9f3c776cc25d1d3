import { shiftLightness } from '../../illustration/oklch';
import { createLeafPath } from '../../illustration/pathData';
import { getPointAtAngle, type Point } from '../../illustration/points';
import { drawBox, drawSvgBox } from '../../illustration/print/html';
import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { CASE_IMAGE_SIZE } from './defineCaseImage';

/** CSS box-shadow values for light from the top left. */
export const SHEET_SHADOW = '1px 2px 2px #1a0e0666, 6px 10px 14px #1a0e0638, 20px 28px 44px #1a0e0630';
export const BOARD_SHADOW = '3px 5px 5px #1a0e0677, 16px 22px 22px #1a0e0648, 40px 52px 70px #1a0e0640';

/** For each material, the opacity of the noise at each base frequency. */
const NOISE_LAYERS = {
  wood: { '.012 .0007': 0.4, '.09 .0016': 0.36 },
  linen: { '.002 .003': 0.2, '.24 .014': 0.24, '.014 .24': 0.24 },
  plaster: { '.004 .004': 0.14, '.11 .11': 0.09 },
};

/** Covers the image with color, at an opacity that follows fractal noise of baseFrequency ("x y"). */
function drawNoise(baseFrequency: string, color: string, opacity: number): string {
  const filterId = `noise${baseFrequency.replace(/\D/g, '')}`;
  return drawSvgBox(
    `<filter id="${filterId}" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency="${baseFrequency}" numOctaves="3" seed="4"/>
      <feComponentTransfer><feFuncA type="linear" slope="3" intercept="-1.15"/></feComponentTransfer>
      <feComposite in="SourceGraphic" operator="in"/>
    </filter><rect width="100%" height="100%" fill="${color}" opacity="${opacity}" filter="url(#${filterId})"/>`,
    CASE_IMAGE_SIZE,
  );
}

export function drawNoiseSurface(material: keyof typeof NOISE_LAYERS, color: string): string {
  const layers = Object.entries(NOISE_LAYERS[material]).map(([frequency, opacity]) =>
    drawNoise(frequency, shiftLightness(color, -0.2), opacity),
  );
  return drawBox({ inset: 0, background: color }, ...layers);
}

/** A wall of glazed, bevelled tiles in running bond. */
export function drawBevelledTiles(color: string): string {
  const random = createRandom(8);
  const tiles = mapRange(16, (row) =>
    mapRange(8, (column) =>
      drawBox({
        left: (column - (row % 2) / 2) * 256 - 96,
        top: row * 128 - 20,
        width: 249,
        height: 121,
        borderRadius: 7,
        background: `linear-gradient(${random(110, 170)}deg, #ffffff1c, #0000000e) ${shiftLightness(color, random(-0.025, 0.025))}`,
        boxShadow: 'inset 3px 4px 3px #ffffff70, inset 12px 12px 10px #ffffff1e, inset -9px -11px 10px #00000048',
      }),
    ),
  );
  return drawBox({ inset: 0, background: '#b9b7a4' }, ...tiles.flat());
}

/** The top layer: light that falls off to the bottom right, and the shadow of a branch that starts at origin. */
export function drawDaylight(origin: Point, angle: number): string {
  const random = createRandom(angle);
  const leafPaths = [-32, 0, 30].flatMap((turn) =>
    mapRange(9, (index) => {
      const base = getPointAtAngle(origin, 60 + index * (turn ? 62 : 84), angle + turn + index * 1.5);
      return createLeafPath(base, {
        length: random(170, 250),
        width: random(46, 64),
        angle: angle + turn + (-1) ** index * random(28, 55),
      });
    }),
  );
  return (
    drawSvgBox(`<path d="${leafPaths.join('')}" fill="#1c1a30"/>`, CASE_IMAGE_SIZE, {
      filter: 'blur(11px)',
      opacity: 0.15,
    }) + drawBox({ inset: 0, background: 'linear-gradient(135deg, #fff1cf1c, #0000 45%, #1c101020)' })
  );
}
