import { type ImageSize, LESSON_IMAGE_SIZE } from '../../imageDefinition';
import { mapRange } from '../../mapRange';
import { createRandom, pickItem } from '../../random';
import { shiftLightness } from '../oklch';
import { drawBox, drawSvgLayer } from './html';
import { INK } from './palette';

const [LESSON_WIDTH, LESSON_HEIGHT] = LESSON_IMAGE_SIZE;

/** For each material, the opacity of the noise at each base frequency. */
const NOISE_LAYERS = {
  wood: { '.012 .0007': 0.4, '.09 .0016': 0.36 },
  linen: { '.002 .003': 0.2, '.24 .014': 0.24, '.014 .24': 0.24 },
  plaster: { '.004 .004': 0.14, '.11 .11': 0.09 },
};

/** Covers the image with color, at an opacity that follows fractal noise of baseFrequency ("x y"). */
function drawNoise(baseFrequency: string, color: string, opacity: number): string {
  const filterId = `noise${baseFrequency.replace(/\D/g, '')}`;
  return drawSvgLayer(`<filter id="${filterId}" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency="${baseFrequency}" numOctaves="3" seed="4"/>
      <feComponentTransfer><feFuncA type="linear" slope="3" intercept="-1.15"/></feComponentTransfer>
      <feComposite in="SourceGraphic" operator="in"/>
    </filter><rect width="100%" height="100%" fill="${color}" opacity="${opacity}" filter="url(#${filterId})"/>`);
}

export function drawNoiseSurface(material: keyof typeof NOISE_LAYERS, color: string): string {
  const layers = Object.entries(NOISE_LAYERS[material]).map(([frequency, opacity]) =>
    drawNoise(frequency, shiftLightness(color, -0.2), opacity),
  );
  return drawBox({ inset: 0, background: color }, ...layers);
}

/** Upright boards, for a lesson image. */
export function drawPlankSurface(color: string): string {
  const joints = mapRange(5, (index) => `<rect x="${52 + index * 243}" width="4" height="100%" opacity=".34"/>`);
  return drawNoiseSurface('wood', color) + drawSvgLayer(joints);
}

/** CSS box-shadow values. */
const TILE_FINISHES = {
  glazed: 'inset 3px 4px 3px #ffffff70, inset 12px 12px 10px #ffffff1e, inset -9px -11px 10px #00000048',
  brick: 'inset 2px 2px 2px #ffffff28, 2px 3px 2px #00000038',
};

interface TileOptions {
  finish: keyof typeof TILE_FINISHES;
  groutColor: string;
  /** In pixels, including the grout. */
  tileSize?: ImageSize;
  imageSize?: ImageSize;
}

/** A wall of tiles or bricks in running bond. */
export function drawTileSurface(color: string, options: TileOptions): string {
  const { finish, groutColor, tileSize: [width, height] = [256, 128], imageSize = LESSON_IMAGE_SIZE } = options;
  const random = createRandom(8);
  const tiles = mapRange(Math.ceil((imageSize[1] + 20) / height), (row) =>
    mapRange(Math.ceil(imageSize[0] / width) + 1, (column) =>
      drawBox({
        left: (column - (row % 2) / 2 - 0.375) * width,
        top: row * height - 20,
        width: width - 7,
        height: height - 7,
        borderRadius: 7,
        background: `linear-gradient(${random(110, 170)}deg, #ffffff1c, #0000000e) ${shiftLightness(color, random(-0.025, 0.025))}`,
        boxShadow: TILE_FINISHES[finish],
      }),
    ),
  );
  return drawBox({ inset: 0, background: groutColor }, ...tiles.flat());
}

export function drawTerrazzoSurface(color: string): string {
  const random = createRandom(3);
  const chips = mapRange(520, () => {
    const transform = `translate(${random(0, LESSON_WIDTH)} ${random(0, LESSON_HEIGHT)}) rotate(${random(0, 360)}) scale(${random(0.5, 1.3) ** 3})`;
    const fill = pickItem(random, [INK.terracotta, INK.white, INK.white, INK.moss, '#8b8378']);
    return `<path d="M0 0l${random(8, 16)} -3 6 ${random(7, 13)}-11 7-10-6z" transform="${transform}" fill="${fill}" opacity=".55"/>`;
  });
  return drawSvgLayer(chips, { background: color });
}

/** Draws two brushed-steel doors that meet in the middle. */
export function drawLiftDoors(): string {
  const random = createRandom(8);
  const streaks = mapRange(
    160,
    () => `<rect x="${random(0, LESSON_WIDTH)}" width="${random(1, 4)}" height="100%" fill="#fff" opacity=".07"/>`,
  );
  const gap = '<rect x="534" width="12" height="100%" fill="#31363a"/>';
  return drawSvgLayer([...streaks, gap], {
    background: 'linear-gradient(90deg,#7c858b,#b4bbbe 30%,#8f989d 55%,#c0c6c8 80%,#848d93)',
  });
}
