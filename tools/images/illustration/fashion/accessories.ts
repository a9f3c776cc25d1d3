import { mapRange } from '../../mapRange';
import { createArm, LEVELS } from './body';
import { createWaistband } from './bottoms';
import type { Fabric } from './fabric';
import { createStraightOutline, type Curve, type Garment, mirrorCurves, type Panel, transformPanel } from './panel';

export function createScarf(fabric: Fabric): Garment {
  return ({ neck }) => {
    const createTail = (left: number, bottom: number): Panel => ({
      fabric,
      outline: [
        [
          [left + 8, 190],
          [left, 300],
          [left - 2, bottom],
        ],
        [
          [left + 52, bottom + 4],
          [left + 50, 300],
          [left + 44, 190],
        ],
      ],
      folds: [
        [
          [left + 26, 220],
          [left + 20, 300],
          [left + 24, bottom - 50],
        ],
      ],
      seams: mapRange(9, (index): Curve => [
        [left + 2 + index * 6, bottom - 22],
        [left + 2 + index * 6, bottom + 4],
      ]),
    });
    const x = neck + 12;
    const loop: Panel = {
      fabric,
      outline: [
        [
          [-x, 142],
          [0, 160],
          [x, 140],
        ],
        [
          [x, 140],
          [x + 20, 180],
          [x - 2, 216],
          [-4, 230],
          [-x - 4, 212],
          [-x - 19, 178],
          [-x, 142],
        ],
      ],
      folds: [
        [
          [-x - 8, 166],
          [-6, 190],
          [x + 6, 160],
        ],
        [
          [-x, 196],
          [4, 210],
          [x + 10, 184],
        ],
      ],
      grainAngle: 20,
    };
    return { overlay: [createTail(-58, 410), createTail(4, 480), loop] };
  };
}

export function createBeret(fabric: Fabric): Garment {
  const outline: Curve[] = [
    [
      [-54, 58],
      [-4, 38],
      [50, 40],
    ],
    [
      [50, 40],
      [58, 14],
      [22, -14],
      [-36, -10],
      [-74, 30],
      [-54, 58],
    ],
  ];
  return () => ({
    overlay: [
      {
        fabric,
        outline: createStraightOutline([
          [-12, -12],
          [-13, -27],
          [-7, -28],
          [-4, -12],
        ]),
      },
      {
        fabric,
        outline,
        folds: [
          [
            [-58, 44],
            [-10, 26],
            [46, 29],
          ],
        ],
      },
    ],
  });
}

export function createBelt(fabric: string, y = LEVELS.waist): Garment {
  return (body) => ({
    front: [
      createWaistband(body, fabric, y),
      {
        fabric: '#c9a65a',
        outline: mirrorCurves([
          [
            [15, y - 3],
            [15, y + 27],
          ],
        ]),
      },
      {
        fabric,
        outline: mirrorCurves([
          [
            [9, y + 3],
            [9, y + 21],
          ],
        ]),
      },
    ],
  });
}

/** A bag that hangs from the hand on the viewer's left. */
export function createHandbag(fabric: Fabric): Garment {
  const panels: Panel[] = [
    {
      fabric,
      outline: [
        [
          [-36, 80],
          [-24, 18],
          [0, -4],
          [24, 18],
          [36, 80],
        ],
        [
          [28, 80],
          [17, 23],
          [0, 5],
          [-17, 23],
          [-28, 80],
        ],
      ],
    },
    {
      fabric,
      outline: [
        [
          [-62, 68],
          [0, 72],
          [62, 68],
        ],
        [
          [62, 68],
          [73, 160],
          [62, 190],
          [0, 195],
          [-62, 190],
          [-73, 160],
          [-62, 68],
        ],
      ],
      stitches: [
        [
          [-64, 80],
          [0, 84],
          [64, 80],
        ],
        ...mirrorCurves([
          [
            [32, 72],
            [34, 194],
          ],
        ]),
      ],
    },
  ];
  return (body) => {
    const [handX, handY] = createArm(body, -1)(1.16, -4);
    return { overlay: panels.map((panel) => transformPanel(panel, ([x, y]) => [handX + x, handY + y])) };
  };
}
