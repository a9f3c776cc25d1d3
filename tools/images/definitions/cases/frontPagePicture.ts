import { INK } from '../../illustration/print/palette';
import { mapRange } from '../../mapRange';
import { createRandom, pickItem } from '../../random';

export const PICTURE_SIZE = [892, 560] as const;

function drawTown(): string {
  const random = createRandom(12);
  const houses = mapRange(14, (index) => {
    const [x, y] = [index * 66 - 10, random(200, 280)];
    const windows = mapRange(
      6,
      (cell) => `M${x + 13 + (cell % 2) * 26} ${y + 16 + Math.floor(cell / 2) * 34}h12v18h-12Z`,
    );
    return `<path d="M${x} 390V${y}h64V390Z" fill="${pickItem(random, ['#f6eedb', '#e8c88c', '#e9bda5', '#cdd6c4'])}"/>
      <path d="M${x - 2} ${y}l16 -30h36l16 30Z" fill="#6d7f8c"/><path d="${windows.join('')}" fill="#8798a3"/>`;
  });
  return houses.join('');
}

/** The height of the parabolic deck above its ends, at a fraction of the span. */
function getDeckRise(fraction: number): number {
  return 440 * fraction * (1 - fraction);
}

export function drawBridgePicture(): string[] {
  const balusters = mapRange(45, (_, fraction) => `M${fraction * 892} ${360 - getDeckRise(fraction)}v-44`);
  const bridge = `<path d="M0 356Q446 136 892 356V410H820Q446 150 72 410H0Z" fill="${INK.red}"/>
    <path d="M0 316Q446 96 892 316${balusters.join('')}" fill="none" stroke="${INK.red}" stroke-width="5"/>`;
  const walkers = [0.24, 0.42, 0.455, 0.62, 0.8].map(
    (fraction) =>
      `<g transform="translate(${fraction * 892} ${358 - getDeckRise(fraction)})" fill="${INK.navy}"><circle cy="-76" r="8"/><path d="M-11 -26L-9 -58Q0 -72 9 -58L11 -26H7L10 0H4L0 -24L-5 0H-11L-7 -26Z"/></g>`,
  );
  const random = createRandom(3);
  const ripples = mapRange(40, () => `M${random(-40, 880)} ${random(416, 556)}h${random(30, 110)}`);
  return [
    `<rect width="892" height="560" fill="#c9dde0"/><circle cx="730" cy="96" r="48" fill="#f7dc94"/>${drawTown()}`,
    `<rect y="388" width="892" height="172" fill="#5d8ea3"/><g transform="translate(0 697) scale(1 -.7)" opacity=".4">${bridge}</g>`,
    `<path d="${ripples.join('')}" stroke="#a9c8d0" stroke-width="3"/>`,
    ...walkers,
    bridge,
  ];
}
