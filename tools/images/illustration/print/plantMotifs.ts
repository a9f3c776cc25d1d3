import { mapRange } from '../../mapRange';
import type { Point } from '../points';
import { drawStroke } from '../svg';

interface LeafStyle {
  length: number;
  /** In degrees, clockwise from straight up. */
  rotation: number;
  color: string;
}

/** Draws a leaf whose stalk is at [x, y]. */
export function drawTwoToneLeaf([x, y]: Point, { length, rotation, color }: LeafStyle): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${length / 100})">
    <path d="M0 0C-32-26-28-68 0-100C28-68 32-26 0 0z" fill="${color}"/>
    <path d="M0 0V-100C28-68 32-26 0 0z" opacity=".14"/></g>`;
}

export function drawSprigMotif(color: string, berryColor = color): string {
  const pairs = mapRange(4, (index) => {
    const y = 172 - index * 34;
    const length = 64 - index * 6;
    const side = index % 2 === 0 ? 1 : -1;
    const berry = `<circle cx="${100 + side * 11}" cy="${y - 29}" r="4.5" fill="${berryColor}"/>`;
    return (
      drawTwoToneLeaf([100, y], { length, rotation: -56, color }) +
      drawTwoToneLeaf([100, y - 5], { length, rotation: 58, color }) +
      berry
    );
  });
  return (
    drawStroke('M100 200V50', { color, width: 2.5 }) +
    pairs.join('') +
    drawTwoToneLeaf([100, 54], { length: 50, rotation: 0, color })
  );
}

export function drawPotPlantMotif(potColor: string, leafColor: string): string {
  const leaves = mapRange(7, (index, fraction) => {
    const angle = (fraction - 0.5) * 2.1;
    const reach = index % 2 === 0 ? 40 : 70;
    const [x, y] = [100 + Math.sin(angle) * reach, 130 - Math.cos(angle) * reach];
    return (
      drawStroke(`M100 140Q100 ${y + 24} ${x} ${y}`, { color: leafColor, width: 2.5 }) +
      drawTwoToneLeaf([x, y], { length: 58, rotation: angle * 62, color: leafColor })
    );
  });
  return `${leaves.join('')}<path d="M64 134h72v16h-4l-8 50H76l-8-50h-4z" fill="${potColor}"/>
    <path d="M68 150h64l-1 6H69z" opacity=".18"/>`;
}

export function drawWheatMotif(color: string): string {
  const grains = mapRange(5, (index) =>
    [-36, 36].map((angle) => drawTwoToneLeaf([100, 140 - index * 22], { length: 36, rotation: angle, color })),
  );
  return (
    drawStroke('M100 200V40', { color, width: 2.5 }) +
    grains.flat().join('') +
    drawTwoToneLeaf([100, 42], { length: 36, rotation: 0, color })
  );
}
