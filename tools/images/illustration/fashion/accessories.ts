import { mapRange } from '../../mapRange';
import { parsePoints, type Point } from '../points';
import { LEVELS } from './body';
import type { Fabric } from './fabric';
import { createStraightOutline, type Curve, type Garment, mirrorCurves, type Panel } from './panel';
import { createWaistband } from './trims';

function createScarfTail(fabric: Fabric, left: number, bottom: number): Panel {
  const leftEdge: Curve = [
    [left + 8, 190],
    [left, 300],
    [left - 2, bottom],
  ];
  const rightEdge: Curve = [
    [left + 52, bottom + 4],
    [left + 50, 300],
    [left + 44, 190],
  ];
  const fold: Curve = [
    [left + 26, 220],
    [left + 20, 300],
    [left + 24, bottom - 50],
  ];
  const fringe = mapRange(9, (index) => [bottom - 22, bottom + 4].map((y): Point => [left + 2 + index * 6, y]));
  return { fabric, outline: [leftEdge, rightEdge], folds: [fold], seams: fringe };
}

function createScarfLoop(fabric: Fabric, radius: number): Panel {
  const topLeft: Point = [-radius, 142];
  const topRight: Point = [radius, 140];
  const topEdge: Curve = [topLeft, [0, 160], topRight];
  const outerEdge: Curve = [
    topRight,
    [radius + 20, 180],
    [radius - 2, 216],
    [-4, 230],
    [-radius - 4, 212],
    [-radius - 19, 178],
    topLeft,
  ];
  const upperFold: Curve = [
    [-radius - 8, 166],
    [-6, 190],
    [radius + 6, 160],
  ];
  const lowerFold: Curve = [
    [-radius, 196],
    [4, 210],
    [radius + 10, 184],
  ];
  return { fabric, outline: [topEdge, outerEdge], folds: [upperFold, lowerFold], grainAngle: 20 };
}

export function createScarf(fabric: Fabric): Garment {
  return ({ neck }) => ({
    neckwear: [createScarfTail(fabric, -58, 410), createScarfTail(fabric, 4, 480), createScarfLoop(fabric, neck + 12)],
  });
}

export function createBeret(fabric: Fabric): Garment {
  const stalk: Panel = { fabric, outline: createStraightOutline(parsePoints('-14,-14 -17,-30 -11,-31 -6,-14')) };
  const crown: Panel = {
    fabric,
    outline: ['-57,58 -4,32 50,28', '50,28 54,4 18,-18 -40,-12 -80,30 -57,58'].map(parsePoints),
    folds: [parsePoints('-62,44 -12,20 44,17')],
  };
  return () => ({ headwear: [stalk, crown] });
}

export function createBelt(fabric: string): Garment {
  const y = LEVELS.waist;
  const createBucklePanel = (color: string, radius: number): Panel => ({
    fabric: color,
    outline: mirrorCurves([[-radius, radius].map((offset) => [radius, y + 12 + offset])]),
  });
  return (body) => ({
    front: [createWaistband(body, fabric, y), createBucklePanel('#c9a65a', 15), createBucklePanel(fabric, 9)],
  });
}
