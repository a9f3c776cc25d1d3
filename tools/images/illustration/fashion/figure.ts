import type { Point } from '../points';
import { type Body, LEVELS, type Person, type Side, SIDES } from './body';
import { drawPanel } from './drawPanel';
import { drawBackHair, drawHead } from './head';
import { getArmPose } from './limbs';
import { type Garment, type GarmentLayers, mirrorPanel, type Panel } from './panel';
import type { Pose } from './pose';
import { createBareArm, createFittedLeg, createNeck } from './skin';
import { poseTorsoPanels } from './torso';

export interface Figure {
  person: Person;
  pose: Pose;
  /** In dressing order: a tucked shirt precedes the trousers, and an untucked one follows them. */
  outfit: Garment[];
}

/** Only the outermost sleeve is visible. */
function createDressedArm(body: Body, garments: GarmentLayers[], side: Side): Panel[] {
  const heldPanels = garments.flatMap((garment) => garment.createHeldPanels?.(side) ?? []);
  const sleeve = garments.findLast((garment) => garment.createSleevePanels)?.createSleevePanels?.(side) ?? [];
  return [...heldPanels, ...createBareArm(body, side), ...sleeve];
}

function createDressedLeg(body: Body, garments: GarmentLayers[], side: Side): Panel[] {
  return [
    createFittedLeg(body, side, body.skinColor),
    ...garments.flatMap((garment) => garment.createLegPanels?.(side) ?? []),
  ];
}

/** Returns the posed panels of everything below the head, in paint order. */
function createBodyPanels(body: Body, garments: GarmentLayers[]): Panel[] {
  const poseLayer = (layer: 'back' | 'front' | 'neckwear'): Panel[] =>
    poseTorsoPanels(
      body,
      garments.flatMap((garment) => garment[layer] ?? []),
    );
  const rearArmSides = SIDES.filter((side) => getArmPose(body, side).isBehindTorso);
  const frontArmSides = SIDES.filter((side) => !rearArmSides.includes(side));
  const panels = [
    ...rearArmSides.flatMap((side) => createDressedArm(body, garments, side)),
    ...poseLayer('back'),
    ...createDressedLeg(body, garments, 1),
    ...createDressedLeg(body, garments, -1),
    ...poseTorsoPanels(body, [createNeck(body)]),
    ...poseLayer('front'),
    ...frontArmSides.flatMap((side) => createDressedArm(body, garments, side)),
    ...poseLayer('neckwear'),
  ];
  return body.pose.isMirrored ? panels.map(mirrorPanel) : panels;
}

export interface FigurePlacement {
  /** The point of the floor below the figure, in image pixels. */
  feet: Point;
  /** Pixels per figure unit. */
  scale: number;
}

export function drawFigure({ person, pose, outfit }: Figure, { feet: [x, y], scale }: FigurePlacement): string {
  const body = { ...person, pose };
  const garments = outfit.map((createLayers) => createLayers(body));
  const headwear = garments.flatMap((garment) => garment.headwear ?? []);
  return `<g transform="translate(${x} ${y}) scale(${scale * body.heightScale}) translate(0 ${-LEVELS.sole})">
    ${drawBackHair(body)}${createBodyPanels(body, garments).map(drawPanel).join('')}${drawHead(body, headwear)}
  </g>`;
}
