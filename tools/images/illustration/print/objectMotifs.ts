import { mapRange } from '../../mapRange';
import { INK } from './palette';

export function drawLanternMotif(color: string): string {
  const ribs = [18, 42, 64].map((radius) => `<ellipse cx="100" cy="92" rx="${radius}" ry="62"/>`);
  return `<path d="M100-800V170" stroke="${INK.ochre}" stroke-width="1.5"/>
    <ellipse cx="100" cy="92" rx="80" ry="63" fill="${color}"/>
    <g fill="${INK.yellow}" fill-opacity=".13" stroke="#00000030">${ribs.join('')}</g>
    <path d="M74 22h52v13H74zM74 149h52v13H74zM96 170h8l4 34H92z" fill="${INK.ochre}"/>`;
}

export function drawCatMotif(color: string): string {
  return `<path d="M128 190c52 4 58-34 42-62" fill="none" stroke="${color}" stroke-width="14" stroke-linecap="round"/>
    <path d="M66 88C44 124 36 176 56 198h78c20-22 12-74-10-110z" fill="${color}"/>
    <path d="M50 8l28 22q17-5 34 0l28-22l4 52c0 28-24 40-49 40S46 88 46 60z" fill="${color}"/>
    <path d="M76 102h38q-2 34-19 46q-17-12-19-46zM68 198q0-18 12-18t12 18z" fill="${INK.white}"/>
    <path d="M56 20l14 12-14 10zM134 20l-14 12 14 10zM90 72h10l-5 7z" fill="${INK.pink}"/>
    <path d="M62 60q12-14 24 0q-12 12-24 0zM104 60q12-14 24 0q-12 12-24 0z" fill="${INK.yellow}"/>
    <path d="M74 54v11M116 54v11" stroke="${INK.black}" stroke-width="4" stroke-linecap="round"/>
    <path d="M78 78l-46-2M78 83l-42 9M112 78l46-2M112 83l42 9" stroke="#a39b8e"/>
    <path d="M65 94q30 16 60 0" fill="none" stroke="${INK.red}" stroke-width="6"/>`;
}

export function drawBicycleMotif(frameColor: string, wheelColor: string): string {
  return `<g fill="none" stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
    <g stroke="${wheelColor}"><circle cx="40" cy="130" r="36"/><circle cx="160" cy="130" r="36"/><circle cx="94" cy="130" r="7"/></g>
    <path d="M40 130h54l48-48H76zM94 130L70 66M160 130l-24-66" stroke="${frameColor}"/>
    <path d="M58 64h24M136 64q-2-10-20-8" stroke="${wheelColor}" stroke-width="6"/></g>`;
}

export function drawNoodleBowlMotif(color: string): string {
  const noodles = mapRange(4, (index) => `<path d="M${84 + index * 11} 104V${42 - index * 2}"/>`);
  return `<g fill="none" stroke="${INK.ochre}" stroke-width="6" stroke-linecap="round">${noodles.join('')}
    <path d="M36 106a20 20 0 0 1 40 0M47 106a9 9 0 0 1 18 0M126 106a20 20 0 0 1 40 0M137 106a9 9 0 0 1 18 0"/></g>
    <path d="M56 52l140-30M58 60l140-18" stroke="${color}" stroke-width="4" stroke-linecap="round"/>
    <path d="M18 104h164q-4 56-54 72v12H72v-12q-50-16-54-72z" fill="${color}"/>
    <path d="M32 122h138" stroke="${INK.cream}" stroke-width="5" stroke-dasharray="9 7"/>`;
}

export function drawSteamingCupMotif(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-linecap="round"><path d="M148 104c44-6 38 50-10 46" stroke-width="9"/>
    <path d="M76 70c-16-20 16-28 0-50M108 70c-16-20 16-28 0-50" stroke-width="5"/></g>
    <path d="M34 88h118q2 70-36 86H70q-38-16-36-86zM16 180h156q-8 14-30 14H46q-22 0-30-14z" fill="${color}"/>`;
}

const POT_PATHS = {
  bottle: 'M88 10h24v50c0 24 40 34 40 84q0 40-24 56H72q-24-16-24-56c0-50 40-60 40-84z',
  jar: 'M68 66h64v14c56 20 56 92 2 120H66c-54-28-54-100 2-120z',
  bowl: 'M14 122h172q-6 54-56 68v10H70v-10q-50-14-56-68z',
};

export function drawPotteryMotif(shape: keyof typeof POT_PATHS, color: string): string {
  return `<g style="clip-path:path('${POT_PATHS[shape]}') view-box"><rect width="200" height="200" fill="${color}"/>
    <path d="M0 142h200M0 152h200" stroke="${INK.cream}" stroke-width="3"/>
    <path d="M0 176q30 10 60 2t70 2t70-4v30H0z" fill="#cfae84"/><path d="M108 0q44 130 4 200h90V0z" opacity=".1"/></g>`;
}

export function drawUmbrellaMotif(color: string): string {
  return `<path d="M100 14v160c0 22-30 22-30 0" fill="none" stroke="${INK.black}" stroke-width="4" stroke-linecap="round"/>
    <path d="M8 104C14 0 186 0 192 104q-30-22-60 0q-32-22-64 0q-30-22-60 0z" fill="${color}"/>
    <path d="M100 26q-30 24-32 78q32-22 64 0q-2-54-32-78z" fill="#fff" opacity=".25"/>`;
}

export function drawFerryMotif(color: string): string {
  const windows = mapRange(6, (index) => `<circle cx="${52 + index * 19}" cy="112" r="5" opacity=".6"/>`);
  return `<path d="M92 48h22l3 32H89z" fill="${INK.red}"/>
    <path d="M8 130h186l-22 34H26zM38 98h122l8 28H34zM62 78h76v17H62z" fill="${color}"/>${windows.join('')}`;
}

export function drawBalloonMotif(color: string): string {
  return `<path d="M100 124c-14 30 14 44 0 76" fill="none" stroke="${INK.black}" stroke-width="1.2"/>
    <path d="M100 4c66 0 58 96 3 116l5 9H92l5-9C42 100 34 4 100 4z" fill="${color}"/>
    <path d="M70 46q4-18 20-24" fill="none" stroke="#ffffff80" stroke-width="5" stroke-linecap="round"/>`;
}

/** Draws one scalloped band for each colour. The bands start at the top of the box and fill it. */
export function drawScallopedBandsMotif(colors: string[]): string {
  const scallops = 'q12.5 11 25 0'.repeat(10);
  return colors
    .map((color, index) => `<path d="M${-12.5 * (index % 2)} ${index * 13}${scallops}V200H-20z" fill="${color}"/>`)
    .join('');
}

export function drawDiscMotif(color: string): string {
  return `<circle cx="100" cy="100" r="100" fill="${color}"/>`;
}

export function drawHillsMotif(): string {
  return `<rect width="200" height="200" fill="${INK.pink}"/><circle cx="138" cy="42" r="20" fill="${INK.red}"/>
    <path d="M0 70Q36 20 74 56T140 66T200 50V200H0z" fill="${INK.celadon}"/>
    <path d="M0 92Q40 100 90 74T200 92V200H0z" fill="${INK.moss}"/>
    <path d="M0 84Q50 76 100 108T200 112V200H0z" fill="${INK.pine}"/>
    <path d="M0 150Q90 126 200 156V200H0z" fill="${INK.navy}"/>
    <path d="M132 84h16v10h-16z" fill="${INK.white}"/><path d="M129 85l11-9 11 9z" fill="${INK.terracotta}"/>`;
}
