import { MathUtils } from 'three';

import { parsePoints, type Point } from '../points';
import { type Body, getTorsoHalfWidth, LEVELS, mirrorPoints, type Side } from './body';
import type { Fabric } from './fabric';
import { createLeg, traceLimb, traceLimbSection } from './limbs';
import { type Curve, type Garment, mirrorCurves, type Panel } from './panel';
import { type Profile, sampleProfile, truncateProfile } from './profile';
import { poseTorsoPoint } from './torso';
import { createWaistband } from './trims';

interface TrouserOptions {
  cut?: 'tapered' | 'straight' | 'wide';
  waistY?: number;
  /** Fraction of the leg's length. */
  length?: number;
  hasTurnUps?: boolean;
}

function getTrouserProfile({ hip, limbScale }: Body, cut: TrouserOptions['cut'] = 'straight'): Profile {
  const thigh = hip * 0.5 + 4;
  const [knee, hem] = {
    tapered: [33 * limbScale + 2, 21 * limbScale],
    straight: [thigh * 0.5 + 21, thigh * 0.4 + 23],
    wide: [thigh + 6, thigh + 19],
  }[cut];
  return [
    [0, thigh],
    [0.22, MathUtils.lerp(thigh, knee, 0.3)],
    [0.5, knee],
    [0.7, MathUtils.lerp(knee, hem, 0.25)],
    [1.05, hem],
  ];
}

/** Points are a fraction of the leg's length and a fraction of its radius. */
function getTrouserFolds(cut: TrouserOptions['cut'], length: number): Curve[] {
  const crotchFold = parsePoints('0.03,0.1 0.075,-0.45 0.1,-0.98');
  if (cut === 'wide') {
    const innerDrape = parsePoints(`0.2,-0.5 0.65,-0.45 ${length},-0.6`);
    const outerDrape = parsePoints(`0.42,0.55 0.75,0.5 ${length},0.58`);
    return [innerDrape, outerDrape, crotchFold];
  }
  const kneeFolds = ['0.46,0.7 0.51,0 0.52,-0.8', '0.58,0.3 0.57,-0.3 0.545,-0.9'].map(parsePoints);
  const hemFold: Curve = [
    [length - 0.15, 0.9],
    [length - 0.1, 0.2],
    [length - 0.085, -0.6],
  ];
  return [...kneeFolds, hemFold, crotchFold];
}

function createTrouserLeg(body: Body, fabric: Fabric, side: Side, options: TrouserOptions): Panel[] {
  const { cut, waistY = LEVELS.waist, length = 1, hasTurnUps } = options;
  const leg = createLeg(body, side);
  const profile = truncateProfile(getTrouserProfile(body, cut), length);
  const traceOnTorso = (...points: Point[]): Curve =>
    mirrorPoints(points, side).map((point) => poseTorsoPoint(body, point));
  const traceOnLeg = (curve: Curve): Curve =>
    curve.map(([fraction, offset]) => leg(fraction, offset * sampleProfile(profile, fraction)));

  const waist = getTorsoHalfWidth(body, waistY) + 4;
  const hemRadius = sampleProfile(profile, length);
  const [outerEdge, innerEdge] = traceLimb(leg, profile);
  const rise = traceOnTorso([0, LEVELS.crotch], [0, LEVELS.hip], [0, waistY]);
  const outseam = [...traceOnTorso([waist, waistY], [getTorsoHalfWidth(body, 505) + 5, 505]), ...outerEdge];
  const inseam = [...innerEdge.slice(0, -1), rise[0]];
  const pocket = traceOnTorso([waist - 22, waistY + 20], [waist - 10, waistY + 64], [body.hip + 4, waistY + 104]);
  const crease = traceOnLeg(parsePoints(`-0.2,-0.2 0.1,0 0.5,0.05 ${length},0.05`));
  const fly = traceOnTorso([17, waistY + 22], [17, 560], [0, 584]);
  const panel: Panel = {
    fabric,
    outline: [rise, outseam, traceLimbSection(leg, length, hemRadius), inseam],
    seams: [pocket, crease],
    stitches: side === 1 ? [fly] : [],
    folds: getTrouserFolds(cut, length).map(traceOnLeg),
  };
  const turnUpOutline = [
    traceLimbSection(leg, length - 0.05, hemRadius + 3),
    traceLimbSection(leg, length, hemRadius + 2).reverse(),
  ];
  return hasTurnUps ? [panel, { fabric, outline: turnUpOutline }] : [panel];
}

export function createTrousers(fabric: Fabric, options: TrouserOptions = {}): Garment {
  const { waistY = LEVELS.waist } = options;
  return (body) => {
    const beltLoops = [0, 7].map((offset): Curve => [
      [body.waist * 0.55 + offset, waistY - 4],
      [body.waist * 0.55 + offset, waistY + 24],
    ]);
    const waistband: Panel = {
      ...createWaistband(body, fabric, waistY),
      seams: mirrorCurves(beltLoops),
      buttons: [[4, waistY + 12]],
    };
    return { createLegPanels: (side) => createTrouserLeg(body, fabric, side, options), front: [waistband] };
  };
}
