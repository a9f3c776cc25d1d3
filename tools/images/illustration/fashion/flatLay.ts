import type { ImageDefinition, ImageSize } from '../../imageDefinition';
import { mapRange } from '../../mapRange';
import { defineIllustration } from '../defineIllustration';
import { drawFilledShapes, fillPath } from '../filledShape';
import { createRectanglePath } from '../pathData';
import { fillPlate, PLATE_HEIGHT } from '../plates/definePlate';
import type { Point } from '../points';
import { drawSvg } from '../svg';
import { type Body, SIDES } from './body';
import { drawPanel } from './drawPanel';
import type { Garment, Panel } from './panel';
import { PEOPLE } from './people';
import { POSES } from './poses';

const FLAT_BODY: Body = { ...PEOPLE.youngAdult, chest: 96, waist: 80, hip: 104, pose: POSES.flat };

export interface FlatLayItem {
  garment: Garment;
  /** In image pixels. */
  center: Point;
  /** Clockwise, in degrees. */
  rotation?: number;
}

function createFlatPanels(garment: Garment): Panel[] {
  const { back = [], front = [], neckwear = [], headwear = [], ...limbLayers } = garment(FLAT_BODY);
  const createPair = (layer: keyof typeof limbLayers): Panel[] =>
    SIDES.flatMap((side) => limbLayers[layer]?.(side) ?? []);
  return [
    back,
    createPair('createLegPanels'),
    front,
    createPair('createHeldPanels'),
    createPair('createSleevePanels'),
    neckwear,
    headwear,
  ].flat();
}

function getCenter(panels: Panel[]): Point {
  const points = panels.flatMap(({ outline }) => outline.flat());
  const [x, y] = [0, 1].map((axis) => {
    const values = points.map((point) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  return [x, y];
}

export function drawFlatGarment({ garment, center: [x, y], rotation = 0 }: FlatLayItem, scale: number): string {
  const panels = createFlatPanels(garment);
  const [centerX, centerY] = getCenter(panels);
  return `<g style="filter: drop-shadow(5px 8px 5px #24162b40)">
    <g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale}) translate(${-centerX} ${-centerY})">${panels.map(drawPanel).join('')}</g>
  </g>`;
}

/** Defines garments laid out on painted floorboards. */
export function defineFlatLay(id: string, items: FlatLayItem[], floorColor: string, scale: number): ImageDefinition {
  const floor = [
    fillPlate(floorColor),
    fillPath(
      mapRange(5, (index) => createRectanglePath(108 + index * 216, 0, 3, PLATE_HEIGHT)),
      floorColor,
      -0.04,
    ),
  ];
  return defineIllustration(id, () =>
    drawSvg([drawFilledShapes(floor), ...items.map((item) => drawFlatGarment(item, scale))]),
  );
}

/** Defines the transparent image of a `composition_editor` sprite, at one pixel per figure unit. */
export function defineGarmentCutout(id: string, garment: Garment, size: ImageSize): ImageDefinition {
  return defineIllustration(
    id,
    () => drawSvg(drawFlatGarment({ garment, center: [size[0] / 2, size[1] / 2] }, 1), size),
    {
      size,
      transparent: true,
    },
  );
}
