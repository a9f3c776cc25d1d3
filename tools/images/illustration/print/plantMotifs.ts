import { mapRange } from '../../mapRange';
import { INK } from './palette';

/** Draws a leaf whose stalk is at x and y. At a rotation of 0 it points up. */
function drawLeaf(x: number, y: number, length: number, rotation: number, color: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${length / 100})">
    <path d="M0 0C-32-26-28-68 0-100C28-68 32-26 0 0z" fill="${color}"/>
    <path d="M0 0V-100C28-68 32-26 0 0z" opacity=".14"/></g>`;
}

function drawStem(path: string, color: string, width = 2.5): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function drawSprigMotif(color: string, berryColor = color): string {
  const pairs = mapRange(4, (index) => {
    const y = 172 - index * 34;
    const length = 64 - index * 6;
    const side = index % 2 === 0 ? 1 : -1;
    const berry = `<circle cx="${100 + side * 11}" cy="${y - 29}" r="4.5" fill="${berryColor}"/>`;
    return drawLeaf(100, y, length, -56, color) + drawLeaf(100, y - 5, length, 58, color) + berry;
  });
  return drawStem('M100 200V50', color) + pairs.join('') + drawLeaf(100, 54, 50, 0, color);
}

export function drawPotPlantMotif(potColor: string, leafColor: string): string {
  const leaves = mapRange(7, (index, fraction) => {
    const angle = (fraction - 0.5) * 2.1;
    const reach = index % 2 === 0 ? 40 : 70;
    const [x, y] = [100 + Math.sin(angle) * reach, 130 - Math.cos(angle) * reach];
    return drawStem(`M100 140Q100 ${y + 24} ${x} ${y}`, leafColor) + drawLeaf(x, y, 58, angle * 62, leafColor);
  });
  return `${leaves.join('')}<path d="M64 134h72v16h-4l-8 50H76l-8-50h-4z" fill="${potColor}"/>
    <path d="M68 150h64l-1 6H69z" opacity=".18"/>`;
}

export function drawCitrusMotif(color: string): string {
  const pores = mapRange(7, (index) => `<circle cx="${112 + (index % 3) * 12}" cy="${160 - index * 5}" r="1.6"/>`);
  return `${drawLeaf(100, 62, 76, 58, INK.pine)}${drawLeaf(100, 62, 60, -48, INK.moss)}
    <circle cx="100" cy="126" r="68" fill="${color}"/><g opacity=".22">${pores.join('')}</g>
    ${drawStem('M100 68V44', INK.pine, 4)}${drawStem('M50 118a52 52 0 0 1 22-36', '#ffffff70', 5)}`;
}

export function drawLemonMotif(): string {
  return `${drawLeaf(150, 84, 70, -32, INK.pine)}${drawLeaf(150, 84, 56, 42, INK.moss)}
    <path d="M14 120q4-9 14-13C44 56 150 56 168 107q12 4 16 13q-4 9-16 13C150 184 44 184 28 133q-10-4-14-13z" fill="${INK.yellow}" transform="rotate(-24 100 120)"/>
    ${drawStem('M48 122q8-26 36-36', '#ffffff90', 5)}`;
}

export function drawTomatoMotif(color: string = INK.red): string {
  const sepals = [-112, -62, 0, 66, 118, 178].map((rotation) => drawLeaf(100, 62, 36, rotation, INK.pine));
  return `<path d="M100 56C40 34 12 84 20 126C28 166 66 182 100 182S172 166 180 126C188 84 160 34 100 56z" fill="${color}"/>
    ${drawStem('M38 116q0-22 16-34', '#ffffff70', 6)}${sepals.join('')}`;
}

export function drawRadishMotif(): string {
  const leaves = [-34, 32, 0].map((rotation) => drawLeaf(100, 90, 84, rotation, rotation ? INK.moss : INK.pine));
  return `${leaves.join('')}<path d="M100 82C48 82 44 146 86 168q12 8 14 30q2-22 14-30C156 146 152 82 100 82z" fill="#b93650"/>
    <path d="M72 158q28 10 56 0q-6 6-14 10q-12 8-14 30q-2-22-14-30q-8-4-14-10z" fill="${INK.white}"/>`;
}

export function drawCarrotMotif(): string {
  const leaves = [-38, 36, 0].map((rotation) => drawLeaf(100, 66, 62, rotation, rotation ? INK.moss : INK.pine));
  return `${leaves.join('')}<path d="M74 76q0-16 26-16t26 16q-4 70-26 122q-22-52-26-122z" fill="${INK.orange}"/>
    ${drawStem('M78 94h18M120 116h-16M86 142h12', '#00000030')}`;
}

export function drawPeaMotif(): string {
  const peas = mapRange(5, (index) => `<circle cx="100" cy="${50 + index * 26}" r="13" fill="#b5cc6a"/>`);
  return `<g transform="rotate(32 100 100)"><path d="M100 6C54 40 54 160 100 200C146 160 146 40 100 6z" fill="${INK.moss}"/>
    <path d="M100 18C74 50 74 150 100 186C126 150 126 50 100 18z" fill="${INK.pine}"/>${peas.join('')}</g>`;
}

export function drawAubergineMotif(): string {
  const sepals = [150, 200, 250].map((rotation) => drawLeaf(130, 34, 44, rotation, INK.moss));
  return `<path d="M108 46C100 90 42 104 42 152c0 50 74 56 102-4c16-34 18-70 6-100c-8-16-36-18-42-2z" fill="${INK.plum}"/>
    ${drawStem('M60 152q0-18 18-30', '#ffffff50', 5)}${sepals.join('')}${drawStem('M130 36q2-14 12-24', INK.moss, 7)}`;
}

export function drawWheatMotif(color: string): string {
  const grains = mapRange(5, (index) => [-36, 36].map((angle) => drawLeaf(100, 140 - index * 22, 36, angle, color)));
  return drawStem('M100 200V40', color) + grains.flat().join('') + drawLeaf(100, 42, 36, 0, color);
}
