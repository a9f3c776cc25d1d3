import { mapRange } from '../../mapRange';
import { createRandom, pickItem } from '../../random';
import { drawSvg } from '../svg';
import { drawBox } from './html';
import { INK } from './palette';

function drawSurface(background: string, elements: string[]): string {
  return drawBox({ inset: 0, background }, drawSvg(elements));
}

export function drawWoodSurface(color: string): string {
  const random = createRandom(4);
  const grain = mapRange(90, () => {
    const x = random(0, 1080);
    const curve = `M${x} 0C${x + random(-30, 30)} 400 ${x + random(-30, 30)} 900 ${x + random(-12, 12)} 1350`;
    const stroke = pickItem(random, ['#2b1503', '#2b1503', '#ffe9c8']);
    return `<path d="${curve}" fill="none" stroke="${stroke}" stroke-width="${random(2, 12)}" opacity="${random(0.03, 0.08)}"/>`;
  });
  const joints = mapRange(5, (index) => `<rect x="${52 + index * 243}" width="4" height="1350" opacity=".28"/>`);
  return drawSurface(color, [...grain, ...joints]);
}

/** Draws tiles or bricks in a running bond. */
export function drawTileSurface(color: string, groutColor: string, width = 230, height = 112): string {
  const random = createRandom(9);
  const rows = mapRange(Math.ceil(1350 / height) + 1, (row) =>
    mapRange(Math.ceil(1080 / width) + 1, (column) => {
      const x = (column - (row % 2) / 2) * width - 40;
      const bounds = `x="${x}" y="${row * height - 40}" width="${width - 7}" height="${height - 7}" rx="5"`;
      const glaze = `fill="${pickItem(random, ['#000', '#fff'])}" opacity="${random(0, 0.1)}"`;
      return `<rect ${bounds} fill="${color}"/><rect ${bounds} ${glaze}/>`;
    }),
  );
  return drawSurface(groutColor, rows.flat());
}

export function drawLinenSurface(color: string): string {
  const random = createRandom(2);
  const threads = mapRange(150, (index) => [
    `<rect y="${index * 9}" width="1080" height="${random(2, 5)}" fill="#fff" opacity="${random(0.02, 0.09)}"/>`,
    `<rect x="${index * 9}" width="${random(2, 5)}" height="1350" opacity="${random(0.01, 0.07)}"/>`,
  ]);
  return drawSurface(color, threads.flat());
}

export function drawPlasterSurface(color: string): string {
  const random = createRandom(6);
  const pits = mapRange(900, () => {
    const center = `cx="${random(0, 1080)}" cy="${random(0, 1350)}"`;
    return `<ellipse ${center} rx="${random(1, 5)}" ry="${random(1, 3)}" fill="${pickItem(random, ['#000', '#fff'])}" opacity=".07"/>`;
  });
  return drawSurface(color, pits);
}

export function drawTerrazzoSurface(color: string): string {
  const random = createRandom(3);
  const chips = mapRange(520, () => {
    const transform = `translate(${random(0, 1080)} ${random(0, 1350)}) rotate(${random(0, 360)}) scale(${random(0.5, 1.3) ** 3})`;
    const fill = pickItem(random, [INK.terracotta, INK.white, INK.white, INK.moss, '#8b8378']);
    return `<path d="M0 0l${random(8, 16)} -3 6 ${random(7, 13)}-11 7-10-6z" transform="${transform}" fill="${fill}" opacity=".55"/>`;
  });
  return drawSurface(color, chips);
}

/** Draws two brushed-steel doors that meet in the middle. */
export function drawLiftDoors(): string {
  const random = createRandom(8);
  const streaks = mapRange(
    160,
    () => `<rect x="${random(0, 1080)}" width="${random(1, 4)}" height="1350" fill="#fff" opacity=".07"/>`,
  );
  const gap = '<rect x="534" width="12" height="1350" fill="#31363a"/>';
  return drawSurface('linear-gradient(90deg,#7c858b,#b4bbbe 30%,#8f989d 55%,#c0c6c8 80%,#848d93)', [...streaks, gap]);
}
