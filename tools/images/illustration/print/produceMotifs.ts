import { mapRange } from '../../mapRange';
import { drawStroke } from '../svg';
import { INK } from './palette';
import { drawTwoToneLeaf } from './plantMotifs';

export function drawCitrusMotif(color: string): string {
  const pores = mapRange(7, (index) => `<circle cx="${112 + (index % 3) * 12}" cy="${160 - index * 5}" r="1.6"/>`);
  return `${drawTwoToneLeaf([100, 62], { length: 76, rotation: 58, color: INK.pine })}${drawTwoToneLeaf([100, 62], { length: 60, rotation: -48, color: INK.moss })}
    <circle cx="100" cy="126" r="68" fill="${color}"/><g opacity=".22">${pores.join('')}</g>
    ${drawStroke('M100 68V44', { color: INK.pine, width: 4 })}${drawStroke('M50 118a52 52 0 0 1 22-36', { color: '#ffffff70', width: 5 })}`;
}

export function drawLemonMotif(): string {
  return `${drawTwoToneLeaf([150, 84], { length: 70, rotation: -32, color: INK.pine })}${drawTwoToneLeaf([150, 84], { length: 56, rotation: 42, color: INK.moss })}
    <path d="M14 120q4-9 14-13C44 56 150 56 168 107q12 4 16 13q-4 9-16 13C150 184 44 184 28 133q-10-4-14-13z" fill="${INK.yellow}" transform="rotate(-24 100 120)"/>
    ${drawStroke('M48 122q8-26 36-36', { color: '#ffffff90', width: 5 })}`;
}

export function drawTomatoMotif(color: string = INK.red): string {
  const sepals = [-112, -62, 0, 66, 118, 178].map((rotation) =>
    drawTwoToneLeaf([100, 62], { length: 36, rotation, color: INK.pine }),
  );
  return `<path d="M100 56C40 34 12 84 20 126C28 166 66 182 100 182S172 166 180 126C188 84 160 34 100 56z" fill="${color}"/>
    ${drawStroke('M38 116q0-22 16-34', { color: '#ffffff70', width: 6 })}${sepals.join('')}`;
}

export function drawRadishMotif(): string {
  const leaves = [-34, 32, 0].map((rotation) =>
    drawTwoToneLeaf([100, 90], { length: 84, rotation, color: rotation ? INK.moss : INK.pine }),
  );
  return `${leaves.join('')}<path d="M100 82C48 82 44 146 86 168q12 8 14 30q2-22 14-30C156 146 152 82 100 82z" fill="#b93650"/>
    <path d="M72 158q28 10 56 0q-6 6-14 10q-12 8-14 30q-2-22-14-30q-8-4-14-10z" fill="${INK.white}"/>`;
}

export function drawCarrotMotif(): string {
  const leaves = [-38, 36, 0].map((rotation) =>
    drawTwoToneLeaf([100, 66], { length: 62, rotation, color: rotation ? INK.moss : INK.pine }),
  );
  return `${leaves.join('')}<path d="M74 76q0-16 26-16t26 16q-4 70-26 122q-22-52-26-122z" fill="${INK.orange}"/>
    ${drawStroke('M78 94h18M120 116h-16M86 142h12', { color: '#00000030', width: 2.5 })}`;
}

export function drawPeaMotif(): string {
  const peas = mapRange(5, (index) => `<circle cx="100" cy="${50 + index * 26}" r="13" fill="#b5cc6a"/>`);
  return `<g transform="rotate(32 100 100)"><path d="M100 6C54 40 54 160 100 200C146 160 146 40 100 6z" fill="${INK.moss}"/>
    <path d="M100 18C74 50 74 150 100 186C126 150 126 50 100 18z" fill="${INK.pine}"/>${peas.join('')}</g>`;
}

export function drawAubergineMotif(): string {
  const sepals = [150, 200, 250].map((rotation) =>
    drawTwoToneLeaf([130, 34], { length: 44, rotation, color: INK.moss }),
  );
  return `<path d="M108 46C100 90 42 104 42 152c0 50 74 56 102-4c16-34 18-70 6-100c-8-16-36-18-42-2z" fill="${INK.plum}"/>
    ${drawStroke('M60 152q0-18 18-30', { color: '#ffffff50', width: 5 })}${sepals.join('')}${drawStroke('M130 36q2-14 12-24', { color: INK.moss, width: 7 })}`;
}
