import type { Point } from '../points';
import { applyPose, type Body, LEVELS } from './body';
import { drawBackHair, drawHead } from './head';
import { drawPanel, type Garment, type GarmentLayers, type Panel, transformPanel } from './panel';
import { createArmPanels, createNeckAndLegPanels } from './skin';

export interface Figure {
  body: Body;
  /** In dressing order: a tucked shirt precedes the trousers, and an untucked one follows them. */
  outfit: Garment[];
}

/** Returns the posed panels of an outfit by layer. Only the outermost sleeves are visible. */
export function createOutfitLayers({ body, outfit }: Figure): Required<GarmentLayers> {
  const garments = outfit.map((createLayers) => createLayers(body));
  const collectPanels = (layer: keyof GarmentLayers): Panel[] =>
    posePanels(
      body,
      garments.flatMap((garment) => garment[layer] ?? []),
    );
  return {
    back: collectPanels('back'),
    front: collectPanels('front'),
    sleeves: posePanels(body, garments.findLast((garment) => garment.sleeves)?.sleeves ?? []),
    overlay: collectPanels('overlay'),
  };
}

function posePanels(body: Body, panels: Panel[]): Panel[] {
  return panels.map((panel) => transformPanel(panel, (point) => applyPose(body, point)));
}

/** Draws a dressed figure whose feet are at [x, y]. */
export function drawFigure(figure: Figure, [x, y]: Point, scale: number): string {
  const { body } = figure;
  const { back, front, sleeves, overlay } = createOutfitLayers(figure);
  const panels = [
    ...back,
    ...posePanels(body, createNeckAndLegPanels(body)),
    ...front,
    ...posePanels(body, createArmPanels(body)),
    ...sleeves,
  ];
  return `<g transform="translate(${x} ${y}) scale(${scale * body.heightScale}) translate(0 ${-LEVELS.sole})">
    ${drawBackHair(body)}${panels.map(drawPanel).join('')}${drawHead(body)}${overlay.map(drawPanel).join('')}
  </g>`;
}
