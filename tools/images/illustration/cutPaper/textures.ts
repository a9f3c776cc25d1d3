import { mapRange } from '../../mapRange';
import { createRandom, type Random } from '../../random';

const TEXTURE_COUNT = 4;
const TILE_SIZE = 190;
const LIGHT_BRUSH = { color: '#fff6e0', maxOpacity: 0.085 };
const DARK_BRUSH = { color: '#5a3008', maxOpacity: 0.034 };

function drawBrushStroke(random: Random, { color, maxOpacity }: typeof LIGHT_BRUSH): string {
  const [x, y, bend] = [random(0, TILE_SIZE), random(0, TILE_SIZE), random(-7, 7)];
  const bristles = mapRange(8, (index) => {
    const length = random(24, 80);
    const path = `M${x + random(0, 16)} ${y + 8 + index * 1.5}q${length / 2} ${bend} ${length} 0`;
    return `<path d="${path}" stroke-width="${random(0.5, 2.6)}" stroke-opacity="${random(0.012, maxOpacity)}"/>`;
  });
  return `<g fill="none" stroke-linecap="round" stroke="${color}">${bristles.join('')}</g>`;
}

function drawFleck(random: Random): string {
  const center = `cx="${random(0, TILE_SIZE)}" cy="${random(0, TILE_SIZE)}"`;
  return `<ellipse ${center} rx="${random(0.2, 1.1)}" ry=".3" fill="${LIGHT_BRUSH.color}" fill-opacity="${random(0.08, 0.3)}"/>`;
}

/** Returns SVG patterns of dry brush strokes and flecks, each at a different angle. */
export function drawTexturePatterns(): string {
  const random = createRandom(12);
  const strokes = mapRange(46, (index) => drawBrushStroke(random, index % 2 ? LIGHT_BRUSH : DARK_BRUSH));
  const flecks = mapRange(260, () => drawFleck(random));
  // The offset copies wrap the strokes that cross the right and bottom edges of the tile.
  const copies = [0, -TILE_SIZE].flatMap((x) => [0, -TILE_SIZE].map((y) => `<use href="#tile" x="${x}" y="${y}"/>`));
  const patterns = mapRange(TEXTURE_COUNT, (index) => {
    const bounds = `width="${TILE_SIZE}" height="${TILE_SIZE}" patternUnits="userSpaceOnUse"`;
    return `<pattern id="texture${index}" ${bounds} patternTransform="rotate(${index * 37 - 8})">${copies.join('')}</pattern>`;
  });
  return `<defs><g id="tile">${strokes.join('')}${flecks.join('')}</g>${patterns.join('')}</defs>`;
}

/** Returns the SVG fill of the pattern that `seed`, a non-negative integer, selects. */
export function getTextureFill(seed: number): string {
  return `url(#texture${seed % TEXTURE_COUNT})`;
}
