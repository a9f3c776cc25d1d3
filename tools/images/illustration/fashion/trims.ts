import { mapRange } from '../../mapRange';
import type { Point } from '../points';
import { type Body, getTorsoHalfWidth } from './body';
import { type Fabric, getGroundColor } from './fabric';
import { createLining, createPanelPair, createStraightOutline, type Curve, type Panel } from './panel';

export function createRibbing(fabric: Fabric, halfWidth: number, top: number, bottom: number): Panel {
  const ribs = mapRange(Math.round(halfWidth / 3.6), (_, fraction): Curve => {
    const x = halfWidth * (fraction * 2 - 1);
    return [
      [x, top],
      [x, bottom + 10],
    ];
  });
  return {
    fabric: getGroundColor(fabric),
    outline: [
      [
        [-halfWidth, top],
        [0, top + 7],
        [halfWidth, top],
      ],
      [
        [halfWidth, bottom],
        [0, bottom + 9],
        [-halfWidth, bottom],
      ],
    ],
    seams: ribs,
  };
}

export function createNeckband({ neck }: Body, fabric: Fabric): Panel {
  const traceEdge = (halfWidth: number, top: number, bottom: number): Curve => [
    [-halfWidth, top],
    [-halfWidth * 0.66, bottom - 9],
    [0, bottom],
    [halfWidth * 0.66, bottom - 9],
    [halfWidth, top],
  ];
  return {
    fabric: getGroundColor(fabric),
    outline: [traceEdge(neck + 4, 169, 199), traceEdge(neck + 15, 175, 211).reverse()],
  };
}

export function createBackNeck({ neck }: Body, fabric: Fabric): Panel {
  return createLining(fabric, [
    [neck + 6, 168],
    [neck + 6, 230],
  ]);
}

export function createPatchPocket(fabric: Fabric, [x, y]: Point, width: number): Panel {
  const [left, right, bottom] = [x - width / 2, x + width / 2, y + width * 1.1];
  return {
    fabric,
    outline: createStraightOutline([
      [left, y],
      [right, y],
      [right, bottom - 7],
      [right - 7, bottom],
      [left + 7, bottom],
      [left, bottom - 7],
    ]),
    stitches: [
      [
        [left, y + 11],
        [right, y + 11],
      ],
    ],
  };
}

export function createCollarPanels({ neck }: Body, fabric: Fabric): Panel[] {
  return createPanelPair({
    fabric,
    outline: [
      [
        [neck + 2, 158],
        [neck - 6, 184],
        [0, 205],
      ],
      [
        [neck + 6, 232],
        [neck + 17, 200],
        [neck + 14, 172],
      ],
    ],
  });
}

export function createWaistband(body: Body, fabric: Fabric, y: number): Panel {
  const [top, bottom] = [y - 4, y + 20].map((level) => getTorsoHalfWidth(body, level) + 5);
  return {
    fabric,
    outline: [
      [
        [-top, y - 4],
        [0, y],
        [top, y - 4],
      ],
      [
        [bottom, y + 19],
        [0, y + 24],
        [-bottom, y + 19],
      ],
    ],
  };
}
