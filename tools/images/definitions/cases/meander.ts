import { drawSvg } from '../../illustration/svg';
import { createLatheGeometry, smoothProfile } from '../../scene/geometry';
import { OAK } from '../../scene/materialPresets';
import { createPaint } from '../../scene/materials';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { parsePoints2 } from '../../scene/points';
import { createLathe } from '../../scene/primitives';
import type { MeshNode, Scene, Texture } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const PORCELAIN = createPaint('#f1f1e9', 0.1);
const UNIT_SIZE = [200, 280] as const;
/** One hook of the fret, between two border lines. The line enters and leaves at the same height. */
const UNIT_MARKUP = drawSvg(
  `<g fill="none" stroke="#1c3c8f">
  <path d="M-10 220H20V60H180V180H100V140H140V100H60V220H210" stroke-width="19"/>
  <path d="M0 16H200M0 264H200" stroke-width="11"/></g>`,
  UNIT_SIZE,
);

/** A painted band on the surface of revolution through profile. unitCount is whole, so that the line closes. */
function createMeanderBand(profile: string, unitCount: number): MeshNode {
  const texture: Texture = { markup: UNIT_MARKUP, size: UNIT_SIZE, repeat: [unitCount, 1] };
  return createMesh(createLatheGeometry(smoothProfile(parsePoints2(profile, 'mm'), 8), 256), { ...PORCELAIN, texture });
}

function createDresserScene(): Scene {
  const bowl = createGroup([
    createLathe('0,0 26,0 29,1 29,8 33,10 52,22 62,39 64,46', PORCELAIN),
    createMeanderBand('64,46 68.5,68', 26),
    createLathe('68.5,68 69,71 67.5,72 66,69 61,45 50,25 28,14 0,12', PORCELAIN),
  ]);
  const plate = createGroup([
    createLathe('0,0 60,0 84,9 116,15 118,17.5 116,19 113,18.5', PORCELAIN),
    createMeanderBand('113,18.5 86,14', 32),
    createLathe('86,14 82,13 72,7 58,4.5 30,4 0,4', PORCELAIN),
  ]);
  return createStillLifeScene(
    [
      createPlasterBackdrop('#b9694c', OAK, 0.14),
      createGroup([plate], { position: [-0.014, 0.108, 0.111], rotation: [74, 0, 0] }),
      placeNode(bowl, [0.046, -0.05, 0]),
    ],
    { target: [0, 0.02, 0.1], frameSize: 0.36, exposure: 0.15, elevation: 15, lightDirection: [-1, -0.65, 0.55] },
  );
}

export default [defineCaseScene('case_meander', createDresserScene)];
